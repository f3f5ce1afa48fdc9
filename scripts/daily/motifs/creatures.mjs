import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawBox,
    drawCircle,
    drawDot,
    drawEllipse,
    drawFace,
    drawLine,
    drawMirroredLine,
    drawPetal,
    drawRosette,
    drawShape,
    drawSpots,
    drawSymmetric,
    FINE,
    insetShape,
    mapRange,
    moveShape,
    OUTLINE,
    repeatAround,
    stackShapes,
} from '../shapes.mjs';

const drawAntennae = (y) => addMirrorImage(stackShapes(drawLine(`M3 ${y}q3-22 17-32`, FINE), drawDot(20, y - 32, 4.5)));
const drawScallopRow = (y, offset) => drawLine(`M${offset - 105} ${y}${'a15 15 0 0 0 30 0'.repeat(7)}`);
const drawMuzzle = (y) => [drawDot(0, y, 6), drawMirroredLine(`M0 ${y}v8q6 12 17 4`)];

export const drawButterflyMotif = (byDetail) => {
    const upperWing = drawShape('M0-8C20-62 66-84 94-74C110-40 88 8 0 14Z');
    const lowerWing = drawShape('M0 0C60-8 92 28 76 64C54 100 10 72 0 20Z');
    const drawMark = (length, x, y, angle) => moveShape(drawPetal(length, length * 0.3, DETAIL), x, y, { angle });
    return [
        addMirrorImage(
            stackShapes(
                lowerWing,
                byDetail([], drawSpots(14, [48, 42]), [insetShape(lowerWing, 11), drawMark(44, 26, 24, 132)]),
            ),
        ),
        addMirrorImage(
            stackShapes(
                upperWing,
                byDetail([], drawMark(62, 30, -14, 50), [insetShape(upperWing, 12), drawMark(58, 30, -13, 48)]),
            ),
        ),
        drawAntennae(-44),
        drawEllipse(0, 14, byDetail(15, 12), 46),
        drawCircle(0, -36, 15),
    ];
};

export const drawBeeMotif = (byDetail) => {
    const outline = drawSymmetric('M0 0C22-30 40-92 0-94');
    const wing = stackShapes(outline, byDetail([], [], insetShape(outline, 11)));
    return [
        addMirrorImage(moveShape(wing, 8, -14, { angle: 118, scale: 0.86 })),
        addMirrorImage(moveShape(wing, 8, -14, { angle: 76 })),
        decorateShape(
            drawSymmetric('M0-40C50-40 54 56 0 96'),
            byDetail([0, 36], [-8, 18, 44], [-14, 4, 22, 40, 58]).map((y) => drawLine(`M-50 ${y}q50 22 100 0`, FINE)),
        ),
        drawAntennae(-70),
        drawEllipse(0, -48, 32, 28),
        byDetail([], drawFace(0, -53, 12)),
    ];
};

export const drawDragonflyMotif = (byDetail) => {
    const wing = decorateShape(
        drawSymmetric('M0 0C16-30 36-98 0-100'),
        byDetail([], drawLine('M-30-56Q0-72 30-56'), [
            drawLine('M0 0V-100'),
            drawMirroredLine('M0-40l30-20M0-64l30-20'),
        ]),
    );
    return [
        [108, 74].map((angle) => addMirrorImage(moveShape(wing, 0, -26, { angle }))),
        decorateShape(
            drawSymmetric('M0-20C20-20 16 100 0 100'),
            byDetail([], drawLine('M-20 22h40M-20 44h40M-20 66h40')),
        ),
        drawEllipse(0, -24, 18, 27),
        drawAntennae(-68),
        drawCircle(0, -60, 18),
    ];
};

export const drawLadybugMotif = (byDetail) => [
    drawMirroredLine('M56-22l26-14M66 18h26M56 56l24 18'),
    drawAntennae(-72),
    drawEllipse(0, -50, 38, 32),
    addMirrorImage(drawDot(15, -64, 4.5)),
    decorateShape(
        drawEllipse(0, 20, 70, 72),
        drawLine('M0-60V100', OUTLINE),
        byDetail(drawSpots(16, [35, 20]), drawSpots(12, [28, -16, 43, 20, 26, 55])).map(addMirrorImage),
    ),
];

const drawDetailedOwl = (byDetail) => [
    decorateShape(
        drawSymmetric('M0-72Q30-74 58-94Q70-66 64-40C84 30 62 88 0 88'),
        byDetail(
            [],
            [drawScallopRow(22, 0), drawScallopRow(50, 0)],
            [drawScallopRow(16, 0), drawScallopRow(36, 0), drawScallopRow(56, 0)],
        ),
    ),
    addMirrorImage(
        decorateShape(
            drawShape('M62-18C30 6 36 52 66 74C90 46 88 6 62-18Z'),
            byDetail([], [], drawLine('M30 8q30 22 60 0M30 32q30 22 60 0')),
        ),
    ),
    addMirrorImage(drawShape('M0-44A30 30 0 1 1 0-20Z')),
    byDetail([], [], drawSpots(18, [-28, -32, 28, -32])),
    addMirrorImage(drawDot(28, -32, byDetail(10, 10, 7))),
    drawSymmetric('M0-22L17-6L0 20', FINE),
    addMirrorImage(drawEllipse(24, 89, 19, 14, FINE)),
];

const plainOwl = stackShapes(
    drawSymmetric('M0-70Q32-72 62-92Q76-64 72-40C88 36 62 90 0 90'),
    drawMirroredLine('M76 0C40 10 34 52 44 80M14 90v10M26 88v12'),
    drawSpots(25, [-32, -30, 32, -30]),
    addMirrorImage(drawDot(31, -30, 8)),
    drawMirroredLine('M11-2L0 18'),
);

export const drawOwlMotif = (byDetail) => byDetail([plainOwl], drawDetailedOwl(byDetail));

export const drawFoxMotif = (byDetail) => {
    const ear = drawShape('M14-48Q40-88 76-96Q90-54 72-14Z');
    return [
        addMirrorImage(stackShapes(ear, byDetail([], insetShape(ear, 14)))),
        decorateShape(
            drawSymmetric('M0-56C50-56 80-30 100 22Q50 44 18 80Q10 88 0 88'),
            drawMirroredLine('M100 14C50-30 18 4 11 90'),
            byDetail(
                [],
                [],
                [
                    moveShape(drawPetal(44, 13, DETAIL), 0, 0),
                    addMirrorImage(moveShape(drawPetal(34, 11, DETAIL), 16, -16, { angle: 50 })),
                ],
            ),
        ),
        addMirrorImage(drawDot(46, 22, 7)),
        drawDot(0, 78, 13),
    ];
};

export const drawKittenMotif = (byDetail) => {
    const ear = drawShape('M16-56Q44-88 74-94Q88-58 76-20Z');
    return [
        addMirrorImage(stackShapes(ear, byDetail([], [], insetShape(ear, 11)))),
        byDetail([], addMirrorImage(drawShape('M0 60H48Q62 82 46 106L0 82Z'))),
        decorateShape(
            drawSymmetric('M0-62C56-62 88-26 88 10C88 48 44 66 0 66'),
            byDetail([], drawShape('M-16-70L0-24L16-70Z', DETAIL)),
            byDetail([], [], [drawMirroredLine('M22-66L30-32L46-60'), drawSpots(10, [-46, 30, 46, 30])]),
        ),
        byDetail([], drawCircle(0, 75, 14)),
        addMirrorImage(drawDot(34, 0, 8)),
        drawMuzzle(18),
        drawMirroredLine('M66 8l36-8M66 24l34 8'),
    ];
};

export const drawRabbitMotif = (byDetail) => {
    const ear = drawSymmetric('M0 10C34-20 32-76 0-96');
    return [
        addMirrorImage(moveShape(stackShapes(ear, byDetail([], insetShape(ear, 14))), 24, -10, { angle: 14 })),
        drawSymmetric('M0-22C44-22 66 20 66 48C66 82 32 94 0 94'),
        byDetail([], [], drawSpots(10, [-42, 58, 42, 58])),
        addMirrorImage(drawDot(25, 32, 7)),
        drawMuzzle(50),
    ];
};

export const drawSongbirdMotif = (byDetail) => {
    const drawPlume = (length, x, y, angle) =>
        moveShape(drawSymmetric(`M0 0C14-20 30 ${-length} 0 ${-length}`), x, y, { angle });
    return [
        drawLine('M-2 56v30h14M32 50v36h14', FINE),
        byDetail([-62], [-36, -88, -62]).map((angle) => drawPlume(74, -36, 16, angle)),
        drawShape('M66-62L114-38L66-14Z', FINE),
        decorateShape(
            drawShape('M-58 4C-30 4-6-4 2-36C12-84 82-76 80-28C92 30 56 64 10 64C-26 64-50 40-58 4Z'),
            byDetail([], drawLine('M86-14C46-14 40 30 34 70')),
            byDetail([], [], drawLine('M0-34Q24-6 62-6')),
        ),
        decorateShape(
            drawShape('M34 14C30-18-10-14-44-30C-46 20-20 46 8 42C24 40 36 30 34 14Z'),
            byDetail([], [], [drawLine('M20 14L-50-12M20 22L-44 20'), moveShape(drawRosette(24, 8, DETAIL), 22, 16)]),
        ),
        drawDot(52, -40, 6),
    ];
};

export const drawFishMotif = (byDetail) => [
    decorateShape(
        drawShape('M-40 0Q-64-48-100-48Q-84 0-100 48Q-64 48-40 0Z'),
        byDetail([], drawLine('M-40 0L-100-18M-40 0L-100 18')),
    ),
    decorateShape(drawShape('M-26-30L-26-72Q26-80 48-36Z'), byDetail([], [], drawLine('M2-40L-6-80M24-40L16-80'))),
    drawShape('M-14 30L-18 72Q22 72 36 36Z'),
    decorateShape(
        drawShape('M-58 0C-20-66 66-66 100 0C66 66-20 66-58 0Z'),
        byDetail(
            [],
            drawLine('M14-60q-26 60 0 120M-12-60q-26 60 0 120'),
            [12, -14].map((x) => drawLine(`M${x} -72${'a13 13 0 0 0 0 24'.repeat(6)}`)),
        ),
        drawEllipse(90, 0, 58, 76, FINE),
    ),
    drawDot(66, -10, 6),
];

export const drawSnailMotif = (byDetail) => [
    moveShape(stackShapes(drawAntennae(0)), 68, -26),
    drawShape('M-100 72Q-70 40 0 30L36-6C36-44 96-44 96-6C96 40 90 72 40 72Z'),
    moveShape(
        decorateShape(
            drawCircle(0, 0, 64),
            byDetail([], repeatAround(byDetail(0, 8, 12), drawLine('M0-20Q14-44 4-70'))),
            drawCircle(6, 6, byDetail(28, 34), FINE),
            byDetail([], drawCircle(8, 8, 14, FINE)),
        ),
        -20,
        -8,
    ),
    drawFace(70, -8, 11),
];

export const drawSnowmanMotif = (byDetail) => [
    drawMirroredLine('M40 30L84 0M68 11l22 6'),
    drawCircle(0, 54, 52),
    byDetail([], drawBox(-40, -8, 40, 20, 12)),
    drawCircle(0, -32, 36),
    drawSymmetric('M0-106H26V-74H44V-56H0'),
    drawFace(0, -36, 15),
    byDetail(
        [drawDot(0, 42, 5), drawDot(0, 70, 5)],
        [drawDot(0, 46, 5), drawDot(0, 74, 5)],
        drawSpots(10, [0, 44, 0, 78]),
    ),
];

export const drawHedgehogMotif = (byDetail) => [
    mapRange(2, (index) => drawEllipse(-40 + 66 * index, 58, 18, 13)),
    drawShape('M-78 50L-100 26L-84 14L-98-16L-74-20L-76-52L-48-46L-38-76L-14-58L8-78L20-52L48-58L48-30L66-20L40 50Z'),
    byDetail(
        [],
        [
            [-46, 30],
            [-44, -8],
            [-14, -22],
            [-12, 20],
        ].map(([x, y]) => moveShape(drawPetal(32, 12, DETAIL), x, y, { angle: -50 })),
    ),
    drawShape('M10 50C0 0 30-26 56-18Q74 12 98 18Q84 54 10 50Z'),
    drawDot(52, 12, 5),
    drawDot(97, 19, 8),
];
