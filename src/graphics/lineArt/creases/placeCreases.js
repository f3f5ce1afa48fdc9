import { interpolateValues } from '../../../utilities/math/series';
import { fitLine } from '../layout/fitLine';
import { joinEnds } from '../layout/lineLayout';
import { getEnd, getLineLength, locateFromEnd } from '../lines/line';
import { isObject } from '../subjectKind';

// At Standard.
/** What the first crease and the last one need, so that a plain page gets fainter ones. */
const MIN_SCORES = [2.7, 3.7];
const MAX_COUNT = 70;
const CLEARANCE = 9;
/** By the number of ends that meet another line. A short free crease or half a seam looks like a scratch. */
const MIN_LENGTHS = { fold: [36, 24], seam: [85, Infinity, 25] };

/** A fold starts from a line. Joining both ends would leave an area too small to color. */
function joinFold(layout, line) {
    const fitted = fitLine(line, 'fold');
    const start = layout.findTarget(fitted, 0, 1.5 * CLEARANCE, 5);
    return joinEnds(fitted, [start, start ? null : layout.findTarget(fitted, 1, 1.5 * CLEARANCE, 5)]);
}

/** A straight seam runs from line to line, as between planks. */
function joinSeam(layout, line, isStraight) {
    const reach = isStraight ? 1.5 * CLEARANCE + 0.3 * getLineLength(line) : 0;
    const targets = [0, 1].map((side) => {
        const target = layout.findTarget(line, side, reach, 5);
        return target && locateFromEnd(getEnd(line, side), target).aside < 2 ? target : null;
    });
    return joinEnds(line, targets);
}

/** A quick test for the many lines of which cutLine would leave nothing but scraps. */
const isCrowded = (layout, line, clearance) =>
    line.every((point, index) => index % 7 !== 3 || layout.hasLineNear(point, clearance));

/** Adds the best creases to `layout` where there is room. Returns them as strokes: `{ line, isJoined }`. */
export function placeCreases(layout, { creases, subjectKind }, { scoreFactor, spacingFactor }) {
    const [joinCrease, minLengths] = isObject(subjectKind)
        ? [joinSeam, MIN_LENGTHS.seam]
        : [joinFold, MIN_LENGTHS.fold];
    const maxCount = MAX_COUNT / scoreFactor ** 2;
    const clearance = CLEARANCE * spacingFactor;
    const strokes = [];
    for (const { line, isStraight, score } of creases) {
        const minScore = interpolateValues(...MIN_SCORES, strokes.length / maxCount) * scoreFactor ** 0.7;
        if (score < minScore || strokes.length >= maxCount) {
            break;
        }
        const minLength = Math.max(Math.min(...minLengths), 0.8 * getLineLength(line) * (minScore / score) ** 2);
        const pieces = isCrowded(layout, line, clearance) ? [] : layout.cutLine(line, clearance);
        for (const piece of pieces.filter((part) => getLineLength(part) > minLength)) {
            const stroke = joinCrease(layout, piece, isStraight);
            if (getLineLength(piece) >= spacingFactor * minLengths[stroke.isJoined.filter(Boolean).length]) {
                strokes.push(stroke);
                layout.addLine(stroke.line);
            }
        }
    }
    return strokes;
}
