import * as fc from 'fast-check';
import { listSheets } from '../../../src/utilities/print/listSheets';

const formatSheets = (sheets) => sheets.map((sheet) => sheet.map((index) => 'ABC'[index]).join('')).join(' ');

const pageCounts = fc.integer({ min: 1, max: 9 });
const jobOptions = fc.record({
    copyCount: fc.integer({ min: 1, max: 9 }),
    pagesPerSheet: fc.constantFrom(1, 2),
    order: fc.constantFrom('sets', 'stacks'),
});

test.each([
    { order: 'sets', pagesPerSheet: 1, copyCount: 2, expected: 'A B C A B C' },
    { order: 'stacks', pagesPerSheet: 1, copyCount: 2, expected: 'A A B B C C' },
    { order: 'sets', pagesPerSheet: 2, copyCount: 1, expected: 'AB C' },
    { order: 'sets', pagesPerSheet: 2, copyCount: 5, expected: 'AA BB CC AA BB CC AB C' },
    { order: 'stacks', pagesPerSheet: 2, copyCount: 4, expected: 'AA AA BB BB CC CC' },
])('orders $copyCount copies in $order, $pagesPerSheet per sheet, as $expected', ({ expected, ...options }) => {
    expect(formatSheets(listSheets(3, options))).toBe(expected);
});

test('prints every page exactly copyCount times', () => {
    const property = fc.property(pageCounts, jobOptions, (pageCount, options) => {
        const counts = Array(pageCount).fill(0);

        listSheets(pageCount, options)
            .flat()
            .forEach((pageIndex) => (counts[pageIndex] += 1));

        expect(counts).toEqual(Array(pageCount).fill(options.copyCount));
    });
    fc.assert(property, { seed: 1 });
});

test('leaves at most half a sheet empty', () => {
    const property = fc.property(pageCounts, jobOptions, (pageCount, options) => {
        const expectedCount = Math.ceil((pageCount * options.copyCount) / options.pagesPerSheet);

        expect(listSheets(pageCount, options)).toHaveLength(expectedCount);
    });
    fc.assert(property, { seed: 1 });
});
