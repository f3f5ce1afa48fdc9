import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawBox,
    drawCircle,
    drawEllipse,
    drawHeart,
    drawLine,
    drawRosette,
    drawShape,
    drawTube,
    FINE,
    mapRange,
    moveShape,
    OUTLINE,
    repeatAround,
    stackShapes,
} from '../shapes.mjs';

/** A pointed petal that grows upward from the origin. */
export function drawPetal(length, bulge, width = FINE) {
    const [lowY, highY] = [-0.25 * length, -0.7 * length];
    return drawShape(
        `M0 0C${bulge} ${lowY} ${bulge} ${highY} 0 ${-length}C${-bulge} ${highY} ${-bulge} ${lowY} 0 0Z`,
        width,
    );
}

export function drawLeaf(x, y, length, angle) {
    const veins = length < 85 ? [] : [0.2, 0.4, 0.6].map((share) => `M-40 ${-share * length - 40}l40 40m0 0l40-40`);
    return moveShape(
        decorateShape(drawPetal(length, length * 0.32), drawLine(`M0 0V${-length}${veins.join('')}`)),
        x,
        y,
        { angle },
    );
}

export function drawBlossom(radius) {
    const petal = drawShape('M0 0L-41-57C-58-114 58-114 41-57Z', FINE);
    const innerPetals = radius < 45 ? [] : repeatAround(5, drawPetal(76, 20, DETAIL));
    return moveShape(stackShapes(repeatAround(5, petal), innerPetals, drawCircle(0, 0, 32, FINE)), 0, 0, {
        scale: radius / 100,
    });
}

export function drawDaisy(radius) {
    const petal = drawShape('M0 0L-24-74C-30-109 30-109 24-74Z', FINE);
    return moveShape(
        stackShapes(repeatAround(10, petal), drawCircle(0, 0, 40, FINE), drawCircle(0, 0, 19, DETAIL)),
        0,
        0,
        { scale: radius / 100 },
    );
}

export function drawDahlia(radius) {
    const rings = [100, 74].map((length, index) => repeatAround(10, drawPetal(length, length * 0.34), index / 2));
    return moveShape(stackShapes(rings, drawRosette(31, 10), drawCircle(0, 0, 16, DETAIL)), 0, 0, {
        scale: radius / 100,
    });
}

export function drawRose(radius) {
    const rings = [
        [5, 58, 42],
        [5, 36, 33],
        [3, 17, 27],
    ].map(([count, distance, size], index) =>
        repeatAround(count, drawEllipse(0, -distance, size * 1.15, size, FINE), index / 2),
    );
    return moveShape(stackShapes(rings, drawCircle(0, 0, 18, FINE)), 0, 0, { scale: radius / 100 });
}

export const BLOSSOM = drawBlossom(26);
export const LEAF = drawLeaf(-16, 18, 48, 42);
export const GRASS = drawShape(
    'M-12 0Q-18-18-36-26Q-16-32-6-18Q-10-40 6-56Q4-36 9-20Q18-38 38-38Q18-22 14 0Q0 3-12 0Z',
    FINE,
);

const tulip = stackShapes(
    drawShape('M-20-30Q-14-58 0-72Q14-58 20-30Z'),
    drawShape('M0 6C38 6 42-34 34-64C10-54-10-30 0 6Z'),
    drawShape('M4 6C-38 8-42-34-34-64C-4-52 18-24 4 6Z'),
);
const flowerpot = stackShapes(
    drawShape('M-48-70L-36 0H36L48-70Z'),
    drawBox(-57, -88, 57, -62, 7),
    moveShape(drawHeart(17, DETAIL), 0, -32),
);

export const TULIPS = stackShapes(
    drawTube('M0-80V-180M-26-80Q-32-104-46-122M26-80Q32-104 46-122', 6.5),
    moveShape(tulip, 0, -180),
    addMirrorImage(moveShape(tulip, 46, -120, { angle: 28, scale: 0.85 })),
    flowerpot,
);

export const DAISIES = stackShapes(
    addMirrorImage(drawLeaf(4, -104, 82, 66)),
    drawTube('M0-80V-180', 7),
    moveShape(drawDaisy(60), 0, -220),
    flowerpot,
);

export const BLOSSOM_BRANCH = stackShapes(
    drawTube('M-30 20Q90 20 200-30M60 14Q100 40 120 74', 8, OUTLINE),
    [
        [196, -28, 62, 70],
        [150, -10, 58, 135],
        [120, -2, 58, 10],
        [118, 70, 66, 120],
        [24, 24, 62, 170],
    ].map((leaf) => drawLeaf(...leaf)),
    [
        [56, 0, 38],
        [112, 70, 32],
        [176, -24, 30],
    ].map(([x, y, radius]) => moveShape(drawBlossom(radius), x, y)),
);

const mushroom = stackShapes(
    drawShape('M-16-60C-18-36-30-6-18-2Q0 3 18-2C30-6 18-36 16-60Z'),
    decorateShape(
        drawShape('M-58-58C-56-128 56-128 58-58C56-42-56-42-58-58Z'),
        [
            [-26, -74, 11],
            [10, -90, 10],
            [32, -66, 9],
        ].map((circle) => drawCircle(...circle, DETAIL)),
    ),
);
export const MUSHROOMS = stackShapes(
    moveShape(mushroom, -20, -4, { scale: 1.25, angle: -6 }),
    moveShape(mushroom, 46, 0, { scale: 0.8, angle: 12 }),
);

const drawPineTier = (y, scale) =>
    moveShape(
        decorateShape(
            drawShape('M0-130Q40-50 96-8Q0 20-96-8Q-40-50 0-130Z'),
            drawLine('M-90-44Q-62-14-44-34Q-24-6 0-30Q24-6 44-34Q62-14 90-44'),
        ),
        0,
        y,
        { scale },
    );
export const PINE = stackShapes(
    drawBox(-16, -50, 16, 0),
    drawPineTier(-42, 1),
    drawPineTier(-106, 0.84),
    drawPineTier(-162, 0.68),
);

const frond = decorateShape(
    drawShape('M0 0C30-52 108-48 138 16L112 4L106 18L84 0L74 16L56-2L42 14Z'),
    drawLine('M0 0C44-28 100-30 138 16'),
);
export const PALM = stackShapes(
    decorateShape(
        drawShape('M-26 0Q-30-170 6-320L32-316Q8-170 26 0Q0 8-26 0Z'),
        mapRange(7, (index) => drawLine(`M-40 ${-42 - index * 38}q40 20 80 2`)),
    ),
    [44, -50, -4].map((angle) => moveShape(stackShapes(addMirrorImage(moveShape(frond, 0, 0, { angle }))), 18, -322)),
    drawCircle(2, -308, 17),
    drawCircle(33, -310, 17),
);

export const FERN = stackShapes(
    [
        [-62, 100],
        [62, 100],
        [-30, 135],
        [30, 135],
        [0, 165],
    ].map(([angle, length]) => drawLeaf(0, -6, length, angle)),
    drawShape('M-40 4C-42-36 38-42 42 4Z'),
);
