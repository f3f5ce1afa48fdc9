import { getMean, getMedian, smoothSeries, sumValues } from '../../../../../utilities/math/series';
import { CROWN_ANGLES, HAIRLINE_ANGLES } from '../hair/scalp';

/** The segmenter marks hardly any hair on a shaved head. */
const MIN_HAIR_AREA = 200;

const isKnown = (value) => value !== null;

/** Returns those of `values` whose angle, to either side, lies between the two limits. */
const selectAngles = (values, angles, minAngle, maxAngle) =>
    values.filter((_, index) => Math.abs(angles[index]) >= minAngle && Math.abs(angles[index]) <= maxAngle);

/** A hidden value is that of its mirror image, or else near the median of all and `usualValue`. */
function completeSeries(values, usualValue) {
    const median = getMedian([...values.filter(isKnown), usualValue, usualValue]);
    return values.map((value, index) => value ?? values[values.length - 1 - index] ?? median);
}

/**
 * Returns a result of traceHair.js without gaps, and with these measures:
 * - whether it `isShaved`
 * - `sideThickness`, `topThickness` and `fallThickness`
 * - `drop`, `minDrop` and `raggedness` of the hairline on the forehead
 * - `steepness` above it: 1 for hair that runs down, and -1 for hair that runs across
 * - `slant` above it: positive for hair that runs down to the right
 */
export function summarizeHair(trace) {
    const drops = completeSeries(trace.drops, 0);
    const smoothDrops = smoothSeries(drops, 2);
    const dents = drops.map((drop, index) => Math.abs(drop - smoothDrops[index]));
    const thicknesses = completeSeries(trace.thicknesses, 8);
    const flows = selectAngles(trace.flows, HAIRLINE_ANGLES, 0, 40).filter(Boolean);
    const weight = 0.5 + sumValues(flows.map(({ coherence }) => coherence));
    const averageFlows = (getValue) =>
        sumValues(flows.map(({ angle, coherence }) => coherence * getValue(2 * angle))) / weight;
    return {
        ...trace,
        drops,
        smoothDrops,
        thicknesses,
        isShaved:
            trace.texture.area < MIN_HAIR_AREA && selectAngles(trace.thicknesses, CROWN_ANGLES, 0, 45).some(isKnown),
        sideThickness: getMedian(selectAngles(thicknesses, CROWN_ANGLES, 60, 90)),
        topThickness: Math.max(...selectAngles(thicknesses, CROWN_ANGLES, 0, 30)),
        fallThickness: getMedian([...trace.falls.flatMap((fall) => fall.thicknesses.slice(1, 5)).filter(isKnown), 12]),
        drop: getMedian(selectAngles(drops, HAIRLINE_ANGLES, 0, 40)),
        minDrop: Math.min(...selectAngles(smoothDrops, HAIRLINE_ANGLES, 0, 30)),
        raggedness: getMean(selectAngles(dents, HAIRLINE_ANGLES, 0, 60)),
        steepness: averageFlows(Math.cos),
        slant: -averageFlows(Math.sin),
    };
}
