// Pages that need no panel. Their circles and rows are placed so that none touches another.
import { mergeInk } from '../drawing/drawing';
import { createRoundedRectangle, insetBounds } from '../drawing/rectangles';
import { drawThemeMotif } from './drawMotif';
import { drawFan, drawMandala, drawRosette } from './drawRosette';
import { drawBorder, drawMotifRow, drawRule } from './drawRow';
import { FRAME } from './partSizes';
import { addHalfTurn, addMirrorImage, drawPolyline, placeInk, repeatInk } from './placeInk';

/** The rounded corners of the frame begin this far from the center. */
const BORDER_BASE = 526;

const drawCornerFan = (style, radius) => placeInk(drawFan(style, radius, 0.25), { x: FRAME.left, y: FRAME.bottom });
const drawBottomFan = (style, radius) => placeInk(drawFan(style, radius, 0.5), { y: FRAME.bottom, turn: -0.25 });

/** Draws an upright motif at `{ x, y }` and at the opposite point of the page. */
function drawMotifPair(style, motifIndex, { x, y, radius }) {
    const motif = drawThemeMotif(style, motifIndex, radius);
    return mergeInk([placeInk(motif, { x, y }), placeInk(motif, { x: -x, y: -y, isMirrored: true })]);
}

const drawCornerLayout = (style) => [
    drawMandala(style, 368),
    addHalfTurn(addMirrorImage(drawCornerFan(style, 270))),
    drawMotifPair(style, 1, { x: 0, y: 466, radius: 92 }),
];

const drawBorderLayout = (style) => [
    drawMandala(style, 360),
    addHalfTurn(drawBorder(style, 376, BORDER_BASE)),
    addMirrorImage(drawMotifPair(style, 1, { x: 314, y: 302, radius: 70 })),
];

const drawEclipseLayout = (style) => [
    drawMandala(style, 310),
    addHalfTurn(drawBottomFan(style, 240)),
    addMirrorImage(drawMotifPair(style, 1, { x: 284, y: 322, radius: 96 })),
    addMirrorImage(drawMotifPair(style, 2, { x: 318, y: 490, radius: 64 })),
];

const drawDiagonalLayout = (style) => [
    drawMandala(style, 300),
    addHalfTurn(drawCornerFan(style, 370)),
    addHalfTurn(placeInk(drawRosette(style, 135), { x: 236, y: 408 })),
    drawMotifPair(style, 1, { x: 26, y: 384, radius: 72 }),
    drawMotifPair(style, 2, { x: 320, y: 208, radius: 64 }),
    drawMotifPair(style, 2, { x: 50, y: 510, radius: 40 }),
];

const drawClusterLayout = (style) => [
    placeInk(drawMandala(style, 300), { x: -72, y: -246 }),
    placeInk(drawMandala(style, 240, { motifIndex: 1 }), { x: 132, y: 304 }),
    placeInk(drawRosette(style, 124), { x: -248, y: 170 }),
    placeInk(drawRosette(style, 88), { x: 284, y: -24 }),
    placeInk(drawThemeMotif(style, 2, 122), { x: -250, y: 432 }),
    placeInk(drawThemeMotif(style, 2, 90), { x: 292, y: -464 }),
    placeInk(drawThemeMotif(style, 1, 74), { x: 310, y: -240 }),
];

const drawCompassLayout = (style) => [
    drawMandala(style, 372),
    addHalfTurn(drawBottomFan(style, 176)),
    addHalfTurn(addMirrorImage(placeInk(drawRosette(style, 98), { x: 276, y: 446 }))),
    addMirrorImage(drawMotifPair(style, 1, { x: 334, y: 290, radius: 41 })),
];

const drawTwinLayout = (style) => [
    addHalfTurn(drawBottomFan(style, 374)),
    drawMandala(style, 176),
    addMirrorImage(drawMotifPair(style, 1, { x: 280, y: 146, radius: 100 })),
    drawMotifPair(style, 2, { x: 290, y: 0, radius: 41 }),
];

/** Flowers on a checkerboard, with the theme's motifs between them. */
function drawCheckerLayout(style) {
    const [columnCount, rowCount] = style.level === 'simple' ? [2, 3] : [3, 4];
    const [stepX, stepY] = [(2 * FRAME.right - 16) / columnCount, (2 * FRAME.bottom - 16) / rowCount];
    const radius = Math.min(stepX, stepY) / 2 - 20;
    const cell = { left: -stepX / 2, top: -stepY / 2, right: stepX / 2, bottom: stepY / 2 };
    const corners = createRoundedRectangle(insetBounds(cell, 8), 28);
    const outline = drawPolyline([...corners, corners[0]], 5);
    return Array.from({ length: rowCount }, (_, row) => {
        const tiles = [drawRosette(style, radius), drawThemeMotif(style, row, radius + 8)].map((ink) =>
            mergeInk([ink, outline]),
        );
        const y = (row + 0.5 - rowCount / 2) * stepY;
        return repeatInk(columnCount, (column) =>
            placeInk(tiles[(row + column) % 2], { x: (column + 0.5 - columnCount / 2) * stepX, y }),
        );
    });
}

const drawSamplerLayout = (style) => {
    const count = style.level === 'simple' ? 3 : 5;
    const border = drawBorder(style, -140, -style.plainBandWidth / 2);
    return [
        addHalfTurn(border),
        addHalfTurn(drawBorder(style, 390, BORDER_BASE)),
        drawMotifRow(style, { y: -265, count, motifIndex: 0, maxRadius: 120 }),
        drawMotifRow(style, { y: 265, count, motifIndex: 2, maxRadius: 120 }),
        ...(count > 3 ? [addHalfTurn(mergeInk([160, 176, 354, 370].map(drawRule)))] : []),
    ];
};

const mergeLayout = (drawLayout) => (style) => mergeInk(drawLayout(style));

export const MANDALA_LAYOUTS = [
    drawCornerLayout,
    drawBorderLayout,
    drawEclipseLayout,
    drawDiagonalLayout,
    drawClusterLayout,
    drawCompassLayout,
    drawTwinLayout,
].map(mergeLayout);
export const TILING_LAYOUTS = [drawSamplerLayout, drawCheckerLayout].map(mergeLayout);
