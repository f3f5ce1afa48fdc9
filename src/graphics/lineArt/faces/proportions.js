import { getRamp } from '../../../utilities/math/series';
import { getDirection } from '../../drawing/curves';
import { getCentroid } from '../../drawing/shapes';
import { createFaceSpace } from '../featureKit/faceSpace';
import { CHIN, FOREHEAD_TOP, NOSE_ROOT, NOSE_TIP, PHILTRUM_TOP, SIDES } from './landmarks';

const FACE_HEIGHT = 100;
const FACE_WIDTH = 84;
/** Degrees of yaw from which the nose hides the far half of the face. */
export const MIN_PROFILE_YAW = 42;
/** The length of the nose over the span of the eyes, plus the length of the face below the eyes over its width. */
const ELONGATION = { adult: 1.33, baby: 1.2 };

const getDistance3d = (first, second) => Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);

/** The scale comes from distances in three dimensions, so it does not change as the head turns. */
export function createMeshSpace(landmarks) {
    const [top, chin] = [landmarks[FOREHEAD_TOP], landmarks[CHIN]];
    const [left, right] = SIDES.map(({ tragus }) => landmarks[tragus]);
    return createFaceSpace({
        origin: getCentroid([top, chin, landmarks[NOSE_TIP], left, right]),
        down: getDirection(top, chin),
        scale: (getDistance3d(top, chin) + getDistance3d(left, right)) / (FACE_HEIGHT + FACE_WIDTH),
    });
}

/** The mesh underrates the yaw of a profile, which is known by a nose that stands out beyond the far eye. */
export function correctYaw(yaw, landmarks) {
    const { direction, eyeCorner } = SIDES[yaw > 0 ? 1 : 0];
    const isProfile = direction * (landmarks[NOSE_TIP].x - landmarks[eyeCorner].x) > 1;
    return isProfile ? direction * Math.max(Math.abs(yaw), MIN_PROFILE_YAW) : yaw;
}

/** Returns 1 for the short, wide face of a baby, 0 for an adult's, and a share between them for a child's. */
export function estimateYouth(landmarks) {
    const measure = (first, second) => getDistance3d(landmarks[first], landmarks[second]);
    const [left, right] = SIDES;
    const elongation =
        measure(NOSE_ROOT, PHILTRUM_TOP) / measure(left.eyeCorner, right.eyeCorner) +
        measure(NOSE_ROOT, CHIN) / measure(left.tragus, right.tragus);
    return getRamp(elongation, ELONGATION.adult, ELONGATION.baby);
}
