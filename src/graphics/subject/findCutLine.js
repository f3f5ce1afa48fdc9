// A body that fades into grass or leaves has no lower outline worth drawing. Like an illustrator, the picture then ends
// above that part, where the body is still wide.
import { getLength, resampleCurve } from '../drawing/curves';
import { getBoundingRect } from '../photo/rects';

const SAMPLE_COUNT = 300;
// Shares of the subject's height, from its bottom: the part that is judged, and the most that is cut.
const UNDERSIDE_SHARE = 0.2;
const MAX_CUT_SHARE = 0.33;
const CUT_STEP_SHARE = 0.01;
/** The mask's slope across a soft edge is below this, in gray levels per pixel. */
const MAX_SOFT_EDGE_SLOPE = 22;
const MIN_SOFT_EDGE_SHARE = 0.6;
/** At the cut, the body has this share of its greatest width in the part that may be cut. */
const MIN_WIDTH_SHARE = 0.8;

function measureSlope({ width, height, data }, rect, point) {
    const x = Math.floor(((point.x - rect.x) / rect.width) * width);
    const y = Math.floor(((point.y - rect.y) / rect.height) * height);
    if (x < 1 || y < 1 || x > width - 2 || y > height - 2) {
        return Infinity;
    }
    const index = y * width + x;
    return Math.hypot(data[index + 1] - data[index - 1], data[index + width] - data[index - width]) / 2;
}

/** The length of the horizontal line at `y` that lies inside the clockwise `contour`. */
function measureWidth(contour, y) {
    return contour.reduce((width, point, index) => {
        const next = contour[(index + 1) % contour.length];
        return point.y > y === next.y > y ? width : width + Math.sign(next.y - point.y) * point.x;
    }, 0);
}

/**
 * Returns the y at which to cut `silhouette`, or null. `maskMap` is the pixel map of its mask, which covers `rect`. A
 * silhouette that `isTruncated` lacks the lower body, and is cut however crisp its underside is.
 */
export function findCutLine(silhouette, maskMap, rect, { isTruncated = false } = {}) {
    const spacing = silhouette.reduce((sum, contour) => sum + getLength(contour, true), 0) / SAMPLE_COUNT;
    const contours = silhouette.map((contour) => resampleCurve(contour, spacing, true));
    const { y: top, height } = getBoundingRect(contours.flat());
    const getY = (share) => top + (1 - share) * height;

    const underside = contours.flat().filter(({ y }) => y > getY(UNDERSIDE_SHARE));
    const softEdgePoints = underside.filter((point) => measureSlope(maskMap, rect, point) < MAX_SOFT_EDGE_SLOPE);
    if (!isTruncated && softEdgePoints.length <= MIN_SOFT_EDGE_SHARE * underside.length) {
        return null;
    }
    const rows = Array.from({ length: MAX_CUT_SHARE / CUT_STEP_SHARE }, (_, index) => getY(index * CUT_STEP_SHARE));
    const widths = rows.map((y) => contours.reduce((sum, contour) => sum + measureWidth(contour, y), 0));
    return rows[widths.findIndex((width) => width >= MIN_WIDTH_SHARE * Math.max(...widths))];
}
