import * as skia from '@shopify/react-native-skia';
import { formatLineArt } from '../../src/graphics/drawing/formatLineArt';
import { renderPage } from '../../src/graphics/page/renderPage';

const UNITS_PER_PIXEL = 2;

/** Renders a Drawing and labels its connected areas of paper. `areas` holds their sizes in square drawing units. */
export function labelPaperAreas(drawing) {
    const longEdge = Math.max(drawing.width, drawing.height) / UNITS_PER_PIXEL;
    const image = renderPage(skia, { lineArt: formatLineArt(drawing) }, { longEdge });
    const [width, height] = [image.width(), image.height()];
    const pixels = image.readPixels(0, 0, {
        width,
        height,
        colorType: skia.ColorType.RGBA_8888,
        alphaType: skia.AlphaType.Unpremul,
    });
    image.dispose();

    const labels = new Int32Array(width * height);
    const areas = [];
    const pendingIndexes = [];
    function visitPixel(index) {
        if (labels[index] === 0 && pixels[4 * index] > 127) {
            labels[index] = areas.length + 1;
            pendingIndexes.push(index);
        }
    }
    for (let seedIndex = 0; seedIndex < labels.length; seedIndex += 1) {
        visitPixel(seedIndex);
        let pixelCount = 0;
        for (; pendingIndexes.length > 0; pixelCount += 1) {
            const index = pendingIndexes.pop();
            const column = index % width;
            visitPixel(column > 0 ? index - 1 : index);
            visitPixel(column < width - 1 ? index + 1 : index);
            visitPixel(index - width);
            visitPixel(index + width);
        }
        if (pixelCount > 0) {
            areas.push(pixelCount * UNITS_PER_PIXEL ** 2);
        }
    }
    const getLabel = ({ x, y }) => labels[Math.floor(y / UNITS_PER_PIXEL) * width + Math.floor(x / UNITS_PER_PIXEL)];
    return { areas, getLabel };
}
