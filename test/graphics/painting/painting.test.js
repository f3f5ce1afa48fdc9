import * as skia from '@shopify/react-native-skia';
import songbird from '../../../assets/library/lines/songbird.json';
import { createInlineImageEncoder } from '../../../dev/inlineImageEncoder';
import { measureHeapBytes } from '../../../scripts/support/skiaHeap';
import { decodeImage } from '../../../src/graphics/page/decodeImage';
import { renderPage, THUMBNAIL_LONG_EDGE } from '../../../src/graphics/page/renderPage';
import { encodeSaveFiles } from '../../../src/graphics/painting/saveFiles';
import { readRgba } from '../../../src/graphics/skiaHelpers';
import { BRUSH_TOOLS } from '../../../src/utilities/canvas/canvasTools';
import { readPixel } from '../../support/readPixel';
import {
    beginStroke,
    BLUE,
    createLineArt,
    drawLine,
    drawStroke,
    encodeColorLayer,
    fillAt,
    getColorAt,
    hashColorLayer,
    hashPixels,
    openPainting,
} from '../../support/samplePainting';
import { createSolidImage } from '../../support/solidImage';

const { Skia } = skia;

function openColoredPainting() {
    const painting = openPainting();
    fillAt(painting, 150, 150, { color: BLUE });
    BRUSH_TOOLS.forEach((tool, index) => drawLine(painting, 260 - index * 30, { tool }));
    return painting;
}

const encodeThumbnail = async (painting) =>
    (await encodeSaveFiles(skia, painting, createInlineImageEncoder())).thumbnail;

function readSavedArtwork(painting) {
    const colorLayer = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodeColorLayer(painting)));
    return { lineArt: createLineArt(), colorLayer };
}

function readScreenPixels(painting) {
    const canvas = Skia.Surface.Make(300, 300).getCanvas();
    canvas.clear(Skia.Color(painting.paperColor));
    canvas.drawPicture(painting.createColorPicture());
    canvas.drawPicture(painting.lineLayer.createShadingPicture());
    canvas.drawPicture(painting.lineLayer.createVectorPicture());
    return readRgba(skia, canvas, painting.bounds);
}

test('opening, coloring and closing a library page frees its memory', () => {
    const colorLayerBytes = encodeColorLayer(openColoredPainting());
    function runCycle() {
        const painting = openPainting({ lineArt: songbird, colorLayerBytes });
        fillAt(painting, 30, 160, { variant: 'glitter' });
        drawStroke(painting, [[100, 256]], { tool: 'crayon', color: BLUE });
        painting.createColorPicture().dispose();
        painting.undo();
        painting.dispose();
    }
    runCycle();
    const initialByteCount = measureHeapBytes();

    Array.from({ length: 10 }).forEach(runCycle);

    // One leaked tile or path in each cycle would add more than 1 MB.
    expect(measureHeapBytes() - initialByteCount).toBeLessThan(200e3);
});

test('the screen shows the same pixels as an export of the saved page', () => {
    const painting = openColoredPainting();

    const exportedPage = renderPage(skia, readSavedArtwork(painting), { longEdge: 300 });

    expect(hashPixels(readScreenPixels(painting))).toBe(hashPixels(readRgba(skia, exportedPage, painting.bounds)));
});

test('the thumbnail shows the saved page', async () => {
    const painting = openColoredPainting();

    const thumbnail = decodeImage(skia, await encodeThumbnail(painting));

    const bounds = { x: 0, y: 0, width: THUMBNAIL_LONG_EDGE, height: THUMBNAIL_LONG_EDGE };
    const exportedPage = renderPage(skia, readSavedArtwork(painting), { longEdge: THUMBNAIL_LONG_EDGE });
    expect(hashPixels(readRgba(skia, thumbnail, bounds))).toBe(hashPixels(readRgba(skia, exportedPage, bounds)));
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

test('refuses a color layer that is not an image', () => {
    expect(() => openPainting({ colorLayerBytes: Uint8Array.of(1, 2, 3) })).toThrow('cannot decode');
});

test('Redo restores a stroke that was undone while in progress', () => {
    const painting = openPainting();
    beginStroke(painting, [[50, 50]], { tool: 'pen', color: BLUE });
    painting.undo();

    painting.redo();

    expect(getColorAt(painting, 50, 50)).toBe(BLUE);
});

test('the eraser leaves the lines in the thumbnail', async () => {
    const painting = openPainting();
    drawLine(painting, 100, { size: 1 });

    drawLine(painting, 100, { tool: 'eraser' });

    expect(hashPixels(await encodeThumbnail(painting))).toBe(hashPixels(await encodeThumbnail(openPainting())));
});

describe('a gray band of shading across a filled shape', () => {
    function openShadedPainting() {
        const shading = {
            jpeg: createSolidImage('#404040').encodeToBase64(skia.ImageFormat.JPEG),
            rect: { x: 0, y: 140, width: 300, height: 20 },
            clipPath: 'M0 0H300V300H0Z',
        };
        const painting = openPainting({ lineArt: { ...createLineArt(), shading } });
        fillAt(painting, 150, 120, { color: BLUE });
        return painting;
    }

    test('does not stop the fill', () => {
        expect(getColorAt(openShadedPainting(), 150, 180)).toBe(BLUE);
    });

    test('multiplies the color on the screen', () => {
        const centerOffset = (150 * 300 + 150) * 4;

        const pixels = readScreenPixels(openShadedPainting());

        expect([...pixels.subarray(centerOffset, centerOffset + 4)]).toEqual([0, 0, 64, 255]);
    });

    test('multiplies the color in the thumbnail', async () => {
        expect(readPixel(await encodeThumbnail(openShadedPainting()), { x: 0.5, y: 0.5 })).toEqual([0, 0, 64, 255]);
    });
});
