import { getDirection, resampleCurve, simplifyCurve, smoothCurve } from '../../../drawing/curves';
import { blendCurves } from '../../../drawing/shapes';

const POINT_SPACING = 2;
/** A corner turns toward the face by more than the angle of this cosine, over CORNER_SPAN points on each side. */
const MAX_CORNER_COSINE = 0.5;
const CORNER_SPAN = 6;
/** A corner lies at least this far from the chord between its neighbors. */
const MIN_CORNER_DEPTH = 3;
const DENOISE_SIGMA = 0.8;
const ARC_SIGMA = 4;
/** The share of the curvature lost to smoothing that an arc gets back. */
const CURVATURE_RECOVERY = 0.9;

function isCorner(points, index) {
    const incoming = getDirection(points[Math.max(0, index - CORNER_SPAN)], points[index]);
    const outgoing = getDirection(points[index], points[Math.min(points.length - 1, index + CORNER_SPAN)]);
    const isConvex = incoming.x * outgoing.y > incoming.y * outgoing.x;
    return isConvex && incoming.x * outgoing.x + incoming.y * outgoing.y < MAX_CORNER_COSINE;
}

function smoothArc(points, sigma = ARC_SIGMA) {
    const smoothed = smoothCurve(points, sigma);
    return blendCurves(smoothCurve(smoothed, sigma), smoothed, 1 + CURVATURE_RECOVERY);
}

export const smoothBangs = (points) => smoothArc(resampleCurve(points, POINT_SPACING), 2 * ARC_SIGMA);

export const smoothScalp = (points) => smoothArc(resampleCurve(points, POINT_SPACING), 2.5 * ARC_SIGMA);

/** Turns a traced hairline into a few long arcs that meet at corners, such as a parting or the end of a hat's brim. */
export function smoothHairline(tracedPoints) {
    const points = smoothCurve(resampleCurve(tracedPoints, POINT_SPACING), DENOISE_SIGMA);
    const vertexIndexes = simplifyCurve(points, MIN_CORNER_DEPTH).map((vertex) => points.indexOf(vertex));
    const endIndexes = [...vertexIndexes.slice(1, -1).filter((index) => isCorner(points, index)), points.length - 1];
    const arcs = endIndexes.map((endIndex, index) => smoothArc(points.slice(endIndexes[index - 1] ?? 0, endIndex + 1)));
    return [points[0], ...arcs.flatMap((arc) => arc.slice(1))];
}
