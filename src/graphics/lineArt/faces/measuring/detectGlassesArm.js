import { createRange, findBest, getQuantile } from '../../../../utilities/math/series';
import { interpolatePoints } from '../../../drawing/curves';
import { movePoint } from '../../../drawing/shapes';
import { NOSE_ROOT } from '../landmarks';

/** Heights of the arm's ends, relative to the root of the nose and to the tragus. */
const HINGE_OFFSETS = createRange(-12, 6, 1.5);
const EAR_OFFSETS = createRange(-24, 0, 2);
/** The stretch between the eye and the hair. */
const SAMPLE_SHARES = createRange(0.35, 0.85, 0.1);
const TAP_DISTANCE = 2.5;
const MIN_DARKNESS = 0.1;

/** In profile, glasses show as a thin, dark line from the eye to the top of the ear. Returns that end, or null. */
export function detectGlassesArm({ landmarks, visibleSides: [side], patch: { getLightness } }) {
    const getDarkness = ({ x, y }) =>
        Math.min(getLightness(x, y - TAP_DISTANCE), getLightness(x, y + TAP_DISTANCE)) - getLightness(x, y);
    const rateArm = ([hinge, end]) =>
        getQuantile(
            SAMPLE_SHARES.map((share) => getDarkness(interpolatePoints(hinge, end, share))),
            1 / 3,
        );
    const arms = HINGE_OFFSETS.flatMap((hingeOffset) =>
        EAR_OFFSETS.map((earOffset) => [
            movePoint(landmarks[NOSE_ROOT], 0, hingeOffset),
            movePoint(landmarks[side.tragus], 0, earOffset),
        ]),
    );
    const { item: arm, score } = findBest(arms, rateArm);
    return score > MIN_DARKNESS ? arm[1] : null;
}
