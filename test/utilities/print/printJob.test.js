import * as fc from 'fast-check';
import { getDefaultPaper, getLimitMessage, getSheetLayout } from '../../../src/utilities/print/printJob';

const edge = fc.integer({ min: 50, max: 6000 });
const pageSize = fc.record({ width: edge, height: edge });
const printOptions = fc.record({ paper: fc.constantFrom('a4', 'letter'), hasNameLine: fc.boolean() });

test('places any page so that its smallest margin is 24 pt', () => {
    const property = fc.property(pageSize, printOptions, (size, options) => {
        const { sheet, pageBounds } = getSheetLayout(size, options);

        const { x, y, width, height } = pageBounds;
        expect(Math.min(x, y, sheet.width - x - width, sheet.height - y - height)).toBeCloseTo(24);
    });
    fc.assert(property, { seed: 1 });
});

test('keeps the proportions of any page', () => {
    const property = fc.property(pageSize, printOptions, (size, options) => {
        const { pageBounds } = getSheetLayout(size, options);

        expect(pageBounds.width / pageBounds.height).toBeCloseTo(size.width / size.height);
    });
    fc.assert(property, { seed: 1 });
});

test('starts a tall page below the name line', () => {
    const { pageBounds } = getSheetLayout({ width: 100, height: 400 }, { paper: 'a4', hasNameLine: true });

    expect(pageBounds.y).toBe(60);
});

test('turns the sheet for a landscape page', () => {
    expect(getSheetLayout({ width: 400, height: 300 }, { paper: 'a4' }).sheet).toEqual({ width: 842, height: 595 });
});

test.each([
    ['US', 'letter'],
    ['CA', 'letter'],
    ['DE', 'a4'],
    [null, 'a4'],
])('defaults region %s to %s paper', (regionCode, expectedPaper) => {
    expect(getDefaultPaper(regionCode)).toBe(expectedPaper);
});

test('accepts a job at both limits', () => {
    expect(getLimitMessage({ sheetCount: 200, coloredPageCount: 40 })).toBeNull();
});

test('refuses 41 colored pages', () => {
    expect(getLimitMessage({ sheetCount: 41, coloredPageCount: 41 })).toContain('up to 40 colored pages');
});
