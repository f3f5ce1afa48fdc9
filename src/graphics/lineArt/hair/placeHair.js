import { getDirection } from '../../drawing/curves';
import { getLineLength } from '../lines/line';
import { createCurl } from '../strands/curl';
import { sampleFibers, traceStrand } from '../strands/fibers';

/** The distance between strands is this many pixels plus this share of the face's size. */
const BASE_SPACING = 5.5;
const SPACING_PER_FACE_SIZE = 0.036;
/** In multiples of the spacing. Strands may draw closer than they start, as locks of hair do. */
const STRAND_CLEARANCE = 0.5;
const MIN_STRAND_LENGTH = 3.5;
/** The coherence that the usual fall of hair counts as. It decides where hair is too dark to show fibers. */
const FALL_COHERENCE = 0.09;

/** Returns the fibers at `point`, drawn toward the usual fall of hair: around the top of the head, then down. */
function sampleHair(textureMap, point, head) {
    const fibers = sampleFibers(textureMap, point);
    const outward = getDirection({ x: head.x, y: Math.max(head.y, point.y) }, point);
    const fallWeight = fibers.y * outward.x > fibers.x * outward.y ? FALL_COHERENCE : -FALL_COHERENCE;
    const x = fibers.coherence * fibers.x - fallWeight * outward.y;
    const y = fibers.coherence * fibers.y + fallWeight * outward.x;
    const coherence = Math.sqrt(x * x + y * y) || 1;
    return { x: x / coherence, y: y / coherence, coherence };
}

/** Adds evenly spaced strands or curls to `layout` wherever hair has no line yet, and returns them. */
export function placeHair(layout, { hair, textureMap }, spacingFactor) {
    // Every cell on a strand would give the same strand again.
    const triedIndexes = new Set();

    function createLines(cell, spacing) {
        const { head, fibers } = cell;
        if (head.hairType === 'curly') {
            const angle = Math.atan2(cell.y - head.y, cell.x - head.x) + 0.7 * fibers.x;
            return layout.hasLineNear(cell, 2.6 * spacing) ? [] : createCurl(cell, angle, spacing);
        }
        const strand = traceStrand(
            (point) => sampleHair(textureMap, point, head),
            cell,
            1.8 * head.size,
            hair.containsPoint,
        );
        strand.forEach((point) => triedIndexes.add(hair.getCellIndex(point)));
        return layout
            .cutLine(strand, STRAND_CLEARANCE * spacing)
            .filter((piece) => getLineLength(piece) > MIN_STRAND_LENGTH * spacing);
    }

    return hair.cells.flatMap((cell) => {
        const spacing = spacingFactor * (BASE_SPACING + SPACING_PER_FACE_SIZE * cell.head.size);
        const lines =
            triedIndexes.has(hair.getCellIndex(cell)) || layout.hasLineNear(cell, spacing)
                ? []
                : createLines(cell, spacing);
        lines.forEach((line) => layout.addLine(line));
        return lines;
    });
}
