import { getRamp } from '../../../../utilities/math/series';
import { measureSpan, NOSE_ROOT, PHILTRUM_TOP, SIDES } from '../../faces/landmarks';

/** In degrees. The mesh of a head that is turned farther is too rough to measure. */
const MAX_YAW = 33;

/** Returns 0 for an adult, and 1 for a small child, whose nose and torso are short for the width of its face. */
export function rateAsChild({ bounds, landmarks, yaw }, torsoLength, isGuessed) {
    if (Math.abs(yaw) > MAX_YAW) {
        return isGuessed ? 0 : getRamp(torsoLength / bounds.width, 2.6, 1.8);
    }
    const faceWidth = measureSpan(landmarks, ...SIDES.map(({ tragus }) => tragus));
    return getRamp((12 * measureSpan(landmarks, NOSE_ROOT, PHILTRUM_TOP) + torsoLength) / faceWidth, 7, 6);
}
