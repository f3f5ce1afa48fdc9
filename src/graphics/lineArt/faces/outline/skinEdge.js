import { findCheapestPath } from '../../../../utilities/math/cheapestPath';
import { interpolateValues } from '../../../../utilities/math/series';
import { MAX_INSET, MAX_OUTSET } from './rayLimits';

// The mesh knows the jaw well, and the neck beyond it is skin too. It knows nothing about the hairline.
const JAW_WEIGHTS = { skin: 0.06, mesh: 0.014, step: 0.5 };
const HAIRLINE_WEIGHTS = { skin: 0.35, mesh: 0.0008, step: 0.3 };
const EDGE_WEIGHT = 6;
const MAX_EDGE = 0.16;
/** Beyond a band of hair, even a hat of the skin's color costs this much more. */
const MAX_BARRIER = 1.6;
/** Most hairlines lie about this far above the mesh, and few but a baby's lie far beyond it. */
const TYPICAL_OUTSET = 12;
const BALDNESS_WEIGHTS = { adult: 0.009, baby: 0.001 };
const BANGS_WEIGHT = 0.0025;
const FORBIDDEN_COST = 1000;

const getWeight = (name, { hairShare }) => interpolateValues(JAW_WEIGHTS[name], HAIRLINE_WEIGHTS[name], hairShare);

/** Returns the cost of ending the skin at each step along `ray`. */
function rateRay(ray, { patch: { getEdge }, skinMap: { getSkin, getRoughness, getMask, skinRoughness }, step, youth }) {
    const { meshRadius, minRadius, maxRadius, featureRadius, hairShare, scalpShare } = ray;
    const skinWeight = step * getWeight('skin', ray);
    const meshWeight = getWeight('mesh', ray);
    const baldnessWeight = interpolateValues(BALDNESS_WEIGHTS.adult, BALDNESS_WEIGHTS.baby, youth);
    const typicalOffset = -ray.y * scalpShare * TYPICAL_OUTSET;
    const maxSkinRoughness = 1.7 * skinRoughness + 0.025;
    const costs = new Float32Array(Math.floor((MAX_INSET + MAX_OUTSET) / step) + 1).fill(FORBIDDEN_COST);
    const firstColumn = Math.ceil((minRadius - meshRadius + MAX_INSET) / step);
    const lastColumn = (maxRadius - meshRadius + MAX_INSET) / step;
    let insideCost = 0;
    let barrier = 0;
    for (let column = firstColumn; column <= lastColumn; column += 1) {
        const offset = column * step - MAX_INSET;
        const x = ray.x * (meshRadius + offset);
        const y = ray.y * (meshRadius + offset);
        let edge = 0;
        if (meshRadius + offset <= featureRadius) {
            insideCost += skinWeight * (0.1 - getSkin(x, y));
        } else if (barrier >= MAX_BARRIER) {
            insideCost += skinWeight * barrier;
        } else {
            // An edge is rough on both of its sides, so the lesser of two samples keeps the skin before it smooth.
            const excess =
                Math.min(getRoughness(x, y), getRoughness(x - 3 * ray.x, y - 3 * ray.y)) / maxSkinRoughness - 1;
            const roughness = hairShare * (excess < 0 ? 0 : excess > 1 ? 1 : excess);
            const mask = getMask(x, y);
            // Negative on skin, and positive on hair, headwear and the background.
            const hair = 1.65 + roughness - mask * (1 + 2 * getSkin(x, y));
            insideCost += skinWeight * (hair + barrier);
            barrier += step * (offset > 0 ? 0.2 : 0.1) * Math.max(roughness, hair - 0.15);
            edge = Math.min(MAX_EDGE, getEdge(x, y, ray.x, ray.y));
        }
        const deviation = offset - typicalOffset;
        const hairlineWeight = deviation > 0 ? baldnessWeight : hairShare * BANGS_WEIGHT;
        costs[column] =
            insideCost - EDGE_WEIGHT * edge + meshWeight * offset * offset + hairlineWeight * deviation * deviation;
    }
    return costs;
}

/**
 * Returns for each of the `rays` from limitRays the distance from its `meshRadius` to the edge of the skin: the
 * smoothest curve that has skin inside it and lies on an edge of the photo.
 */
export function findSkinEdge(rays, face) {
    const costs = rays.map((ray) => rateRay(ray, face));
    return findCheapestPath(costs, (index) => getWeight('step', rays[index])).map(
        (column) => column * face.step - MAX_INSET,
    );
}
