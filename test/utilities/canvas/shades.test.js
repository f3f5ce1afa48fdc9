import { colord } from 'colord';
import * as fc from 'fast-check';
import { formatColor, getShades, parseHexColor } from '../../../src/utilities/canvas/shades';

test.each([
    ['#E41366', '#E41366'],
    [' e41366\n', '#E41366'],
    ['#0af', '#00AAFF'],
    ['#E413', null],
    ['#E4136680', null],
    ['red', null],
    ['', null],
])('the text %j is the color %p', (text, expectedColor) => {
    expect(parseHexColor(text)).toBe(expectedColor);
});

test('the shades of any color include it and get steadily darker', () => {
    const level = fc.integer({ min: 0, max: 255 });

    const property = fc.property(fc.record({ r: level, g: level, b: level }).map(formatColor), (color) => {
        const lightnesses = getShades(color).map((shade) => colord(shade).toHsl().l);
        expect(getShades(color)).toContain(color);
        expect(lightnesses).toEqual([...new Set(lightnesses)].sort((first, second) => second - first));
    });

    fc.assert(property, { seed: 1, numRuns: 100 });
});
