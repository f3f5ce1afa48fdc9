import { getDistance, simplifyCurve } from '../../../../src/graphics/drawing/curves';
import { fitLine } from '../../../../src/graphics/lineArt/layout/fitLine';
import { createLine } from '../lineSteps';

const createSamples = (count, getPoint) =>
    Array.from({ length: count }, (_, index) => ({ ...getPoint(index), salience: 2 }));

function createEllipse(radiusX, radiusY, count) {
    const points = createSamples(count, (index) => ({
        x: radiusX * Math.cos((2 * Math.PI * index) / count),
        y: radiusY * Math.sin((2 * Math.PI * index) / count),
    }));
    return [...points, points[0]];
}

const listCorners = (line) => simplifyCurve(line, 0.1).map(({ x, y }) => [Math.round(x), Math.round(y)]);

test('straightens a wobbly edge of an angular object', () => {
    const line = createSamples(60, (index) => ({ x: 2.5 * index, y: index + 1.5 * Math.sin(index / 3) }));

    expect(listCorners(fitLine(line, 'angularObject'))).toHaveLength(2);
});

test('draws one straight line along an edge that changes sides of a thin bar', () => {
    const line = createLine([10, 10], [110, 10], [113, 14], [213, 14]).map((point) => ({ ...point, precision: 1 }));

    expect(listCorners(fitLine(line, 'angularObject'))).toHaveLength(2);
});

test('sharpens a corner that tracing has cut off', () => {
    const fitted = fitLine(createLine([10, 10], [66, 10], [70, 14], [70, 70]), 'angularObject');

    expect(listCorners(fitted)).toEqual([
        [10, 10],
        [70, 10],
        [70, 70],
    ]);
});

test('rounds a blunt corner of a body', () => {
    const fitted = fitLine(createLine([10, 10], [70, 10], [120, 45]), 'organic');

    expect(listCorners(fitted).length).toBeGreaterThan(5);
});

test.each([8, 30, 120])('keeps a circle of radius %d round and closed', (radius) => {
    const fitted = fitLine(createEllipse(radius, radius, 2 * radius));

    const errors = fitted.map((point) => Math.abs(getDistance(point, { x: 0, y: 0 }) - radius));
    expect(Math.max(...errors)).toBeLessThan(0.5);
    expect(fitted.at(-1)).toBe(fitted[0]);
});

test('keeps an ellipse true', () => {
    const fitted = fitLine(createEllipse(150, 90, 250), 'roundObject');

    const errors = fitted.map(({ x, y }) => Math.abs(Math.hypot(x / 150, y / 90) - 1));
    expect(Math.max(...errors)).toBeLessThan(0.015);
});

test.each(['organic', 'angularObject'])('fits a line of two points as %s', (kind) => {
    expect(listCorners(fitLine(createLine([10, 10], [13, 10]), kind))).toEqual([
        [10, 10],
        [13, 10],
    ]);
});
