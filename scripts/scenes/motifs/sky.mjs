import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawCircle,
    drawEllipse,
    drawFace,
    drawLine,
    drawShape,
    drawStar,
    drawTube,
    FINE,
    moveShape,
    OUTLINE,
    repeatAround,
    roundCorners,
    stackShapes,
    weldShapes,
} from '../shapes.mjs';

export const CLOUD = drawShape(
    'M-70 30C-102 30-102-14-70-14C-72-46-32-54-18-36C-6-68 48-60 46-22C66-34 86-18 80-2C104 2 100 30 76 30Z',
);

export const SUN = stackShapes(
    repeatAround(12, roundCorners(drawShape('M-17-46L0-94L17-46Z'), 2, FINE)),
    drawCircle(0, 0, 56),
    drawFace(0, -6, 19),
    addMirrorImage(drawCircle(32, 13, 8, DETAIL)),
);

export const STAR = drawStar(23);
export const SMALL_STAR = drawStar(17);
export const SMILING_STAR = stackShapes(drawStar(52, OUTLINE), drawFace(0, -4, 12));
export const SPARKLE = drawShape('M0-22Q4-5 17 0Q4 5 0 22Q-4 5-17 0Q-4-5 0-22Z', FINE);
export const SPOT = drawCircle(0, 0, 9, FINE);

export const MOON = stackShapes(
    drawShape('M14-62C-76-64-84 62 6 64C30 64 50 52 60 32C0 46-26-24 14-62Z'),
    drawLine('M-42 0q9 10 19 1M-26 28q10 10 22 7'),
);

export const RINGED_PLANET = moveShape(
    stackShapes(
        drawEllipse(0, 0, 98, 31),
        drawEllipse(0, -2, 74, 15, FINE),
        decorateShape(drawCircle(0, 0, 56), drawLine('M-60-38Q0-18 60-38M-60-16Q0 6 60-16')),
        drawShape('M-98 0A98 31 0 0 0 98 0L74-2A74 15 0 0 1-74-2Z'),
    ),
    0,
    0,
    { angle: -22 },
);

export const CRATERED_PLANET = decorateShape(
    drawCircle(0, 0, 50),
    [
        [-16, -18, 13],
        [22, 4, 9],
        [-8, 24, 10],
        [34, -36, 16],
        [-50, 10, 13],
    ].map((circle) => drawCircle(...circle, DETAIL)),
);

export const EARTH = decorateShape(
    drawCircle(0, 0, 60),
    drawShape(
        'M-70-40L-20-66C-4-48-26-40-14-28C-4-14-30-12-24 0C-2 2 2 20-12 30C-20 52-38 44-36 24C-40 8-50 0-70-6Z',
        FINE,
    ),
    drawShape('M30-66C8-44 30-40 18-26C4-10 18 4 30 2C36 14 22 26 34 36C50 36 48 12 70 6L70-50Z', FINE),
);

export const COMET = moveShape(
    stackShapes(
        decorateShape(
            drawShape('M0-16Q-60-38-128-34L-108-13L-146 0L-108 13L-128 34Q-60 38 0 16Z', FINE),
            drawLine('M0-6L-108-13M0 6L-108 13'),
        ),
        drawStar(38, OUTLINE),
    ),
    0,
    0,
    { angle: 32 },
);

export const ROCKET = moveShape(
    stackShapes(
        drawShape('M-22 84C-40 118-14 140 0 168C14 140 40 118 22 84Z'),
        drawShape('M-9 88C-18 108-8 120 0 136C8 120 18 108 9 88Z', DETAIL),
        drawShape('M-22 66L-29 92L29 92L22 66Z'),
        addMirrorImage(drawShape('M36 4C72 22 82 58 74 100C62 78 48 68 26 64Z')),
        decorateShape(
            drawShape('M0-140C56-92 58 0 32 74L-32 74C-58 0-56-92 0-140Z'),
            drawLine('M-50-86Q0-66 50-86M-50 44Q0 58 50 44', FINE),
        ),
        drawCircle(0, -32, 27),
        drawCircle(0, -32, 15, FINE),
        moveShape(drawStar(15, DETAIL), 0, 23),
    ),
    0,
    0,
    { angle: 16 },
);

export const FLYING_SAUCER = moveShape(
    stackShapes(
        drawEllipse(0, 30, 40, 20),
        decorateShape(
            drawEllipse(0, 6, 90, 30),
            [
                [-64, 7],
                [-28, 19],
                [28, 19],
                [64, 7],
            ].map(([x, y]) => drawCircle(x, y, 7.5, DETAIL)),
        ),
        decorateShape(
            drawShape('M-48-10C-52-92 52-92 48-10Q0 14-48-10Z'),
            drawEllipse(0, -16, 27, 32, FINE),
            drawFace(0, -26, 11),
        ),
    ),
    0,
    0,
    { angle: 12 },
);

const snowflakeArm = drawTube('M0 0V-50M-16-42L0-28L16-42', 6);
export const SNOWFLAKE = roundCorners(weldShapes(repeatAround(6, snowflakeArm), drawCircle(0, 0, 15)), 1, DETAIL);
export const SNOW_CRYSTAL = stackShapes(
    repeatAround(6, drawShape('M0 0L9-19L0-32L-9-19Z', DETAIL)),
    drawCircle(0, 0, 9, DETAIL),
);
