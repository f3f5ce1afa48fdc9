import {
    CLOUD,
    decorateShape,
    drawLine,
    drawMirroredLine,
    drawPetal,
    drawSymmetric,
    FINE,
    insetShape,
    joinShapes,
    mapRange,
    moveShape,
    repeatAround,
    stackShapes,
} from '../shapes.mjs';

export const addInsets = (shape, distances) =>
    stackShapes(
        shape,
        distances.map((distance) => insetShape(shape, distance)),
    );
export const drawRays = (count) => joinShapes(repeatAround(count, drawLine('M0-100V-1000', FINE), 0.5));
export const drawCloud = (x, y, scale) =>
    moveShape(CLOUD, x, y, {
        scale,
    });

export function drawLeaf(length, veinCount) {
    const veins = mapRange(veinCount, (index) =>
        drawMirroredLine(`M0 ${(-length * (index + 0.5)) / (veinCount + 1)}q50-30 100-100`),
    );
    return decorateShape(drawPetal(length, 0.3 * length, 6), drawLine(`M0 0V${-length}`), veins);
}

/** A ring of `count` petals that meet at `baseRadius`. */
export function drawPetalRing(count, baseRadius, tipRadius, phase, decoratePetal) {
    const [x, y] = [baseRadius * Math.sin(Math.PI / count), -baseRadius * Math.cos(Math.PI / count)];
    const length = tipRadius + y;
    const petal = drawSymmetric(
        `M0 0L${x} ${y}C${1.1 * x} ${y - 0.6 * length} ${0.2 * x} ${y - 0.7 * length} 0 ${-tipRadius}`,
        6,
    );
    return joinShapes(repeatAround(count, decoratePetal(petal, tipRadius), phase));
}
