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

/**
 * Keeps the ink inside the rounded frame with the bounds `frame`. This runs after every slider change, so fills take
 * advantage of the frame being convex, which is several times faster than intersectInk.
 */
export function clipToFrame({ strokes, fills }, frame) {
    const [framePoints] = createFrameRegion(frame);
    const interiors = [insetBounds(frame, FRAME_RADIUS, 0), insetBounds(frame, 0, FRAME_RADIUS)];

    function clipContour(contour) {
        const bounds = getBounds(contour);
        if (interiors.some((interior) => containsBounds(interior, bounds))) {
            return contour;
        }
        return framePoints.reduce(
            (points, start, index) =>
                clipToHalfPlane(points, bounds, start, framePoints[(index + 1) % framePoints.length]),
            contour,
        );
    }

    return {
        strokes: intersectInk({ strokes, fills: [] }, [framePoints]).strokes,
        fills: fills
            .map((contours) => contours.map(clipContour).filter((points) => points.length > 2))
            .filter((contours) => contours.length > 0),
    };
}
