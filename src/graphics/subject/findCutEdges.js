/** Returns for each side of a picture whether any of the silhouette's `points` lies on it. */
export function findCutEdges(points, { width, height }) {
    return {
        left: points.some(({ x }) => x === 0),
        top: points.some(({ y }) => y === 0),
        right: points.some(({ x }) => x === width),
        bottom: points.some(({ y }) => y === height),
    };
}
