import { getRamp, interpolateValues } from '../../../utilities/math/series';
import { getDistance, interpolatePoints, interpolateSpline } from '../../drawing/curves';
import { getLastPoint, getMiddlePoint } from '../../drawing/shapes';
import { joinEnds } from '../layout/lineLayout';
import { filterLine, getEnd, getLineLength, listEnds, POINT_SPACING, resampleLine } from '../lines/line';
import { EYE_DISTANCE } from '../pets/headSpace';
import { toWorkingPixels } from '../workingPixels';

/** The extra clearance of these lines, in working pixels. */
const MARGIN = 7;
/** How far an end reaches for another line, in the units of its space. */
const REACH = 20;
const CLEARANCE = 9;
const SALIENCES = { part: 0.8, fine: 0.42 };

const setSalience = (line, salience) => line.map(({ x, y }) => ({ x, y, salience }));

/** Closes the `arch` of an inner ear along the curve of the skull. */
function outlineInnerEar(arch) {
    const [first, last] = [arch[0], arch[arch.length - 1]];
    const crest = interpolatePoints(interpolatePoints(first, last, 0.5), getMiddlePoint(arch), 0.08);
    const line = [...arch, ...interpolateSpline([last, crest, first], POINT_SPACING).slice(1)];
    return { line, ends: ['fixed', 'fixed'], isFine: true };
}

/** Returns the point on another line that a cut end should meet. */
function findJunction(layout, line, side, unit) {
    const end = getEnd(line, side);
    const reach = REACH * unit;
    const touchedPoint = getDistance(line[0], getLastPoint(line)) < 1 ? end : layout.findNearest(end, reach / 8);
    return touchedPoint ?? layout.findTarget(line, side, 1.4 * reach, 1.5) ?? layout.findNearest(end, reach);
}

function placeLine(layout, { line, ends, furSide, isFine, isPatch, unit }, { picture }) {
    const targets = ends.map((end, side) => {
        if (end === 'cut') {
            return findJunction(layout, line, side, unit);
        }
        return end === 'fixed' ? getEnd(line, side) : null;
    });
    // A bold line would swamp the features of a small head.
    const boldness = isFine ? 0 : picture.faces.length > 0 ? 1 : getRamp(unit, 0.75, 2.75);
    const salience = interpolateValues(SALIENCES.fine, SALIENCES.part, boldness);
    const stroke = joinEnds(setSalience(line, salience), targets);
    layout.addLine(stroke.line, MARGIN);
    return { ...stroke, furSide, isPatch };
}

/** A patch on the face either closes on the forehead or runs on to the top of the head. */
function listFaceLines({ innerEars, patchEdges, size }) {
    const isClosed = patchEdges.length > 0 && getDistance(...patchEdges.map(getLastPoint)) < 1;
    const ends = ['fixed', isClosed ? 'fixed' : 'cut'];
    return [
        ...innerEars.map(outlineInnerEar),
        ...patchEdges.map((line) => ({ line, ends, isFine: true, unit: size / EYE_DISTANCE })),
    ];
}

/** Returns the pieces of a spare `stretch` that have room. A spot is drawn whole or not at all. */
function cutSpareLine(layout, stretch) {
    const { line, isFine, unit } = stretch;
    if (isFine) {
        const isWhole = getDistance(...listEnds(line)) < 1;
        return isWhole && !line.some((point, index) => index % 2 === 0 && layout.hasLineNear(point, MARGIN))
            ? [stretch]
            : [];
    }
    const pieces = filterLine(line, (point) => !layout.hasLineNear(point, CLEARANCE * unit));
    return pieces
        .filter((piece) => getLineLength(piece) > CLEARANCE * unit)
        .map((piece) => ({ ...stretch, line: piece, ends: ['cut', 'cut'] }));
}

/** Adds the lines of the anatomy, and of the pets' inner ears and patches, to `layout`, and returns them as strokes. */
export function placeAnatomy(layout, results) {
    const { anatomy, petHeads, addedInnerEars, size } = results;
    // The mouth is drawn with the features, but other lines must end at it too.
    petHeads.flatMap(({ mouthLines }) => mouthLines).forEach((line) => layout.addLine(line, MARGIN));
    const addedLines = addedInnerEars.map((arch) => outlineInnerEar(resampleLine(toWorkingPixels(arch, size))));
    // Stripes end on the other lines.
    const partLines = [...anatomy.lines].sort((first, second) => Boolean(first.isFine) - Boolean(second.isFine));
    const placeLines = (stretches) => stretches.map((stretch) => placeLine(layout, stretch, results));
    const strokes = placeLines([
        ...partLines.filter(({ isSpare }) => !isSpare),
        ...addedLines,
        ...petHeads.flatMap(listFaceLines),
    ]);
    return [
        ...strokes,
        ...partLines.filter(({ isSpare }) => isSpare).flatMap((stretch) => placeLines(cutSpareLine(layout, stretch))),
    ];
}
