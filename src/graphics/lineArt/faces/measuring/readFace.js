import { clamp } from '../../../../utilities/clamp';
import { getRamp } from '../../../../utilities/math/series';
import { getDirection } from '../../../drawing/curves';
import { getCentroid } from '../../../drawing/shapes';
import { createFaceSpace } from '../../featureKit/faceSpace';
import { readPatch } from '../../featureKit/patch';
import { createRays } from '../../featureKit/rays';
import { CHIN, FOREHEAD_TOP, NOSE_ROOT, NOSE_TIP, orderSides, PHILTRUM_TOP, selectPoints, SIDES } from '../landmarks';
import { readSkinMap } from './readSkinMap';

const FACE_HEIGHT = 100;
const FACE_WIDTH = 84;
/** Degrees of yaw from which the nose hides the far half of the face. */
const MIN_PROFILE_YAW = 42;
/** How far the nose of a profile stands out beyond the far eye. */
const MIN_NOSE_OVERHANG = 1;
/** The length of the nose over the span of the eyes, plus the length of the face below the eyes over its width. */
const ELONGATION = { adult: 1.33, baby: 1.2 };

/** The size of the patch in pixels and the number of rays, at a `step` of 1. */
const PATCH_SIZE = 280;
const RAY_COUNT = 150;
/** A small face needs fewer samples, and the faces of a large group share one time budget. */
const STEP = { pictureUnits: 6, perFace: 0.22, min: 1.1, max: 2.6 };

const [LEFT, RIGHT] = SIDES;

/** The distance between two landmarks in three dimensions, which does not change as the head turns. */
function measureSpan(landmarks, firstIndex, secondIndex) {
    const [first, second] = [landmarks[firstIndex], landmarks[secondIndex]];
    return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}

function createMeshSpace(landmarks) {
    const size = measureSpan(landmarks, FOREHEAD_TOP, CHIN) + measureSpan(landmarks, LEFT.tragus, RIGHT.tragus);
    return createFaceSpace({
        origin: getCentroid(selectPoints(landmarks, [FOREHEAD_TOP, CHIN, NOSE_TIP, LEFT.tragus, RIGHT.tragus])),
        down: getDirection(landmarks[FOREHEAD_TOP], landmarks[CHIN]),
        scale: size / (FACE_HEIGHT + FACE_WIDTH),
    });
}

/** The mesh underrates the yaw of a profile. */
function correctYaw(yaw, landmarks) {
    const [, { direction, eyeCorner }] = orderSides(yaw);
    const isProfile = direction * (landmarks[NOSE_TIP].x - landmarks[eyeCorner].x) > MIN_NOSE_OVERHANG;
    return isProfile ? direction * Math.max(Math.abs(yaw), MIN_PROFILE_YAW) : yaw;
}

function estimateYouth(landmarks) {
    const elongation =
        measureSpan(landmarks, NOSE_ROOT, PHILTRUM_TOP) / measureSpan(landmarks, LEFT.eyeCorner, RIGHT.eyeCorner) +
        measureSpan(landmarks, NOSE_ROOT, CHIN) / measureSpan(landmarks, LEFT.tragus, RIGHT.tragus);
    return getRamp(elongation, ELONGATION.adult, ELONGATION.baby);
}

/**
 * Returns the `face` that every part is measured from. Its `landmarks` are in face space. `yaw` is in degrees, positive
 * when the nose points right. `youth` runs from 0 for an adult to 1 for a baby. `step` is the distance between samples.
 */
export function readFace(picture, { landmarks: pictureLandmarks, yaw: meshYaw }, renderer) {
    const space = createMeshSpace(pictureLandmarks);
    const landmarks = pictureLandmarks.map(space.fromPicture);
    const yaw = correctYaw(meshYaw, landmarks);
    const step = clamp(
        Math.max(STEP.pictureUnits / space.scale, STEP.perFace * picture.faces.length),
        STEP.min,
        STEP.max,
    );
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
