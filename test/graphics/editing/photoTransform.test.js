import * as fc from 'fast-check';
import { getDistance } from '../../../src/graphics/drawing/curves';
import { getFramedView, invertTransform, mapPoints } from '../../../src/graphics/editing/photoTransform';
import { FULL_CROP } from '../../../src/utilities/create/framing';

const PHOTO_SIZE = { width: 2480, height: 1240 };

test.each([
    [0, { x: 10, y: 20 }],
    [1, { x: 1220, y: 10 }],
    [2, { x: 2470, y: 1220 }],
    [3, { x: 20, y: 2470 }],
])('%i clockwise turns move a point near the top left corner to %j', (quarterTurns, expectedPoint) => {
    const { transform } = getFramedView(PHOTO_SIZE, { quarterTurns, crop: FULL_CROP });

    expect(mapPoints([{ x: 10, y: 20 }], transform)).toEqual([expectedPoint]);
});

test('a crop fills the view', () => {
    const crop = { left: 0.5, top: 0.5, right: 0.75, bottom: 1 };

    const { transform } = getFramedView(PHOTO_SIZE, { quarterTurns: 0, crop });

    expect(
        mapPoints(
            [
                { x: 1240, y: 620 },
                { x: 1860, y: 1240 },
            ],
            transform,
        ),
    ).toEqual([
        { x: 0, y: 0 },
        { x: 2480, y: 2480 },
    ]);
});

test('the inverse of any transform restores a point', () => {
    const coordinate = fc.integer({ min: -5000, max: 5000 });
    const scale = fc.double({ min: 0.1, max: 50, noNaN: true });
    const anyTransform = fc.record({ quarterTurns: fc.nat(3), scale, x: coordinate, y: coordinate });
    const isRestored = (transform, point) =>
        getDistance(mapPoints(mapPoints([point], transform), invertTransform(transform))[0], point) < 1e-6;

    fc.assert(fc.property(anyTransform, fc.record({ x: coordinate, y: coordinate }), isRestored), { seed: 1 });
});
