import { drawLineArt } from './drawLineArt';
import { drawShading } from './drawShading';
import { getPageColors } from './pageColors';
import { getRasterSize, RASTER_LONG_EDGE } from './pageSize';

export const THUMBNAIL_LONG_EDGE = 720;

/**
 * Composes paper, color layer, shading and lines into an image that the caller disposes of. `isTransparent` omits the
 * paper and the shading.
 * `artwork` is `{ lineArt, colorLayer, isInverted }`; `colorLayer` is an SkImage or absent. `lineImage` is an earlier,
 * transparent result of the same size, which saves drawing the paths again.
 */
export function renderPage(skia, artwork, { longEdge = RASTER_LONG_EDGE, isTransparent = false, lineImage } = {}) {
    const { Skia, FilterMode, MipmapMode } = skia;
    const { lineArt, colorLayer, isInverted } = artwork;
    const { width, height } = getRasterSize(lineArt, longEdge);
    const { paper, ink } = getPageColors(isInverted);
    const surface = Skia.Surface.Make(width, height);
    const canvas = surface.getCanvas();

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
    if (lineImage) {
        canvas.restore();
        canvas.drawImage(lineImage, 0, 0);
    } else {
        drawLineArt(skia, canvas, lineArt, ink);
    }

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
