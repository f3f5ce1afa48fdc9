import { drawLineArt } from './drawLineArt';
import { drawShading } from './drawShading';
import { getPageColors } from './pageColors';
import { getRasterSize, RASTER_LONG_EDGE } from './pageSize';

export const THUMBNAIL_LONG_EDGE = 720;

/**
 * Draws paper, color layer, shading and lines at `width` by `height`. `isTransparent` omits the paper and the shading.
 * `artwork` is `{ lineArt, colorLayer, isInverted }`; `colorLayer` is an SkImage or absent.
 */
export function drawPage(skia, canvas, artwork, { width, height, isTransparent = false }) {
    const { Skia, FilterMode, MipmapMode } = skia;
    const { lineArt, colorLayer, isInverted } = artwork;
    const { paper, ink } = getPageColors(isInverted);

    canvas.clear(Skia.Color(isTransparent ? 'transparent' : paper));
    if (colorLayer) {
        const source = Skia.XYWHRect(0, 0, colorLayer.width(), colorLayer.height());
        const destination = Skia.XYWHRect(0, 0, width, height);
        canvas.drawImageRectOptions(colorLayer, source, destination, FilterMode.Linear, MipmapMode.Nearest);
    }
    canvas.save();
    canvas.scale(width / lineArt.width, height / lineArt.height);
    if (!isTransparent) {
        drawShading(skia, canvas, lineArt);
    }
    drawLineArt(skia, canvas, lineArt, ink);
    canvas.restore();
}

/** Returns the result of `drawPage` as an image that the caller disposes of. */
export function renderPage(skia, artwork, { longEdge = RASTER_LONG_EDGE, isTransparent } = {}) {
    const { width, height } = getRasterSize(artwork.lineArt, longEdge);
    const surface = skia.Skia.Surface.Make(width, height);
    drawPage(skia, surface.getCanvas(), artwork, { width, height, isTransparent });
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return image;
}

/** Returns the PNG bytes of `renderPage`. */
export function encodePage(skia, artwork, options) {
    const image = renderPage(skia, artwork, options);
    const bytes = image.encodeToBytes();
    image.dispose();
    return bytes;
}

export function encodeThumbnail(skia, artwork) {
    return encodePage(skia, artwork, { longEdge: THUMBNAIL_LONG_EDGE });
}
