import { getMean, interpolateValues } from '../../../utilities/math/series';
import { filterLine, getMeanSalience } from '../lines/line';
import { sampleBoundary } from '../workingPixels';
import { measureContrast, measureHeights } from './weighLine';

/** What an edge needs to replace the ridge beside it. */
const MIN_EDGE = { score: 0.15, salience: 0.3 };
/** On a rounded object or a toy, most edges follow glints and stitches. */
const MIN_PRECISIONS = { rounded: 0.75, other: 0.4 };

/** Returns the line of an edge's arc, which is as salient as the boundary along it, or as its own contrast makes it. */
function rateArc({ points, length }, precision, results) {
    const sharpness = getMeanSalience(points) * Math.min(1.15, (length / 80) ** 0.25);
    // Within one material, an edge is a seam of an angular object, and elsewhere more often a shadow.
    const seamWeight = results.subjectKind === 'angularObject' ? 1 : 0.45;
    // Where the model has not looked, a change of material stands in for its boundary.
    const borderWeight = sampleBoundary(results, points[0]) === 0 ? 2.4 : 1.2;
    const weight = interpolateValues(seamWeight, borderWeight, measureContrast(results, points, 4));
    // The furrows of a coat are drawn as fur.
    const ownSalience = results.isOnPet(points[points.length >> 1]) ? 0 : weight * sharpness;
    const salience = Math.max(ownSalience, 3.2 * getMean(measureHeights(points, results)));
    return points.map(({ x, y }) => ({ x, y, salience, precision }));
}

/** Returns the stretches of the photo's edges that bound a part, as lines, best first. */
export function listSalientEdges(results) {
    const { picture, subjectKind } = results;
    const isRounded = !picture.hasBackground && picture.faces.length === 0 && subjectKind !== 'angularObject';
    const minPrecision = isRounded ? MIN_PRECISIONS.rounded : MIN_PRECISIONS.other;
    return results.edges
        .filter(({ score, precision }) => score > MIN_EDGE.score && precision > minPrecision)
        .flatMap(({ arcs, precision }) => {
            // The ends of an edge hook toward whatever it meets.
            const line = arcs.flatMap((arc) => rateArc(arc, precision, results).slice(1)).slice(0, -1);
            return filterLine(line, ({ salience }) => salience > MIN_EDGE.salience);
        });
}
