// Shapes that stay colorable at the smallest sizes.
import {
    DETAIL,
    drawCircle,
    drawDot,
    drawHeart,
    drawLine,
    drawPolygon,
    drawShape,
    drawStar,
    drawSymmetric,
    insetShape,
    OUTLINE,
    repeatAround,
    weldShapes,
} from '../shapes.mjs';

const nestShape = (shape, distance) => (byDetail) => [shape, byDetail([], insetShape(shape, distance))];

export const drawBeadMotif = nestShape(drawCircle(0, 0, 100), 50);
export const drawDropMotif = nestShape(drawSymmetric('M0-100C20-56 64-16 64 36C64 74 34 100 0 100'), 34);
export const drawDiamondMotif = nestShape(drawPolygon(4, [100, 76]), 32);
export const drawSparkleMotif = nestShape(drawShape('M0-100Q24-24 90 0Q24 24 0 100Q-24 24-90 0Q-24-24 0-100Z'), 26);
export const drawSmallHeartMotif = nestShape(drawHeart(100), 34);
export const drawSmallStarMotif = nestShape(drawStar(100, OUTLINE), 28);
export const drawFloretMotif = (byDetail) => [
    weldShapes(repeatAround(5, drawCircle(0, -62, 38)), drawCircle(0, 0, 52)),
    byDetail(drawDot(0, 0, 16), drawCircle(0, 0, 27, DETAIL)),
];
export const drawLeafletMotif = (byDetail) => [
    drawSymmetric('M0-100C74-44 74 50 0 100'),
    byDetail([], drawLine('M0-100V100')),
];
