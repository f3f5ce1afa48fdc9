import { createRange, findBest, getMean } from '../../../../utilities/math/series';
import { interpolatePoints } from '../../../drawing/curves';
import { SIDES } from '../../featureKit/faceSpace';
import { hasSkirt } from '../body/legs';
import { isAsleep, isBaby, isChild, showsKnee } from './measurePerson';
import { measureReach } from './photoReaders';
import { readTop } from './readTop';

/** In radii of an upper arm. Two legs in trousers are narrower than the first, and a coat or a seat than the second. */
const MIN_SKIRT_WIDTHS = { likely: 9.8, certain: 15 };
const GARMENT_PROBABILITIES = { likely: 0.4, certain: 0.6 };
/** The skin at this `height` above its lowest point. */
const COLLAR_GAP = { height: 20, maxWidth: 32 };

/** A hidden arm shows no skin, so the barer of `arms` counts. `boneIndex` is 0 for the upper arm. */
function hasBareBone(arms, boneIndex, isSkin) {
    const isBare = ([start, end]) => [0.1, 0.25, 0.4].every((share) => isSkin(interpolatePoints(start, end, share)));
    return arms.some((joints) => isBare(joints.slice(boneIndex)));
}

function hasBareKnee({ legs, isSkin }) {
    const listPoints = ([hip, knee, ankle]) => [
        ...[0.6, 0.8].map((share) => interpolatePoints(hip, knee, share)),
        ...[0, 0.2, 0.4, 0.6].map((share) => interpolatePoints(knee, ankle, share)),
    ];
    return legs.some((leg) => listPoints(leg).filter(isSkin).length > 1);
}

/** The skin inside an open collar ends in a point. */
function hasOpenCollar({ isSkin, isCloth }) {
    const measureSkin = (y) => 4 * createRange(-40, 40, 4).filter((x) => isSkin({ x, y })).length;
    const tipY = createRange(-56, 50, 4).find((y) => measureSkin(y) === 0 && measureSkin(y - 4) > 0);
    if (tipY === undefined) {
        return false;
    }
    const width = measureSkin(tipY - COLLAR_GAP.height);
    return (
        width > measureSkin(tipY - 8) && width <= COLLAR_GAP.maxWidth && isCloth({ x: 0, y: tipY + COLLAR_GAP.height })
    );
}

/** Returns 'skirt', 'gown' for one that reaches the shins, or null. */
function findSkirt({ legs, torsoLength, radius, portrait, isTouching, isOnSubject, isSkin }) {
    const isCovered = (point) => isOnSubject(point) && !isSkin(point);
    const measureWidth = (y) =>
        2 * getMean(SIDES.map((side) => measureReach(isCovered, { x: 0, y }, { x: side, y: 0 }, 0.62 * y)));
    const maxY = Math.max(...legs.map(([, , ankle]) => (ankle.isVisible ? ankle.y : 2 * torsoLength))) - radius;
    const rows = createRange(torsoLength + radius, maxY, radius / 2).map((y) => ({
        y,
        width: measureWidth(y) / radius,
    }));
    const endIndex = rows.findIndex(({ width }) => width < 0.6 * MIN_SKIRT_WIDTHS.likely);
    const { item: hem, score: width } = findBest(endIndex < 0 ? rows : rows.slice(0, endIndex), (row) => row.width);
    const isSeated = legs.some(([hip, knee]) => knee.y - hip.y < Math.max(Math.abs(knee.x - hip.x), 2.5 * radius));
    // Trousers are widest at the hips.
    const isLikely = !isSeated && (portrait.hair?.isLong || hem?.y > 1.55 * torsoLength);
    // The legs of a neighbor would pass for a skirt.
    if (isTouching.includes(true) || width < MIN_SKIRT_WIDTHS[isLikely ? 'likely' : 'certain']) {
        return null;
    }
    return hem.y > 1.9 * torsoLength ? 'gown' : 'skirt';
}

function readLegwear(person, { pattern, isOnePiece }, isSleeveless) {
    const { portrait, garments } = person;
    const isSummerDress = isSleeveless && (isOnePiece || (portrait.hair?.isLong && pattern !== 'plain'));
    const isDress =
        garments.dress > GARMENT_PROBABILITIES.certain ||
        ((portrait.hair?.isLong || isBaby(person)) && (garments.dress > GARMENT_PROBABILITIES.likely || isSummerDress));
    const hasBareLegs = hasBareKnee(person) || (isSleeveless && isChild(person) && !showsKnee(person));
    if (isDress) {
        return findSkirt(person) ?? (isChild(person) || hasBareLegs ? 'skirt' : 'gown');
    }
    return findSkirt(person) ?? (hasBareLegs ? 'shorts' : 'trousers');
}

function readClothes(person) {
    const { arms, portrait, garments, isSkin, isGuessed } = person;
    const top = readTop(person);
    const { outerwear } = top;
    const isLikely = (name) => garments[name] > GARMENT_PROBABILITIES.likely;
    const isTailored = isLikely('jacket') && !isChild(person);
    if (isTailored) {
        return {
            sleeves: 'long',
            legwear: 'trousers',
            outerwear: 'jacket',
            collar: 'pointed',
            pattern: 'plain',
            hasBowTie: isLikely('bowTie'),
        };
    }
    // A child without a shirt is drawn with one.
    const isSleeveless = hasBareBone(arms, 0, isSkin) && !isGuessed;
    const legwear = readLegwear(person, top, isSleeveless);
    const isDress = hasSkirt({ legwear });
    // The print of a dress covers all of it.
    const pattern = isDress && top.isOnePiece && ['star', 'heart'].includes(top.pattern) ? 'dots' : top.pattern;
    if (isSleeveless) {
        return { sleeves: 'none', legwear, outerwear: null, collar: 'none', pattern };
    }
    const sleeves = hasBareBone(arms, 1, isSkin) ? 'short' : 'long';
    const hasShirtCollar =
        outerwear === 'jacket' || (hasOpenCollar(person) && !portrait.hair?.isLong && pattern !== 'stripes');
    return {
        sleeves,
        legwear,
        // With short sleeves, only the collar is of another color.
        outerwear: outerwear === 'jacket' && sleeves === 'short' ? null : outerwear,
        collar: hasShirtCollar ? 'pointed' : isDress ? 'round' : 'band',
        pattern,
    };
}

function hasClothBesideHair({ portrait, space, isCloth }) {
    const isCovered = (x, y) => isCloth(space.fromPicture(portrait.space.toPicture({ x, y })));
    return [-90, -75, 75, 90].some((x) => [-10, 15, 40].every((y) => isCovered(x, y)));
}

function chooseHatKind(person, { sleeves }) {
    const { brimSideCount } = person.hat;
    // From the front, only the season tells a cap from a woolen hat.
    if (isAsleep(person) || (brimSideCount === 0 && sleeves === 'long')) {
        return 'beanie';
    }
    return brimSideCount === 2 ? 'sunHat' : 'cap';
}

/**
 * Returns what a person of measurePerson.js wears:
 * - `sleeves`: 'none', 'short' or 'long'
 * - `legwear`: 'shorts', 'trousers', 'skirt' or 'gown'
 * - `outerwear`: 'jacket', 'bib' or null
 * - `collar`: 'none', 'band', 'round' or 'pointed', and whether it `hasBowTie`
 * - `pattern`: 'plain', 'stripes', 'dots', or 'star' or 'heart' for a print on the chest
 * - `hat`: its `edgeY` and its `kind`, 'beanie', 'cap' or 'sunHat', or null
 * - `hasBridalVeil`
 */
export function readOutfit(person) {
    const clothes = readClothes(person);
    const hasBridalVeil = clothes.legwear === 'gown' && hasClothBesideHair(person);
    return {
        ...clothes,
        hasBridalVeil,
        hat: person.hat && { edgeY: person.hat.edgeY, kind: chooseHatKind(person, clothes) },
    };
}
