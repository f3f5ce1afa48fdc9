import { createRange, getMean, getRamp } from '../../../../../utilities/math/series';
import { isChild } from '../../../../subject/classes/classifyFaces';

/** From the `femininity` of a face to log odds. */
const FACE_ODDS = { child: { slope: 6, midpoint: 0.74 }, adult: { slope: 10, midpoint: 0.42 } };

export const isPink = ({ redness, yellowness }) => redness > Math.max(16, 4 * yellowness);

/**
 * Returns the log odds that a person looks like a girl or a woman. A child's face alone often tells little, and hair
 * that is tied back hardly shows from the front.
 */
export function rateFemininity(person) {
    const { detectedFace, head, hair, garments, torsoLength, isCloth, getColor } = person;
    const chestPoints = createRange(10, 0.8 * torsoLength, 20).flatMap((y) =>
        [-40, -20, 0, 20, 40].map((x) => ({ x, y })),
    );
    const pinkShare = getMean(chestPoints.filter(isCloth).map((point) => isPink(getColor(point)))) || 0;
    // A hidden face tells nothing, so the hair and the clothes must suggest a girl or a woman.
    const { slope, midpoint } = FACE_ODDS[isChild(person) || detectedFace.isGuessed ? 'child' : 'adult'];
    return (
        slope * (detectedFace.femininity - midpoint) -
        3 * getRamp(detectedFace.femininity, 0.2, 0.04) * getRamp(person.pixelCount, 50, 110) +
        3 * Math.max(getRamp(hair.lowArea - (head.profileDirection ? 8 : 0), 1, 14), person.hasHairBow) +
        3 * getRamp(pinkShare, 0.08, 0.3) +
        2.5 * getRamp(Math.sqrt(garments.dress ?? 0), 0.05, 0.4)
    );
}
