import FlatQueue from 'flatqueue';
import { computeMergeCost } from './mergeCost';
import { OUTSIDE } from './traceArcs';

/** A boundary is queued again when its cost has grown by more than this factor since it was queued. */
const REQUEUE_FACTOR = 1.02;

/** Returns one boundary per pair of adjacent basins. Each region maps its neighbors to the boundary with them. */
function buildBoundaries(arcs, { data }) {
    const regionsByBasin = new Map();
    const boundaries = [];

    function addToRegion(basin, area, length) {
        if (basin === OUTSIDE) {
            return null;
        }
        let region = regionsByBasin.get(basin);
        if (!region) {
            region = {
                area: 0,
                perimeter: 0,
                lightness: data[4 * basin],
                redness: data[4 * basin + 1],
                yellowness: data[4 * basin + 2],
                boundaries: new Map(),
            };
            regionsByBasin.set(basin, region);
        }
        region.area += area;
        region.perimeter += length;
        return region;
    }

    arcs.forEach((arc) => {
        const length = arc.corners.length - 1;
        const first = addToRegion(arc.leftBasin, -arc.signedArea, length);
        const second = addToRegion(arc.rightBasin, arc.signedArea, length);
        if (!first || !second) {
            return;
        }
        let boundary = first.boundaries.get(second);
        if (!boundary) {
            boundary = { first, second, length: 0, strengthSum: 0, arcs: [], isRemoved: false };
            first.boundaries.set(second, boundary);
            second.boundaries.set(first, boundary);
            boundaries.push(boundary);
        }
        boundary.length += length;
        boundary.strengthSum += length * arc.strength;
        boundary.arcs.push(arc);
    });
    return boundaries;
}

/** Joins the two regions of `boundary` and calls `onChange` with each boundary that the joined region takes over. */
function removeBoundary(boundary, onChange) {
    const { first, second } = boundary;
    const target = first.boundaries.size >= second.boundaries.size ? first : second;
    const source = target === first ? second : first;
    boundary.isRemoved = true;
    target.boundaries.delete(source);
    source.boundaries.delete(target);

    target.area += source.area;
    target.perimeter += source.perimeter - 2 * boundary.length;
    const share = source.area / target.area;
    target.lightness += share * (source.lightness - target.lightness);
    target.redness += share * (source.redness - target.redness);
    target.yellowness += share * (source.yellowness - target.yellowness);

    source.boundaries.forEach((moved, neighbor) => {
        neighbor.boundaries.delete(source);
        const existing = target.boundaries.get(neighbor);
        if (existing) {
            existing.length += moved.length;
            existing.strengthSum += moved.strengthSum;
            existing.arcs = existing.arcs.concat(moved.arcs);
            moved.isRemoved = true;
        } else {
            moved.first = target;
            moved.second = neighbor;
            target.boundaries.set(neighbor, moved);
            neighbor.boundaries.set(target, moved);
        }
        onChange(existing ?? moved);
    });
}

/**
 * Merges all basins, cheapest boundary first, and returns the merges as `{ level, arcs }` from last to first.
 * The arcs of all merges above any level form closed regions.
 */
export function mergeRegions(arcs, colorMap) {
    const queue = new FlatQueue();
    const enqueueBoundary = (boundary) => queue.push(boundary, computeMergeCost(boundary));
    buildBoundaries(arcs, colorMap).forEach(enqueueBoundary);

    const merges = [];
    let level = 0;
    while (queue.length > 0) {
        const queuedCost = queue.peekValue();
        const boundary = queue.pop();
        if (boundary.isRemoved) {
            continue;
        }
        const cost = computeMergeCost(boundary);
        if (cost > queuedCost * REQUEUE_FACTOR) {
            queue.push(boundary, cost);
            continue;
        }
        level = Math.max(level, cost);
        merges.push({ level, arcs: boundary.arcs });
        removeBoundary(boundary, enqueueBoundary);
    }
    return merges.reverse();
}
