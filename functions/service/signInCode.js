import { randomInt } from 'node:crypto';

// Omits 0, 1, I, L and O, which are easy to misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_LENGTH = 4;

/** Returns a random code in the form XXXX-XXXX. */
export function generateCode() {
    return `${generateGroup()}-${generateGroup()}`;
}

/** Uppercases `code` and removes whitespace and dashes, including the typographic dashes that keyboards insert. */
export function normalizeCode(code) {
    return code.toUpperCase().replace(/[\s\p{Dash}]/gu, '');
}

function generateGroup() {
    return Array.from({ length: GROUP_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
