import { mergeInk } from '../drawing/drawing';
import { getWidth } from '../drawing/rectangles';
import { createRowProjection, drawFrieze, pickFrieze } from './drawFrieze';
import { drawThemeMotif } from './drawMotif';
import { FRAME } from './partSizes';
import { drawPolyline, placeInk, repeatInk } from './placeInk';

const RULE_WIDTH = 5;

export const drawRule = (y) =>
    drawPolyline(
        [
            { x: FRAME.left, y },
            { x: FRAME.right, y },
        ],
        RULE_WIDTH,
    );

/** Draws a frieze of `kind` across the page, standing on a rule at `bottom`. Returns `{ ink, top }`. */
function drawFriezeRow(style, { kind, bottom, cellCount, maxHeight = Infinity }) {
    const cellWidth = getWidth(FRAME) / cellCount;
    const projection = createRowProjection(cellWidth);
    const scale = projection.getScale();
    const frieze = pickFrieze(style, {
        kind,
        projection,
        isBounded: true,
        isHeightAllowed: (height) => scale * height <= maxHeight,
    });
    const top = bottom - scale * frieze.height;
    const getPlacement = (index) => ({ x: FRAME.left + (index + 0.5) * cellWidth, y: top });
    return {
        ink: mergeInk([
            drawFrieze(style, frieze, { projection, cellCount, isBounded: true, getPlacement }),
            drawRule(bottom),
        ]),
        top,
    };
}

/** Draws petals on a narrow band, between `top` and `bottom`. */
export function drawBorder(style, top, bottom) {
    const band = drawFriezeRow(style, {
        kind: 'band',
        bottom,
        cellCount: Math.floor(getWidth(FRAME) / style.bandWidth) - 2,
    });
    const maxHeight = band.top - top;
    const cellCount = Math.ceil(getWidth(FRAME) / Math.min(maxHeight / 0.85, 1.3 * style.petalWidth));
    return mergeInk([band.ink, drawFriezeRow(style, { kind: 'petals', bottom: band.top, cellCount, maxHeight }).ink]);
}

/** Draws `count` of the theme's motifs across the page, alternating between the one at `motifIndex` and the next. */
export function drawMotifRow(style, { y, count, motifIndex, maxRadius }) {
    const step = getWidth(FRAME) / count;
    const motifs = [0, 1].map((offset) =>
        drawThemeMotif(style, motifIndex + offset, Math.min(step / 2 - RULE_WIDTH, maxRadius)),
    );
    return repeatInk(count, (index) => placeInk(motifs[index % 2], { x: FRAME.left + (index + 0.5) * step, y }));
}
