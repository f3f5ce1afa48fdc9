import * as fc from 'fast-check';
import { isUsableSelection } from '../../../src/graphics/painting/polygon';

const PAGE_SIZE = { width: 1000, height: 1000 };

const parsePoints = (text) =>
    text.split(' ').map((pair) => ({ x: Number(pair.split(',')[0]), y: Number(pair.split(',')[1]) }));

test.each([
    ['a tap', '500,500', false],
    ['a slightly curved swipe', '100,500 500,440 900,500', false],
    ['a swipe there and back', '100,100 900,900 100,106', false],
    ['a loop beside the paper', '-200,100 -10,100 -10,400 -200,400', false],
    ['a loop around a corner, off the paper', '-5,500 -5,-5 500,-5 500,-90 -90,-90 -90,500', false],
    ['a small loop', '500,500 530,500 530,530 500,530', true],
    ['an open loop', '300,300 700,300 700,700 300,700', true],
    ['a figure of eight', '300,300 700,700 700,300 300,700', true],
    ['a loop that overlaps the edge', '-200,100 100,100 100,400 -200,400', true],
])('%s through %s is usable: %s', (_, points, expectedResult) => {
    expect(isUsableSelection(parsePoints(points), PAGE_SIZE)).toBe(expectedResult);
});

test('any circle of at least 40 px in radius that is centered on the page is usable', () => {
    const coordinate = fc.integer({ min: 0, max: 1000 });

    const property = fc.property(coordinate, coordinate, fc.integer({ min: 40, max: 900 }), (x, y, radius) => {
        const angles = Array.from({ length: 24 }, (_, index) => (index * Math.PI) / 12);
        const points = angles.map((angle) => ({ x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) }));
        expect(isUsableSelection(points, PAGE_SIZE)).toBe(true);
    });

    fc.assert(property, { seed: 1, numRuns: 30 });
});
