import { getDefaultPaper, getLimitMessage } from '../../../src/utilities/print/printJob';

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
