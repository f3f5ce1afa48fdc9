import { STORAGE_SCALE } from '../../src/graphics/daily/partSizes';
import { getDistance, getLength, simplifyCurve } from '../../src/graphics/drawing/curves';
import { transformInk, transformPoints } from '../../src/graphics/drawing/drawing';
import { formatLineArt } from '../../src/graphics/drawing/formatLineArt';
import { packPoints } from '../../src/graphics/drawing/packedPoints';
import { loadSkia } from '../support/loadSkia.mjs';
import { measureRegions } from './measureRegions.mjs';

const MAX_JOIN_DISTANCE = 0.01;

const skia = await loadSkia();

export const roundToTenth = (value) => Number(value.toFixed(1));

/** Returns the regions of `ink`, which lies inside `size` centered on the origin. */
export function measureInk(ink, size) {
    const [x, y] = [size.width / 2, size.height / 2];
    const lineArt = formatLineArt({ ...size, ...transformInk(ink, { scale: 1, x, y }) });
    return measureRegions(skia, lineArt).map((region) => ({
        x: region.x - x,
        y: region.y - y,
        radius: region.radius,
        listPoints: () => transformPoints(region.listPoints(), { scale: 1, x: -x, y: -y }),
    }));
}

/** Joins each stroke to the one before it where it continues that one. */
function joinStrokes(strokes) {
    const joinedStrokes = [];
    for (const { points, width, isClosed } of strokes) {
        const previous = joinedStrokes.at(-1);
        const curve = isClosed ? [...points, points[0]] : [...points];
        if (previous?.width === width && getDistance(previous.points.at(-1), curve[0]) < MAX_JOIN_DISTANCE) {
            previous.points.push(...curve.slice(1));
        } else {
            joinedStrokes.push({ points: curve, width });
        }
    }
    return joinedStrokes;
}

/** Returns `ink` in the form that unpackInk reads. `refineCurve` may add points to each simplified curve. */
export function packInk({ strokes, fills }, tolerance, refineCurve = (points) => points) {
    const packCurve = (points) =>
        packPoints(
            transformPoints(refineCurve(simplifyCurve(points, tolerance)), { scale: STORAGE_SCALE, x: 0, y: 0 }),
        );
    return {
        strokes: joinStrokes(strokes)
            .filter(({ points }) => getLength(points) > tolerance)
            .map(({ points, width }) => [width, packCurve(points)]),
        fills: fills.map((contours) => contours.map(packCurve)),
    };
}
