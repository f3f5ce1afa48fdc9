import { findCheapestPath } from '../../../../utilities/math/cheapestPath';
import { createRange, getMedian, interpolateValues } from '../../../../utilities/math/series';
import { isUpward } from '../../featureKit/rays';
import { limitRays, MAX_INSET, MAX_OUTSET } from './limitRays';

// Weights in the cost of an edge: of the non-skin that it encloses, of its squared offset from the mesh, and of a
// step from one ray to the next. The mesh knows the jaw well, and the neck beyond it is skin too. It knows nothing
// about the hairline.
const JAW_WEIGHTS = { skin: 0.06, mesh: 0.014, step: 0.5 };
const HAIRLINE_WEIGHTS = { skin: 0.35, mesh: 0.0008, step: 0.3 };
/** The reward for lying on an edge of the photo. */
const EDGE_WEIGHT = 6;
const MAX_EDGE = 0.16;
/** Most hairlines lie about this far above the mesh, and few but a baby's lie far beyond it. */
const TYPICAL_OUTSET = 12;
const BALDNESS_WEIGHTS = { adult: 0.009, baby: 0.001 };
const BANGS_WEIGHT = 0.0025;
const FORBIDDEN_COST = 1000;

/** The cost of enclosing a pixel of the background. One of the subject costs 1 less, and one of skin 2 less again. */
const BACKGROUND_COST = 1.65;
/** Skin is at most this rough, relative to the cheeks. */
const ROUGHNESS_TOLERANCE = { factor: 1.7, margin: 0.025 };
/** An edge is rough on both of its sides, so the lesser of two samples this far apart keeps the skin before it smooth. */
const ROUGHNESS_TAP_DISTANCE = 3;

// The barrier grows as a ray crosses pixels that cost more than MIN_BARRIER_COST, and adds to the cost of all beyond
// them. It keeps out a hat of the skin's color above a band of hair.
const MIN_BARRIER_COST = 0.15;
const BARRIER_RATES = { insideMesh: 0.1, outsideMesh: 0.2 };
const MAX_BARRIER = 1.6;

/** The distances from the skin's edge at which the silhouette is looked for. */
const SCALP_GAPS = createRange(0, 22, 2);
const MAX_BALD_GAP = 9;

const getWeight = (name, { hairShare }) => interpolateValues(JAW_WEIGHTS[name], HAIRLINE_WEIGHTS[name], hairShare);

/** Returns the cost of ending the skin at each step along `ray`. */
function rateRay(ray, { patch: { getEdge }, skinMap: { getSkin, getRoughness, getMask, skinRoughness }, step, youth }) {
    const { x: dx, y: dy, meshRadius, minRadius, maxRadius, featureRadius, hairShare, scalpShare } = ray;
    const skinWeight = step * getWeight('skin', ray);
    const meshWeight = getWeight('mesh', ray);
    const baldnessWeight = interpolateValues(BALDNESS_WEIGHTS.adult, BALDNESS_WEIGHTS.baby, youth);
    const typicalOffset = -dy * scalpShare * TYPICAL_OUTSET;
    const maxSkinRoughness = ROUGHNESS_TOLERANCE.factor * skinRoughness + ROUGHNESS_TOLERANCE.margin;

    /** Returns 0 up to the roughness of skin, and 1 from twice that. */
    function rateRoughness(x, y) {
        const outer = getRoughness(x, y);
        if (outer <= maxSkinRoughness) {
            return 0;
        }
        const inner = getRoughness(x - ROUGHNESS_TAP_DISTANCE * dx, y - ROUGHNESS_TAP_DISTANCE * dy);
        return inner <= maxSkinRoughness ? 0 : Math.min(outer, inner, 2 * maxSkinRoughness) / maxSkinRoughness - 1;
    }

    const costs = new Float32Array(Math.floor((MAX_INSET + MAX_OUTSET) / step) + 1).fill(FORBIDDEN_COST);
    const firstColumn = Math.ceil((minRadius - meshRadius + MAX_INSET) / step);
    const lastColumn = (maxRadius - meshRadius + MAX_INSET) / step;
    let insideCost = 0;
    let barrier = 0;
    for (let column = firstColumn; column <= lastColumn; column += 1) {
        const offset = column * step - MAX_INSET;
        const x = dx * (meshRadius + offset);
        const y = dy * (meshRadius + offset);
        let edge = 0;
        if (meshRadius + offset <= featureRadius) {
            insideCost -= skinWeight * getSkin(x, y);
        } else if (barrier >= MAX_BARRIER) {
            insideCost += skinWeight * barrier;
        } else {
            const roughness = hairShare > 0 ? hairShare * rateRoughness(x, y) : 0;
            const pixelCost = BACKGROUND_COST + roughness - getMask(x, y) * (1 + 2 * getSkin(x, y));
            const barrierRate = offset > 0 ? BARRIER_RATES.outsideMesh : BARRIER_RATES.insideMesh;
            insideCost += skinWeight * (pixelCost + barrier);
            barrier += step * barrierRate * Math.max(roughness, pixelCost - MIN_BARRIER_COST);
            edge = Math.min(MAX_EDGE, getEdge(x, y, dx, dy));
        }
        const deviation = offset - typicalOffset;
        const hairlineWeight = deviation > 0 ? baldnessWeight : hairShare * BANGS_WEIGHT;
        costs[column] =
            insideCost - EDGE_WEIGHT * edge + meshWeight * offset * offset + hairlineWeight * deviation * deviation;
    }
    return costs;
}

/** On a bald or shaved head the skin ends just short of the silhouette. This moves its edge onto the silhouette. */
function extendOverScalp(offsets, rays, { isBackground }) {
    function measureGap({ x, y, meshRadius, scalpShare }, index) {
        const radius = meshRadius + offsets[index];
        const isOutside = (gap) => isBackground(x * (radius + gap), y * (radius + gap));
        return (scalpShare === 1 ? SCALP_GAPS.find(isOutside) : null) ?? Infinity;
    }

    const gaps = rays.map(measureGap);
    const isBald = getMedian(gaps.filter((_, index) => isUpward(rays[index]))) < MAX_BALD_GAP;
    return offsets.map((offset, index) => offset + (isBald && gaps[index] < Infinity ? gaps[index] : 0));
}

/**
 * Finds the smoothest curve that has skin inside it and lies on an edge of the photo. Returns the `rays` of limitRays,
 * and the `offsets` of the curve from the `meshRadius` of each.
 */
export function traceSkinEdge(face, ears, lenses) {
    const rays = limitRays(face, ears, lenses);
    const costs = rays.map((ray) => rateRay(ray, face));
    const columns = findCheapestPath(costs, (index) => getWeight('step', rays[index]));
    const offsets = columns.map((column) => column * face.step - MAX_INSET);
    return { rays, offsets: extendOverScalp(offsets, rays, face.skinMap) };
}
