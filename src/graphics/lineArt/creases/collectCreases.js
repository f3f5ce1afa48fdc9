import { getDistance } from '../../drawing/curves';
import { getLineLength, getMeanSalience, POINT_SPACING } from '../lines/line';
import { traceLines } from '../lines/traceLines';
import { isInMask } from '../workingPixels';

/** In working pixels. */
export const MIN_CREASE_LENGTH = 17;

/** Returns the lines of the crease map as `{ line, score }`, best first. */
export function collectCreases(results) {
    const { creaseMap, hair, isOnSubject } = results;
    function rateCrease(line) {
        const middle = line[line.length >> 1];
        const isOnNeck = hair.heads.some(
            ({ x, y, size }) => getDistance({ x, y: y + 0.5 * size }, middle) < 0.45 * size,
        );
        const weight = isOnNeck || hair.containsPoint(middle) ? 0 : isOnSubject(middle) ? 1 : 0.6;
        return { line, score: weight * getMeanSalience(line) * Math.sqrt(getLineLength(line)) };
    }
    return traceLines(creaseMap, POINT_SPACING, (x, y) => isInMask(results, { x, y }))
        .filter((line) => getLineLength(line) > MIN_CREASE_LENGTH)
        .map(rateCrease)
        .sort((first, second) => second.score - first.score);
}
