import {
    addMirrorImage,
    decorateShape,
    drawBox,
    drawCircle,
    drawDot,
    drawFace,
    drawLine,
    drawShape,
    drawStar,
    drawTube,
    FINE,
    moveShape,
    OUTLINE,
    roundCorners,
    stackShapes,
    weldShapes,
} from '../shapes.mjs';

export const BUBBLE = stackShapes(drawCircle(0, 0, 19, FINE), drawLine('M-10-2Q-9-9-2-10', 3));

const blade = decorateShape(
    drawShape('M-10 0C-40-60 0-90-20-150C-38-206 0-240 8-290C34-236 8-204 24-156C44-94 2-62 12 0Z'),
    drawLine('M0 0C-18-60 22-92 2-153C-14-204 16-240 8-290'),
);
const boulders = [drawShape('M-62 4C-66-52 20-58 26 4Z'), drawShape('M6 6C6-32 62-32 64 6Z')];

export const SEAWEED = stackShapes(
    moveShape(blade, -34, -10, { angle: -15, scale: 0.85 }),
    moveShape(blade, 36, -2, { angle: 15, scale: 0.75 }),
    moveShape(blade, 0, -10, { scale: 1.15 }),
    boulders,
);

export const CORAL = stackShapes(
    weldShapes(
        drawTube(
            'M0-20Q-8-80 4-130Q-10-160-22-196M4-130Q20-160 26-204M-2-56Q-40-80-48-112L-54-158M-46-106Q-70-112-88-128',
            10,
        ),
        drawTube('M0-46Q40-70 48-112L60-164M46-102Q72-108 92-126M14-54Q50-50 80-70M-12-60Q-46-54-76-74', 10),
        [
            [-22, -196],
            [26, -204],
            [-54, -158],
            [-88, -128],
            [60, -164],
            [92, -126],
            [80, -70],
            [-76, -74],
        ].map(([x, y]) => drawCircle(x, y, 15)),
    ),
    boulders,
);

export const STARFISH = moveShape(stackShapes(roundCorners(drawStar(56), 8), drawFace(0, -4, 11)), 0, 0, { angle: 14 });

export const SHELL = stackShapes(
    drawBox(-18, 18, 18, 38, 6),
    [-56, 56, -28, 28, 0].map((angle) =>
        moveShape(drawShape('M0 0L-14-52C-14-72 14-72 14-52Z', FINE), 0, 28, { angle }),
    ),
);

export const TREASURE_CHEST = stackShapes(
    decorateShape(
        drawShape('M-80 0V-72C-80-138 80-138 80-72V0Z'),
        drawLine('M-80-28H80'),
        addMirrorImage(drawBox(36, -140, 54, 10)),
    ),
    drawBox(-86, -76, 86, -58, 6),
    drawBox(-19, -86, 19, -40, 10),
    drawDot(0, -68, 6),
    drawLine('M0-66V-54', OUTLINE),
);
