export const GATE_DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const GATE_CODE_LENGTH = 4;

const DIGIT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

/** Returns distinct digits of which no neighbors are consecutive, so neither counting nor repeating a key passes. */
export function createGateCode(getRandom) {
    const code = [];
    while (code.length < GATE_CODE_LENGTH) {
        const candidates = GATE_DIGITS.filter(
            (digit) => !code.includes(digit) && ![digit - 1, digit + 1].includes(code.at(-1)),
        );
        code.push(candidates[Math.floor(getRandom() * candidates.length)]);
    }
    return code;
}

export function spellGateCode(code) {
    return code.map((digit) => DIGIT_WORDS[digit]).join(', ');
}
