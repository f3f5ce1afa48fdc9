import { getDirection, getDistance } from '../../drawing/curves';
import { getLineLength, getTangent } from '../lines/line';
import { isAlongFibers, traceStrand } from './fibers';

const TUFT_LENGTH = 56;
const TUFT_SPACING = 62;
const TUFT_CLEARANCE = 15;
/** The strokes of a tuft: their distance to the side, and the shares of the middle stroke that they run beside. */
const TUFT_STROKES = [
    { offset: 0, start: 0, end: 1 },
    { offset: 10, start: 0.1, end: 0.78 },
    { offset: -10, start: 0.3, end: 0.85 },
];

/** Returns `strokeCount` slightly bowed strokes that draw together toward the lower end of `strand`. */
function createTuft(strand, strokeCount) {
    const line = strand[0].y < strand[strand.length - 1].y ? strand : strand.slice().reverse();
    const lastIndex = line.length - 1;
    const direction = getDirection(line[0], line[lastIndex]);
    const toMiddle = getDirection(line[0], line[lastIndex >> 1]);
    const bowSign = toMiddle.x * direction.y > toMiddle.y * direction.x ? 1 : -1;
    return TUFT_STROKES.slice(0, strokeCount).map(({ offset, start, end }) =>
        line
            .map(({ x, y }, index) => {
                const share = index / lastIndex;
                const distance = bowSign * (offset * (1 - share / 2) + 10 * share * (1 - share));
                return { x: x + distance * direction.y, y: y - distance * direction.x };
            })
            .slice(start * line.length, end * line.length),
    );
}

/** Adds tufts to `layout` where the photo shows the most distinct locks of fur, and returns their strokes. */
export function placeFur(layout, { candidates, textureMap }, spacingFactor) {
    const centers = [];
    return candidates.flatMap(({ line }) => {
        const center = line[line.length >> 1];
        const isFree = () =>
            centers.every((other) => getDistance(other, center) > spacingFactor * TUFT_SPACING) &&
            !layout.hasLineNear(center, TUFT_CLEARANCE);
        if (!isAlongFibers(textureMap, center, getTangent(line, line.length >> 1)) || !isFree()) {
            return [];
        }
        const strand = layout
            .cutLine(
                traceStrand(
                    textureMap,
                    center,
                    TUFT_LENGTH,
                    (point) => !layout.hasLineNear(point, 0.8 * TUFT_CLEARANCE),
                ),
                1,
            )
            .find((piece) => getLineLength(piece) > 0.7 * TUFT_LENGTH);
        if (!strand) {
            return [];
        }
        centers.push(center);
        const tuft = createTuft(strand, 2 + (centers.length % 2));
        tuft.forEach((stroke) => layout.addLine(stroke));
        return tuft;
    });
}
