// A strand is a curve from the root of the hair toward its tips. Strands that are blended have equally many points.
import { createRange, interpolateValues } from '../../../../../utilities/math/series';
import {
    getLength,
    interpolatePoints,
    interpolateSpline,
    resampleCurve,
    smoothCurve,
} from '../../../../drawing/curves';

const GOLDEN_RATIO = 0.618034;
export const SEGMENT_COUNT = 20;

/** Returns a value from -1 to 1. Those of neighboring indexes differ, since equal locks look artificial. */
export const getJitter = (index, seed = 0) => 2 * (((index + 1) * GOLDEN_RATIO * (1 + seed) + 0.37 * seed) % 1) - 1;

/** Returns the smooth strand of SEGMENT_COUNT segments near `controlPoints`. */
export function createStrand(controlPoints, sigma = 1) {
    const curve = interpolateSpline(controlPoints, 4);
    return smoothCurve(resampleCurve(curve, getLength(curve) / SEGMENT_COUNT), sigma);
}

/** A `share` above 1 continues the last segment. */
export function getStrandPoint(strand, share) {
    const position = share * (strand.length - 1);
    const index = Math.max(0, Math.min(strand.length - 2, Math.floor(position)));
    return interpolatePoints(strand[index], strand[index + 1], position - index);
}

export function sliceStrand(strand, startShare, endShare) {
    const count = Math.max(2, Math.round(Math.abs(endShare - startShare) * strand.length));
    return createRange(0, count).map((step) =>
        getStrandPoint(strand, interpolateValues(startShare, endShare, step / count)),
    );
}
