import { loadFont } from '../../../assets/lettering';
import { getBounds, resampleCurve } from '../drawing/curves';
import { transformPoints } from '../drawing/drawing';
import { unpackPoints } from '../drawing/packedPoints';

// Distances are in font units, 1000 to the em, with the baseline at y = 0.

const LETTER_GAP = 84;
/** How far a letter may reach under the overhang of the one before, as in "To". */
const MAX_OVERLAP = 60;
const BAND_HEIGHT = 45;

function loadGlyph(character) {
    const { glyphs, shapes } = loadFont();
    return glyphs[character].map(([shapeIndex, x, y]) =>
        transformPoints(unpackPoints(shapes[shapeIndex]), { scale: 1, x, y }),
    );
}

/** Returns the `{ left, right }` extent of a glyph in each horizontal band, by band index. */
function measureBands(contours) {
    const bands = new Map();
    for (const { x, y } of contours.flatMap((points) => resampleCurve(points, BAND_HEIGHT / 2, true))) {
        const bandIndex = Math.floor(y / BAND_HEIGHT);
        const { left, right } = bands.get(bandIndex) ?? { left: x, right: x };
        bands.set(bandIndex, { left: Math.min(left, x), right: Math.max(right, x) });
    }
    return bands;
}

/**
 * Returns `{ contours, bounds }` of a word. Letters are kerned by their outlines, because the font's own spacing is
 * meant for solid letters and would let outlined ones touch.
 */
export function shapeWord(word) {
    const contours = [];
    const rightEdgeByBand = new Map();
    let rightEdge = 0;

    for (const character of word) {
        const glyph = loadGlyph(character);
        const bands = measureBands(glyph);
        let x = -Infinity;
        bands.forEach(({ left }, bandIndex) => {
            const nearEdges = [-1, 0, 1].map((offset) => rightEdgeByBand.get(bandIndex + offset) ?? -Infinity);
            x = Math.max(x, Math.max(...nearEdges) + LETTER_GAP - left, rightEdge - MAX_OVERLAP - left);
        });
        bands.forEach(({ right }, bandIndex) => {
            rightEdgeByBand.set(bandIndex, x + right);
            rightEdge = Math.max(rightEdge, x + right);
        });
        contours.push(...glyph.map((points) => transformPoints(points, { scale: 1, x, y: 0 })));
    }
    return { contours, bounds: getBounds(contours.flat()) };
}
