import { clamp } from '../../utilities/clamp';
import { getDirection, getDistance } from './curves';

/** A sharper bend is a corner. */
const MIN_BEND_COSINE = 0.82;

/** Returns the signed curvature of an open curve at `index`, or null at an end or a corner. */
function measureCurvature(points, index) {
    const [before, point, after] = [points[index - 1], points[index], points[index + 1]];
    if (!before || !after) {
        return null;
    }
    const [first, second] = [getDirection(before, point), getDirection(point, after)];
    const isCorner = first.x * second.x + first.y * second.y < MIN_BEND_COSINE;
    return isCorner ? null : (2 * (first.x * second.y - first.y * second.x)) / getDistance(before, after);
}

/**
 * Returns an open curve that was flattened to `tolerance` with a point added on the arc over each segment, since
 * enlarging it shows its facets. Corners and straight segments stay.
 */
export function roundFacets(points, tolerance) {
    const curvatures = points.map((_, index) => measureCurvature(points, index));
    const roundedPoints = [points[0]];
    for (let index = 1; index < points.length; index += 1) {
        const start = points[index - 1];
        const end = points[index];
        const curvature =
            ((curvatures[index - 1] ?? curvatures[index] ?? 0) + (curvatures[index] ?? curvatures[index - 1] ?? 0)) / 2;
        const sag = clamp((curvature * getDistance(start, end) ** 2) / 8, -tolerance, tolerance);
        if (Math.abs(sag) > tolerance / 5) {
            const { x, y } = getDirection(start, end);
            roundedPoints.push({ x: (start.x + end.x) / 2 + sag * y, y: (start.y + end.y) / 2 - sag * x });
        }
        roundedPoints.push(end);
    }
    return roundedPoints;
}
