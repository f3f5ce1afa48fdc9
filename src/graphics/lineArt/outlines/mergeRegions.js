import FlatQueue from 'flatqueue';
import { compareMaterials } from './materials';
import { buildBoundaries, removeBoundary } from './regionGraph';

const { abs, min } = Math;

/** The difference that two regions of one material count as, so that a clear line between them still has a cost. */
const BASE_DIFFERENCE = 0.25;
/** The difference in grain, in bytes, of two plainly different materials. */
const DISTINCT_GRAIN = 40;
/**
 * In pixels of the region maps. A larger region is no more likely to be a part, and a narrower one is hard to color.
 */
const LARGE_AREA = 3500;
const MIN_WIDTH = 5;
/** Boundaries below this level are noise, even on a page that has no others. */
export const NOISE_LEVEL = 0.04;

/** Returns how much the picture would lose without `boundary`. */
function computeCost({ first, second, length, strongLength }) {
    const areaShare = min(first.area, second.area, LARGE_AREA) / LARGE_AREA;
    const widthShare = min(1, (2 * min(first.area / first.perimeter, second.area / second.perimeter)) / MIN_WIDTH);
    const difference = compareMaterials(first, second) + (areaShare * abs(first.grain - second.grain)) / DISTINCT_GRAIN;
    // Hair is one part, however its light varies, and differs from whatever it lies on.
    const hairFactor = 1 + abs(first.hairShare - second.hairShare) - 0.9 * min(first.hairShare, second.hairShare);
    return (
        (strongLength / length) ** 1.1 *
        (BASE_DIFFERENCE + difference) *
        areaShare ** 0.45 *
        widthShare *
        widthShare *
        hairFactor *
        min(1, (areaShare * LARGE_AREA) / 200)
    );
}

/**
 * Merges the basins, cheapest boundary first, and returns the merges as `{ level, length, arcs }` from last to first.
 * The arcs of all merges above any level form closed regions.
 */
export function mergeRegions(arcs, results) {
    const queue = new FlatQueue();
    const enqueueBoundary = (boundary) => queue.push(boundary, computeCost(boundary));
    buildBoundaries(arcs, results).forEach(enqueueBoundary);

    const merges = [];
    let level = NOISE_LEVEL;
    while (queue.length > 0) {
        const queuedCost = queue.peekValue();
        const boundary = queue.pop();
        if (boundary.isRemoved) {
            continue;
        }
        const cost = computeCost(boundary);
        if (cost > queuedCost + NOISE_LEVEL / 10) {
            queue.push(boundary, cost);
            continue;
        }
        level = Math.max(level, cost);
        const region = removeBoundary(boundary, enqueueBoundary);
        if (level > NOISE_LEVEL) {
            merges.push({ level, length: boundary.length, arcs: boundary.parts });
            // The region's color has changed, which can make any of its boundaries cheaper than it is queued as.
            region.boundaries.forEach(enqueueBoundary);
        }
    }
    return merges.reverse();
}
