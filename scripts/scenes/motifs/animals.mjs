import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawCircle,
    drawDot,
    drawEllipse,
    drawFace,
    drawLine,
    drawShape,
    drawStar,
    drawTube,
    FINE,
    moveShape,
    OUTLINE,
    stackShapes,
} from '../shapes.mjs';

const butterflyWings = stackShapes(
    drawShape('M2 2C40-6 68 14 58 42C46 66 10 50 2 14Z'),
    drawShape('M2-6C16-52 66-74 78-46C88-18 54 8 2 8Z'),
    drawShape('M28-14C34-36 56-52 62-40C68-26 50-14 28-14Z', DETAIL),
    drawCircle(36, 29, 10, DETAIL),
    drawLine('M3-38Q6-58 18-64'),
    drawDot(18, -64, 4.5),
);
export const BUTTERFLY = moveShape(
    stackShapes(addMirrorImage(butterflyWings), drawEllipse(0, 8, 10, 34, FINE), drawCircle(0, -29, 12, FINE)),
    0,
    0,
    { angle: 18 },
);

export const BEE = stackShapes(
    drawShape('M-4-20C-46-40-30-76-8-62C4-52 2-36-4-20Z', FINE),
    drawShape('M-2-20C-10-64 26-76 32-54C34-40 18-28-2-20Z', FINE),
    drawShape('M-40-9L-62 2L-40 11Z', FINE),
    decorateShape(drawEllipse(0, 0, 45, 31), drawLine('M-20-34Q-32 0-20 34M-4-34Q-16 0-4 34M12-34Q0 0 12 34', FINE)),
    drawDot(26, -7, 4.2),
    drawLine('M20 9q7 7 14 0'),
);

export const BIRD = stackShapes(
    decorateShape(drawShape('M-36 4L-80-22Q-92 2-76 24L-30 20Z'), drawLine('M-40 12L-90 0')),
    drawShape('M40-24L70-11L40 2Z', FINE),
    decorateShape(
        drawShape('M-54-4C-40 2-24 0-12-8C-8-46 44-46 47-10C50 24 22 42-6 38C-30 34-48 18-54-4Z'),
        drawLine('M50 4Q14 6 2 42'),
    ),
    decorateShape(
        drawShape('M4 12C4-24-18-50-50-58C-56-44-52-36-46-32C-52-20-44-12-36-10C-34 8-14 16 4 12Z'),
        drawLine('M-46-32L-26-22M-36-10L-18-4'),
    ),
    drawDot(26, -16, 4.5),
);

export const SNAIL = stackShapes(
    drawLine('M44-58L38-80M58-58L66-80', FINE),
    drawDot(38, -80, 5),
    drawDot(66, -80, 5),
    drawShape('M-68 6Q-40-22 24-28C22-72 80-72 78-36C76-8 62 6 40 6Z'),
    drawCircle(-6, -46, 38),
    drawLine('M-6-8C-40-24-32-68-2-66C22-64 22-32 0-32C-12-34-12-48-2-49', FINE),
    drawFace(54, -40, 9),
);

const fishFins = [
    drawShape('M-36 0L-78-32Q-64 0-78 32Z'),
    drawShape('M-24-20L-26-52Q8-58 26-30Z', FINE),
    drawShape('M-14 24L-18 54Q10 54 20 30Z', FINE),
];
const fishBody = drawShape('M-50 0C-24-48 44-48 62 0C44 48-24 48-50 0Z');
const fishFace = [drawDot(38, -8, 5), drawLine('M36 12q8 5 15-1')];
export const STRIPED_FISH = stackShapes(
    fishFins,
    decorateShape(fishBody, drawLine('M-30-40Q-16 0-30 40M-10-40Q6 0-10 40M10-40Q28 0 10 40', FINE)),
    fishFace,
);
export const SCALED_FISH = stackShapes(
    fishFins,
    decorateShape(
        fishBody,
        [-26, 0, 26].map((y) => drawCircle(-10, y, 16, DETAIL)),
        [-39, -13, 13, 39].map((y) => drawEllipse(14, y, 22, 14, DETAIL)),
        drawEllipse(56, 0, 40, 52, FINE),
    ),
    fishFace,
);

export const JELLYFISH = stackShapes(
    [-33, -11, 11, 33].map((x, index) => drawTube(`M${x} 0q-10 20 0 38t0 ${index % 3 ? 50 : 34}`, 6)),
    drawShape('M-56 0C-62-84 62-84 56 0Q44 20 28 4Q14 22 0 4Q-14 22-28 4Q-44 20-56 0Z'),
    drawFace(0, -28, 17),
);

export const TURTLE = stackShapes(
    drawShape('M-40 10Q-72 18-74 48Q-40 50-20 16Z'),
    drawShape('M44-10C54-50 108-46 106-14C104 12 70 16 44 14Z'),
    drawShape('M14 12Q0 44-4 68Q40 60 46 12Z'),
    decorateShape(
        drawShape('M-66 6C-62-78 54-78 58 6Z'),
        drawLine('M-22-40H14L26-16L14 8M-22-40L-34-16L-22 8M-22-40L-34-60M14-40L26-60M26-16H60M-34-16H-70', FINE),
    ),
    drawTube('M-66 10Q-4 18 56 10', 8, OUTLINE),
    drawDot(84, -22, 4.5),
    drawLine('M80-5q9 6 17-2'),
);

export const WHALE = stackShapes(
    addMirrorImage(drawShape('M2-58C4-92 30-106 38-90C42-76 16-76 2-58Z', FINE)).map((spout) =>
        moveShape(spout, 36, -4),
    ),
    decorateShape(
        drawShape(
            'M102 6C102-66-4-72-30-16C-42 6-62 0-66-22C-48-28-42-44-44-60C-60-58-72-50-76-40C-84-50-98-54-112-50C-110-32-100-22-88-20C-88 36-36 60 24 60C72 60 102 44 102 6Z',
        ),
        drawLine('M106 14Q70 36 36 26Q-10 44-70 30', FINE),
    ),
    drawShape('M22 22C20 52-2 72-20 70C-24 52-14 30 0 20Q12 14 22 22Z', FINE),
    drawDot(58, -4, 5.5),
);

const crabLimbs = stackShapes(
    drawTube('M36-30Q64-32 72-12M30-20Q50-16 52 0M34-48Q58-54 62-76', 6),
    drawShape('M60-68C34-76 38-108 54-114L62-92L76-112C92-98 84-70 60-68Z'),
);
export const CRAB = stackShapes(
    addMirrorImage(crabLimbs),
    drawEllipse(0, -38, 47, 31),
    addMirrorImage(stackShapes(drawCircle(16, -68, 13, FINE), drawDot(15, -67, 5))),
    drawLine('M-14-38q14 16 28 0'),
);

export const ALIEN = stackShapes(
    addMirrorImage(
        stackShapes(
            drawTube('M16-150L28-180', 6),
            drawCircle(32, -189, 12, FINE),
            drawShape('M6-40V0H42Q44-14 27-18V-40Z'),
        ),
    ),
    drawTube('M24-72Q56-74 66-100M-24-72Q-48-66-52-44', 9, OUTLINE),
    drawShape('M-22-96C-44-40-36-24 0-24C36-24 44-40 22-96Z'),
    moveShape(drawStar(15, DETAIL), 0, -53),
    drawEllipse(0, -120, 52, 40),
    addMirrorImage(stackShapes(drawCircle(20, -127, 14, FINE), drawDot(18, -126, 6))),
    drawLine('M-13-102q13 12 26 0'),
);

export const PENGUIN = stackShapes(
    addMirrorImage(drawShape('M40-106Q78-84 80-44Q56-48 42-66Z')),
    drawShape('M0-166C44-166 50-124 52-100C72-30 44-6 0-6C-44-6-72-30-52-100C-50-124-44-166 0-166Z'),
    drawShape('M0-132C14-156 44-138 33-100C52-44 34-22 0-22C-34-22-52-44-33-100C-44-138-14-156 0-132Z', FINE),
    addMirrorImage(stackShapes(drawEllipse(27, -8, 22, 10), drawDot(17, -120, 5))),
    drawShape('M-13-108Q0-114 13-108L0-91Z', FINE),
);
