import * as fc from 'fast-check';
import {
    containsPoint,
    getSignedArea,
    interpolateSpline,
    resampleCurve,
    simplifyCurve,
    smoothCurve,
} from '../../../src/graphics/drawing/curves';

const toPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const createSquare = (start, end) => toPoints([start, start], [end, start], [end, end], [start, end]);

function checkCurves(checkCurve) {
    const coordinate = fc.integer({ min: 1, max: 500 });
    const curve = fc.array(fc.tuple(coordinate, coordinate), { minLength: 2, maxLength: 12 });
    fc.assert(
        fc.property(curve, (pairs) => checkCurve(toPoints(...pairs))),
        { seed: 5, numRuns: 50 },
    );
}

test('a clockwise contour has a positive area', () => {
    expect(getSignedArea(createSquare(0, 10))).toBe(100);
});

test('a point in a hole is outside', () => {
    const contours = [createSquare(0, 10), createSquare(4, 6)];

    expect(toPoints([2, 5], [5, 5], [12, 5]).map((point) => containsPoint(contours, point))).toEqual([
        true,
        false,
        false,
    ]);
});

test('resampling spaces points evenly around a corner', () => {
    expect(resampleCurve(toPoints([0, 0], [10, 0], [10, 10]), 5)).toEqual(
        toPoints([0, 0], [5, 0], [10, 0], [10, 5], [10, 10]),
    );
});

test('smoothing keeps the ends of an open curve', () => {
    checkCurves((points) => {
        const smoothed = smoothCurve(points, 2);

        expect([smoothed[0], smoothed.at(-1)]).toEqual(
            [points[0], points.at(-1)].map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })),
        );
    });
});

test('a spline passes through each of its points', () => {
    checkCurves((points) => {
        expect(interpolateSpline(points, 10)).toEqual(expect.arrayContaining(points));
    });
});

test('simplifying drops only the points within the tolerance', () => {
    expect(simplifyCurve(toPoints([0, 0], [5, 0.4], [10, 0], [10, 10]), 0.5)).toEqual(
        toPoints([0, 0], [10, 0], [10, 10]),
    );
});
