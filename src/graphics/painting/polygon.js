import { clamp } from '../../utilities/clamp';
import { getDistance, getLength } from '../drawing/curves';
import { formatPolyline } from '../drawing/formatLineArt';

// In page pixels.
const MIN_SELECTION_AREA = 400;
const MIN_SELECTION_WIDTH = 12;
// The ends of a swipe are almost as far apart as its path is long. Those of a half circle are at 0.64.
const MAX_GAP_FRACTION = 0.8;
const AREA_GRID_SIZE = 24;

/** Returns SVG path data for the closed polygon through `points`. */
export function getPolygonPath(points) {
    return points.length === 0 ? 'M0 0' : formatPolyline(points, true);
}

/** Uses the nonzero winding rule, as Skia's clip does. */
export function isInsidePolygon(points, { x, y }) {
    let windingNumber = 0;
    let start = points.at(-1);
    for (const end of points) {
        const crossesRow = start.y <= y !== end.y <= y;
        if (crossesRow && x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)) {
            windingNumber += Math.sign(end.y - start.y);
        }
        start = end;
    }
    return windingNumber !== 0;
}

/** Whether the lasso through `points` is a loop around enough of the page to color in. */
export function isUsableSelection(points, pageSize) {
    if (getDistance(points[0], points.at(-1)) >= MAX_GAP_FRACTION * getLength(points)) {
        return false;
    }
    const bounds = getBoundsOnPage(points, pageSize);
    const minArea = Math.max(MIN_SELECTION_AREA, MIN_SELECTION_WIDTH * Math.hypot(bounds.width, bounds.height));
    return estimateArea(points, bounds) >= minArea;
}

function getBoundsOnPage(points, { width, height }) {
    const xValues = points.map((point) => clamp(point.x, 0, width));
    const yValues = points.map((point) => clamp(point.y, 0, height));
    const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
    return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** The area of the part of `bounds` inside the polygon, from a grid of samples that avoids the diagonals. */
function estimateArea(points, { x, y, width, height }) {
    const samples = Array.from({ length: AREA_GRID_SIZE ** 2 }, (_, index) => ({
        x: x + (width * ((index % AREA_GRID_SIZE) + 0.5)) / AREA_GRID_SIZE,
        y: y + (height * (Math.floor(index / AREA_GRID_SIZE) + 0.9)) / AREA_GRID_SIZE,
    }));
    return (width * height * samples.filter((sample) => isInsidePolygon(points, sample)).length) / samples.length;
}
