import { indexRegion } from '../../drawing/clipRegion';
import { getDirection, getDistance } from '../../drawing/curves';
import { compareMaterials } from '../outlines/materials';
import { sampleColor } from '../workingPixels';
import { getLineLength, getMeanSalience, getSidePoints, getTangent } from './line';
import { sampleSalience } from './lineMap';

/** Beyond this length, a line is no more likely to be real. */
const CONVINCING_LENGTH = 160;
/** No slider value draws a line below this score. */
const MIN_SCORE = 0.8;
/** The turning to and fro, in radians per pixel, that halves the weight of a line within one material. */
const HALVING_WOBBLE = 0.025;
const BACKGROUND_WEIGHT = 1;

/** High for a line that is salient and long. A faint line of CONVINCING_LENGTH scores 1. */
export function scoreLine(line) {
    return 2 * getMeanSalience(line) * Math.min(1, getLineLength(line) / CONVINCING_LENGTH) ** 0.5;
}

/** A seam or a fold turns one way, whereas the edge of a patch of light meanders. */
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

/** Returns the mean of `measure(index)` over three points of `line`. */
function sampleLine(line, measure) {
    const { length } = line;
    return (measure(length >> 2) + measure(length >> 1) + measure((3 * length) >> 2)) / 3;
}

const getPriority = ({ score, isCoarse }) => score * (isCoarse ? 0.7 : 1);

/** Returns the candidates for the page: traced lines with a `score`, and a `weight` (0-1) for what lies around them. */
export function weighLines(results) {
    const { picture, silhouette, tracedLines, hair, coarseMap, fineMap } = results;
    const scale = picture.width / fineMap.width;
    const subject = picture.hasBackground ? indexRegion(silhouette ?? []) : null;
    const isBackground = ({ x, y }) => subject && !subject.containsPoint({ x: x * scale, y: y * scale });

    function getWeight(line, isCoarse, gain) {
        const difference = sampleLine(line, (index) => {
            const [left, right] = getSidePoints(line, index, 5);
            return Math.min(1, compareMaterials(sampleColor(results, left), sampleColor(results, right)));
        });
        const lineMap = isCoarse ? coarseMap : fineMap;
        const mapScale = lineMap.width / fineMap.width;
        const sums = [0, 0];
        let count = 0;
        for (let index = 1; index < line.length; index += Math.ceil(line.length / 10)) {
            const tangent = getTangent(line, index);
            getSidePoints(line, index, (5 + ((count * 3) % 10)) / Math.sqrt(mapScale)).forEach(({ x, y }, side) => {
                sums[side] += sampleSalience(lineMap, x * mapScale, y * mapScale, tangent.x, tangent.y);
            });
            count += 1;
        }
        const ratio = (gain * (0.75 * Math.min(...sums) + 0.25 * Math.max(...sums))) / count / getMeanSalience(line);
        const wobble = ((1 - difference) * measureWobble(line)) / HALVING_WOBBLE;
        const hairShare = sampleLine(line, (index) => getSidePoints(line, index, 9).every(hair.containsPoint));
        const weight =
            (1 - 0.7 * hairShare) / (1 + ((ratio * (1 - 0.5 * difference)) / 0.36) ** 3) / (1 + wobble * wobble);
        const middle = line[line.length >> 1];
        let petWeight = results.petHeads.length ? 0.72 : results.coat ? 0.85 : 1;
        for (const head of results.petHeads) {
            const distance = getDistance(head, middle) / head.size;
            const around = sampleLine(line, (index) => {
                const o = getDirection(head, line[index]),
                    t = getTangent(line, index);
                return (o.x * t.y - o.y * t.x) ** 2;
            });
            petWeight = distance < 0.75 ? 0.5 : distance < 2 ? 0.5 + 0.65 * around : petWeight;
        }
        return (
            (petWeight + difference * Math.max(0, 1 - petWeight)) *
            (isBackground(line[line.length >> 1]) ? BACKGROUND_WEIGHT * weight : weight)
        );
    }

    return tracedLines
        .map(({ line, isCoarse, gain }) => ({ line, isCoarse, gain, score: scoreLine(line) }))
        .filter(({ score }) => score > MIN_SCORE)
        .map(({ line, isCoarse, score, gain }) => ({ line, isCoarse, score, weight: getWeight(line, isCoarse, gain) }))
        .sort((first, second) => getPriority(second) - getPriority(first));
}
