import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawBox,
    drawCircle,
    drawDot,
    drawEllipse,
    drawLine,
    drawShape,
    drawStar,
    drawTube,
    FINE,
    mapRange,
    moveShape,
    OUTLINE,
    stackShapes,
    weldShapes,
} from '../shapes.mjs';

const drawArch = (x, bottom, halfWidth, height) =>
    drawShape(
        `M${x - halfWidth} ${bottom}v${halfWidth - height}a${halfWidth} ${halfWidth} 0 0 1 ${2 * halfWidth} 0V${bottom}Z`,
        FINE,
    );

function drawTower(x, height, halfWidth) {
    const eave = halfWidth + 11;
    const roof = stackShapes(
        drawShape('M0-108L38-96L0-83Z', FINE),
        drawLine('M0-108V-70', FINE),
        decorateShape(
            drawShape(`M${-eave} 0Q-14-34 0-74Q14-34 ${eave} 0Q0 10 ${-eave} 0Z`),
            drawLine('M-40-26Q0-14 40-26'),
        ),
    );
    return [
        drawBox(x - halfWidth, -height, x + halfWidth, 0),
        drawArch(x, 56 - height, 10, 34),
        moveShape(roof, x, -height),
    ];
}

export const CLOUD_CASTLE = stackShapes(
    drawTower(0, 196, 32),
    drawShape('M-60 0V-112H-34V-96H-14V-112H14V-96H34V-112H60V0Z'),
    decorateShape(drawArch(0, 0, 25, 76), drawLine('M0 0V-80')),
    drawTower(-76, 136, 25),
    drawTower(76, 136, 25),
    drawShape(
        'M-112 40C-146 36-140-10-110-6C-104-32-68-30-58-12C-44-26-18-22-10-6C6-22 34-22 44-8C60-32 102-30 108-6C142-12 146 38 112 40C100 62 62 62 50 48C30 68-14 68-30 48C-54 66-100 62-112 40Z',
    ),
);

export const CROWN = moveShape(
    stackShapes(
        drawShape('M-46 26L-58-26L-26-2L0-42L26-2L58-26L46 26Z'),
        [
            [-58, -30],
            [0, -46],
            [58, -30],
        ].map(([x, y]) => drawCircle(x, y, 10, FINE)),
        drawBox(-51, 22, 51, 41, 7),
        drawShape('M0-14L10 0L0 14L-10 0Z', DETAIL),
    ),
    0,
    0,
    { angle: 12 },
);

export const WAND = stackShapes(
    drawTube('M0 0L-40 104', 7),
    moveShape(stackShapes(drawStar(46, OUTLINE), drawStar(21, DETAIL)), 0, 0, { angle: 20 }),
);

export const FROG_PRINCE = stackShapes(
    addMirrorImage(drawShape('M30-46C62-88 98-48 62-14Q86-12 84 0H24Z')),
    drawEllipse(0, -46, 46, 44),
    drawEllipse(0, -38, 24, 27, DETAIL),
    addMirrorImage(drawEllipse(28, -5, 20, 9, FINE)),
    drawShape('M-18-124L-26-176L-10-162L0-182L10-162L26-176L18-124Z', FINE),
    weldShapes(drawEllipse(0, -98, 58, 35), addMirrorImage(drawCircle(32, -126, 22))),
    addMirrorImage(drawDot(31, -127, 7)),
    drawLine('M-28-96q28 24 56 0', FINE),
);

export const CABIN = stackShapes(
    drawBox(34, -176, 62, -110),
    drawBox(27, -188, 69, -170, 8),
    decorateShape(
        drawShape('M-78 0V-90L0-160L78-90V0Z'),
        mapRange(5, (index) => drawLine(`M-80 ${-24 - index * 22}H80`)),
    ),
    drawArch(-30, 0, 22, 74),
    decorateShape(drawBox(14, -74, 58, -30), drawLine('M36-80V-20M10-52H60')),
    drawTube('M-92-82L0-164L92-82', 14, OUTLINE),
    drawShape('M-104 10C-96-14-60-10-40-4C0-12 20-2 44-8C70-16 98-10 104 10Q0 22-104 10Z'),
);

export const SNOWMAN = stackShapes(
    addMirrorImage(drawTube('M40-128L94-164M76-152L78-178', 5.5)),
    drawEllipse(0, -56, 70, 58),
    drawEllipse(0, -126, 53, 46),
    [-126, -98, -50].map((y) => drawCircle(-4, y, 8, DETAIL)),
    decorateShape(drawShape('M14-160L22-102L48-108L38-164Z', FINE), drawLine('M10-118L50-126M10-134L50-142')),
    drawCircle(0, -196, 43),
    drawTube('M-36-162Q0-146 36-162', 10, OUTLINE),
    moveShape(
        stackShapes(
            decorateShape(drawBox(-29, -52, 29, 0, 6), drawLine('M-30-22H30', FINE)),
            drawBox(-48, -8, 48, 8, 8),
        ),
        -4,
        -232,
        { angle: -8 },
    ),
    addMirrorImage(drawDot(16, -207, 4.8)),
    drawLine('M-18-184q12 14 26 5'),
    drawShape('M0-201L32-191L0-186Q-6-194 0-201Z', DETAIL),
);

export const CRATER = stackShapes(
    drawShape('M-66 14Q-48 2-44-14H44Q48 2 66 14Q0 36-66 14Z', FINE),
    drawEllipse(0, -14, 44, 13, FINE),
);
export const PIT = drawEllipse(0, 0, 24, 10, FINE);

export const FLAG = stackShapes(
    decorateShape(
        drawShape('M-40-204C0-224 30-186 76-204V-126C30-108 0-146-40-126Z'),
        moveShape(drawStar(23), 20, -164),
    ),
    drawTube('M-42-20V-212', 7, OUTLINE),
    drawCircle(-42, -222, 12),
    drawShape('M-92 0C-88-44-6-48 4 0Z'),
    drawShape('M-14 2C-12-26 34-26 38 2Z'),
);
