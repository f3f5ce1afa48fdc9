// A fit of the ear template is `{ side, tragus, reach, shift, radius }`. `reach` is how far the ear stands out from the
// tragus, `shift` how far below the tragus its middle is, and `radius` half its height.
import { interpolateSpline } from '../../../drawing/curves';
import { createShape, movePoint, positionShape } from '../../../drawing/shapes';
import { moveOutward } from '../../featureKit/rays';
import { selectPoints } from '../landmarks';

// In the template, x runs from the ear's outermost point (0) to its root (1), and y from its top (-1) to its lobe (1).
// prettier-ignore
export const EAR_RIM = createShape([
    [1.05, -0.35], [0.82, -0.82], [0.47, -1], [0.13, -0.82], [0, -0.35],
    [0.1, 0.18], [0.36, 0.62], [0.64, 0.94], [0.92, 1], [1.15, 0.82],
]);
// prettier-ignore
const EAR_FOLD = createShape([[0.7, -0.48], [0.48, -0.66], [0.28, -0.4], [0.35, 0.05], [0.6, 0.45]]);

/** How far inside the tragus the root lies. */
const ROOT_INSET = 3;
const MAX_WIDTH = 17;
/** A narrower ear would be filled by its own outline. */
const MIN_DRAWN_REACH = 8.5;

/** For each point of the lower jaw, the share of the gap between the mesh and the ear by which it moves outward. */
const JAW_GAP_SHARES = [0.8, 0.45, 0.1];
const CHEEK_POINT_SPACING = 4;

export function positionEarShape(shape, { side: { direction }, tragus, reach, shift, radius }) {
    const width = Math.min(MAX_WIDTH, reach + ROOT_INSET);
    return positionShape(shape, movePoint(tragus, direction * reach, shift), -direction * width, radius);
}

/** Returns the ear's `rim` and `fold`, and the `top` and `bottom` points at which it joins the head. */
export function shapeEar(fit) {
    const drawnFit = { ...fit, reach: Math.max(MIN_DRAWN_REACH, fit.reach - 1) };
    const rim = positionEarShape(EAR_RIM, drawnFit);
    return {
        side: fit.side,
        rim,
        fold: positionEarShape(EAR_FOLD, drawnFit),
        top: rim[0],
        bottom: rim[rim.length - 1],
    };
}

/** The mesh ends in front of the ear. Returns the edge of a cheek that reaches the ear's root. */
export function extendCheek({ side, top, bottom }, landmarks) {
    const gap = Math.max(0, side.direction * (bottom.x - landmarks[side.tragus].x));
    const jaw = selectPoints(landmarks, side.lowerJaw).map((point, index) =>
        moveOutward(point, gap * JAW_GAP_SHARES[index]),
    );
    return [landmarks[side.temple], ...interpolateSpline([top, bottom, ...jaw], CHEEK_POINT_SPACING)];
}
