import { getDirection } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { POINT_SPACING } from '../lines/line';
import { findNearestHead } from './petHeads';

const GRAVITY = 1.1;

export const getAlignment = (first, second) => first.x * second.x + first.y * second.y;

/** Returns a number from 0 to 1 that varies without a pattern between points, and is the same on every run. */
export const getVariation = ({ x, y }) =>
    Math.abs(43758.5 * Math.sin(12.99 * Math.round(x) + 78.23 * Math.round(y))) % 1;

/** Returns the unit vector along which fur usually grows at `point`: away from the nearest nose, and down. */
export function getUsualGrowth(petHeads, point) {
    const away = getDirection(findNearestHead(petHeads, point)?.nose ?? point, point);
    return getDirection({ x: 0, y: -GRAVITY }, away);
}

/** Returns the line of `length` that follows the fur through `center`, from root to tip. */
export function traceHair(petHeads, center, length) {
    const [toRoot, toTip] = [-POINT_SPACING, POINT_SPACING].map((step) => {
        const points = [center];
        for (let index = 1; index * POINT_SPACING <= length / 2; index += 1) {
            const { x, y } = getUsualGrowth(petHeads, points[index - 1]);
            points.push(movePoint(points[index - 1], step * x, step * y));
        }
        return points;
    });
    return [...toRoot.reverse(), ...toTip.slice(1)];
}
