import { drawMotif } from '../packMotif.mjs';
import {
    decorateShape,
    DETAIL,
    drawCircle,
    drawLine,
    drawPetal,
    drawPolygon,
    drawRosette,
    drawShape,
    drawSymmetric,
    FINE,
    joinShapes,
    mapRange,
    moveShape,
    OUTLINE,
    repeatAround,
    repeatAt,
    stackShapes,
} from '../shapes.mjs';
import { addInsets, drawLeaf, drawPetalRing } from './surroundShapes.mjs';

export function drawFullBloom(isIntricate) {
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

export function drawSunburst(isIntricate) {
    const count = isIntricate ? 16 : 10;
    const drawSpikes = (radii) => addInsets(drawPolygon(2 * count, radii, 6), isIntricate ? [15, 30] : [26]);
    return {
        radius: 290,
        layers: [
            joinShapes(repeatAround(2 * count, drawLine('M0-100V-900', FINE))),
            drawSpikes([520, 330]),
            drawSpikes([290, 450]),
        ],
    };
}

export function drawCarpet(isIntricate) {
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

export function drawFlowerBed(isIntricate) {
    const drawRing = (shape, count, radius, phase) =>
        joinShapes(repeatAround(count, moveShape(shape, 0, -radius), phase).slice(0, count / 2 + 1));
    const drawFlower = (name, radius) => drawMotif(name, radius, isIntricate ? 5.5 : 11);
    return {
        radius: 290,
        layers: [
            drawRing(drawLeaf(270, 0), 12, 250, 0.5),
            drawRing(drawFlower('dahlia', 108), 12, 574, 0),
            drawRing(drawFlower('daisy', 88), 12, 356, 0),
        ],
    };
}

export function drawBrocade(isIntricate) {
    const step = isIntricate ? 130 : 195;
    const flower = stackShapes(
        repeatAround(4, drawPetal(step / Math.SQRT2, 0.2 * step, OUTLINE), 0.5),
        drawCircle(0, 0, 0.14 * step),
    );
    const flowers = mapRange(9, (row) => mapRange(4, (column) => moveShape(flower, column * step, (row - 4) * step)));
    return { radius: 320, layers: [joinShapes(flowers), drawRosette(342, isIntricate ? 36 : 24, 6)] };
}

export function drawDoily(isIntricate) {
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

export function drawPeacockFan(isIntricate) {
    const count = isIntricate ? 18 : 12;
    const drawRing = (radius, index) => {
        const halfWidth = (radius - 90) * Math.tan(Math.PI / count);
        const plume = drawSymmetric(
            `M0 0L${halfWidth} ${90 - radius}C${halfWidth} ${20 - radius} ${0.4 * halfWidth} ${-radius} 0 ${-radius}`,
            6,
        );
        const eye = stackShapes(
            drawSymmetric('M0-34C40-34 40 14 0 46', FINE),
            isIntricate ? drawCircle(0, -4, 13, DETAIL) : [],
        );
        return joinShapes(
            repeatAround(
                count,
                stackShapes(
                    plume,
                    drawLine(`M0 0V${60 - radius}`),
                    moveShape(eye, 0, 0.145 * radius - radius, { scale: radius / 400 }),
                ),
                index / 2,
            ),
        );
    };
    return { radius: 262, layers: (isIntricate ? [780, 610, 490, 374] : [690, 530, 374]).map(drawRing) };
}

export function drawLeafBurst(isIntricate) {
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
