// The ways to draw a furrow. Each takes a smooth line that runs with the growth of the fur, and returns lines.
import { clamp } from '../../../utilities/clamp';
import { createRange, interpolateValues } from '../../../utilities/math/series';
import { getDirection } from '../../drawing/curves';
import { getMiddlePoint, movePoint } from '../../drawing/shapes';
import { getLineLength, getTangent, POINT_SPACING } from '../lines/line';
import { getAlignment, getVariation, sampleGrowth, traceHair } from './growth';

// Lengths are in working pixels.
const HATCHING = { lengthRange: [20, 40], spacing: 8, maxCount: 4 };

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

/** A lock of long fur: a curved strand, a second that meets it at the tip, and often a short third. */
export function createLock(line) {
    const width = getBulgeSide(line) * Math.min(19, 5 + 0.12 * getLineLength(line));
    const strand = offsetPart(line, [0, 1], (share) => 0.3 * width * Math.sin(1.25 * Math.PI * share));
    const variation = getVariation(line[0]);
    return [
        strand,
        variation < 0.5 && getLineLength(line) > 60
            ? offsetPart(strand, [0.4, 1], (share) => width * (1 - share ** 3.5))
            : offsetPart(strand, [0.25, 0.85], (share) => 0.75 * width * (1 - 0.5 * share ** 2)),
        ...(variation > 0.3 && getLineLength(line) > 75
            ? [offsetPart(strand, [0.12, 0.55], (share) => -0.8 * width * (1 - 0.6 * share))]
            : []),
    ];
}

/** Short fur: a row of hairs along `line`, which point along the growth. */
export function createHatching(line, head, results) {
    const { spacing, maxCount } = HATCHING;
    const hairLength = clamp(0.16 * head.size, ...HATCHING.lengthRange) * (results.coat === 'long' ? 1.3 : 1);
    const growth = sampleGrowth(results, getMiddlePoint(line));
    const alignment = Math.abs(getAlignment(growth, getDirection(line[0], line[line.length - 1])));
    // Hairs along the line overlap by half, and alternate between its sides.
    const step = Math.round(interpolateValues(spacing, 0.55 * hairLength, alignment ** 6) / POINT_SPACING);
    const count = clamp(Math.floor(line.length / step), 2, maxCount);
    const firstIndex = Math.max(0, (line.length - step * (count - 1)) >> 1);
    const hair = traceHair(results, getMiddlePoint(line), 1.15 * hairLength);
    const center = getMiddlePoint(hair);
    const bulge = 0.25 * getBulgeSide(hair) * hairLength;
    return createRange(firstIndex, line.length - 1, step)
        .slice(0, count)
        .map((index, order) => {
            const stagger = alignment > 0.93 ? spacing * ((order % 2) - 0.5) : 0;
            const points = offsetPart(
                hair,
                order % 2 ? [0, 1] : [0.15, 0.9],
                (share) => stagger + bulge * share * (1 - share),
            );
            return points.map((point) => movePoint(point, line[index].x - center.x, line[index].y - center.y));
        });
}
