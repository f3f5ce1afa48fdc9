import { isCropped as hasManualCrop } from '../../utilities/create/framing';
import { intersectContours } from '../drawing/clipping';
import { containsPoint, getBounds } from '../drawing/curves';
import { transformPoints } from '../drawing/drawing';
import { movePoint } from '../drawing/shapes';
import { getRasterSize, RASTER_LONG_EDGE } from '../page/pageSize';
import { narrowFraming } from '../photo/cropPhoto';
import { findSharpestLayer, flattenLayer, snapToPixels } from '../photo/layers';
import { expandRect, getBoundingRect, getCorners, getLongEdge, intersectRects, transformRect } from '../photo/rects';
import { applyMaskStrokes } from './applyMaskStrokes';
import { findCutEdges } from './findCutEdges';
import { transformHead } from './pets/findAnimals';
import { renderBoundaries, renderMask, renderParts } from './pictureImages';
import { containsFace } from './removeSpecks';
import { selectCartoonFaces, shouldRedraw } from './shouldRedraw';

/** The space around a cropped subject, as a share of its long edge. */
const SUBJECT_MARGIN = 0.04;
/** How far a chest lies below a head, in face sizes. */
const CHEST_DEPTH = 1.25;
/** How far a cat's ears reach above its face, in face sizes. */
const EAR_HEIGHT = 2.4;
/** A point this close to the picture's edge, in picture units, missed it only by rounding. */
const EDGE_TOLERANCE = 1.5;

/** The cut line applies to people and pets, well below their heads, unless a stroke has extended the body past it. */
function shouldCut({ cutLine, silhouette, faces, pets }, subject) {
    const chestLines = [
        ...faces.map(({ bounds }) => bounds.y + CHEST_DEPTH * bounds.height),
        ...pets.map(({ center, size }) => center.y + CHEST_DEPTH * size),
    ];
    return (
        cutLine !== null &&
        chestLines.length > 0 &&
        cutLine > Math.max(...chestLines) &&
        getBounds(subject.flat()).bottom < getBounds(silhouette.flat()).bottom + EDGE_TOLERANCE
    );
}

/** A mask often misses spread fingers, so the joints of the palm are enough. */
function containsHand(contours, joints) {
    return joints.filter((joint) => containsPoint(contours, joint)).length > joints.length / 5;
}

/** A cartoon is drawn after the whole of its subject, so `canCut` is false for it. */
function getSubjectRect(analysis, subject, canCut) {
    const hands = analysis.hands.map(({ joints }) => joints).filter((joints) => containsHand(subject, joints));
    const bounds = getBoundingRect([...subject, ...hands].flat());
    // The subject is cut off where the last model's view of it ends.
    const layer = findSharpestLayer([...analysis.layers, ...analysis.boundaries], bounds);
    // A cat's ears are drawn even if the masks missed them.
    const earTips = analysis.pets
        .filter(({ isCat }) => isCat)
        .map(({ center, size }) => movePoint(center, 0, -EAR_HEIGHT * size));
    const drawnBounds = getBoundingRect([...getCorners(bounds), ...earTips]);
    const rect = intersectRects(layer.rect, expandRect(drawnBounds, SUBJECT_MARGIN * getLongEdge(bounds)));
    return canCut && shouldCut(analysis, subject) && analysis.cutLine > bounds.y
        ? { ...rect, height: analysis.cutLine - rect.y }
        : rect;
}

function snapToEdges(points, { width, height }) {
    const snapToEdge = (value, length) => [0, length].find((edge) => Math.abs(value - edge) < EDGE_TOLERANCE) ?? value;
    return points.map(({ x, y }) => ({ x: snapToEdge(x, width), y: snapToEdge(y, height) }));
}

function transformLandmarks(landmarks, { scale, ...offset }) {
    return landmarks.map(({ x, y, z }) => ({ x: x * scale + offset.x, y: y * scale + offset.y, z: z * scale }));
}

function transformPose({ nose, arms, legs, faceSize }, placement) {
    const transformJoint = (joint) => ({ ...joint, ...transformPoints([joint], placement)[0] });
    const transformLimb = (joints) => joints.map(transformJoint);
    return {
        nose: transformJoint(nose),
        arms: arms.map(transformLimb),
        legs: legs.map(transformLimb),
        faceSize: faceSize * placement.scale,
    };
}

function transformFace(face, placement) {
    return {
        ...face,
        bounds: transformRect(face.bounds, placement),
        bodyRect: face.bodyRect && transformRect(face.bodyRect, placement),
        keypoints: transformPoints(face.keypoints, placement),
        landmarks: transformLandmarks(face.landmarks, placement),
    };
}

/**
 * Returns the Picture that the converter draws, without any inference. `background` is 'auto', 'subject' or 'photo'.
 * Its coordinates are picture units, in which its long edge is the page's. The caller disposes of it.
 *
 * - `image`: the opaque SkImage of the part of the photo that `framing` names.
 * - `silhouette`, `mask`: the subject as even-odd contours and as a white-on-black SkImage, or null if there is none.
 * - `boundaries`: a gray SkImage, see findBoundaries.js. It is black where the model did not look.
 * - `parts`: an SkImage of (hair, face skin, body skin), see segmentPeople.js.
 * - `accessories`, `furRegion`: the rough contours of hats and what people hold, and of animals.
 * - `faces`, `hands`, `pets`, `animals`: those that are drawn. See fitLandmarks.js, hands/fitJoints.js and addPets.js.
 * - `canComplete`: true unless it `isTraced`, or the user's crop, strokes or alpha channel gave it its outline.
 * - `isCartoon`: true if it can, and its people and pets are better redrawn than traced. See utilities/create/looks.js for `looks`.
 * - `classes`, `prop`, `hasPetBall`, `isPetPortrait`: see classes/identifySubject.js, findProp.js and pets/isPetPortrait.js.
 * - `cutEdges`: `{ left, top, right, bottom }`, true where the picture's edge cuts the subject.
 */
export function createPicture(
    skia,
    analysis,
    { background = 'auto', isCropped = true, isTraced = false, looks = [], maskStrokes = [] } = {},
) {
    // What the segmenter marks in a landscape or a close-up counts only if the user asks for it.
    const hasSubject = analysis.isDistinct || background === 'subject' || maskStrokes.length > 0;
    const subject = hasSubject ? applyMaskStrokes(analysis, maskStrokes) : null;
    const hasBackground = !subject || background === 'photo';
    const canCrop = isCropped && background !== 'photo' && !hasManualCrop(analysis.framing);
    const canRedraw = isCropped && !hasBackground && !isTraced && !analysis.isCutout && maskStrokes.length === 0;
    const faces = canRedraw
        ? selectCartoonFaces(analysis)
        : analysis.faces.filter((face) => hasBackground || containsFace(subject, face));
    const suitsCartoon = canRedraw && shouldRedraw(faces, analysis);
    const contentRect = hasBackground ? analysis.drawingRect : getSubjectRect(analysis, subject, !suitsCartoon);
    const requestedRect = (canCrop && contentRect) || analysis.rect;
    const layer = findSharpestLayer(analysis.layers, requestedRect);
    const sourceRect = snapToPixels(layer, requestedRect);

    const size = getRasterSize(sourceRect);
    const pictureRect = { x: 0, y: 0, ...size };
    const scale = RASTER_LONG_EDGE / getLongEdge(sourceRect);
    const placement = { scale, x: -sourceRect.x * scale, y: -sourceRect.y * scale };
    const silhouette =
        subject &&
        intersectContours(subject, [getCorners(sourceRect)]).map((contour) =>
            snapToEdges(transformPoints(contour, placement), size),
        );
    const image = flattenLayer(skia, layer, sourceRect);
    const mask = silhouette && renderMask(skia, silhouette, pictureRect);
    const boundaries = renderBoundaries(skia, analysis.boundaries, sourceRect);
    const parts = renderParts(skia, analysis.parts, sourceRect);
    const cutEdges = findCutEdges(silhouette ?? [getCorners(pictureRect)], size);
    const isCutByHand = !canCrop && Object.values(cutEdges).includes(true);
    const canComplete = canRedraw && !isCutByHand;
    const isCartoon = suitsCartoon && canComplete;

    return {
        ...size,
        image,
        framing: narrowFraming(analysis.framing, analysis.rect, sourceRect),
        mask,
        boundaries,
        parts,
        silhouette,
        accessories: analysis.accessories.map((contour) => transformPoints(contour, placement)),
        furRegion: analysis.furRegion.map((contour) => transformPoints(contour, placement)),
        faces: faces.map((face) => transformFace(face, placement)),
        poses: analysis.poses.map((pose) => transformPose(pose, placement)),
        hands: analysis.hands
            .map(({ joints }) => ({ joints: transformLandmarks(joints, placement) }))
            .filter(({ joints }) => hasBackground || containsHand(silhouette, joints)),
        pets: analysis.pets
            .map((pet) => transformHead(pet, placement))
            .filter((pet) => isCartoon || (!pet.isGuessed && (hasBackground || containsPoint(silhouette, pet.center)))),
        animals: analysis.animals
            .map((animal) => transformHead(animal, placement))
            .filter((animal) => isCartoon || hasBackground || containsPoint(silhouette, animal.center)),
        cutEdges,
        hasBackground,
        canComplete,
        isCartoon,
        isPetPortrait: analysis.isPetPortrait,
        prop: analysis.prop,
        hasPetBall: analysis.hasPetBall,
        looks,
        classes: analysis.classes,
        hasInferenceError: Boolean(analysis.error),
        isDrawing: analysis.drawingRect !== null,
        dispose: () => [image, mask, boundaries, parts].forEach((resource) => resource?.dispose()),
    };
}
