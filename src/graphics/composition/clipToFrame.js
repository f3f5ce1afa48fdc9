import { intersectInk } from '../drawing/clipping';
import { getBounds, interpolatePoints } from '../drawing/curves';
import { insetBounds } from '../drawing/rectangles';
import { createFrameRegion, FRAME_RADIUS } from './pageStyle';

const containsBounds = (outer, inner) =>
    inner.left >= outer.left && inner.top >= outer.top && inner.right <= outer.right && inner.bottom <= outer.bottom;

/** One Sutherland-Hodgman step: keeps the part of `contour` to the right of the line from `start` to `end`. */
function clipToHalfPlane(contour, bounds, start, end) {
    const getDepth = (x, y) => (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
    const outermostX = end.y > start.y ? bounds.right : bounds.left;
    const outermostY = end.x > start.x ? bounds.top : bounds.bottom;
    if (getDepth(outermostX, outermostY) >= 0) {
        return contour;
    }
    const depths = contour.map(({ x, y }) => getDepth(x, y));
    const keptPoints = [];
    depths.forEach((depth, index) => {
        const nextIndex = (index + 1) % contour.length;
        if (depth >= 0) {
            keptPoints.push(contour[index]);
        }
        if (depth * depths[nextIndex] < 0) {
            keptPoints.push(interpolatePoints(contour[index], contour[nextIndex], depth / (depth - depths[nextIndex])));
        }
    });
    return keptPoints;
}

const listSegments = (points) => points.slice(1).map((end, index) => ({ start: points[index], end }));

/**
 * Keeps the ink inside the rounded frame with the bounds `frame`, and above `floor`, a level or sagging line from right
 * to left. This runs after every slider change, so fills take advantage of that region being convex, which is several
 * times faster than intersectInk.
 */
export function clipToFrame({ strokes, fills }, frame, floor = []) {
    const [framePoints] = createFrameRegion(frame);
    const segments = [...listSegments(floor), ...listSegments([...framePoints, framePoints[0]])];
    const clearBounds = { ...frame, bottom: Math.min(frame.bottom, getBounds(floor).top) };
    const interiors = [insetBounds(clearBounds, FRAME_RADIUS, 0), insetBounds(clearBounds, 0, FRAME_RADIUS)];

    function clipContour(contour) {
        const bounds = getBounds(contour);
        if (interiors.some((interior) => containsBounds(interior, bounds))) {
            return contour;
        }
        return segments.reduce((points, { start, end }) => clipToHalfPlane(points, bounds, start, end), contour);
    }

    const framedInk = intersectInk({ strokes, fills: [] }, [framePoints]);
    const ceiling = floor.map(({ x }) => ({ x, y: 0 })).reverse();
    return {
        strokes: (floor.length > 0 ? intersectInk(framedInk, [floor.concat(ceiling)]) : framedInk).strokes,
        fills: fills
            .map((contours) => contours.map(clipContour).filter((points) => points.length > 2))
            .filter((contours) => contours.length > 0),
    };
}
