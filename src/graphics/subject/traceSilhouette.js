import { getSignedArea, resampleCurve, simplifyCurve, smoothCurve } from '../drawing/curves';
import { traceContours } from '../drawing/traceContours';
import { MASK_LEVEL } from './modelRunner';

// In pixels of the mask.
const SIMPLIFY_TOLERANCE = 0.05;
/** Removes only the steps between pixels. */
const SMOOTHING_SIGMA = 1;
const MIN_CONTOUR_AREA = 16;

/** Points on the map's border stay on it, which marks where the subject is cut off. */
function smoothContour(contour, { width, height }) {
    const points = resampleCurve(contour, 1, true);
    return smoothCurve(points, SMOOTHING_SIGMA, true).map(({ x, y }, index) => ({
        x: points[index].x % width === 0 ? points[index].x : x,
        y: points[index].y % height === 0 ? points[index].y : y,
    }));
}

function stretchContour(contour, { width, height }, rect) {
    return contour.map(({ x, y }) => ({
        x: rect.x + (x / width) * rect.width,
        y: rect.y + (y / height) * rect.height,
    }));
}

/** Returns the contours of the mask's pixel `map`, which covers `rect`, without smoothing. */
export function traceMask(map, rect) {
    return traceContours(map, MASK_LEVEL).map((contour) => stretchContour(contour, map, rect));
}

/** Returns the smooth contours of one `channel` of the mask's pixel `map`, which covers `rect`. */
export function traceSilhouette(map, rect, channel = 0) {
    return traceContours(map, MASK_LEVEL, channel)
        .filter((contour) => Math.abs(getSignedArea(contour)) > MIN_CONTOUR_AREA)
        .map((contour) => stretchContour(simplifyCurve(smoothContour(contour, map), SIMPLIFY_TOLERANCE), map, rect));
}
