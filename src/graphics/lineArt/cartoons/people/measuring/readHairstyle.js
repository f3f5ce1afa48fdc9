import { clamp } from '../../../../../utilities/clamp';
import { getMean } from '../../../../../utilities/math/series';
import { isBaby, isChild } from '../../../../subject/classes/classifyFaces';

/** A photo must suggest a girl this strongly before a ponytail that it does not show is drawn. */
const MIN_TIED_FEMININITY = 0.9;
/** From this, short hair gets a cut that suits both a girl and a boy. */
const MIN_NEUTRAL_FEMININITY = -1.2;
/** The segmenter often misses the hair around a smaller face. */
const MIN_BALD_PIXEL_COUNT = 45;

/** Curls have distinct fibers that agree on no direction. So has noise, so a small head needs volume too. */
function hasCurls({ hair: { amplitude, coherence, deepArea }, head, pixelCount }) {
    const isBushy = deepArea > 105 && coherence < 0.215 && amplitude > 0.34 && !head.profileDirection;
    return isBushy || (pixelCount > 80 && deepArea > 45 && coherence < 0.165 && amplitude > 0.45);
}

const hasWaves = ({ amplitude, coherence, deepArea }) =>
    deepArea > 20 && coherence < 0.3 && amplitude > Math.max(0.3, 1.45 * coherence);

function readCurls(person) {
    const { top, bottom, sideAreas } = person.hair;
    return {
        cut: 'curly',
        hairline: 'curls',
        height: clamp(-top - 20, 78, isChild(person) ? 84 : 104),
        width: Math.min(62 + getMean(sideAreas) / 3, isChild(person) ? 66 : 80) + (bottom > 30 ? 8 : 0),
        length: bottom > 65 ? 95 : bottom > 25 ? 40 : 4,
    };
}

function chooseLongHairline({ fringe: [left, middle, right] }, isTied) {
    if (middle > 2) {
        return Math.abs(left - right) > 10 ? 'sweep' : 'bangs';
    }
    if (Math.abs(left - right) > 3) {
        return 'sideParting';
    }
    return isTied && Math.max(left, right) < middle + 3 ? 'pulledBack' : 'centerParting';
}

function chooseTie(person) {
    const { sideAreas, lowArea, coherence, amplitude } = person.hair;
    if (Math.min(...sideAreas) > 2 && isChild(person)) {
        return coherence < 0.18 && amplitude > 0.3 ? 'puffs' : 'pigtails';
    }
    return lowArea > 5 ? 'ponytail' : isChild(person) ? 'shortPonytail' : 'bun';
}

function readShortHair(person) {
    const { hair, hat, head } = person;
    const { fringe, earCover } = hair;
    // A turned head shows more of its hair.
    const area = hair.area - 2 * Math.abs(head.skullX);
    const [left, middle, right] = fringe;
    const isBaldAdult = !isChild(person) && hair.area < 6 && person.pixelCount > MIN_BALD_PIXEL_COUNT;
    if (!hat && middle < -8 && (isBaby(person) ? area < 22 : isBaldAdult)) {
        return { cut: 'bald', hairline: 'bald' };
    }
    if (!isChild(person)) {
        return middle > 0
            ? { cut: 'neat', hairline: 'sweep' }
            : hair.deepArea < 3 + Math.abs(head.skullX) / 3 && area < 24
              ? { cut: 'cropped', hairline: 'high' }
              : { cut: 'neat', hairline: 'quiff' };
    }
    if (person.maturity < 0.41 && middle < -4 && area < 70) {
        return { cut: 'fine', hairline: 'wisps' };
    }
    if (person.femininity > MIN_NEUTRAL_FEMININITY) {
        return { cut: earCover > 0.3 ? 'shaggy' : 'smooth', hairline: 'sweep' };
    }
    if (area < 50 && middle + Math.max(...fringe) < -23 && !hat) {
        return { cut: 'cropped', hairline: 'high' };
    }
    return {
        cut: earCover > 0.3 ? 'shaggy' : 'tousled',
        hairline: Math.abs(left - right) > 7 ? 'sweep' : middle < -4 ? 'spikes' : 'tufts',
    };
}

function readCut(person) {
    const { hair, femininity, isFeminine, hat } = person;
    const { lowArea, bottom, earCover, sideAreas, area } = hair;
    const isFlying =
        area > 125 + 12 * Math.abs(person.head.skullX) &&
        femininity > -1 &&
        Math.max(...sideAreas) > 25 &&
        lowArea < 14;
    if (hasCurls(person)) {
        return readCurls(person);
    }
    if (earCover < 0.3 && Math.min(...hair.chestAreas) > 12 && hair.amplitude > 0.5) {
        return { cut: 'smooth', hairline: chooseLongHairline(hair, true), tie: 'braids' };
    }
    // The back of a turned head passes for hair over its ear, and shows all of a ponytail.
    const hangsLoose = person.head.profileDirection ? earCover > 0.4 && lowArea > 12 : earCover + lowArea / 36 > 0.62;
    if (isFlying || (hangsLoose && (isFeminine || (lowArea > 16 && (femininity > -0.8 || earCover > 0.8))))) {
        return {
            cut: 'loose',
            hairline: chooseLongHairline(hair, false),
            length: bottom < 58 && !isFlying ? 54 : clamp(bottom + 5, 84, isChild(person) ? 98 : 118),
            width: clamp(60 + getMean(sideAreas) / 3, 61, 68),
            isWavy: hasWaves(hair),
        };
    }
    if (
        lowArea > 5
            ? femininity > MIN_TIED_FEMININITY / 2
            : femininity > MIN_TIED_FEMININITY && person.maturity > (hat ? 0.7 : 0.3)
    ) {
        // Hair that is tied back lies flat.
        const isShort = !isChild(person) && lowArea < 3 && hair.fringe[1] > 2;
        return isShort
            ? { cut: 'shaggy', hairline: 'sweep' }
            : { cut: 'smooth', hairline: chooseLongHairline(hair, true), tie: chooseTie(person) };
    }
    return { ...readShortHair(person), ornament: femininity > MIN_TIED_FEMININITY && !hat ? 'bow' : null };
}

/**
 * Returns the hairstyle of a person: the `cut` of head/haircuts.js with its sizes, the `hairline`, the sign of the
 * `side` to which it is swept, and optionally a `tie` of head/tiedHair.js and an `ornament`.
 */
export function readHairstyle(person) {
    const { hair, head } = person;
    const style = readCut(person);
    const [left, , right] = hair.fringe;
    const bias = style.tie ? head.skullX + hair.sideAreas[1] - hair.sideAreas[0] : right - left - head.skullX;
    return {
        ornament: person.hasHeadband ? 'headband' : person.hasHairBow && !person.hat ? 'bow' : null,
        ...style,
        side: bias < 0 ? -1 : 1,
    };
}
