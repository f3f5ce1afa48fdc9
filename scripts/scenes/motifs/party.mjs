import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawBox,
    drawCircle,
    drawEllipse,
    drawFace,
    drawHeart,
    drawLine,
    drawRosette,
    drawShape,
    drawStar,
    drawTube,
    FINE,
    mapRange,
    moveShape,
    repeatAround,
    stackShapes,
} from '../shapes.mjs';

const balloonString = drawLine('M0 68C-16 92 16 108 0 136', FINE);
const balloonKnot = drawShape('M0 48L-13 72H13Z', FINE);

function drawBalloon(...details) {
    return stackShapes(
        balloonString,
        balloonKnot,
        decorateShape(drawShape('M0 58C-66 40-70-62 0-62C70-62 66 40 0 58Z'), details),
    );
}

export const STAR_BALLOON = drawBalloon(moveShape(drawStar(28), 0, -5));
export const STRIPED_BALLOON = drawBalloon([-38, -14, 10].map((y) => drawLine(`M-60 ${y}q60 26 120 0`, FINE)));
export const DOTTED_BALLOON = drawBalloon(
    drawCircle(0, -4, 11, DETAIL),
    repeatAround(6, drawCircle(0, -36, 10, DETAIL)).map((dot) => moveShape(dot, 0, -5)),
);
export const HEART_BALLOON = stackShapes(balloonString, balloonKnot, drawHeart(60), drawHeart(34, FINE));

/** A sagging string of pennants from `-halfWidth` to `halfWidth`. */
export function drawBunting(halfWidth) {
    const sag = 56;
    const pennant = drawShape('M-36 0H36L0 84Z');
    const pennants = [
        decorateShape(pennant, drawCircle(0, 30, 11, DETAIL)),
        decorateShape(pennant, drawLine('M-40 24H40M-40 44H40')),
        decorateShape(pennant, moveShape(drawHeart(13, DETAIL), 0, 28)),
    ];
    const count = Math.floor((halfWidth - 30) / 43);
    return stackShapes(
        mapRange(count, (index) => {
            const x = (index - (count - 1) / 2) * 86;
            const angle = (Math.atan((-2 * sag * x) / halfWidth ** 2) * 180) / Math.PI;
            return moveShape(pennants[index % pennants.length], x, sag * (1 - (x / halfWidth) ** 2), { angle });
        }),
        drawTube(`M${-halfWidth} 0Q0 ${2 * sag} ${halfWidth} 0`, 6.5),
    );
}

function drawCakeTier(halfWidth, top, bottom, dripCount) {
    const dripWidth = (2 * halfWidth) / dripCount;
    const icing = `M${-halfWidth} ${top + 18}${`c2 24 ${dripWidth - 2} 24 ${dripWidth} 0`.repeat(dripCount)}`;
    return decorateShape(drawBox(-halfWidth, top, halfWidth, bottom, 12), drawLine(icing, FINE));
}

const candle = stackShapes(drawBox(-7, -44, 7, 6), drawShape('M0-46C-18-50-10-68 0-82C10-68 18-50 0-46Z', FINE));
export const CAKE = stackShapes(
    [-34, 0, 34].map((x) => moveShape(candle, x, -156)),
    drawCakeTier(60, -156, -80, 4),
    drawCakeTier(86, -94, -6, 5),
    [-52, -17, 17, 52].map((x) => drawCircle(x, -38, 8, DETAIL)),
    drawBox(-102, -17, 102, 0, 8),
);

function drawGift(halfWidth, height, details) {
    const loop = stackShapes(drawShape('M0 0C10-48 58-48 48-16C42-2 20 0 0 0Z'), drawLine('M6-5Q18-18 30-20'));
    return stackShapes(
        addMirrorImage(moveShape(loop, 0, -height)),
        drawCircle(0, -height - 6, 12, FINE),
        decorateShape(drawBox(-halfWidth, -height, halfWidth, 0), details),
        drawBox(-halfWidth - 8, -height, halfWidth + 8, 26 - height, 5),
        drawBox(-12, -height, 12, 0, 1),
    );
}

export const GIFTS = stackShapes(
    moveShape(
        drawGift(
            58,
            160,
            [
                [-35, -110],
                [-35, -68],
                [-35, -26],
            ].map(([x, y]) => moveShape(drawStar(15, DETAIL), x, y)),
        ),
        -30,
        -8,
    ),
    moveShape(drawGift(50, 80, addMirrorImage(drawCircle(31, -27, 9, DETAIL))), 48, 0),
);

export const PARTY_HAT = moveShape(
    stackShapes(
        decorateShape(drawShape('M0-56L42 48Q0 68-42 48Z'), drawLine('M-50 0L50-26M-50 26L50 0M-50 52L50 26')),
        moveShape(drawRosette(14, 7), 0, -58),
    ),
    0,
    0,
    { angle: -16 },
);

export const CANDY = moveShape(
    stackShapes(
        addMirrorImage(drawShape('M12 0L40-16Q35 0 40 16Z', FINE)),
        decorateShape(drawEllipse(0, 0, 22, 17, FINE), drawLine('M-2-20L-12 20M12-20L2 20')),
    ),
    0,
    0,
    { angle: -30 },
);
export const STREAMER = drawTube('M-22-22C8-30-16 4 4 2S6 30 26 22', 6, DETAIL);

export const SMALL_HEART = moveShape(drawHeart(22, FINE), 0, 0, { angle: -14 });
export const DOUBLE_HEART = moveShape(stackShapes(drawHeart(38), drawHeart(19, DETAIL)), 0, 0, { angle: 14 });
export const STRIPED_HEART = moveShape(
    decorateShape(
        drawHeart(50),
        [-20, 0, 20].map((y) => drawLine(`M-60 ${y}q15 12 30 0t30 0t30 0t30 0`)),
    ),
    0,
    0,
    { angle: -12 },
);
export const WINGED_HEART = stackShapes(
    addMirrorImage(
        decorateShape(
            drawShape('M30-8C50-40 78-36 104-46C108-28 98-18 88-16C92-2 80 6 68 4C66 20 44 22 26 14Z', FINE),
            drawLine('M88-16L62-12M68 4L50 0'),
        ),
    ),
    drawHeart(44),
    drawFace(0, -4, 14),
);
export const LOVE_LETTER = moveShape(
    stackShapes(
        decorateShape(drawBox(-56, -38, 56, 38, 6), drawLine('M-56-38L0 6L56-38M-56 38L-14-5M56 38L14-5')),
        moveShape(drawHeart(20, FINE), 0, 2),
    ),
    0,
    0,
    { angle: 14 },
);
