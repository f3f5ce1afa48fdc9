// The face detector's keypoints are the two eyes, the nose, the mouth and the two ears.
import { findBest } from '../../utilities/math/series';
import { getDirection, getDistance } from '../drawing/curves';

/** Returns the clockwise tilt of a head. */
export function getRollDegrees([leftEye, rightEye, , mouth]) {
    return (Math.atan2(leftEye.x + rightEye.x - 2 * mouth.x, 2 * mouth.y - leftEye.y - rightEye.y) * 180) / Math.PI;
}

/** Returns the ear that a turned head shows. */
export const getNearEar = ([, , nose, , ...ears]) => findBest(ears, (ear) => getDistance(ear, nose)).item;

/**
 * Returns 1 for a profile that looks right when it is upright, -1 for one that looks left, and 0 for any other face.
 * Only in profile do both eyes lie between the nose and the near ear.
 */
export function getProfileDirection(keypoints) {
    const [leftEye, rightEye, nose, mouth] = keypoints;
    const forward = getDirection(getNearEar(keypoints), nose);
    if ([leftEye, rightEye].some(({ x, y }) => (x - nose.x) * forward.x + (y - nose.y) * forward.y > 0)) {
        return 0;
    }
    return (mouth.y - nose.y) * forward.x > (mouth.x - nose.x) * forward.y ? 1 : -1;
}
