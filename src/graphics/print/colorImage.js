import { decodeImage } from '../page/decodeImage';
import { encodeDataUri } from '../page/encodeDataUri';
import { renderPage } from '../page/renderPage';

// About 160 dpi on A4. Color needs no more, because the lines print above it as vectors.
const COLOR_IMAGE_LONG_EDGE = 1754;

/** The stored color layer on its paper, without lines, as a data URI to embed in a print document. */
export function encodeColorImage(skia, { lineArt, isInverted, colorLayerBytes }) {
    const colorLayer = decodeImage(skia, colorLayerBytes);
    const artwork = { lineArt: { ...lineArt, strokes: [], fills: [] }, isInverted, colorLayer };
    const image = renderPage(skia, artwork, { longEdge: COLOR_IMAGE_LONG_EDGE });
    const dataUri = encodeDataUri(skia, image);
    image.dispose();
    colorLayer.dispose();
    return dataUri;
}
