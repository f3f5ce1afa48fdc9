import { INK_LEVEL } from './traceShapes';

/** Pixel sides per point. A salient shape such as an eye is followed closely, and a hair loosely. */
const MIN_POINT_SPACING = 2.5;
const MAX_POINT_SPACING = 8;
/** The mean saliency at which the spacing is smallest. */
const FULL_DETAIL_SALIENCY = 0.9;
/** A long contour is a line, whose small bumps are noise, so it gets the wide spacing. */
const MAX_CLOSE_POINT_COUNT = 70;
const MIN_POINT_COUNT = 12;
/** Holes with fewer pixel sides are filled. */
const MIN_HOLE_LENGTH = 14;

/** By direction of a side: the unit vector that points out of the ink. */
const OUTWARD_X = [1, 0, -1, 0];
const OUTWARD_Y = [0, 1, 0, -1];

/** Returns the mean of the positions at which the rating crosses INK_LEVEL on `sides`, finer than the pixel grid. */
function averageCrossings({ width, data }, sides) {
    let x = 0;
    let y = 0;
    for (let index = 0; index < sides.length; index += 1) {
        const pixel = sides[index] >> 2;
        const outwardX = OUTWARD_X[sides[index] & 3];
        const outwardY = OUTWARD_Y[sides[index] & 3];
        const inside = data[4 * pixel];
        const distance = (inside - INK_LEVEL) / (inside - data[4 * (pixel + outwardY * width + outwardX)]);
        x += (pixel % width) + distance * outwardX;
        y += ((pixel / width) | 0) + distance * outwardY;
    }
    return { x: x / sides.length + 0.5, y: y / sides.length + 0.5 };
}

function sampleContour(inkMap, sides, preferredSpacing) {
    const spacing = Math.min(MAX_POINT_SPACING, Math.max(preferredSpacing, sides.length / MAX_CLOSE_POINT_COUNT));
    const pointCount = Math.max(MIN_POINT_COUNT, Math.round(sides.length / spacing));
    const step = sides.length / pointCount;
    return Array.from({ length: pointCount }, (_, index) =>
        averageCrossings(inkMap, sides.slice(index * step, (index + 1) * step)),
    );
}

/** Moves each point toward its neighbors, and `outset` out of the ink. */
function relaxContour(points, outset) {
    return points.map((point, index) => {
        const previous = points[(index + points.length - 1) % points.length];
        const next = points[(index + 1) % points.length];
        const scale = outset / (Math.hypot(next.x - previous.x, next.y - previous.y) || 1);
        return {
            x: (previous.x + 2 * point.x + next.x) / 4 + scale * (next.y - previous.y),
            y: (previous.y + 2 * point.y + next.y) / 4 - scale * (next.x - previous.x),
        };
    });
}

/** Returns the contours of a traced shape as smooth loops of `{ x, y }`, widened by `outset` pixels on each side. */
export function smoothShape({ contours, saliencySum, area }, inkMap, outset) {
    const detail = Math.min(1, saliencySum / area / FULL_DETAIL_SALIENCY);
    const spacing = MAX_POINT_SPACING + detail * (MIN_POINT_SPACING - MAX_POINT_SPACING);
    return contours
        .filter((sides) => sides.length >= MIN_HOLE_LENGTH)
        .map((sides) => relaxContour(sampleContour(inkMap, sides, spacing), outset));
}
