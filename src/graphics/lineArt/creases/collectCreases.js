import { getDistance } from '../../drawing/curves';
import { splitAtCorners } from '../layout/corners';
import { getLineLength, getMeanSalience, POINT_SPACING, rateSteadiness } from '../lines/line';
import { traceLines } from '../lines/traceLines';
import { isInMask } from '../workingPixels';

const MIN_POINT_COUNT = 7;

/** Returns the lines of the crease map as `{ line, score }`, best first. */
export function collectCreases(results) {
    const { creaseMap, hair, isOnSubject } = results;
    function rateCrease(line) {
        const middle = line[line.length >> 1];
        const isOnNeck = hair.heads.some(
            ({ x, y, size }) => getDistance({ x, y: y + 0.5 * size }, middle) < 0.45 * size,
        );
        const weight =
            isOnNeck || results.isOnPet(middle) || hair.containsPoint(middle) ? 0 : isOnSubject(middle) ? 1 : 0.4;
        return { line, score: weight * rateSteadiness(line) * getMeanSalience(line) * Math.sqrt(getLineLength(line)) };
    }
    return traceLines(creaseMap, POINT_SPACING, (x, y) => isInMask(results, { x, y }))
        .flatMap(splitAtCorners)
        .filter((line) => line.length >= MIN_POINT_COUNT)
        .map(rateCrease)
        .sort((first, second) => second.score - first.score);
}
