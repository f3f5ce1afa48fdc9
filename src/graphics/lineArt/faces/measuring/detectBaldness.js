import { createRange } from '../../../../utilities/math/series';
import { getRayPoint, isUpward } from '../../featureKit/rays';

// Distances above the mesh. The top of a skull lies at MIN_SKULL_OFFSET or beyond.
const SCALP_OFFSETS = createRange(0, 40, 4);
const MIN_SKULL_OFFSET = 28;
/** A baby's down starts high, without an edge, and is little darker than the skin. Blond hair is only the last. */
const DOWN = { minOffset: 20, maxBoundary: 0.3, maxDarkness: 0.2 };

/** True if the skin, or a baby's down, continues over the skull. */
export function detectBaldness(rays, { profileDirection, patch, parts, getBoundary, skinColor: [skinLightness] }) {
    function isBare(ray) {
        const points = SCALP_OFFSETS.map((offset) => ({ ...getRayPoint(ray, ray.meshRadius + offset), offset }));
        const skinEnd = points.find(({ x, y }) => parts.getFace(x, y) + parts.getBody(x, y) < 0.5);
        const { x, y, offset } = skinEnd ?? points[points.length - 1];
        if (parts.getHair(x, y) < 0.3) {
            return offset >= MIN_SKULL_OFFSET;
        }
        const darkness = skinLightness - patch.getLightness(x, y);
        return offset >= DOWN.minOffset && getBoundary(x, y) < DOWN.maxBoundary && darkness < DOWN.maxDarkness;
    }

    const scalpRays = rays.filter((ray) => isUpward(ray) && ray.x * profileDirection <= 0);
    return scalpRays.filter(isBare).length >= scalpRays.length / 2;
}
