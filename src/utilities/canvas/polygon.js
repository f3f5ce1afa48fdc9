/** Returns SVG path data for the closed polygon through `points`. */
export function getPolygonPath(points) {
    return points.length === 0 ? 'M0 0' : `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

/** The area that a line from the first point sweeps. Unlike the signed area, it is not 0 for a figure of eight. */
export function getSweptArea([origin, ...points]) {
    return points.slice(1).reduce((area, point, index) => {
        const previous = points[index];
        const crossProduct =
            (previous.x - origin.x) * (point.y - origin.y) - (point.x - origin.x) * (previous.y - origin.y);
        return area + Math.abs(crossProduct) / 2;
    }, 0);
}
