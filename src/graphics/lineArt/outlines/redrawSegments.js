import { getDistance } from '../../drawing/curves';
import { fitLine } from '../layout/fitLine';
import { joinEnds } from '../layout/lineLayout';
import { getCosine } from '../lines/ends';
import { getEnd, getLineLength, isLoop, listEnds } from '../lines/line';
import { linkLines } from '../lines/linkLines';
import { isObject } from '../subjectKind';
import { isLeafy, scallopLine } from './foliage';
import { createDegreeCounter } from './selectSegments';

/** In working pixels. */
const JOIN_REACH = 23;

/** Joins `segments` into the longest lines that run through their junctions without turning back. */
function linkSegments(segments, size, getDegree) {
    function getCost(first, second) {
        // The direction of an end is noisy, so it is taken over more points.
        const cosine = getCosine(getEnd(first.line, first.id & 1, 8), getEnd(second.line, second.id & 1, 8));
        return cosine < 0 || getDegree(listEnds(first.line)[first.id & 1]) === 2 ? (1 + cosine) / 4 : 1;
    }
    const lines = linkLines(segments, { size, maxGap: 0.01, getCost });
    return lines.filter((line) => !isLoop(line) || getLineLength(line) > JOIN_REACH);
}

/** Redrawing moves the line that an end meets, so the end gives up its extension to meet it anew. */
function trimTails(line) {
    const isTraced = line.map(({ isGap }, index) => !isGap && index > 0 && index < line.length - 1);
    const core = line.slice(isTraced.indexOf(true), isTraced.lastIndexOf(true) + 1);
    return isLoop(line) || core.length < Math.max(5, line.length / 2) ? line : core;
}

/** Returns the stroke of a redrawn `line`. Each end of its `source` that `mustJoin` meets a line. */
function rejoinEnds(layout, { source, line }, mustJoin) {
    const targets = listEnds(source).map((point, side) => {
        const reach = (mustJoin(point) ? 2 : 1) * JOIN_REACH + getDistance(point, listEnds(line)[side]);
        const findBeside = () =>
            layout.findNearest(point, JOIN_REACH, line) ?? layout.findTarget(line, side, JOIN_REACH, 1);
        return layout.findTarget(line, side, reach, 4) ?? (mustJoin(point) ? findBeside() : null);
    });
    return joinEnds(line, targets);
}

/** Redraws `segments` as smooth or scalloped lines in `layout`. Returns their strokes and those of its `shapes`. */
export function redrawSegments(layout, segments, shapes, results) {
    const { picture, subjectKind, size } = results;
    const getDegree = createDegreeCounter(segments);
    const redrawLines = (lines, redrawLine) =>
        linkSegments(lines, size, getDegree).map((source) => ({ source, line: redrawLine(source) }));
    const leafySegments = segments.filter((line) => picture.hasBackground && isLeafy(results, line));
    const smoothSegments = segments.filter((line) => !leafySegments.includes(line));
    const outlines = [
        ...redrawLines(smoothSegments, (line) => fitLine(trimTails(line), subjectKind)),
        ...redrawLines(leafySegments, (line) => scallopLine(results, line)),
    ];
    outlines.forEach(({ line }) => layout.addLine(line));
    const mustJoin = (point) => point.isExact || getDegree(point) > 1 || isObject(subjectKind);
    const exactOutlines = shapes.map((line) => ({ source: line, line }));
    return [...outlines, ...exactOutlines].map((outline) => rejoinEnds(layout, outline, mustJoin));
}
