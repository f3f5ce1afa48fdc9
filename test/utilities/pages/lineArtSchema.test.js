import * as fc from 'fast-check';
import { LIBRARY_ITEMS } from '../../../assets/library';
import { formatLineArt } from '../../../src/graphics/drawing/formatLineArt';
import { lineArtSchema } from '../../../src/utilities/pages/lineArtSchema';
import { SQUARE_LINE_ART } from '../../support/sampleLineArt';

const isValid = (lineArt) => lineArtSchema.safeParse(lineArt).success;

test('accepts every library page', () => {
    const refusedItems = LIBRARY_ITEMS.filter(({ loadLineArt }) => !isValid(loadLineArt()));

    expect(refusedItems.map(({ id }) => id)).toEqual([]);
});

test('accepts whatever formatLineArt writes', () => {
    const coordinate = fc.double({ min: -9000, max: 9000, noNaN: true });
    const polyline = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });

    fc.assert(
        fc.property(polyline, fc.boolean(), (points, isClosed) =>
            isValid(
                formatLineArt({
                    width: 800,
                    height: 1000,
                    strokes: [{ points, isClosed, width: 4 }],
                    fills: [[points], []],
                }),
            ),
        ),
        { seed: 1 },
    );
});

test.each(['L0 0', 'M0', 'M0 0L12', 'M0 0L1.5', 'M0 0C1 2 3 4', 'M0 0LNaN 1', 'M0 0L1e999 1', 'M0 0" onload="'])(
    'refuses the path %s',
    (path) => {
        expect(isValid({ ...SQUARE_LINE_ART, strokes: [{ path, width: 4 }] })).toBe(false);
    },
);

test.each([0, -1, 1e9, '800', null])('refuses the width %p', (width) => {
    expect(isValid({ ...SQUARE_LINE_ART, width })).toBe(false);
});
