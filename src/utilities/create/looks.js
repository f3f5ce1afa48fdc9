// A look corrects what was misread about one cartoon person or pet. Each of its fields is optional: those of
// LOOK_LABELS are keys of their labels, and those of LOOK_SWITCH_LABELS are booleans.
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
    breed: {
        labrador: 'Labrador',
        retriever: 'Retriever',
        shorthair: 'Cat',
        longhair: 'Fluffy cat',
        poodle: 'Poodle',
        frenchBulldog: 'Frenchie',
        shepherd: 'Shepherd',
        beagle: 'Beagle',
        dachshund: 'Dachshund',
        spaniel: 'Spaniel',
        staffordshire: 'Staffy',
        yorkshire: 'Terrier',
        schnauzer: 'Schnauzer',
        maltese: 'Maltese',
        chihuahua: 'Chihuahua',
        pug: 'Pug',
        boxer: 'Boxer',
        collie: 'Collie',
        husky: 'Husky',
        corgi: 'Corgi',
        pomeranian: 'Spitz',
        siamese: 'Siamese',
        persian: 'Persian',
        sphynx: 'Sphynx',
    },
    posture: { sitting: 'Sit', standing: 'Stand', lying: 'Lie' },
    pattern: { plain: 'Plain', patches: 'Patches', spots: 'Spots', stripes: 'Stripes' },
};
export const LOOK_SWITCH_LABELS = {
    isPortrait: 'Portrait',
    hasHat: 'Hat',
    hasGlasses: 'Glasses',
    hasProp: 'Toy',
    hasCollar: 'Collar',
    isPanting: 'Tongue',
    isShown: 'Show',
};

/**
 * Returns `looks`, which list the people from left to right and then the pets, with `changes` made to one. The first
 * look holds `isPortrait` for all.
 */
export function updateLook(looks, memberIndex, { isPortrait, ...changes }) {
    return Array.from({ length: Math.max(looks.length, memberIndex + 1) }, (_, index) => ({
        ...looks[index],
        ...(index === 0 && isPortrait !== undefined && { isPortrait }),
        ...(index === memberIndex && changes),
    }));
}
