import * as fc from 'fast-check';
import { containsPoint } from '../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { createSquare } from '../../../src/graphics/photo/rects';
import { selectCorePoints, spreadPoints } from '../../../src/graphics/subject/promptPoints';

const CENTER = { x: 500, y: 500 };
const REGION = [createEllipse(CENTER, 400, 300)];

const selectInRegion = (subject) =>
    selectCorePoints(spreadPoints(REGION, 80), REGION, { faces: [], pets: [], ...subject });

test('spreads about the requested number of points inside any region', () => {
    const radius = fc.integer({ min: 100, max: 500 });
    const property = fc.property(radius, radius, (radiusX, radiusY) => {
        const region = [createEllipse(CENTER, radiusX, radiusY)];

        const points = spreadPoints(region, 80);

        expect(Math.abs(points.length - 80)).toBeLessThan(10);
        expect(points.filter((point) => !containsPoint(region, point))).toEqual([]);
    });

    fc.assert(property, { seed: 1, numRuns: 30 });
});

test('gives a sliver at least one point', () => {
    expect(spreadPoints([createEllipse(CENTER, 500, 0.5)], 80).length).toBeGreaterThan(0);
});

test('starts the eight core points with the head of a pet', () => {
    const head = { x: 300, y: 400 };

    const points = selectInRegion({ pets: [{ center: head }] });

    expect([points.length, points[0]]).toEqual([8, head]);
});

test('puts no core point between two people', () => {
    const faces = [300, 700].map((x) => ({ bounds: createSquare({ x, y: 350 }, 100) }));

    expect(new Set(selectInRegion({ faces }).map(({ x }) => x))).toEqual(new Set([300, 700]));
});
