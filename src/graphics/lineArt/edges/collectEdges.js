// An edge is `{ arcs, precision, score }`. Its precision is 0 if it is ragged, and 1 if it follows long arcs exactly.
import { splitIntoRuns, sumValues } from '../../../utilities/math/series';
import { splitIntoArcs } from '../layout/arcs';
import { getMeanSalience, getScore, POINT_SPACING } from '../lines/line';
import { linkCollinearLines } from '../lines/linkLines';
import { traceLines } from '../lines/traceLines';
import { isInMask } from '../workingPixels';

/** See splitIntoArcs. */
const PENALTIES = { arc: 0.8, curve: 0.2 };
/** The length of the arcs of a precise edge, and the roughness that halves its precision, in working pixels. */
const PRECISE_ARC = { length: 50, roughness: 0.42 };
const MIN_SCORE = 0.11;

/** The shorter an arc, the more likely it is part of a letter or a texture. */
const isDistinct = (arc) => arc !== undefined && getMeanSalience(arc.points) > 0.18 + 3 / arc.length;

function createEdge(arcs) {
    const length = sumValues(arcs.map((arc) => arc.length));
    const getMean = (getValue) => sumValues(arcs.map((arc) => arc.length * getValue(arc))) / length;
    const precision =
        Math.min(1, getMean((arc) => arc.length) / PRECISE_ARC.length) ** 2 /
        (1 + (getMean((arc) => arc.roughness) / PRECISE_ARC.roughness) ** 4);
    const salience = getMean((arc) => getMeanSalience(arc.points));
    return { arcs, precision, score: salience * (length / 200) ** 0.3 * (0.4 + 0.6 * precision) };
}

/** Keeps the distinct arcs of `line`, and any single arc between two of them, such as a rounded corner. */
function findEdges(line) {
    const arcs = splitIntoArcs(line, PENALTIES);
    const keptArcs = arcs.filter(
        (arc, index) => isDistinct(arc) || [arcs[index - 1], arcs[index + 1]].every(isDistinct),
    );
    return splitIntoRuns(arcs, (arc) => keptArcs.includes(arc))
        .filter(([arc]) => keptArcs.includes(arc))
        .map(createEdge);
}

/** Returns the edges of `edgeMap` that lie in the mask or along its border, best first. */
export function collectEdges(edgeMap, results) {
    const isNearMask = (x, y) =>
        [-5, 5].some((offset) => isInMask(results, { x: x + offset, y }) || isInMask(results, { x, y: y + offset }));
    const fragments = traceLines(edgeMap, POINT_SPACING, isNearMask).filter((line) => line.length > 3);
    return linkCollinearLines(fragments, results.size)
        .filter((line) => getScore(line) > 1.5 * MIN_SCORE)
        .flatMap(findEdges)
        .filter(({ score }) => score > MIN_SCORE)
        .sort((first, second) => second.score - first.score);
}
