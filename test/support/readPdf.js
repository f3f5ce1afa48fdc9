// PDFium is the engine of Android's print preview.
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { readFileSync } from 'node:fs';

let libraryPromise = null;

export const isInk = ([red, green, blue]) => Math.max(red, green, blue) < 160;

/** Wraps RGBA `data` with queries on its `[red, green, blue]` pixels. */
export function createRaster({ data, width, height }) {
    const getPixel = (x, y) => [0, 1, 2].map((channel) => data[4 * (y * width + x) + channel]);

    function listPoints(isMatch) {
        const points = [];
        for (let y = 0; y < height; y += 1) {
            for (let x = 0; x < width; x += 1) {
                if (isMatch(getPixel(x, y), x, y)) {
                    points.push({ x, y });
                }
            }
        }
        return points;
    }

    function getBounds(isMatch) {
        const points = listPoints(isMatch);
        const columns = [...new Set(points.map(({ x }) => x))];
        return {
            left: Math.min(...columns),
            top: points[0].y,
            right: Math.max(...columns) + 1,
            bottom: points.at(-1).y + 1,
        };
    }

    return {
        width,
        height,
        getPixel,
        getBounds,
        getInkBounds: () => getBounds(isInk),
        /** The fraction of pixels for which `isMatch(pixel, x, y)` holds. */
        getPixelShare: (isMatch) => listPoints(isMatch).length / (width * height),
    };
}

/** Opens PDF `bytes`. `renderSheet(index, scale)` resolves to a raster with `scale` pixels per point. */
export async function readPdf(bytes) {
    libraryPromise ??= PDFiumLibrary.init({ wasmBinary: readFileSync(require.resolve('@hyzyla/pdfium/pdfium.wasm')) });
    const document = await (await libraryPromise).loadDocument(bytes);
    const sizes = Array.from(document.pages(), (page) => page.getOriginalSize());
    return {
        sheetSizes: sizes.map(({ originalWidth, originalHeight }) => [originalWidth, originalHeight]),
        renderSheet: async (index, scale = 1) =>
            createRaster(await document.getPage(index).render({ scale, render: 'bitmap' })),
    };
}
