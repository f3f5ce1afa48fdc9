// One perceived color is many pixel values in a crayon scribble, a wash, a gradient or glitter.
// These functions list those values. `layer` is `{ getPixel(x, y), isInverted }`.
import { getColorDifference, getCompositeColor, packPixel, unpackPixel } from './pixelColors';
import { containsPixel } from './runSet';

const GRAIN_RADIUS = 12;
// Beside the edge of a flat stroke, fewer pixels than this differ from their neighbor.
const MIN_GRAIN_FRACTION = 0.3;
// Neighbors differ by more than this in opaque grain, and by less in a gradient.
const MIN_GRAIN_DIFFERENCE = 1;
// Below the marker's alpha, so that a marker stroke counts as a background for grain.
const MIN_BACKGROUND_ALPHA = 200;
const DENSITY_STEP_COUNT = 16;
// A larger change between pixels that are 2 * EDGE_RADIUS apart is a visible edge.
const MAX_GRADUAL_DIFFERENCE = 16;
const EDGE_RADIUS = 2;
const MAX_GRID_SIZE = 72;

/** Returns the pixel values of the grain around `seed`, or none when the color there has no grain. */
export function sampleGrain({ getPixel, isInverted }, region, seed) {
    const pairs = listNeighborPairs(region, seed, GRAIN_RADIUS).map((pair) => pair.map(({ x, y }) => getPixel(x, y)));
    const pixels = pairs.map(([pixel]) => pixel);
    const isOnPaper = pixels.some((pixel) => pixel >>> 24 < MIN_BACKGROUND_ALPHA);
    const minDifference = isOnPaper ? 0 : MIN_GRAIN_DIFFERENCE;
    const isUneven = ([first, second]) =>
        Math.abs((first >>> 24) - (second >>> 24)) > minDifference ||
        getColorDifference(getCompositeColor(first, isInverted), getCompositeColor(second, isInverted)) > minDifference;
    if (pairs.filter(isUneven).length <= MIN_GRAIN_FRACTION * pairs.length) {
        return [];
    }

    const samples = pixels.map(unpackPixel);
    const mean = [0, 1, 2, 3].map((index) => samples.reduce((sum, sample) => sum + sample[index], 0) / samples.length);
    if (isOnPaper) {
        // One pigment at every density, from bare paper to opaque.
        return Array.from({ length: DENSITY_STEP_COUNT + 1 }, (_, step) =>
            packPixel(mean.map((level) => (255 * level * step) / (mean[3] * DENSITY_STEP_COUNT))),
        );
    }
    // Twice the deviation allows for the lighter and denser parts of the same scribble.
    return [...pixels, ...samples.map((sample) => packPixel(sample.map((level, index) => 2 * level - mean[index])))];
}

/** Returns the pixel values on a grid over `region` that are reached from `seed` without crossing a visible edge. */
export function sampleGradation({ getPixel, isInverted }, region, seed) {
    const step = Math.max(EDGE_RADIUS, Math.ceil(Math.max(region.bounds.width, region.bounds.height) / MAX_GRID_SIZE));
    const isGradual = (first, second) =>
        first === second ||
        getColorDifference(getCompositeColor(first, isInverted), getCompositeColor(second, isInverted)) <=
            MAX_GRADUAL_DIFFERENCE;
    const isOnEdge = ({ x, y }) =>
        !isGradual(getPixel(x - EDGE_RADIUS, y), getPixel(x + EDGE_RADIUS, y)) ||
        !isGradual(getPixel(x, y - EDGE_RADIUS), getPixel(x, y + EDGE_RADIUS));
    const pixels = new Set([getPixel(seed.x, seed.y)]);

    function sampleSegment(start, end) {
        if (isGradual(getPixel(start.x, start.y), getPixel(end.x, end.y))) {
            pixels.add(getPixel(end.x, end.y));
            return true;
        }
        const middle = { x: (start.x + end.x) >> 1, y: (start.y + end.y) >> 1 };
        const isDivisible = Math.abs(end.x - start.x + end.y - start.y) > 1;
        return isDivisible && !isOnEdge(middle) && sampleSegment(start, middle) && sampleSegment(middle, end);
    }

    const getKey = ({ x, y }) => y * 2 ** 16 + x;
    const reachedKeys = new Set([getKey(seed)]);
    const stack = isOnEdge(seed) ? [] : [seed];
    while (stack.length > 0) {
        const node = stack.pop();
        const { x, y } = node;
        for (const next of [
            { x: x - step, y },
            { x: x + step, y },
            { x, y: y - step },
            { x, y: y + step },
        ]) {
            const isCandidate = !reachedKeys.has(getKey(next)) && containsPixel(region, next) && !isOnEdge(next);
            if (isCandidate && sampleSegment(node, next)) {
                reachedKeys.add(getKey(next));
                stack.push(next);
            }
        }
    }
    return [...pixels];
}

/** Each pixel of `region` within `radius` of `center`, with its neighbor to the right. */
function listNeighborPairs(region, center, radius) {
    const pairs = [];
    for (let y = center.y - radius; y <= center.y + radius; y += 1) {
        for (let x = center.x - radius; x <= center.x + radius; x += 1) {
            if (containsPixel(region, { x, y })) {
                pairs.push([
                    { x, y },
                    { x: x + 1, y },
                ]);
            }
        }
    }
    return pairs;
}
