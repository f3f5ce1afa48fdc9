// A frieze is one cell of a repeating border: x runs from -50 to 50, and y from its base at 0 up to -height.
import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawCircle,
    drawLine,
    drawMirroredLine,
    drawPetal,
    drawScallops,
    drawShape,
    drawSymmetric,
    FINE,
    joinShapes,
    moveShape,
    sampleCurve,
    stackShapes,
    traceCurve,
} from './shapes.mjs';

const PETAL_WIDTH = 5.5;

/** The right half of each petal, from its tip to its base. */
const PETAL_PATHS = [
    (top) => `M0 ${top}C10 ${0.76 * top} 50 ${0.7 * top} 50 0`,
    (top) => `M0 ${top}C30 ${0.82 * top} 47 ${0.48 * top} 50 0`,
    (top) => `M0 ${top}C24 ${top} 44 ${top + 14} 50 ${top + 38}V0`,
    (top) => `M0 ${top}C40 ${0.72 * top} 42 ${0.28 * top} 24 0`,
    (top) => `M0 ${top}C8 ${0.76 * top} 42 ${0.72 * top} 42 ${0.36 * top}Q42 ${0.14 * top} 28 0`,
    (top) => `M0 ${top}Q27 ${0.88 * top} 25 ${0.62 * top}C46 ${0.6 * top} 49 ${0.32 * top} 50 0`,
    (top) => `M0 ${top}Q32 ${0.56 * top} 50 0`,
    (top) => `M0 ${top}Q18 ${0.72 * top} 50 ${0.58 * top}V0`,
];

const drawOutline = (getPath, height, width = PETAL_WIDTH) => drawSymmetric(`${getPath(-height)}V20H0`, width);
const drawNested = (getPath, height, scale) =>
    moveShape(drawOutline(getPath, height * (1.25 - scale / 4), DETAIL), 0, 0, { scale });
const drawDrop = (top, length) =>
    drawSymmetric(`M0 ${top}C${0.44 * length} ${top} ${0.36 * length} ${top + length / 2} 0 ${top + length}`, DETAIL);

function drawLace(getPath, height) {
    const side = sampleCurve(traceCurve(getPath(9 - height)), 9)
        .filter((_, index) => index % 2)
        .map(({ x, y }) => ({ x: 0.84 * x + 2, y }));
    const otherSide = side.map(({ x, y }) => ({ x: -x, y })).reverse();
    return [drawScallops([...otherSide, ...side], PETAL_WIDTH), drawNested(getPath, height - 9, 0.62)];
}

const PLAIN_STYLES = [
    (getPath, height) => drawOutline(getPath, height),
    (getPath, height) => [drawOutline(getPath, height), drawNested(getPath, height, 0.5)],
];
const ORNATE_STYLES = [
    (getPath, height) => [drawOutline(getPath, height), drawNested(getPath, height, 0.74)],
    (getPath, height) => [
        drawOutline(getPath, height),
        [0.68, 0.34].map((scale) => drawNested(getPath, height, scale)),
    ],
    (getPath, height) => [drawOutline(getPath, height), drawLine(`M0 0V${-height}`)],
    (getPath, height) => [drawOutline(getPath, height), drawDrop(-0.62 * height, 0.62 * height)],
    (getPath, height) =>
        decorateShape(
            drawOutline(getPath, height),
            drawLine(`M0 0V${-height}`),
            [0, 0.28, 0.56].map((share) => drawMirroredLine(`M0 ${-share * height}q24-26 60-42`)),
        ),
    (getPath, height) => [
        drawOutline(getPath, height),
        addMirrorImage(moveShape(drawPetal(0.26 * height + 32, 17, DETAIL), 0, 10, { angle: 36 })),
        moveShape(drawPetal(0.7 * height + 10, 20, DETAIL), 0, 10),
    ],
    (getPath, height) =>
        decorateShape(
            drawOutline(getPath, height),
            drawMirroredLine(`M0 10L26 ${-height}M0 10L80 ${-height}`),
            drawCircle(0, 0, 0.12 * height + 14, FINE),
        ),
];

const repeatCell = (layer, offset = 0) => joinShapes([-100, 0, 100].map((x) => moveShape(layer, x + offset, 0)));

function createPetalFrieze(drawStyle, getPath, height, { hasBackPetals, hasCollar } = {}) {
    const backPetal = drawOutline(PETAL_PATHS[1], height > 100 ? height - 16 : height, FINE + 1);
    const collar = stackShapes(
        drawShape('M-50 20V-10A28 28 0 0 1 0-10A28 28 0 0 1 50-10V20Z', 0),
        drawLine('M-50-10A28 28 0 0 1 0-10A28 28 0 0 1 50-10', PETAL_WIDTH),
    );
    const layers = [
        hasBackPetals ? repeatCell(backPetal, 50) : [],
        repeatCell(stackShapes(drawStyle(getPath, height))),
        hasCollar ? repeatCell(collar) : [],
    ];
    return { kind: 'petals', height, layer: stackShapes(layers) };
}

function listPetalFriezes(getPath, pathIndex) {
    const styles = [...PLAIN_STYLES, ...ORNATE_STYLES, ...([1, 6].includes(pathIndex) ? [drawLace, drawLace] : [])];
    return [
        ...PLAIN_STYLES.map((drawStyle) => createPetalFrieze(drawStyle, getPath, 62)),
        ...PLAIN_STYLES.map((drawStyle) => createPetalFrieze(drawStyle, getPath, 140)),
        ...styles.flatMap((drawStyle, styleIndex) => [
            createPetalFrieze(drawStyle, getPath, 84, { hasBackPetals: (pathIndex + styleIndex) % 2 === 0 }),
            createPetalFrieze(drawStyle, getPath, 110, { hasBackPetals: true, hasCollar: styleIndex === 0 }),
        ]),
    ];
}

const createBand = (height, layer) => ({ kind: 'band', height, layer: repeatCell(layer) });

export const FRIEZES = [
    ...PETAL_PATHS.flatMap(listPetalFriezes),
    createBand(100, drawCircle(0, -50, 27, DETAIL)),
    createBand(100, drawCircle(0, -50, 26, FINE)),
    createBand(70, drawLine('M0 0V-70')),
    createBand(76, drawLine('M-50 0L0-76L50 0')),
    createBand(84, drawLine('M-50 0C-46-64 46-64 50 0')),
    createBand(100, drawLine('M-50-50L0-100L50-50L0 0Z')),
    createBand(76, drawLine('M-50 0C10-14-10-62 50-76')),
    createBand(84, drawLine('M-20 0L20-42L-20-84')),
    createBand(84, drawLine('M-50-26C-24-26-26-58 0-58S24-26 50-26')),
    createBand(90, drawLine('M-50-45Q0-96 50-45Q0 6-50-45')),
    { kind: 'niches', height: 96, layer: repeatCell(drawOutline(PETAL_PATHS[2], 96)) },
    { kind: 'niches', height: 108, layer: repeatCell(drawSymmetric('M0-108C12-90 44-90 50-52V20H0', PETAL_WIDTH)) },
    {
        kind: 'niches',
        height: 102,
        layer: repeatCell(drawSymmetric('M0-102Q20-102 26-86Q48-86 50-58V20H0', PETAL_WIDTH)),
    },
];
