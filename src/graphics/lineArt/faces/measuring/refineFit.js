import { findBest } from '../../../../utilities/math/series';

/**
 * One pass of coordinate ascent. Tries each parameter of `fit` that `steps` names at one step less and one step more.
 * Returns `{ item, score }` for the best fit.
 */
export function refineFit(fit, steps, rateFit) {
    let best = { item: fit, score: rateFit(fit) };
    for (const [name, step] of Object.entries(steps)) {
        const { item } = best;
        const neighbors = [-step, step].map((offset) => ({ ...item, [name]: item[name] + offset }));
        const bestNeighbor = findBest(neighbors, rateFit);
        best = bestNeighbor.score > best.score ? bestNeighbor : best;
    }
    return best;
}
