import { getBrush, getBrushDiameter, getDabRadius } from '../../../src/graphics/painting/brushes';
import { BRUSH_TOOLS } from '../../../src/utilities/canvas/canvasTools';

test.each([
    [0, 30],
    [0.5, 65],
    [1, 100],
])('pressure %d scales a radius of 100 to %d', (pressure, expectedRadius) => {
    expect(getDabRadius(getBrush({ tool: 'marker' }), 200, { pressure, tilt: 0 })).toBeCloseTo(expectedRadius);
});

test('tilt widens only the crayon and the pencil', () => {
    const isWidened = (tool) => getDabRadius(getBrush({ tool }), 200, { pressure: 1, tilt: 1.2 }) > 100;

    expect(BRUSH_TOOLS.filter(isWidened)).toEqual(['crayon', 'pencil']);
});

test('sizes 1 and 100 give the ends of the diameter range', () => {
    const brush = { diameterRange: [10, 200] };

    expect([1, 100].map((size) => getBrushDiameter(brush, size))).toEqual([10, 200]);
});
