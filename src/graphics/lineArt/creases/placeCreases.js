import { fitLine } from '../layout/fitLine';
import { joinEnds } from '../layout/lineLayout';
import { getLineLength } from '../lines/line';

// At Standard.
const MIN_SCORE = 3.1;
const MAX_COUNT = 70;
const CLEARANCE = 9;
const MIN_LENGTH = 20;

/** Adds the best creases to `layout` where there is room. Returns them as strokes: `{ line, isJoined }`. */
export function placeCreases(layout, { creases }, { scoreFactor, spacingFactor }) {
    const minScore = MIN_SCORE * scoreFactor ** 0.7;
    const clearance = CLEARANCE * spacingFactor;
    const strokes = [];
    for (const { line, score } of creases) {
        if (score < minScore || strokes.length >= MAX_COUNT / scoreFactor ** 2) {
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
