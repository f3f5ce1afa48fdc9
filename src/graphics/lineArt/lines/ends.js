// An end is a point with a unit `direction`, as getEnd returns it.

export const advanceEnd = ({ x, y, direction }, distance) => ({
    x: x + distance * direction.x,
    y: y + distance * direction.y,
});

/** Returns -1 for two ends that point in opposite directions, and 1 for two that point the same way. */
export const getCosine = (first, second) =>
    first.direction.x * second.direction.x + first.direction.y * second.direction.y;

/** Returns the point at which the directions of two ends cross. It is not finite if they are parallel. */
export function intersectEnds(first, { x, y, direction }) {
    const sine = first.direction.x * direction.y - first.direction.y * direction.x;
    return advanceEnd(first, ((x - first.x) * direction.y - (y - first.y) * direction.x) / sine);
}
