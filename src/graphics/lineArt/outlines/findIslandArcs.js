/** As a share of the long edge. Eyes and mouths are smaller, and they look better as details than as outlines. */
const MAX_ISLAND_EXTENT = 0.13;

/** Groups `arcs` that touch each other, directly or through others. */
function groupConnectedArcs(arcs) {
    const parentsByCorner = new Map();
    function findRoot(corner) {
        let root = corner;
        while (parentsByCorner.has(root)) {
            root = parentsByCorner.get(root);
        }
        return root;
    }

    const groupsByRoot = new Map();
    arcs.forEach((arc) => {
        const roots = [findRoot(arc.corners[0]), findRoot(arc.corners[arc.corners.length - 1])];
        const groups = roots.map((root) => groupsByRoot.get(root) ?? []);
        const larger = groups[0].length >= groups[1].length ? 0 : 1;
        if (roots[0] !== roots[1]) {
            groups[larger].push(...groups[1 - larger]);
            groupsByRoot.delete(roots[1 - larger]);
            parentsByCorner.set(roots[1 - larger], roots[larger]);
        }
        groups[larger].push(arc);
        groupsByRoot.set(roots[larger], groups[larger]);
    });
    return [...groupsByRoot.values()];
}

function fitsInSquare(arcs, stride, side) {
    let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
    return arcs.every(({ corners }) =>
        corners.every((corner) => {
            left = Math.min(left, corner % stride);
            right = Math.max(right, corner % stride);
            top = Math.min(top, corner / stride);
            bottom = Math.max(bottom, corner / stride);
            return right - left < side && bottom - top < side;
        }),
    );
}

/** Returns the Set of those `arcs` that form small figures of their own in a picture of `width` by `height`. */
export function findIslandArcs(arcs, { width, height }) {
    const side = MAX_ISLAND_EXTENT * Math.max(width, height);
    const islands = groupConnectedArcs(arcs).filter((group) => fitsInSquare(group, width + 1, side));
    return new Set(islands.flat());
}
