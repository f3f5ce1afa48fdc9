import { createRange, findBest, sumValues } from '../../../utilities/math/series';
import { createSquare, getCenter, getLongEdge } from '../../photo/rects';
import { BREEDS, HAIRLESS_CLASSES, SPECIES_CLASSES } from './breeds';
import { classifyRect } from './classifyRect';

/** All animals, and the teddy bear. */
const ANIMAL_CLASSES = [...createRange(0, 397), 850];
/** Of being an animal if a face shows, and of being a dog or a cat if none does. */
const MIN_PROBABILITIES = { shown: 0.05, guessed: 0.5 };
/** A rabbit or a fox has the face of a pet, but must not be redrawn as one. */
const MIN_PET_SHARE = 0.3;
/** A chihuahua can have the face of a cat, but a hairless cat is never this surely of one breed of dog. */
const SURE_BREED_PROBABILITY = 0.85;
/** A dog with less evidence of long fur is surely smooth. */
const MAX_SLEEK_EVIDENCE = -3;
/** In face sizes. */
const HEAD_SQUARE_SIZE = 5;

function chooseDogBreed(sumClasses, { longFur }) {
    const isSleek = longFur < MAX_SLEEK_EVIDENCE;
    const rateBreed = ({ classes, coat }) => sumClasses(classes) * (isSleek && coat !== 'short' ? 0.2 : 1);
    const { item: breed } = findBest(
        Object.values(BREEDS).filter(({ isCat }) => !isCat),
        rateBreed,
    );
    return isSleek && breed === BREEDS.shiba ? BREEDS.basenji : breed;
}

function chooseCatBreed(sumClasses, { longFur }) {
    const { persian, siamese, sphynx, shorthair } = BREEDS;
    if (sumClasses(persian.classes) > 0.45) {
        return persian;
    }
    if (sumClasses(HAIRLESS_CLASSES) > 0.45) {
        return sphynx;
    }
    return { ...(sumClasses(siamese.classes) > 0.6 ? siamese : shorthair), coat: longFur > 0 ? 'long' : 'short' };
}

/**
 * Resolves to those `heads` of pets/findAnimals.js that the classifier also takes for an animal's or a toy's. Each has its
 * likeliest `topClass`, and a dog or a cat its `breed`. The `subjectProbabilities` are of all of the subject.
 */
export async function identifyHeads(runner, layers, heads, subjectProbabilities) {
    const classifySquare = (center, size) => classifyRect(runner, layers, createSquare(center, size));
    const identifiedHeads = [];
    for (const head of heads) {
        const { bodyRect, isGuessed } = head;
        const ofOwnBody = bodyRect && (await classifySquare(getCenter(bodyRect), 1.1 * getLongEdge(bodyRect)));
        const ofHead = isGuessed ? null : await classifySquare(head.center, HEAD_SQUARE_SIZE * head.size);
        const ofBody = ofOwnBody ?? (heads.length === 1 ? subjectProbabilities : ofHead);
        const readProbability = (index) => ((ofHead ?? ofBody)[index] + ofBody[index]) / 2;
        const sumClasses = (classes) => sumValues(classes.map(readProbability));
        const { dog, cat } = SPECIES_CLASSES;
        const isSurelyDog = dog.some((index) => readProbability(index) > SURE_BREED_PROBABILITY);
        const isSurelyCat = sumClasses(cat) > 2 * sumClasses(dog) + MIN_PROBABILITIES.shown;
        const kind = { cat: isSurelyDog ? 'dog' : 'cat', dog: isSurelyCat ? 'cat' : 'dog' }[head.kind] ?? head.kind;
        const [animalProbability, petProbability] = [ANIMAL_CLASSES, [...dog, ...cat]].map(sumClasses);
        const isAnimal = isGuessed
            ? petProbability > MIN_PROBABILITIES.guessed
            : animalProbability > MIN_PROBABILITIES.shown;
        // ImageNet has no class for a doll or a snowman, so only a sure class rules out a toy.
        if (isAnimal || (kind === 'toy' && Math.max(...ofBody) < 1 - MIN_PROBABILITIES.shown)) {
            identifiedHeads.push({
                ...head,
                kind,
                topClass: ofHead?.indexOf(Math.max(...ofHead)),
                breed: { dog: chooseDogBreed, cat: chooseCatBreed }[kind]?.(sumClasses, head.traits),
                isOtherSpecies: petProbability < MIN_PET_SHARE * animalProbability,
            });
        }
    }
    return identifiedHeads;
}
