import { getMiddlePoint } from '../../drawing/shapes';
import { findRuns, getLineLength } from '../lines/line';
import { createHatching, createLock } from './furStrokes';

// `minScore` and `clearance` are at Standard, lengths are in working pixels, and `weight` is in widths of a crease.
const KINDS = {
    lock: { minScore: 1.7, clearance: 19, minLength: 42, weight: 1.35, createLines: createLock },
    hatching: { minScore: 2.9, clearance: 17, minLength: 20, weight: 1, createLines: createHatching },
    fold: { minScore: 4.2, clearance: 12, minLength: 40, weight: 1.35, createLines: (line) => [line] },
};
const MIN_END_CLEARANCE = 7;
/** Whether a line is free is tested once in this many points. */
const TEST_INTERVAL = 3;

/** Adds the best furrows to `layout` where there is room, and returns their strokes as `{ line, weight }`. */
export function placeFurrows(layout, results, { scoreFactor, spacingFactor }) {
    return results.furrows.flatMap((furrow) => {
        const { minScore, clearance, minLength, weight, createLines } = KINDS[furrow.kind];
        const isFree = (point) =>
            !layout.hasLineNear(point, clearance * spacingFactor ** 1.6) && layout.isDrawable(point);
        if (furrow.score < minScore * scoreFactor ** 1.4 || !isFree(getMiddlePoint(furrow.line))) {
            return [];
        }
        const freeFlags = furrow.line.filter((_, index) => index % TEST_INTERVAL === 0).map(isFree);
        const lines = findRuns(furrow.line, (_, index) => freeFlags[Math.floor(index / TEST_INTERVAL)])
            .map(({ start, end }) => furrow.line.slice(start, end))
            .filter((line) => getLineLength(line) > minLength)
            .flatMap((line) => createLines(line, furrow.head, results))
            .filter(
                (line) =>
                    !layout.hasLineNear(line[0], MIN_END_CLEARANCE) &&
                    !layout.hasLineNear(line[line.length - 1], MIN_END_CLEARANCE),
            );
        lines.forEach((line) => layout.addLine(line));
        return lines.map((line) => ({ line, weight }));
    });
}
