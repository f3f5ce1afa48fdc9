import { clamp } from '../../../../utilities/clamp';
import { createRange, getMean } from '../../../../utilities/math/series';
import { getBounds, resampleCurve } from '../../../drawing/curves';
import { createShape, movePoint, positionShape, reverseCurve } from '../../../drawing/shapes';
import { createPart, MARGINS, setMargin } from '../../anatomy/parts';
import { SIDES } from '../../featureKit/faceSpace';
import { traceEdge } from '../../layers';

// The right side of a chest, from its tip. x is in half widths of the head, and y is -1 at the chin.
// prettier-ignore
const RUFF = [
    [[0, 0.08], [0.14, -0.06], [0.22, -0.24]], [[0.22, -0.24], [0.34, -0.06]], [[0.34, -0.06], [0.48, -0.26], [0.52, -0.48]],
    [[0.52, -0.48], [0.68, -0.34]], [[0.68, -0.34], [0.77, -0.58], [0.75, -0.84]], [[0.75, -0.84], [0.9, -0.74]],
    [[0.9, -0.74], [0.88, -1.2], [0.66, -1.9]],
];
// prettier-ignore
const BIB = createShape([
    [0, 0.05], [0.2, -0.26], [0.32, -0.12], [0.43, -0.52], [0.56, -0.42], [0.63, -0.8], [0.62, -1.2], [0.5, -1.9],
]);
// prettier-ignore
const FOLDS = [
    [[0.72, -1.05], [0.72, -0.7], [0.56, -0.34]],
    [[0.46, -0.54], [0.41, -0.32], [0.28, -0.13]],
    [[0.18, -0.32], [0.14, -0.14], [0.04, 0.02]],
].map(createShape);

/** Returns the tip of a chest that is centered on the body near `point`, or null if the body has no room for it. */
function findTip(point, radius, { isOnSubject, isInPicture }) {
    const measureReach = (side) =>
        createRange(0, 2 * radius, 4).find((x) => !isOnSubject(movePoint(point, side * x, 0))) ?? 2 * radius;
    const tip = movePoint(
        point,
        clamp(getMean(SIDES.map((side) => side * measureReach(side))), -radius / 3, radius / 3),
        0,
    );
    const hasRoom = SIDES.every((side) => isOnSubject(movePoint(tip, (side * radius) / 2, MARGINS.leg)));
    return hasRoom && isInPicture(movePoint(tip, 0, MARGINS.leg)) ? tip : null;
}

/** Returns the part for the chest under a `skull`: a ruff if the `coat` is long, or else a bib or a few folds. */
export function outlineRuff(skull, { coat, hasBib }, edges) {
    const { left, right, bottom } = getBounds(skull.filter(({ y }) => y > 0));
    const radius = clamp((right - left) / 2, 38, 52);
    const tip = [52, 42, 28]
        .map((depth) => findTip({ x: (left + right) / 2, y: bottom + depth }, radius, edges))
        .find(Boolean);
    if (!tip) {
        return [];
    }
    const placeShape = (shape) =>
        SIDES.map((side) => positionShape(shape, tip, side * radius, Math.max(42, tip.y - bottom)));
    if (coat !== 'long') {
        const [leftEdge, rightEdge] = placeShape(BIB);
        const bib = setMargin(resampleCurve([...reverseCurve(leftEdge), ...rightEdge.slice(1)], 1), MARGINS.face);
        return [hasBib ? createPart(bib) : createPart([], { folds: FOLDS.flatMap(placeShape) })];
    }
    const [leftSide, rightSide] = placeShape(traceEdge(RUFF, 0.05));
    const ruff = setMargin(resampleCurve([...reverseCurve(leftSide), ...rightSide], 1), MARGINS.face);
    return [createPart(ruff, { ends: ['cut', 'cut'], isSoft: false })];
}
