import { createRange, findBest } from '../../../utilities/math/series';
import { getDistance } from '../../drawing/curves';
import { findNearestIndex, movePoint, reverseCurve } from '../../drawing/shapes';

/** How far the seam can lie beside the nose's center, in the nose's radii. */
const SEAM_DISTANCES = createRange(1.8, 3.8, 0.05);
const MIN_SEAM_BOUNDARY = 0.25;
const ASPECT = 0.76;
/** The muzzle's center lies this many of its radii below the nose's. */
const CENTER_DEPTH = 0.2;
/** The seam joins a silhouette that comes this close. */
const JOIN_DISTANCE = 7;
const ANGLES = createRange(0, Math.PI, Math.PI / 36);

/** Returns the line around the muzzle that holds the oval `nose`, or null if the boundaries show no seam. */
export function measureToyMuzzle({ getBoundary, silhouette }, nose) {
    const [left, right] = [-1, 1].map((side) =>
        findBest(
            SEAM_DISTANCES.map((distance) => nose.x + side * distance * nose.radius),
            (x) => getBoundary(x, nose.y),
        ),
    );
    if (Math.min(left.score, right.score) < MIN_SEAM_BOUNDARY) {
        return null;
    }
    const radius = (right.item - left.item) / 2;
    const center = { x: left.item + radius, y: nose.y + CENTER_DEPTH * radius };
    const edgePoints = silhouette.flat().filter((point) => getDistance(point, center) < radius + JOIN_DISTANCE);

    function traceHalf(side) {
        const points = ANGLES.map((angle) =>
            movePoint(center, side * radius * Math.sin(angle), -ASPECT * radius * Math.cos(angle)),
        );
        const joinIndex = points.findIndex((point) =>
            edgePoints.some((edge) => getDistance(edge, point) < JOIN_DISTANCE),
        );
        return joinIndex < 0
            ? points
            : [...points.slice(0, joinIndex), edgePoints[findNearestIndex(edgePoints, points[joinIndex])]];
    }
    return [...reverseCurve(traceHalf(-1)), ...traceHalf(1)];
}
