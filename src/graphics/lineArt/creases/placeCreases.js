import { interpolateValues } from '../../../utilities/math/series';
import { fitLine } from '../layout/fitLine';
import { joinEnds } from '../layout/lineLayout';
import { getLineLength } from '../lines/line';

// At Standard.
/** What the first crease and the last one need, so that a plain page gets fainter ones. */
const MIN_SCORES = [2.7, 3.7];
const MAX_COUNT = 70;
const CLEARANCE = 9;
const MIN_LENGTH = 20;

/** Adds the best creases to `layout` where there is room. Returns them as strokes: `{ line, isJoined }`. */
export function placeCreases(layout, { creases }, { scoreFactor, spacingFactor }) {
    const maxCount = MAX_COUNT / scoreFactor ** 2;
    const clearance = CLEARANCE * spacingFactor;
    const strokes = [];
    for (const { line, score } of creases) {
        const minScore = interpolateValues(...MIN_SCORES, strokes.length / maxCount) * scoreFactor ** 0.7;
        if (score < minScore || strokes.length >= maxCount) {
            break;
        }
        const minLength = Math.max(MIN_LENGTH * spacingFactor, 0.8 * getLineLength(line) * (minScore / score) ** 2);
        for (const piece of layout.cutLine(line, clearance).filter((part) => getLineLength(part) > minLength)) {
            const fitted = fitLine(piece);
            // A fold starts from a line. Joining both ends would leave an area too small to color.
            const start = layout.findTarget(fitted, 0, 1.5 * CLEARANCE);
            strokes.push(joinEnds(fitted, [start, start ? null : layout.findTarget(fitted, 1, 1.5 * CLEARANCE)]));
            layout.addLine(fitted);
        }
    }
    return strokes;
}
