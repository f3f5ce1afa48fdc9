import { getDistance, interpolatePoints } from '../../../src/graphics/drawing/curves';
import { roundFacets } from '../../../src/graphics/drawing/roundFacets';
import { createEllipse, createShape } from '../../../src/graphics/drawing/shapes';

const CENTER = { x: 0, y: 0 };

const measureMaxSag = (points) =>
    Math.max(
        ...points
            .slice(1)
            .map((point, index) => Math.abs(10 - getDistance(CENTER, interpolatePoints(points[index], point, 0.5)))),
    );

test.each([1, -1])('brings a polygon of direction %s closer to its circle', (direction) => {
    const polygon = createEllipse(CENTER, 10, 10 * direction, 16);

    expect(measureMaxSag(roundFacets(polygon, 0.3))).toBeLessThan(measureMaxSag(polygon) / 3);
});

test('keeps corners and straight segments', () => {
    // prettier-ignore
    const steps = createShape([[0, 0], [5, 0], [10, 0], [10, 10], [20, 10]]);

    expect(roundFacets(steps, 0.3)).toEqual(steps);
});
