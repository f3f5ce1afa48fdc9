import { getLineLength } from '../lines/line';
import { DISTINCT_COHERENCE, traceStrand } from './fibers';

/** The distance between strands is this many pixels plus this share of the face's size. */
const BASE_SPACING = 4.5;
const SPACING_PER_FACE_SIZE = 0.03;
/** In multiples of the spacing. Strands may draw closer than they start, as locks of hair do. */
const STRAND_CLEARANCE = 0.5;
const MIN_STRAND_LENGTH = 3.5;
/** Hair without a direction is drawn as curls if it has this much contrast. */
const MIN_CURL_AMPLITUDE = 0.25;

/** Two scallops that bulge away from the face. */
function createCurl({ x, y, head, fibers }, radius) {
    const angle = Math.atan2(y - head.y, x - head.x) + 0.7 * fibers.x;
    const points = [];
    for (const [center, size] of [
        [-1, 1],
        [0.75, 0.75],
    ]) {
        for (let step = 0; step <= 8; step += 1) {
            const along = radius * (center - size * Math.cos((step * Math.PI) / 8));
            const outward = radius * (size * Math.sin((step * Math.PI) / 8)) - (0.15 * along * along) / radius;
            points.push({
                x: x + outward * Math.cos(angle) - along * Math.sin(angle),
                y: y + outward * Math.sin(angle) + along * Math.cos(angle),
            });
        }
    }
    return points;
}

/** Adds evenly spaced strands or curls to `layout` wherever hair has no line yet, and returns them. */
export function placeHair(layout, { hair, textureMap }, spacingFactor) {
    function createLine(cell, spacing) {
        const { head, fibers } = cell;
        if (fibers.coherence > DISTINCT_COHERENCE) {
            const strand = traceStrand(textureMap, cell, 1.5 * head.size, hair.containsPoint);
            return layout
                .cutLine(strand, STRAND_CLEARANCE * spacing)
                .find((piece) => getLineLength(piece) > MIN_STRAND_LENGTH * spacing);
        }
        const isCurly = fibers.amplitude > MIN_CURL_AMPLITUDE && cell.y < head.y + head.size / 2;
        return isCurly && !layout.hasLineNear(cell, 3 * spacing) ? createCurl(cell, spacing) : null;
    }

    const lines = [];
    for (const cell of hair.cells) {
        const spacing = spacingFactor * (BASE_SPACING + SPACING_PER_FACE_SIZE * cell.head.size);
        const line = !layout.hasLineNear(cell, spacing) && createLine(cell, spacing);
        if (line) {
            layout.addLine(line);
            lines.push(line);
        }
    }
    return lines;
}
