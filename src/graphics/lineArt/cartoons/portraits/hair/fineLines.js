import { getDistance, getLength } from '../../../../drawing/curves';
import { blendCurves } from '../../../../drawing/shapes';
import { findRuns } from '../../../lines/line';
import { getJitter } from './strands';

/** The width that a lock needs for one hair, and for two strands beside it. */
const MIN_LOCK_WIDTHS = { hair: 8.4, strands: 10 };
/** A longer lock gets two hairs. */
const MAX_SHORT_LENGTH = 110;

/** Returns the stretches of the line that runs `across` (0-1) a `lock` of two strands, where that is wide enough. */
function traceLine(lock, across, [startShare, endShare], minWidth) {
    const line = blendCurves(...lock, across);
    const hasRoom = (_, index) => {
        const share = index / (line.length - 1);
        return share >= startShare && share <= endShare && getDistance(lock[0][index], lock[1][index]) > minWidth;
    };
    return findRuns(line, hasRoom)
        .filter(({ start, end }) => end - start > 3)
        .map(({ start, end }) => line.slice(start, end));
}

function listHairs(lock, index, endShare) {
    const gapShare = 0.45 + 0.16 * getJitter(index, 2);
    const shortRange = index % 2 === 0 ? [0.08, 0.72 * endShare] : [0.52, endShare];
    const ranges =
        getLength(lock[0]) > MAX_SHORT_LENGTH
            ? [
                  [0.03, gapShare - 0.1],
                  [gapShare + 0.14, endShare],
              ]
            : [shortRange];
    return ranges.flatMap((range) => traceLine(lock, 0.5, range, MIN_LOCK_WIDTHS.hair));
}

/** Returns the `hairs` and the `strands` of createLayer between each two of `bounds`, up to a share of their length. */
export function listFineLines(bounds, endShare = 0.9) {
    const locks = bounds.slice(1).map((bound, index) => [bounds[index], bound]);
    const listStrands = (lock, index) =>
        [0.25, 0.75].flatMap((across) =>
            traceLine(lock, across, [0.1, 0.76 + 0.08 * getJitter(index, across)], MIN_LOCK_WIDTHS.strands),
        );
    return {
        hairs: locks.flatMap((lock, index) => listHairs(lock, index, endShare)),
        strands: locks.flatMap(listStrands),
    };
}
