import { getMean, interpolateValues, smoothSeries } from '../../../utilities/math/series';
import { findRuns, getMeanSalience } from '../lines/line';
import { sampleParallelLine } from '../lines/lineMap';
import { measureContrast } from './sideColors';

/** What an edge needs to replace the ridge beside it. */
const MIN_EDGE = { score: 0.15, salience: 0.3 };

/** Returns the line of an edge's arc, which is as salient as the ridge beside it, or as its own contrast makes it. */
function rateArc({ points, length }, precision, results) {
    const { outlineMap, size, subjectKind } = results;
    const sampleRidge = (_, index) => (index % 3 === 0 ? sampleParallelLine(outlineMap, size, points, index) : []);
    const ridgeSaliences = smoothSeries(points.flatMap(sampleRidge), 1);
    const sharpness = getMeanSalience(points) * Math.min(1.15, (length / 80) ** 0.25);
    // Within one material, an edge is a seam of an angular object, and elsewhere more often a shadow.
    const weight = interpolateValues(
        subjectKind === 'angularObject' ? 1 : 0.45,
        1.2,
        measureContrast(results, points, 4),
    );
    // The furrows of a coat are drawn as fur.
    const ownSalience = results.isOnPet(points[points.length >> 1]) ? 0 : weight * sharpness;
    const arcSalience = Math.max(ownSalience, Math.min(getMean(ridgeSaliences), 2.5 * sharpness));
    const getSalience = (index) => Math.max(arcSalience, 0.85 * ridgeSaliences[(index / 3) | 0]);
    return points.map(({ x, y }, index) => ({ x, y, salience: getSalience(index), precision }));
}

/** Returns the stretches of the photo's edges that bound a part, as lines, best first. */
export function listSalientEdges(results) {
    return results.edges
        .filter(({ score }) => score > MIN_EDGE.score)
        .flatMap(({ arcs, precision }) => {
            // The ends of an edge hook toward whatever it meets.
            const line = arcs.flatMap((arc) => rateArc(arc, precision, results).slice(1)).slice(0, -1);
            const runs = findRuns(line, ({ salience }) => salience > MIN_EDGE.salience);
            return runs.map(({ start, end }) => line.slice(start, end));
        });
}
