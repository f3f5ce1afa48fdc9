import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawCircle,
    drawHeart,
    drawLine,
    drawMirroredLine,
    drawPetal,
    drawRosette,
    drawShape,
    drawSymmetric,
    drawTube,
    FINE,
    insetShape,
    moveShape,
    OUTLINE,
    repeatAround,
    stackShapes,
} from '../shapes.mjs';

const drawDrop = (top, length) =>
    drawSymmetric(`M0 ${top}C${0.42 * length} ${top} ${0.3 * length} ${top + length / 2} 0 ${top + length}`, DETAIL);

export const drawBlossomMotif = (byDetail) => [
    repeatAround(5, drawShape('M0 0L-41.4-57C-58-114 58-114 41.4-57Z')),
    byDetail(
        [],
        repeatAround(5, drawLine('M0-20V-62')),
        repeatAround(5, drawShape('M0 0L-23-56C-32-90 32-90 23-56Z', DETAIL)),
    ),
    byDetail(drawCircle(0, 0, 34), drawCircle(0, 0, 30), [drawRosette(36, 10), drawCircle(0, 0, 20, FINE)]),
];

export const drawDaisyMotif = (byDetail) => [
    repeatAround(10, drawShape('M0 0L-24-73.9C-30-109 30-109 24-73.9Z')),
    byDetail([], [], repeatAround(10, drawDrop(-87, 36))),
    drawCircle(0, 0, 38),
    byDetail([], drawCircle(0, 0, 17, DETAIL), [drawRosette(23, 8, DETAIL), drawCircle(0, 0, 10, DETAIL)]),
];

export const drawSunflowerMotif = (byDetail) => {
    const petal = drawSymmetric('M0 0L16.1-60Q21-82 0-100');
    return [
        byDetail([], stackShapes(repeatAround(12, petal, 0.5))),
        stackShapes(repeatAround(12, petal)),
        drawCircle(0, 0, 48),
        byDetail([], drawRosette(25, 8), [
            stackShapes(repeatAround(8, drawShape('M0 0L-10.4-25C-13-42 13-42 10.4-25Z', DETAIL))),
            drawCircle(0, 0, 12, DETAIL),
        ]),
    ];
};

export const drawDahliaMotif = (byDetail) => {
    const drawRing = (scale, phase) =>
        moveShape(stackShapes(repeatAround(8, drawSymmetric('M0 0L24.9-60Q28-84 0-100'), phase)), 0, 0, { scale });
    return byDetail(
        [drawRing(1, 0), drawCircle(0, 0, 32)],
        [drawRing(1, 0), drawRing(0.68, 0.5), drawCircle(0, 0, 22)],
        [drawRing(1, 0.5), drawRing(0.96, 0), drawRing(0.68, 0.5), drawRing(0.46, 0), drawCircle(0, 0, 14, FINE)],
    );
};

export const drawRoseMotif = (byDetail) => {
    const drawRing = (scale, phase) =>
        moveShape(stackShapes(repeatAround(5, drawSymmetric('M0 0L47-64.7C44-92 16-90 0-100'), phase)), 0, 0, {
            scale,
        });
    const swirl = repeatAround(3, drawLine('M0-14C22-20 36-4 40 14', FINE));
    return [
        drawRing(1, 0),
        byDetail([], drawRing(0.8, 0.5)),
        decorateShape(
            drawCircle(0, 0, byDetail(48, 40)),
            byDetail(drawCircle(0, 0, 20, FINE), [swirl, drawCircle(0, 0, 15, FINE)]),
        ),
    ];
};

export const drawTulipMotif = (byDetail) => [
    byDetail(drawLine('M0 0V98', 7), drawLine('M0 0V98', 7), drawTube('M0 0V88', 8)),
    addMirrorImage(
        decorateShape(drawShape('M0 100C4 50 34 22 76 16C76 66 48 98 0 100Z'), byDetail([], drawLine('M0 100L76 16'))),
    ),
    drawSymmetric('M0-112Q36-90 36-50L0-20'),
    drawShape('M-52-88C-10-80 20-40 20 8C-50 30-66-20-52-88Z'),
    drawShape('M52-88C0-78-34-30-14 12C50 22 66-24 52-88Z'),
    byDetail([], [], moveShape(drawPetal(66, 19, DETAIL), 4, -6, { angle: 30 })),
];

export const drawLotusMotif = (byDetail) => {
    const outline = drawSymmetric('M0 0C44-24 40-80 0-122');
    const petal = stackShapes(outline, byDetail([], [], insetShape(outline, 12)));
    return [
        byDetail([76, 38], [92, 62, 31]).map((angle) =>
            addMirrorImage(moveShape(petal, 0, 44, { angle, scale: 1 - angle / 520 })),
        ),
        moveShape(petal, 0, 44),
        byDetail([], drawDrop(-36, 48), []),
        drawCircle(0, 44, 19),
    ];
};

export const drawCloverMotif = (byDetail) => {
    const leaf = stackShapes(drawHeart(43), byDetail([], moveShape(drawHeart(20, DETAIL), 0, 3)));
    return [
        drawTube('M0 0Q-2 60 16 88', byDetail(11, 8)),
        [-104, 104, 0].map((angle) => moveShape(moveShape(leaf, 0, -50), 0, 0, { angle })),
        drawCircle(0, 0, 19),
    ];
};

export const drawMapleMotif = (byDetail) => [
    drawTube('M0 40V92', byDetail(11, 8)),
    decorateShape(
        drawSymmetric('M0-100L18-66L38-74L32-22L58-48L64-28L94-34L84 2L96 12L52 44L56 64L0 56'),
        drawLine('M0-100V56'),
        byDetail(
            [],
            drawMirroredLine('M0 40L94-34'),
            drawMirroredLine('M0 40L94-34M0-30L38-74M0 8L32-22M40 9L96 12M16 28L52 44'),
        ),
    ),
];

export const drawFeatherMotif = (byDetail) => [
    decorateShape(
        drawSymmetric('M0-100C44-60 52 20 0 72'),
        drawLine('M0-100V72'),
        byDetail([0], [-36, 2, 40], [-52, -28, -4, 20, 44]).map((y) => drawMirroredLine(`M0 ${y}q26-10 46-40`)),
    ),
    drawLine('M0 72V100', OUTLINE),
];

export const drawHollyMotif = () => [
    repeatAround(
        3,
        decorateShape(drawSymmetric('M0 0Q10-22 28-26Q20-44 34-58Q18-66 20-84Q6-86 0-104'), drawLine('M0 0V-104')),
    ),
    repeatAround(3, drawCircle(0, -17, 20), 0.5),
];
