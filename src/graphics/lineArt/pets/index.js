import { intersectInk, offsetContours, offsetPolyline } from '../../drawing/clipping';
import { containsPoint, getBounds } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { createEllipse, getCentroid, movePoint } from '../../drawing/shapes';
import { getCorners } from '../../photo/rects';
import { mapInkToPicture } from '../featureKit/faceSpace';
import { readPatch } from '../featureKit/patch';
import { createPen } from '../featureKit/pen';
import { drawEyes, measureEyes } from './eyes';
import { measureFaceOutline } from './faceOutline';
import { locateHead } from './headSpace';
import { drawChin, drawLipLines, measureLips } from './lips';
import { measureOpenMouth } from './measureOpenMouth';
import { drawMuzzle } from './muzzle';
import { drawNose, measureNose } from './nose';
import { drawOpenMouth } from './openMouth';
import { drawWhiskers } from './whiskers';

const PATCH_SIZE = 200;
const MUZZLE_RADIUS = 21;

/** Returns the contours around the drawn features, inside which a traced line would only double them. */
function surroundFeatures({ eyeEllipses, nose, lips, openMouth, isCat, turn, outline }) {
    const contours = eyeEllipses.map(({ center, radiusX, radiusY }) =>
        createEllipse(movePoint(center, 0, -1.5), Math.abs(radiusX) + 6, radiusY + 8),
    );
    contours.push(
        ...offsetPolyline([nose.center, getCentroid(eyeEllipses.map(({ center }) => center))], MUZZLE_RADIUS),
    );
    if (lips) {
        const { left, right, bottom } = getBounds(lips.flat());
        contours.push(createEllipse({ x: (left + right) / 2, y: bottom - 2 }, (right - left) / 2 + 2, 14));
    }
    if (openMouth) {
        contours.push(...offsetContours([openMouth.opening ?? openMouth.tongue], 8));
    }
    if (outline) {
        contours.push(...offsetContours([outline], -5));
    }
    if (isCat) {
        contours.push(createEllipse(movePoint(nose.center, -24 * turn, 7), 50, 16));
    }
    return contours;
}

function measurePet(pet, picture, renderer) {
    const head = locateHead(pet);
    const { toPicture } = head.space;
    const patch = readPatch(renderer, picture, head.space, PATCH_SIZE);
    const isOnSubject = (point) => picture.hasBackground || containsPoint(picture.silhouette, toPicture(point));
    head.eyeEllipses = measureEyes(patch, head);
    head.nose = measureNose(patch, head);
    head.openMouth = head.isCat ? null : measureOpenMouth(patch, head, isOnSubject);
    head.lips = head.openMouth || head.isProfile ? null : measureLips(patch, head);
    head.outline = head.isProfile ? null : measureFaceOutline(patch, head, isOnSubject);

    const pictureRegion = [getCorners({ x: 0, y: 0, width: picture.width, height: picture.height })];
    return {
        ...head,
        faceLine: head.outline && head.outline.map(toPicture),
        clearContours: surroundFeatures(head).map((contour) => contour.map(toPicture)),
        pictureRegion,
        subjectRegion: picture.hasBackground ? pictureRegion : picture.silhouette,
    };
}

/** Fits the features of each pet of `picture` to the photo. `faceLine` is the line around a face, or null. */
export function measurePets(picture, renderer) {
    return picture.pets.map((pet) => measurePet(pet, picture, renderer));
}

function drawPet(head, style) {
    const pen = createPen(head.space.scale, style);
    const features = [
        drawEyes(head, pen),
        drawNose(head, pen),

        !head.isCat && drawMuzzle(head, pen),
        head.lips && drawLipLines(head, pen),
        head.lips && drawChin(head, pen),
        head.openMouth && drawOpenMouth(head, pen),
    ];
    const clipInk = (ink, region) => intersectInk(mapInkToPicture(ink, head.space), region);
    const faceInk = clipInk(mergeInk(features.filter(Boolean)), head.subjectRegion);
    return head.isCat ? mergeInk([faceInk, clipInk(drawWhiskers(head, pen), head.pictureRegion)]) : faceInk;
}

/** Returns `{ ink, clearContours, faceBounds }` for the result of measurePets. */
export function drawPets(heads, style) {
    return {
        ink: mergeInk(heads.map((head) => drawPet(head, style))),
        clearContours: heads.flatMap(({ clearContours }) => clearContours),
        faceBounds: heads.map(({ clearContours }) => getBounds(clearContours.flat())),
    };
}
