import {
    DETAIL,
    drawCircle,
    drawLine,
    drawRosette,
    drawShape,
    FINE,
    joinShapes,
    mapRange,
    moveShape,
    OUTLINE,
    repeatAround,
    sampleCurve,
    stackShapes,
    traceCurve,
} from '../shapes.mjs';

/** Returns the layers of a flower with leaves that point along `angles`. */
const drawSpray = (parts, x, y, angles) => [
    angles.map((angle) => moveShape(moveShape(parts.leaf, 0, parts.isIntricate ? -46 : -26), x, y, { angle })),
    moveShape(parts.flower, x, y),
];
const drawCornerSprays = (parts) => [
    drawSpray(parts, 302, -476, [-96, 186, -135]),
    drawSpray(parts, 302, 476, [-84, -6, -45]),
];

function drawBunting({ isIntricate }) {
    const cord = 'M-400-560Q0-440 400-560';
    const flag = drawShape('M-50 0H50L0 100Z');
    const stations = sampleCurve(traceCurve(cord), 14).filter((_, index) => index % 2);
    return [
        stations.map(({ x, y, angle }) =>
            moveShape(stackShapes(flag, isIntricate ? drawCircle(0, 38, 13, DETAIL) : []), x, y - 6, {
                angle: angle - 90,
            }),
        ),
        drawShape(`${cord}v-18Q0-458-400-578Z`, FINE),
    ];
}

function drawLaceEdge({ isIntricate }, y) {
    const radius = isIntricate ? 65 : 97.5;
    const scallop = stackShapes(
        [1, 0.68, 0.36]
            .slice(0, isIntricate ? 3 : 2)
            .map((share) => drawCircle(0, 0, share * radius, share < 1 ? DETAIL : 5)),
    );
    return [1, 0].map((row) =>
        joinShapes(
            mapRange(5, (index) =>
                moveShape(scallop, 390 - (2 * index + 1 - row) * radius, y - Math.sign(y) * row * 44),
            ),
        ),
    );
}

const drawCharms = (parts) =>
    [
        [0, 102, 466],
        [152, 57, 372],
        [290, -176, 250],
    ].map(([x, top, y], index) => [
        drawLine(`M${x} ${top}V${y}`, FINE),
        [106, 146].map((distance) => drawCircle(x, y - distance, 14)),
        moveShape(index === 1 ? parts.flower : parts.ornaments[0], x, y),
    ]);

const traceRing = (y, radiusX, radiusY = radiusX) => `M0 ${y + radiusY}A${radiusX} ${radiusY} 0 0 0 0 ${y - radiusY}`;

/** A ring on a scalloped disk, in front of the lines that `drawPattern(step)` draws about `step` apart. */
const createMedallion = (drawPattern) => ({
    path: traceRing(0, 280),
    centers: [0],
    drawBehind: ({ isIntricate }) => [
        joinShapes(drawPattern(isIntricate ? 65 : 97.5)),
        drawRosette(428, isIntricate ? 44 : 28, OUTLINE),
        drawCircle(0, 0, 412, FINE),
    ],
});
const drawDiamonds = (step) =>
    mapRange(19, (row) =>
        mapRange(7, (column) =>
            drawShape(
                `M${column * step} ${(row - 9.5) * step}l${step / 2} ${step / 2}l${-step / 2} ${step / 2}l${-step / 2} ${-step / 2}Z`,
                FINE,
            ),
        ),
    );
const drawZigzags = (step) =>
    mapRange(41, (row) =>
        drawLine(`M0 ${((row - 20.5) * step) / 2}${`l${step} ${step / 2}l${step} ${-step / 2}`.repeat(4)}`, FINE),
    );

/** `path` is the right half of the garland, in the direction of its leaves. `centers` are the y of the large motifs. */
export const WREATH_SHAPES = {
    ring: { path: traceRing(0, 282), centers: [0], drawBehind: drawCornerSprays },
    heart: { path: 'M0 440C120 340 290 190 290-60C290-320 60-330 0-190', centers: [70], drawBehind: drawBunting },
    oval: { path: traceRing(0, 282, 452), centers: [0] },
    mobile: { path: traceRing(-176, 278), centers: [-176], drawBehind: drawCharms },
    frame: { path: 'M0 456H184Q282 456 282 358V-358Q282-456 184-456H0', centers: [-176, 176] },
    hanging: {
        path: traceRing(150, 282),
        centers: [190],
        bow: { y: -128, radius: 150 },
        drawBehind: () => drawShape('M-30-600H30V-160H-30Z'),
    },
    almond: { path: 'M0 464C380 200 380-200 0-464', centers: [0] },
    horseshoe: { path: 'M0 380C330 360 370-120 170-340', centers: [20], bow: { y: 410, radius: 136 } },
    lace: {
        path: traceRing(0, 280),
        centers: [0],
        drawBehind: (parts) => [-564, 564].map((y) => drawLaceEdge(parts, y)),
    },
    window: { path: 'M0 456H196Q282 456 282 370V-130C282-340 130-440 0-462', centers: [-150, 196] },
    teardrop: {
        path: 'M0 452C200 452 286 310 286 160C286-80 110-240 0-420',
        centers: [150],
        bow: { y: -400, radius: 132 },
    },
    arbor: { path: 'M276 470V-170A276 280 0 0 0 0-450', centers: [-170, 200] },
    party: { path: traceRing(20, 282, 300), centers: [0], bow: { y: 350, radius: 160 }, drawBehind: drawBunting },
    horizon: {
        path: traceRing(-100, 282, 330),
        centers: [-100],
        drawBehind: (parts) => [470, 564].map((y) => drawLaceEdge(parts, y)),
    },
    hexagon: { path: 'M0 400L284 190V-190L0-400', centers: [0] },
    rays: createMedallion((step) => repeatAround(2 * Math.round(1800 / step), drawLine('M0-300V-800', FINE))),
    diamonds: createMedallion(drawDiamonds),
    zigzags: createMedallion(drawZigzags),
    stripes: createMedallion((step) =>
        mapRange(6, (index) => [0.35, 0.65].map((share) => drawLine(`M${(index + share) * step}-600V600`, FINE))),
    ),
    orbits: createMedallion((step) =>
        mapRange(5, (index) => ({
            ...drawRosette(428 + 0.7 * step * (index + 1), 2 * Math.round(1400 / step), FINE),
            cover: [],
        })),
    ),
};
