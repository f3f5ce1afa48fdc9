const formatPoint = (x, y, scale) => `${Math.round(x * scale * 10) / 10} ${Math.round(y * scale * 10) / 10}`;
const formatMiddle = (first, second, scale) => formatPoint((first.x + second.x) / 2, (first.y + second.y) / 2, scale);

function formatCurve(points, scale) {
    const last = points[points.length - 1];
    let pathData = `M${formatPoint(points[0].x, points[0].y, scale)}L${formatMiddle(points[0], points[1], scale)}`;
    for (let index = 1; index < points.length - 1; index += 1) {
        pathData += formatSegment(points[index], points[index + 1], scale);
    }
    return `${pathData}L${formatPoint(last.x, last.y, scale)}`;
}

function formatLoop(points, scale) {
    const segments = points.map((point, index) => formatSegment(point, points[(index + 1) % points.length], scale));
    return `M${formatMiddle(points[points.length - 1], points[0], scale)}${segments.join('')}Z`;
}

function formatSegment(control, next, scale) {
    return `Q${formatPoint(control.x, control.y, scale)} ${formatMiddle(control, next, scale)}`;
}

/** Returns SVG path data with one open quadratic B-spline per list of control points in `lines`, times `scale`. */
export function formatCurves(lines, scale) {
    return lines.map((points) => formatCurve(points, scale)).join('');
}

/** The same as formatCurves, with closed B-splines. */
export function formatLoops(contours, scale) {
    return contours.map((points) => formatLoop(points, scale)).join('');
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
