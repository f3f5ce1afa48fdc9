// A segment is a `line` between two junctions. Its `evidence` is the sum of its salience over its `length`.
import { sumValues } from '../../../utilities/math/series';
import {
    getLineLength,
    getMeanPrecision,
    getScore,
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
const TURN_COSTS = { object: 17, other: 9 };
/**
 * What a line with a free end needs: a length in working pixels, and a multiple of the usual score. A fold or a limb
 * can fade into a body, whereas the parts of an object are closed.
 */
const SPUR_LIMITS = { body: { length: 24, scoreFactor: 0.85 }, object: { length: 160, scoreFactor: 1.3 } };

function createSegment(line, results) {
    let salienceSum = 0;
    for (let index = 1; index < line.length; index += 1) {
        const { salience, precision = 0, isGap } = line[index];
        const limit = isGap ? 0.7 * sampleBoundary(results, line[index]) - 0.15 : 1 + 0.4 * precision;
        salienceSum += salience < limit ? salience : limit;
    }
    const isLoneObject = isObject(results.subjectKind) && !results.picture.hasBackground;
    const turnCost = isLoneObject ? TURN_COSTS.object : TURN_COSTS.other;
    const penalty = turnCost * (1 - 0.75 * getMeanPrecision(line)) * measureTurning(line);
    const evidence = POINT_SPACING * salienceSum - penalty;
    return { line, length: getLineLength(line), evidence, weight: 1, isBorder: true };
}

function rateSegments(segments) {
    const length = sumValues(segments.map((segment) => segment.length));
    return rateLine(sumValues(segments.map(({ weight, evidence }) => weight * evidence)) / length, length);
}

/** A clear line stays whole, even where a sliver beside it was merged across it. */
function selectLines(chain, minScore) {
    const isClear = rateSegments(chain) > minScore;
    const isStrong = ({ weight, evidence, length }) => weight ** 0.6 * evidence > 0.8 * minScore * length;
    const isKept = (segment) => segment.isBorder || (isClear ? isStrong(segment) : rateSegments([segment]) > minScore);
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

/** Drops the short, faint or meandering runs of `lines` that lead from a junction to a free end. */
function removeSpurs(lines, results, minScore) {
    const { length, scoreFactor } = isObject(results.subjectKind) ? SPUR_LIMITS.object : SPUR_LIMITS.body;
    const getDegree = createDegreeCounter(lines);
    const getCost = ({ line, id }) => Number(getDegree(listEnds(line)[id & 1]) !== 2);
    const spurs = linkLines(lines, { size: results.size, maxGap: 0.01, getCost }).filter((run) => {
        const freeEndCount = listEnds(run).filter((point) => getDegree(point) === 1).length;
        const spur = trimGaps(run, getDegree);
        const minLength = Math.max(freeEndCount * length, 40 * measureTurning(spur));
        return freeEndCount > 0 && (getLineLength(spur) < minLength || getScore(spur) < scoreFactor * minScore);
    });
    const spurPoints = new Set(spurs.flat());
    const keptLines = lines.filter((line) => !line.every((point) => spurPoints.has(point)));
    return keptLines.length < lines.length
        ? removeSpurs(keptLines, results, minScore)
        : lines.map((line) => trimGaps(line, getDegree)).filter((line) => line.length > 1);
}

/**
 * Returns those lines of closeGaps' `chains` that part two regions worth coloring, or are long and clear enough to end
 * inside one. `minScore` is the mean salience that a long line needs.
 */
export function selectSegments(chains, fixedLines, results, minScore) {
    const segmentChains = chains.map((chain) => chain.map((line) => createSegment(line, results)));
    mergeRegions(segmentChains.flat(), fixedLines, results, minScore);
    const lines = segmentChains.flatMap((chain) => selectLines(chain, minScore));
    return removeSpurs(lines, results, minScore);
}
