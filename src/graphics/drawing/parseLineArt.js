import { readSegments } from './readSegments';

/** The maximum distance between a curve and its polyline, as a fraction of the page's long edge. */
const RELATIVE_TOLERANCE = 1 / 10_000;

/** Appends a cubic Bézier curve that starts at the last of `points`. Wang's formula gives its point count. */
function appendCubic(points, [x1, y1, x2, y2, x3, y3], tolerance) {
    const { x: x0, y: y0 } = points[points.length - 1];
    const secondDifference = Math.max(
        Math.hypot(x0 - 2 * x1 + x2, y0 - 2 * y1 + y2),
        Math.hypot(x1 - 2 * x2 + x3, y1 - 2 * y2 + y3),
    );
    const pointCount = Math.max(1, Math.ceil(Math.sqrt((0.75 * secondDifference) / tolerance)));
    for (let index = 1; index <= pointCount; index += 1) {
        const t = index / pointCount;
        const u = 1 - t;
        points.push({
            x: u * u * (u * x0 + 3 * t * x1) + t * t * (3 * u * x2 + t * x3),
            y: u * u * (u * y0 + 3 * t * y1) + t * t * (3 * u * y2 + t * y3),
        });
    }
}

/** Flattens any SVG path data to `[{ points, isClosed }]`, one per subpath, within `tolerance` path units. */
export function parsePath(pathData, tolerance) {
    const subpaths = [];
    for (const { command, values } of readSegments(pathData)) {
        if (command === 'M') {
            subpaths.push({ points: [], isClosed: false });
        }
        const subpath = subpaths[subpaths.length - 1];
        if (command === 'C') {
            appendCubic(subpath.points, values, tolerance);
        } else if (command === 'Z') {
            subpath.isClosed = true;
        } else {
            subpath.points.push({ x: values[0], y: values[1] });
        }
    }
    return subpaths;
}

/** Converts LineArt to a Drawing: the inverse of formatLineArt. */
export function parseLineArt({ width, height, strokes, fills, shading }) {
    const tolerance = Math.max(width, height) * RELATIVE_TOLERANCE;
    const parseContours = (pathData) => parsePath(pathData, tolerance).map(({ points }) => points);
    return {
        width,
        height,
        strokes: strokes.flatMap((stroke) =>
            parsePath(stroke.path, tolerance).map((subpath) => ({ ...subpath, width: stroke.width })),
        ),
        fills: fills.map(parseContours),
        ...(shading && {
            shading: { jpeg: shading.jpeg, rect: shading.rect, clipContours: parseContours(shading.clipPath) },
        }),
    };
}
