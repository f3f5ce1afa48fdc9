import { createRange, getMean } from '../../../utilities/math/series';
import { getDistance, interpolatePoints } from '../../drawing/curves';
import { createEllipse, getCentroid, movePoint } from '../../drawing/shapes';

/** Returns the least-squares solution of `equations`, each a list of coefficients followed by its right-hand side. */
function solveLeastSquares(equations) {
    const unknownCount = equations[0].length - 1;
    const rows = createRange(0, unknownCount - 1).map((row) =>
        createRange(0, unknownCount).map((column) =>
            equations.reduce((sum, terms) => sum + terms[row] * terms[column], 0),
        ),
    );
    rows.forEach((pivotRow, pivot) => {
        for (const row of rows.filter((other) => other !== pivotRow)) {
            const factor = row[pivot] / pivotRow[pivot];
            pivotRow.forEach((value, column) => (row[column] -= factor * value));
        }
    });
    return rows.map((row, index) => row[unknownCount] / row[index]);
}

/** Returns the `contour` of the ellipse through `points` and their mean distance as `error`, which can be Infinity. */
export function fitEllipse(points) {
    // The conic is ax² + bxy + cy² + dx + ey = 1 about the centroid, which lies inside any arc of an ellipse.
    const origin = getCentroid(points);
    const offsets = points.map((point) => movePoint(point, -origin.x, -origin.y));
    const [a, b, c, d, e] = solveLeastSquares(offsets.map(({ x, y }) => [x * x, x * y, y * y, x, y, 1]));
    const determinant = 4 * a * c - b * b;
    if (!(determinant > 0 && a > 0)) {
        return { contour: points, error: Infinity };
    }
    const [shiftX, shiftY] = [(b * e - 2 * c * d) / determinant, (b * d - 2 * a * e) / determinant];
    const center = movePoint(origin, shiftX, shiftY);
    const evaluateForm = (x, y) => a * x * x + b * x * y + c * y * y;
    const level = 1 + evaluateForm(shiftX, shiftY);
    const projectPoint = (point) =>
        interpolatePoints(center, point, Math.sqrt(level / evaluateForm(point.x - center.x, point.y - center.y)));
    return {
        contour: createEllipse(center, 1, 1, 120).map(projectPoint),
        error: getMean(points.map((point) => getDistance(point, projectPoint(point)))),
    };
}
