import { intersectContours, offsetContours, uniteContours } from '../../drawing/clipping';
import { containsPoint, simplifyRegion } from '../../drawing/curves';
import { createEllipse, getCentroid, mapRegion, movePoint } from '../../drawing/shapes';
import { getCorners } from '../../photo/rects';
import { createEdgeReader } from '../anatomy/supportMap';
import { SIDES } from '../featureKit/faceSpace';
import { findBlaze } from './blaze';
import { findBrowSpots } from './browSpots';
import { outlineHead } from './head/outlineHead';
import { CIRCLE, EYE_DISTANCE, isFrontView, locateHead, placeShape } from './headSpace';
import { measureClosedMouth } from './lips';
import { findMask } from './mask';
import { measureEyes } from './measureEyes';
import { measureOpenMouth } from './measureOpenMouth';
import { createMuzzleFold, listFormLines } from './muzzle';
import { measureNose } from './nose';
import { readHead } from './readHead';
import { findStripes, outlineCheekStripes } from './stripes';
import { listWhiskers } from './whiskers';

const MARGIN = 3;
const NO_EDGES = { rateSegment: () => 0, rateCurve: () => 0, isOnSubject: () => true, isInPicture: () => true };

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

/** An eye is drawn larger than it is, and must not touch the silhouette. */
function moveInward(eye, isOnSubject) {
    const side = Math.sign(eye.radiusX);
    const shift = [0, 2, 4].find((offset) => isOnSubject(movePoint(eye, eye.radiusX + side * (MARGIN - offset), 0)));
    return { ...eye, x: eye.x - side * (shift ?? 4) };
}

function measurePet(pet, { picture, supportMap }, renderer) {
    const head = locateHead(pet);
    const { toPicture } = head.space;
    const patch = readHead(renderer, picture, head.space);
    const pictureRegion = [getCorners({ x: 0, y: 0, width: picture.width, height: picture.height })];
    const isInSilhouette = !picture.hasBackground || containsPoint(picture.silhouette ?? [], pet.eyes[0]);
    const subjectRegion = isInSilhouette ? picture.silhouette : pictureRegion;
    const edges = createEdgeReader(supportMap, head.space);
    const { isOnSubject } = edges;
    head.eyes = measureEyes(patch, head).map((eye) => moveInward(eye, isOnSubject));
    head.nose = measureNose(patch, head);
    head.turn = (head.nose.x - getCentroid(head.eyes).x) / EYE_DISTANCE;
    head.mouth =
        (!head.isCat && measureOpenMouth(patch, head, isOnSubject)) || measureClosedMouth(patch, head, isOnSubject);
    const isChinOfJaw = head.isCat || (head.mouth.tongue && isFrontView(head.turn));
    // Where nothing lies under the chin, the silhouette draws it.
    const { chin, lips } = head.mouth;
    head.mouth.hasChin =
        !isChinOfJaw && chin.filter((point) => isOnSubject(movePoint(point, 0, 2 * MARGIN))).length > chin.length / 3;
    head.muzzleFold = createMuzzleFold(head);
    // A lone cat whose chin the photo cuts off is drawn as a whole head of the usual shape.
    const chinPoint = movePoint(lips[0][0], 0, 3 * MARGIN);
    const isAlone = picture.canComplete && !picture.hasBackground && picture.faces.length + picture.pets.length === 1;
    const isHeadOnly = isAlone && head.isCat && !head.isProfile && toPicture(chinPoint).y > picture.height;
    const headEdges = isHeadOnly ? NO_EDGES : edges;
    Object.assign(head, outlineHead(head, headEdges));
    const isOnFace = createFaceTest(head, headEdges);
    head.markings = head.isCat ? findStripes(head, isOnFace) : findBrowSpots(patch, head);
    head.isTabby = head.isCat && head.traits.tabby > 0;
    head.parts.unshift(...(head.isTabby && !head.isProfile ? outlineCheekStripes(head) : []));
    const facePatches =
        head.hasBeard || head.isTabby ? [] : [findBlaze, findMask].map((findEdges) => findEdges(patch, head, isOnFace));
    head.patchEdges = facePatches.find(({ length }) => length > 0) ?? [];
    const isChinCut = head.isCat && !head.isProfile && !isOnSubject(chinPoint);
    const missingRegion = (isChinCut ? [head.skull.contour] : head.missingContours).map((contour) =>
        contour.map(toPicture),
    );
    // A stripe is a part without a contour.
    const partContours = head.parts.map(({ contour }) => contour.map(toPicture)).filter(({ length }) => length > 0);
    const clearContours = mapRegion(surroundFeatures(head), toPicture);
    return {
        ...head,
        missingRegion,
        isHeadOnly,
        edges: headEdges,
        contours: [...simplifyRegion(partContours, 1.5), clearContours[0]],
        whiskers: head.isCat ? listWhiskers(head) : [],
        formLines: listFormLines(head),
        clearContours,
        pictureRegion,
        subjectRegion: isHeadOnly
            ? [head.skull.contour.map(toPicture)]
            : uniteContours([simplifyRegion(subjectRegion, 1), intersectContours(missingRegion, pictureRegion)]),
    };
}

/** Fits the features of each pet of `picture` to the photo. Regions and `clearContours` are in picture units. */
export function measurePets(results, renderer) {
    return results.picture.pets.map((pet) => measurePet(pet, results, renderer));
}
