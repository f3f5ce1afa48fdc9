/** The steps of the search, in deviations. */
const STEPS = [1, 1, 0.5, 0.5, 0.25];
/** The score that a parameter loses at one deviation from its expected value. */
const DEVIATION_COST = 0.012;

/**
 * Searches for the parameters with the highest `getScore(parameters)`, one at a time, and returns them with that
 * `score`. `priors` has `[expected, deviation]` for each name. A flat score gives the expected values.
 */
export function fitParameters(priors, getScore) {
    const names = Object.keys(priors);
    const parameters = Object.fromEntries(names.map((name) => [name, priors[name][0]]));
    let cost = 0;
    let score = getScore(parameters);

    function tryStep(name, step) {
        const value = parameters[name];
        const deviation = priors[name][1];
        const offset = (value - priors[name][0]) / deviation;
        const nextCost = cost + DEVIATION_COST * step * (2 * offset + step);
        parameters[name] = value + step * deviation;
        const nextScore = getScore(parameters) - nextCost;
        if (nextScore > score) {
            score = nextScore;
            cost = nextCost;
            return true;
        }
        parameters[name] = value;
        return false;
    }

    STEPS.forEach((step) => names.forEach((name) => tryStep(name, step) || tryStep(name, -step)));
    return { ...parameters, score };
}

/** Returns the best result of fitParameters for several `priorsList`. */
export function fitBestParameters(priorsList, getScore) {
    return priorsList
        .map((priors) => fitParameters(priors, getScore))
        .reduce((best, fit) => (fit.score > best.score ? fit : best));
}
