// The pose model misses a body that lies, bends over or fills the photo. The person segmenter still marks its hair and
// its face.
import { findBest } from '../../utilities/math/series';
import { offsetContours, uniteContours } from '../drawing/clipping';
import { getSignedArea } from '../drawing/curves';
import { createShape, getCentroid, positionShape } from '../drawing/shapes';
import { createSquare, getArea, getBoundingRect, getCenter, getLongEdge, isInsideRect } from '../photo/rects';
import { PART_CHANNELS, segmentPeople } from './segmentPeople';
import { traceSilhouette } from './traceSilhouette';

/** Of the box of its body. */
const MIN_HEAD_SHARE = 0.015;
/** The keypoints of detectFaces.js on an upright face of size 1. */
// prettier-ignore
const KEYPOINTS = createShape([[-0.2, -0.2], [0.2, -0.2], [0, 0], [0, 0.2], [-0.45, -0.1], [0.45, -0.1]]);
/** In sizes of its face. */
const HEAD = { width: 1.15, faceDepth: 0.8 };
const FACES_PER_BODY = 7;

const createDetection = (center, size) => ({
    score: 0,
    bounds: createSquare(center, size),
    keypoints: positionShape(KEYPOINTS, center, size, size),
});

/** Resolves to a guessed detection of detectFaces.js on the head of the person in `rect`, or to null. */
export async function findHiddenHead(runner, photo, rect) {
    const view = { rect: createSquare(getCenter(rect), 1.1 * getLongEdge(rect)) };
    const { parts } = await segmentPeople(runner, photo, view);
    const [hair, skin] = [PART_CHANNELS.hair, PART_CHANNELS.face].map((channel) =>
        traceSilhouette(parts, view.rect, { channel }).filter((contour) => isInsideRect(rect, getCentroid(contour))),
    );
    const gap = view.rect.width / parts.width;
    const { item: head, score: area } = findBest(uniteContours([offsetContours(hair, gap), skin]), getSignedArea);
    if (area < MIN_HEAD_SHARE * getArea(rect)) {
        return null;
    }
    const bounds = getBoundingRect(head);
    const size = Math.min(bounds.width, bounds.height) / HEAD.width;
    const center = { x: getCenter(bounds).x, y: bounds.y + (hair.length > 0 ? HEAD.faceDepth : 0.5) * size };
    return createDetection(center, size);
}

/** Returns a detection at the top of a whole, upright body whose hood or helmet hides both hair and face, or else null. */
export function guessCoveredHead(rect, photoRect) {
    const size = rect.height / FACES_PER_BODY;
    // The detector also boxes a hand or a pair of legs that reaches into the photo.
    const isWhole = Math.min(rect.y, photoRect.height - rect.y - rect.height) > size / 20;
    return isWhole && rect.height > rect.width
        ? createDetection({ x: getCenter(rect).x, y: rect.y + size }, size)
        : null;
}
