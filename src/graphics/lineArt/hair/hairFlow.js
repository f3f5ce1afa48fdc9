import { getRamp } from '../../../utilities/math/series';
import { getDirection } from '../../drawing/curves';

/** Returns 1 for a point that is clockwise of the parting, and -1 for one on its other side. */
function getPartingSide({ center, parting }, { x, y }) {
    return (parting.x - center.x) * (y - center.y) > (parting.y - center.y) * (x - center.x) ? 1 : -1;
}

/**
 * Returns the usual direction of hair at `point`: away from the `parting`, around the skull's `center`, and then
 * down. Near the parting it also leads away from the face, with the slope `lift`. Hair with `bangs` has no
 * parting, and falls from the `crown`.
 */
export function getHairFlow(hair, point) {
    const { center, crown, parting, lift, bangs } = hair;
    if (bangs) {
        return getDirection(crown, { x: point.x, y: 2 * point.y - crown.y });
    }
    const outward = getDirection(center, point);
    const up = getDirection(center, parting);
    const side = getPartingSide(hair, point);
    const slope = lift * getRamp(outward.x * up.x + outward.y * up.y, 0.2, 1);
    const fall = getRamp(outward.y, -0.2, 0.35);
    const x = (1 - fall) * (slope * outward.x - side * outward.y);
    const y = (1 - fall) * (slope * outward.y + side * outward.x) + fall;
    const length = Math.sqrt(x * x + y * y) || 1;
    return { x: x / length, y: y / length };
}
