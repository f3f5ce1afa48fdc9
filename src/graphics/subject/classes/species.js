// The animals besides dogs and cats that have a cartoon.
import { createRange, findBest, sumValues } from '../../../utilities/math/series';

/** Each species lists its breeds, with the indexes of their `classes` in ImageNet and what sets them apart. */
export const OTHER_SPECIES = {
    rabbit: { rabbit: { classes: [330, 331] }, angora: { classes: [332], hasShortEars: true } },
    hamster: { hamster: { classes: [333] } },
    guineaPig: { guineaPig: { classes: [338] } },
    parrot: {
        parrot: { classes: [90] },
        grayParrot: { classes: [87], hasShortTail: true, hasBareFace: true },
        macaw: { classes: [88], hasBareFace: true },
        cockatoo: { classes: [89], hasShortTail: true, hasCrest: true },
    },
    songbird: { songbird: { classes: createRange(10, 20) } },
    fish: { fish: { classes: [1, 392, 393] } },
    turtle: { turtle: { classes: [35, 36, 37] } },
    lizard: { lizard: { classes: [38, 40, 41, 44, 46] }, iguana: { classes: [39, 42, 43, 47], hasCrest: true } },
    // A sorrel, and a horse before a cart
    horse: { horse: { classes: [339, 603] } },
    cow: { cow: { classes: [345, 690] } },
    sheep: { sheep: { classes: [348, 349] } },
    // ImageNet lacks it, and takes it for an ibex.
    goat: { goat: { classes: [350], hasHorns: true } },
    // The classifier takes much else on a farm for a hog, so that class counts less.
    pig: { pig: { classes: [341], weight: 0.6 } },
    chicken: { hen: { classes: [8] }, rooster: { classes: [7], isRooster: true } },
    duck: { duck: { classes: [97, 98] } },
};

/** The evidence for a species is its probability, plus the detector's score if that probability is above the `least`. */
const MIN_EVIDENCE = { total: 0.55, sure: 0.7, least: 0.01 };

/**
 * Returns the `name` of an animal's breed in OTHER_SPECIES and its `evidence`, or null. `sumClasses(indexes)` gives their
 * probability, and its `body` is an object of detectObjects.js, if it has one.
 */
export function findOtherBreed(sumClasses, body) {
    const rateBreed = ({ classes, weight = 1 }) => weight * sumClasses(classes);

    function rateSpecies([name, breeds]) {
        const probability = sumValues(Object.values(breeds).map(rateBreed));
        return probability + (body?.kind === name && probability > MIN_EVIDENCE.least ? body.score : 0);
    }

    const { item, score: evidence } = findBest(Object.entries(OTHER_SPECIES), rateSpecies);
    const [name] = findBest(Object.entries(item[1]), ([, breed]) => rateBreed(breed)).item;
    return evidence > MIN_EVIDENCE.total ? { name, evidence } : null;
}

/** The same from the `probabilities` of one view alone, which must then be surer. */
export function findSureBreed(probabilities) {
    const breed = findOtherBreed((classes) => sumValues(classes.map((index) => probabilities[index])));
    return breed?.evidence > MIN_EVIDENCE.sure ? breed : null;
}

/** ImageNet lacks most parrots, but their heads are alike. */
export function isParrotHead(probabilities) {
    const topClass = probabilities.indexOf(Math.max(...probabilities));
    return Object.values(OTHER_SPECIES.parrot).some(({ classes }) => classes.includes(topClass));
}
