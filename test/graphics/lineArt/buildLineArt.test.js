import * as skia from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { buildLineArt } from '../../../src/graphics/lineArt/buildLineArt';
import { decodeImage } from '../../../src/graphics/page/decodeImage';
import { createLineLayer } from '../../../src/graphics/painting/lineLayer';
import { FILTER_PRESETS } from '../../../src/utilities/create/filterPresets';
import {
    convertPhoto,
    countInkPixels,
    drawPhoto,
    formatDisc,
    renderer,
    renderInkRows,
    runStagesUntil,
} from '../../support/lineArtSteps';

const countRegions = (lineArt) => createLineLayer(skia, { lineArt, longEdge: 620 }).getRegions().length;
const countLinesInRow = (lineArt, y) => renderInkRows(lineArt)[4 * y].match(/#+/g)?.length ?? 0;

function loadPortrait() {
    return renderer.resizeImage(decodeImage(skia, readFileSync('dev/samples/photo.jpg')), { width: 200, height: 200 });
}

function countInkFor(results, filterChanges) {
    return countInkPixels(buildLineArt(results, { ...FILTER_PRESETS.standard, ...filterChanges }, renderer));
}

test('makes a page whose long edge is 2480 pixels', async () => {
    expect((await convertPhoto(drawPhoto('white'))).lineArt).toEqual({
        width: 2480,
        height: 1860,
        strokes: [],
        fills: [],
    });
});

test('closes the outline of a subject', async () => {
    const { lineArt } = await convertPhoto(drawPhoto('beige', [{ path: formatDisc(60, 45, 30), color: 'teal' }]));

    expect(countRegions(lineArt)).toBe(2);
});

test('runs the outline of a cropped subject to the edge of the page', async () => {
    const { lineArt } = await convertPhoto(drawPhoto('beige', [{ path: formatDisc(110, 85, 45), color: 'teal' }]));

    expect(countRegions(lineArt)).toBe(2);
});

test.each([1, 2.5, 4])('draws a pen line %d pixels wide as one line', async (strokeWidth) => {
    const drawing = drawPhoto('#F0EBE0', [{ path: formatDisc(60, 45, 30), color: '#202020', strokeWidth }]);

    expect(countLinesInRow((await convertPhoto(drawing)).lineArt, 45)).toBe(2);
});

test('fills in the pupils of a face', async () => {
    const face = drawPhoto('skyblue', [
        { path: formatDisc(60, 45, 40), color: '#8D5A3B' },
        { path: formatDisc(46, 38, 4) + formatDisc(74, 38, 4), color: '#101010' },
    ]);

    const row = renderInkRows((await convertPhoto(face)).lineArt)[4 * 38];

    expect([46, 60, 74].map((x) => row[4 * x])).toEqual(['#', '.', '#']);
});

test('draws less as the threshold rises', () => {
    const results = runStagesUntil('inkRatings', loadPortrait());

    const [lowInk, middleInk, highInk] = [0, 50, 100].map((threshold) => countInkFor(results, { threshold }));

    expect(middleInk).toBeLessThan(lowInk);
    expect(highInk).toBeLessThan(middleInk);
});

test('draws wider lines at each step of thickness', () => {
    const results = runStagesUntil('inkRatings', loadPortrait());

    const inkCounts = [1, 2, 3, 4, 5].map((thickness) => countInkFor(results, { thickness }));

    expect(Math.min(...inkCounts.slice(1).map((count, index) => count / inkCounts[index]))).toBeGreaterThan(1.02);
});

test('draws fewer details at a high blur', async () => {
    const sharp = await convertPhoto(loadPortrait(), { blur: 0 });
    const soft = await convertPhoto(loadPortrait(), { blur: 10 });

    expect(soft.lineArt.fills.length).toBeLessThan(0.8 * sharp.lineArt.fills.length);
});

test.each([
    [1, 1],
    [400, 1],
    [2, 300],
])('converts a photo of %dx%d pixels to finite coordinates', async (width, height) => {
    const photo = drawPhoto('white', [{ path: formatDisc(0, 0, 100), color: 'black' }], { width, height });

    expect(JSON.stringify(await convertPhoto(photo))).not.toMatch(/NaN|Infinity|null/);
});
