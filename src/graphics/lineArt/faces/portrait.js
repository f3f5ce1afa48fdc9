import { clamp } from '../../../utilities/clamp';
import { intersectInk } from '../../drawing/clipping';
import { mergeInk } from '../../drawing/drawing';
import { readPatch } from '../featureKit/patch';
import { createRays } from '../featureKit/rays';
import { drawBeard, measureBeard } from './features/beard';
import { drawBrow, measureBrows } from './features/brows';
import { drawEye, measureEyes } from './features/eyes';
import { drawGlasses, measureGlasses } from './features/glasses';
import { drawMouth, measureMouth } from './features/mouth';
import { drawNose, measureNose } from './features/nose';
import { selectPoints, SIDES } from './landmarks';
import { cutCovers } from './outline/covers';
import { measureEars } from './outline/ears';
import { assembleHead } from './outline/head';
import { measureSkin } from './outline/skin';
import { correctYaw, createMeshSpace, estimateYouth, MIN_PROFILE_YAW } from './proportions';
import { readSkinMap } from './skinMap';

/** The size of the patch in pixels and the number of rays, at a `step` of 1. */
const PATCH_SIZE = 280;
const RAY_COUNT = 150;

/** The distance between samples. A small face needs fewer, and the faces of a large group share their time. */
const getStep = (scale, faceCount) => clamp(Math.max(6 / scale, 0.22 * faceCount), 1.1, 2.6);

/** Returns what every feature is measured from. */
function readFace(picture, { landmarks: pictureLandmarks, yaw: meshYaw }, renderer) {
    const space = createMeshSpace(pictureLandmarks);
    const landmarks = pictureLandmarks.map(space.fromPicture);
    const yaw = correctYaw(meshYaw, landmarks);
    const step = getStep(space.scale, picture.faces.length);
    const visibleSides = SIDES.filter(({ direction }) => direction * yaw < MIN_PROFILE_YAW);
    const patch = readPatch(renderer, picture, space, Math.round(PATCH_SIZE / Math.sqrt(step)));
    return {
        space,
        landmarks,
        yaw,
        youth: estimateYouth(pictureLandmarks),
        step,
        visibleSides,
        patch,
        rays: createRays(Math.round(RAY_COUNT / step)),
        skinColor: patch.getMedianColor(visibleSides.flatMap(({ cheek }) => selectPoints(landmarks, cheek))),
        skinMap: readSkinMap(renderer, picture, { space, landmarks, patch, visibleSides }),
    };
}

export function measurePortrait(picture, detectedFace, renderer) {
    const face = readFace(picture, detectedFace, renderer);
    const glasses = measureGlasses(face);
    const lenses = glasses?.lenses ?? [];
    const ears = measureEars(face);
    const skin = measureSkin(face, ears, lenses);
    const mouth = measureMouth(face, skin);
    const eyes = measureEyes(face, mouth);
    const beard = measureBeard(face, skin, mouth);
    const head = assembleHead(face, skin, ears, lenses);
    return {
        space: face.space,
        // A gray beard and a tinted lens are not the color of skin either.
        head: beard || glasses ? head : cutCovers(head, face),
        profileDirection: face.visibleSides.length > 1 ? 0 : Math.sign(face.yaw),
        skin,
        glasses,
        mouth,
        eyes: glasses?.isTinted ? [] : eyes,
        brows: measureBrows(face, { skin, eyes, lenses }),
        nose: measureNose(face, skin),
        beard,
    };
}

export function drawPortrait({ head, skin, eyes, brows, nose, mouth, glasses, beard }, pen) {
    const traits = { hasMakeup: mouth.hasLipColor, hasBeard: beard !== null };
    const features = {
        strokes: head.cheekLines.map((points) => ({ points, width: pen.outlineWidth, isClosed: false })),
        fills: [
            ...eyes.flatMap((eye) => drawEye(eye, pen, traits)),
            ...brows.map((brow) => drawBrow(brow, pen)),
            ...drawNose(nose, pen),
            ...drawMouth(mouth, pen, traits),
            ...head.folds.map((fold) => pen.drawLine(fold, 0.75)),
            ...skin.strands.map((strand) => pen.drawLine(strand, pen.outlineWidth / pen.width, [1, 0.7, 0.2])),
        ],
    };
    return mergeInk(
        [
            { strokes: [{ points: head.contour, width: pen.outlineWidth, isClosed: true }], fills: [] },
            head.isCovered ? intersectInk(features, [head.contour]) : features,
            glasses && drawGlasses(glasses, skin, pen),
            beard && drawBeard(beard, pen),
        ].filter(Boolean),
    );
}
