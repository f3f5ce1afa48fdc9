// An oval is an upright ellipse, `{ x, y, radius, aspect }`. `aspect` is its height over its width.
import { containsPoint, getDirection, getDistance } from '../../drawing/curves';
import { createEllipse, findNearestIndex, movePoint } from '../../drawing/shapes';

/** The least distance from an oval's center to the silhouette, in its radii. */
const EDGE_CLEARANCE = 1.7;

export function traceOval(oval, factor = 1) {
    return createEllipse(oval, factor * oval.radius, factor * oval.radius * oval.aspect, 40);
}

/** Moves `oval` inward until it is clear of `silhouette`, with whose line it would merge into a blot. */
export function moveInside(silhouette, oval) {
    const edgePoints = silhouette.flat();
    const edgePoint = edgePoints[findNearestIndex(edgePoints, oval)];
    const clearance = EDGE_CLEARANCE * oval.radius;
    if (!edgePoint || getDistance(edgePoint, oval) > clearance) {
        return oval;
    }
    const inward = containsPoint(silhouette, oval) ? getDirection(edgePoint, oval) : getDirection(oval, edgePoint);
    return { ...oval, ...movePoint(edgePoint, clearance * inward.x, clearance * inward.y) };
}
