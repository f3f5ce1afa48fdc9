import { getBounds, getDistance } from '../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { splitIntoArcs } from '../../../src/graphics/lineArt/layout/arcs';
import { findRings, findShapes } from '../../../src/graphics/lineArt/outlines/findShapes';
import { createGrayMap, createLine, SIZE } from './lineSteps';

const CENTER = { x: 100, y: 100 };

const createEdge = (points) => ({ arcs: splitIntoArcs(points, { arc: 1, curve: 0 }) });
const createRidge = (points) => points.map((point) => ({ ...point, salience: 2 }));
const getRoundedBounds = (line) => Object.values(getBounds(line)).map(Math.round);

const LOWER_RIM = createEdge(createEllipse(CENTER, 80, 60, 140).slice(0, 80));

function findInObject(ridges, changes = {}) {
    return findShapes(findRings(ridges, { hasBackground: false }), {
        size: SIZE,
        subjectKind: 'angularObject',
        edges: [],
        boundaryMap: createGrayMap(() => 20),
        maskMap: createGrayMap(() => 255),
        ...changes,
    });
}

test('draws a slightly crooked window as an upright rectangle', () => {
    const [shape] = findInObject([createLine([40, 50], [160, 52], [160, 130], [41, 130], [40, 56])]);

    const topSide = shape.filter(({ x, y }) => x > 55 && x < 145 && y < 90);
    expect(new Set(topSide.map(({ y }) => y.toFixed(0))).size).toBe(1);
});

test('draws a small lumpy ring as a round knob', () => {
    const [shape] = findInObject([createLine([90, 90], [110, 90], [112, 105], [100, 112], [88, 105], [89, 93])]);

    const { left, top, right, bottom } = getBounds(shape);
    expect(right - left).toBeCloseTo(bottom - top, 0);
});

test('finds the ring of a ridge that runs on after closing it', () => {
    const ridge = [...createRidge(createEllipse(CENTER, 30, 30, 60)), ...createLine([130, 101], [160, 130])];

    expect(findInObject([ridge]).map(getRoundedBounds)).toEqual([[70, 70, 130, 130]]);
});

test('finds no shape in a triangle', () => {
    expect(findInObject([createLine([30, 160], [100, 30], [170, 160], [36, 160])])).toEqual([]);
});

test('completes a rim whose upper half has no contrast', () => {
    const shapes = findInObject([], { subjectKind: 'roundObject', edges: [LOWER_RIM] });

    expect(shapes.map(getRoundedBounds)).toEqual([[20, 40, 180, 160]]);
});

test('does not complete a rim across another part', () => {
    const boundaryMap = createGrayMap((x) => (Math.abs(x - 100) < 4 ? 200 : 20));

    expect(findInObject([], { subjectKind: 'roundObject', edges: [LOWER_RIM], boundaryMap })).toEqual([]);
});

test('gives a wheel that bulges from the silhouette a tire and a hub', () => {
    const maskMap = createGrayMap((x, y) => (y < 100 || getDistance({ x, y }, CENTER) < 44.5 ? 255 : 0));

    const shapes = findInObject([], { edges: [createEdge(createEllipse(CENTER, 30, 30, 60))], maskMap });

    expect(shapes.map(([point]) => Math.round(getDistance(point, CENTER)))).toEqual([30, 45, 10]);
});
