// The face detector misses a head that is turned away or pressed against another, and the pose model a body that lies, bends
// over or fills the photo. The person segmenter still marks their hair and their face.
import { findBest } from '../../utilities/math/series';
import { intersectContours, offsetContours, subtractContours, uniteContours } from '../drawing/clipping';
import { getLargestContour, getRegionArea, getSignedArea, simplifyRegion } from '../drawing/curves';
import { createEllipse, createShape, getCentroid, positionShape } from '../drawing/shapes';
import {
    containsRect,
    createSquare,
    expandRect,
    getArea,
    getBoundingRect,
    getCenter,
    getLongEdge,
    isInsideRect,
} from '../photo/rects';
import { PART_CHANNELS, segmentPeople } from './segmentPeople';
import { traceSilhouette } from './traceSilhouette';

/** Of the box of its body. */
const MIN_HEAD_SHARE = 0.015;
/** The keypoints of detectFaces.js on an upright face of size 1. */
// prettier-ignore
const KEYPOINTS = createShape([[-0.2, -0.2], [0.2, -0.2], [0, 0], [0, 0.2], [-0.45, -0.1], [0.45, -0.1]]);
/** In sizes of its face. Hair and skin within `radius` of a known face are its own. */
const HEAD = { width: 1.15, faceDepth: 0.8, radius: 0.9 };
/** In square sizes of a known face. Hair alone can be that person's own. */
const MIN_NEIGHBOR_AREAS = { head: 0.6, skin: 0.12 };
const FACES_PER_BODY = 7;

/** Returns a detection of detectFaces.js for an upright face. */
export const createDetection = (center, size) => ({
    score: 0,
    bounds: createSquare(center, size),
    keypoints: positionShape(KEYPOINTS, center, size, size),
});

/** Returns `{ contour, hair, skin }` of each head in the `parts` of segmentPeople.js that has none of `knownFaces`. */
function listHeads(parts, knownFaces) {
    const pixelSize = parts.rect.width / parts.width;
    const knownRegion = uniteContours(
        knownFaces.map(({ bounds }) => [
            createEllipse(getCenter(bounds), HEAD.radius * bounds.width, HEAD.radius * bounds.width),
        ]),
    );
    const [hair, skin] = [PART_CHANNELS.hair, PART_CHANNELS.face].map((channel) =>
        subtractContours(simplifyRegion(traceSilhouette(parts, parts.rect, { channel }), pixelSize), knownRegion),
    );
    return uniteContours([offsetContours(hair, pixelSize), skin]).map((contour) => ({
        contour,
        hair: intersectContours(hair, [contour]),
        skin: intersectContours(skin, [contour]),
    }));
}

/** Resolves to a guessed detection of detectFaces.js on the head of the person in `rect`, or to null. */
export async function findHiddenHead(runner, photo, rect, knownFaces) {
    const view = { rect: createSquare(getCenter(rect), 1.1 * getLongEdge(rect)) };
    const { parts } = await segmentPeople(runner, photo, view);
    const { item: head, score: area } = findBest(
        listHeads(parts, knownFaces).filter(({ contour }) => isInsideRect(rect, getCentroid(contour))),
        ({ contour }) => getSignedArea(contour),
    );
    if (area < MIN_HEAD_SHARE * getArea(rect)) {
        return null;
    }
    const bounds = getBoundingRect(head.contour);
    const size = Math.min(bounds.width, bounds.height) / HEAD.width;
    const center = { x: getCenter(bounds).x, y: bounds.y + (head.hair.length > 0 ? HEAD.faceDepth : 0.5) * size };
    return createDetection(center, size);
}

/** Returns a guessed detection on each other head in `parts` that shows about as much as those of `knownFaces`. */
export function findNeighborHeads(parts, knownFaces, photoRect) {
    const size = Math.max(...knownFaces.map(({ bounds }) => bounds.width));
    // The chin of somebody whom the photo cuts off is not worth a figure.
    const innerRect = expandRect(photoRect, -size / 10);
    const isNeighbor = ({ contour, skin }) =>
        getSignedArea(contour) > MIN_NEIGHBOR_AREAS.head * size ** 2 &&
        getRegionArea(skin) > MIN_NEIGHBOR_AREAS.skin * size ** 2 &&
        containsRect(innerRect, getBoundingRect(skin.flat()));
    return listHeads(parts, knownFaces)
        .filter(isNeighbor)
        .map(({ skin }) => createDetection(getCenter(getBoundingRect(getLargestContour(skin))), 0.9 * size));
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
