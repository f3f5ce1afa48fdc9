import { fitLine, splitAtCorners } from '../layout/fitLine';
import { getLineLength } from '../lines/line';
import { MIN_CREASE_LENGTH } from './collectCreases';

// At Standard.
const MIN_SCORE = 2.2;
const MAX_COUNT = 160;
const CLEARANCE = 7;

/** Adds the best creases to `layout` where there is room, and returns their lines. */
export function placeCreases(layout, { creases }, { scoreFactor, spacingFactor }) {
    const minScore = MIN_SCORE * scoreFactor;
    const lines = [];
    for (const { line, score } of creases) {
        if (score < minScore || lines.length >= MAX_COUNT / scoreFactor ** 2) {
            break;
        }
        const minLength = Math.max(MIN_CREASE_LENGTH, 0.7 * getLineLength(line) * (minScore / score) ** 2);
        for (const piece of layout.cutLine(line, CLEARANCE * spacingFactor).flatMap(splitAtCorners)) {
            if (getLineLength(piece) > minLength) {
                lines.push(fitLine(piece));
                layout.addLine(lines[lines.length - 1]);
            }
        }
    }
    return lines;
}
