import { getDirection, resampleCurve } from '../../../drawing/curves';
import { getCyclicPoint } from '../points';
import { CURVE_SPACING } from './parts';

/** In radians. */
const MIN_ANGLE = 0.35;

function measureTurn(point, index, points) {
    const [before, after] = [-4, 4].map((offset) => getCyclicPoint(points, index + offset));
    const [incoming, outgoing] = [getDirection(before, point), getDirection(point, after)];
    const angle = Math.atan2(
        incoming.y * outgoing.x - incoming.x * outgoing.y,
        incoming.x * outgoing.x + incoming.y * outgoing.y,
    );
    function getHeading(offset) {
        const { x, y } = getDirection(
            getCyclicPoint(points, index + offset),
            getCyclicPoint(points, index + offset / 4),
        );
        return Math.atan2(y, x);
    }
    return { x: point.x, y: point.y, angle, headings: [-8, 8].map(getHeading) };
}

/**
 * Returns the deepest point of each notch in the clockwise `contours`, where one part goes behind another. It has the
 * `angle` by which the contour turns, and the `headings` that continue its two sides into the body.
 */
export function findNotches(contours) {
    const isDeepest = ({ angle }, index, turns) =>
        angle > MIN_ANGLE &&
        angle > getCyclicPoint(turns, index - 1).angle &&
        angle >= getCyclicPoint(turns, index + 1).angle;
    return contours.flatMap((contour) =>
        resampleCurve(contour, CURVE_SPACING, true).map(measureTurn).filter(isDeepest),
    );
}
