import { getDistance, simplifyCurve } from '../../../../src/graphics/drawing/curves';
import { fitLine } from '../../../../src/graphics/lineArt/layout/fitLine';
import { createLine } from '../lineSteps';

const createSamples = (count, getPoint) =>
    Array.from({ length: count }, (_, index) => ({ ...getPoint(index), salience: 2 }));

test('straightens a wobbly edge', () => {
    const line = createSamples(60, (index) => ({ x: 2.5 * index, y: 0.6 * Math.sin(index) }));

    expect(simplifyCurve(fitLine(line), 0.01)).toHaveLength(2);
});

test('keeps a corner sharp', () => {
    const fitted = fitLine(createLine([0, 0], [50, 0], [50, 50]));

    expect(simplifyCurve(fitted, 0.1)).toEqual(
        [
            [0, 0],
            [50, 0],
            [50, 50],
        ].map(([x, y]) => ({ x: expect.closeTo(x), y: expect.closeTo(y), salience: 2 })),
    );
});

test.each([8, 30, 120])('keeps a circle of radius %d round and closed', (radius) => {
    const circle = createSamples(60, (index) => ({
        x: radius * Math.cos((index * Math.PI) / 30),
        y: radius * Math.sin((index * Math.PI) / 30),
    }));

    const fitted = fitLine([...circle, circle[0]]);

    const errors = fitted.map((point) => Math.abs(getDistance(point, { x: 0, y: 0 }) - radius));
    expect(Math.max(...errors)).toBeLessThan(2);
    expect(fitted.at(-1)).toEqual(fitted[0]);
});
