import { drawMotif } from '../packMotif.mjs';
import { MIN_AREA_RADIUS } from '../packPanel.mjs';
import {
    addMirrorImage,
    decorateShape,
    DETAIL,
    drawBox,
    drawCircle,
    drawEllipse,
    drawLine,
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
    sampleCurve,
    stackAndMerge,
    stackShapes,
    traceCurve,
    weldShapes,
} from '../shapes.mjs';

export const addInset = (shape, distance = 15) => stackShapes(shape, insetShape(shape, distance));
const drawVeinedLeaf = (length) => stackShapes(drawPetal(length, 0.3 * length, OUTLINE), drawLine(`M0 0V${-length}`));

// Each tiling gets the half width `x` and half height `y` of a cell. It returns the `tile` at the center of each cell,
// and the `knot` at each corner.
export const TILES = {
    ogee: ({ x, y, drawFlower }) => ({
        tile: addInset(
            drawSymmetric(
                `M0 ${-y}C${0.16 * x} ${-0.5 * y} ${0.9 * x} ${-0.56 * y} ${x} 0C${0.9 * x} ${0.56 * y} ${0.16 * x} ${0.5 * y} 0 ${y}`,
            ),
        ),
        knot: drawFlower(0.54 * Math.min(x, y)),
    }),
    starAndCross: ({ x, y }) => ({
        tile: addInset(
            drawSymmetric(
                `M0 ${-y}L${0.29 * x} ${-0.71 * y}H${0.71 * x}V${-0.29 * y}L${x} 0L${0.71 * x} ${0.29 * y}V${0.71 * y}H${0.29 * x}L0 ${y}`,
            ),
        ),
        knot: stackShapes(repeatAround(4, drawPetal(0.8 * Math.min(x, y), 0.22 * x)), drawCircle(0, 0, 0.17 * x, FINE)),
    }),
    octagons: ({ x, y }) => ({
        tile: stackShapes(
            drawSymmetric(`M0 ${-y}H${0.44 * x}L${x} ${-0.44 * y}V${0.44 * y}L${0.44 * x} ${y}H0`),
            drawRosette(Math.min(x, y) * 0.92 - 14, 16),
            drawCircle(0, 0, Math.min(x, y) * 0.9 - 26, DETAIL),
        ),
        knot: stackShapes(
            repeatAround(4, drawPetal(0.44 * Math.min(x, y), 0.19 * x)),
            drawCircle(0, 0, 0.14 * x, FINE),
        ),
    }),
    linkedCircles: ({ x, y }) => {
        const lens = drawShape(`M0 ${-y}Q${0.94 * x} ${-0.94 * y} ${x} 0Q${0.42 * x} ${-0.42 * y} 0 ${-y}Z`);
        const lenses = [0, 180].flatMap((angle) =>
            [false, true].map((isMirrored) => moveShape(addInset(lens, 14), 0, 0, { angle, isMirrored })),
        );
        return {
            tile: stackShapes(joinShapes(lenses), repeatAt(drawCircle(0, 0, 0.15 * x), [0, -y, 0, y, x, 0, -x, 0])),
            knot: drawMotif('blossom', 0.31 * Math.min(x, y)),
        };
    },
    trellis: ({ x, y, drawFlower }) => ({
        tile: stackShapes(
            addInset(drawSymmetric(`M0 ${-y}L${x} 0L0 ${y}`)),
            repeatAt(drawCircle(0, 0, 0.17 * x), [0, -y, 0, y, x, 0, -x, 0]),
        ),
        knot: drawFlower(0.58 * Math.min(x, y)),
    }),
    quatrefoils: ({ x, y }) => ({
        tile: addInset(
            weldShapes(
                repeatAt(drawEllipse(0, 0, 0.53 * x, 0.53 * y), [
                    0,
                    8 - 0.47 * y,
                    0,
                    0.47 * y - 8,
                    0.47 * x - 8,
                    0,
                    8 - 0.47 * x,
                    0,
                ]),
            ),
        ),
        knot: stackShapes(repeatAround(4, drawVeinedLeaf(0.6 * Math.min(x, y)), 0.5), drawCircle(0, 0, 0.15 * x)),
    }),
    quilt: ({ x, y }) => ({
        tile: stackShapes(
            drawShape(`M${-x} ${-y}H${x}V${y}H${-x}Z`),
            drawPolygon(24, [0.88 * Math.min(x, y), 0.64 * Math.min(x, y)], FINE),
            drawCircle(0, 0, 0.64 * Math.min(x, y) + 1),
        ),
        knot: addInset(drawPolygon(4, [0.42 * x]), 16),
    }),
    garlands: ({ x, y, drawFlower }) => ({
        tile: addInset(drawCircle(0, 0, 0.76 * Math.min(x, y)), 14),
        knot: stackAndMerge(
            [repeatAround(4, moveShape(drawVeinedLeaf(0.72 * Math.min(x, y)), 0, -0.22 * x)), drawFlower(0.46 * x)],
            MIN_AREA_RADIUS,
        ),
    }),
    arcade: ({ x, y }) => {
        const arch = drawSymmetric(
            `M0 ${16 - y}C${0.2 * x} ${-0.66 * y} ${x - 18} ${-0.76 * y} ${x - 18} ${-0.1 * y}V${y - 34}H0`,
        );
        const sill = decorateShape(
            drawShape(`M${-x} ${y - 34}H${x}V${y}H${-x}Z`),
            drawLine(`M${-x} ${y}${`l${x / 5}-34l${x / 5} 34`.repeat(5)}`),
        );
        return {
            tile: joinShapes(addInset(arch), sill),
            knot: moveShape(drawMotif('blossom', 0.24 * x), 0, 0.28 * y + 4),
        };
    },
    stamps: ({ x, y }) => {
        const listBumps = (length, positionShape) => mapRange(6, (index) => positionShape((index / 3 - 1) * length));
        const [right, bottom] = [0.86 * x - 14, 0.87 * y - 14];
        const corners = [
            listBumps(right, (value) => [value, -bottom, -value, bottom]),
            listBumps(bottom, (value) => [right, value, -right, -value]),
        ];
        const panel = drawBox(-right, -bottom, right, bottom, 14);
        return {
            tile: stackShapes(
                weldShapes(panel, repeatAt(drawCircle(0, 0, 0.14 * x), corners.flat(2))),
                insetShape(panel, 10, OUTLINE),
            ),
        };
    },
    waves: ({ x, y }) => {
        const traceWave = (offset) =>
            `M${-x} ${offset + 0.16 * y}C${-0.5 * x} ${offset + 0.16 * y} ${-0.5 * x} ${offset - 0.16 * y} 0 ${offset - 0.16 * y}S${0.5 * x} ${offset + 0.16 * y} ${x} ${offset + 0.16 * y}`;
        const beads = drawSpots(0.08 * y, [0, -0.16 * y, -0.5 * x, 0, 0.5 * x, 0, x, 0.16 * y]);
        return {
            knot: joinShapes(
                [-0.3, -0.19, 0.19, 0.3].map((share) => drawLine(traceWave(share * y), OUTLINE)),
                beads,
            ),
            slotY: 0.16 * y,
        };
    },
    hearts: ({ x, y, drawFlower }) => ({
        tile: addInset(
            drawSymmetric(
                `M0 ${-0.6 * y}C${0.2 * x} ${-0.98 * y} ${0.9 * x} ${-0.9 * y} ${0.88 * x} ${-0.24 * y}C${0.88 * x} ${0.3 * y} ${0.4 * x} ${0.62 * y} 0 ${0.88 * y}`,
            ),
        ),
        knot: moveShape(drawFlower(0.42 * x), 0, -0.24 * y),
        slotY: 0.05 * y,
    }),
    basketWeave: ({ x, y }) => {
        const drawStrap = (length, angle) =>
            moveShape(
                stackShapes(
                    drawShape(`M${-length} -29H${length}V29H${-length}Z`),
                    [-15, 15].map((offset) => drawLine(`M${-length} ${offset}H${length}`)),
                ),
                0,
                0,
                { angle },
            );
        return {
            tile: drawRosette(0.86 * (x - 44), 16, OUTLINE),
            knot: stackShapes(drawStrap(y, 90), drawStrap(x, 0), addInset(drawCircle(0, 0, 0.32 * x))),
        };
    },
    vines: ({ x, y }) => {
        const leaves = [
            [0.36, 0.66],
            [-0.16, 0.56],
        ].map(([top, length]) => addMirrorImage(moveShape(drawVeinedLeaf(length * x), 0, top * y, { angle: 52 })));
        return {
            knot: stackShapes(
                leaves,
                drawShape(`M-14 ${-y}H14V${y}H-14Z`),
                repeatAt(drawMotif('blossom', 0.27 * x), [0, -y, 0, y]),
            ),
        };
    },
    azulejo: ({ x, y, drawFlower }) => ({
        tile: drawShape(`M${-x} ${-y}H${x}V${y}H${-x}Z`),
        knot: stackShapes(
            drawRosette(0.74 * x, 20, OUTLINE),
            drawCircle(0, 0, 0.74 * x - 12, DETAIL),
            drawFlower(0.74 * x - 24),
        ),
    }),
    chevrons: ({ x, y }) => {
        const drawZigzag = (share) =>
            drawLine(`M${-x} ${(share + 0.18) * y}L0 ${(share - 0.18) * y}L${x} ${(share + 0.18) * y}`, OUTLINE);
        const rungs = mapRange(8, (index) =>
            drawLine(`M${(index / 4 - 1) * x} ${(0.36 * Math.abs(index / 4 - 1) - 0.32) * y}v${0.28 * y}`),
        );
        return {
            knot: joinShapes(
                [-0.27, -0.14, 0.14, 0.27].map(drawZigzag),
                rungs,
                moveShape(drawMotif('diamond', 0.3 * x), 0, 0.82 * y),
            ),
            slotY: 0.16 * y,
        };
    },
    cameos: ({ x, y }) => {
        const beads = sampleCurve(traceCurve(`M0 ${-0.8 * y}A${0.78 * x} ${0.8 * y} 0 0 1 0 ${0.8 * y}`), 12)
            .flatMap((point) => [point.x, point.y, -point.x, -point.y])
            .slice(0, -4);
        return {
            tile: stackShapes(repeatAt(drawCircle(0, 0, 0.115 * x, FINE), beads)),
            knot: drawMotif('sparkle', 0.44 * x),
        };
    },
};
