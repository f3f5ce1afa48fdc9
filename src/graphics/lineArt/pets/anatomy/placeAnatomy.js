import { getRamp, interpolateValues } from '../../../../utilities/math/series';
import { getDistance, interpolatePoints, interpolateSpline } from '../../../drawing/curves';
import { getMiddlePoint } from '../../../drawing/shapes';
import { findNearestHead } from '../../fur/petHeads';
import { joinEnds } from '../../layout/lineLayout';
import { getEnd, POINT_SPACING, resampleLine } from '../../lines/line';
import { toWorkingPixels } from '../../workingPixels';
import { getLastPoint } from '../points';

/** The extra clearance of these lines, in working pixels. */
const MARGIN = 7;
/** How far an end reaches for another line, in head sizes. */
const REACH = 0.5;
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
function findJunction(layout, line, side, { petHeads }) {
    const end = getEnd(line, side);
    const reach = REACH * findNearestHead(petHeads, end).size;
    const touchedPoint = getDistance(line[0], getLastPoint(line)) < 1 ? end : layout.findNearest(end, reach / 8);
    return touchedPoint ?? layout.findTarget(line, side, 1.4 * reach, 1.5) ?? layout.findNearest(end, reach);
}

function placeLine(layout, { line, ends, furSide, isFine, isPatch }, results) {
    const targets = ends.map((end, side) => {
        if (end === 'cut') {
            return findJunction(layout, line, side, results);
        }
        return end === 'fixed' ? getEnd(line, side) : null;
    });
    // A bold line would swamp the features of a small head.
    const boldness = isFine ? 0 : getRamp(findNearestHead(results.petHeads, line[0]).size, 30, 110);
    const salience = interpolateValues(SALIENCES.fine, SALIENCES.part, boldness);
    const stroke = joinEnds(setSalience(line, salience), targets);
    layout.addLine(stroke.line, MARGIN);
    return { ...stroke, furSide, isPatch };
}

/** A blaze either closes on the forehead or runs on to the top of the head. */
function listFaceLines({ innerEars, blaze }) {
    const isBlazeClosed = blaze.length > 0 && getDistance(getLastPoint(blaze[0]), getLastPoint(blaze[1])) < 1;
    return [
        ...innerEars.map(outlineInnerEar),
        ...blaze.map((line) => ({ line, ends: ['fixed', isBlazeClosed ? 'fixed' : 'cut'], isFine: true })),
    ];
}

/** Adds the lines of the pets' parts, inner ears and blazes to `layout`, and returns them as strokes. */
export function placeAnatomy(layout, results) {
    const { anatomy, petHeads, addedInnerEars, size } = results;
    // The mouth is drawn with the features, but other lines must end at it too.
    petHeads.flatMap(({ mouthLines }) => mouthLines).forEach((line) => layout.addLine(line, MARGIN));
    const addedLines = addedInnerEars.map((arch) => outlineInnerEar(resampleLine(toWorkingPixels(arch, size))));
    // Stripes end on the other lines.
    const partLines = [...anatomy.lines].sort((first, second) => Boolean(first.isFine) - Boolean(second.isFine));
    return [...partLines, ...addedLines, ...petHeads.flatMap(listFaceLines)].map((stretch) =>
        placeLine(layout, stretch, results),
    );
}
