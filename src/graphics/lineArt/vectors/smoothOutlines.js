import { linkChains } from './linkChains';

/** One node is kept per this many boundary steps. */
const NODE_SPACING = 4;
/** Taubin smoothing: each step toward the neighbors is followed by one away, so that shapes do not shrink. */
const SMOOTHING_FACTORS = [0.6, -0.4];
const SMOOTHING_PASS_COUNT = 10;

function countCornerUses(chains) {
    const useCounts = new Map();
    chains.forEach((chain) => {
        useCounts.set(chain[0], 2).set(chain[chain.length - 1], 2);
        chain.forEach((corner) => useCounts.set(corner, (useCounts.get(corner) ?? 0) + 1));
    });
    return useCounts;
}

function relaxNodes(nodes, factor) {
    for (let index = 0; index < nodes.length; index += 1) {
        const node = nodes[index];
        node.dx = factor * ((node.previous.x + node.next.x) / 2 - node.x);
        node.dy = factor * ((node.previous.y + node.next.y) / 2 - node.y);
    }
    for (let index = 0; index < nodes.length; index += 1) {
        const node = nodes[index];
        node.x += node.dx;
        node.y += node.dy;
    }
}

/**
 * Turns arcs on the pixel grid of `size` into smooth lists of `{ x, y }`. Lines share their junction nodes, and nodes
 * on the edge of the picture stay there, so every region stays closed.
 */
export function smoothOutlines(arcs, { width }) {
    const stride = width + 1;
    const chains = linkChains(
        arcs.map((arc) => arc.corners),
        stride,
    );
    const useCounts = countCornerUses(chains);
    const nodesByCorner = new Map();

    function getNode(corner) {
        if (!nodesByCorner.has(corner)) {
            const x = corner % stride;
            nodesByCorner.set(corner, { x, y: (corner - x) / stride, dx: 0, dy: 0, previous: null, next: null });
        }
        return nodesByCorner.get(corner);
    }

    const lines = chains.map((chain) =>
        chain.filter((corner, index) => index % NODE_SPACING === 0 || useCounts.get(corner) > 1).map(getNode),
    );
    lines.forEach((line) => {
        const isLoop = line[0] === line[line.length - 1];
        for (let index = 1; index < line.length - (isLoop ? 0 : 1); index += 1) {
            line[index].previous = line[index - 1];
            line[index].next = line[index + 1] ?? line[1];
        }
    });

    const movableNodes = [...nodesByCorner.values()].filter((node) => node.previous);
    for (let passIndex = 0; passIndex < SMOOTHING_PASS_COUNT; passIndex += 1) {
        SMOOTHING_FACTORS.forEach((factor) => relaxNodes(movableNodes, factor));
    }
    return lines;
}
