// The age of a face alone can mislead, so it is compared with its own proportions and with the other people.
import { clamp } from '../../../../../utilities/clamp';
import { getMean } from '../../../../../utilities/math/series';
import { isBaby, isChild } from '../../../../subject/classes/classifyFaces';
import { FACE_SIZE } from '../../../featureKit/faceSpace';

const OLDEST_CHILD_MATURITY = 0.65;
/**
 * The `adultProbability` from which an unclear face is an adult's beside somebody `shorter`, and beside an `equal` adult. A
 * `hidden` face gets nearly as much at any age.
 */
const MIN_ADULT_PROBABILITIES = { shorter: 0.865, equal: 0.75, hidden: 0.91 };

const hasChildProportions = ({ head, detectedFace }) => head.youth > 0.55 && !detectedFace.isSenior;

const measureTorso = ({ stature, space }) => stature * space.scale;

const measureHeight = ({ detectedFace }) => detectedFace.bodyRect?.height;

function isAsTall(person, other) {
    if (measureHeight(person) < 0.8 * measureHeight(other)) {
        return false;
    }
    return person.isGuessed || other.isGuessed
        ? person.detectedFace.bounds.width > 0.8 * other.detectedFace.bounds.width
        : measureTorso(person) > 0.9 * measureTorso(other);
}

export const standsUpright = ({ detectedFace: { bodyRect } }) => bodyRect?.height > 1.9 * bodyRect?.width;

/** The pose of somebody whose face is hidden is too rough to compare. */
const hasExactPose = ({ isGuessed, pixelCount }) => !isGuessed && pixelCount > 0;

const isTaller = (person, other) =>
    ((person.pixelCount > 0 || standsUpright(person)) && measureHeight(person) > 1.3 * measureHeight(other)) ||
    ([person, other].every(hasExactPose) && measureTorso(person) > 1.35 * measureTorso(other));

/** True if `person` is far taller than a `child` at about the same distance. */
function isFarTaller(person, child) {
    return (
        person.maturity > 0.45 &&
        child.head.space.scale > 0.7 * person.head.space.scale &&
        measureHeight(person) > 1.6 * measureHeight(child)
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
    const { adultProbability } = person.detectedFace;
    const isTallerAdult =
        adultProbability > MIN_ADULT_PROBABILITIES.shorter &&
        people.some((other) => isChild(other) && isTaller(person, other));
    if (isTallerAdult || children.some((child) => isFarTaller(person, child))) {
        return 1;
    }
    const isOlderAdult = (other) => other.maturity > person.maturity && !isChild(other) && !hasChildProportions(other);
    const canBeAdult =
        !isChild(person) || adultProbability > MIN_ADULT_PROBABILITIES[person.pixelCount === 0 ? 'hidden' : 'equal'];
    const adult = people.find((other) => canBeAdult && isOlderAdult(other) && isAsTall(person, other));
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
