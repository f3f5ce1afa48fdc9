import { clamp } from '../../../utilities/clamp';
import { containsPoint, getDirection, getDistance } from '../../drawing/curves';
import { compareMaterials } from '../outlines/materials';
import { isInFur, measureContrast, sampleColor } from '../workingPixels';
import { getLineLength, getMeanSalience, getSidePoints, getTangent } from './line';
import {
    measureGrain,
    measureMarkDepth,
    measureNeighbors,
    measureShadowShare,
    measureWobble,
    sampleLine,
} from './measureLine';

/** Beyond this length, a line is no more likely to be real. */
const SATURATION_LENGTH = 160;
/** Lines below this score are noise at every threshold. */
const MIN_SCORE = 0.95;
const SHORT_LENGTH = 60;
const MIN_CLEARANCE = 4.5;
/** Each of these halves the weight of a line. */
const HALVING_CLUTTER = 76;
const HALVING_CROWDING = 0.36;
const HALVING_WOBBLE = 0.025;
/** The weights of a line by what it lies in. Hair and fur get strands instead, and a pet's face gets its features. */
const WEIGHTS = {
    background: 0.7,
    shadow: 0.35,
    hair: 0.3,
    underChin: 0.3,
    finger: 1.15,
    fur: 0.85,
    petFace: 0.35,
    aroundPetFace: 1.15,
};
/** A pet's face of this size, in working pixels, has room for its stripes. */
const CLOSE_UP_HEAD_SIZE = 320;

/** High for a line that is salient and long. A faint line of SATURATION_LENGTH scores 2. */
export function scoreLine(line) {
    return 2 * getMeanSalience(line) * Math.sqrt(Math.min(1, getLineLength(line) / SATURATION_LENGTH));
}

/** Lines that run around a pet's face are its ears, cheeks and chin. */
function getFurWeight(line, { coat, petHeads }) {
    const middle = line[line.length >> 1];
    const head = petHeads.find((other) => getDistance(other, middle) < 2 * other.size);
    if (!head) {
        return coat ? WEIGHTS.fur : 1;
    }
    const faceWeight = clamp(head.size / CLOSE_UP_HEAD_SIZE, WEIGHTS.petFace, WEIGHTS.aroundPetFace);
    if (head.faceLine ? containsPoint([head.faceLine], middle) : getDistance(head, middle) < 0.85 * head.size) {
        return faceWeight;
    }
    const aroundShare = sampleLine(line, (index) => {
        const outward = getDirection(head, line[index]);
        const tangent = getTangent(line, index);
        return (outward.x * tangent.y - outward.y * tangent.x) ** 2;
    });
    return faceWeight + aroundShare * (WEIGHTS.aroundPetFace - faceWeight);
}

/** Within skin, a line under the chin is the chin's shadow, and a short, fine line elsewhere parts two fingers. */
function getSkinWeight({ line, isCoarse }, results) {
    const middle = line[line.length >> 1];
    const colors = getSidePoints(line, line.length >> 1, 3.5).map((point) => sampleColor(results, point));
    const heads = results.hair.heads.filter(
        ({ skin }) =>
            skin.redness > 8 &&
            colors.every((color) => color.redness > 0.6 * skin.redness && compareMaterials(color, skin) < 0.6),
    );
    if (heads.length === 0) {
        return null;
    }
    const isUnderChin = ({ x, y, size }) => getDistance({ x, y: y + 0.6 * size }, middle) < 0.33 * size;
    if (heads.some(isUnderChin)) {
        return WEIGHTS.underChin;
    }
    return !isCoarse &&
        heads.every((head) => getDistance(head, middle) > head.size) &&
        getLineLength(line) < 0.6 * heads[0].size
        ? WEIGHTS.finger
        : null;
}

/** Returns the factor by which hair, fur or the background around `line` makes it less worth drawing. */
function getSurroundingWeight(line, similarity, results) {
    const { hair, isOnSubject } = results;
    const hairShare =
        hair.cells.length && sampleLine(line, (index) => getSidePoints(line, index, 8).every(hair.containsPoint));
    const furWeight = getFurWeight(line, results);
    return (
        (isOnSubject(line[line.length >> 1]) ? 1 : WEIGHTS.background) *
        (1 - hairShare * (1 - WEIGHTS.hair)) *
        Math.max(furWeight, 1 - similarity * (1 - furWeight))
    );
}

/** Returns the factor by which `line` itself looks like a shadow, a stitch, a reflection or lettering. */
function getShapeWeight({ line, isCoarse }, similarity, results) {
    const lineMap = isCoarse ? results.coarseMap : results.fineMap;
    const neighborSalience = results.salienceGain * measureNeighbors(line, lineMap, lineMap.width / results.size.width);
    const crowding = ((1 + similarity) / 2) * (neighborSalience / getMeanSalience(line));
    const clutter = measureGrain(results, line) * Math.min(1, Math.sqrt(SHORT_LENGTH / getLineLength(line)));
    return (
        (1 - measureShadowShare(results, line) * (1 - WEIGHTS.shadow)) /
        (1 + (crowding / HALVING_CROWDING) ** 3) /
        (1 + ((similarity * measureWobble(line)) / HALVING_WOBBLE) ** 2) /
        (1 + (clutter / HALVING_CLUTTER) ** 6)
    );
}

/** A short, dark line on a smooth surface is an eye, a nostril or a mouth that no model found. */
function isMark({ line, isCoarse }, results) {
    const { faces, pets, silhouette } = results.picture;
    const mayHaveUnknownFace =
        faces.length + pets.length === 0 && !results.toyFace && (results.coat !== null || !silhouette);
    return (
        !isCoarse &&
        getLineLength(line) < SHORT_LENGTH &&
        getMeanSalience(line) > 1.7 &&
        mayHaveUnknownFace &&
        results.isOnSubject(line[0]) &&
        measureMarkDepth(results, line) > Math.max(30, 0.75 * measureGrain(results, line))
    );
}

function weighLine(tracedLine, results) {
    const { line, isCoarse } = tracedLine;
    // A line between two materials is real, whatever surrounds it.
    const similarity = 1 - sampleLine(line, (index) => measureContrast(results, line, index));
    const skinWeight = results.hair.heads.length > 0 && similarity > 0.5 ? getSkinWeight(tracedLine, results) : null;
    const fineClearance = skinWeight ? MIN_CLEARANCE : MIN_CLEARANCE * (1 + 0.8 * similarity);
    return {
        line,
        isCoarse,
        // In fur, only a change of color confirms an outline.
        outlineWeight: isInFur(results, line[line.length >> 1]) ? 1 - 0.7 * similarity : 1,
        isMark: isMark(tracedLine, results),
        score: scoreLine(line),
        weight:
            getSurroundingWeight(line, similarity, results) *
            (skinWeight ?? getShapeWeight(tracedLine, similarity, results)),
        clearance: isCoarse ? 2.4 * MIN_CLEARANCE : fineClearance,
    };
}

/**
 * Of two lines on one edge, the fine one is more exact, so a coarse one goes first only if it is much more complete.
 */
const getPriority = ({ score, isCoarse }) => (isCoarse ? 0.7 * score : score);

/**
 * Returns the candidates for the page, best first: traced lines with a `score`, a `weight` for their context, and the
 * `clearance` that they keep from other lines.
 */
export function weighLines(results) {
    return results.tracedLines
        .filter(({ line }) => scoreLine(line) > MIN_SCORE)
        .map((tracedLine) => weighLine(tracedLine, results))
        .sort((first, second) => getPriority(second) - getPriority(first));
}
