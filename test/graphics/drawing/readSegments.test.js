import { readSegments } from '../../../src/graphics/drawing/readSegments';

test.each([
    ['repeated relative curves', 'M10 10c1 2 3 4 5 6 1-2 3-4 5-6', 'M10,10 C11,12,13,14,15,16 C16,14,18,12,20,10'],
    ['a relative move after a close', 'M10 10l5 5z m1 2 3 4', 'M10,10 L15,15 Z M11,12 L14,16'],
    ['horizontal and vertical lines', 'M1 2H5v4h-2V0', 'M1,2 L5,2 L5,6 L3,6 L3,0'],
    ['a quadratic curve', 'M0 0Q3 3 6 0', 'M0,0 C2,2,4,2,6,0'],
    ['a shorthand curve', 'M0 0C0 1 1 2 2 2S4 1 4 0', 'M0,0 C0,1,1,2,2,2 C3,2,4,1,4,0'],
    ['compact numbers', 'M.5.25L1e2,-3', 'M0.5,0.25 L100,-3'],
    ['empty data', '', ''],
])('reads %s', (_, pathData, expected) => {
    const segments = readSegments(pathData);

    expect(segments.map(({ command, values }) => command + values).join(' ')).toBe(expected);
});
