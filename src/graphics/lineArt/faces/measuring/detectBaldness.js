import { createRange, getMedian, sumValues } from '../../../../utilities/math/series';
import { getRayPoint, isUpward } from '../../featureKit/rays';

/** Distances above the mesh, up to the top of the skull. */
const SCALP_STEP = 4;
const SCALP_OFFSETS = createRange(0, 44, SCALP_STEP);
const MIN_BARE_LENGTH = 26;
/** Hair that is less than this much darker than a child's skin is only down. */
const MAX_DOWN_DARKNESS = 0.12;

/** True if the skin, or a baby's down, continues over the skull. */
export function detectBaldness(rays, { profileDirection, youth, patch, parts, skinColor: [skinLightness] }) {
    function getBareness({ x, y }) {
        const isDown = youth > 0 && skinLightness - patch.getLightness(x, y) < MAX_DOWN_DARKNESS;
        return 1 - parts.getOther(x, y) - (isDown ? 0 : parts.getHair(x, y));
    }

    const bareLengths = rays
        .filter((ray) => isUpward(ray) && ray.x * profileDirection <= 0)
        .map((ray) => SCALP_OFFSETS.map((offset) => getBareness(getRayPoint(ray, ray.meshRadius + offset))))
        .map((values) => SCALP_STEP * sumValues(values));
    return getMedian(bareLengths) > MIN_BARE_LENGTH;
}
