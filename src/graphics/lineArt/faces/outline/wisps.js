import { findBest } from '../../../../utilities/math/series';
import { createShape, positionShape } from '../../../drawing/shapes';
import { getRadius } from '../../featureKit/rays';

/** From the top of the skull. */
// prettier-ignore
const WISPS = [
    [[-9, 6], [-17, 11], [-22, 20]],
    [[-2, 4], [-8, 12], [-9, 23]],
    [[4, 5], [2, 14], [5, 22], [10, 25]],
    [[11, 6], [16, 11], [21, 17]],
].map(createShape);
const MAX_SKULL_RADIUS = 110;

/** Returns the few fine hairs of a baby who is otherwise bald. The top of its skull is among `points`. */
export function shapeWisps(points, { getOther }) {
    const skullPoints = points.filter(
        (point) => Math.abs(point.x) < -point.y / 2 && getRadius(point) < MAX_SKULL_RADIUS,
    );
    const { item: top } = findBest(skullPoints, ({ y }) => -y);
    const wisps = top ? WISPS.map((wisp) => positionShape(wisp, top, 1)) : [];
    return wisps.every(([, { x, y }]) => getOther(x, y) < 0.5) ? wisps : [];
}
