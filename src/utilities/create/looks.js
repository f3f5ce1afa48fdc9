// A look corrects what was misread about one cartoon person. Each of its fields is optional: `hair`, `age` and `legwear`
// are keys of these labels, and `hasHat` and `hasGlasses` are booleans.
export const LOOK_LABELS = {
    hair: {
        short: 'Short',
        buzz: 'Buzz cut',
        curly: 'Curly',
        bob: 'Bob',
        long: 'Long',
        wavy: 'Wavy',
        longCurls: 'Long curls',
        ponytail: 'Ponytail',
        pigtails: 'Pigtails',
        puffs: 'Puffs',
        braids: 'Braids',
        bun: 'Bun',
        bald: 'No hair',
    },
    age: { baby: 'Baby', child: 'Child', adult: 'Adult' },
    legwear: { trousers: 'Pants', shorts: 'Shorts', skirt: 'Dress' },
};

/** Returns `looks`, which are ordered as their people are from left to right, with `changes` made to one. */
export function updateLook(looks, personIndex, changes) {
    return Array.from({ length: Math.max(looks.length, personIndex + 1) }, (_, index) => ({
        ...looks[index],
        ...(index === personIndex && changes),
    }));
}
