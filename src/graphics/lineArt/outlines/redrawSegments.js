import { getDistance } from '../../drawing/curves';
import { fitLine } from '../layout/fitLine';
import { joinEnds } from '../layout/lineLayout';
import { getCosine } from '../lines/ends';
import { getEnd, getLineLength, getMeanSalience, isLoop, listEnds } from '../lines/line';
import { linkLines } from '../lines/linkLines';
import { isLeafy, scallopLine } from './foliage';
import { createDegreeCounter } from './selectSegments';

/** In working pixels. */
export const JOIN_REACH = 23;

/** Joins `segments` into the longest lines that run through their junctions without turning back. */
function linkSegments(segments, size, getDegree) {
    function getCost(first, second) {
        // The direction of an end is noisy, so it is taken over more points.
        const cosine = getCosine(getEnd(first.line, first.id & 1, 8), getEnd(second.line, second.id & 1, 8));
        const mismatch = Math.min(1, Math.abs(getMeanSalience(first.line) - getMeanSalience(second.line)));
        return cosine < 0 || getDegree(listEnds(first.line)[first.id & 1]) === 2 ? (1 + cosine + mismatch) / 4 : 1;
    }
    return linkLines(segments, { size, maxGap: 0.01, getCost }).filter(
        (line) => !isLoop(line) || getLineLength(line) > JOIN_REACH,
    );
}

/** Redrawing moves the line that an end meets, so the end steps back to meet it anew. */
const trimEnds = (line) => (isLoop(line) || line.length < 6 ? line : line.slice(1, -1));

/** Returns the stroke of a redrawn `line`. Each end of its `source` that `mustJoin` meets a line. */
function rejoinEnds(layout, { source, line }, mustJoin) {
    const targets = listEnds(source).map((point, side) => {
        const target = layout.findTarget(line, side, JOIN_REACH + getDistance(point, listEnds(line)[side]), 4);
        const findBeside = () =>
            layout.findNearest(point, JOIN_REACH, line) ?? layout.findTarget(line, side, JOIN_REACH, 1);
        return target ?? (mustJoin(point) ? findBeside() : null);
    });
    return joinEnds(line, targets);
}

/** Redraws traced `segments` as smooth or scalloped lines, adds those to `layout` and returns their strokes. */
export function redrawSegments(layout, segments, results) {
    const { picture, subjectKind, size } = results;
    const getDegree = createDegreeCounter(segments);
    const redrawLines = (lines, redrawLine) =>
        linkSegments(lines, size, getDegree).map((source) => ({ source, line: redrawLine(source) }));
    const leafySegments = segments.filter((line) => picture.hasBackground && isLeafy(results, line));
    const smoothSegments = segments.filter((line) => !leafySegments.includes(line));
    const outlines = [
        ...redrawLines(smoothSegments, (line) => trimEnds(fitLine(line, subjectKind))),
        ...redrawLines(leafySegments, (line) => scallopLine(results, line)),
    ];
    outlines.forEach(({ line }) => layout.addLine(line));
    const mustJoin = (point) => getDegree(point) > 1 || subjectKind === 'angularObject';
    return outlines.map((outline) => rejoinEnds(layout, outline, mustJoin));
}
