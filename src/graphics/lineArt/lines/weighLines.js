import { clamp } from '../../../utilities/clamp';
import { getDirection, getDistance } from '../../drawing/curves';
import { compareMaterials } from '../outlines/materials';
import { measureContrast, sampleColor } from '../workingPixels';
import { getLineLength, getMeanSalience, getSidePoints, getTangent } from './line';
import { sampleSalience } from './lineMap';

/** Beyond this length, a line is no more likely to be real. */
const CONVINCING_LENGTH = 160;
/** Lines below this score are noise at every threshold. */
const MIN_SCORE = 0.8;
/** The crowding and the wobble that each halve the weight of a line within one material. */
const HALVING_CROWDING = 0.36;
const HALVING_WOBBLE = 0.025;
/** The weights of a line by what it lies in. Hair and fur get strands instead, and a pet's face gets its features. */
const WEIGHTS = {
    background: 0.55,
    hair: 0.3,
    underChin: 0.3,
    finger: 1.15,
    fur: 0.85,
    petFace: 0.5,
    aroundPetFace: 1.15,
};
/** A pet's face of this size, in working pixels, has room for its stripes. */
const CLOSE_UP_HEAD_SIZE = 220;

/** High for a line that is salient and long. A faint line of CONVINCING_LENGTH scores 2. */
export function scoreLine(line) {
    return 2 * getMeanSalience(line) * Math.sqrt(Math.min(1, getLineLength(line) / CONVINCING_LENGTH));
}

/** Returns the mean of `measure(index)` over three points of `line`. */
function sampleLine({ length }, measure) {
    return (measure(length >> 2) + measure(length >> 1) + measure((3 * length) >> 2)) / 3;
}

/** The turning to and fro, in radians per pixel. A fold turns one way, whereas the edge of a patch of light meanders. */
function measureWobble(line) {
    let leftTurn = 0;
    let rightTurn = 0;
    for (let index = 6; index < line.length; index += 3) {
        const before = getDirection(line[index - 6], line[index - 3]);
        const after = getDirection(line[index - 3], line[index]);
        const turn = before.x * after.y - before.y * after.x;
        leftTurn += turn < 0 ? -turn : 0;
        rightTurn += turn > 0 ? turn : 0;
    }
    return Math.min(leftTurn, rightTurn) / getLineLength(line);
}

/** The mean salience of the parallel lines beside `line`, mostly on its emptier side. It is high in knitting and fur. */
function measureNeighbors(line, lineMap, scale) {
    let leftSum = 0;
    let rightSum = 0;
    let count = 0;
    for (let index = 1; index < line.length; index += Math.ceil(line.length / 10), count += 1) {
        const x = line[index].x * scale;
        const y = line[index].y * scale;
        const tangent = getTangent(line, index);
        // The distance varies, so that no spacing of stripes escapes.
        const distance = (5 + ((3 * count) % 10)) * Math.sqrt(scale);
        leftSum += sampleSalience(lineMap, x + distance * tangent.y, y - distance * tangent.x, tangent.x, tangent.y);
        rightSum += sampleSalience(lineMap, x - distance * tangent.y, y + distance * tangent.x, tangent.x, tangent.y);
    }
    return (0.75 * Math.min(leftSum, rightSum) + 0.25 * Math.max(leftSum, rightSum)) / count;
}

/** Lines that run around a pet's face are its ears, cheeks and chin. */
function getFurWeight(line, { coat, petHeads }) {
    const middle = line[line.length >> 1];
    const head = petHeads.find((other) => getDistance(other, middle) < 2 * other.size);
    if (!head) {
        return coat ? WEIGHTS.fur : 1;
    }
    const faceWeight = clamp(head.size / CLOSE_UP_HEAD_SIZE, WEIGHTS.petFace, WEIGHTS.aroundPetFace);
    if (getDistance(head, middle) < 0.85 * head.size) {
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

function getWeight({ line, isCoarse }, results) {
    const { hair, salienceGain, isOnSubject, size } = results;
    const lineMap = isCoarse ? results.coarseMap : results.fineMap;
    // A line between two materials is real, whatever surrounds it.
    const doubt = 1 - sampleLine(line, (index) => measureContrast(results, line, index));
    const crowding =
        (salienceGain * measureNeighbors(line, lineMap, lineMap.width / size.width)) / getMeanSalience(line);
    const hairShare =
        hair.cells.length && sampleLine(line, (index) => getSidePoints(line, index, 8).every(hair.containsPoint));
    const skinWeight =
        hair.heads.length > 0 && !hairShare && doubt > 0.5 ? getSkinWeight({ line, isCoarse }, results) : null;
    if (skinWeight && isOnSubject(line[0])) {
        return skinWeight;
    }
    const furWeight = getFurWeight(line, results);
    return (
        ((isOnSubject(line[line.length >> 1]) ? 1 : WEIGHTS.background) *
            (1 - hairShare * (1 - WEIGHTS.hair)) *
            Math.max(furWeight, 1 - doubt * (1 - furWeight))) /
        (1 + ((crowding * (1 + doubt)) / 2 / HALVING_CROWDING) ** 3) /
        (1 + ((measureWobble(line) * doubt) / HALVING_WOBBLE) ** 2)
    );
}

/** Of two lines on one edge, the fine one is more exact, so a coarse one goes first only if it is much more complete. */
const getPriority = ({ score, isCoarse }) => (isCoarse ? 0.7 * score : score);

/** Returns the candidates for the page, best first: traced lines with a `score`, and a `weight` for their context. */
export function weighLines(results) {
    return results.tracedLines
        .map(({ line, isCoarse }) => ({ line, isCoarse, score: scoreLine(line) }))
        .filter(({ score }) => score > MIN_SCORE)
        .map((candidate) => Object.assign(candidate, { weight: getWeight(candidate, results) }))
        .sort((first, second) => getPriority(second) - getPriority(first));
}
