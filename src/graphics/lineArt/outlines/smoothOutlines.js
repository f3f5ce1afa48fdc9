import { linkChains } from './linkChains';
import { removeDetours } from './removeDetours';

/** One node is kept per this many boundary steps. */
const NODE_SPACING = 4;
const SMOOTHING_PASS_COUNT = 10;
/** The share by which each pass pulls a node back to its traced position, reached at this byte of edge strength. */
const MAX_ANCHOR_WEIGHT = 0.3;
const FULL_ANCHOR_STRENGTH = 170;

/** Returns how often `chains` use each corner. An end counts twice, so every junction has more than one use. */
function countCornerUses(chains, { width, height }) {
    const useCounts = new Uint8Array((width + 1) * (height + 1));
    chains.forEach((chain) => {
        useCounts[chain[0]] += 1;
        useCounts[chain[chain.length - 1]] += 1;
        for (let index = 0; index < chain.length; index += 1) {
            useCounts[chain[index]] += 1;
        }
    });
    return useCounts;
}

function createNode(chain, index, { width, height, data }) {
    // The mean of the corners nearby takes the staircase out of a slanted line.
    const radius = Math.min(NODE_SPACING - 1, index, chain.length - 1 - index);
    let x = 0;
    let y = 0;
    for (let offset = -radius; offset <= radius; offset += 1) {
        x += chain[index + offset] % (width + 1);
        y += (chain[index + offset] / (width + 1)) | 0;
    }
    x /= 2 * radius + 1;
    y /= 2 * radius + 1;
    const strength = data[4 * (Math.min(y | 0, height - 1) * width + Math.min(x | 0, width - 1)) + 1];
    const anchorWeight = MAX_ANCHOR_WEIGHT * Math.min(1, strength / FULL_ANCHOR_STRENGTH) ** 2;
    return { x, y, tracedX: x, tracedY: y, anchorWeight, isJunction: false, previous: null, next: null };
}

function linkNeighbors(line) {
    const isLoop = line[0] === line[line.length - 1];
    for (let index = 1; index < line.length - (isLoop ? 0 : 1); index += 1) {
        line[index].previous = line[index - 1];
        line[index].next = line[index + 1] ?? line[1];
    }
}

function relaxNodes(nodes) {
    for (let index = 0; index < nodes.length; index += 1) {
        const node = nodes[index];
        const middleX = (node.previous.x + node.next.x) / 2;
        const middleY = (node.previous.y + node.next.y) / 2;
        node.x = middleX + node.anchorWeight * (node.tracedX - middleX);
        node.y = middleY + node.anchorWeight * (node.tracedY - middleY);
    }
}

/**
 * Turns arcs on the pixel grid into `{ majorLines, minorLines }`, lists of `{ x, y }`. A line follows a crisp edge
 * closely and a vague one loosely. Lines share their junction nodes, and nodes on the edge of the picture stay there,
 * so every region stays closed.
 */
export function smoothOutlines({ majorArcs, minorArcs }, edgeMap) {
    const { width, height } = edgeMap;
    const [majorChains, minorChains] = [majorArcs, minorArcs].map((arcs) => linkChains(arcs, width + 1));
    const useCounts = countCornerUses(majorChains.concat(minorChains), edgeMap);
    const nodesByCorner = new Map();

    function createLine(chain) {
        const line = [];
        chain.forEach((corner, index) => {
            const isJunction = useCounts[corner] > 1;
            if (isJunction || index % NODE_SPACING === 0) {
                const node = nodesByCorner.get(corner) ?? createNode(chain, index, edgeMap);
                node.isJunction = isJunction;
                nodesByCorner.set(corner, node);
                line.push(node);
            }
        });
        return removeDetours(line);
    }

    const majorLines = majorChains.map(createLine);
    const minorLines = minorChains.map(createLine);
    // A node that two lines pass through follows the one that is linked last.
    minorLines.concat(majorLines).forEach(linkNeighbors);

    const isMovable = ({ x, y, previous }) => previous && x > 0 && y > 0 && x < width && y < height;
    const movableNodes = [...nodesByCorner.values()].filter(isMovable);
    for (let passIndex = 0; passIndex < SMOOTHING_PASS_COUNT; passIndex += 1) {
        // Alternating the direction keeps the nodes from drifting along their line.
        relaxNodes(movableNodes.reverse());
    }
    return { majorLines, minorLines };
}
