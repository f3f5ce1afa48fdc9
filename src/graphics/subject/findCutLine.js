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
/** Within so many rows, the width changes by these shares at the edge of a table, and at a step in a bust. */
const STEP_ROW_COUNT = 6;
const STEP_SHARES = { table: 0.68, bust: 0.13 };
/** In face sizes, from the top of the face. */
const CHEST_DEPTH = 2.9;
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

const findWideRow = (rows, maxWidth) => rows.find(({ width }) => width >= MIN_WIDTH_SHARE * maxWidth);
const getMaxWidth = (rows) => Math.max(...rows.map(({ width }) => width));

/** True if a body that ends above the photo's lower edge is only the upper part of one. */
function isIncomplete({ contours, rows, height }, faces) {
    const maxWidth = getMaxWidth(rows);
    const hasLegs = contours.some((contour) => crossesLegs(contour, rows[0].y - ANKLE_SHARE * height));
    if (!hasLegs && maxWidth < MAX_TORSO_WIDTH * height && faces.some((face) => isTorso(face, height))) {
        return true;
    }
    const isFlat = rows.some(
        ({ width }, index) => width - (rows[index - STEP_ROW_COUNT]?.width ?? 0) > STEP_SHARES.table * maxWidth,
    );
    return isFlat && contours.length === 1 && maxWidth > 0.9 * height;
}

/** Returns the row at which the body ends at the frame, or undefined if it is whole. */
function findBaseRow(body, boundaryMap, rect, faces) {
    const { contours, rows, height } = body;
    const maxWidth = getMaxWidth(rows);
    const underside = contours.flat().filter(({ y }) => y > rows[0].y - UNDERSIDE_SHARE * height);
    if (rows[0].width < MIN_FOOTING_SHARE * maxWidth && isFading(underside, boundaryMap, rect)) {
        return findWideRow(rows, maxWidth);
    }
    if (body.isGrounded) {
        const nearWidth = getMaxWidth(rows.slice(0, rows.length / 2));
        return rows[0].width < MIN_FOOTING_SHARE * nearWidth ? findWideRow(rows, nearWidth) : rows[0];
    }
    return isIncomplete(body, faces) ? findWideRow(rows, maxWidth) : undefined;
}

/**
 * Returns the row above the highest step in the width of a bust, below its chest and its hands. There a blanket widens
 * it or an object hides a side. Below hands, it narrows only where what they hold ends.
 */
function findStepRow(rows, { bounds: face }, hands) {
    const minY = Math.max(
        face.y + CHEST_DEPTH * face.height,
        ...hands.map(({ bounds }) => bounds.y + 1.2 * bounds.height),
    );

    function isAboveStep({ width }, index) {
        const change = rows[index - STEP_ROW_COUNT]?.width / width - 1;
        return (hands.length > 0 ? change : Math.abs(change)) > STEP_SHARES.bust;
    }

    return rows.filter((row, index) => row.y > minY && isAboveStep(row, index)).pop();
}

/** Returns the y at which to cut `silhouette`, or null. The pixel map `boundaryMap` covers `rect`. */
export function findCutLine(silhouette, boundaryMap, rect, { faces, hands }) {
    const spacing = silhouette.reduce((sum, contour) => sum + getLength(contour, true), 0) / SAMPLE_COUNT;
    const contours = silhouette.map((contour) => resampleCurve(contour, spacing, true));
    const { y: top, height } = getBoundingRect(contours.flat());
    const rows = createRange(0, MAX_CUT_SHARE, CUT_STEP_SHARE)
        .map((share) => top + (1 - share) * height - 1)
        .map((y) => ({ y, width: contours.reduce((sum, contour) => sum + measureWidth(contour, y), 0) }));
    const isGrounded = top + height > rect.y + rect.height - 1;
    const baseRow = findBaseRow({ contours, rows, height, isGrounded }, boundaryMap, rect, faces);
    if (!baseRow) {
        return null;
    }
    const row = (faces.length === 1 && findStepRow(rows.slice(rows.indexOf(baseRow)), faces[0], hands)) || baseRow;
    return isGrounded && row === rows[0] ? null : row.y;
}
