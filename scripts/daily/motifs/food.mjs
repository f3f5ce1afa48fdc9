import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawBox,
    drawCircle,
    drawDot,
    drawEllipse,
    drawHeart,
    drawLine,
    drawMirroredLine,
    drawPetal,
    drawRosette,
    drawShape,
    drawSpots,
    drawSymmetric,
    drawTube,
    FINE,
    mapRange,
    moveShape,
    OUTLINE,
    repeatAround,
    repeatAt,
    stackShapes,
} from '../shapes.mjs';
import { drawBlossomMotif, drawDaisyMotif } from './flowers.mjs';

const drawEmblem = (drawFlower, y, scale) =>
    moveShape(stackShapes(drawFlower((plainChoice) => plainChoice)), 0, y, { scale });

function drawStalk(y, byDetail) {
    const leaf = stackShapes(drawPetal(58, 24, OUTLINE), byDetail([], [], drawLine('M0 0V-58')));
    return [drawLine(`M0 ${y + 26}q0-38-12-54`, 7), moveShape(leaf, -2, y - 4, { angle: 50 })];
}

export const drawStrawberryMotif = (byDetail) => {
    const seedCoordinates = [-44, 0, 0, 6, 44, 0, -22, 36, 22, 36, 0, 68];
    return [
        drawLine('M0-60q0-24 10-36', 7),
        drawSymmetric('M0-60C50-74 84-44 74 2C64 50 28 98 0 98'),
        repeatAt(
            byDetail(drawDot(0, 0, 4.5), drawDot(0, 0, 4), drawSymmetric('M0-12C10 0 11 12 0 12', DETAIL)),
            seedCoordinates,
        ),
        drawSymmetric('M0-70Q36-86 66-62Q52-52 36-52Q46-40 44-24Q24-26 15-38Q12-22 0-14'),
    ];
};

export const drawCherriesMotif = (byDetail) => [
    drawLine('M-48 20Q-36-40 4-74Q16-20 48 26', 6),
    moveShape(stackShapes(drawPetal(80, 30, OUTLINE), byDetail([], drawLine('M0 0V-80'))), 4, -74, { angle: 100 }),
    repeatAt(stackShapes(drawCircle(0, 0, 41), byDetail([], drawSpots(11, [-11, -10]))), [-50, 44, 46, 54]),
];

export const drawAppleMotif = (byDetail) => [
    drawStalk(-70, byDetail),
    drawSymmetric('M0-48C40-74 88-50 86 6C84 60 44 104 0 86'),
    byDetail([], drawEmblem(drawBlossomMotif, 18, 0.46), drawEmblem(drawDaisyMotif, 18, 0.54)),
];

export const drawPearMotif = (byDetail) => [
    drawStalk(-76, byDetail),
    drawSymmetric('M0-70C34-70 30-30 48-6C86 44 60 98 0 98'),
    byDetail([], drawSymmetric('M0-6C30 30 44 72 0 72', DETAIL), drawEmblem(drawBlossomMotif, 42, 0.42)),
];

export const drawCitrusMotif = (byDetail) => [
    drawCircle(0, 0, 100),
    byDetail(
        [drawCircle(0, 0, 70, FINE), repeatAround(6, drawLine('M0 0V-70'))],
        [drawCircle(0, 0, 78, FINE), repeatAround(8, drawLine('M0 0V-78')), drawCircle(0, 0, 16, FINE)],
        [drawCircle(0, 0, 88, FINE), repeatAround(8, drawSymmetric('M0-16L20-64Q22-76 0-76', DETAIL))],
    ),
];

export const drawWatermelonMotif = (byDetail) => [
    decorateShape(
        drawSymmetric('M0-96L88 56Q48 88 0 88'),
        drawLine('M-90 20Q0 96 90 20', FINE),
        byDetail([], drawLine('M-90-2Q0 76 90-2')),
    ),
    repeatAt(
        byDetail(drawDot(0, 0, 5), drawDot(0, 0, 5), drawSymmetric('M0-12C10 0 11 12 0 12', DETAIL)),
        [0, -38, -22, 4, 22, 4],
    ),
];

const lattice = [-50, -2].map((y) => drawMirroredLine(`M-60 ${y}l120 120`));

export const drawPineappleMotif = (byDetail) => [
    byDetail([44], [64, 32]).map((angle) => addMirrorImage(moveShape(drawPetal(70, 22, OUTLINE), 0, -22, { angle }))),
    moveShape(drawPetal(84, 24, OUTLINE), 0, -20),
    decorateShape(
        drawEllipse(0, 34, 54, 66),
        byDetail(
            lattice,
            lattice,
            [-8, 16, 40, 64].map((y) => drawLine(`M-60 ${y}${'a18 18 0 0 0 30 0'.repeat(5)}`)),
        ),
    ),
];

export const drawCupcakeMotif = (byDetail) => [
    decorateShape(
        drawSymmetric('M0 10H66L48 94H0'),
        byDetail([], drawMirroredLine('M22 10L16 94'), drawMirroredLine('M13 10L9 94M40 10L29 94')),
    ),
    drawSymmetric('M0-34H44C84-30 90 24 54 26Q38 26 28 16Q16 30 0 30'),
    byDetail([], [], drawSpots(7, [-52, 2, 0, 8, 52, 2])),
    drawSymmetric('M0-68C50-70 68-24 36-20Q16-16 0-16'),
    drawCircle(0, -78, 19),
];

export const drawIceCreamMotif = (byDetail) => [
    decorateShape(drawSymmetric('M0 0H46L0 108'), byDetail([], [], drawMirroredLine('M-40 4L40 84M-8 4L50 62'))),
    drawSymmetric('M0-46C40-46 56-26 54-6C70 14 42 30 26 18Q14 30 0 30'),
    drawSymmetric('M0-92C30-92 46-70 44-50C56-32 34-20 20-30Q10-20 0-20'),
    byDetail([], [], drawSpots(7, [-20, -56, 20, -56, -30, -2, 0, 4, 30, -2])),
    byDetail([], drawCircle(0, -98, 14)),
];

export const drawDonutMotif = (byDetail) => [
    drawCircle(0, 0, 100),
    drawRosette(byDetail(64, 72), 9),
    byDetail(
        [],
        repeatAround(7, drawLine('M-6-54l12 5', OUTLINE)),
        repeatAround(9, drawCircle(0, -52, 9, DETAIL), 0.5),
    ),
    drawCircle(0, 0, 28),
];

export const drawTeapotMotif = (byDetail) => [
    drawTube('M-50-14C-124-44-124 50-50 46', byDetail(13, 11, 9), OUTLINE),
    drawShape('M50 4Q72 2 76-34H104Q96 56 46 58Z'),
    drawCircle(0, -74, 18),
    drawSymmetric('M0-60Q36-60 42-28H0'),
    byDetail([], drawBox(-42, 60, 42, 94, 8)),
    decorateShape(
        drawSymmetric('M0-32H42C78-8 78 50 40 72H0'),
        byDetail([], [], drawLine(`M-72-26${'a13 13 0 0 0 24 0'.repeat(6)}`)),
    ),
    byDetail([], moveShape(drawHeart(28, FINE), 0, 20), drawEmblem(drawBlossomMotif, 28, 0.33)),
];

export const drawTeacupMotif = (byDetail) => [
    drawLine(`M-34-48${'q-12-12 0-22t0-22m30 44'.repeat(2)}q-12-12 0-22t0-22`, FINE),
    drawTube('M56-12C122-30 112 34 40 32', byDetail(12, 10), OUTLINE),
    drawSymmetric('M0 56H88Q76 82 40 82H0'),
    decorateShape(
        drawSymmetric('M0-34H70C70 20 56 46 30 60H0'),
        byDetail([], drawLine('M-80-14H80'), drawLine(`M-70-22${'a15 15 0 0 0 28 0'.repeat(5)}`)),
    ),
    byDetail([], moveShape(drawHeart(21, FINE), 0, 22)),
];

export const drawMushroomMotif = (byDetail) => [
    drawSymmetric('M0 0H24C26 40 52 92 0 92'),
    byDetail(
        [],
        [],
        [
            drawSymmetric('M0 20H26L40 50Q26 60 14 52Q8 60 0 60', FINE),
            decorateShape(drawEllipse(0, 8, 84, 26), drawMirroredLine('M10 0L14 40M28 0L46 40M44 0L82 36')),
        ],
    ),
    drawSymmetric('M0-88C56-88 96-36 96-4C96 14 40 14 0 14'),
    byDetail(
        drawSpots(17, [-34, -30, 30, -40]),
        [drawSpots(16, [0, -54]), drawSpots(14, [-52, -22, 52, -22])],
        [
            drawSpots(15, [0, -58, -58, -18, 58, -18]),
            drawSpots(10, [-19, -16, 19, -16]),
            drawSpots(8, [-40, -54, 40, -54]),
        ],
    ),
];

export const drawAcornMotif = (byDetail) => [
    drawTube('M0-60Q0-80 12-90', byDetail(11, 8), OUTLINE),
    decorateShape(drawSymmetric('M0-20H58C64 40 40 78 0 98'), byDetail([], drawMirroredLine('M22-20Q32 50 0 98'))),
    decorateShape(
        drawSymmetric('M0-68C50-68 76-40 74-14Q70 0 0 0'),
        byDetail([], drawLine(`M-80-40${'a18 18 0 0 0 32 0'.repeat(5)}`)),
    ),
];

export const drawPumpkinMotif = (byDetail) => [
    drawShape('M-14-46Q-14-76-2-92L24-82Q12-68 14-46Z'),
    byDetail([], moveShape(drawPetal(62, 24, OUTLINE), -12, -52, { angle: -62 })),
    addMirrorImage(drawEllipse(52, 14, 48, 62)),
    byDetail([], addMirrorImage(drawEllipse(28, 14, 44, 68))),
    drawEllipse(0, 14, 36, 70),
    byDetail(
        [],
        [],
        [drawEmblem(drawBlossomMotif, 14, 0.25), mapRange(2, (index) => drawCircle(0, -32 + 92 * index, 8, DETAIL))],
    ),
];

export const drawEggMotif = (byDetail) => [
    decorateShape(
        drawSymmetric('M0-100C44-100 76-20 76 24C76 72 40 100 0 100'),
        drawLine('M-80-22Q0-2 80-22M-80 30Q0 50 80 30', FINE),
        byDetail([], [drawSpots(11, [-42, 11, 0, 14, 42, 11]), drawLine(`M-64-44${'l16-16l16 16'.repeat(4)}`)]),
        byDetail([], [], drawLine(`M-75 60${'a16 16 0 0 0 30 0'.repeat(5)}`)),
    ),
];
