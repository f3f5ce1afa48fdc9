// A body has no lower outline worth drawing if it fades into grass or is hidden by a table. Like an illustrator, the
// picture then ends above that part, where the body is still wide.
import { createRange, sumValues } from '../../utilities/math/series';
import { getBounds, getDistance, getLength, resampleCurve } from '../drawing/curves';
import { getBoundingRect } from '../photo/rects';
import { frameBust, listHandBottoms } from './frameBust';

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
/** In sizes of a pet's face. Hidden paws below that depth are completed. */
const ELBOW_DEPTH = 3.3;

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

/** Drops the lowest of `rows`, up to the first that is wide enough to stand on the frame. */
function dropNarrowRows(rows, handBottoms) {
    const minWidth = MIN_WIDTH_SHARE * Math.max(...rows.slice(0, BASE_ROW_COUNT).map(({ width }) => width));
    const handY = Math.max(...handBottoms);
    const index = rows.findIndex(({ width }, rowIndex) => width >= minWidth / (rows[rowIndex + 3].y < handY ? 2 : 1));
    // Two more rows keep a level underside from doubling the frame.
    return rows.slice(index + 2);
}

const showsLegs = ({ center, size, eyes }, bottom) =>
    bottom > center.y + ELBOW_DEPTH * Math.max(size, getDistance(eyes[0], eyes[eyes.length - 1]));

const isLying = ({ hips, crown }) => Math.abs(hips.x - crown.x) > hips.y - crown.y;

/**
 * Returns the y at which to cut `silhouette`, or null. The pixel map `boundaryMap` covers `rect`, and `subject` is
 * `{ faces, hands, poses, pets, coats }`.
 */
export function findCutLine(silhouette, boundaryMap, rect, subject) {
    const { faces, poses, pets, coats } = subject;
    const spacing = silhouette.reduce((sum, contour) => sum + getLength(contour, true), 0) / SAMPLE_COUNT;
    const contours = silhouette.map((contour) => resampleCurve(contour, spacing, true));
    const bounds = getBoundingRect(contours.flat());
    const bottom = bounds.y + bounds.height;
    const isOnUnderside = ({ y }) => Math.abs(y - bottom) < UNDERSIDE_SHARE * bounds.height;
    const reachesEdge = bottom > rect.y + rect.height - 1;
    const hasClearUnderside = !reachesEdge && !isFading(contours.flat().filter(isOnUnderside), boundaryMap, rect);
    // An animal that lies, or stands sideways, would lose its legs.
    const isWhole =
        poses.length > 0
            ? poses.some((pose) => isLying(pose) || pose.feet.some(isOnUnderside))
            : bounds.width > bounds.height || hasClearUnderside || pets.some((pet) => showsLegs(pet, bottom));
    if (isWhole) {
        return null;
    }
    const allRows = createRange(0, ROW_COUNT)
        .map((index) => bottom - (index * bounds.height) / ROW_COUNT - 1)
        .map((y) => measureRow(contours, y));
    const minFootingWidth = faces.length > 0 ? 0.6 * faces[0].bounds.width : 0.3 * bounds.width;
    const isGrounded = reachesEdge && allRows[1].width > minFootingWidth;
    const rows = isGrounded ? allRows : dropNarrowRows(allRows, listHandBottoms(subject));
    const coatBottom = getBounds(coats.flat()).bottom;
    const freeRows = rows.slice(0, BASE_ROW_COUNT).filter(({ y }) => y > coatBottom);
    const row = frameBust(freeRows, bounds, subject) ?? rows[0];
    return isGrounded && row === allRows[0] ? null : row.y;
}
