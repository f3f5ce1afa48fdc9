// A segment is a `line` between two junctions. Its `evidence` is the sum of its salience over its `length`, and its
// `chainScore` rates the whole line that it was cut from.
import { sumValues } from '../../../utilities/math/series';
import {
    getLineLength,
    getMeanPrecision,
    getMeanSalience,
    listEnds,
    measureTurning,
    POINT_SPACING,
    rateLine,
} from '../lines/line';
import { linkLines } from '../lines/linkLines';
import { isObject } from '../subjectKind';
import { sampleBoundary } from '../workingPixels';
import { mergeRegions } from './mergeRegions';

/** The evidence that a line loses for each radian that it turns, since a wrong line looks worse if it meanders. */
const TURN_COST = 6.5;
/**
 * What a line with a free end needs: a length in working pixels, and a multiple of the usual score. A fold or a limb
 * can fade into a body, whereas the parts of an object are closed.
 */
const SPUR_LIMITS = { body: { length: 24, scoreFactor: 1 }, object: { length: 100, scoreFactor: 1.5 } };

function createSegment(line, results) {
    let salienceSum = 0;
    for (let index = 1; index < line.length; index += 1) {
        const { salience, precision = 0, isGap } = line[index];
        const limit = isGap ? 0.7 * sampleBoundary(results, line[index]) - 0.15 : 1 + 0.4 * precision;
        salienceSum += salience < limit ? salience : limit;
    }
    const turnCost = TURN_COST * (1 - getMeanPrecision(line) / 2) * measureTurning(line);
    return { line, length: getLineLength(line), evidence: POINT_SPACING * salienceSum - turnCost, weight: 1 };
}

function rateSegments(segments) {
    const length = sumValues(segments.map((segment) => segment.length));
    return rateLine(sumValues(segments.map(({ weight, evidence }) => weight * evidence)) / length, length);
}

/** A clear line stays whole, even where a sliver beside it was merged across it. */
function selectLines(chain, minScore) {
    const isClear = rateSegments(chain) > 1.1 * minScore;
    function isKept(segment) {
        const { isBorder, isDouble, length, evidence } = segment;
        return (
            !isDouble &&
            (isBorder || (isClear && evidence > 0.8 * minScore * length) || rateSegments([segment]) > minScore)
        );
    }
    return chain.filter(isKept).map(({ line }) => line);
}

/** Returns a function that gives the number of lines that meet at an end of one of `lines`. */
export function createDegreeCounter(lines) {
    const counts = new Map();
    lines.flatMap(listEnds).forEach((point) => counts.set(point, (counts.get(point) ?? 0) + 1));
    return (point) => counts.get(point) + (point.isFixed ? 2 : 0);
}

/** Takes back the extensions of `line` that no longer meet anything. */
function trimGaps(line, getDegree) {
    const [isStartFree, isEndFree] = listEnds(line).map((point) => getDegree(point) === 1);
    const isTraced = isStartFree || isEndFree ? line.map(({ isGap }) => !isGap) : [];
    return line.slice(
        isStartFree ? isTraced.indexOf(true) : 0,
        isEndFree ? isTraced.lastIndexOf(true) + 1 : line.length,
    );
}

/** Drops the short or faint runs of `lines` that lead from a junction to a free end. */
function removeSpurs(lines, size, minLength, minScore) {
    const getDegree = createDegreeCounter(lines);
    const getCost = ({ line, id }) => Number(getDegree(listEnds(line)[id & 1]) !== 2);
    const spurs = linkLines(lines, { size, maxGap: 0.01, getCost }).filter((run) => {
        const freeEndCount = listEnds(run).filter((point) => getDegree(point) === 1).length;
        const length = getLineLength(trimGaps(run, getDegree)) / freeEndCount;
        return freeEndCount > 0 && (length < minLength || rateLine(getMeanSalience(run), 2 * length) < minScore);
    });
    const spurPoints = new Set(spurs.flat());
    const keptLines = lines.filter((line) => !line.every((point) => spurPoints.has(point)));
    return keptLines.length < lines.length
        ? removeSpurs(keptLines, size, minLength, minScore)
        : lines.map((line) => trimGaps(line, getDegree)).filter((line) => line.length > 1);
}

/**
 * Returns those lines of closeGaps' `chains` that part two regions worth coloring, or are long and clear enough to end
 * inside one. `minScore` is the mean salience that a long line needs.
 */
export function selectSegments(chains, fixedLines, results, minScore) {
    const segmentChains = chains.map((chain) => {
        const segments = chain.map((line) => createSegment(line, results));
        const chainScore = rateSegments(segments);
        return segments.map((segment) => ({ ...segment, chainScore }));
    });
    mergeRegions(segmentChains.flat(), fixedLines, results, minScore);
    const lines = segmentChains.flatMap((chain) => selectLines(chain, minScore));
    const { length, scoreFactor } = isObject(results.subjectKind) ? SPUR_LIMITS.object : SPUR_LIMITS.body;
    return removeSpurs(lines, results.size, length, scoreFactor * minScore);
}
