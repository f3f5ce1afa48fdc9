import * as fc from 'fast-check';
import {
    convertImage,
    countLinesInRow,
    drawPhoto,
    formatDisc,
    formatRect,
    RIGHT_HALF,
} from '../../support/lineArtSteps';
import { labelPaperAreas } from '../../support/paperAreas';

const countAreas = (drawing) => labelPaperAreas(drawing).areas.length;

test('leaves the page of a blank photo empty', async () => {
    expect(await convertImage(drawPhoto('white'))).toEqual({ width: 2480, height: 1860, strokes: [], fills: [] });
});

test('closes the outline of a shape wherever it lies', async () => {
    const [x, y, radius] = [
        [45, 75],
        [38, 52],
        [14, 30],
    ].map(([min, max]) => fc.integer({ min, max }));
    const formatSquare = (centerX, centerY, half) => formatRect(centerX - half, centerY - half, 2 * half, 2 * half);
    const property = fc.asyncProperty(
        fc.constantFrom(formatDisc, formatSquare),
        fc.tuple(x, y, radius),
        async (formatShape, values) => {
            const drawing = await convertImage(drawPhoto('beige', [{ path: formatShape(...values), color: 'teal' }]));

            expect(countAreas(drawing)).toBe(2);
        },
    );

    await fc.assert(property, { seed: 3, numRuns: 5, endOnFailure: true });
});

test('runs the outline of a cropped shape to the edge of the picture', async () => {
    const drawing = await convertImage(drawPhoto('beige', [{ path: formatDisc(60, 90, 35), color: 'teal' }]));

    expect(countAreas(drawing)).toBe(2);
});

test('gives each of two overlapping shapes its own fill', async () => {
    const shapes = [
        { path: formatDisc(45, 45, 28), color: 'teal' },
        { path: formatDisc(75, 45, 28), color: 'crimson' },
    ];

    expect(countAreas(await convertImage(drawPhoto('beige', shapes)))).toBe(3);
});

test.each([1, 2])('draws a crease %d pixels wide as one line', async (strokeWidth) => {
    const drawing = await convertImage(drawPhoto('tan', [{ path: 'M55 10L65 80', color: '#403020', strokeWidth }]));

    expect(countLinesInRow(drawing, 45)).toBe(1);
});

test('does not outline a soft shadow', async () => {
    const drawing = await convertImage(drawPhoto('#D09060', [{ path: RIGHT_HALF, color: '#A87048', blur: 8 }]));

    expect(countLinesInRow(drawing, 45)).toBe(0);
});

test('draws at most half the ribs of a cloth, which stays one area', async () => {
    const ribs = Array.from({ length: 24 }, (_, index) => `M${31 + 2.5 * index} 15v60`).join('');
    const cloth = [
        { path: formatRect(30, 15, 60, 60), color: '#3060C0' },
        { path: ribs, color: '#284FA0', strokeWidth: 1 },
    ];

    const drawing = await convertImage(drawPhoto('beige', cloth));

    expect(countLinesInRow(drawing, 45, [32, 88])).toBeLessThanOrEqual(12);
    expect(countAreas(drawing)).toBe(2);
});

test.each([
    [1, 1],
    [400, 1],
    [2, 300],
])('converts a photo of %dx%d pixels to finite coordinates', async (width, height) => {
    const photo = drawPhoto('white', [{ path: formatDisc(0, 0, 100), color: 'black' }], { width, height });

    expect(JSON.stringify(await convertImage(photo))).not.toContain('null');
});
