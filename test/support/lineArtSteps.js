import * as skia from '@shopify/react-native-skia';
import { createConverter } from '../../src/graphics/lineArt/converter';
import { createRenderer } from '../../src/graphics/lineArt/pixels/renderer';
import { BLUR_STAGES, PHOTO_STAGES } from '../../src/graphics/lineArt/stages';
import { renderPage } from '../../src/graphics/page/renderPage';
import { FILTER_PRESETS } from '../../src/utilities/create/filterPresets';

const { PaintStyle, Skia, TileMode } = skia;

/** Small, because shaders run on the CPU in Jest. Details are found at 240x180 and outlines at 160x120. */
export const PHOTO_SIZE = { width: 120, height: 90 };

export const renderer = createRenderer(skia);

export const formatDisc = (x, y, radius) =>
    `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
export const formatRect = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}Z`;
export const RIGHT_HALF = formatRect(60, -50, 200, 200);

/** Draws `shapes`, each `{ path, color, strokeWidth?, blur? }`, on `background`. */
export function drawPhoto(background, shapes = [], size = PHOTO_SIZE) {
    const surface = Skia.Surface.Make(size.width, size.height);
    surface.getCanvas().clear(Skia.Color(background));
    shapes.forEach(({ path, color, strokeWidth, blur = 0 }) => {
        const paint = Skia.Paint();
        paint.setColor(Skia.Color(color));
        paint.setStyle(strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill);
        paint.setStrokeWidth(strokeWidth ?? 0);
        paint.setImageFilter(blur ? Skia.ImageFilter.MakeBlur(blur, blur, TileMode.Decal) : null);
        surface.getCanvas().drawPath(Skia.Path.MakeFromSVGString(path), paint);
    });
    return surface.makeImageSnapshot();
}

/** Runs the stages on `image` until one returns `resultName`, and returns all results so far. */
export function runStagesUntil(resultName, image, blur = FILTER_PRESETS.standard.blur) {
    const results = { image, blur };
    [...PHOTO_STAGES, ...BLUR_STAGES].find(
        (runStage) => resultName in Object.assign(results, runStage(results, renderer)),
    );
    return results;
}

/** Returns the bytes of an SkImage or a pixel map of any size at `x`, `y` in the pixels of PHOTO_SIZE. */
export function readChannels(source, x, y) {
    const { width, data } = source.data ? source : renderer.readPixelMap(source);
    const scale = width / PHOTO_SIZE.width;
    const [red, green, blue] = data.subarray(4 * (Math.floor(y * scale) * width + Math.floor(x * scale)));
    return { red, green, blue };
}

export async function convertPhoto(image, filterChanges = {}) {
    const converter = createConverter(skia, image);
    const result = await converter.convert({ ...FILTER_PRESETS.standard, ...filterChanges });
    converter.dispose();
    return result;
}

/** Returns the page as rows of text, with `#` for ink, at four characters per pixel of PHOTO_SIZE. */
export function renderInkRows(lineArt) {
    const { width, height, data } = renderer.readPixelMap(renderPage(skia, { lineArt }, { longEdge: 480 }));
    return Array.from({ length: height }, (_, y) =>
        Array.from({ length: width }, (_, x) => (data[4 * (y * width + x)] < 128 ? '#' : '.')).join(''),
    );
}

export const countInkPixels = (lineArt) => renderInkRows(lineArt).join('').replaceAll('.', '').length;

/** Draws an ink map in which `shapes` are ink. A shape's `color` holds its rating, saliency and nearness to an outline. */
export function drawInkMap(shapes, size = { width: 240, height: 180 }) {
    return renderer.readPixelMap(drawPhoto('black', shapes, size));
}
