import { createRange, findBest, getMean } from '../../../../../utilities/math/series';
import { interpolatePoints } from '../../../../drawing/curves';
import { movePoint } from '../../../../drawing/shapes';
import { isBaby, isChild } from '../../../../subject/classes/classifyFaces';
import { SIDES } from '../../../featureKit/faceSpace';
import { hasSkirt } from '../body/skirt';
import { showsKnee } from './measurePerson';
import { measureReach } from './photoReaders';
import { readHat } from './readHat';
import { readTop } from './readTop';

/** In radii of an upper arm. Two legs in trousers are narrower than the first, and a coat or a seat than the second. */
const MIN_SKIRT_WIDTHS = { likely: 9.8, certain: 15 };
const MIN_SKIRT_FEMININITY = 0.3;
const ROBE = { sleeves: 'long', legwear: 'gown', outerwear: null, pattern: 'plain', collar: 'band', hat: 'veil' };
/** The skin at this `height` above its lowest point. */
const COLLAR_GAP = { height: 20, maxWidth: 32 };

/** A hidden arm shows no skin, so the barer of `arms` counts. `boneIndex` is 0 for the upper arm. */
function hasBareBone(arms, boneIndex, isSkin) {
    const isBare = ([start, end]) => [0.1, 0.25, 0.4].every((share) => isSkin(interpolatePoints(start, end, share)));
    return arms.some((joints) => isBare(joints.slice(boneIndex)));
}

const showsElbow = ({ arms, isInPicture }) => arms.some(([, elbow]) => isInPicture(elbow));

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
function findSkirt({ legs, torsoLength, radius, isTouching, isOnSubject, isSkin }) {
    const isCovered = (point) => isOnSubject(point) && !isSkin(point);
    const measureWidth = (y) =>
        2 * getMean(SIDES.map((side) => measureReach(isCovered, { x: 0, y }, { x: side, y: 0 }, 0.62 * y)));
    const maxY = Math.max(...legs.map(([, , ankle]) => (ankle.isVisible ? ankle.y : 2 * torsoLength))) - radius;
    const rows = createRange(torsoLength + radius, maxY, radius).map((y) => ({
        y,
        width: measureWidth(y) / radius,
    }));
    const endIndex = rows.findIndex(({ width }) => width < 0.6 * MIN_SKIRT_WIDTHS.likely);
    const { item: hem, score: width } = findBest(endIndex < 0 ? rows : rows.slice(0, endIndex), (row) => row.width);
    const isSeated = legs.some(([hip, knee]) => knee.y - hip.y < Math.max(Math.abs(knee.x - hip.x), 2.5 * radius));
    // The legs of a neighbor would pass for a skirt.
    if (isTouching.includes(true) || width < MIN_SKIRT_WIDTHS[isSeated ? 'certain' : 'likely']) {
        return null;
    }
    return hem.y > 1.9 * torsoLength ? 'gown' : 'skirt';
}

function readLegwear(person, { pattern, isOnePiece }, isSleeveless) {
    const { garments, femininity } = person;
    const hasBareLegs = hasBareKnee(person) || (isSleeveless && isChild(person) && !showsKnee(person));
    const otherLegwear = hasBareLegs ? 'shorts' : 'trousers';
    if (femininity < MIN_SKIRT_FEMININITY) {
        return otherLegwear;
    }
    const isSummerDress = isSleeveless && (isOnePiece || pattern !== 'plain');
    const isDress = isSummerDress || garments.dress > (isOnePiece ? (isChild(person) ? 0.005 : 0.1) : 0.25);
    const skirt = garments.dress < 0.004 ? null : findSkirt(person);
    return skirt ?? (isDress ? (isChild(person) || hasBareLegs ? 'skirt' : 'gown') : otherLegwear);
}

/** The classifier knows some garments, and the colors of the `top` tell others. */
function readOuterwear(person, top, sleeves) {
    const { garments } = person;
    const isLong = sleeves === 'long';
    const isOpen = top.layering === 'open' && isLong;
    const isPinafore = person.isFeminine && top.isOnePiece && garments.bib > 0.1 + garments.dress;
    const conditions = {
        vest: top.hasLightSleeves && garments.jacket > 0.15,
        jacket: !isChild(person) && (garments.jacket + garments.coat > 0.4 || isOpen),
        coat: isLong && (garments.winter > 0.05 || garments.coat > 0.15 || (isOpen && showsKnee(person))),
        hoodie: (isLong || !showsElbow(person)) && garments.hoodie > 0.3,
        apron: top.layering === 'bib' && !isChild(person),
        overalls: (top.layering === 'bib' || isPinafore) && sleeves !== 'none' && !(garments.dress > 0.2),
    };
    return Object.keys(conditions).find((kind) => conditions[kind]) ?? null;
}

function readCollar(person, { outerwear, sleeves, pattern }, isDress) {
    const conditions = {
        bowTie: outerwear === 'jacket' && person.garments.bowTie > 0.4,
        hood: outerwear === 'coat' || outerwear === 'hoodie',
        none: sleeves === 'none',
        pointed:
            outerwear === 'jacket' ||
            outerwear === 'vest' ||
            (person.garments.jacket > 0.15 && !isChild(person)) ||
            (hasOpenCollar(person) && !person.isFeminine && pattern !== 'stripes'),
        round: isDress && isChild(person),
        band: true,
    };
    return Object.keys(conditions).find((kind) => conditions[kind]);
}

/** A boy's busy print is mostly plaid. That of a dress covers all of it, and only a child gets an emblem. */
function choosePattern(person, { pattern, isOnePiece }, isDress) {
    if ((pattern === 'flowers' || (pattern === 'dots' && !person.fabric)) && !person.isFeminine) {
        return isBaby(person) ? 'dots' : 'checks';
    }
    if (pattern !== 'star' && pattern !== 'heart') {
        return pattern;
    }
    return isDress && isOnePiece ? 'flowers' : isChild(person) ? pattern : 'plain';
}

/** For a close photo, whose pose is unsure. */
function hasBareShoulders({ head, space, isSkin, isCloth }) {
    const { origin, scale } = head.space;
    const listPoints = (columns, rows) =>
        rows.flatMap((y) =>
            columns.map((x) => space.fromPicture(movePoint(origin, (head.skullX + x) * scale, y * scale))),
        );
    const isBare = (points, minCount) =>
        points.filter(isSkin).length >= Math.max(minCount, 0.7 * points.filter(isCloth).length);
    // Raised hands pass for shoulders, but not for a low neckline.
    return (
        isBare(listPoints([-88, -76, -64, 64, 76, 88], createRange(75, 135, 10)), 3) &&
        isBare(listPoints([-15, 0, 15], [62, 70]), 0)
    );
}

/** A child without a shirt is drawn with one. */
function readSleeves(person) {
    const { arms, isSkin, isGuessed } = person;
    if (isGuessed || !showsElbow(person)) {
        return hasBareShoulders(person) ? 'none' : isChild(person) ? 'short' : 'long';
    }
    return hasBareBone(arms, 0, isSkin) ? 'none' : hasBareBone(arms, 1, isSkin) ? 'short' : 'long';
}

/**
 * Returns what a person of measurePerson.js wears:
 * - `sleeves`: 'none', 'short' or 'long'
 * - `legwear`: 'shorts', 'trousers', 'skirt' or 'gown'
 * - `pattern`: 'plain', 'stripes', 'checks', 'dots', 'flowers', or 'star' or 'heart' for a print on the chest
 * - `outerwear`, `collar` and `hat`: the kinds of body/outerwear.js, body/necklines.js and head/hats.js
 */
export function readOutfit(person) {
    const top = readTop(person);
    const outerwear = readOuterwear(person, top, readSleeves(person));
    const sleeves = outerwear === 'jacket' || outerwear === 'hoodie' ? 'long' : readSleeves(person);
    const legwear = outerwear
        ? hasBareKnee(person)
            ? 'shorts'
            : 'trousers'
        : readLegwear(person, top, sleeves === 'none');
    const isDress = hasSkirt({ legwear });
    const pattern = choosePattern(person, top, isDress);
    const clothes = { sleeves, legwear, outerwear, pattern };
    const hat = readHat(person, clothes);
    return hat === 'veil' ? ROBE : { ...clothes, collar: readCollar(person, clothes, isDress), hat };
}
