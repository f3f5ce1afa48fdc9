import { offsetContours } from '../../drawing/clipping';
import { indexRegion } from '../../drawing/clipRegion';
import { containsPoint } from '../../drawing/curves';
import { createEllipse, findNearestIndex, getCentroid, movePoint } from '../../drawing/shapes';
import { getCorners } from '../../photo/rects';
import { findBlaze } from './blaze';
import { findBrowSpots } from './browSpots';
import { measureFaceSides } from './faceOutline';
import { traceHangingEars } from './hangingEars';
import { CIRCLE, EYE_DISTANCE, locateHead, placeShape, SIDES } from './headSpace';
import { includeMuzzles } from './includeMuzzles';
import { measureClosedMouth } from './lips';
import { measureEyes } from './measureEyes';
import { measureOpenMouth } from './measureOpenMouth';
import { createMuzzleFold, listFormLines } from './muzzle';
import { measureNose } from './nose';
import { readHead } from './readHead';
import { findStripes } from './stripes';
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

function findMarkings(patch, head, isOnSubject) {
    const isInsideOf = ({ contour }, side, point) =>
        side * (contour[findNearestIndex(contour, point)].x - point.x) > MARGIN;
    const isOnFace = (point) =>
        isOnSubject(movePoint(point, Math.sign(point.x) * MARGIN, -MARGIN)) &&
        head.faceSides.every((faceSide, index) => isInsideOf(faceSide, SIDES[index], point));
    return head.isCat ? findStripes(patch, head, isOnFace) : findBrowSpots(patch, head);
}

function measurePet(pet, picture, renderer) {
    const head = locateHead(pet);
    const { toPicture } = head.space;
    const patch = readHead(renderer, picture, head.space);
    const pictureRegion = [getCorners({ x: 0, y: 0, width: picture.width, height: picture.height })];
    const isInSilhouette = !picture.hasBackground || containsPoint(picture.silhouette ?? [], pet.eyes[0]);
    const subjectRegion = isInSilhouette ? picture.silhouette : pictureRegion;
    const subjectIndex = indexRegion(subjectRegion);
    const isOnSubject = (point) => subjectIndex.containsPoint(toPicture(point));
    head.eyes = measureEyes(patch, head);
    head.nose = measureNose(patch, head);
    head.turn = (head.nose.x - getCentroid(head.eyes).x) / EYE_DISTANCE;
    head.mouth = (!head.isCat && measureOpenMouth(patch, head, isOnSubject)) || measureClosedMouth(patch, head);
    // Where nothing lies under the chin, the silhouette draws it.
    const { chin } = head.mouth;
    head.mouth.hasChin = chin.filter((point) => isOnSubject(movePoint(point, 0, 2 * MARGIN))).length > chin.length / 3;
    head.muzzleFold = createMuzzleFold(head);
    head.faceSides = measureFaceSides(patch, head, isOnSubject);
    head.markings = findMarkings(patch, head, isOnSubject);
    head.blaze = head.isCat && head.markings.length > 0 ? [] : findBlaze(patch, head);
    return {
        ...head,
        hangingEars: traceHangingEars(patch, head, isOnSubject),
        whiskers: head.isCat ? listWhiskers(head) : [],
        formLines: listFormLines(head),
        clearContours: surroundFeatures(head).map((contour) => contour.map(toPicture)),
        pictureRegion,
        subjectRegion: includeMuzzles(subjectRegion, [{ ...head, pictureRegion }]),
    };
}

/** Fits the features of each pet of `picture` to the photo. Regions and `clearContours` are in picture units. */
export function measurePets(picture, renderer) {
    return picture.pets.map((pet) => measurePet(pet, picture, renderer));
}
