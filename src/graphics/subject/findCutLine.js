// A body that fades into grass or leaves has no lower outline worth drawing. Like an illustrator, the picture then ends
// above that part, where the body is still wide. The same goes for a body that barely reaches the photo's lower edge.
import { createRange } from '../../utilities/math/series';
import { getLength, resampleCurve } from '../drawing/curves';
import { getBoundingRect } from '../photo/rects';
import { MASK_LEVEL } from './modelRunner';

const SAMPLE_COUNT = 300;
// Shares of the subject's height, from its bottom: the part that is judged, and the most that is cut.
const UNDERSIDE_SHARE = 0.2;
const MAX_CUT_SHARE = 0.33;
const CUT_STEP_SHARE = 0.01;
/** A body goes on if a mask marks it this far below its edge. */
const PROBE_SHARE = 0.035;
/** In gray levels. The boundary along a soft edge is fainter than this. */
const MAX_SOFT_STRENGTH = 80;
const MIN_SOFT_EDGE_SHARE = 0.45;
/** At the cut, the body has this share of its greatest width in the part that may be cut. */
const MIN_WIDTH_SHARE = 0.8;
/** A body with this share of that width at the photo's edge needs no cut. */
const MIN_FOOTING_SHARE = 0.4;

/** Returns the gray level of a pixel map of `rect` at `point`. Below the map, it is white. */
function sampleMap({ width, height, data }, rect, point) {
    const x = Math.floor(((point.x - rect.x) / rect.width) * (width - 1));
    const y = Math.floor(((point.y - rect.y) / rect.height) * height);
    return data[4 * (y * width + x)] ?? 255;
}

/** The length of the horizontal line at `y` that lies inside the clockwise `contour`. */
function measureWidth(contour, y) {
    return contour.reduce((width, point, index) => {
        const next = contour[(index + 1) % contour.length];
        return point.y > y === next.y > y ? width : width + Math.sign(next.y - point.y) * point.x;
    }, 0);
}

/**
 * Returns the y at which to cut `silhouette`, or null. The pixel maps cover `rect`: `boundaryMap` has the boundaries,
 * and `unionMap` all that any of the masks marks.
 */
export function findCutLine(silhouette, { boundaryMap, unionMap, rect }) {
    const spacing = silhouette.reduce((sum, contour) => sum + getLength(contour, true), 0) / SAMPLE_COUNT;
    const contours = silhouette.map((contour) => resampleCurve(contour, spacing, true));
    const { y: top, height } = getBoundingRect(contours.flat());
    const getY = (share) => top + (1 - share) * height;

    const underside = contours.flat().filter(({ y }) => y > getY(UNDERSIDE_SHARE));
    const isContinued = ({ x, y }) => sampleMap(unionMap, rect, { x, y: y + PROBE_SHARE * height }) > MASK_LEVEL;
    const isOnBorder = ({ x, y }) => x === rect.x || x >= rect.x + rect.width || y >= rect.y + rect.height;
    const softEdgePoints = underside.filter(
        (point) =>
            !isOnBorder(point) && (sampleMap(boundaryMap, rect, point) < MAX_SOFT_STRENGTH || isContinued(point)),
    );
    const isGrounded = top + height > rect.y + rect.height - 1;
    if (!isGrounded && softEdgePoints.length <= MIN_SOFT_EDGE_SHARE * underside.length) {
        return null;
    }
    const rows = createRange(0, isGrounded ? MAX_CUT_SHARE / 2 : MAX_CUT_SHARE, CUT_STEP_SHARE).map(getY);
    const widths = rows.map((y) => contours.reduce((sum, contour) => sum + measureWidth(contour, y - 1), 0));
    const rowIndex = widths.findIndex((width) => width >= MIN_WIDTH_SHARE * Math.max(...widths));
    return isGrounded && widths[0] > MIN_FOOTING_SHARE * Math.max(...widths) ? null : rows[rowIndex];
}
