import { createRange, getMean, getRamp } from '../../../../../utilities/math/series';
import { isChild } from '../../../../subject/classes/classifyFaces';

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
    const faceOdds = isChild(person)
        ? 6 * (detectedFace.femininity - 0.74) + 1.5 * hair.earCover
        : 10 * (detectedFace.femininity - 0.42);
    return (
        faceOdds -
        3 * getRamp(detectedFace.femininity, 0.2, 0.04) * getRamp(person.pixelCount, 50, 110) +
        3 * Math.max(getRamp(hair.lowArea - (head.profileDirection ? 8 : 0), 1, 14), person.hasHairBow) +
        3 * getRamp(pinkShare, 0.08, 0.3) +
        2.5 * getRamp(Math.sqrt(garments.dress ?? 0), 0.05, 0.4)
    );
}
