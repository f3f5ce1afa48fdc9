/** A detour leaves a line and comes back to within MAX_NECK_WIDTH pixels, over at most MAX_DETOUR_NODE_COUNT nodes. */
const MAX_NECK_WIDTH = 12;
const MAX_DETOUR_NODE_COUNT = 22;
/** Nodes are 3 to 4 pixels apart, so a stretch that advances by less than this per node has doubled back. */
const MAX_ADVANCE_PER_NODE = 0.85;

function findDetourEnd(nodes, startIndex) {
    const { x, y } = nodes[startIndex];
    // A loop also comes back to its start, so a detour is less than half of its line.
    const maxIndex = Math.min(nodes.length - 1, startIndex + Math.min(MAX_DETOUR_NODE_COUNT, nodes.length / 2));
    let endIndex = startIndex + 1;
    for (let index = startIndex + 2; index <= maxIndex && !nodes[index - 1].isJunction; index += 1) {
        const dx = nodes[index].x - x;
        const dy = nodes[index].y - y;
        const neckSquare = dx * dx + dy * dy;
        const maxAdvance = MAX_ADVANCE_PER_NODE * (index - startIndex);
        if (neckSquare < MAX_NECK_WIDTH * MAX_NECK_WIDTH && neckSquare < maxAdvance * maxAdvance) {
            endIndex = index;
        }
    }
    return endIndex;
}

/** Returns a line without the narrow spikes and inlets where it followed a hair or a crease. Junctions stay. */
export function removeDetours(nodes) {
    const keptNodes = [];
    for (let index = 0; index < nodes.length; index = findDetourEnd(nodes, index)) {
        keptNodes.push(nodes[index]);
    }
    return keptNodes;
}
