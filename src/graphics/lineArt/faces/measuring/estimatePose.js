import { getMean, getRamp } from '../../../../utilities/math/series';
import { getDirection } from '../../../drawing/curves';
import { getCentroid } from '../../../drawing/shapes';
import { getProfileDirection } from '../../../subject/faceKeypoints';
import { createFaceSpace } from '../../featureKit/faceSpace';
import {
    CHIN,
    FOREHEAD_TOP,
    LIP_MIDDLE,
    LIPS,
    measureSpan,
    NOSE_ROOT,
    NOSE_TIP,
    orderSides,
    PHILTRUM_TOP,
    selectPoints,
    SIDES,
} from '../landmarks';
import { estimateProfilePose } from './estimateProfilePose';

const FACE_HEIGHT = 100;
const FACE_WIDTH = 84;
/** Degrees of yaw from which the nose hides the far half of the face. */
const MIN_PROFILE_YAW = 42;
/** The length of the nose over the span of the eyes, plus the length of the face below the eyes over its width. */
const ELONGATION = { adult: 1.35, baby: 1.2 };
/** The mesh widens a turned face, which makes its elongation 1 too low at this yaw. */
const YAW_SCALE = 125;
/** An iris hardly grows, so a large one means a small face. Each unit counts as this much less elongation. */
const IRIS = { adultDiameter: 6.5, weight: 0.05 };

const [LEFT, RIGHT] = SIDES;

function createMeshSpace(landmarks) {
    const size = measureSpan(landmarks, FOREHEAD_TOP, CHIN) + measureSpan(landmarks, LEFT.tragus, RIGHT.tragus);
    return createFaceSpace({
        origin: getCentroid(selectPoints(landmarks, [FOREHEAD_TOP, CHIN, NOSE_TIP, LEFT.tragus, RIGHT.tragus])),
        down: getDirection(landmarks[FOREHEAD_TOP], landmarks[CHIN]),
        scale: size / (FACE_HEIGHT + FACE_WIDTH),
    });
}

function estimateYouth(landmarks, yaw, { scale }) {
    const getSpan = (firstIndex, secondIndex) => measureSpan(landmarks, firstIndex, secondIndex) / scale;
    const jawDrop = getSpan(LIPS.innerUpper[LIP_MIDDLE], LIPS.innerLower[LIP_MIDDLE]) / 2;
    const irisDiameter = getMean(SIDES.map(({ iris }) => getSpan(iris[2], iris[4])));
    const elongation =
        getSpan(NOSE_ROOT, PHILTRUM_TOP) / getSpan(LEFT.eyeCorner, RIGHT.eyeCorner) +
        (getSpan(NOSE_ROOT, CHIN) - jawDrop) / getSpan(LEFT.tragus, RIGHT.tragus) +
        (yaw / YAW_SCALE) ** 2;
    return getRamp(elongation - IRIS.weight * (irisDiameter - IRIS.adultDiameter), ELONGATION.adult, ELONGATION.baby);
}

export function readMeshPose({ landmarks: pictureLandmarks, yaw }) {
    const space = createMeshSpace(pictureLandmarks);
    const landmarks = pictureLandmarks.map((point) => {
        const { x, y } = space.fromPicture(point);
        return { x, y, z: point.z / space.scale };
    });
    const [, { direction, eyeCorner }] = orderSides(yaw);
    // The mesh underrates the yaw of a profile, whose nose stands out beyond the far eye.
    const isProfile =
        Math.abs(yaw) > MIN_PROFILE_YAW || direction * (landmarks[NOSE_TIP].x - landmarks[eyeCorner].x) > 1;
    return {
        space,
        landmarks,
        yaw,
        profileDirection: isProfile ? direction : 0,
        youth: estimateYouth(pictureLandmarks, yaw, space),
    };
}

/**
 * Returns `{ space, landmarks, yaw, profileDirection, youth }`, or null if neither the mesh nor the template of a
 * profile fits. The `landmarks` are in face space. `yaw` is in degrees, positive when the nose points right, and
 * `profileDirection` is its sign on a profile and otherwise 0. `youth` runs from 0 for an adult to 1 for a baby.
 */
export function estimatePose(picture, detectedFace, renderer) {
    const pose =
        detectedFace.presenceLogit > 0
            ? readMeshPose(detectedFace)
            : { profileDirection: getProfileDirection(detectedFace.keypoints), youth: 0 };
    if (!pose.profileDirection) {
        return pose.landmarks ? pose : null;
    }
    const profilePose = estimateProfilePose(picture, detectedFace, pose.profileDirection, renderer);
    return profilePose && { ...pose, ...profilePose };
}
