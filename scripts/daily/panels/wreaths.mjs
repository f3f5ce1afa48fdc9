import { getDistance, getLength } from '../../../src/graphics/drawing/curves';
import { THEMES } from '../../../src/utilities/daily/themes';
import { drawMotif } from '../packMotif.mjs';
import { MIN_AREA_RADIUS } from '../packPanel.mjs';
import {
    DETAIL,
    drawCircle,
    drawLine,
    drawShape,
    drawSymmetric,
    FINE,
    joinShapes,
    mapRange,
    moveShape,
    OUTLINE,
    sampleCurve,
    stackAndMerge,
    stackShapes,
    traceCurve,
} from '../shapes.mjs';

/** The right half of each kind of leaf, 100 units long. */
const LEAF_PATHS = {
    laurel: 'M0 0C32-22 30-68 0-100',
    round: 'M0 0C18-20 54-96 0-100',
    ivy: 'M0 0C42-22 32-56 14-76Q6-86 0-100',
    oak: 'M0 0C10-20 30-30 19-46C34-54 30-70 16-73C18-90 10-100 0-100',
    holly: 'M0 0Q8-22 22-30Q18-46 29-58Q17-66 18-82Q6-86 0-100',
    frond: 'M0 0C8-26 46-62 0-100',
};

const BLOOM_SPACING = 225;
const STATIONS_PER_BLOOM = 20;
/** The motifs whose outline stays clear against leaves. */
const SOLID_MOTIFS =
    'acorn apple bauble bell butterfly citrus cloud clover cupcake donut egg fish heart hive lifebuoy lotus maple mitten mushroom pear pumpkin shell star starfish strawberry sun watermelon'.split(
        ' ',
    );

function drawLeaf(foliage, length, hasMidrib) {
    return moveShape(stackShapes(drawSymmetric(LEAF_PATHS[foliage]), hasMidrib ? drawLine('M0 0V-100') : []), 0, 0, {
        scale: length / 100,
    });
}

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

/** `path` is the right half of the garland, from the bottom up. `centers` are the y of the large motifs. */
const SHAPES = [
    { path: traceRing(0, 282), centers: [0], drawBehind: drawCornerSprays },
    { path: 'M0 440C120 340 290 190 290-60C290-320 60-330 0-190', centers: [70], drawBehind: drawBunting },
    { path: traceRing(0, 282, 452), centers: [0] },
    { path: traceRing(-176, 278), centers: [-176], drawBehind: drawCharms },
    { path: 'M0 462H190Q288 462 288 364V-364Q288-462 190-462H0', centers: [-176, 176] },
    {
        path: traceRing(150, 282),
        centers: [190],
        drawBehind: () => drawShape('M-30-600H30V-160H-30Z'),
        bow: { y: -128, radius: 150 },
    },
    { path: 'M0 464Q190 270 296 0Q190-270 0-464', centers: [0], drawBehind: drawCornerSprays },
    { path: 'M0 380C330 360 370-120 170-340', centers: [20], bow: { y: 410, radius: 136 } },
    { path: traceRing(0, 280), centers: [0], drawBehind: (parts) => [-564, 564].map((y) => drawLaceEdge(parts, y)) },
    { path: 'M0 462H200Q286 462 286 376V-130C286-340 130-440 0-462', centers: [-150, 196] },
    { path: 'M0 452C200 452 290 310 290 160C290-80 110-240 0-420', centers: [150], bow: { y: -400, radius: 132 } },
];

/** Returns the leaves that grow from one bloom toward the next. `stations` lie between the two. */
function drawSprig({ isIntricate, leaf, berry }, stations) {
    const placePair = (shape, share, turn) => {
        const { x, y, angle } = stations[Math.round(share * STATIONS_PER_BLOOM)];
        return joinShapes([-turn, turn].map((offset) => moveShape(shape, x, y, { angle: angle + offset })));
    };
    return isIntricate
        ? [
              placePair(berry, 0.5, 84),
              placePair(leaf, 0.5, 44),
              placePair(leaf, 0.25, 44),
              placePair(moveShape(leaf, 0, -12), 0, 72),
          ]
        : [placePair(leaf, 0.45, 40), placePair(leaf, 0.1, 42)];
}

/** Returns the layers of a garland, which leaves room for its `bow`. Its ends are symmetric flowers. */
function drawGarland(parts, pathData, bow) {
    const points = traceCurve(pathData);
    const stepCount = 2 * Math.round(getLength(points) / (2 * BLOOM_SPACING));
    const stations = sampleCurve(points, STATIONS_PER_BLOOM * stepCount);
    function drawBloom(index) {
        const station = stations[index * STATIONS_PER_BLOOM];
        const flower = index % stepCount === 0 ? parts.endFlower : parts.flower;
        const bloom = index % 2 ? parts.ornaments[((index - 1) / 2) % parts.ornaments.length] : flower;
        return bow && getDistance(station, { x: 0, y: bow.y }) < bow.radius
            ? []
            : moveShape(bloom, station.x, station.y);
    }
    return [
        drawLine(pathData, OUTLINE),
        mapRange(stepCount, (index) => drawSprig(parts, stations.slice(index * STATIONS_PER_BLOOM))).reverse(),
        mapRange(stepCount + 1, drawBloom),
        bow ? moveShape(drawMotif('bow', bow.radius), 0, bow.y) : [],
    ];
}

function createWreath({ motifs, flower, foliage }, { path, centers, bow, drawBehind }, isIntricate) {
    const drawPart = (name, radius) => drawMotif(name, radius, isIntricate ? 3.8 : 8);
    const otherFlower = flower === 'daisy' ? 'dahlia' : 'daisy';
    const ornamentNames = motifs.filter((name) => SOLID_MOTIFS.includes(name)).reverse();
    const parts = {
        isIntricate,
        leaf: drawLeaf(foliage, isIntricate ? 94 : 118, isIntricate),
        berry: stackShapes(drawLine('M0 0V-80', FINE), drawCircle(0, -88, 11, FINE)),
        flower: drawPart(flower, 68),
        endFlower: drawPart(flower === 'rose' ? otherFlower : flower, 68),
        ornaments: (ornamentNames.length > 0 ? ornamentNames : [otherFlower]).map((name) => drawPart(name, 76)),
    };
    return {
        layer: stackAndMerge([drawBehind?.(parts) ?? [], drawGarland(parts, path, bow)], MIN_AREA_RADIUS),
        slots: centers.map((y, index) => ({
            x: 0,
            y,
            role: 'centerpiece',
            index,
            radius: centers.length > 1 ? 178 : 220,
        })),
        hasScatter: true,
    };
}

/** One wreath for each of THEMES, in that order. */
export const listWreaths = (isIntricate) =>
    THEMES.map((theme, index) => () => createWreath(theme, SHAPES[index % SHAPES.length], isIntricate));
