/**
 * Returns the smoothing spline of evenly spaced `knots`, each `{ x, y, weight, stiffness, bendX, bendY }`. It minimizes
 * the squares of its distance from each knot times `weight`, and of its second difference less the bend times
 * `stiffness`.
 */
export function fitSpline(knots) {
    const getStiffness = (index) => (index > 0 && index < knots.length - 1 ? knots[index].stiffness : 0);
    // The normal equations have five diagonals. Each row holds its part of their LDLᵀ factors and of the solution.
    const emptyRow = { pivot: 0, near: 0, far: 0, x: 0, y: 0 };
    const rows = [emptyRow, emptyRow];
    for (let index = 0; index < knots.length; index += 1) {
        const knot = knots[index];
        const previous = knots[index - 1] ?? knot;
        const next = knots[index + 1] ?? knot;
        const before = getStiffness(index - 1);
        const own = getStiffness(index);
        const after = getStiffness(index + 1);
        const last = rows[index + 1];
        const earlier = rows[index];
        const pivot =
            knot.weight +
            before +
            4 * own +
            after -
            last.pivot * last.near * last.near -
            earlier.pivot * earlier.far * earlier.far;
        const eliminateAxis = (axis, bend) =>
            knot.weight * knot[axis] +
            before * previous[bend] -
            2 * own * knot[bend] +
            after * next[bend] -
            last.near * last[axis] -
            earlier.far * earlier[axis];
        rows.push({
            pivot,
            near: (-2 * (own + after) - last.pivot * last.near * last.far) / pivot,
            far: after / pivot,
            x: eliminateAxis('x', 'bendX'),
            y: eliminateAxis('y', 'bendY'),
        });
    }

    const points = [emptyRow, emptyRow];
    for (let index = 0; index < knots.length; index += 1) {
        const { pivot, near, far, x, y } = rows.pop();
        points.push({
            x: x / pivot - near * points[index + 1].x - far * points[index].x,
            y: y / pivot - near * points[index + 1].y - far * points[index].y,
        });
    }
    return points.slice(2).reverse();
}
