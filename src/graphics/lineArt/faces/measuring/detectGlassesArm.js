import { createRange, findBest, getQuantile } from '../../../../utilities/math/series';
import { interpolatePoints } from '../../../drawing/curves';
import { movePoint } from '../../../drawing/shapes';
import { NOSE_ROOT } from '../landmarks';

/** Heights of the arm's ends, relative to the root of the nose and to the tragus. */
const HINGE_OFFSETS = createRange(-12, 6, 1.5);
const EAR_OFFSETS = createRange(-24, 0, 2);
/** The stretch between the eye and the hair. */
const SAMPLE_SHARES = createRange(0.35, 0.85, 0.1);
const MAX_THICKNESS = 9;
const MIN_PROBABILITY = 0.18;

/** In profile, glasses show as an arm from the eye to the top of the ear. Returns that end, or null. */
export function detectGlassesArm({ landmarks, visibleSides: [side], parts: { getOther } }) {
    // Unlike the brim of a hat, an arm has skin above it.
    const getArm = ({ x, y }) => getOther(x, y) - getOther(x, y - MAX_THICKNESS);
    const rateArm = ([hinge, end]) =>
        getQuantile(
            SAMPLE_SHARES.map((share) => getArm(interpolatePoints(hinge, end, share))),
            1 / 3,
        );
    const arms = HINGE_OFFSETS.flatMap((hingeOffset) =>
        EAR_OFFSETS.map((earOffset) => [
            movePoint(landmarks[NOSE_ROOT], 0, hingeOffset),
            movePoint(landmarks[side.tragus], 0, earOffset),
        ]),
    );
    const { item: arm, score } = findBest(arms, rateArm);
    return score > MIN_PROBABILITY ? arm[1] : null;
}
