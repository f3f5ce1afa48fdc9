import { clamp } from '../../../utilities/clamp';
import { getDirection } from '../../drawing/curves';
import { compareLitChroma } from '../outlines/materials';
import { sampleColor, sampleGrain } from '../workingPixels';
import { getEnd, getLineLength, getSidePoints, getTangent } from './line';
import { sampleSalience } from './lineMap';

/** The share of a step in lightness that a sharp edge makes within its middle 5 pixels. */
const SHARP_SHARE = 0.78;

/** Returns the mean of `measure(index)` over three points of `line`. */
export function sampleLine({ length }, measure) {
    return (measure(length >> 2) + measure(length >> 1) + measure((3 * length) >> 2)) / 3;
}

/**
 * The turning to and fro, in radians per pixel. A fold turns one way, whereas the edge of a patch of light meanders.
 */
export function measureWobble(line) {
    let leftTurn = 0;
    let rightTurn = 0;
    for (let index = 6; index < line.length; index += 3) {
        const before = getDirection(line[index - 6], line[index - 3]);
        const after = getDirection(line[index - 3], line[index]);
        const turn = before.x * after.y - before.y * after.x;
        leftTurn += turn < 0 ? -turn : 0;
        rightTurn += turn > 0 ? turn : 0;
    }
    return Math.min(leftTurn, rightTurn) / getLineLength(line);
}

/**
 * The mean salience of the parallel lines beside `line`, mostly on its emptier side. It is high in knitting and fur.
 */
export function measureNeighbors(line, lineMap, scale) {
    let leftSum = 0;
    let rightSum = 0;
    let count = 0;
    for (let index = 1; index < line.length; index += Math.ceil(line.length / 10), count += 1) {
        const x = line[index].x * scale;
        const y = line[index].y * scale;
        const tangent = getTangent(line, index);
        // The distance varies, so that no spacing of stripes escapes.
        const distance = (5 + ((3 * count) % 10)) * Math.sqrt(scale);
        leftSum += sampleSalience(lineMap, x + distance * tangent.y, y - distance * tangent.x, tangent.x, tangent.y);
        rightSum += sampleSalience(lineMap, x - distance * tangent.y, y + distance * tangent.x, tangent.x, tangent.y);
    }
    return (0.75 * Math.min(leftSum, rightSum) + 0.25 * Math.max(leftSum, rightSum)) / count;
}

/**
 * Averages the lightness across `line` over up to `sampleCount` of its points, which cancels fur and noise. Returns
 * one mean, in bytes, for each of `offsets`: distances to the line's left in working pixels.
 */
export function measureProfile({ planeMap: { width, height, data }, size }, line, offsets, sampleCount) {
    const scale = width / size.width;
    const sums = offsets.map(() => 0);
    const stride = Math.ceil(line.length / sampleCount);
    let count = 0;
    for (let index = stride >> 1; index < line.length; index += stride, count += 1) {
        const { x, y } = line[index];
        const tangent = getTangent(line, index);
        for (let offsetIndex = 0; offsetIndex < offsets.length; offsetIndex += 1) {
            const column = ((x + offsets[offsetIndex] * tangent.y) * scale) | 0;
            const row = ((y - offsets[offsetIndex] * tangent.x) * scale) | 0;
            const pixel =
                (row < 0 ? 0 : row < height ? row : height - 1) * width +
                (column < 0 ? 0 : column < width ? column : width - 1);
            sums[offsetIndex] += data[4 * pixel];
        }
    }
    return sums.map((sum) => sum / count);
}

/** Returns 1 for the gradual step within one hue at the edge of a shadow or a highlight, and 0 for any other line. */
export function measureShadowShare(results, line) {
    const profile = measureProfile(results, line, [-9, -2.5, 0, 2.5, 9], 8);
    const creaseDepth = Math.max(0, Math.min(profile[0], profile[4]) - Math.min(profile[1], profile[2], profile[3]));
    const sharpness = (Math.abs(profile[3] - profile[1]) + 2 * creaseDepth) / (Math.abs(profile[4] - profile[0]) + 1);
    if (sharpness > SHARP_SHARE) {
        return 0;
    }
    const chromaDifference = sampleLine(line, (index) =>
        compareLitChroma(...getSidePoints(line, index, 7).map((point) => sampleColor(results, point))),
    );
    return Math.min(1, 5 * (SHARP_SHARE - sharpness)) * clamp(1.7 - 3 * chromaDifference, 0, 1);
}

/** Returns the grain, in bytes, on the smoother side of `line`. */
export function measureGrain(results, line) {
    return sampleLine(line, (index) => {
        const sides = getSidePoints(line, index, 11);
        return Math.min(sampleGrain(results, sides[0]), sampleGrain(results, sides[1]));
    });
}

/** Returns how much darker `line` is, in bytes, than what lies on both of its sides and beyond its ends. */
export function measureMarkDepth(results, line) {
    const profile = measureProfile(results, line, [-8, 0, 8], 8);
    const beyondEnds = [0, 1].map((side) => {
        const { x, y, direction } = getEnd(line, side);
        return sampleColor(results, { x: x + 6 * direction.x, y: y + 6 * direction.y }).lightness;
    });
    return Math.min(profile[0], profile[2], (beyondEnds[0] + beyondEnds[1]) / 2) - profile[1];
}
