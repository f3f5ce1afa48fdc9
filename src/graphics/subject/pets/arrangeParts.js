// A pet is `{ eyes, nose, center, size, angle }`. `eyes` holds the left and the right eye, or the one of a profile.
// `size` is the mean distance between those parts, and `angle` is the clockwise tilt of the head in degrees.
import { getDirection, getDistance, interpolatePoints } from '../../drawing/curves';

/** Evidence above this says no more, and must not make up for a missing part. */
const MAX_EVIDENCE = 3;
/** The evidence that a profile's hidden eye counts as, unless the subject's outline confirms the profile. */
const HIDDEN_EYE_EVIDENCE = -5;
const PROFILE_SIZE_PER_MUZZLE_LENGTH = 0.87;

// The mean and the standard deviation of each proportion. Lengths are in face sizes.
const PROPORTIONS = {
    tiltDegrees: [0, 18],
    eyeDistance: [1.15, 0.25],
    noseDepth: [0.68, 0.3],
    frontViewNoseOffset: [0, 0.3],
    sideViewNoseOffset: [0.5, 0.2],
    profileNoseDepth: [0.3, 0.35],
    centerOffset: [0, 0.17],
    logSizeRatio: [0, 0.25],
};

function getPenalty(measures) {
    return Object.entries(measures).reduce((penalty, [name, value]) => {
        const [mean, deviation] = PROPORTIONS[name];
        return penalty + 0.5 * ((value - mean) / deviation) ** 2;
    }, 0);
}

function arrangeBothEyes([leftEye, rightEye], nose, isSideView) {
    const eyeDistance = getDistance(leftEye, rightEye);
    const size = (eyeDistance + getDistance(leftEye, nose) + getDistance(rightEye, nose)) / 3;
    const axis = getDirection(leftEye, rightEye);
    const bridge = interpolatePoints(leftEye, rightEye, 0.5);
    const angle = (Math.atan2(axis.y, axis.x) * 180) / Math.PI;
    const [noseX, noseY] = [(nose.x - bridge.x) / size, (nose.y - bridge.y) / size];
    const penalty = getPenalty({
        tiltDegrees: angle,
        eyeDistance: eyeDistance / size,
        noseDepth: noseY * axis.x - noseX * axis.y,
        [isSideView ? 'sideViewNoseOffset' : 'frontViewNoseOffset']: Math.abs(noseX * axis.x + noseY * axis.y),
    });
    return { eyes: [leftEye, rightEye], nose, center: interpolatePoints(bridge, nose, 1 / 3), size, angle, penalty };
}

function arrangeProfile(eye, nose, isOnSubject) {
    const isNoseAtOutline = !isOnSubject(interpolatePoints(eye, nose, 1.35));
    const size = PROFILE_SIZE_PER_MUZZLE_LENGTH * getDistance(eye, nose);
    const penalty =
        getPenalty({ profileNoseDepth: (nose.y - eye.y) / size }) - (isNoseAtOutline ? 0 : HIDDEN_EYE_EVIDENCE);
    return { eyes: [eye], nose, center: interpolatePoints(eye, nose, 1 / 3), size, angle: 0, penalty };
}

/** Returns the likeliest pet that the peaks form near the `expected` center and size, with its `score`, or null. */
export function arrangeParts({ eyePeaks, nosePeaks, isSideView, isOnSubject }, expected) {
    const arrangements = nosePeaks.flatMap((nose) =>
        eyePeaks.flatMap((eye) => [
            ...(isSideView ? [arrangeProfile(eye, nose, isOnSubject)] : []),
            ...eyePeaks
                .filter(({ x }) => x > eye.x)
                .map((rightEye) => arrangeBothEyes([eye, rightEye], nose, isSideView)),
        ]),
    );

    let bestPet = null;
    for (const { penalty, ...pet } of arrangements) {
        const evidence = [...pet.eyes, pet.nose].reduce((sum, part) => sum + Math.min(part.evidence, MAX_EVIDENCE), 0);
        const positionPenalty = getPenalty({
            centerOffset: getDistance(pet.center, expected.center) / expected.size,
            logSizeRatio: Math.log(pet.size / expected.size),
        });
        const score = evidence - penalty - positionPenalty;
        if (score > (bestPet?.score ?? -Infinity)) {
            bestPet = { ...pet, score };
        }
    }
    return bestPet;
}
