/** The direction of a chain's end is measured over this many steps. */
const DIRECTION_REACH = 10;
/** Two ends continue each other through a junction when the cosine between them is below this. */
const MAX_THROUGH_COSINE = -0.5;

/** Concatenates chains at the ends that `pairEnds` pairs. End 2i is the start of chain i, and 2i + 1 is its finish. */
function joinChains(chains, pairEnds) {
    const endsByCorner = new Map();
    for (let end = 0; end < 2 * chains.length; end += 1) {
        const chain = chains[end >> 1];
        const corner = chain[end & 1 ? chain.length - 1 : 0];
        endsByCorner.set(corner, (endsByCorner.get(corner) ?? []).concat(end));
    }
    const partners = new Int32Array(2 * chains.length).fill(-1);
    endsByCorner.forEach((ends) => {
        const pair = pairEnds(ends);
        if (pair) {
            partners[pair[0]] = pair[1];
            partners[pair[1]] = pair[0];
        }
    });

    const isUsed = new Uint8Array(chains.length);
    const joinedChains = [];
    function followFrom(startEnd) {
        const joined = [];
        for (let end = startEnd; end >= 0 && !isUsed[end >> 1]; end = partners[end ^ 1]) {
            const chain = chains[end >> 1];
            isUsed[end >> 1] = 1;
            for (let index = joined.length > 0 ? 1 : 0; index < chain.length; index += 1) {
                joined.push(chain[end & 1 ? chain.length - 1 - index : index]);
            }
        }
        if (joined.length > 0) {
            joinedChains.push(joined);
        }
    }
    // Open chains start from their free ends. Whatever remains is a loop.
    partners.forEach((partner, end) => partner < 0 && followFrom(end));
    chains.forEach((_, index) => followFrom(2 * index));
    return joinedChains;
}

function getEndAngle(chains, end, stride) {
    const chain = chains[end >> 1];
    const lastIndex = chain.length - 1;
    const reach = Math.min(DIRECTION_REACH, lastIndex);
    const tip = chain[end & 1 ? lastIndex : 0];
    const inner = chain[end & 1 ? lastIndex - reach : reach];
    return Math.atan2(Math.floor(inner / stride) - Math.floor(tip / stride), (inner % stride) - (tip % stride));
}

function findStraightestPair(chains, ends, stride) {
    const angles = ends.map((end) => getEndAngle(chains, end, stride));
    let bestPair = null;
    let bestCosine = MAX_THROUGH_COSINE;
    for (let first = 0; first < ends.length; first += 1) {
        for (let second = first + 1; second < ends.length; second += 1) {
            const cosine = Math.cos(angles[first] - angles[second]);
            if (cosine < bestCosine) {
                bestPair = [ends[first], ends[second]];
                bestCosine = cosine;
            }
        }
    }
    return bestPair;
}

/** Joins `arcs` into the long lists of corners that a pen would draw: straight on through each junction. */
export function linkChains(arcs, stride) {
    const chains = arcs.map((arc) => arc.corners);
    const branches = joinChains(chains, (ends) => (ends.length === 2 ? ends : null));
    return joinChains(branches, (ends) => findStraightestPair(branches, ends, stride));
}
