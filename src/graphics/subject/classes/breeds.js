// The classifier knows 118 breeds of dog, which are grouped here by how they are drawn. A mixed breed joins the group that
// it resembles most.
import { createRange } from '../../../utilities/math/series';
import { OTHER_SPECIES } from './species';

/**
 * - `ears`: 'small', 'pointed', 'tall', 'round', 'wide', 'folded', 'hanging' or 'long'
 * - `muzzle`: 'flat', 'short', 'long' or 'slender'
 * - `coat`: 'short', 'long', 'curly', or 'shaggy' with a beard. One that `hasRuff` is thick around the neck.
 * - `build`: 'small', 'medium', 'large', 'stocky', 'broad' or 'low'
 * - `tail`: 'plain', 'curled' or 'stub'
 * - `face` and `pattern`: the usual markings of the head and of the body
 */
const USUAL_DOG = {
    isCat: false,
    ears: 'hanging',
    muzzle: 'long',
    coat: 'short',
    build: 'large',
    tail: 'plain',
    face: 'plain',
    pattern: 'plain',
};
const USUAL_CAT = { ...USUAL_DOG, isCat: true, ears: 'wide', muzzle: 'short', build: 'medium' };
const SMALL = { build: 'small', muzzle: 'short' };
const SPITZ = { ears: 'pointed', tail: 'curled', hasRuff: true };

// Each lists the indexes of its `classes` in ImageNet, and how it differs from the usual.
const DOGS = {
    labrador: { classes: [206, 208, 209] },
    hound: { classes: [159, 168, 178, 211, 246], muzzle: 'slender' },
    rottweiler: { classes: [234], face: 'browSpots' },
    retriever: { classes: [205, 207, 216, 222, 244, 255, 256, 257], coat: 'long' },
    mountainDog: { classes: [215, 239, 247], coat: 'long', face: 'blaze', pattern: 'patches' },
    beagle: { classes: [162, 166, 167, 238, 240, 241], build: 'medium', face: 'blaze', pattern: 'patches' },
    dalmatian: { classes: [164, 210, 251], muzzle: 'slender', pattern: 'spots' },
    basset: { classes: [161], build: 'low', ears: 'long', face: 'blaze', pattern: 'patches' },
    // ImageNet lacks it, and takes it for a coonhound.
    dachshund: { classes: [163, 165], muzzle: 'slender', build: 'low', ears: 'long' },
    spaniel: {
        classes: [156, 160, 176, 213, 214, ...createRange(217, 220)],
        ears: 'long',
        build: 'medium',
        coat: 'long',
    },
    setter: { classes: [212], ears: 'long', coat: 'long', pattern: 'spots' },
    pekingese: { classes: [154, 155], build: 'stocky', muzzle: 'flat', tail: 'curled', coat: 'long' },
    chin: {
        classes: [152],
        build: 'small',
        muzzle: 'flat',
        tail: 'curled',
        coat: 'long',
        face: 'blaze',
        pattern: 'patches',
    },
    poodle: { classes: [221, 265, 266, 267], build: 'medium', ears: 'long', muzzle: 'short', coat: 'curly' },
    maltese: { classes: [153, 194, 200, 204], ...SMALL, coat: 'shaggy', tail: 'curled' },
    sheepdog: { classes: [170, 175, 177, 226, 228, 229, 233], coat: 'shaggy' },
    schnauzer: {
        classes: [...createRange(181, 185), ...createRange(188, 191), 196, 197, 198, 202, 252],
        ears: 'folded',
        build: 'medium',
        coat: 'shaggy',
    },
    yorkshire: { classes: [186, 187, 192, 193, 199, 201, 203], ...SMALL, ears: 'pointed', coat: 'shaggy' },
    staffordshire: { classes: [179, 180], ears: 'folded', build: 'broad' },
    greyhound: { classes: [169, 171, 172], ears: 'folded', muzzle: 'slender', build: 'medium' },
    boxer: { classes: [242, 243], ears: 'folded', muzzle: 'flat' },
    pug: { classes: [254, 262], build: 'stocky', ears: 'folded', muzzle: 'flat', tail: 'curled' },
    collie: {
        classes: [230, 231, 232],
        muzzle: 'slender',
        ears: 'folded',
        coat: 'long',
        face: 'blaze',
        pattern: 'patches',
    },
    frenchBulldog: { classes: [195, 245], build: 'stocky', ears: 'round', muzzle: 'flat', tail: 'stub' },
    chihuahua: { classes: [151, 158, 268], ...SMALL, ears: 'tall' },
    pinscher: { classes: [237], build: 'small', ears: 'tall' },
    papillon: { classes: [157], ...SMALL, ears: 'tall', coat: 'long', face: 'blaze' },
    shepherd: { classes: [224, 225, 235], muzzle: 'slender', ears: 'tall', hasRuff: true },
    doberman: { classes: [173, 227, 236], muzzle: 'slender', ears: 'tall' },
    basenji: { classes: [253], ears: 'pointed', build: 'medium' },
    corgi: { classes: [263, 264], ears: 'tall', build: 'low', hasRuff: true, face: 'blaze' },
    husky: { classes: [174, 248, 249, 250], ...SPITZ, face: 'cheeks' },
    // A Shiba Inu is taken for a dingo.
    shiba: { classes: [223, 273], ears: 'small', tail: 'curled', build: 'medium', face: 'jowls' },
    pomeranian: { classes: [259], ...SPITZ, ...SMALL, ears: 'small', coat: 'long' },
    samoyed: { classes: [258, 260, 261], ...SPITZ, ears: 'small', build: 'medium', muzzle: 'short', coat: 'long' },
};
const CATS = {
    shorthair: { classes: [281, 282, 285] },
    // A long-haired tabby is taken for a lynx.
    longhair: { classes: [287], coat: 'long' },
    persian: { classes: [283], ears: 'small', muzzle: 'flat', coat: 'long', hasRuff: true, build: 'stocky' },
    siamese: { classes: [284], face: 'mask' },
    sphynx: { classes: [], ears: 'tall', isHairless: true },
};

const completeBreeds = (breeds, usual) => Object.entries(breeds).map(([name, breed]) => [name, { ...usual, ...breed }]);

/** That of any animal but a dog or a cat names its `species`. */
export const BREEDS = Object.fromEntries([
    ...completeBreeds(DOGS, USUAL_DOG),
    ...completeBreeds(CATS, USUAL_CAT),
    ...Object.entries(OTHER_SPECIES).flatMap(([species, breeds]) => completeBreeds(breeds, { ...USUAL_DOG, species })),
]);

export const SPECIES_CLASSES = {
    dog: Object.values(DOGS).flatMap(({ classes }) => classes),
    cat: Object.values(CATS).flatMap(({ classes }) => classes),
};
/** A hairless cat is taken for a small dog with tall ears. */
export const HAIRLESS_CLASSES = [...DOGS.chihuahua.classes, ...DOGS.pinscher.classes, ...DOGS.frenchBulldog.classes];
