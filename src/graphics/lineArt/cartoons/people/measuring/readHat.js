import { getMean } from '../../../../../utilities/math/series';
import { isBaby, isChild } from '../../../../subject/classes/classifyFaces';
import { SIDES } from '../../../featureKit/faceSpace';
import { compareMaterials } from '../../../materials';

/** In face space. */
const MIN_BRIM_WIDTH = 17;

const locateOnHead = ({ head, space }, x, y) => space.fromPicture(head.space.toPicture({ x, y }));

const hasClothBeside = (person, columns) =>
    columns.flatMap((x) => [-x, x]).some((x) => [-5, 20, 40].every((y) => person.isCloth(locateOnHead(person, x, y))));

function hasClothAroundJaw(person) {
    const listPoints = (side) =>
        [0, 15, 30, 45].map((y) => locateOnHead(person, person.head.skullX / 2 + side * (50 - y / 6), y));
    return getMean(SIDES.flatMap(listPoints).map(person.isCloth)) > 0.8;
}

/** A hood is of the same cloth as the shoulders. */
function matchesShoulders(person) {
    const crown = locateOnHead(person, person.head.skullX, -72);
    return compareMaterials(person.getColor(crown), person.getColor({ x: 45, y: 20 })) < 0.5;
}

/** Returns the kind of head/hats.js that a person wears with their `clothes`, or null. */
export function readHat(person, { sleeves, legwear }) {
    const { hat, garments, isFeminine } = person;
    const isWoman = isFeminine && !isChild(person);
    if (garments.veil > 0.3 && person.hair.area < 8 && hasClothAroundJaw(person) && !(garments.winter > 0.05)) {
        return 'veil';
    }
    if (!hat) {
        // A hat is missed on a small head, but in snow no hair then shows either.
        if (garments.winter > 0.2 && person.hair.area < 8) {
            return 'beanie';
        }
        if (isWoman && garments.veil > 0.6 && hasClothBeside(person, [50, 62, 74, 86])) {
            return 'scarf';
        }
        return isWoman && legwear === 'gown' && hasClothBeside(person, [75, 90]) ? 'bridalVeil' : null;
    }
    const hasBrim = garments.brim > 0.35;
    const conditions = {
        helmet: garments.helmet > 0.4 || (['bicycle', 'skis', 'horse'].includes(person.prop) && !hasBrim),
        fedora: hasBrim && !isFeminine && !isChild(person),
        sunHat: hasBrim || (!hasClothAroundJaw(person) && Math.min(...hat.brimWidths) > MIN_BRIM_WIDTH),
        hood: hasClothAroundJaw(person) && matchesShoulders(person) && sleeves === 'long' && !isBaby(person),
        // From the front, only the season tells a woolen hat from a cap.
        beanie: (sleeves === 'long' && legwear !== 'shorts') || isBaby(person),
        cap: true,
    };
    return Object.keys(conditions).find((kind) => conditions[kind]);
}
