// Lengths are in the face space of a portrait.
import { createRange, getRamp } from '../../../../utilities/math/series';
import { createShape, positionShape } from '../../../drawing/shapes';
import { traceEdge } from '../../anatomy/layers';
import { SIDES } from '../../featureKit/faceSpace';

/** Where long hair can end: at the chin, or else clear of the shoulders. */
const BOTTOMS = [52, ...createRange(90, 130, 10)];
const MIN_WIDTH = 56;
/** The hair behind the neck. */
// prettier-ignore
const NAPE = createShape([[-40, 0], [40, 0], [40, 1], [-40, 1]]);

/** Returns the contour of the hair on the right of a face, which ends in three locks. */
// prettier-ignore
function outlineLock(top, width, bottom) {
    const [outer, middle, inner] = [[width + 12, bottom - 9], [0.5 * width + 24, bottom], [32, bottom - 2]];
    const [outerNotch, innerNotch] = [[width - 1, bottom - 15], [42, bottom - 12]];
    return traceEdge([
        [[top.x - 2, top.y], [width, -12], [width + 3, 0.3 * bottom], [width + 5, bottom - 24], outer],
        [outer, [width + 4, bottom - 10], outerNotch],
        [outerNotch, [0.75 * width + 13, bottom - 7], middle],
        [middle, [0.25 * width + 32, bottom - 4], innerNotch],
        [innerNotch, [38, bottom - 6], inner],
        [inner, [26, bottom - 22], [27, 0]],
    ]);
}

const addWave = ({ x, y }) => ({ x: x + 3.5 * getRamp(y, -30, 10) * (1 + Math.sin(y / 6.5)), y });

/** Returns the regions of the `locks` that fall beside the face from the contour `cap`, and of the hair at the `nape`. */
export function outlineLongHair(cap, { hair, skullX, profileDirection }, { isUnturnedHair }) {
    const sides = SIDES.filter((side) => side !== profileDirection);
    const showsHair = (y) =>
        sides.some(
            (side) =>
                [25, 40, 55, 70, 85].filter((x) => isUnturnedHair({ x: skullX + side * x, y: y - 20 })).length > 1,
        );
    const bottom = BOTTOMS.findLast(showsHair) ?? BOTTOMS[0];
    const origin = { x: skullX * (profileDirection ? 0.7 : 0.85), y: 0 };
    const locks = sides.map((side) => {
        const measureWidth = (y) =>
            Math.max(...cap.filter((point) => Math.abs(point.y - y) < 3).map(({ x }) => side * (x - origin.x)));
        const top = { x: measureWidth(-50), y: -50 };
        const lock = outlineLock(top, Math.max(MIN_WIDTH, top.x + 6, measureWidth(-12)), bottom);
        return positionShape(hair.isWavy ? lock.map(addWave) : lock, origin, side);
    });
    return {
        locks,
        nape: bottom > BOTTOMS[0] && !profileDirection ? [positionShape(NAPE, origin, 1, bottom - 15)] : [],
    };
}
