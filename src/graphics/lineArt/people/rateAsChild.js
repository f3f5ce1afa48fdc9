import { findBest, getRamp } from '../../../utilities/math/series';
import { getDistance } from '../../drawing/curves';
import { getCenter } from '../../photo/rects';
import { measureSpan, NOSE_ROOT, PHILTRUM_TOP, SIDES } from '../faces/landmarks';

/** In degrees. The mesh of a head that is turned farther is too rough to measure. */
const MAX_YAW = 33;

/** Returns 0 for an adult, and 1 for a small child, whose nose and torso are short for the width of its face. */
export function rateAsChild(portrait, faces, torsoLength) {
    const getNearness = ({ bounds }) => -getDistance(getCenter(bounds), portrait.space.origin);
    const { bounds, landmarks, yaw } = findBest(faces, getNearness).item;
    if (Math.abs(yaw) > MAX_YAW) {
        return getRamp(torsoLength / bounds.width, 2.6, 1.8);
    }
    const faceWidth = measureSpan(landmarks, ...SIDES.map(({ tragus }) => tragus));
    return getRamp((12 * measureSpan(landmarks, NOSE_ROOT, PHILTRUM_TOP) + torsoLength) / faceWidth, 7, 6);
}
