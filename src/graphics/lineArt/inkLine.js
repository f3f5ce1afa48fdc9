import { taperStroke } from '../drawing/taperStroke';

/** A free end narrows over at most this many points. */
const TAPER_POINT_COUNT = 12;

/** Returns the ink of a line whose free ends taper. `isJoined` tells, for its start and its end, which meet a line. */
export function inkLine(points, width, isJoined) {
    const lastIndex = points.length - 1;
    const taperCount = Math.min(TAPER_POINT_COUNT, lastIndex >> 1);
    const startIndex = isJoined[0] ? 0 : taperCount;
    const endIndex = isJoined[1] ? lastIndex : lastIndex - taperCount;
    const tips = [points.slice(0, startIndex + 1).reverse(), points.slice(endIndex)].filter((tip) => tip.length > 1);
    return {
        strokes:
            endIndex > startIndex ? [{ points: points.slice(startIndex, endIndex + 1), width, isClosed: false }] : [],
        fills: tips.map((tip) => [taperStroke(tip, width, { startTaper: 0, endTaper: 1 })]),
    };
}
