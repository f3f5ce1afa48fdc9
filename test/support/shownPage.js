import * as skia from '@shopify/react-native-skia';
import { createHash } from 'node:crypto';
import { drawPageView } from '../../src/graphics/editing/drawViews';
import { readView } from '../../src/graphics/photo/layers';
import { waitForPreview } from './createSteps';

const UNITS_PER_PIXEL = 4;
const PIXEL_COUNT = 2480 / UNITS_PER_PIXEL;
const VIEW = { rect: { x: 0, y: 0, width: 2480, height: 2480 }, size: { width: PIXEL_COUNT, height: PIXEL_COUNT } };

/** Rasterizes a page of up to 2480 units. `getColor` and `hasInk` take `{ x, y }` in fractions of the page. */
function capturePage(draw) {
    const { data } = readView(skia, VIEW, draw);
    const getPixel = (x, y) => [0, 1, 2, 3].map((channel) => data[4 * (y * PIXEL_COUNT + x) + channel]);
    const indexes = Array.from({ length: PIXEL_COUNT }, (_, index) => index);
    const columnCount = indexes.filter((x) => getPixel(x, 0)[3] > 0).length;
    const rowCount = indexes.filter((y) => getPixel(0, y)[3] > 0).length;
    const getColor = ({ x, y }) => getPixel(Math.floor(x * columnCount), Math.floor(y * rowCount));

    return {
        width: columnCount * UNITS_PER_PIXEL,
        height: rowCount * UNITS_PER_PIXEL,
        checksum: createHash('sha256').update(data).digest('hex'),
        getColor,
        hasInk: (position) => Math.max(...getColor(position).slice(0, 3)) < 100,
    };
}

/** Captures the Skia picture inside the host element `view`. */
export function captureView(view) {
    const { picture } = view.find(({ type }) => type === 'skPicture').props;
    return capturePage((canvas) => canvas.drawPicture(picture));
}

/** Waits for the page of Adjust or Edit lines, and captures it. */
export async function captureShownPage() {
    return captureView(await waitForPreview());
}

export function captureLineArt(lineArt) {
    return capturePage((canvas) => drawPageView(skia, canvas, { lineArt }));
}
