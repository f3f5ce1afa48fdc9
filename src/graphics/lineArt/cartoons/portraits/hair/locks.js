// The edges that make a shape read as hair.
import { clamp } from '../../../../../utilities/clamp';
import { createRange, interpolateValues } from '../../../../../utilities/math/series';
import { getDirection, getDistance, getLength, interpolatePoints } from '../../../../drawing/curves';
import { movePoint, reverseCurve } from '../../../../drawing/shapes';
import { getJitter, getStrandPoint, sliceStrand } from './strands';

const EDGE_SHARES = createRange(0, 1, 0.2);
/** Closer lines would merge into a blot. */
const MIN_GAP = 4.2;

/**
 * Returns the `edge` of pointed locks between each two of `strands`, and the lines that run down into the `notches`
 * between them. A notch is about `depth` deep. `getLean(index)` moves a tip from the middle of its lock, by shares of
 * its width.
 */
export function outlineLocks(strands, { depth, getLean }) {
    const lastIndex = strands.length - 1;
    const notchShares = strands.map((strand, index) => {
        const factor = index % lastIndex === 0 ? 1 : 1 + 0.45 * getJitter(index);
        return Math.max(0.35, 1 - (factor * depth) / getLength(strand));
    });

    function outlineLock(index) {
        const pair = [strands[index], strands[index + 1]];
        const tipShare = 1 + (0.18 * depth * getJitter(index, 3)) / getLength(pair[0]);
        const outlineSide = (side) =>
            EDGE_SHARES.map((share) => {
                const along = interpolateValues(notchShares[index + side], tipShare, share);
                const across = interpolateValues(side, 0.5, share * (0.6 + 0.4 * share)) + getLean(index) * share ** 2;
                return interpolatePoints(...pair.map((strand) => getStrandPoint(strand, along)), across);
            });
        return [...outlineSide(0), ...reverseCurve(outlineSide(1)).slice(1)];
    }

    function traceNotch(index) {
        const strand = strands[index];
        const clearIndex = strand.findIndex((point, step) => getDistance(point, strands[index - 1][step]) > MIN_GAP);
        const startShare = Math.max(
            clearIndex / strand.length,
            index % 2 === 0 ? 0.02 : 0.16 + 0.1 * getJitter(index, 1),
        );
        return sliceStrand(strand, Math.min(startShare, notchShares[index] - 0.2), notchShares[index] + 0.002);
    }

    return {
        edge: createRange(0, lastIndex - 1).flatMap(outlineLock),
        notches: createRange(1, lastIndex - 1).map(traceNotch),
    };
}

/**
 * Returns the `edge` of a `strand` from which tufts stand out by about `height`, and the lines into their `notches`.
 * Each ends at one of `tipShares`. `side` is the sign of x on the strand's half of the head.
 */
export function outlineTufts(strand, side, tipShares, height) {
    function offsetPoint(share, distance) {
        const { x, y } = getDirection(getStrandPoint(strand, share - 0.02), getStrandPoint(strand, share + 0.02));
        return movePoint(getStrandPoint(strand, clamp(share, 0, 1)), side * distance * y, -side * distance * x);
    }

    const undercut = (0.6 * height) / getLength(strand);
    const traceStretch = (start, end, getOffset) =>
        createRange(0, 1, 0.1).map((share) => offsetPoint(interpolateValues(start, end, share), getOffset(share)));
    const starts = [0, ...tipShares.map((share) => share - undercut)];
    const edge = [...tipShares, 1].flatMap((end, index) => {
        const rise = end < 1 ? height * (0.75 + 0.3 * getJitter(index, 2 + side)) : 0;
        const dip = index > 0 ? 0.3 * height : 0;
        return traceStretch(
            starts[index],
            end,
            (share) => rise * share ** 5 + 0.25 * height * Math.sin(Math.PI * share) - dip * (1 - share) ** 2,
        );
    });
    const notches = starts
        .slice(1)
        .map((start) => traceStretch(start - 0.07, start, (share) => -0.3 * height - 4 * (1 - share ** 1.6)));
    return { edge, notches };
}
