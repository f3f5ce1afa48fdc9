import { containsPoint, getDistance } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { getArcEnd, sampleArc, splitIntoArcs } from '../layout/arcs';
import { getCosine } from '../lines/ends';
import { getMeanSalience, getScore } from '../lines/line';
import { linkCollinearLines } from '../lines/linkLines';
import { traceLinesInMask } from '../lines/traceLines';
import { sampleFibers } from '../strands/fibers';
import { isObject } from '../subjectKind';

/** The salience of the grain of wood or a glint, which a crease in an object must exceed. */
const GRAIN_SALIENCE = 0.4;

/** Hair and fur get strands instead, and necks and exact shapes look better plain. */
function canHaveCrease({ hair, isOnPet, isOnSubject, outlines }, point) {
    const isOnNeck = hair.heads.some((head) => getDistance(movePoint(head, 0, head.size / 2), point) < head.size / 2);
    const isInShape = outlines.some((line) => line[0].isExact && containsPoint([line], point));
    return isOnSubject(point) && !isOnNeck && !isInShape && !isOnPet(point) && !hair.containsPoint(point);
}

/** Returns the crease along `arc`. A rung is short and straight on a strongly ribbed subject, like a fret. */
function createCrease(arc, grain, { picture, textureMap }) {
    const middle = getArcEnd(arc, arc.length / 2);
    const isRibbed = !picture.hasBackground && sampleFibers(textureMap, middle).amplitude > 0.65;
    const isRung = isRibbed && arc.curvature === 0 && arc.length < 50;
    // A tight curve is more often part of a print.
    const length = arc.length * Math.max(0, 1 - 20 * Math.abs(arc.curvature));
    return { arc, middle, isRung, score: (getMeanSalience(arc.points) - (isRung ? 0 : grain)) * Math.sqrt(length) };
}

/**
 * Returns the arcs of the crease map as `{ line, isStripe, score }`, best first. A stripe is a rung or has parallel
 * neighbors, and is nearly straight. Any other crease is a fold, which on an angular object is mostly grain.
 */
export function collectCreases(results) {
    const { picture, creaseMap, subjectKind, size } = results;
    const grain = isObject(subjectKind) ? GRAIN_SALIENCE : 0;
    const isAngular = subjectKind === 'angularObject';
    const lines = traceLinesInMask(creaseMap, 7, results).filter((line) => getMeanSalience(line) > grain);
    const creases = linkCollinearLines(lines, size)
        .filter((line) => getScore(line) > 0.22)
        .flatMap((line) => splitIntoArcs(line, { arc: 6, curve: isAngular ? 5 : 0.3 }))
        .map((arc) => createCrease(arc, grain, results))
        .filter(({ middle, score }) => score > 2 && canHaveCrease(results, middle))
        .sort((first, second) => second.score - first.score);
    const isParallel = (first, second) => Math.abs(getCosine(first, second)) > 0.99 && getDistance(first, second) < 35;
    return creases.flatMap(({ arc, middle, isRung, score }) => {
        const isStripe = isRung || creases.filter((other) => isParallel(middle, other.middle)).length > 2;
        const isDrawn = isStripe ? Math.abs(arc.curvature) < 0.003 : !isAngular || (picture.hasBackground && score > 6);
        return isDrawn ? { line: sampleArc(arc), isStripe, score } : [];
    });
}
