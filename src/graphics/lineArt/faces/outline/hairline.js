import { getDirection, resampleCurve, simplifyCurve, smoothCurve } from '../../../drawing/curves';
import { blendCurves } from '../../../drawing/shapes';

const POINT_SPACING = 2;
/** A corner turns toward the face by more than the angle of this cosine, over CORNER_SPAN points on each side. */
const MAX_CORNER_COSINE = 0.5;
const CORNER_SPAN = 6;
const SMOOTHING_SIGMA = 4;

function isCorner(points, index) {
    const incoming = getDirection(points[Math.max(0, index - CORNER_SPAN)], points[index]);
    const outgoing = getDirection(points[index], points[Math.min(points.length - 1, index + CORNER_SPAN)]);
    const isConvex = incoming.x * outgoing.y > incoming.y * outgoing.x;
    return isConvex && incoming.x * outgoing.x + incoming.y * outgoing.y < MAX_CORNER_COSINE;
}

/** Smooths a curve, and gives back the bulge that smoothing takes from it. */
function smoothArc(points) {
    const smoothed = smoothCurve(points, SMOOTHING_SIGMA);
    return blendCurves(smoothCurve(smoothed, SMOOTHING_SIGMA), smoothed, 1.9);
}

/** Turns a traced hairline into a few long arcs that meet at corners, such as a parting or the end of a hat's brim. */
export function smoothHairline(tracedPoints) {
    const points = smoothCurve(resampleCurve(tracedPoints, POINT_SPACING), 0.8);
    const vertexIndexes = simplifyCurve(points, 3).map((vertex) => points.indexOf(vertex));
    const endIndexes = [...vertexIndexes.slice(1, -1).filter((index) => isCorner(points, index)), points.length - 1];
    const arcs = endIndexes.map((endIndex, index) => smoothArc(points.slice(endIndexes[index - 1] ?? 0, endIndex + 1)));
    return [points[0], ...arcs.flatMap((arc) => arc.slice(1))];
}
