// A blaze is the white stripe down the face of many horses and cows.
import { createRange, getMedian, smoothSeries } from '../../../utilities/math/series';
import { interpolatePoints, interpolateSpline, smoothCurve } from '../../drawing/curves';
import { findNearestIndex, getCentroid, movePoint, reverseCurve } from '../../drawing/shapes';

/** The positions of the rows, from the muzzle at 0 past the eyes at 1. */
const ROW_SHARES = createRange(0, 2.3, 0.1);
const MAX_HALF_WIDTH = 15;
const OFFSETS = createRange(0, MAX_HALF_WIDTH, 0.5);
const MIN_CONTRAST = 0.1;

/** Returns the line around the blaze, which starts and ends on `muzzleOutline`, or null if there is none. */
export function measureBlaze({ getColor }, eyes, muzzleOutline) {
    const snapToMuzzle = (point) => muzzleOutline[findNearestIndex(muzzleOutline, point)];
    const bridge = getCentroid(eyes);
    const muzzleTop = { x: getCentroid(muzzleOutline).x, y: snapToMuzzle(bridge).y };
    const readLightness = (point, dx) => getColor(movePoint(point, dx, 0))[0];
    const axis = ROW_SHARES.map((share) => interpolatePoints(muzzleTop, bridge, share));
    const lowerAxis = axis.slice(0, axis.length / 2);
    const [left, middle, right] = [-MAX_HALF_WIDTH, 0, MAX_HALF_WIDTH].map((dx) =>
        getMedian(lowerAxis.map((point) => readLightness(point, dx))),
    );
    const coat = Math.max(left, right);
    const isCoat = (point, dx) => readLightness(point, dx) < (middle + coat) / 2;
    const endIndex = axis.findIndex((point, index) => index >= lowerAxis.length && isCoat(point, 0));
    if (middle - coat < MIN_CONTRAST || endIndex < 0) {
        return null;
    }

    const rows = axis.slice(0, endIndex);
    const [leftEdge, rightEdge] = [-1, 1].map((side) => {
        const widths = rows.map((point) => OFFSETS.find((dx) => isCoat(point, side * dx)) ?? MAX_HALF_WIDTH);
        return smoothSeries([...widths, 0, 0], 3)
            .slice(0, rows.length)
            .map((width, index) => movePoint(rows[index], side * width, 0));
    });
    const points = [...leftEdge, axis[endIndex], ...reverseCurve(rightEdge)];
    return interpolateSpline(
        [snapToMuzzle(leftEdge[0]), ...smoothCurve(points, 1).slice(1, -1), snapToMuzzle(rightEdge[0])],
        1,
    );
}
