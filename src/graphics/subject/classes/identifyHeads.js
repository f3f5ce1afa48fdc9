import { createRange, findBest, sumValues } from '../../../utilities/math/series';
import { createSquare, getCenter, getLongEdge } from '../../photo/rects';
import { isPet } from '../detectObjects';
import { BREEDS, HAIRLESS_CLASSES, SPECIES_CLASSES } from './breeds';
import { classifyRect } from './classifyRect';
import { findOtherBreed, findSureBreed, isParrotHead } from './species';

/** All animals, and the teddy bear. */
const ANIMAL_CLASSES = [...createRange(0, 397), 850];
/** Of being an animal if a face shows, and of being a dog or a cat if none does or its body is another animal's. */
const MIN_PROBABILITIES = { shown: 0.05, guessed: 0.5, contradicted: 0.8 };
/** A fox has the face of a pet, but must not be redrawn as one. */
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
        Object.values(BREEDS).filter(({ isCat, species }) => !isCat && !species),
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

function correctKind({ kind }, sumClasses) {
    const { dog, cat } = SPECIES_CLASSES;
    const isSurelyDog = dog.some((index) => sumClasses([index]) > SURE_BREED_PROBABILITY);
    const isSurelyCat = sumClasses(cat) > 2 * sumClasses(dog) + MIN_PROBABILITIES.shown;
    return { cat: isSurelyDog ? 'dog' : 'cat', dog: isSurelyCat ? 'cat' : 'dog' }[kind] ?? kind;
}

const hasOtherBody = ({ body }) => Boolean(body) && !isPet(body);

/** Resolves to what the classifier tells of a `head` and its body, for which `subjectProbabilities` can stand in. */
async function classifyHead(runner, layers, head, subjectProbabilities) {
    const { bodyRect, isGuessed } = head;
    const classifySquare = (center, size) => classifyRect(runner, layers, createSquare(center, size));
    const ofOwnBody =
        bodyRect &&
        (head.body.probabilities ?? (await classifySquare(getCenter(bodyRect), 1.1 * getLongEdge(bodyRect))));
    const ofHead = isGuessed ? null : await classifySquare(head.center, HEAD_SQUARE_SIZE * head.size);
    const ofBody = ofOwnBody ?? subjectProbabilities ?? ofHead;
    const sumClasses = (classes) => sumValues(classes.map((index) => ((ofHead ?? ofBody)[index] + ofBody[index]) / 2));
    const parrot = ofHead && isParrotHead(ofHead) ? { name: 'parrot', evidence: 0 } : null;
    return {
        head,
        sumClasses,
        topProbability: Math.max(...ofBody),
        otherBreed: findOtherBreed(sumClasses, head.body) ?? parrot ?? findSureBreed(subjectProbabilities ?? ofBody),
    };
}

/** Returns the head of a result of classifyHead with its `breed`, or null if it is of neither an animal nor a toy. */
function identifyHead({ head, sumClasses, topProbability, otherBreed }) {
    if (otherBreed) {
        return { ...head, breed: BREEDS[otherBreed.name], isWild: false };
    }
    const kind = correctKind(head, sumClasses);
    const animalProbability = sumClasses(ANIMAL_CLASSES);
    const petProbability = sumClasses(Object.values(SPECIES_CLASSES).flat());
    const isAnimal = head.isGuessed
        ? petProbability > MIN_PROBABILITIES[hasOtherBody(head) ? 'contradicted' : 'guessed']
        : animalProbability > MIN_PROBABILITIES.shown;
    // ImageNet has no class for a doll or a snowman, so only a sure class rules out a toy.
    if (!isAnimal && !(kind === 'toy' && topProbability < 1 - MIN_PROBABILITIES.shown)) {
        return null;
    }
    return {
        ...head,
        kind,
        breed: { dog: chooseDogBreed, cat: chooseCatBreed }[kind]?.(sumClasses, head.traits),
        isWild: petProbability < MIN_PET_SHARE * animalProbability,
    };
}

/**
 * The animals of a herd are small and hide each other, so all with one kind of body get the surest one's breed. The
 * detector mixes up hoofed animals, so one that then has no breed joins the others.
 */
function findHerdBreed(head, classifications) {
    const findSurestBreed = (isInHerd) =>
        findBest(
            classifications.filter((each) => each.otherBreed && isInHerd(each.head)),
            ({ otherBreed }) => otherBreed.evidence,
        ).item?.otherBreed;
    const isHoofed = (other) => hasOtherBody(other) && other.body.kind !== 'bird';
    const ownBreed = findSurestBreed(({ body }) => body?.kind === head.body.kind);
    return ownBreed ?? (isHoofed(head) ? findSurestBreed(isHoofed) : null);
}

/**
 * Resolves to those `heads` of pets/findAnimals.js that the classifier also takes for an animal's or a toy's. One that
 * has a cartoon has a `breed`, and is not `isWild`. The `subjectProbabilities` are of all of the subject.
 */
export async function identifyHeads(runner, layers, heads, subjectProbabilities) {
    const classifications = [];
    for (const head of heads) {
        classifications.push(
            await classifyHead(runner, layers, head, heads.length === 1 ? subjectProbabilities : null),
        );
    }
    return classifications
        .map((each) =>
            hasOtherBody(each.head) ? { ...each, otherBreed: findHerdBreed(each.head, classifications) } : each,
        )
        .map(identifyHead)
        .filter(Boolean);
}
