import { isBaby, isChild } from '../../../../subject/classes/classifyFaces';

/** Curls agree on no direction. Neither does short or dark hair, so they need volume too. */
function hasCurls({ texture, sideThickness, drop }, person) {
    return (
        texture.area > 600 &&
        sideThickness >= (isBaby(person) || person.pixelCount < 100 ? 18 : 10) &&
        drop < 12 &&
        texture.coherence < Math.min(0.33, 0.205 + 0.004 * sideThickness)
    );
}

/** A buzz cut has no direction. */
function isCropped({ texture, sideThickness, drop, isShaved }, person) {
    const isThin = sideThickness <= (isChild(person) || drop >= 0 ? 4 : 14) && texture.area < 1200;
    return drop < 6 && isThin && ((isShaved && !isBaby(person)) || texture.coherence < 0.3);
}

/** Short coils and twists have the texture of a buzz cut, but stand high. */
export const hasHighCoils = (hair, person) =>
    isCropped(hair, person) && !hair.isShaved && hair.sideThickness > 6 && hair.topThickness > 26;

/**
 * Returns the `front` of a hairdo for the `hair` of summarizeHair.js. Its `length` is 'short', 'tied', 'bob' or 'long'.
 */
export function chooseFront(hair, person, length) {
    const { texture, sideThickness, topThickness, drop, minDrop, steepness, raggedness } = hair;
    const isShort = length === 'short';
    const isUncovered = isShort && !person.hat;
    const isCombedAside = !isBaby(person) && steepness < -0.1 && raggedness < 1.3 && texture.coherence > 0.38;
    const conditions = {
        bald: person.hairstyle.cut === 'bald' && (!isBaby(person) || (texture.area < 250 && drop < 5)),
        curly:
            (isUncovered && hasHighCoils(hair, person)) ||
            (hasCurls(hair, person) && length !== 'tied' && !(length === 'long' && texture.straightness > 0.15)),
        cropped: isUncovered && isCropped(hair, person),
        fringe: minDrop > 9 || (isShort && !isCombedAside && (isChild(person) || drop > -1)),
        pulledBack: (length === 'tied' || (isUncovered && person.femininity > -1.5)) && steepness > 0.15,
        brushedUp:
            isUncovered &&
            !isChild(person) &&
            !person.isFeminine &&
            steepness > 0.1 &&
            topThickness > sideThickness + 6,
        parted: true,
    };
    return Object.keys(conditions).find((front) => conditions[front]);
}
