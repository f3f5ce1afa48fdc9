import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { THUMBNAIL_LONG_EDGE } from '../../src/graphics/page/renderPage';

const GRAYSCALE_COLOR_TYPE = 0;
// Sixteen gray levels keep the edges smooth and halve the file size.
const GRAY_STEP = 17;

/** Returns PNG bytes. The app shows no SVG file, because Android and iOS each decode only a part of that format. */
export function renderThumbnail(svg) {
    const { width, height, pixels } = new Resvg(svg, {
        background: 'white',
        fitTo: { mode: 'height', value: THUMBNAIL_LONG_EDGE },
        font: { loadSystemFonts: false },
    }).render();
    const data = pixels.map((level) => Math.round(level / GRAY_STEP) * GRAY_STEP);
    return PNG.sync.write(
        { width, height, data },
        { colorType: GRAYSCALE_COLOR_TYPE, filterType: 0, deflateStrategy: 0 },
    );
}
