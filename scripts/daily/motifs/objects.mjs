import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawBox,
    drawCircle,
    drawEllipse,
    drawHeart,
    drawLine,
    drawMirroredLine,
    drawRosette,
    drawShape,
    drawSpots,
    drawStar,
    drawSymmetric,
    drawTube,
    FINE,
    insetShape,
    moveShape,
    OUTLINE,
    repeatAround,
    repeatAt,
    stackShapes,
} from '../shapes.mjs';

export const drawHiveMotif = (byDetail) => [
    [
        [34, -92],
        [60, -62],
        [78, -28],
        [86, 8],
    ].map(([halfWidth, top]) => drawBox(-halfWidth, top, halfWidth, top + 46, 22)),
    drawBox(-80, 44, 80, 84, 20),
    byDetail([], [], drawSpots(7, [-28, -45, 0, -45, 28, -45, -48, -10, -16, -10, 16, -10, 48, -10])),
    drawSymmetric('M0 26C18 26 26 40 26 56V84H0'),
];

export const drawBirdhouseMotif = (byDetail) => [
    decorateShape(drawSymmetric('M0-76L64-14L52 76H0'), byDetail([], [], drawMirroredLine('M14-80V80M40-80L36 80'))),
    drawBox(-70, 70, 70, 94, 10),
    drawSymmetric('M0-100L90-16L72 4L0-64'),
    byDetail([], [], moveShape(drawRosette(36, 10), 0, 12)),
    moveShape(drawHeart(byDetail(28, 28, 21)), 0, 13),
];

export const drawSailboatMotif = (byDetail) => [
    drawLine('M0-100V50', OUTLINE),
    decorateShape(
        drawShape('M0-92Q66-48 80 26H0Z'),
        byDetail([], drawLine('M0-42H90M0-8H90'), [
            drawLine('M0-52H90M0-36H90M0 10H90'),
            drawSpots(9, [18, -13, 48, -13]),
        ]),
    ),
    decorateShape(drawShape('M0-72Q-44-34-78 26H0Z'), byDetail([], [], moveShape(drawStar(17), -28, 2))),
    drawSymmetric('M0 46H88Q78 82 50 92H0'),
    byDetail([], [], drawSpots(10, [-40, 68, 0, 68, 40, 68])),
];

export const drawLifebuoyMotif = (byDetail) => [
    decorateShape(drawCircle(0, 0, 94), byDetail([], [], drawCircle(0, 0, 70, DETAIL))),
    drawCircle(0, 0, 46),
    repeatAround(4, drawBox(-21, -100, 21, -38, 9), 0.5),
];

export const drawShellMotif = (byDetail) => {
    const outline = drawSymmetric(byDetail('M0 0L32-112C34-140 16-150 0-150', 'M0 0L22-126C22-144 10-150 0-150'));
    const rib = stackShapes(outline, byDetail([], [], drawSpots(7, [0, -128])));
    return [
        drawSymmetric('M0 40H30L46 88H0'),
        byDetail([28], [48, 32, 16]).map((angle) =>
            addMirrorImage(moveShape(rib, 0, 70, { angle, scale: 1 - (angle / 110) ** 2 })),
        ),
        moveShape(rib, 0, 70),
        byDetail([], drawSymmetric('M0 22Q26 22 38 42L0 74', FINE)),
    ];
};

export const drawYarnMotif = (byDetail) => [
    drawLine('M30 70C70 100 100 80 92 54', OUTLINE),
    decorateShape(
        drawCircle(0, 0, 82),
        byDetail([-24, 24], [-48, -16, 16, 48]).map((y) => drawLine(`M-90 ${y}q90-24 180 10`, FINE)),
        byDetail([96], [116, 90, 64]).map((radius) => drawEllipse(-100, 0, radius, radius * 1.5, FINE)),
    ),
];

export const drawCactusMotif = (byDetail) => [
    drawTube('M0 4H-36Q-58 4-58-18V-40', 16, OUTLINE),
    drawTube('M0-10H38Q58-10 58-32V-52', 16, OUTLINE),
    decorateShape(
        drawBox(-28, -88, 28, 70, 28),
        byDetail([], drawLine('M0-90V50'), drawMirroredLine('M0-90Q14-60 10 50')),
    ),
    byDetail([], [], moveShape(stackShapes(drawRosette(17, 6), drawCircle(0, 0, 7, DETAIL)), 0, -88)),
    decorateShape(drawSymmetric('M0 50H46L36 104H0'), byDetail([], [], drawLine(`M-48 88${'l12-14l12 14'.repeat(4)}`))),
    drawBox(-54, 36, 54, 60, 7),
];

export const drawUmbrellaMotif = (byDetail) => [
    drawLine('M0-100V76C0 102 36 102 36 76', 7),
    decorateShape(
        drawSymmetric('M0-86C56-86 96-44 98 12Q68-10 36 12Q18 0 0 0'),
        drawMirroredLine('M0-86Q36-54 36 14'),
        byDetail([], drawSpots(11, [0, -32, -58, -28, 58, -28]), [
            drawLine('M-90-52Q0-66 90-52'),
            repeatAt(drawHeart(14, DETAIL), [0, -28, -60, -24, 60, -24]),
        ]),
    ),
];

export const drawBalloonMotif = (byDetail) => [
    drawMirroredLine('M24 44L19 76'),
    drawBox(-23, 74, 23, 104, 7),
    decorateShape(
        drawSymmetric('M0-100C84-100 102-10 26 50H0'),
        byDetail(
            drawMirroredLine('M0-100C40-80 36 0 10 52'),
            drawMirroredLine('M0-100C40-80 36 0 10 52'),
            drawMirroredLine('M0-100C24-80 20 0 6 52M0-100C66-86 60-4 17 52'),
        ),
        byDetail([], drawShape('M-90-48Q0-30 90-48V-16Q0 2-90-16Z', FINE)),
        byDetail([], [], drawSpots(7, [-54, -26, -27, -24, 0, -23, 27, -24, 54, -26])),
    ),
];

export const drawKiteMotif = (byDetail) => [
    drawLine('M-14 46Q-30 90 10 86T70 84', FINE),
    moveShape(
        stackShapes(
            drawSymmetric('M0-84L62-24L0 70'),
            drawLine('M0-84V70M-62-24H62', FINE),
            byDetail([], drawCircle(0, -24, 22, FINE)),
        ),
        0,
        -20,
        { angle: 12 },
    ),
    byDetail([], moveShape(drawHeart(17, FINE), 66, 80)),
];

export const drawBowMotif = (byDetail) => {
    const loop = drawShape('M0-20C30-66 96-84 96-24C96 30 36 10 0-12Z');
    return [
        addMirrorImage(drawShape('M-4-14Q14 40 40 86L52 58L82 60Q48 24 20-22Z')),
        addMirrorImage(
            stackShapes(
                loop,
                byDetail([], drawShape('M0-18C30-36 66-48 66-26C66-8 30-10 0-16Z', DETAIL), insetShape(loop, 14)),
            ),
        ),
        drawBox(-19, -40, 19, 6, 14),
    ];
};

export const drawBellMotif = (byDetail) => [
    drawCircle(0, -82, 18),
    drawCircle(0, 76, 22),
    decorateShape(
        drawSymmetric('M0-74C64-74 44 10 76 50H0'),
        byDetail([], drawLine('M-70-34Q0-20 70-34M-70 14Q0 28 70 14')),
        byDetail([], [], repeatAt(drawStar(13), [-31, -4, 0, -2, 31, -4])),
    ),
    drawBox(-86, 46, 86, 72, 13),
];

export const drawBaubleMotif = (byDetail) => [
    drawBox(-20, -96, 20, -56, 6),
    decorateShape(
        drawCircle(0, 14, 84),
        drawLine('M-90-22Q0-4 90-22M-90 40Q0 58 90 40', FINE),
        byDetail([], repeatAt(drawStar(19), [-50, 16, 0, 19, 50, 16])),
        byDetail([], [], drawLine(`M-75-44${'a17 17 0 0 0 30 0'.repeat(5)}M-75 64${'a17 17 0 0 0 30 0'.repeat(5)}`)),
    ),
];

export const drawFirMotif = (byDetail) => [
    drawBox(-16, 60, 16, 102, 4),
    drawSymmetric('M0-20Q40 44 80 64Q40 78 0 78'),
    drawSymmetric('M0-56Q30 0 64 18Q30 32 0 32'),
    drawSymmetric('M0-92Q20-46 46-28Q22-16 0-16'),
    byDetail([], [], [drawSpots(8, [-32, 54, 0, 56, 32, 54, -18, 9, 18, 9, 0, -40]), moveShape(drawStar(20), 0, -88)]),
];

export const drawMittenMotif = (byDetail) => [
    decorateShape(
        drawShape('M-46 60C-70-10-62-96-6-96C36-96 46-56 44-18C80-56 112-8 40 60Z'),
        byDetail([], moveShape(drawStar(27), -8, -36)),
        byDetail([], [], drawLine(`M-72 30${'l14-16l14 16'.repeat(6)}`)),
    ),
    decorateShape(drawBox(-56, 54, 50, 96, 10), byDetail([], drawLine('M-29 50v50M-3 50v50M23 50v50'))),
];

export const drawHeartMotif = (byDetail) => [
    drawHeart(100),
    byDetail(
        moveShape(drawHeart(48, FINE), 0, 4),
        [moveShape(drawHeart(68, FINE), 0, 2), moveShape(drawHeart(32, FINE), 0, 6)],
        [
            insetShape(drawHeart(100), 13),
            moveShape(
                stackShapes(
                    repeatAround(6, drawShape('M0 0L-14-24.2C-20-48 20-48 14-24.2Z', FINE)),
                    drawCircle(0, 0, 12, FINE),
                ),
                0,
                14,
            ),
            drawSpots(13, [-58, -34, 58, -34]),
        ],
    ),
];
