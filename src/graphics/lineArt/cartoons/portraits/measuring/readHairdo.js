import { clamp } from '../../../../../utilities/clamp';
import { createRange, findBest, getRamp, interpolateValues, smoothSeries } from '../../../../../utilities/math/series';
import { isBaby, isChild } from '../../../../subject/classes/classifyFaces';
import { SIDES } from '../../../featureKit/faceSpace';
import { avoidShoulders, MAX_BOB_LENGTH, MIDDLE_INDEX } from '../hair/hairdo';
import { CROWN_ANGLES } from '../hair/scalp';
import { chooseFront, hasHighCoils } from './chooseFront';

const MAX_THICKNESSES = { bald: 0, cropped: 4, underHat: 5, tied: 9, straight: 22, curly: 44 };
const NO_FALLS = [null, null];

/** Returns the `tie` of a hairdo. Hair that is tied 'behind' the head shows only as a flat, even hairline. */
function chooseTie({ falls, thicknesses, topThickness, drop, raggedness, texture }, person) {
    const { hairstyle, detectedFace, maturity } = person;
    const lengths = falls.map(({ length }) => length);
    if (!hairstyle.tie) {
        const hasEvenHairline =
            drop < 3 && raggedness < 1.3 && texture.area > 400 && texture.coherence > 0.33 && Math.max(...lengths) < 40;
        return hasEvenHairline && detectedFace.femininity > 0.5 && maturity > 0.35 && !person.hat ? 'behind' : null;
    }
    if (['pigtails', 'puffs', 'braids'].includes(hairstyle.tie) || (hairstyle.tie === 'bun' && topThickness > 34)) {
        return hairstyle.tie;
    }
    if (Math.min(...lengths) > 30 || (person.hair.earCover > 0.4 && Math.max(...lengths) > 40)) {
        return null;
    }
    const showsTail =
        Math.max(...lengths) > 50 ||
        thicknesses.some((thickness, index) => thickness > 28 && Math.abs(CROWN_ANGLES[index]) > 40);
    return showsTail ? 'shortPonytail' : 'behind';
}

function readFalls({ falls, earSides, sideThickness, fallThickness, drop }, person) {
    const { hairstyle, isFeminine, detectedFace } = person;
    // A girl's hair goes on below the photo's edge.
    const lengths = falls.map(({ length, isHidden }) =>
        isHidden && detectedFace.femininity > 0.65 ? length + 30 : length,
    );
    const maxLength = Math.max(...lengths);
    const hasThickLowFringe = sideThickness > 15 && drop > 24;
    const hidesEars = person.hair.earCover > 0.4 || hasThickLowFringe;
    // On a boy or a man whose ears show, a dark scarf or a neighbor passes for long hair.
    const isLoose =
        maxLength >= 40
            ? hidesEars || person.femininity > 0.5
            : maxLength >= 30 && hidesEars && (isFeminine || isChild(person));
    if (!isLoose || hairstyle.cut === 'bald') {
        return NO_FALLS;
    }
    return lengths.map((length, index) => ({
        length: avoidShoulders(clamp(maxLength + (isFeminine ? 8 : -8), 28, 108)) - (length < maxLength ? 3 : 0),
        flare: isFeminine ? clamp(fallThickness - sideThickness / 2, 0, 6) : -4,
        coversEar: hasThickLowFringe || !earSides.includes(SIDES[index]),
    }));
}

/** Flying hair and a dark background add to the mask, and a high or lopsided dome looks odd as lines. */
function limitThicknesses({ thicknesses }, front, maxThickness) {
    const limitedThicknesses = thicknesses.map((thickness, index) => {
        const evenThickness = Math.min(thickness, thicknesses[thicknesses.length - 1 - index] + 5);
        const lowness = getRamp(Math.abs(CROWN_ANGLES[index]), 30, 105);
        const share = front === 'curly' ? 0.75 : interpolateValues(0.6, 0.75, lowness);
        return Math.min(Math.max(share * evenThickness, 6 - 4 * lowness), maxThickness * (1 - 0.25 * lowness));
    });
    return smoothSeries(limitedThicknesses, 3);
}

/** Hair parts where its hairline is high and has a peak. */
function findParting({ smoothDrops: drops }) {
    const ratePeak = (index) =>
        (drops[index - 3] + drops[index + 3]) / 4 - drops[index] - Math.abs(index - MIDDLE_INDEX) / 2;
    return findBest(createRange(MIDDLE_INDEX - 3, MIDDLE_INDEX + 3), ratePeak).item;
}

/** Weight pulls the waves of long hair straight beside the face. */
const measureWaves = ({ straightness, coherence }, fall) =>
    4.5 * getRamp(straightness - (fall?.length > 100 ? 0.2 : 0), 0.3, 0.05) * getRamp(coherence, 0.6, 0.45);

function nameLength(fall, tie) {
    if (fall) {
        return fall.length < MAX_BOB_LENGTH ? 'bob' : 'long';
    }
    return tie ? 'tied' : 'short';
}

/**
 * Returns the hairdo of hair/hairdo.js for the `hair` of summarizeHair.js, which also has the `earSides` on which an
 * ear shows.
 */
export function readHairdo(hair, person) {
    const { drop, slant, texture, sideThickness } = hair;
    const tie = hair.isShaved && !person.hat ? null : chooseTie(hair, person);
    const falls = tie ? NO_FALLS : readFalls(hair, person);
    const length = nameLength(falls[0], tie);
    const front = chooseFront(hair, person, length);
    const maxThickness = MAX_THICKNESSES[person.hat ? 'underHat' : front] ?? MAX_THICKNESSES[tie ? 'tied' : 'straight'];
    const direction = slant < 0 ? -1 : 1;
    const isShortMasculineCut =
        length === 'short' && !isBaby(person) && person.femininity < (front === 'fringe' ? 0 : -1.5);
    return {
        front,
        thicknesses: limitThicknesses(hair, front, maxThickness),
        drops: front === 'parted' ? hair.drops : hair.smoothDrops.map((each) => Math.min(each, drop + 6)),
        partingIndex: front === 'parted' && !isShortMasculineCut ? findParting(hair) : MIDDLE_INDEX - 3 * direction,
        sweep: clamp(1.4 * slant + 0.25 * direction, -1, 1) * (0.6 + 0.4 * getRamp(drop, 0, 16)),
        lockDepth: clamp(6.5 + drop / 4 + sideThickness / 4, isBaby(person) ? 12 : 8, 16),
        tuftHeight:
            isShortMasculineCut || (length === 'bob' && person.detectedFace.femininity < 0.28)
                ? clamp(0.8 + sideThickness / 4, 1.8, 4.5)
                : 0,
        waveHeight: measureWaves(texture, falls[0]),
        curlWidth: texture.coherence < (front === 'cropped' ? 0.26 : 0.2) || hasHighCoils(hair, person) ? 10 : 19,
        falls,
        tie,
    };
}
