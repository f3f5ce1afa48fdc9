import { getDistance } from '../../drawing/curves';
import { getMiddlePoint } from '../../drawing/shapes';
import { sampleArc, splitIntoArcs } from '../layout/arcs';
import { getLineLength, getMeanSalience, measureTurning, getSidePoints } from '../lines/line';
import { linkCollinearLines } from '../lines/linkLines';
import { traceLinesInMask } from '../lines/traceLines';
import { compareMaterials } from '../materials';
import { isObject } from '../subjectKind';
import { sampleColor } from '../workingPixels';

const MIN_POINT_COUNT = 7;
/** The salience of the grain of wood or a glint, which a seam in an object must exceed. */
const GRAIN_SALIENCE = 0.4;

/** Each radian that a crease turns counts as much against it as this many working pixels count for it. */
const rateCrease = (salience, length, turning) => salience * Math.sqrt(Math.max(0, length - 14 * turning));

/** A fold has the color of its cloth, and a stroke of a letter has not. */
function isPrinted(line, results) {
    const index = line.length >> 1;
    const color = sampleColor(results, line[index]);
    const isDistinct = (point) => compareMaterials(color, sampleColor(results, point)) > 0.25;
    return line.length < 3 * MIN_POINT_COUNT && getSidePoints(line, index, 6).some(isDistinct);
}

function createFold(line) {
    return {
        line,
        isStraight: false,
        score: rateCrease(getMeanSalience(line), getLineLength(line), 1.8 * measureTurning(line)),
    };
}

/** A seam of an object is a single arc. More than half of a circle is completed, as on a wheel. */
function createSeam(arc) {
    const turn = Math.abs(arc.curvature * arc.length);
    const salience = getMeanSalience(arc.points) - GRAIN_SALIENCE;
    if (turn > 3.5 && arc.length > 14 * turn && arc.roughness * turn < 0.04 * arc.length) {
        const [start, ...points] = sampleArc({ ...arc, length: (2 * Math.PI * arc.length) / turn });
        return { line: [start, ...points, start], isStraight: false, score: rateCrease(salience, 2 * arc.length, 0) };
    }
    return { line: sampleArc(arc), isStraight: turn === 0, score: rateCrease(salience, arc.length, turn) };
}

/** Ribs, planks and strings come in rows, whereas a straight line on its own is more often grain. */
function collectSeams(lines, { subjectKind, size }) {
    const penalties = { arc: 3, curve: subjectKind === 'angularObject' ? 5 : 0 };
    const seams = linkCollinearLines(
        lines.filter((line) => getMeanSalience(line) > 1.4 * GRAIN_SALIENCE),
        size,
    )
        .flatMap((line) => splitIntoArcs(line, penalties))
        .map(createSeam)
        .filter(({ score }) => score > 2);
    const middles = seams.filter(({ isStraight }) => isStraight).map(({ line }) => getMiddlePoint(line));
    const isInRow = (line) => middles.filter((middle) => getDistance(middle, getMiddlePoint(line)) < 35).length > 2;
    return seams.map((seam) => (seam.isStraight && !isInRow(seam.line) ? { ...seam, score: 0.6 * seam.score } : seam));
}

/** Returns the lines of the crease map as `{ line, isStraight, score }`, best first. */
export function collectCreases(results) {
    const { creaseMap, hair, isOnSubject, subjectKind } = results;
    function weighCrease(crease) {
        const middle = getMiddlePoint(crease.line);
        const isOnNeck = hair.heads.some(
            ({ x, y, size }) => getDistance({ x, y: y + 0.5 * size }, middle) < 0.45 * size,
        );
        const weight =
            isOnNeck || results.isOnPet(middle) || hair.containsPoint(middle) ? 0 : isOnSubject(middle) ? 1 : 0.4;
        return { ...crease, score: weight * crease.score };
    }
    const lines = traceLinesInMask(creaseMap, MIN_POINT_COUNT, results);
    const creases = isObject(subjectKind)
        ? collectSeams(lines, results)
        : lines.filter((line) => !isPrinted(line, results)).map(createFold);
    return creases.map(weighCrease).sort((first, second) => second.score - first.score);
}
