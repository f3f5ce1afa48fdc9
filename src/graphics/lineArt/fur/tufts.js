// Shapes that replace a stretch of a line. x runs along it and y to its left, both in its length.
import { interpolatePoints, interpolateSpline } from '../../drawing/curves';
import { createShape, movePoint, positionShape, reverseCurve } from '../../drawing/shapes';
import { listEnds, POINT_SPACING } from '../lines/line';

// prettier-ignore
const SCALLOP = createShape([
    [0, 0], [0.05, 0.07], [0.14, 0.13], [0.3, 0.18], [0.5, 0.2], [0.7, 0.18], [0.86, 0.13], [0.97, 0.07],
]);
/** The long edges of two locks and the way back to the line. Wide notches stay open under a bold line. */
// prettier-ignore
const TUFT_EDGES = [
    [[0, 0], [0.22, 0.025], [0.44, 0.115]],
    [[0.37, -0.025], [0.58, 0.02], [0.76, 0.1]],
    [[0.7, -0.035], [0.85, -0.008], [1, 0]],
].map(createShape);

function placeOnStretch(shape, stretch) {
    const [first, last] = listEnds(stretch);
    return shape.map(({ x, y }) => {
        const position = x * (stretch.length - 1);
        const base = interpolatePoints(stretch[Math.floor(position)], stretch[Math.ceil(position)], position % 1);
        return movePoint(base, y * (last.y - first.y), y * (first.x - last.x));
    });
}

export const createScallop = (stretch) => placeOnStretch(SCALLOP, stretch);

/** Returns locks on the left of `stretch` if `side` is 1. They point to its end if `isForward`. */
export function createTuft(stretch, side, isForward) {
    if (!isForward) {
        return createTuft(reverseCurve(stretch), -side, true).reverse();
    }
    return TUFT_EDGES.flatMap((edge) =>
        interpolateSpline(placeOnStretch(positionShape(edge, { x: 0, y: 0 }, 1, side), stretch), POINT_SPACING),
    );
}
