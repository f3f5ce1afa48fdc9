import * as skia from '@shopify/react-native-skia';
import { createHash } from 'node:crypto';
import { createMemorySwapFiles } from '../../dev/memorySwapFiles';
import { createPainting } from '../../src/graphics/painting/painting';
import { readRgba } from '../../src/graphics/skiaHelpers';
import { rasterizePicture } from '../../src/services/imageEncoder';
import { formatColor } from '../../src/utilities/canvas/shades';

export const RED = '#FF0000';
export const BLUE = '#0000FF';
export const WHITE = '#FFFFFF';

const PAGE_SIZE = 300;
const SQUARE_PATH = 'M100 100H200V200H100Z';
const DEFAULT_SETTINGS = { tool: 'marker', color: RED, size: 20, staysInLines: false, selection: null };

/** A 300 px page, which is four tiles, with one line art unit to a pixel. */
export function createLineArt(path = SQUARE_PATH) {
    return { width: PAGE_SIZE, height: PAGE_SIZE, strokes: [{ path, width: 6 }], fills: [] };
}

export function openPainting({ path, ...options } = {}) {
    const swapFile = createMemorySwapFiles().open();
    return createPainting(skia, { lineArt: createLineArt(path), longEdge: PAGE_SIZE, swapFile, ...options });
}

function renderColorLayer(painting) {
    return rasterizePicture(painting.createColorPicture(), skia.Skia.Surface.Make(PAGE_SIZE, PAGE_SIZE));
}

export function encodeColorLayer(painting) {
    return renderColorLayer(painting).encodeToBytes();
}

export function reopenPainting(painting) {
    return openPainting({ colorLayerBytes: encodeColorLayer(painting) });
}

/** Begins and extends a stroke without finishing it. `positions` is a list of `[x, y]`. */
export function beginStroke(painting, positions, { pressure = 0.7, tilt = 0, seed = 1, ...settings } = {}) {
    const [firstPoint, ...otherPoints] = positions.map(([x, y]) => ({ x, y, pressure, tilt }));
    painting.beginStroke({ ...DEFAULT_SETTINGS, ...settings }, firstPoint, seed);
    otherPoints.forEach(painting.extendStroke);
}

export function drawStroke(painting, positions, options) {
    beginStroke(painting, positions, options);
    painting.finishStroke();
}

/** Draws a horizontal stroke across the whole page. */
export function drawLine(painting, y, options) {
    drawStroke(
        painting,
        [-200, 500].map((x) => [x, y]),
        options,
    );
}

export function fillAt(painting, x, y, settings) {
    drawStroke(painting, [[x, y]], { tool: 'fill', ...settings });
}

export function getColorAt(painting, x, y) {
    return painting.pickColor({ x, y });
}

/** Returns the premultiplied RGBA bytes of the color layer. */
function readColorLayer(painting) {
    return readRgba(skia, renderColorLayer(painting), painting.bounds);
}

/** Returns the distinct colors in `rect`. A translucent one has eight digits. */
export function listColors(painting, rect) {
    const pixels = new Uint32Array(readRgba(skia, renderColorLayer(painting), rect).buffer);
    return Array.from(new Set(pixels), (pixel) => {
        const [r, g, b, alpha] = new Uint8Array(Uint32Array.of(pixel).buffer);
        return formatColor({ r, g, b, a: alpha / 255 });
    });
}

/** Returns the alpha of each pixel of `rect` in the color layer. */
export function readAlphas(painting, { x, y, width = 1, height = 1 }) {
    const pixels = readColorLayer(painting);
    return Array.from({ length: width * height }, (_, index) => {
        return pixels[((y + Math.floor(index / width)) * PAGE_SIZE + x + (index % width)) * 4 + 3];
    });
}

export function hashPixels(pixels) {
    return createHash('sha256').update(pixels).digest('hex');
}

export function hashColorLayer(painting) {
    return hashPixels(readColorLayer(painting));
}
