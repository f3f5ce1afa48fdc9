import * as skia from '@shopify/react-native-skia';
import { decodeImage } from '../../../src/graphics/page/decodeImage';
import { renderPage } from '../../../src/graphics/page/renderPage';
import { readRgba } from '../../../src/graphics/skiaHelpers';
import {
    BLUE,
    createLineArt,
    drawLine,
    encodeColorLayer,
    fillAt,
    getColorAt,
    openPainting,
    readAlphas,
    RED,
    WHITE,
} from '../../support/samplePainting';

const LEFT_HALF = [
    { x: 0, y: 0 },
    { x: 150, y: 0 },
    { x: 150, y: 300 },
    { x: 0, y: 300 },
];

test('colors only the tapped region', () => {
    const painting = openPainting();

    fillAt(painting, 150, 150);

    expect(getColorAt(painting, 105, 195)).toBe(RED);
    expect(getColorAt(painting, 96, 150)).toBe(WHITE);
});

test('leaves no pale halo along an anti-aliased line', () => {
    const path = 'M60 150a90 80 20 1 0 180 0a90 80 20 1 0-180 0';
    const painting = openPainting({ path });

    fillAt(painting, 150, 150);
    fillAt(painting, 5, 5);

    const colorLayer = decodeImage(skia, encodeColorLayer(painting));
    const page = renderPage(skia, { colorLayer, lineArt: createLineArt(path) }, { longEdge: 300 });
    const greenLevels = readRgba(skia, page, painting.bounds).filter((_, index) => index % 4 === 1);
    expect(new Set(greenLevels)).toEqual(new Set([0]));
});

test.each([
    // The round caps take 3 px from each side of the 9 px between the ends of the path.
    ['horizontal', 'M155 100H200V200H100V100H146'],
    ['vertical', 'M100 146V100H200V200H100V155'],
    ['diagonal', 'M186.4 116.4L220 150L150 220L80 150L150 80L180 110'],
])('does not leak through a 3 px gap in a %s line', (_, path) => {
    const painting = openPainting({ path });

    fillAt(painting, 150, 150);

    expect(getColorAt(painting, 150, 150)).toBe(RED);
    expect(getColorAt(painting, 20, 20)).toBe(WHITE);
});

test('flows through a 12 px opening', () => {
    const painting = openPainting({ path: 'M159 100H200V200H100V100H141' });

    fillAt(painting, 150, 150);

    expect(getColorAt(painting, 20, 20)).toBe(RED);
});

test('reaches the tip of a narrow corner', () => {
    const painting = openPainting({ path: 'M20 135L280 150L20 165Z' });

    fillAt(painting, 40, 150);

    // The paper between the lines narrows to nothing near x = 225.
    expect(new Set(readAlphas(painting, { x: 24, y: 150, width: 195 }))).toEqual(new Set([255]));
});

test('a narrow corner is part of its region at any angle', () => {
    const countRegions = (angle) => {
        const [x, y] = [Math.cos(angle), Math.sin(angle)];
        const path = `M${150 + 130 * x} ${150 + 130 * y}l${-260 * x - 15 * y} ${-260 * y + 15 * x}l${30 * y} ${-30 * x}Z`;
        // Single pixels beyond the tip are covered by the overlap under the lines.
        const regions = openPainting({ path }).lineLayer.getRegions();
        return regions.filter(({ bounds }) => Math.min(bounds.width, bounds.height) > 4).length;
    };

    const regionCounts = [0.1, 0.3, 0.5, 0.7, 0.9, 1.1].map(countRegions);

    expect(regionCounts).toEqual([2, 2, 2, 2, 2, 2]);
});

test('fills a region smaller than a closed gap', () => {
    const painting = openPainting({ path: 'M100 100H109V109H100Z' });

    fillAt(painting, 104, 104);

    expect(getColorAt(painting, 104, 104)).toBe(RED);
    expect(getColorAt(painting, 20, 20)).toBe(WHITE);
});

test.each([
    [102, RED],
    [97, WHITE],
])('picks the nearest region for a tap on the line at x = %i', (x, expectedCenterColor) => {
    const painting = openPainting();

    fillAt(painting, x, 150);

    expect(painting.hasColor()).toBe(true);
    expect(getColorAt(painting, 150, 150)).toBe(expectedCenterColor);
});

test('replaces an earlier fill, also under the line', () => {
    const painting = openPainting();
    fillAt(painting, 150, 150);

    fillAt(painting, 150, 150, { color: BLUE });

    expect(getColorAt(painting, 101, 150)).toBe(BLUE);
});

test('stops at a stroke and keeps it', () => {
    const painting = openPainting();
    drawLine(painting, 150, { tool: 'pen', color: BLUE });

    fillAt(painting, 150, 120);

    expect([120, 150, 180].map((y) => getColorAt(painting, 150, y))).toEqual([RED, BLUE, WHITE]);
});

test('leaves no pale seam against a stroke', () => {
    const painting = openPainting();
    drawLine(painting, 150, { tool: 'pen', color: BLUE });

    fillAt(painting, 150, 120);

    expect(new Set(readAlphas(painting, { x: 150, y: 120, height: 30 }))).toEqual(new Set([255]));
});

test.each([
    ['crosses', '#E60000', BLUE],
    ['stops at', '#E40000', RED],
])('%s the color %s, with a tolerance of 10%% from red', (_, lineColor, expectedColor) => {
    const painting = openPainting();
    fillAt(painting, 150, 150);
    drawLine(painting, 150, { tool: 'pen', color: lineColor });

    fillAt(painting, 150, 120, { color: BLUE });

    expect(getColorAt(painting, 150, 180)).toBe(expectedColor);
});

test('is bounded by the white lines of an inverted page', () => {
    const painting = openPainting({ isInverted: true });

    fillAt(painting, 150, 150);

    expect(getColorAt(painting, 150, 150)).toBe(RED);
    expect(getColorAt(painting, 20, 20)).toBe('#000000');
});

test('stays inside the selection', () => {
    const painting = openPainting();

    fillAt(painting, 120, 150, { selection: LEFT_HALF });

    expect([149, 150].map((x) => getColorAt(painting, x, 150))).toEqual([RED, WHITE]);
});

test.each([
    ['outside the selection', 180, { selection: LEFT_HALF }],
    ['beside the page', -5, {}],
])('ignores a tap %s', (_, x, settings) => {
    const painting = openPainting();

    fillAt(painting, x, 150, settings);

    expect(painting.store.getState().canUndo).toBe(false);
});

test('adds no history step for a fill in the same color', () => {
    const painting = openPainting();
    fillAt(painting, 150, 150);

    fillAt(painting, 150, 150);

    expect(painting.store.getState().revision).toBe(1);
});
