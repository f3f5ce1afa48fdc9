// The classifier knows 118 breeds of dog, which are grouped here by how they are drawn. A mixed breed joins the group that
// it resembles most.
import { createRange, findBest, sumValues } from '../../../utilities/math/series';
import { createSquare } from '../../photo/rects';
import { classifyRect } from './classifyRect';

/**
 * - `ears`: 'small', 'pointed', 'tall', 'folded', 'hanging' or 'long', and on a cat also 'wide'
 * - `muzzle`: 'flat', 'short' or 'long'
 * - `size`: 'small', 'medium' or 'large'
 * - `tail`: 'plain' or 'curled'
 * - `marking`: 'blaze', 'mask', 'spots' or null
 */
const USUAL_DOG = {
    ears: 'hanging',
    muzzle: 'long',
    size: 'large',
    tail: 'plain',
    marking: null,
    hasLongFur: false,
    hasBeard: false,
};
const SHAGGY = { hasLongFur: true, hasBeard: true, muzzle: 'short', size: 'small' };

/** Each lists the indexes of its `classes` in ImageNet, and how it differs from the USUAL_DOG. */
const DOG_GROUPS = {
    labrador: { classes: [159, 168, 178, 206, 208, 209, 211, 234, 246] },
    retriever: { classes: [205, 207, 215, 216, 222, 244, 255, 256, 257], hasLongFur: true },
    mountainDog: { classes: [239, 247], hasLongFur: true, marking: 'blaze' },
    beagle: { classes: [162, 166, 167, 238, 240, 241], size: 'medium', marking: 'blaze' },
    pointer: { classes: [164, 210, 251], marking: 'spots' },
    hound: { classes: [161, 163, 165], size: 'small', ears: 'long' },
    spaniel: {
        classes: [156, 160, 176, 213, 214, ...createRange(217, 221)],
        ears: 'long',
        size: 'medium',
        hasLongFur: true,
    },
    englishSetter: { classes: [212], ears: 'long', hasLongFur: true, marking: 'spots' },
    pekingese: { classes: [152, 154, 155], size: 'small', muzzle: 'flat', tail: 'curled', hasLongFur: true },
    poodle: { classes: [265, 266, 267], size: 'medium', ears: 'long', muzzle: 'short', hasLongFur: true },
    maltese: { classes: [153, 170, 175, 177, 181, 190, 194, 200, 204, 226, 228, 229, 233], ...SHAGGY },
    schnauzer: { classes: [182, 183, 184, 185, 188, 189, 191, 196, 197, 198, 202, 252], ears: 'folded', ...SHAGGY },
    yorkshire: { classes: [186, 187, 192, 193, 199, 201, 203], ears: 'pointed', ...SHAGGY },
    staffordshire: { classes: [169, 171, 172, 179, 180], ears: 'folded', muzzle: 'short', size: 'medium' },
    boxer: { classes: [242, 243], ears: 'folded', muzzle: 'flat' },
    pug: { classes: [254, 262], size: 'small', ears: 'folded', muzzle: 'flat', tail: 'curled' },
    collie: { classes: [230, 231, 232], hasLongFur: true, marking: 'blaze' },
    frenchBulldog: { classes: [195, 245], size: 'small', ears: 'tall', muzzle: 'flat' },
    chihuahua: { classes: [151, 158, 237, 268], size: 'small', ears: 'tall', muzzle: 'short' },
    papillon: { classes: [157], size: 'small', ears: 'tall', muzzle: 'short', hasLongFur: true },
    shepherd: { classes: [173, 224, 225, 227, 235, 236, 263, 264], ears: 'tall' },
    // A Shiba Inu is taken for a dingo.
    husky: { classes: [174, 248, 249, 250, 253, 273], ears: 'pointed', tail: 'curled' },
    pomeranian: {
        classes: [259, 260],
        size: 'small',
        ears: 'small',
        muzzle: 'short',
        tail: 'curled',
        hasLongFur: true,
    },
    spitz: {
        classes: [223, 258, 261],
        size: 'medium',
        ears: 'pointed',
        muzzle: 'short',
        tail: 'curled',
        hasLongFur: true,
    },
};
const CAT_CLASSES = { persian: [283], hairless: [151, 171, 245, 268] };
export const PET_CLASSES = {
    // A hairless cat is taken for a small dog with tall ears.
    dog: Object.values(DOG_GROUPS).flatMap(({ classes, ears, muzzle }) => (ears === 'tall' && muzzle ? [] : classes)),
    // A long-haired tabby is taken for a lynx.
    cat: [281, 282, 283, 284, 285, 287],
};
/** All animals, and the teddy bear. */
const ANIMAL_CLASSES = [...createRange(0, 397), 850];
const DOG_CLASSES = Object.values(DOG_GROUPS).flatMap(({ classes }) => classes);
const ALL_PET_CLASSES = [...DOG_CLASSES, ...PET_CLASSES.cat];
const MIN_ANIMAL_PROBABILITY = 0.05;
/** A rabbit or a fox has the face of a pet, but must not be redrawn as one. */
const MIN_PET_SHARE = 0.3;
/** A chihuahua can have the face of a cat, but a hairless cat is never this surely of one breed of dog. */
const SURE_BREED_PROBABILITY = 0.85;
/** In face sizes. */
const HEAD_SQUARE_SIZE = 5;

function describeDog(readProbability) {
    const rateGroup = ({ classes }) => sumValues(classes.map(readProbability));
    return { ...USUAL_DOG, ...findBest(Object.values(DOG_GROUPS), rateGroup).item };
}

function describeCat(readProbability, traits) {
    const [isPersian, isHairless] = Object.values(CAT_CLASSES).map(
        (classes) => sumValues(classes.map(readProbability)) > 0.45,
    );
    return {
        ears: isPersian ? 'small' : isHairless ? 'tall' : 'wide',
        muzzle: isPersian ? 'flat' : 'short',
        size: 'medium',
        tail: 'plain',
        marking: null,
        isHairless,
        hasLongFur: isPersian || traits.longFur > 0,
        hasBeard: false,
    };
}

/**
 * Resolves to those `heads` of findAnimals.js that the classifier also takes for an animal's or a toy's. Each has its likeliest
 * `topClass`, and a dog or a cat its `breed`. The `subjectProbabilities` count too if they are of one animal alone.
 */
export async function identifyHeads(runner, layers, heads, subjectProbabilities) {
    const identifiedHeads = [];
    for (const head of heads) {
        const ofHead = await classifyRect(runner, layers, createSquare(head.center, HEAD_SQUARE_SIZE * head.size));
        const ofBody = heads.length === 1 ? subjectProbabilities : ofHead;
        const readProbability = (index) => (ofHead[index] + ofBody[index]) / 2;
        const isSurelyDog = DOG_CLASSES.some((index) => readProbability(index) > SURE_BREED_PROBABILITY);
        const kind = head.kind === 'cat' && isSurelyDog ? 'dog' : head.kind;
        const describeBreed = { dog: describeDog, cat: describeCat }[kind];
        const [animalProbability, petProbability] = [ANIMAL_CLASSES, ALL_PET_CLASSES].map((classes) =>
            sumValues(classes.map(readProbability)),
        );
        // ImageNet has no class for a doll or a snowman, so only a sure class rules out a toy.
        if (
            animalProbability > MIN_ANIMAL_PROBABILITY ||
            (kind === 'toy' && Math.max(...ofBody) < 1 - MIN_ANIMAL_PROBABILITY)
        ) {
            identifiedHeads.push({
                ...head,
                kind,
                topClass: ofHead.indexOf(Math.max(...ofHead)),
                breed: describeBreed?.(readProbability, head.traits),
                isOtherSpecies: petProbability < MIN_PET_SHARE * animalProbability,
            });
        }
    }
    return identifiedHeads;
}
