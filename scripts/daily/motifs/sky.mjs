import {
    addMirrorImage,
    CLOUD,
    decorateShape,
    DETAIL,
    drawCircle,
    drawDot,
    drawFace,
    drawLine,
    drawPolygon,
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
    roundCorners,
    stackShapes,
    weldShapes,
} from '../shapes.mjs';

export const drawCloudMotif = (byDetail) => [CLOUD, byDetail([], drawFace(-4, 4, 20))];

export const drawSunMotif = (byDetail) => [
    byDetail([], drawPolygon(16, [50, 98])),
    stackShapes(repeatAround(8, drawSymmetric('M0 0L20.7-50C26-74 6-82 0-102'))),
    drawCircle(0, 0, 54),
    byDetail([], [], [drawCircle(0, 0, 43, DETAIL), drawSpots(7, [-25, 10, 25, 10])]),
    drawFace(0, -8, 17),
];

export const drawMoonMotif = (byDetail) => [
    decorateShape(
        drawShape('M30-96A100 100 0 1 0 92 40A76 76 0 0 1 30-96Z'),
        byDetail(
            [],
            drawSpots(13, [-62, -20, -42, 42, 14, 72]),
            [
                [-62, -24, 19],
                [-44, 40, 21],
                [14, 72, 14],
            ].map(([x, y, radius]) => moveShape(drawStar(radius), x, y)),
        ),
    ),
    byDetail([], moveShape(stackShapes(drawStar(36, OUTLINE), byDetail([], [], drawStar(16))), 48, -24)),
];

export const drawStarMotif = (byDetail) => [
    decorateShape(drawPolygon(10, [100, 52]), byDetail([], repeatAround(10, drawLine('M0 0V-100')))),
    byDetail(drawStar(40), [], [drawCircle(0, 0, 34, FINE), drawStar(19)]),
];

export const drawStarfishMotif = (byDetail) => [
    roundCorners(drawPolygon(10, [128, 48]), 13),
    byDetail(repeatAround(5, drawDot(0, -54, 5)), repeatAround(5, drawCircle(0, -50, 10, DETAIL)), [
        repeatAround(5, drawCircle(0, -42, 10, DETAIL)),
        repeatAround(5, drawCircle(0, -72, 6.5, DETAIL)),
    ]),
    drawCircle(0, 0, 18, FINE),
];

export const drawRainbowMotif = (byDetail) => [
    decorateShape(
        drawShape('M-88 40V20A88 88 0 0 1 88 20V40H28V20A28 28 0 0 0-28 20V40Z'),
        byDetail([58], [68, 48], [73, 58, 43]).map((radius) =>
            drawLine(`M${-radius} 40V20A${radius} ${radius} 0 0 1 ${radius} 20V40`),
        ),
    ),
    addMirrorImage(moveShape(CLOUD, 58, 42, { scale: 0.48 })),
];

export const drawSnowflakeMotif = (byDetail) => [
    byDetail(drawPolygon(12, [100, 52]), weldShapes(repeatAround(6, drawTube('M0 0V-92M-21-78L0-58L21-78', 8.5)))),
    byDetail(drawPolygon(6, [28], FINE), drawPolygon(6, [36]), [
        drawPolygon(12, [28, 50]),
        drawCircle(0, 0, 14, DETAIL),
    ]),
];

export const drawPlanetMotif = (byDetail) => [
    moveShape(
        stackShapes(
            drawShape('M-106 0A106 38 0 0 1 106 0A106 38 0 0 1-106 0Z'),
            decorateShape(
                drawCircle(0, 0, 66),
                byDetail([], drawLine('M-70-34Q0-10 70-34'), [
                    drawLine('M-70-22Q0 2 70-22'),
                    drawSpots(9, [-24, -36, 16, -42]),
                ]),
            ),
            {
                ...drawLine('M-106 0A106 38 0 0 0 106 0M-66-4A66 18 0 0 0 66-4', OUTLINE),
                cover: drawShape('M-106 0A106 38 0 0 0 106 0L66-4A66 18 0 0 1-66-4Z').cover,
            },
        ),
        0,
        0,
        { angle: -20 },
    ),
];

export const drawRocketMotif = (byDetail) => {
    const flame = drawSymmetric('M0 40H18Q34 76 0 106');
    return [
        stackShapes(flame, byDetail([], [], insetShape(flame, 11))),
        addMirrorImage(drawShape('M30-6Q76 14 70 76Q50 52 22 48Z')),
        decorateShape(
            drawSymmetric('M0-106C48-66 50 4 28 54H0'),
            drawLine('M-50-62Q0-46 50-62', FINE),
            byDetail([], drawLine('M-50 26Q0 40 50 26', FINE)),
        ),
        drawCircle(0, -12, byDetail(17, 20, 25), FINE),
        byDetail([], [], drawCircle(0, -12, 13, DETAIL)),
    ];
};
