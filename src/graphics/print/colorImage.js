import { decodeImage } from '../page/decodeImage';
import { renderPage } from '../page/renderPage';

// About 160 dpi on A4. Color needs no more, because the lines print above it as vectors.
const COLOR_IMAGE_LONG_EDGE = 1754;
const JPEG_QUALITY = 85;

/** Flattens a page's stored color layer, `colorImage`, onto its paper. Returns the JPEG bytes that a PDF embeds. */
export function encodeColorJpeg(skia, { lineArt, isInverted, colorImage }) {
    const colorLayer = decodeImage(skia, colorImage);
    const blankLineArt = { width: lineArt.width, height: lineArt.height, strokes: [], fills: [] };
    const image = renderPage(
        skia,
        { lineArt: blankLineArt, isInverted, colorLayer },
        { longEdge: COLOR_IMAGE_LONG_EDGE },
    );
    const bytes = image.encodeToBytes(skia.ImageFormat.JPEG, JPEG_QUALITY);
    image.dispose();
    colorLayer.dispose();
    return bytes;
}
