import { findNearestIndex, reverseCurve } from '../../../drawing/shapes';

/**
 * Splices `curve`, which runs from the top down, into the half of the clockwise `contour` whose x has the sign
 * `direction`. Returns the points that it replaces.
 */
export function spliceCurve(contour, curve, direction) {
    const points = direction < 0 ? reverseCurve(curve) : curve;
    const startIndex = findNearestIndex(contour, points[0]);
    const endIndex = findNearestIndex(contour, points[points.length - 1]);
    const replacedPoints = contour.slice(startIndex, endIndex + 1);
    if (endIndex > startIndex) {
        contour.splice(startIndex + 1, endIndex - startIndex - 1, ...points.slice(1, -1));
    }
    return replacedPoints;
}
