// The ways to draw fur. Each takes a smooth line that runs with its growth, and returns lines.
import { getDirection, getDistance } from '../../drawing/curves';
import { getMiddlePoint, movePoint } from '../../drawing/shapes';
import { getLineLength, getTangent } from '../lines/line';
import { getVariation } from './growth';

/** Returns the part of `line` between two shares of its length, moved to its right by `getOffset(share)`. */
function offsetPart(line, [startShare, endShare], getOffset) {
    const lastIndex = line.length - 1;
    const points = [];
    for (let index = Math.round(startShare * lastIndex); index <= endShare * lastIndex; index += 1) {
        const tangent = getTangent(line, index);
        const offset = getOffset(index / lastIndex);
        points.push(movePoint(line[index], -offset * tangent.y, offset * tangent.x));
    }
    return points;
}

/** Returns 1 if `line` bulges to its right, and -1 if to its left. */
function getBulgeSide(line) {
    const chord = getDirection(line[0], line[line.length - 1]);
    const toMiddle = getDirection(line[0], getMiddlePoint(line));
    return chord.x * toMiddle.y > chord.y * toMiddle.x ? 1 : -1;
}

/** A lock of long fur: a curved strand and a second one beside it. */
export function createLock(line) {
    const width = getBulgeSide(line) * Math.min(16, 5 + 0.12 * getLineLength(line));
    const strand = offsetPart(line, [0, 1], (share) => 0.42 * width * Math.sin(1.4 * Math.PI * share));
    return [
        strand,
        getVariation(line[0]) < 0.5 && getLineLength(line) > 60
            ? offsetPart(strand, [0.4, 1], (share) => 1.15 * width * (1 - share ** 2.5))
            : offsetPart(strand, [0.25, 0.85], (share) => 0.75 * width * (1 - 0.5 * share ** 2)),
    ];
}

/** Short fur: three staggered hairs side by side. */
export function createHatching(line) {
    const { x, y } = getDirection(line[0], line[line.length - 1]);
    const spacing = getDistance(line[0], line[line.length - 1]) / 4;
    return [-1, 0, 1].map((order) =>
        offsetPart(line, order === 0 ? [0, 1] : [0.2, 0.8], (share) => spacing * (order - share * (1 - share))).map(
            (point) => movePoint(point, order * spacing * x, order * spacing * y),
        ),
    );
}
