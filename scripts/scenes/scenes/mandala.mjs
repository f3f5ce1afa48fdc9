import { drawDahlia, drawPetal } from '../motifs/plants.mjs';
import {
    DETAIL,
    drawCircle,
    drawRosette,
    drawShape,
    FINE,
    moveShape,
    OUTLINE,
    repeatAround,
    stackShapes,
} from '../shapes.mjs';

/** A pointed arch between two radii, as wide as one of `count` sectors. */
function drawArch(innerRadius, outerRadius, count, width) {
    const halfWidth = innerRadius * Math.tan(Math.PI / count);
    const depth = outerRadius - innerRadius;
    const createSide = (sign) => [
        `${sign * halfWidth * 1.25} ${-innerRadius - depth * 0.6}`,
        `${sign * halfWidth * 0.3} ${-innerRadius - depth * 0.75}`,
    ];
    return drawShape(
        `M0 0L${-halfWidth} ${-innerRadius}C${createSide(-1)} 0 ${-outerRadius}C${createSide(1).reverse()} ${halfWidth} ${-innerRadius}Z`,
        width,
    );
}

function drawPetalRing(innerRadius, outerRadius, count) {
    const depth = outerRadius - innerRadius;
    const petal = stackShapes(
        drawArch(innerRadius, outerRadius, count, OUTLINE),
        drawArch(innerRadius, outerRadius - depth * 0.26, count * 1.55, DETAIL),
        moveShape(drawPetal(depth * 0.5, depth * 0.13, DETAIL), 0, 4 - innerRadius),
    );
    const rearPetal = stackShapes(
        drawArch(innerRadius + depth * 0.3, outerRadius + depth * 0.12, count, FINE),
        drawCircle(0, depth * 0.2 - outerRadius, 9, DETAIL),
    );
    return stackShapes(repeatAround(count, rearPetal, 0.5), repeatAround(count, petal));
}

function drawBeadRing(radius) {
    const beadCount = 4 * Math.round(radius / 22);
    return stackShapes(
        drawCircle(0, 0, radius),
        repeatAround(beadCount, drawCircle(0, 18 - radius, 9, DETAIL)),
        drawCircle(0, 0, radius - 36),
    );
}

const mandala = stackShapes(
    drawPetalRing(610, 720, 36),
    drawBeadRing(610),
    drawPetalRing(440, 545, 28),
    drawRosette(436, 56),
    drawCircle(0, 0, 418),
    drawPetalRing(280, 390, 20),
    drawBeadRing(280),
    drawPetalRing(120, 218, 10),
    drawCircle(0, 0, 122),
    drawDahlia(106),
);

export function createScene({ width, height, isPortrait }) {
    return {
        padding: { side: isPortrait ? 70 : 150, top: isPortrait ? 210 : 110, bottom: isPortrait ? 130 : 80 },
        titlePadding: { side: 84, top: 70 },
        haloWidth: 20,
        backdrop: moveShape(mandala, width / 2, height / 2),
        slots: [],
    };
}
