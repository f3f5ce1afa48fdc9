import { clamp } from '../../../utilities/clamp';
import { getRamp, interpolateValues, smoothSeries } from '../../../utilities/math/series';
import { getDistance } from '../../drawing/curves';
import { createLineLayout } from '../layout/lineLayout';
import { getLineLength, getMeanSalience, listEnds, POINT_SPACING, rateLine } from '../lines/line';
import { linkCollinearLines } from '../lines/linkLines';
import { traceLinesInMask } from '../lines/traceLines';
import { listSalientEdges } from './listSalientEdges';
import { measureContrast } from './sideColors';

/** In working pixels. Lines that are closer are the same boundary. */
const CLEARANCE = 7;
/** A typical page has lines of this total `length` with at least TYPICAL_SALIENCE. */
const PAGE_KINDS = {
    subject: { length: 7000, gains: [0.95, 1.2] },
    subjectInScene: { length: 5200, gains: [0.55, 1.4] },
    scene: { length: 8500, gains: [0.7, 1.7] },
};
const TYPICAL_SALIENCE = 0.33;
/** Within one material and between two. */
const WEIGHTS = { subject: [1, 1.08], background: [0.6, 1.25] };
/** The parts of an object have precise edges, so this much of the salience of any other line is a glint or a shadow. */
const NOISE_SALIENCES = { angularObject: 0.3, roundObject: 0.1 };

/** Returns the parts of `lines` that double no earlier one. */
function removeDoubles(lines, size) {
    const layout = createLineLayout({ size, isInMask: () => true, isCleared: () => false });
    for (const line of lines) {
        layout.cutLine(line, CLEARANCE).forEach((piece) => piece.length > 2 && layout.addLine(piece));
    }
    return layout.lines;
}

/** A line matters more if it parts two materials and lies on the subject. A precise or a long one has less `noise`. */
function weighLine(line, noise, results) {
    const { precision } = line[0];
    const weights = results.isOnSubject(line[line.length >> 1]) ? WEIGHTS.subject : WEIGHTS.background;
    const weight = interpolateValues(...weights, measureContrast(results, line, 12));
    const certainty = 0.85 * Math.max(precision, 0.6 * getRamp(getDistance(...listEnds(line)), 40, 160));
    const saliences = smoothSeries(
        line.map(({ salience }) => salience),
        precision > 0 ? 0 : 6,
    );
    line.forEach((point, index) => (point.salience = Math.max(0, weight * saliences[index] - noise * (1 - certainty))));
}

/** Returns the factor that gives a soft photo more lines and a busy one fewer. */
function computeGain(points, { hasBackground, silhouette }, subjectKind) {
    const sceneKind = silhouette ? 'subjectInScene' : 'scene';
    const { length, gains } = PAGE_KINDS[hasBackground ? sceneKind : 'subject'];
    const saliences = new Float32Array(points.map(({ salience }) => salience)).sort();
    const salience = saliences[saliences.length - Math.round(length / POINT_SPACING)] ?? 0;
    return clamp((TYPICAL_SALIENCE / salience) ** 0.7, gains[0], subjectKind === 'angularObject' ? 1 : gains[1]);
}

/**
 * Returns the lines between the parts of the picture, in working pixels. They follow the photo's edges where it has
 * any, and elsewhere the ridges of the outline map.
 */
export function collectOutlines(results) {
    const { picture, outlineMap, subjectKind, size } = results;
    const fragments = removeDoubles([...listSalientEdges(results), ...traceLinesInMask(outlineMap, 4, results)], size);
    const noise = NOISE_SALIENCES[subjectKind] ?? 0;
    fragments.forEach((line) => weighLine(line, noise, results));
    const points = fragments.flat();
    const gain = computeGain(points, picture, subjectKind);
    points.forEach((point) => (point.salience *= gain));
    // A faint fragment would lead a clear line astray.
    const isWorthLinking = (line) => rateLine(getMeanSalience(line), getLineLength(line)) > 0.12 + noise / 4;
    return linkCollinearLines(fragments.filter(isWorthLinking), size, ({ precision }) => 2 - precision);
}
