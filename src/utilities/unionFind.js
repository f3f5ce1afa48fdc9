/** Returns the root of `element` in the union-find forest `parents`, in which a root is its own parent. */
export function findRoot(parents, element) {
    let root = element;
    while (parents[root] !== root) {
        parents[root] = parents[parents[root]];
        root = parents[root];
    }
    return root;
}
