/** Returns for each side of a picture whether a stretch of `silhouette` runs along it. */
export function findCutEdges(silhouette, { width, height }) {
    const runsAlong = (axis, value) =>
        silhouette.some((contour) =>
            contour.some(
                (point, index) => point[axis] === value && contour[(index + 1) % contour.length][axis] === value,
            ),
        );
    return {
        left: runsAlong('x', 0),
        top: runsAlong('y', 0),
        right: runsAlong('x', width),
        bottom: runsAlong('y', height),
    };
}
