import { getDistance } from '../../drawing/curves';
import { getEnd } from '../lines/line';

const { sqrt } = Math;

/** A corner turns by more than about 55 degrees between the chords over this many points on each side. */
const CORNER_COSINE = 0.57;
const CORNER_REACH = 4;
/** In working pixels. A sharp corner lies at most this far from the rounded one that was traced. */
const MAX_SHARPENING = 4.5;

/** Returns the sharpest corner of `points` as `{ index, cosine }`. */
export function findSharpestTurn(points) {
    let sharpestIndex = points.length >> 1;
    let lowestCosine = 1;
    for (let index = CORNER_REACH, end = points.length - CORNER_REACH; index < end; index += 1) {
        const { x, y } = points[index];
        const before = points[index - CORNER_REACH];
        const after = points[index + CORNER_REACH];
        const inX = x - before.x;
        const inY = y - before.y;
        const outX = after.x - x;
        const outY = after.y - y;
        const cosine = (inX * outX + inY * outY) / sqrt((inX * inX + inY * inY) * (outX * outX + outY * outY));
        if (cosine < lowestCosine) {
            sharpestIndex = index;
            lowestCosine = cosine;
        }
    }
    return { index: sharpestIndex, cosine: lowestCosine };
}

/** Returns the stretches of `line` between its corners. Successive ones share the corner's point. */
export function splitAtCorners(line) {
    const { index, cosine } = findSharpestTurn(line);
    return cosine < CORNER_COSINE ? [line.slice(0, index + 1), line.slice(index)].flatMap(splitAtCorners) : [line];
}

/** Returns the point near `tracedCorner` at which the curves `before` and `after` it would meet, or null. */
export function intersectEnds(before, after, tracedCorner) {
    const [first, second] = [getEnd(before, 1), getEnd(after, 0)];
    const sine = first.direction.x * second.direction.y - first.direction.y * second.direction.x;
    const distance = ((second.x - first.x) * second.direction.y - (second.y - first.y) * second.direction.x) / sine;
    const corner = { x: first.x + distance * first.direction.x, y: first.y + distance * first.direction.y };
    return distance > 0 && getDistance(corner, tracedCorner) < MAX_SHARPENING ? corner : null;
}
