// A body has no lower outline worth drawing if it fades into grass, is hidden by a table or barely reaches the photo's
// lower edge. Like an illustrator, the picture then ends above that part, where the body is still wide.
import { createRange } from '../../utilities/math/series';
import { getLength, resampleCurve } from '../drawing/curves';
import { getBoundingRect } from '../photo/rects';

const SAMPLE_COUNT = 300;
// Shares of the subject's height, from its bottom: the part that is judged, and the most that is cut.
const UNDERSIDE_SHARE = 0.2;
const MAX_CUT_SHARE = 0.33;
const ANKLE_SHARE = 0.08;
const CUT_STEP_SHARE = 0.01;
/** In gray levels. The boundary along a soft edge is fainter than this. */
const MAX_SOFT_STRENGTH = 80;
const MIN_SOFT_EDGE_SHARE = 0.22;
/** At the cut, the body has this share of its greatest width in the part that may be cut. */
const MIN_WIDTH_SHARE = 0.8;
/** A body with this share of that width at the photo's edge needs no cut. */
const MIN_FOOTING_SHARE = 0.4;
/** Behind a table, a body is about as wide as tall, and gains this share of that width within so many steps. */
const FLAT_EDGE = { widthShare: 0.68, rowCount: 6 };
/** In face sizes. A whole baby is shorter, and a standing child taller. */
const TORSO_HEIGHT = { min: 4.4, max: 6.2 };
/** As a share of the height. A seated person is wider. */
const MAX_TORSO_WIDTH = 0.68;

/** The length of the horizontal line at `y` that lies inside the clockwise `contour`. */
function measureWidth(contour, y) {
    return contour.reduce((width, point, index) => {
        const next = contour[(index + 1) % contour.length];
        return point.y > y === next.y > y ? width : width + Math.sign(next.y - point.y) * point.x;
    }, 0);
}

function isFading(underside, { width, height, data }, rect) {
    const softPoints = underside.filter((point) => {
        const x = Math.floor(((point.x - rect.x) / rect.width) * width);
        const y = Math.floor(((point.y - rect.y) / rect.height) * height);
        return x > 0 && x < width - 1 && data[4 * (y * width + x)] < MAX_SOFT_STRENGTH;
    });
    return softPoints.length > MIN_SOFT_EDGE_SHARE * underside.length;
}

/** An upright person who is this short has lost their legs behind something. */
function isTorso({ bounds, keypoints: [eye, , , mouth] }, height) {
    const relativeHeight = height / bounds.height;
    return (
        relativeHeight > TORSO_HEIGHT.min &&
        relativeHeight < TORSO_HEIGHT.max &&
        Math.abs(mouth.x - eye.x) < mouth.y - eye.y
    );
}

/** True if a row crosses two separate parts, as it does at the feet. */
function crossesLegs(contour, y) {
    return contour.filter((point, index) => point.y > y !== contour[(index + 1) % contour.length].y > y).length > 2;
}

/** Returns the y at which to cut `silhouette`, or null. The pixel map `boundaryMap` covers `rect`. */
export function findCutLine(silhouette, boundaryMap, rect, faces = []) {
    const spacing = silhouette.reduce((sum, contour) => sum + getLength(contour, true), 0) / SAMPLE_COUNT;
    const contours = silhouette.map((contour) => resampleCurve(contour, spacing, true));
    const { y: top, height } = getBoundingRect(contours.flat());
    const getY = (share) => top + (1 - share) * height;

    const rows = createRange(0, MAX_CUT_SHARE, CUT_STEP_SHARE).map((share) => getY(share) - 1);
    const widths = rows.map((y) => contours.reduce((sum, contour) => sum + measureWidth(contour, y), 0));
    const findWideRow = (maxWidth) => rows[widths.findIndex((width) => width >= MIN_WIDTH_SHARE * maxWidth)];

    const maxWidth = Math.max(...widths);
    const underside = contours.flat().filter(({ y }) => y > getY(UNDERSIDE_SHARE));
    if (widths[0] < MIN_FOOTING_SHARE * maxWidth && isFading(underside, boundaryMap, rect)) {
        return findWideRow(maxWidth);
    }
    const isGrounded = top + height > rect.y + rect.height - 1;
    const hasLegs = contours.some((contour) => crossesLegs(contour, getY(ANKLE_SHARE)));
    const isSlender = maxWidth < MAX_TORSO_WIDTH * height;
    if (!isGrounded && !hasLegs && isSlender && faces.some((face) => isTorso(face, height))) {
        return findWideRow(maxWidth);
    }
    if (isGrounded) {
        const nearWidth = Math.max(...widths.slice(0, widths.length / 2));
        return widths[0] < MIN_FOOTING_SHARE * nearWidth ? findWideRow(nearWidth) : null;
    }
    const isFlat = widths.some(
        (width, index) => width - (widths[index - FLAT_EDGE.rowCount] ?? 0) > FLAT_EDGE.widthShare * maxWidth,
    );
    return isFlat && contours.length === 1 && maxWidth > 0.9 * height ? findWideRow(maxWidth) : null;
}
