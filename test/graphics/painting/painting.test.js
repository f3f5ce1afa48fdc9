import * as skia from '@shopify/react-native-skia';
import { renderPage, THUMBNAIL_LONG_EDGE } from '../../../src/graphics/page/renderPage';
import { BRUSHES } from '../../../src/graphics/painting/brushes';
import { readRgba } from '../../../src/graphics/painting/skiaHelpers';
import {
    BLUE,
    createLineArt,
    drawLine,
    drawStroke,
    fillAt,
    getColorAt,
    hashColorLayer,
    hashPixels,
    openPainting,
} from '../../support/samplePainting';

const { Skia } = skia;

function openColoredPainting() {
    const painting = openPainting();
    fillAt(painting, 150, 150, { color: BLUE });
    Object.keys(BRUSHES).forEach((tool, index) => drawLine(painting, 260 - index * 30, { tool }));
    return painting;
}

const encodeColorLayer = (painting) => painting.createSaveImages().colorLayer.encodeToBytes();

function readSavedArtwork(painting) {
    const colorLayer = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodeColorLayer(painting)));
    return { lineArt: createLineArt(), colorLayer };
}

function readScreenPixels(painting) {
    const canvas = Skia.Surface.Make(300, 300).getCanvas();
    canvas.clear(Skia.Color(painting.paperColor));
    canvas.drawPicture(painting.createColorPicture());
    canvas.drawPicture(painting.lineLayer.createVectorPicture());
    return readRgba(skia, canvas, painting.bounds);
}

/** Returns the address of a block too large for any gap in Skia's heap, which is the top of the memory in use. */
function getHeapTop() {
    const block = globalThis.CanvasKit.Malloc(Uint8Array, 32e6);
    const address = block.byteOffset;
    globalThis.CanvasKit.Free(block);
    return address;
}

test('memory levels off over 50 cycles of opening, coloring and closing', () => {
    const colorLayerBytes = encodeColorLayer(openColoredPainting());
    const heapTops = Array.from({ length: 50 }, () => {
        const painting = openPainting({ colorLayerBytes });
        fillAt(painting, 5, 5);
        drawStroke(painting, [[256, 256]], { tool: 'crayon', color: BLUE });
        painting.createColorPicture().dispose();
        painting.undo();
        painting.dispose();
        return getHeapTop();
    });

    // One leaked tile in each cycle would add 10 MB.
    expect(heapTops[49] - heapTops[9]).toBeLessThan(1e6);
});

test('the screen shows the same pixels as an export of the saved page', () => {
    const painting = openColoredPainting();

    const exportedPage = renderPage(skia, readSavedArtwork(painting), { longEdge: 300 });

    expect(hashPixels(readScreenPixels(painting))).toBe(hashPixels(readRgba(skia, exportedPage, painting.bounds)));
});

test('the thumbnail shows the saved page', () => {
    const painting = openColoredPainting();

    const { thumbnail } = painting.createSaveImages();

    const bounds = { x: 0, y: 0, width: THUMBNAIL_LONG_EDGE, height: THUMBNAIL_LONG_EDGE };
    const exportedPage = renderPage(skia, readSavedArtwork(painting), { longEdge: THUMBNAIL_LONG_EDGE });
    const expectedLevels = readRgba(skia, exportedPage, bounds);
    // The thumbnail's lines are rounded to 8 bits before they are blended.
    const differences = new Set(
        Array.from(readRgba(skia, thumbnail, bounds), (level, index) => level - expectedLevels[index]),
    );
    expect(Math.max(...Array.from(differences, Math.abs))).toBeLessThanOrEqual(2);
});

test('a saved page opens with identical pixels', () => {
    const painting = openColoredPainting();

    const reopenedPainting = openPainting({ colorLayerBytes: encodeColorLayer(painting) });

    expect(hashColorLayer(reopenedPainting)).toBe(hashColorLayer(painting));
});

test('undo restores the pixels from before a stroke', () => {
    const painting = openColoredPainting();
    const expectedHash = hashColorLayer(painting);
    drawLine(painting, 240, { tool: 'watercolor', color: BLUE });

    painting.undo();

    expect(hashColorLayer(painting)).toBe(expectedHash);
});

test('undo then redo restores identical pixels', () => {
    const painting = openColoredPainting();
    const expectedHash = hashColorLayer(painting);

    Array.from({ length: 7 }).forEach(painting.undo);
    Array.from({ length: 7 }).forEach(painting.redo);

    expect(hashColorLayer(painting)).toBe(expectedHash);
});

test('has no color after everything is erased', () => {
    const painting = openPainting();
    drawLine(painting, 50, { size: 1 });

    drawLine(painting, 50, { tool: 'eraser' });

    expect(painting.hasColor()).toBe(false);
});

test('picks a translucent color as it appears on the paper', () => {
    const painting = openPainting();

    drawLine(painting, 50, { tool: 'marker' });

    expect(getColorAt(painting, 50, 50)).toBe('#FF2E2E');
});

test('picks no color beside the page', () => {
    expect(getColorAt(openPainting(), 300, 50)).toBeNull();
});

test.each([
    ['empty', () => new Uint8Array(), 'no IEND chunk'],
    ['truncated', (bytes) => bytes.slice(0, bytes.length / 2), 'no IEND chunk'],
    ['without a PNG header', (bytes) => bytes.fill(255, 0, 8), 'cannot decode'],
])('refuses a color layer that is %s', (_, damageBytes, expectedMessage) => {
    const colorLayerBytes = damageBytes(encodeColorLayer(openPainting()));

    expect(() => openPainting({ colorLayerBytes })).toThrow(expectedMessage);
});
