import { taperStroke } from '../../drawing/taperStroke';
import { listFeathers } from '../animals/feathers';
import { getLoneKind } from '../animals/getLoneKind';
import { findRuns, POINT_SPACING } from '../lines/line';
import { toPictureUnits } from '../workingPixels';
import { placeLocks } from './locks';
import { findNearestHead } from './petHeads';

/** In head sizes. */
const FORM_LINE_CLEARANCE = 0.07;
const MIN_FORM_LINE_LENGTH = 0.17;
/** A head of this many working pixels has form lines as wide as a crease. They grow more slowly than it does. */
const REFERENCE_HEAD_SIZE = 60;

/** Adds the lines of the brows, muzzle, ears and chest where `layout` has room, and returns them as strokes. */
function placeFormLines(layout, { petHeads, anatomy, isOnPet }) {
    return [...petHeads.flatMap(({ formLines }) => formLines), ...anatomy.folds].flatMap((line) => {
        const { size } = findNearestHead(petHeads, line[0]);
        const minPointCount = Math.max(line.length / 2, (MIN_FORM_LINE_LENGTH * size) / POINT_SPACING);
        const pieces = findRuns(
            line,
            (point) => isOnPet(point) && !layout.hasLineNear(point, FORM_LINE_CLEARANCE * size),
        )
            .filter(({ start, end }) => end - start > minPointCount)
            .map(({ start, end }) => line.slice(start, end));
        pieces.forEach((piece) => layout.addLine(piece));
        return pieces.map((piece) => ({ line: piece, weight: Math.cbrt(size / REFERENCE_HEAD_SIZE) }));
    });
}

/** Adds the pets' fine brush strokes to `layout`, and returns their fills in picture units. */
export function drawFur(layout, results, style) {
    const { petHeads, size } = results;
    const listCoatStrokes = getLoneKind(results.picture) === 'bird' ? listFeathers : placeLocks;
    petHeads.flatMap(({ whiskers }) => whiskers).forEach((line) => layout.addLine(line));
    return [...placeFormLines(layout, results), ...listCoatStrokes(layout, results, style)].map(
        ({ line, weight, taper }) => [taperStroke(toPictureUnits(line, size), weight * style.widths.crease, taper)],
    );
}
