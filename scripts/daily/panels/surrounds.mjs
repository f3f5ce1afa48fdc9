// Pictures with a round opening, in which the generator draws a mandala.
import { drawMotif } from '../packMotif.mjs';
import { MIN_AREA_RADIUS } from '../packPanel.mjs';
import {
    decorateShape,
    DETAIL,
    drawBox,
    drawCircle,
    drawLine,
    drawMirroredLine,
    drawPetal,
    drawPolygon,
    drawRosette,
    drawShape,
    drawSpots,
    drawSymmetric,
    FINE,
    insetShape,
    joinShapes,
    mapRange,
    moveShape,
    OUTLINE,
    repeatAround,
    repeatAt,
    stackAndMerge,
    stackShapes,
} from '../shapes.mjs';

const addInsets = (shape, distances) =>
    stackShapes(
        shape,
        distances.map((distance) => insetShape(shape, distance)),
    );
const drawRays = (count) => joinShapes(repeatAround(count, drawLine('M0-100V-1000', FINE), 0.5));
const drawCloud = (x, y, scale) =>
    moveShape(drawShape('M-62 50C-112 50-110-18-62-16C-62-70 14-80 30-32C60-48 84-26 78-4C112 6 104 50 68 50Z'), x, y, {
        scale,
    });

function drawLeaf(length, veinCount) {
    const veins = mapRange(veinCount, (index) =>
        drawMirroredLine(`M0 ${(-length * (index + 0.5)) / (veinCount + 1)}q50-30 100-100`),
    );
    return decorateShape(drawPetal(length, 0.3 * length, 6), drawLine(`M0 0V${-length}`), veins);
}

/** A ring of `count` petals that meet at `baseRadius`. */
function drawPetalRing(count, baseRadius, tipRadius, phase, decoratePetal) {
    const [x, y] = [baseRadius * Math.sin(Math.PI / count), -baseRadius * Math.cos(Math.PI / count)];
    const length = tipRadius + y;
    const petal = drawSymmetric(
        `M0 0L${x} ${y}C${1.1 * x} ${y - 0.6 * length} ${0.2 * x} ${y - 0.7 * length} 0 ${-tipRadius}`,
        6,
    );
    return joinShapes(repeatAround(count, decoratePetal(petal, tipRadius), phase));
}

function createSurround({ y = 0, radius, layers, slots = [], hasScatter = false }) {
    return {
        layer: stackAndMerge([layers, drawCircle(0, y, radius, 6)], MIN_AREA_RADIUS),
        slots: [{ x: 0, y, role: 'mandala' }, ...slots],
        hasScatter,
    };
}

function drawFullBloom(isIntricate) {
    const decoratePetal = (petal, tipRadius) =>
        stackShapes(
            addInsets(petal, [isIntricate ? 16 : 24]),
            isIntricate ? moveShape(drawPetal(52, 22, DETAIL), 0, 112 - tipRadius) : [],
        );
    const radii = isIntricate ? [590, 480, 380, 290] : [520, 380, 260];
    return {
        radius: isIntricate ? 280 : 250,
        layers: radii.map((radius, index) =>
            drawPetalRing(isIntricate ? 16 : 10, radius, radius + (isIntricate ? 135 : 150), index / 2, decoratePetal),
        ),
    };
}

function drawSunburst(isIntricate) {
    const count = isIntricate ? 16 : 10;
    const drawSpikes = (radii) => addInsets(drawPolygon(2 * count, radii, 6), isIntricate ? [17] : []);
    return {
        radius: 290,
        layers: [
            joinShapes(repeatAround(2 * count, drawLine('M0-100V-900', FINE))),
            drawSpikes([520, 330]),
            drawSpikes([290, 450]),
        ],
    };
}

function drawSunrise(isIntricate) {
    const radius = isIntricate ? 78 : 130;
    const wave = addInsets(drawCircle(0, 0, radius), isIntricate ? [18, 36] : [34]);
    const rows = mapRange(isIntricate ? 7 : 5, (row) =>
        joinShapes(
            mapRange(5, (column) => moveShape(wave, (2 * column - (row % 2)) * radius, 170 + radius * (1 + 0.7 * row))),
        ),
    );
    return { y: -130, radius: 335, layers: [moveShape(drawRays(isIntricate ? 44 : 24), 0, -130), rows] };
}

function drawDreamcatcher(isIntricate) {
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

function drawPottedFlower(isIntricate) {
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

function drawCarpet(isIntricate) {
    const step = isIntricate ? 78 : 130;
    const flower = drawMotif(isIntricate ? 'dahlia' : 'daisy', 82);
    const edge = decorateShape(
        drawShape('M-400-500H400V-600H-400Z'),
        drawLine(`M-390-500${`l${step / 2}-64l${step / 2} 64`.repeat(780 / step)}`, FINE),
    );
    const medallion = drawSymmetric(
        'M0-484C30-410 170-440 180-330C290-330 330-250 326-170C396-110 396 110 326 170C330 250 290 330 180 330C170 440 30 410 0 484',
        6,
    );
    return {
        radius: 312,
        slots: [-368, 368].map((y) => ({ x: 0, y, role: 'scatter' })),
        layers: [
            edge,
            moveShape(edge, 0, 0, { angle: 180 }),
            repeatAt(flower, [294, -404, 294, 404]),
            addInsets(medallion, [20]),
        ],
    };
}

function drawRoseWindow(isIntricate) {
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

function drawStarMedallion(isIntricate) {
    const count = isIntricate ? 16 : 10;
    const radii = isIntricate ? [850, 715, 600, 505, 425, 357, 300] : [890, 680, 518, 394, 300];
    const drawStarRing = (radius, index) => {
        const star = drawPolygon(2 * count, [radius, radii[index + 1]]);
        const facets = index % 2 ? [] : repeatAround(count, drawLine(`M0-100V${-radius}`));
        const studs = index % 2 ? repeatAround(count, drawCircle(0, -radii[index + 1], 0.045 * radius, FINE)) : [];
        return moveShape(stackShapes(star, facets, studs), 0, 0, { angle: (index * 180) / count });
    };
    return { radius: 304, layers: radii.slice(0, -1).map(drawStarRing) };
}

function drawLotusThrone(isIntricate) {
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

function drawBrocade(isIntricate) {
    const step = isIntricate ? 130 : 195;
    const flower = stackShapes(
        repeatAround(4, drawPetal(step / Math.SQRT2, 0.2 * step, OUTLINE), 0.5),
        drawCircle(0, 0, 0.14 * step),
    );
    const flowers = mapRange(9, (row) => mapRange(4, (column) => moveShape(flower, column * step, (row - 4) * step)));
    return { radius: 320, layers: [joinShapes(flowers), drawRosette(342, isIntricate ? 36 : 24, 6)] };
}

function drawDoily(isIntricate) {
    const count = isIntricate ? 28 : 16;
    const drawRing = (radius, index) =>
        moveShape(
            stackShapes(
                drawRosette(radius, count, 6),
                repeatAround(
                    count,
                    moveShape(
                        index % 2 ? drawCircle(0, 0, 0.036 * radius, FINE) : drawMotif('drop', 0.06 * radius),
                        0,
                        (isIntricate ? 12 : 4) - radius,
                    ),
                    0.5,
                ),
            ),
            0,
            0,
            { angle: (index * 180) / count },
        );
    return { radius: 296, layers: (isIntricate ? [660, 575, 495, 420, 350] : [590, 465, 350]).map(drawRing) };
}

function drawPendant(isIntricate) {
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

function drawPeacockFan(isIntricate) {
    const count = isIntricate ? 18 : 12;
    const drawRing = (radius, index) => {
        const halfWidth = (radius - 90) * Math.tan(Math.PI / count);
        const plume = drawSymmetric(
            `M0 0L${halfWidth} ${90 - radius}C${halfWidth} ${20 - radius} ${0.4 * halfWidth} ${-radius} 0 ${-radius}`,
            6,
        );
        const eye = addInsets(drawSymmetric('M0-34C44-34 44 14 0 46', FINE), isIntricate ? [17] : []);
        return joinShapes(
            repeatAround(
                count,
                stackShapes(
                    plume,
                    drawLine(`M0 0V${60 - radius}`),
                    moveShape(eye, 0, 0.145 * radius - radius, { scale: radius / 374 }),
                ),
                index / 2,
            ),
        );
    };
    return { radius: 262, layers: (isIntricate ? [730, 610, 490, 374] : [690, 530, 374]).map(drawRing) };
}

function drawBalloon(isIntricate) {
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

function drawLeafBurst(isIntricate) {
    const drawRing = (count, radius, phase) =>
        repeatAround(count, moveShape(drawLeaf(270, isIntricate ? 4 : 0), 0, -radius), phase).slice(0, count / 2 + 1);
    return {
        radius: 285,
        layers: [
            joinShapes(drawRing(14, 440, 0)),
            joinShapes(drawRing(14, 310, 0.5)),
            joinShapes(drawRing(14, 190, 0)),
        ],
    };
}

const SURROUNDS = [
    drawFullBloom,
    drawDreamcatcher,
    drawSunrise,
    drawCarpet,
    drawPottedFlower,
    drawPeacockFan,
    drawRoseWindow,
    drawSunburst,
    drawPendant,
    drawDoily,
    drawBalloon,
    drawStarMedallion,
    drawLotusThrone,
    drawLeafBurst,
    drawBrocade,
];

export const listSurrounds = (isIntricate) =>
    SURROUNDS.map((drawSurround) => () => createSurround(drawSurround(isIntricate)));
