import FlatQueue from 'flatqueue';
import { computeCriterionCost, MERGE_CRITERIA } from './mergeCriteria';
import { buildBoundaries, copyBoundaries, removeBoundary } from './regionGraph';
import { computeVotedCost, getVote } from './votes';

/** A boundary is queued again when its cost has grown by more than this since it was queued. */
const REQUEUE_MARGIN = 0.002;
/** Merges below this level are plain under any criterion. They take thousands of basins down to hundreds. */
const UNDISPUTED_LEVEL = 0.025;

/** Removes `boundaries`, cheapest first, until the cost passes `maxLevel`. Returns the merges as `{ level, boundary }`. */
function mergeByCost(boundaries, computeCost, maxLevel = Infinity) {
    const queue = new FlatQueue();
    function enqueueBoundary(boundary, cost = computeCost(boundary)) {
        if (cost <= maxLevel) {
            queue.push(boundary, cost);
        }
    }
    boundaries.forEach((boundary) => enqueueBoundary(boundary));

    const merges = [];
    let level = 0;
    while (queue.length > 0) {
        const queuedCost = queue.peekValue();
        const boundary = queue.pop();
        if (boundary.isRemoved) {
            continue;
        }
        const cost = computeCost(boundary);
        if (cost > queuedCost + REQUEUE_MARGIN) {
            enqueueBoundary(boundary, cost);
            continue;
        }
        level = Math.max(level, cost);
        merges.push({ level, boundary });
        removeBoundary(boundary, enqueueBoundary);
    }
    return merges;
}

/** Each criterion merges a copy of `boundaries`, and votes for an original by the level at which it removed it. */
function castVotes(boundaries, criteria) {
    criteria.forEach((criterion) => {
        const merges = mergeByCost(copyBoundaries(boundaries), (copy) => computeCriterionCost(copy, criterion));
        merges.forEach(({ level, boundary }) => {
            const vote = getVote(level) / criteria.length;
            boundary.parts.forEach((original) => (original.voteSum += vote * original.length));
        });
    });
}

/**
 * Merges all basins into one region, and returns the disputed merges as `{ level, length, arcs }` from last to first.
 * The arcs of all merges above any level form closed regions.
 */
export function mergeRegions(arcs, pixelMaps) {
    const basinBoundaries = buildBoundaries(arcs, pixelMaps);
    mergeByCost(
        basinBoundaries,
        (boundary) => computeCriterionCost(boundary, MERGE_CRITERIA.material),
        UNDISPUTED_LEVEL,
    );
    const boundaries = basinBoundaries.filter((boundary) => !boundary.isRemoved);
    castVotes(boundaries, Object.values(MERGE_CRITERIA));
    return mergeByCost(boundaries, computeVotedCost)
        .map(({ level, boundary }) => ({ level, length: boundary.length, arcs: boundary.parts }))
        .reverse();
}
