import { indexRegion } from '../../drawing/clipRegion';
import { getDirection } from '../../drawing/curves';
import { compareMaterials } from '../outlines/materials';
import { sampleColor } from '../sampleMaps';
import { isAlongFibers } from '../strands/fibers';
import { getLineLength, getMeanSalience, getSidePoints, getTangent } from './line';

/** Beyond this length, a line is no more likely to be real. */
const CONVINCING_LENGTH = 160;
/** No slider value draws a line below this score. */
const MIN_SCORE = 0.3;
/** The share of its weight that a line loses within hair or fur, for which strands are drawn instead. */
const FIBER_DISCOUNT = 0.4;
/** The turning to and fro, in radians per pixel, that halves the weight of a line within one material. */
const HALVING_WOBBLE = 0.025;
const BACKGROUND_WEIGHT = 0.8;

/** High for a line that is salient and long. A faint line of CONVINCING_LENGTH scores 1. */
export function scoreLine(line) {
    return (2 * getMeanSalience(line) - 1) * Math.min(1, getLineLength(line) / CONVINCING_LENGTH) ** 0.5;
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

/** Returns the candidates for the page: traced lines with a `score`, and a `weight` (0-1) for what lies around them. */
export function weighLines(results) {
    const { picture, silhouette, tracedLines, hair, textureMap, fineMap } = results;
    const scale = picture.width / fineMap.width;
    const subject = picture.hasBackground ? indexRegion(silhouette ?? []) : null;
    const isBackground = ({ x, y }) => subject && !subject.containsPoint({ x: x * scale, y: y * scale });

    function getWeight(line) {
        const difference = sampleLine(line, (index) => {
            const [left, right] = getSidePoints(line, index, 5);
            return Math.min(1, compareMaterials(sampleColor(results, left), sampleColor(results, right)));
        });
        const fiberShare = sampleLine(line, (index) =>
            getSidePoints(line, index, 12).every(
                (point) =>
                    (results.hasFur || hair.containsPoint(point)) &&
                    isAlongFibers(textureMap, point, getTangent(line, index)),
            ),
        );
        const wobble = ((1 - difference) * measureWobble(line)) / HALVING_WOBBLE;
        const weight = (1 - FIBER_DISCOUNT * fiberShare * (1 - difference)) / (1 + wobble * wobble);
        return isBackground(line[line.length >> 1]) ? BACKGROUND_WEIGHT * weight : weight;
    }

    return tracedLines
        .map(({ line, isCoarse }) => ({ line, isCoarse, score: scoreLine(line) }))
        .filter(({ score }) => score > MIN_SCORE)
        .map(({ line, isCoarse, score }) => ({ line, isCoarse, score, weight: getWeight(line) }));
}
