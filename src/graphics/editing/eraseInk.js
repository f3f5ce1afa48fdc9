import { subtractFromInk } from '../drawing/clipping';
import { getDistance, interpolatePoints } from '../drawing/curves';

/** Clipping rounds coordinates by less than this, in drawing units. */
const ROUNDING_TOLERANCE = 0.1;

/** Removes `length` from the start of a polyline. The result is empty if the polyline is no longer than that. */
function trimStart(points, length) {
    let remainingLength = length;
    for (let index = 1; index < points.length; index += 1) {
        const segmentLength = getDistance(points[index - 1], points[index]);
        if (segmentLength > remainingLength) {
            const start = interpolatePoints(points[index - 1], points[index], remainingLength / segmentLength);
            return [start, ...points.slice(index)];
        }
        remainingLength -= segmentLength;
    }
    return [];
}

function trimCutEnds({ original, points }) {
    if (points === original.points) {
        return [original];
    }
    const originalEnds = [original.points[0], original.points[original.isClosed ? 0 : original.points.length - 1]];
    const isCut = (end) => originalEnds.every((originalEnd) => getDistance(end, originalEnd) > ROUNDING_TOLERANCE);
    const [startTrim, endTrim] = [points[0], points[points.length - 1]].map((end) =>
        isCut(end) ? original.width / 2 : 0,
    );
    const trimmedPoints = trimStart(trimStart(points, startTrim).reverse(), endTrim).reverse();
    return trimmedPoints.length > 0 ? [{ ...original, points: trimmedPoints, isClosed: false }] : [];
}

/** Removes the ink inside `region`. A cut stroke is shortened by half its width, so its round cap stays outside. */
export function eraseInk({ strokes, fills }, region) {
    const taggedStrokes = strokes.map((stroke) => ({ ...stroke, original: stroke }));
    const remainder = subtractFromInk({ strokes: taggedStrokes, fills }, region);
    return { strokes: remainder.strokes.flatMap(trimCutEnds), fills: remainder.fills };
}
