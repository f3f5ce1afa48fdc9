// A body that fades into grass or leaves has no lower outline worth drawing. Like an illustrator, the picture then ends
// above that part, where the body is still wide. The same goes for a body behind a table, and for one that
// barely reaches the photo's lower edge.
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
/** Behind a table, a body is about as wide as tall, and gains this share of that width within so many steps. */
const FLAT_EDGE = { widthShare: 0.68, rowCount: 6 };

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

function isFading(underside, subjectHeight, { boundaryMap, unionMap, rect }) {
    const isSoft = ({ x, y }) =>
        sampleMap(boundaryMap, rect, { x, y }) < MAX_SOFT_STRENGTH ||
        sampleMap(unionMap, rect, { x, y: y + PROBE_SHARE * subjectHeight }) > MASK_LEVEL;
    const isInside = ({ x }) => x > rect.x && x < rect.x + rect.width;
    return underside.filter(isInside).filter(isSoft).length > MIN_SOFT_EDGE_SHARE * underside.length;
}

/**
 * Returns the y at which to cut `silhouette`, or null. The pixel maps cover `rect`: `boundaryMap` has the boundaries,
 * and `unionMap` all that any of the masks marks.
 */
export function findCutLine(silhouette, maps) {
    const spacing = silhouette.reduce((sum, contour) => sum + getLength(contour, true), 0) / SAMPLE_COUNT;
    const contours = silhouette.map((contour) => resampleCurve(contour, spacing, true));
    const { y: top, height } = getBoundingRect(contours.flat());
    const getY = (share) => top + (1 - share) * height;

    const rows = createRange(0, MAX_CUT_SHARE, CUT_STEP_SHARE).map(getY);
    const widths = rows.map((y) => contours.reduce((sum, contour) => sum + measureWidth(contour, y - 1), 0));
    const findWideRow = (maxWidth) => rows[widths.findIndex((width) => width >= MIN_WIDTH_SHARE * maxWidth)];

    if (top + height > maps.rect.y + maps.rect.height - 1) {
        const nearWidth = Math.max(...widths.slice(0, widths.length / 2));
        return widths[0] < MIN_FOOTING_SHARE * nearWidth ? findWideRow(nearWidth) : null;
    }
    const maxWidth = Math.max(...widths);
    const underside = contours.flat().filter(({ y }) => y > getY(UNDERSIDE_SHARE));
    const isFlat =
        maxWidth > 0.9 * height &&
        widths.some((width, index) => widths[index + FLAT_EDGE.rowCount] - width > FLAT_EDGE.widthShare * maxWidth);
    return isFlat || isFading(underside, height, maps) ? findWideRow(maxWidth) : null;
}
