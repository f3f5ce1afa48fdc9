import { taperStroke } from '../../drawing/taperStroke';
import { findRuns, POINT_SPACING } from '../lines/line';
import { toPictureUnits } from '../workingPixels';
import { createEarHairs } from './ears';
import { createToes } from './paws';
import { findNearestHead } from './petHeads';
import { placeFurrows } from './placeFurrows';

/** In head sizes. */
const FORM_LINE_CLEARANCE = 0.08;
const MIN_FORM_LINE_LENGTH = 0.2;
/** A head of this many working pixels has form lines as wide as a crease. They grow more slowly than it does. */
const REFERENCE_HEAD_SIZE = 60;
const TOE_BRUSH = { weight: 2, taper: { startTaper: 0, endTaper: 0.7 } };

/** Returns the lines of the brows and the muzzle, where the photo has given no line of its own. */
function listFormStrokes(layout, head, isOnPet) {
    const isFree = (point) => isOnPet(point) && !layout.hasLineNear(point, FORM_LINE_CLEARANCE * head.size);
    return head.formLines.flatMap((line) =>
        findRuns(line, isFree)
            .filter(
                ({ start, end }) =>
                    end - start > Math.max(line.length / 2, (MIN_FORM_LINE_LENGTH * head.size) / POINT_SPACING),
            )
            .map(({ start, end }) => ({
                line: line.slice(start, end),
                weight: Math.sqrt(head.size / REFERENCE_HEAD_SIZE),
            })),
    );
}

/** Adds the pets' fine brush strokes to `layout`, and returns their fills in picture units. */
export function drawFur(layout, results, style) {
    const { petHeads, ears, outlinedEars, paws, coat, isOnPet, size } = results;
    const furryEars = coat === 'long' ? [...ears, ...outlinedEars] : [];
    const strokes = [
        ...petHeads.flatMap((head) => listFormStrokes(layout, head, isOnPet)),
        ...furryEars
            .flatMap((ear) => createEarHairs(ear, findNearestHead(petHeads, ear[0])))
            .map((line) => ({ line, weight: 1 })),
        ...paws.flatMap(createToes).map((line) => ({ line, ...TOE_BRUSH })),
    ];
    [...strokes.map(({ line }) => line), ...petHeads.flatMap(({ whiskers }) => whiskers)].forEach((line) =>
        layout.addLine(line),
    );
    return [...strokes, ...placeFurrows(layout, results, style)].map(({ line, weight, taper }) => [
        taperStroke(toPictureUnits(line, size), weight * style.widths.crease, taper),
    ]);
}
