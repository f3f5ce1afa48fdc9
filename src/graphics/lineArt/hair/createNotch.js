import { getDistance, interpolatePoints, interpolateSpline } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';

const POINTS_PER_EDGE = 8;

/** Returns two edges, whose middles are moved by `bend`, that join the ends of `points` to `apex`. */
export function createNotch(points, apex, bend) {
    const createEdge = (start, end) =>
        interpolateSpline(
            [start, movePoint(interpolatePoints(start, end, 0.5), bend.x, bend.y), end],
            getDistance(start, end) / POINTS_PER_EDGE || 1,
        );
    return [...createEdge(points[0], apex), ...createEdge(apex, points[points.length - 1]).slice(1)];
}
