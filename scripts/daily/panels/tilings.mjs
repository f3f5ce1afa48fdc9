import { FRAME } from '../../../src/graphics/daily/partSizes';
import { drawMotif } from '../packMotif.mjs';
import { MIN_AREA_RADIUS } from '../packPanel.mjs';
import {
    drawCircle,
    drawPolygon,
    drawSymmetric,
    FINE,
    insetShape,
    joinShapes,
    mapRange,
    moveShape,
    OUTLINE,
    repeatAt,
    stackAndMerge,
    stackShapes,
} from '../shapes.mjs';
import { addInset, TILES } from './tiles.mjs';

/** Columns and rows, from coarse to fine. */
const GRIDS = [
    [2, 3],
    [3, 4],
    [4, 6],
];
const FINE_TILINGS = ['quatrefoils', 'quilt'];
/** Covers the center of a knot that a rounded corner of the frame would cut to a sliver. */
const CORNER_CAPS = joinShapes(repeatAt(drawCircle(0, 0, 42), [FRAME.right, FRAME.top, FRAME.right, FRAME.bottom]));

/** Lists the points of the right half of a grid whose corner is the frame's, moved by `offset` cells. */
function listGridPoints({ columnCount, rowCount }, offset) {
    const extraCount = offset === 0 ? 1 : 0;
    return mapRange(rowCount + extraCount, (row) =>
        mapRange(columnCount + extraCount, (column) => ({
            x: FRAME.right * ((2 * (column + offset)) / columnCount - 1),
            y: FRAME.bottom * ((2 * (row + offset)) / rowCount - 1),
            index: row + 2 * (column - Math.floor(columnCount / 2)),
        })),
    )
        .flat()
        .filter(({ x }) => x > -FRAME.right / 2 - 1);
}

const placeAll = (layer, points) => joinShapes(points.map(({ x, y }) => moveShape(layer, x, y)));
const createTileSlots = (points) => points.filter(({ x }) => x > -1).map((point) => ({ ...point, role: 'tile' }));

function createGridTiling(name, [columnCount, rowCount], drawFlower) {
    const {
        tile = joinShapes(),
        knot = joinShapes(),
        slotY = 0,
    } = TILES[name]({ x: FRAME.right / columnCount, y: FRAME.bottom / rowCount, drawFlower });
    const [corners, centers] = [0, 0.5].map((offset) => listGridPoints({ columnCount, rowCount }, offset));
    return {
        layer: stackAndMerge(
            [placeAll(tile, centers), placeAll(knot, corners), knot.cover.length > 0 ? CORNER_CAPS : []],
            MIN_AREA_RADIUS,
        ),
        slots: createTileSlots(centers.map((center) => ({ ...center, y: center.y + slotY }))),
    };
}

/** Rows of `tile`, every second one moved by half a step. A tile that the frame cuts is drawn as `cutTile`. */
function createStaggeredTiling({ stepX, stepY, tile, cutTile, slotY = 0, slotRadius, hasPatternRows }) {
    const rowReach = Math.ceil(FRAME.bottom / stepY) + 1;
    const rows = mapRange(2 * rowReach + 1, (row) =>
        mapRange(6, (column) => ({
            x: (column - 1 - ((row + rowReach) % 2) / 2) * stepX,
            y: (row - rowReach) * stepY,
            row,
        })).filter(({ x }) => x < FRAME.right + stepX / 2),
    );
    const isWhole = ({ x, y, row }) =>
        Math.abs(x) + slotRadius < FRAME.right &&
        Math.abs(y + slotY) + slotRadius < FRAME.bottom &&
        !(hasPatternRows && (row - rowReach) % 2);
    const layers = rows.map((points) =>
        joinShapes(points.map((point) => moveShape(isWhole(point) ? tile : cutTile, point.x, point.y))),
    );
    const centers = rows
        .flat()
        .filter(isWhole)
        .map(({ x, y, row }) => ({
            x,
            y: y + slotY,
            index: hasPatternRows ? Math.floor(row / 2) + Math.round(x / stepX) : Math.abs(row - rowReach),
        }));
    return { layer: stackAndMerge(layers, MIN_AREA_RADIUS), slots: createTileSlots(centers) };
}

function createHoneycomb(columnCount, drawFlower) {
    const stepX = (2 * FRAME.right) / columnCount;
    const hexagon = drawPolygon(6, [stepX / Math.sqrt(3)]);
    const tile = addInset(hexagon, 16);
    return createStaggeredTiling({
        stepX,
        stepY: (stepX * Math.sqrt(3)) / 2,
        tile,
        cutTile: stackShapes(tile, drawFlower(stepX / 2 - 32)),
        slotRadius: 0.36 * stepX,
    });
}

function createScales(columnCount) {
    const radius = FRAME.right / columnCount;
    const tile = addInset(drawCircle(0, 0, radius), 16);
    const petals = mapRange(5, (index) =>
        moveShape(
            drawSymmetric(
                `M0 0L${0.13 * radius} ${-0.58 * radius}Q${0.14 * radius} ${-0.72 * radius} 0 ${16 - radius}`,
                FINE,
            ),
            0,
            0,
            { angle: 25.3 * (index - 2) },
        ),
    );
    const cutTile = stackShapes(tile, petals, drawCircle(0, 0, 0.42 * radius, FINE));
    return createStaggeredTiling({
        stepX: 2 * radius,
        stepY: 1.1 * radius,
        tile,
        cutTile,
        slotY: -0.26 * radius,
        slotRadius: 0.45 * radius,
        hasPatternRows: true,
    });
}

function createLanterns(columnCount, drawFlower) {
    const [x, y] = [FRAME.right / columnCount, (1.45 * FRAME.right) / columnCount];
    const outline = drawSymmetric(
        `M0 ${-y}C${0.1 * x} ${-0.52 * y} ${0.9 * x} ${-0.48 * y} ${x} 0C${0.9 * x} ${0.48 * y} ${0.1 * x} ${0.52 * y} 0 ${y}`,
    );
    const tile = insetShape(outline, 9, OUTLINE);
    return createStaggeredTiling({
        stepX: 2 * x,
        stepY: y,
        tile,
        cutTile: stackShapes(tile, drawFlower(0.82 * x - 24)),
        slotRadius: 0.7 * x,
    });
}

export function listTilings(isIntricate) {
    const flowers = isIntricate ? ['dahlia', 'sunflower'] : ['daisy', 'dahlia'];
    const minClearance = isIntricate ? 4 : 9;
    const createFlowerDrawer = (index) => (radius) => drawMotif(flowers[index % 2], radius, minClearance);
    const getGrid = (name) => GRIDS[Number(isIntricate) + Number(FINE_TILINGS.includes(name))];
    const columnCount = isIntricate ? 3 : 2;
    return [
        ...Object.keys(TILES).map(
            (name, index) => () => createGridTiling(name, getGrid(name), createFlowerDrawer(index)),
        ),
        () => createHoneycomb(columnCount, createFlowerDrawer(0)),
        () => createLanterns(columnCount, createFlowerDrawer(1)),
        () => createScales(columnCount + 1),
    ];
}
