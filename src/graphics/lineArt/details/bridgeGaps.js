/** In pixels of the detail size. Shorter strokes, such as eyebrows and eyelids, end where they end. */
const MIN_BRIDGED_LENGTH = 60;
/** A stroke is extended by at most MAX_GAP, and by at most MAX_GAP_SHARE of its length above the minimum. */
const MAX_GAP = 30;
const MAX_GAP_SHARE = 0.7;
/** The extension turns by at most about 25 degrees. */
const MIN_BRIDGE_COSINE = 0.9;
/** The direction of a tip is measured over this many contour points on each side. */
const TIP_POINT_COUNT = 3;

const getDistance = (first, second) => Math.hypot(second.x - first.x, second.y - first.y);

function findFarthestIndex(contour, origin) {
    const distances = contour.map((point) => getDistance(origin, point));
    return distances.indexOf(Math.max(...distances));
}

function findNodeAhead(nodes, { x, y }, direction, maxDistance) {
    const maxSquare = maxDistance * maxDistance;
    let bestNode = null;
    let bestCosine = MIN_BRIDGE_COSINE;
    for (let index = 0, nodeCount = nodes.length; index < nodeCount; index += 1) {
        const dx = nodes[index].x - x;
        if (dx * dx >= maxSquare) {
            continue;
        }
        const dy = nodes[index].y - y;
        if (dx * dx + dy * dy < maxSquare) {
            const cosine = (dx * direction.x + dy * direction.y) / Math.hypot(dx, dy);
            if (cosine > bestCosine) {
                bestNode = nodes[index];
                bestCosine = cosine;
            }
        }
    }
    return bestNode;
}

/**
 * A line fades just before it meets a stronger edge, and a fill would leak through that gap. Returns the lines that
 * continue the tips of a stroke's `contour` to the `outlineNodes` that they point at.
 */
export function bridgeGaps(contour, outlineNodes) {
    const firstIndex = findFarthestIndex(contour, contour[0]);
    const secondIndex = findFarthestIndex(contour, contour[firstIndex]);
    const length = getDistance(contour[firstIndex], contour[secondIndex]);
    if (length <= MIN_BRIDGED_LENGTH) {
        return [];
    }
    const maxGap = Math.min(MAX_GAP, MAX_GAP_SHARE * (length - MIN_BRIDGED_LENGTH));

    return [firstIndex, secondIndex].flatMap((tipIndex) => {
        const tip = contour[tipIndex];
        const before = contour[(tipIndex + contour.length - TIP_POINT_COUNT) % contour.length];
        const after = contour[(tipIndex + TIP_POINT_COUNT) % contour.length];
        const base = { x: (before.x + after.x) / 2, y: (before.y + after.y) / 2 };
        const tipLength = getDistance(base, tip);
        const direction = { x: (tip.x - base.x) / tipLength, y: (tip.y - base.y) / tipLength };
        const target = findNodeAhead(outlineNodes, tip, direction, maxGap);
        return target ? [[base, tip, target]] : [];
    });
}
