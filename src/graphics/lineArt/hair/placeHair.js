import { getLength } from '../../drawing/curves';
import { taperStroke } from '../../drawing/taperStroke';
import { createCurl } from '../strands/curl';
import { toPictureUnits } from '../workingPixels';
import { getHairFlow } from './hairFlow';
import { getStrandDirection, traceStrand } from './traceStrand';

/** The distance between strands is this many pixels plus this share of the face's size. */
const BASE_SPACING = 7.5;
const SPACING_PER_FACE_SIZE = { long: 0.042, short: 0.026 };
/** In multiples of the spacing. Strands may draw closer than they start, as locks of hair do. */
const STRAND_CLEARANCE = 0.36;
const MIN_STRAND_LENGTH = 2.2;
/** In face sizes. Strands cycle through these, since equal ones look artificial. */
const STRAND_LENGTHS = [0.9, 0.45, 0.7, 0.35];

/** Returns a strand that starts on an outline, and ends before it meets another line. */
function traceLock(layout, results, head, root, { spacing, maxLength }) {
    let hasLeftOutline = false;
    const line = traceStrand(results, head, root, (point, length) => {
        const isClear = head.containsPoint(point) && !layout.hasLineNear(point, STRAND_CLEARANCE * spacing);
        hasLeftOutline ||= isClear;
        return hasLeftOutline
            ? isClear && length < maxLength
            : length < 1.5 * spacing && (length < spacing / 2 || head.containsPoint(point));
    });
    return hasLeftOutline && getLength(line) > spacing ? [line] : [];
}

/** Returns a strand through `cell` that touches no line. */
function traceFreeStrand(layout, results, head, cell, { spacing, maxLength }) {
    const heading = cell.fibers.coherence > 2 * cell.boundary ? cell.fibers : getHairFlow(head, cell);
    const { x, y } = getStrandDirection(results, head, cell, heading);
    const canContinue = (point, length) =>
        length < maxLength && head.containsPoint(point) && !layout.hasLineNear(point, STRAND_CLEARANCE * spacing);
    const [before, after] = [-1, 1].map((sign) =>
        traceStrand(results, head, { point: cell, direction: { x: sign * x, y: sign * y } }, canContinue),
    );
    const line = [...before.reverse(), ...after.slice(1)];
    return getLength(line) > MIN_STRAND_LENGTH * spacing ? [line] : [];
}

function placeHeadHair(layout, results, head, { spacingFactor, widths }) {
    const spacing =
        spacingFactor *
        (BASE_SPACING + SPACING_PER_FACE_SIZE[head.isLong || head.isCurly ? 'long' : 'short'] * head.size);
    const getLimits = (index) => ({ spacing, maxLength: head.size * STRAND_LENGTHS[index % STRAND_LENGTHS.length] });

    function addLines(lines, width, tapers) {
        lines.forEach((line) => layout.addLine(line));
        return lines.map((line) => [taperStroke(toPictureUnits(line, results.size), width, tapers)]);
    }

    function createFineLines(cell, index) {
        if (layout.hasLineNear(cell, (head.isCurly ? 1.8 : 0.85) * spacing)) {
            return [];
        }
        return head.isCurly
            ? createCurl(cell, Math.atan2(cell.y - head.y, cell.x - head.x) + 0.7 * cell.fibers.x, 0.8 * spacing)
            : traceFreeStrand(layout, results, head, cell, getLimits(index));
    }

    return [
        ...head.roots.flatMap((root, index) =>
            addLines(traceLock(layout, results, head, root, getLimits(index)), widths.detail, {
                startTaper: 0,
                endTaper: 1,
            }),
        ),
        ...head.cells.flatMap((cell, index) => addLines(createFineLines(cell, index), widths.crease)),
    ];
}

/** Adds bold locks at the hair's roots to `layout`, then fine strands or curls between them. Returns their fills. */
export function placeHair(layout, results, style) {
    return results.hair.heads.flatMap((head) => placeHeadHair(layout, results, head, style));
}
