import {
    getDistance,
    getLength,
    interpolatePoints,
    projectOntoSegment,
    resampleCurve,
    simplifyCurve,
    smoothCurve,
} from '../drawing/curves';

// Distances are in points on the screen, so the tools are finer on a zoomed page.
const SAMPLE_SPACING = 2;
const SMOOTHING_SIGMA = 5;
const SNAP_DISTANCE = 10;
const PEN_TOLERANCE = 0.03;
const BRUSH_TOLERANCE = 0.5;
/** The length over which a stroke bends toward its snapped end. */
const SNAP_BLEND_LENGTH = 40;
/** An end moves by at most this share of the stroke's length, so a short mark keeps its shape. */
const MAX_SNAP_SHARE = 0.25;

/** Returns the point of `curves` nearest to `point`, or `point` itself if none lies within `maxDistance`. */
function snapPoint(point, curves, maxDistance) {
    let nearestPoint = point;
    let nearestDistance = maxDistance;
    const [left, right] = [point.x - maxDistance, point.x + maxDistance];
    for (const { points, isClosed } of curves) {
        for (let index = isClosed ? 0 : 1; index < points.length; index += 1) {
            const start = points[index === 0 ? points.length - 1 : index - 1];
            const end = points[index];
            if ((start.x < left && end.x < left) || (start.x > right && end.x > right)) {
                continue;
            }
            const candidate = interpolatePoints(start, end, projectOntoSegment(point, start, end));
            const distance = getDistance(point, candidate);
            if (distance < nearestDistance) {
                [nearestPoint, nearestDistance] = [candidate, distance];
            }
        }
    }
    return nearestPoint;
}

/** Moves the first of evenly spaced `points` to `target`, and the following ones by a decreasing share of that offset. */
function moveStart(points, target) {
    const blendCount = Math.min(SNAP_BLEND_LENGTH / SAMPLE_SPACING, points.length - 1);
    const offset = { x: target.x - points[0].x, y: target.y - points[0].y };
    return points.map(({ x, y }, index) => {
        const weight = Math.max(0, 1 - index / blendCount) ** 2;
        return { x: x + weight * offset.x, y: y + weight * offset.y };
    });
}

function smoothAndSnap(points, { strokes, fills }, viewScale) {
    const samples = resampleCurve(points, SAMPLE_SPACING / viewScale);
    const curve = smoothCurve(samples, SMOOTHING_SIGMA / SAMPLE_SPACING);
    const maxDistance = Math.min(SNAP_DISTANCE / viewScale, MAX_SNAP_SHARE * getLength(curve));
    const targets = [...strokes, ...fills.flat().map((contour) => ({ points: contour, isClosed: true }))];

    const start = snapPoint(curve[0], targets, maxDistance);
    // The stroke's own start is a target too, which closes a loop.
    const end = snapPoint(curve[curve.length - 1], [...targets, { points: [start, start] }], maxDistance);
    return moveStart(moveStart(curve, start).reverse(), end).reverse();
}

/**
 * Turns the raw points of a gesture into an edit. A pen stroke is smoothed, and its ends snap to the nearby ink of
 * `drawing`. `viewScale` is the number of screen points per drawing unit.
 */
export function finishEdit({ tool, radius, points }, { drawing, viewScale }) {
    const finishedPoints =
        tool === 'pen'
            ? simplifyCurve(smoothAndSnap(points, drawing, viewScale), PEN_TOLERANCE / viewScale)
            : simplifyCurve(points, BRUSH_TOLERANCE / viewScale);
    return { tool, radius, points: finishedPoints };
}
