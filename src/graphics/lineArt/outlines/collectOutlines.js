import { clamp } from '../../../utilities/clamp';
import { createLineLayout } from '../layout/lineLayout';
import { getScore, POINT_SPACING } from '../lines/line';
import { linkCollinearLines } from '../lines/linkLines';
import { traceLinesInMask } from '../lines/traceLines';
import { findRings, findShapes } from './findShapes';
import { listSalientEdges } from './listSalientEdges';
import { weighLine } from './weighLine';

/** In working pixels. Lines that are closer are the same boundary. */
const CLEARANCE = 7;
/** A typical scene has lines of this total length with at least TYPICAL_SALIENCE. */
const TYPICAL_LENGTHS = { withSubject: 6500, withoutSubject: 8500 };
const TYPICAL_SALIENCE = 0.33;

/** Returns the parts of `lines` that double no earlier one. */
function removeDoubles(lines, size) {
    const layout = createLineLayout({ size, isInMask: () => true, isCleared: () => false });
    for (const line of lines) {
        layout.cutLine(line, CLEARANCE).forEach((piece) => piece.length > 2 && layout.addLine(piece));
    }
    return layout.lines;
}

/** A fainter fragment would lead a clear line astray. */
const isClear = (line) => getScore(line) > 0.17;

/** Gives a soft scene more lines and a busy one fewer. */
function normalizeSalience(points, { picture, subjectKind }) {
    const length = picture.silhouette ? TYPICAL_LENGTHS.withSubject : TYPICAL_LENGTHS.withoutSubject;
    const saliences = new Float32Array(points.map(({ salience }) => salience)).sort();
    const salience = saliences[saliences.length - Math.round(length / POINT_SPACING)] ?? 0;
    const gain = clamp((TYPICAL_SALIENCE / salience) ** 0.7, 0.6, subjectKind === 'angularObject' ? 1 : 1.7);
    points.forEach((point) => (point.salience *= gain));
}

/**
 * Returns the lines between the parts of the picture, in working pixels. They follow the photo's edges where it has
 * any, and elsewhere the ridges of the outline map. The shapes of findShapes.js come first.
 */
export function collectOutlines(results) {
    const { picture, outlineMap, size } = results;
    const ridges = traceLinesInMask(outlineMap, 4, results).filter((line) => picture.hasBackground || isClear(line));
    const rings = findRings(ridges, picture);
    const fragments = removeDoubles([...rings, ...listSalientEdges(results), ...ridges], size);
    fragments.forEach((line) => weighLine(line, results));
    if (picture.hasBackground) {
        normalizeSalience(fragments.flat(), results);
    }
    return [...findShapes(rings, results), ...linkCollinearLines(fragments.filter(isClear), size, 100)];
}
