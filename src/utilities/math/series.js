import { clamp } from '../clamp';

const ROUNDING_TOLERANCE = 1e-6;

/** Returns the numbers from `start` to `end`, both included, that are `step` apart. */
export function createRange(start, end, step = 1) {
    const count = Math.floor((end - start) / step + ROUNDING_TOLERANCE) + 1;
    const values = [];
    for (let index = 0; index < count; index += 1) {
        values.push(start + index * step);
    }
    return values;
}

export const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

export const getMean = (values) => sumValues(values) / values.length;

export function getQuantile(values, share) {
    return new Float64Array(values).sort()[Math.round(share * (values.length - 1))];
}

export const getMedian = (values) => getQuantile(values, 0.5);

/** Returns 0 at `start` and before it, 1 at `end` and beyond it, and a linear ramp between them. */
export const getRamp = (value, start, end) => clamp((value - start) / (end - start), 0, 1);

export const interpolateValues = (first, second, share) => first + share * (second - first);

/** Returns the value at `share` (0-1) of the way through `values`. */
export function interpolateSeries(values, share) {
    const position = share * (values.length - 1);
    const index = Math.min(values.length - 2, Math.floor(position));
    return interpolateValues(values[index], values[index + 1], position - index);
}

/** Applies a 1-2-1 filter `passCount` times. */
export function smoothSeries(values, passCount, isCyclic = false) {
    const smoothed = [...values];
    const lastIndex = values.length - 1;
    for (let pass = 0; pass < passCount; pass += 1) {
        let previous = smoothed[isCyclic ? lastIndex : 0];
        const afterLast = smoothed[isCyclic ? 0 : lastIndex];
        for (let index = 0; index <= lastIndex; index += 1) {
            const value = smoothed[index];
            smoothed[index] = (previous + 2 * value + (index < lastIndex ? smoothed[index + 1] : afterLast)) / 4;
            previous = value;
        }
    }
    return smoothed;
}

/** Returns `{ item, score }` for the item with the highest score. */
export function findBest(items, getScore) {
    let best = { item: items[0], score: -Infinity };
    for (const item of items) {
        const score = getScore(item);
        best = score > best.score ? { item, score } : best;
    }
    return best;
}

/** Replaces each value of a cyclic series with the median of those within `radius` indexes of it. */
export function filterMedian(values, radius) {
    const padded = Float32Array.from([...values.slice(-radius), ...values, ...values.slice(0, radius)]);
    return values.map((_, index) => padded.slice(index, index + 2 * radius + 1).sort()[radius]);
}

/** Splits `items` wherever the result of `getKey` changes. */
export function splitIntoRuns(items, getKey) {
    const runs = [];
    let startIndex = 0;
    const keys = items.map(getKey);
    for (let index = 1; index <= items.length; index += 1) {
        if (index === items.length || keys[index] !== keys[startIndex]) {
            runs.push(items.slice(startIndex, index));
            startIndex = index;
        }
    }
    return runs;
}
