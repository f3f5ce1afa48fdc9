import { intersectContours, offsetContours, uniteContours } from '../../drawing/clipping';
import { containsPoint, simplifyRegion } from '../../drawing/curves';
import { createEllipse, mapRegion, movePoint } from '../../drawing/shapes';
import { getCorners } from '../../photo/rects';
import { SIDES } from '../featureKit/faceSpace';
import { findBlaze } from './blaze';
import { findBrowSpots } from './browSpots';
import { outlineHead } from './head/outlineHead';
import { CIRCLE, placeShape } from './headSpace';
import { findMask } from './mask';
import { listFormLines } from './muzzle';
import { findStripes, outlineCheekStripes } from './stripes';
import { listWhiskers } from './whiskers';

const MARGIN = 3;

/** Returns the contours around the drawn features, inside which a traced line would only double them. */
function surroundFeatures({ eyes, nose, markings, muzzleFold, mouth: { lips, chin, tongue } }) {
    const [left, right = left] = lips.map((lip) => lip[lip.length - (tongue ? 1 : 2)]);
    const [noseLeft, noseRight] = SIDES.map((side) => movePoint(nose, side * (nose.radiusX + MARGIN), 0));
    const eyesWithLids = eyes.map((eye) => ({ ...eye, y: eye.y - MARGIN, radiusY: eye.radiusY + MARGIN }));
    return [
        [noseLeft, left, ...chin.map((point) => movePoint(point, 0, 2 * MARGIN)), right, noseRight],
        ...[...eyesWithLids, nose, tongue].filter(Boolean).map((frame) => placeShape(CIRCLE, frame, MARGIN)),
        ...(tongue ? [left, right].map((corner) => createEllipse(corner, 3 * MARGIN, 3 * MARGIN, 8)) : []),
        ...(muzzleFold ? [muzzleFold] : []),
        ...offsetContours(markings, MARGIN / 2),
    ];
}

/** Returns a test for where markings can lie. They can reach a little above the picture. */
function createFaceTest(head, { isOnSubject, isInPicture }) {
    return (point) => {
        const outerPoint = movePoint(point, Math.sign(point.x) * MARGIN, -MARGIN);
        return (
            isOnSubject(outerPoint) &&
            isInPicture(movePoint(point, 0, 2 * MARGIN)) &&
            !containsPoint(head.innerEars, outerPoint) &&
            !containsPoint(head.innerEars, point) &&
            containsPoint([head.skull.contour], outerPoint)
        );
    };
}

/** Adds what follows from the features and the outline of `head`. Its contours are in picture units. */
function addContours(head) {
    const { toPicture } = head.space;
    const clearContours = mapRegion(surroundFeatures(head), toPicture);
    const partContours = head.parts.map(({ contour }) => contour.map(toPicture));
    return {
        ...head,
        parts: [...(head.isTabby && !head.isProfile ? outlineCheekStripes(head) : []), ...head.parts],
        contours: [...simplifyRegion(partContours, 0.5), clearContours[0]],
        whiskers: head.isCat ? listWhiskers(head) : [],
        formLines: listFormLines(head),
        clearContours,
    };
}

/** Returns the head of a result of measurePets with the outline and the markings that the photo shows. */
export function fitHead(features, picture) {
    const { patch, space, mouth, edges, isCat, isProfile } = features;
    const chinPoint = movePoint(mouth.lips[0][0], 0, 3 * MARGIN);
    const head = { ...features, ...outlineHead(features, edges) };
    const isOnFace = createFaceTest(head, edges);
    const facePatches =
        head.hasBeard || head.isTabby ? [] : [findBlaze, findMask].map((findEdges) => findEdges(patch, head, isOnFace));
    const isChinCut = isCat && !isProfile && !edges.isOnSubject(chinPoint);
    const missingRegion = mapRegion(isChinCut ? [head.skull.contour] : head.missingContours, space.toPicture);
    const pictureRegion = [getCorners({ x: 0, y: 0, width: picture.width, height: picture.height })];
    const isInSilhouette =
        !picture.hasBackground || containsPoint(picture.silhouette ?? [], space.toPicture(head.eyes[0]));
    const subjectRegion = isInSilhouette ? picture.silhouette : pictureRegion;
    return addContours({
        ...head,
        markings: isCat ? findStripes(head, isOnFace) : findBrowSpots(patch, head),
        patchEdges: facePatches.find(({ length }) => length > 0) ?? [],
        missingRegion,
        pictureRegion,
        subjectRegion: uniteContours([
            simplifyRegion(subjectRegion, 1),
            intersectContours(missingRegion, pictureRegion),
        ]),
    });
}
