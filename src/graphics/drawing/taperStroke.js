import { getDirection, getDistance, getLength } from './curves';

/** The width at the tip of a taper, as a share of the full width. A sharper tip would break up in print. */
const TIP_WIDTH_SHARE = 0.22;
const CAP_ANGLES = [0.25, 0.5, 0.75].map((share) => share * Math.PI);

/** Returns the points of the round cap at `center` that lie between `side` and the point opposite it. */
function createCap(center, side) {
    const x = side.x - center.x;
    const y = side.y - center.y;
    return CAP_ANGLES.map((angle) => ({
        x: center.x + x * Math.cos(angle) - y * Math.sin(angle),
        y: center.y + x * Math.sin(angle) + y * Math.cos(angle),
    }));
}

/** Returns the contour of a round-capped stroke that is `widths[index]` wide at `points[index]`. */
export function outlineStroke(points, widths) {
    const lastIndex = points.length - 1;
    const leftSide = [];
    const rightSide = [];
    for (let index = 0; index <= lastIndex; index += 1) {
        const { x, y } = points[index];
        const tangent = getDirection(points[index > 0 ? index - 1 : 0], points[index < lastIndex ? index + 1 : index]);
        const radius = widths[index] / 2;
        leftSide.push({ x: x + radius * tangent.y, y: y - radius * tangent.x });
        rightSide.push({ x: x - radius * tangent.y, y: y + radius * tangent.x });
    }
    const endCap = createCap(points[lastIndex], leftSide[lastIndex]);
    const startCap = createCap(points[0], rightSide[0]);
    return leftSide.concat(endCap, rightSide.reverse(), startCap);
}

/**
 * Returns the contour of a brush stroke along a smooth, open curve. `startTaper` and `endTaper` are the shares of its
 * length (0-1) over which it narrows from `width` to a tip; 0 gives a blunt end.
 */
export function taperStroke(points, width, { startTaper = 0.4, endTaper = 0.4 } = {}) {
    const length = getLength(points) || 1;
    let position = 0;
    const widths = points.map((point, index) => {
        position += index > 0 ? getDistance(points[index - 1], point) / length : 0;
        const startRamp = startTaper > 0 ? position / startTaper : 1;
        const endRamp = endTaper > 0 ? (1 - position) / endTaper : 1;
        const ramp = Math.min(1, startRamp, endRamp);
        return width * (TIP_WIDTH_SHARE + (1 - TIP_WIDTH_SHARE) * ramp * (2 - ramp));
    });
    return outlineStroke(points, widths);
}
