// The age of a face alone can mislead, so it is compared with its own proportions and with the other people.
import { clamp } from '../../../../../utilities/clamp';
import { getMean } from '../../../../../utilities/math/series';
import { isBaby, isChild } from '../../../../subject/classes/classifyFaces';
import { FACE_SIZE } from '../../../featureKit/faceSpace';

const OLDEST_CHILD_MATURITY = 0.65;

const hasChildProportions = ({ head, detectedFace }) => head.youth > 0.55 && !detectedFace.isSenior;

const measureTorso = ({ stature, space }) => stature * space.scale;

function isAsTall(person, other) {
    return person.isGuessed || other.isGuessed
        ? person.detectedFace.bounds.width > 0.8 * other.detectedFace.bounds.width && person.maturity > 0.51
        : measureTorso(person) > 0.9 * measureTorso(other) && person.maturity > 0.48;
}

/** True if `person` is far taller than a `child` at about the same distance. */
function isFarTaller(person, child) {
    const [height, childHeight] = [person, child].map(({ detectedFace }) => detectedFace.bodyRect?.height);
    return (
        person.maturity > 0.45 && child.head.space.scale > 0.7 * person.head.space.scale && height > 1.6 * childHeight
    );
}

/**
 * Returns the maturity of a `person` of measurePerson.js, who is one of `people`. The taller of two children is older.
 */
export function correctMaturity(person, people) {
    if (!isChild(person) && hasChildProportions(person)) {
        return OLDEST_CHILD_MATURITY;
    }
    const children = people.filter((other) => isChild(other) && !isBaby(other));
    if (children.some((child) => isFarTaller(person, child))) {
        return 1;
    }
    const isOlderAdult = (other) => other.maturity > person.maturity && !isChild(other) && !hasChildProportions(other);
    const adult = people.find((other) => isOlderAdult(other) && isAsTall(person, other));
    if (adult || !children.includes(person)) {
        return (adult ?? person).maturity;
    }
    const { origin, scale } = person.head.space;
    const rise = (getMean(children.map(({ head }) => head.space.origin.y)) - origin.y) / (FACE_SIZE * scale);
    return Math.min(
        OLDEST_CHILD_MATURITY,
        getMean(children.map(({ maturity }) => maturity)) + 0.1 * clamp(rise, -1, 1),
    );
}
