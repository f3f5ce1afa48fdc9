import { getDistance, getLength } from '../../../src/graphics/drawing/curves';
import { THEMES } from '../../../src/utilities/daily/themes';
import { drawMotif } from '../packMotif.mjs';
import { MIN_AREA_RADIUS } from '../packPanel.mjs';
import {
    drawCircle,
    drawLine,
    drawSymmetric,
    drawTube,
    FINE,
    mapRange,
    moveShape,
    OUTLINE,
    sampleCurve,
    stackAndMerge,
    stackShapes,
    traceCurve,
} from '../shapes.mjs';
import { WREATH_SHAPES } from './wreathShapes.mjs';

/** The right half of each kind of leaf, 100 units long. */
const LEAF_PATHS = {
    laurel: 'M0 0C32-22 30-68 0-100',
    round: 'M0 0C26-18 44-78 0-100',
    ivy: 'M0 0C42-22 32-56 14-76Q6-86 0-100',
    oak: 'M0 0C10-20 30-30 19-46C34-54 30-70 16-73C18-90 10-100 0-100',
    holly: 'M0 0Q8-22 22-30Q18-46 29-58Q17-66 18-82Q6-86 0-100',
    frond: 'M0 0C18-24 42-62 0-100',
};

const BLOOM_SPACING = 225;
const STATIONS_PER_BLOOM = 20;
/** The motifs whose outline stays clear against leaves. */
const SOLID_MOTIFS =
    'acorn apple bauble bell citrus cloud cupcake donut egg fish heart hive lifebuoy mitten mushroom pear pumpkin shell star starfish strawberry watermelon'.split(
        ' ',
    );

function drawLeaf(foliage, length) {
    return moveShape(stackShapes(drawSymmetric(LEAF_PATHS[foliage]), drawLine('M0 0V-100')), 0, 0, {
        scale: length / 100,
    });
}

/** Returns the leaves that grow from one bloom toward the next. `stations` lie between the two. */
function drawSprig({ isIntricate, leaf, berry }, stations) {
    const placeFan = (shape, share, turns) => {
        const { x, y, angle } = stations[Math.round(share * STATIONS_PER_BLOOM)];
        return turns.map((turn) => moveShape(shape, x, y, { angle: angle + turn }));
    };
    const length = getDistance(stations[0], stations[STATIONS_PER_BLOOM]);
    const isLong = length > 1.05 * BLOOM_SPACING;
    if (!isIntricate) {
        return isLong
            ? [placeFan(leaf, 0.45, [-42, 38]), placeFan(leaf, 0.1, [-46, 40])]
            : placeFan(leaf, 0.2, [-46, 38, -5]);
    }
    return [
        placeFan(berry, 0.5, [-86, 86]),
        placeFan(leaf, 0.5, isLong ? [-50, 46, -3] : [-50, 46]),
        placeFan(leaf, 0.2, [-52, 46, -4]),
    ];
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
        drawTube(pathData, 11, OUTLINE),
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
        leaf: drawLeaf(foliage, isIntricate ? 98 : 134),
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
    THEMES.map((theme) => () => createWreath(theme, WREATH_SHAPES[theme.wreathShape], isIntricate));
