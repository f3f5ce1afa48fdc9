import { findCheapestPath } from '../../../../utilities/math/cheapestPath';
import { MAX_INSET, MAX_OUTSET } from './limitRays';

/** The cost of a step from one ray to the next, relative to that of enclosing one sample that is not skin. */
const STEP_COST = 1.2;
const FORBIDDEN_COST = 1000;
/** Skin beyond this many samples without any is an ear, or another face. */
const MAX_GAP_COUNT = 8;

/** Returns the cost of ending the skin at each step along `ray`. */
function rateRay(ray, { parts: { getFace }, step }) {
    const { x, y, meshRadius, minRadius, maxRadius } = ray;
    const costs = new Float32Array(Math.floor((MAX_INSET + MAX_OUTSET) / step) + 1).fill(FORBIDDEN_COST);
    const lastColumn = (maxRadius - meshRadius + MAX_INSET) / step;
    let cost = 0;
    let minCost = 0;
    for (let column = Math.ceil((minRadius - meshRadius + MAX_INSET) / step); column <= lastColumn; column += 1) {
        const radius = meshRadius + column * step - MAX_INSET;
        cost += cost > minCost + MAX_GAP_COUNT ? 1 : 1 - 2 * getFace(x * radius, y * radius);
        minCost = cost < minCost ? cost : minCost;
        costs[column] = cost;
    }
    return costs;
}

/**
 * Finds the smoothest curve around the skin of the face. Returns its offset from the `meshRadius` of each of the `rays`
 * of limitRays.
 */
export function traceSkinEdge(rays, face) {
    const costs = rays.map((ray) => rateRay(ray, face));
    return findCheapestPath(costs, () => STEP_COST).map((column) => column * face.step - MAX_INSET);
}
