// A head is `{ eyes, nose, center, size, angle }`. `eyes` holds the left and the right eye, or the one of a profile.
// `size` is the mean distance between those parts, and `angle` is the clockwise tilt of the head in degrees.
import { getMean } from '../../../utilities/math/series';
import { getDirection, getDistance, interpolatePoints } from '../../drawing/curves';
import { getCentroid } from '../../drawing/shapes';

const PROFILE_SIZE_PER_MUZZLE_LENGTH = 0.87;
export const TILT_PENALTY_PER_DEGREE = 0.04;

// The mean and the standard deviation of each proportion. Lengths are in face sizes.
const EYE_DISTANCE = [1.15, 0.28];
const NOSE_DEPTH = [0.65, 0.35];
const NOSE_OFFSET = [0, 0.5];
const PROFILE_NOSE_DEPTH = [0.4, 0.55];

export const getPenalty = (value, [mean, deviation]) => 0.5 * ((value - mean) / deviation) ** 2;

function arrangeBothEyes(eyes, nose) {
    const eyeDistance = getDistance(...eyes);
    const axis = getDirection(...eyes);
    const bridge = getCentroid(eyes);
    const angle = (Math.atan2(axis.y, axis.x) * 180) / Math.PI;
    const tiltPenalty = TILT_PENALTY_PER_DEGREE * Math.abs(angle);
    if (!nose) {
        return { eyes, nose, center: bridge, size: eyeDistance, angle, penalty: tiltPenalty };
    }
    const size = getMean([eyeDistance, ...eyes.map((eye) => getDistance(eye, nose))]);
    const noseX = (nose.x - bridge.x) / size;
    const noseY = (nose.y - bridge.y) / size;
    const penalty =
        tiltPenalty +
        getPenalty(eyeDistance / size, EYE_DISTANCE) +
        getPenalty(noseY * axis.x - noseX * axis.y, NOSE_DEPTH) +
        getPenalty(noseX * axis.x + noseY * axis.y, NOSE_OFFSET);
    return { eyes, nose, center: interpolatePoints(bridge, nose, 1 / 3), size, angle, penalty };
}

function arrangeProfile(eye, nose) {
    const size = PROFILE_SIZE_PER_MUZZLE_LENGTH * getDistance(eye, nose);
    const penalty = getPenalty((nose.y - eye.y) / size, PROFILE_NOSE_DEPTH);
    return { eyes: [eye], nose, center: interpolatePoints(eye, nose, 1 / 3), size, angle: 0, penalty };
}

/** Returns the head of these parts, with the `penalty` for its proportions. `nose` may be null. */
export function arrangeParts(eyes, nose, estimateSize) {
    if (eyes.length === 2) {
        return arrangeBothEyes(eyes, nose);
    }
    const [eye] = eyes;
    return nose
        ? arrangeProfile(eye, nose)
        : { eyes, nose, center: eye, size: estimateSize(eye), angle: 0, penalty: 0 };
}
