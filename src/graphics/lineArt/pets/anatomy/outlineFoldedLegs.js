// A folded leg has no edge in most photos, but its place follows from where the body meets the ground.
import { createRange, findBest } from '../../../../utilities/math/series';
import { getBounds, interpolateSpline } from '../../../drawing/curves';
import { createShape, movePoint, positionShape } from '../../../drawing/shapes';
import { SIDES } from '../headSpace';
import { findGround } from './findForelegs';
import { createPart, CURVE_SPACING, MARGINS, setMargin } from './parts';

/** A paw that lies on the ground and points to the left, from its instep to its heel, in radii of a foreleg. */
// prettier-ignore
const PAW = createShape([
    [1.2, -1.25], [0, -1.35], [-0.9, -0.95], [-1.2, -0.25], [-0.6, 0.25], [0.5, 0.2], [1.5, -0.35],
]);
// prettier-ignore
const TOES = [[[-0.65, 0.2], [-0.6, -0.25], [-0.3, -0.6]], [[0, 0.28], [0.05, -0.15], [0.3, -0.45]]].map(createShape);
/** A thigh from the instep, in its own size. */
// prettier-ignore
const THIGH = createShape([[0, 0], [-0.13, -0.2], [-0.13, -0.45], [0.02, -0.64], [0.25, -0.7]]);
const USUAL_RADIUS = 14;

function outlinePaw(ground, side, radius) {
    const placeShape = (shape) => positionShape(shape, ground, side * radius, radius);
    const paw = interpolateSpline(placeShape(PAW), CURVE_SPACING);
    return createPart(setMargin(paw, 3), { ends: ['fixed', 'free'], isSoft: false, paw, toes: TOES.map(placeShape) });
}

/** Returns the hind paw at `ground`, and a thigh that fits into a haunch of `width` toward `side`. */
function outlineHindLeg({ ground, side, radius, width }, { isOnSubject, isInPicture }) {
    const paw = outlinePaw(ground, side, radius);
    const height = createRange(radius, 2 * width, 4).find(
        (rise) => !isOnSubject(movePoint(ground, 0.4 * side * width, -rise - radius)),
    );
    const size = Math.min(width, height ?? width);
    const thigh = interpolateSpline(positionShape(THIGH, paw.line[0], side * size, size), CURVE_SPACING);
    const contour = [...thigh, movePoint(paw.line[0], 0.4 * side * size, 0)];
    const parts = [paw, createPart(setMargin(thigh, MARGINS.leg), { contour, ends: paw.ends, isSoft: false })];
    return size > 3 * radius && isInPicture(movePoint(ground, 0, radius / 3)) ? parts : [];
}

/** Returns the hind legs of a sitting pet, on each side of its `forelegs` on which the body reaches the ground. */
export function outlineSittingLegs(forelegs, contours, edges) {
    return SIDES.flatMap((side, index) => {
        const { sole, radius } = forelegs[index];
        const start = movePoint(sole, 1.1 * side * radius, -2.5 * radius);
        const width =
            createRange(0, sole.y, 4).find((offset) => !edges.isOnSubject(movePoint(start, side * offset, 0))) ?? 0;
        const ground = findGround(contours, start.x + side * Math.max(1.5 * radius, 0.22 * width));
        return Math.abs(ground.y - sole.y) < 1.5 * radius ? outlineHindLeg({ ground, side, radius, width }, edges) : [];
    });
}

/** Returns the hind leg of a pet that lies across the picture. */
export function outlineLyingLeg(contours, edges) {
    const { left, right, bottom } = getBounds(contours.flat());
    const { item: side, score: length } = findBest(SIDES, (sign) => (sign > 0 ? right : -left));
    const ground = findGround(contours, 0.55 * side * length);
    return length > 140 && ground.y > 0.75 * bottom
        ? outlineHindLeg({ ground, side, radius: USUAL_RADIUS, width: 0.45 * length }, edges)
        : [];
}
