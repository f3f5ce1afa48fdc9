import { drawMotif } from '../packMotif.mjs';
import {
    decorateShape,
    drawBox,
    drawCircle,
    drawLine,
    drawMirroredLine,
    drawRosette,
    drawShape,
    drawSpots,
    drawSymmetric,
    FINE,
    joinShapes,
    mapRange,
    moveShape,
    OUTLINE,
    repeatAt,
    stackShapes,
} from '../shapes.mjs';
import { addInsets, drawCloud, drawLeaf, drawPetalRing, drawRays } from './surroundShapes.mjs';

export function drawSunrise(isIntricate) {
    const radius = isIntricate ? 78 : 130;
    const wave = addInsets(drawCircle(0, 0, radius), isIntricate ? [18, 36] : [34]);
    const rows = mapRange(isIntricate ? 7 : 5, (row) =>
        joinShapes(
            mapRange(5, (column) => moveShape(wave, (2 * column - (row % 2)) * radius, 170 + radius * (1 + 0.7 * row))),
        ),
    );
    return { y: -130, radius: 335, layers: [moveShape(drawRays(isIntricate ? 44 : 24), 0, -130), rows] };
}

export function drawDreamcatcher(isIntricate) {
    const drawCharm = (x, top, beadCount, radius) => [
        drawLine(`M${x} 0V${top + 46 * beadCount + 10}`, FINE),
        mapRange(beadCount, (index) => drawCircle(x, top + 46 * index, 15)),
        moveShape(drawMotif('feather', radius, isIntricate ? 4 : 10), x, top + 46 * beadCount + radius - 24, {
            angle: 180,
        }),
    ];
    const rim = moveShape(drawRosette(322, isIntricate ? 36 : 24, 6), 0, -208);
    return {
        y: -208,
        radius: 300,
        hasScatter: true,
        layers: [drawCharm(0, 168, 3, 130), drawCharm(142, 136, 3, 118), drawCharm(284, 30, 3, 118), rim],
    };
}

export function drawPottedFlower(isIntricate) {
    const decoratePetal = (petal) => addInsets(petal, isIntricate ? [15] : []);
    const petals = [0.5, 0].map((phase) =>
        moveShape(drawPetalRing(isIntricate ? 18 : 12, 258, 345, phase, decoratePetal), 0, -200),
    );
    const pot = decorateShape(
        drawSymmetric('M0 400H140L108 540H0', 6),
        isIntricate
            ? [drawLine(`M-150 424${'a27 27 0 0 0 50 0'.repeat(6)}`), drawSpots(15, [0, 490, 62, 490, -62, 490])]
            : [],
    );
    return {
        y: -200,
        radius: 250,
        hasScatter: true,
        slots: isIntricate ? [] : [{ x: 0, y: 474, role: 'scatter' }],
        layers: [
            moveShape(drawLeaf(350, isIntricate ? 5 : 2), 0, 350, { angle: 62 }),
            drawBox(-17, 0, 17, 400),
            petals,
            pot,
            drawBox(-160, 360, 160, 408, 14),
        ],
    };
}

export function drawRoseWindow(isIntricate) {
    const rowHeight = isIntricate ? 56.4 : 94;
    const bricks = mapRange(1128 / rowHeight, (row) =>
        mapRange(4, (column) =>
            drawShape(`M${130 * column - 65 * (row % 2)} ${row * rowHeight - 564}h130v${rowHeight}h-130Z`, FINE),
        ),
    );
    const arch = drawSymmetric('M0-548C200-500 362-380 362-150V540H0', 6);
    const lancet = addInsets(drawSymmetric('M0-170C50-140 96-110 96-50V130H0'), isIntricate ? [15] : []);
    return {
        y: -130,
        radius: 308,
        slots: [0, 218].map((x, index) => ({ x, y: 384, role: 'tile', index: index + 1 })),
        layers: [joinShapes(bricks), addInsets(arch, [26]), repeatAt(lancet, [0, 368, 218, 368])],
    };
}

export function drawLotusThrone(isIntricate) {
    const petal = addInsets(drawSymmetric('M0 0C110-60 100-210 0-310', 6), isIntricate ? [16, 44] : [28]);
    const ripples = mapRange(isIntricate ? 5 : 3, (row) =>
        drawLine(`M${-65 * (row % 2)} ${500 - row * (isIntricate ? 44 : 80)}${'q65 50 130 0'.repeat(4)}`, FINE),
    );
    return {
        y: -196,
        radius: 340,
        hasScatter: true,
        layers: [ripples, [84, 56, 28, 0].map((angle) => moveShape(petal, 0, 470, { angle })), drawCircle(0, 470, 48)],
    };
}

export function drawPendant(isIntricate) {
    const tassel = stackShapes(
        decorateShape(drawSymmetric('M0 0H22Q34 70 62 122Q30 138 0 138'), drawMirroredLine('M7 0L21 140')),
        drawCircle(0, 0, 30),
    );
    const drawCharm = (x, y, radius) => [
        drawLine(`M${x}-570V${y}`, FINE),
        addInsets(drawCircle(x, y, radius), isIntricate ? [14] : []),
    ];
    return {
        y: 10,
        radius: 330,
        hasScatter: true,
        slots: [{ x: 272, y: -400, role: 'tile', index: 1 }],
        layers: [
            drawCharm(272, -400, 96),
            drawLine('M0-570V400M190 200V350', OUTLINE),
            repeatAt(tassel, [0, 406, 190, 360]),
            moveShape(drawRosette(350, isIntricate ? 40 : 24, 6), 0, 10),
            moveShape(drawMotif('bow', 128), 0, -432),
        ],
    };
}

export function drawBalloon(isIntricate) {
    const weave = isIntricate
        ? [drawMirroredLine('M20 420L16 540M58 420L48 540'), drawLine('M-100 490H100')]
        : drawMirroredLine('M30 420L24 540');
    return {
        y: -190,
        radius: 350,
        hasScatter: true,
        layers: [
            drawCloud(300, 300, 1.3),
            drawCloud(250, 540, 1.5),
            drawMirroredLine('M84 290L76 420M28 290L26 420'),
            decorateShape(
                drawSymmetric('M0 0H294C230 90 130 190 92 270H0', 6),
                drawMirroredLine('M60 0L18 270M180 0L56 270'),
            ),
            drawBox(-104, 262, 104, 300, 14),
            decorateShape(drawSymmetric('M0 430H92L76 536H0', 6), weave),
            drawBox(-106, 410, 106, 446, 14),
        ],
    };
}
