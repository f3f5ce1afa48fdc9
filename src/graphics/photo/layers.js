// A layer is `{ image, rect, angle }`: an SkImage stretched over a rect of the photo, which may be tilted. Layers of
// different resolutions, and the masks made from them, thus share one coordinate system.
import { getRasterSize } from '../page/pageSize';
import { readRgba } from '../skiaHelpers';
import { containsRect, getCenter, getLongEdge, intersectRects } from './rects';

const ROUNDING_ERROR = 1e-6;

/**
 * Returns an SkImage of `size` that shows `rect` of what `draw(canvas)` draws. `angle` is the clockwise tilt of `rect`
 * about its center, in degrees. The surface is in main memory, so it also works while the app is in the background.
 */
export function renderView({ Skia }, { rect, size, angle = 0 }, draw) {
    const surface = Skia.Surface.Make(size.width, size.height);
    const canvas = surface.getCanvas();
    const center = getCenter(rect);
    canvas.clear(Skia.Color('transparent'));
    canvas.translate(size.width / 2, size.height / 2);
    canvas.scale(size.width / rect.width, size.height / rect.height);
    canvas.rotate(-angle, 0, 0);
    canvas.translate(-center.x, -center.y);
    draw(canvas);
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return image;
}

/** `paint` defaults to null, because native Skia throws on an undefined one. */
export function drawLayer({ FilterMode, MipmapMode }, canvas, { image, rect, angle = 0 }, paint = null) {
    const center = getCenter(rect);
    canvas.save();
    canvas.rotate(angle, center.x, center.y);
    canvas.translate(rect.x, rect.y);
    canvas.scale(rect.width / image.width(), rect.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
    canvas.restore();
}

/** Returns the pixel map `{ width, height, data }`, in RGBA bytes, of what `renderView` renders. */
export function readView(skia, view, draw) {
    const image = renderView(skia, view, draw);
    const data = readRgba(skia, image, { x: 0, y: 0, ...view.size }, skia.AlphaType.Unpremul);
    image.dispose();
    return { ...view.size, data };
}

/** `data` holds one gray level per pixel, or four opaque RGBA bytes. */
export function createMapImage({ Skia, AlphaType, ColorType }, { width, height, data }) {
    const pixels = Skia.Data.fromBytes(data);
    const colorType = data.length === width * height ? ColorType.Gray_8 : ColorType.RGBA_8888;
    const imageInfo = { width, height, colorType, alphaType: AlphaType.Opaque };
    const image = Skia.Image.MakeImage(imageInfo, pixels, data.length / height);
    pixels.dispose();
    return image;
}

/** Returns `mapPoint(x, y)`, from the pixels of an undistorted `view` to the photo, and the `scale` of that mapping. */
export function createViewMapper({ rect, size, angle = 0 }) {
    const center = getCenter(rect);
    const scale = rect.width / size.width;
    const cosine = scale * Math.cos((angle * Math.PI) / 180);
    const sine = scale * Math.sin((angle * Math.PI) / 180);

    function mapPoint(x, y) {
        const dx = x - size.width / 2;
        const dy = y - size.height / 2;
        return { x: center.x + cosine * dx - sine * dy, y: center.y + sine * dx + cosine * dy };
    }
    return { scale, mapPoint };
}

/** Grows `rect` to whole pixels of `layer`, which are then copied without blur. */
export function snapToPixels(layer, rect) {
    function snapRange(start, length, origin, pixelSize) {
        const first = Math.floor((start - origin) / pixelSize + ROUNDING_ERROR);
        const last = Math.ceil((start + length - origin) / pixelSize - ROUNDING_ERROR);
        return [origin + first * pixelSize, (last - first) * pixelSize];
    }
    const [x, width] = snapRange(rect.x, rect.width, layer.rect.x, layer.rect.width / layer.image.width());
    const [y, height] = snapRange(rect.y, rect.height, layer.rect.y, layer.rect.height / layer.image.height());
    return intersectRects(layer.rect, { x, y, width, height });
}

/** Returns the opaque SkImage of `rect` of `layer` on white, at the layer's resolution. */
export function flattenLayer(skia, layer, rect = layer.rect) {
    const longEdge =
        (getLongEdge(rect) * Math.max(layer.image.width(), layer.image.height())) / getLongEdge(layer.rect);
    return renderView(skia, { rect, size: getRasterSize(rect, longEdge) }, (canvas) => {
        canvas.clear(skia.Skia.Color('white'));
        drawLayer(skia, canvas, layer);
    });
}

/** `layers` are in order of rising resolution, and the first one covers the whole photo. */
export function findSharpestLayer(layers, rect) {
    return layers.filter((layer, index) => index === 0 || containsRect(layer.rect, rect)).pop();
}
