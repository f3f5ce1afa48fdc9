import { clamp } from '../../../utilities/clamp';
import { mergeInk } from '../../drawing/drawing';
import { drawBeard, measureBeard } from './beard';
import { drawBrow, measureBrows } from './brows';
import { attachEars, measureEars } from './ears';
import { drawEye, measureEyes } from './eyes';
import { createFaceSpace } from './faceSpace';
import { drawGlasses, measureGlasses } from './glasses';
import { selectPoints, SIDES } from './landmarks';
import { drawMouth, measureMouth } from './mouth';
import { drawNose, measureNose } from './nose';
import { measureSkin } from './outline';
import { readPatch } from './patch';
import { createPen } from './pen';
import { createOutline, createRays } from './rays';
import { readSkinMap } from './skinMap';

/** Degrees of yaw from which the nose hides the far half of the face. */
const MIN_PROFILE_YAW = 42;
/** The size of the patch in pixels and the number of rays, at a `step` of 1. */
const PATCH_SIZE = 280;
const RAY_COUNT = 150;

/** Returns what every feature is measured from. `step` is the distance between samples: small faces need fewer. */
function readFace(picture, { landmarks: pictureLandmarks, yaw }, renderer) {
    const space = createFaceSpace(pictureLandmarks);
    const landmarks = pictureLandmarks.map(space.fromPicture);
    const step = clamp(5 / space.scale, 1, 2.5);
    const visibleSides = SIDES.filter(({ direction }) => direction * yaw < MIN_PROFILE_YAW);
    const patch = readPatch(renderer, picture, space, Math.round(PATCH_SIZE / Math.sqrt(step)));
    return {
        space,
        landmarks,
        yaw,
        step,
        visibleSides,
        patch,
        rays: createRays(Math.round(RAY_COUNT / step)),
        skinColor: patch.getMedianColor(visibleSides.flatMap(({ cheek }) => selectPoints(landmarks, cheek))),
        skinMap: readSkinMap(renderer, picture, { space, landmarks, patch, visibleSides }),
    };
}

/** A portrait is the shape of one face in face space. It holds no pixels and does not depend on the sliders. */
export function measurePortrait(picture, detectedFace, renderer) {
    const face = readFace(picture, detectedFace, renderer);
    const { space, rays, yaw, visibleSides } = face;
    const glasses = measureGlasses(face);
    const lenses = glasses?.lenses ?? [];
    const ears = measureEars(face);
    const skin = measureSkin(face, ears, lenses);
    const { contour, cheekLines, folds } = attachEars(skin, ears, yaw);
    const mouth = measureMouth(face, skin);
    const eyes = measureEyes(face, mouth);
    return {
        space,
        profileDirection: visibleSides.length > 1 ? 0 : Math.sign(yaw),
        contour: contour.map(space.toPicture),
        head: createOutline(rays, contour),
        skin,
        cheekLines,
        folds,
        glasses,
        mouth,
        eyes: glasses?.isTinted ? [] : eyes,
        brows: measureBrows(face, { skin, eyes, lenses }),
        nose: measureNose(face, skin),
        beard: measureBeard(face, skin, mouth),
    };
}

/** Returns the ink inside the portrait's contour, in picture units. */
export function drawPortrait(
    { space, head, skin, cheekLines, folds, eyes, brows, nose, mouth, glasses, beard },
    style,
) {
    const pen = createPen(space.scale, style);
    const traits = { hasMakeup: mouth.hasLipColor && !beard, hasBeard: beard !== null };
    const features = {
        strokes: [head.contour, ...cheekLines].map((points, index) => ({
            points,
            width: pen.outlineWidth,
            isClosed: index === 0,
        })),
        fills: [
            ...eyes.flatMap((eye) => drawEye(eye, pen, traits)),
            ...brows.map((brow) => drawBrow(brow, pen)),
            ...drawNose(nose, pen),
            ...drawMouth(mouth, pen, traits),
            ...folds.map((fold) => pen.drawLine(fold, 0.75)),
            ...skin.strands.map((strand) => pen.drawLine(strand, pen.outlineWidth / pen.width, [1, 0.7, 0.2])),
        ],
    };
    const { strokes, fills } = mergeInk(
        [features, glasses && drawGlasses(glasses, skin, pen), beard && drawBeard(beard, pen)].filter(Boolean),
    );
    return {
        strokes: strokes.map((stroke) => ({
            ...stroke,
            points: stroke.points.map(space.toPicture),
            width: stroke.width * space.scale,
        })),
        fills: fills.map((contours) => contours.map((points) => points.map(space.toPicture))),
    };
}
