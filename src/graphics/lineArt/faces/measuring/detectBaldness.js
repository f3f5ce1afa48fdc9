import { createRange, getMedian } from '../../../../utilities/math/series';
import { getRayPoint, isUpward } from '../../featureKit/rays';

/** Distances above the mesh, between which nearly every hairline lies. */
const HAIRLINE_OFFSETS = createRange(-12, 20, 4);
const SCALP_OFFSETS = [14, 22];
const MAX_RIDGE = 0.35;
/** A baby's down makes its scalp a little darker and rougher than its cheeks. */
const MAX_DIFFERENCE = 0.085;
const ROUGHNESS_WEIGHT = 0.04;

/** True if the forehead continues over the skull, with no boundary and no change of texture. */
export function detectBaldness(
    rays,
    { profileDirection, patch, skinMap: { getRidge, getRoughness }, skinColor: [skinLightness, , skinYellowness] },
) {
    const upwardRays = rays.filter((ray) => isUpward(ray) && ray.x * profileDirection <= 0);
    const sampleRay = (ray, offsets, getValue) =>
        offsets.map((offset) => getRayPoint(ray, ray.meshRadius + offset)).map(({ x, y }) => getValue(x, y));
    const sampleScalp = (getValue) => getMedian(upwardRays.flatMap((ray) => sampleRay(ray, SCALP_OFFSETS, getValue)));
    const ridge = getMedian(upwardRays.map((ray) => Math.max(...sampleRay(ray, HAIRLINE_OFFSETS, getRidge))));
    const difference =
        Math.abs(skinLightness - sampleScalp(patch.getLightness)) +
        Math.abs(skinYellowness - sampleScalp(patch.getYellowness)) / 2;
    return ridge < MAX_RIDGE && difference + ROUGHNESS_WEIGHT * sampleScalp(getRoughness) < MAX_DIFFERENCE;
}
