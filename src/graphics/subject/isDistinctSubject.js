import {
    getBounds,
    getDirection,
    getLength,
    getRegionArea,
    getSignedArea,
    resampleCurve,
    smoothCurve,
} from '../drawing/curves';
import { getArea } from '../photo/rects';
import { showsDaisies } from './classes/identifySubject';
import { MASK_LEVEL } from './modelRunner';

// Shares of the photo's area.
const MIN_SUBJECT_SHARE = 0.02;
const MAX_SUBJECT_SHARE = 0.85;
const MAX_DETAIL_SHARE = 0.15;
/** A wider object is what the photo was taken for, even if its side is cut off. */
const MAX_HANGING_WIDTH_SHARE = 2 / 3;

const OUTLINE_POINT_COUNT = 48;
const OUTLINE_SIGMA = 1.5;
/** The turns of a convex outline add up to one full turn. Ears and legs add more. */
const MAX_BLOB_TURNS = 1.08;

const UNCERTAINTY_SAMPLE_SIZE = { width: 64, height: 64 };
/** Gray levels this far from both black and white are uncertain. */
const UNCERTAINTY_MARGIN = 30;
const MAX_UNCERTAIN_SHARE = 0.8;

function isBlob(contour) {
    const spacing = getLength(contour, true) / OUTLINE_POINT_COUNT;
    const points = smoothCurve(resampleCurve(contour, spacing, true), OUTLINE_SIGMA, true);
    const directions = points.map((point, index) => getDirection(point, points[(index + 1) % points.length]));
    const angles = directions.map((from, index) => {
        const to = directions[(index + 1) % directions.length];
        return Math.abs(Math.atan2(from.x * to.y - from.y * to.x, from.x * to.x + from.y * to.y));
    });
    return angles.reduce((sum, angle) => sum + angle, 0) < MAX_BLOB_TURNS * 2 * Math.PI;
}

/** True if `masks` are unsure or disagree. */
function isHazy(runner, masks, rect) {
    const equalMasks = masks.map((mask) => ({ ...mask, weight: 1 / masks.length }));
    const { data } = runner.readMasks(equalMasks, { rect, size: UNCERTAINTY_SAMPLE_SIZE });
    let subjectCount = 0;
    let uncertainPixelCount = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
        subjectCount += data[offset] >= MASK_LEVEL ? 1 : 0;
        uncertainPixelCount += data[offset] > UNCERTAINTY_MARGIN && data[offset] < 255 - UNCERTAINTY_MARGIN ? 1 : 0;
    }
    return uncertainPixelCount > MAX_UNCERTAIN_SHARE * subjectCount;
}

/**
 * Whether a subject without a face makes a better page than the whole photo. The segmenter always marks something: in
 * a close-up a small blob, such as an eye or a flower's center, and in a landscape an uncertain area.
 */
export function isDistinctSubject(runner, silhouette, [wideMask, closeMask]) {
    const { rect } = wideMask;
    const share = getRegionArea(silhouette) / getArea(rect);
    const isDetail = share < MAX_DETAIL_SHARE && silhouette.every(isBlob);
    return (
        share > MIN_SUBJECT_SHARE &&
        share < MAX_SUBJECT_SHARE &&
        !isDetail &&
        !isHazy(runner, [wideMask, closeMask], rect)
    );
}

/** A mountain and scattered objects need their surroundings, as does an object that would hang from the side of the page. */
export function isPartOfScene({ silhouette, faces, pets, animals, classes }, { width, height }) {
    const { left, top, right, bottom } = getBounds(silhouette.flat());
    const sideCut = getBounds(silhouette.flat().filter(({ x }) => x < 1 || x > width - 1));
    const isHanging =
        right - left < MAX_HANGING_WIDTH_SHARE * width &&
        bottom < height - 1 &&
        sideCut.bottom - sideCut.top > (bottom - top) / 2;
    const isScattered = silhouette.filter((contour) => getSignedArea(contour) > 0).length > 2;
    const hasFigure = faces.length + pets.length > 0 || animals.some(({ breed }) => breed);
    return !hasFigure && (isHanging || isScattered || classes.landscape > 0.5);
}

/** In the close-up of a flower, only its round disk stands out. */
export const isFlowerDisk = (subject) => showsDaisies(subject) && subject.silhouette.every(isBlob);
