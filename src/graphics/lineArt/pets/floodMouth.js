import { getNoseBottom } from './nose';

export const CELL_SIZE = 2;
/** How far a mouth that is seen from the front reaches to each side of the nose, and below it. */
const REACH = { x: 34, y: 78 };
/** Beside the nose, a smile can rise by this slope. */
const MAX_SMILE_SLOPE = 0.55;

/** Returns the points of a grid over the mouth that pass `isInside(x, y)` and connect to `seed`. */
export function floodMouth({ nose, turn }, seed, isInside) {
    const noseBottom = getNoseBottom(nose);
    const isInReach = (x, y) =>
        Math.abs(x - nose.x + 30 * turn) < REACH.x + 10 * Math.abs(turn) &&
        y > noseBottom.y + 4 - MAX_SMILE_SLOPE * Math.max(0, Math.abs(x - noseBottom.x) - nose.radiusX) &&
        y < noseBottom.y + REACH.y;
    const points = [];
    const visitedKeys = new Set();

    function visitPoint(x, y) {
        const key = Math.round(1000 * (y - seed.y) + x - seed.x);
        if (!visitedKeys.has(key) && isInReach(x, y) && isInside(x, y)) {
            points.push({ x, y });
        }
        visitedKeys.add(key);
    }

    visitPoint(seed.x, seed.y);
    for (let index = 0; index < points.length; index += 1) {
        const { x, y } = points[index];
        visitPoint(x - CELL_SIZE, y);
        visitPoint(x + CELL_SIZE, y);
        visitPoint(x, y - CELL_SIZE);
        visitPoint(x, y + CELL_SIZE);
    }
    return points;
}
