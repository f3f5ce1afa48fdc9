import { findCheapestPath } from '../../../../utilities/math/cheapestPath';
import { interpolateValues } from '../../../../utilities/math/series';
import { NOSE_ROOT } from '../landmarks';
import { MAX_INSET, MAX_OUTSET } from './limitRays';

// Weights in the cost of an edge: of the colors that it encloses, of the boundary under it, and of its squared offset
// from the usual position. The mesh knows the jaw well, and the neck beyond it is skin too.
const JAW_WEIGHTS = { color: 0.06, mesh: 0.014 };
const HAIRLINE_WEIGHTS = { color: 0.3, boundary: 2.5, mesh: 0.005 };
/** The side of a head is lit unlike its cheek, and the template knows less than a mesh. */
const PROFILE_WEIGHTS = { color: 0.13, boundary: 4, mesh: 0.003 };
const SCALP_WEIGHTS = { color: 0, boundary: 5, mesh: 0.0006 };
/** How far above the mesh the skin usually ends. */
const TYPICAL_OUTSETS = { adult: 8, baby: 16, bald: 45 };
/** The boundaries are blurry, so the photo's own edges position the curve on them. */
const EDGE_WEIGHT = 6;
const MAX_EDGE = 0.16;
/** The cost of a step from one ray to the next. */
const STEP_COST = 0.45;
/** The cost of enclosing a pixel that is not skin. One of skin costs 2 less. */
const NON_SKIN_COST = 0.7;
const FORBIDDEN_COST = 1000;
/** A ray that has enclosed this much cost since it left the skin reads no more pixels. */
const MAX_OVERSHOOT = 3;
/** A boundary this close to the background is the outside of the hair, not the hairline. */
const MIN_HAIR_DEPTH = 6;
/** A boundary at these heights above the root of the nose is the brim of a hat, or bangs, in front of the brows. */
const BRIM_HEIGHTS = [10, 14, 18];
const MIN_BRIM_RIDGE = 0.55;

/** Returns the weights for `ray`, and the `typicalOffset` of the skin's edge on it. */
function getWeights({ y, hairShare, scalpShare }, isBald, { profileDirection, youth }) {
    const hairlineOutset = interpolateValues(TYPICAL_OUTSETS.adult, TYPICAL_OUTSETS.baby, youth);
    const upperWeights = isBald ? SCALP_WEIGHTS : profileDirection ? PROFILE_WEIGHTS : HAIRLINE_WEIGHTS;
    return {
        color: interpolateValues(JAW_WEIGHTS.color, upperWeights.color, hairShare),
        boundary: hairShare * upperWeights.boundary,
        mesh: interpolateValues(JAW_WEIGHTS.mesh, upperWeights.mesh, hairShare),
        typicalOffset: -y * scalpShare * (isBald ? TYPICAL_OUTSETS.bald : hairlineOutset),
    };
}

/** Returns the cost of ending the skin at each step along `ray`. */
function rateRay(ray, { isBald, hasBrim }, face) {
    const { patch, skinMap, step } = face;
    const { getSkin, getRoughness, getRidge, getMask } = skinMap;
    const { x: dx, y: dy, meshRadius, minRadius, maxRadius, featureRadius, hairShare } = ray;
    const weights = getWeights(ray, isBald, face);
    const backgroundCost = step * HAIRLINE_WEIGHTS.color;

    const costs = new Float32Array(Math.floor((MAX_INSET + MAX_OUTSET) / step) + 1).fill(FORBIDDEN_COST);
    const lastColumn = (maxRadius - meshRadius + MAX_INSET) / step;
    let insideCost = 0;
    let minInsideCost = 0;
    let minRidge = hasBrim ? 0 : 1;
    let peakHeight = 0;
    for (let column = Math.ceil((minRadius - meshRadius + MAX_INSET) / step); column <= lastColumn; column += 1) {
        const offset = column * step - MAX_INSET;
        const x = dx * (meshRadius + offset);
        const y = dy * (meshRadius + offset);
        const hasOvershot = insideCost > minInsideCost + MAX_OVERSHOOT;
        const ridge = hasOvershot ? 0 : getRidge(x, y);
        let reward = 0;
        if (hasOvershot) {
            insideCost += backgroundCost;
        } else if (meshRadius + offset <= featureRadius && !(hasBrim && peakHeight + ridge > MIN_BRIM_RIDGE / 2)) {
            insideCost -= step * weights.color * getSkin(x, y);
            minRidge = ridge;
        } else {
            // The slope that a ray starts on belongs to a brow or a lens, so only a rise counts.
            minRidge = ridge < minRidge ? ridge : minRidge;
            const height = ridge - minRidge;
            peakHeight = height > peakHeight ? height : peakHeight;
            // What lies beyond a ridge is another part, whatever its color.
            const skin = getSkin(x, y) * (1 - peakHeight + height);
            const isAtSilhouette = ridge > 0 && getMask(x + MIN_HAIR_DEPTH * dx, y + MIN_HAIR_DEPTH * dy) < 0.5;
            // The light on the edge of a profile's forehead is not hair.
            const colorCost =
                isAtSilhouette && ray.isProfile ? -1 : NON_SKIN_COST + hairShare * getRoughness(x, y) - 2 * skin;
            insideCost += getMask(x, y) < 0.5 ? backgroundCost : step * weights.color * colorCost;
            reward = EDGE_WEIGHT * Math.min(MAX_EDGE, patch.getEdge(x, y, dx, dy));
            reward += isAtSilhouette && !isBald ? 0 : weights.boundary * height;
        }
        minInsideCost = insideCost < minInsideCost ? insideCost : minInsideCost;
        const deviation = offset - weights.typicalOffset;
        costs[column] = insideCost - reward + weights.mesh * deviation * deviation;
    }
    return costs;
}

/**
 * Finds the smoothest curve that has skin inside it and lies on the first boundary around the face. Returns its offset
 * from the `meshRadius` of each of the `rays` of limitRays.
 */
export function traceSkinEdge(rays, isBald, face) {
    const { x, y } = face.landmarks[NOSE_ROOT];
    const hasBrim = BRIM_HEIGHTS.some(
        (height) => face.skinMap.getRidge(x, y - height) > face.skinMap.getRidge(x, y) + MIN_BRIM_RIDGE,
    );
    const costs = rays.map((ray) => rateRay(ray, { isBald, hasBrim }, face));
    return findCheapestPath(costs, () => STEP_COST).map((column) => column * face.step - MAX_INSET);
}
