/** Returns SVG path data for the quadratic B-spline that has `points`, times `scale`, as its control points. */
export function formatCurve(points, scale) {
    const formatPoint = (x, y) => `${Math.round(x * scale * 10) / 10} ${Math.round(y * scale * 10) / 10}`;
    const lastIndex = points.length - 1;
    let pathData = `M${formatPoint(points[0].x, points[0].y)}`;
    for (let index = 1; index < lastIndex; index += 1) {
        const { x, y } = points[index];
        const next = points[index + 1];
        const end =
            index + 1 === lastIndex ? formatPoint(next.x, next.y) : formatPoint((x + next.x) / 2, (y + next.y) / 2);
        pathData += `Q${formatPoint(x, y)} ${end}`;
    }
    return lastIndex === 1 ? `${pathData}L${formatPoint(points[1].x, points[1].y)}` : pathData;
}

/** A quadratic segment is flattened into one line per this many units of its control polygon. */
const FLATTENING_STEP = 4;

function flattenQuadratic(start, control, end) {
    const length =
        Math.hypot(control.x - start.x, control.y - start.y) + Math.hypot(end.x - control.x, end.y - control.y);
    const pointCount = Math.max(1, Math.ceil(length / FLATTENING_STEP));
    return Array.from({ length: pointCount }, (_, index) => {
        const t = (index + 1) / pointCount;
        const interpolate = (axis) =>
            (1 - t) * (1 - t) * start[axis] + 2 * t * (1 - t) * control[axis] + t * t * end[axis];
        return { x: interpolate('x'), y: interpolate('y') };
    });
}

export function splitSubpaths(pathData) {
    return pathData.match(/M[^M]*/g) ?? [];
}

/** Returns every coordinate pair in `pathData`, control points included. */
export function parsePoints(pathData) {
    const numbers = pathData.match(/-?[\d.]+/g) ?? [];
    const points = [];
    for (let index = 0; index < numbers.length; index += 2) {
        points.push({ x: Number(numbers[index]), y: Number(numbers[index + 1]) });
    }
    return points;
}

/** Returns a polyline for one subpath of absolute M, L, Q and Z commands, which are all that this module writes. */
export function flattenSubpath(subpath) {
    const polyline = [];
    subpath.match(/[MLQZ][^MLQZ]*/g).forEach((command) => {
        const points = command[0] === 'Z' ? [polyline[0]] : parsePoints(command);
        polyline.push(...(command[0] === 'Q' ? flattenQuadratic(polyline[polyline.length - 1], ...points) : points));
    });
    return polyline;
}

export function formatPolyline(points) {
    return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}
