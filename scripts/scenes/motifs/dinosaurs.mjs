import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawCircle,
    drawDot,
    drawLine,
    drawShape,
    FINE,
    moveShape,
    stackShapes,
    weldShapes,
} from '../shapes.mjs';

const drawSpots = (circles) => circles.map((circle) => drawCircle(...circle, DETAIL));

export const BRONTOSAURUS = stackShapes(
    drawShape(
        'M-134-104C-112-78-90-76-72-96C-48-126-4-126 24-112C40-112 38-160 38-206C36-262 96-264 110-238C138-232 136-196 108-194L80-192C80-150 88-96 56-56L54-6Q36 4 18-6L16-36Q-4-32-22-36L-24-6Q-42 4-60-6L-64-46C-100-44-130-66-134-104Z',
    ),
    drawSpots([
        [-40, -84, 11],
        [-6, -94, 10],
        [-12, -64, 8],
        [24, -80, 10],
        [58, -140, 7],
    ]),
    drawDot(84, -228, 5),
    drawLine('M92-210q12 7 24 0'),
);

const plate = drawShape('M-18 10Q-26-22 0-44Q26-22 18 10Z');
export const STEGOSAURUS = stackShapes(
    [
        [-84, -66, -28, 0.7],
        [54, -88, 42, 0.75],
        [-54, -92, -36, 0.95],
        [24, -108, 20, 1],
        [-16, -112, -8, 1.1],
    ].map(([x, y, angle, scale]) => moveShape(plate, x, y, { angle, scale })),
    drawShape(
        'M-132-72C-108-60-88-62-72-80C-38-128 34-126 62-76C76-98 124-88 126-56C126-30 84-26 52-36L50-6Q34 4 18-6L16-28Q-2-24-18-28L-20-6Q-36 4-52-6L-56-34C-92-28-122-44-132-72Z',
    ),
    drawSpots([
        [-34, -68, 10],
        [-2, -84, 10],
        [26, -64, 9],
        [-4, -52, 7],
    ]),
    drawDot(98, -66, 5),
    drawLine('M94-48q11 6 21-2'),
);

export const HATCHLING = stackShapes(
    drawShape('M-22-60C-24-90-34-146 8-148C28-148 36-138 40-130C68-126 66-92 38-92L22-90L24-60Z'),
    decorateShape(
        drawShape('M-50-80L-32-62L-16-80L0-62L16-78L32-60L50-78C62-30 38 0 0 0C-38 0-62-30-50-80Z'),
        drawSpots([
            [-24, -34, 10],
            [12, -22, 8],
            [32, -40, 7],
        ]),
    ),
    drawDot(14, -124, 5),
    drawLine('M24-107q12 6 23-1'),
);

export const PTERODACTYL = moveShape(
    stackShapes(
        addMirrorImage(
            decorateShape(
                drawShape('M8 6Q48 6 70-18Q112-12 132 30Q102 18 86 36Q62 24 48 46Q28 36 8 44Z'),
                drawLine('M70-18L86 36M70-18L48 46'),
            ),
        ),
        drawShape('M0-26C26-14 22 36 0 64C-22 36-26-14 0-26Z'),
        drawShape('M-42-70L-4-60C14-64 22-54 26-48L58-40Q20-16-2-20C-18-24-22-36-20-44Z'),
        drawDot(5, -44, 4.5),
    ),
    0,
    0,
    { angle: 10 },
);

export const VOLCANO = stackShapes(
    weldShapes(
        [
            [0, -236, 24],
            [-26, -270, 28],
            [18, -290, 34],
            [52, -268, 24],
            [20, -256, 24],
        ].map((circle) => drawCircle(...circle)),
    ),
    decorateShape(
        drawShape('M-140 0Q-66-90-42-206Q0-196 42-206Q66-90 140 0Q0 18-140 0Z'),
        drawLine(
            'M-80-140Q-50-118-42-150C-30-160-36-100-16-102C4-104-6-150 10-150C24-150 18-122 36-124Q46-126 46-144Q56-150 80-134',
            FINE,
        ),
        drawLine('M-52-74L-70-36M46-84L62-44M0-60V-26'),
    ),
);

export const FOOTPRINT = drawShape(
    'M0 20C-14 20-22 2-25-14Q-14-12-8-4Q-8-18 0-27Q8-18 8-4Q14-12 25-14C22 2 14 20 0 20Z',
    FINE,
);
export const ROCKS = stackShapes(
    drawShape('M-38 0C-40-42 18-46 22 0Z', FINE),
    drawShape('M8 2C8-24 42-24 44 2Z', FINE),
);
