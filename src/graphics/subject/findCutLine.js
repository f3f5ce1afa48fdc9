// A body has no lower outline worth drawing if it fades into grass or is hidden by a table. Like an illustrator, the
// picture then ends above that part, where the body is still wide.
import { createRange, interpolateValues, sumValues } from '../../utilities/math/series';
import { getLength, resampleCurve } from '../drawing/curves';
import { getBoundingRect } from '../photo/rects';

const SAMPLE_COUNT = 250;
/** As a share of the subject's height. */
const UNDERSIDE_SHARE = 0.2;
// The subject's width is measured in rows, from its bottom. Those of its base may be cut off for their shape.
const ROW_COUNT = 100;
const BASE_ROW_COUNT = 42;
/** In gray levels. The boundary along a soft edge is fainter than this. */
const MAX_SOFT_STRENGTH = 80;
const MIN_SOFT_EDGE_SHARE = 0.22;
/** At the cut, the body has this share of the greatest width of its base. Just below a hand, half of it. */
const MIN_WIDTH_SHARE = 0.8;
/** Within so many rows, a side moves by this share of the width at a step in a bust. */
const STEP = { rowCount: 8, share: 0.13 };
/** From the top of the head to the hips. */
const CHEST_SHARE = 0.68;

/** Returns the `left` and `right` ends of `contours` at `y`, and the `width` that lies inside them. */
function measureRow(contours, y) {
    const crossings = contours
        .flatMap((contour) =>
            contour.filter((point, index) => point.y > y !== contour[(index + 1) % contour.length].y > y),
        )
        .map(({ x }) => x)
        .sort((first, second) => first - second);
    const width = sumValues(crossings.map((x, index) => (index % 2 === 0 ? -x : x)));
    return { y, width, left: crossings[0], right: crossings[crossings.length - 1] };
}

function isFading(underside, { width, height, data }, rect) {
    const softPoints = underside.filter((point) => {
        const x = Math.floor(((point.x - rect.x) / rect.width) * width);
        const y = Math.floor(((point.y - rect.y) / rect.height) * height);
        return x > 0 && x < width - 1 && data[4 * (y * width + x)] < MAX_SOFT_STRENGTH;
    });
    return softPoints.length > MIN_SOFT_EDGE_SHARE * underside.length;
}

/** Returns the y just below each hand. */
function listHandBottoms({ faces, hands, poses }) {
    const knuckles = poses.flatMap((pose) => pose.hands.map(({ knuckle }) => knuckle));
    return [
        ...hands.map(({ bounds }) => bounds.y + 1.3 * bounds.height),
        ...knuckles.map(({ y }) => y + faces[0].bounds.height / 3),
    ];
}

/** Drops the lowest of `rows`, up to the first that is wide enough to stand on the frame. */
function dropNarrowRows(rows, handBottoms) {
    const minWidth = MIN_WIDTH_SHARE * Math.max(...rows.slice(0, BASE_ROW_COUNT).map(({ width }) => width));
    const handY = Math.max(...handBottoms);
    const index = rows.findIndex(({ width }, rowIndex) => width >= minWidth / (rows[rowIndex + 3].y < handY ? 2 : 1));
    // Two more rows keep a level underside from doubling the frame.
    return rows.slice(index + 2);
}

/**
 * Returns the row above the highest step in the width of a bust, below its chest and its hands. There a blanket widens
 * it or an object hides a side. Below hands, it narrows only where what they hold ends.
 */
function findStepRow(rows, { hips, crown }, handBottoms) {
    const minY = Math.max(interpolateValues(crown.y, hips.y, CHEST_SHARE), ...handBottoms);

    function isAboveStep({ left, right, width }, index) {
        const lowerRow = rows[index - STEP.rowCount];
        const changes = lowerRow ? [left - lowerRow.left, lowerRow.right - right] : [];
        return changes.some((change) => (handBottoms.length > 0 ? change : Math.abs(change)) > STEP.share * width);
    }

    return rows.filter((row, index) => row.y > minY && isAboveStep(row, index)).pop();
}

/** Returns the lowest of `rows` at which people are about as large on paper as they can be with their hips and hands. */
function findClosestRow(rows, bounds, { faces, poses }, handBottoms) {
    const faceSize = faces[0].bounds.height;
    const hipsY = Math.max(...poses.map(({ hips }) => hips.y)) + faceSize / 2;
    const minY = Math.max(hipsY, ...handBottoms.filter((y) => y < hipsY + faceSize));

    function getPaperScale({ y }) {
        const sides = [bounds.width, y - bounds.y];
        return Math.min(1 / Math.min(...sides), Math.SQRT2 / Math.max(...sides));
    }

    return rows.find((row) => getPaperScale(row) >= 0.95 * getPaperScale({ y: Math.min(minY, rows[0].y) }));
}

/** Returns the y at which to cut `silhouette`, or null. The pixel map `boundaryMap` covers `rect`. */
export function findCutLine(silhouette, boundaryMap, rect, subject) {
    const { faces, poses } = subject;
    const spacing = silhouette.reduce((sum, contour) => sum + getLength(contour, true), 0) / SAMPLE_COUNT;
    const contours = silhouette.map((contour) => resampleCurve(contour, spacing, true));
    const bounds = getBoundingRect(contours.flat());
    const bottom = bounds.y + bounds.height;
    const isOnUnderside = ({ y }) => Math.abs(y - bottom) < UNDERSIDE_SHARE * bounds.height;
    // An animal that lies, or stands sideways, would lose its legs.
    const isWhole =
        poses.length > 0
            ? poses.some(({ feet }) => feet.some(isOnUnderside))
            : bounds.width > bounds.height || !isFading(contours.flat().filter(isOnUnderside), boundaryMap, rect);
    if (isWhole) {
        return null;
    }
    const allRows = createRange(0, ROW_COUNT)
        .map((index) => bottom - (index * bounds.height) / ROW_COUNT - 1)
        .map((y) => measureRow(contours, y));
    const handBottoms = listHandBottoms(subject);
    const minFootingWidth = faces.length > 0 ? 0.6 * faces[0].bounds.width : bounds.width / 4;
    const isGrounded = bottom > rect.y + rect.height - 1 && allRows[1].width > minFootingWidth;
    const rows = isGrounded ? allRows : dropNarrowRows(allRows, handBottoms);
    const row =
        (faces.length === 1 &&
            poses.length === 1 &&
            findStepRow(rows.slice(0, BASE_ROW_COUNT), poses[0], handBottoms)) ||
        (poses.length > 0 && poses.length === faces.length && findClosestRow(rows, bounds, subject, handBottoms)) ||
        rows[0];
    return isGrounded && row === allRows[0] ? null : row.y;
}
