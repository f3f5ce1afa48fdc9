import * as skia from '@shopify/react-native-skia';
import { getLength } from '../../src/graphics/drawing/curves';
import { createConverter } from '../../src/graphics/lineArt/createConverter';
import { createRenderer, getImageSize } from '../../src/graphics/lineArt/pixels/renderer';
import { getStages } from '../../src/graphics/lineArt/stages';
import { getRasterSize } from '../../src/graphics/page/pageSize';
import { FILTER_PRESETS } from '../../src/utilities/create/filterPresets';
import { labelPaperAreas } from './paperAreas';

const { PaintStyle, Skia, TileMode } = skia;

/** Small, because shaders run on the CPU in Jest. Its working size is 240x180. */
export const PHOTO_SIZE = { width: 120, height: 90 };
const UNITS_PER_PIXEL = 2480 / PHOTO_SIZE.width;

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

/** Returns the Picture of a photo in which inference found nothing. */
export function createWholePicture(image) {
    const size = getRasterSize(getImageSize(image));
    return {
        ...size,
        image,
        mask: null,
        boundaries: drawPhoto('black'),
        parts: drawPhoto('black'),
        silhouette: null,
        accessories: [],
        furRegion: [],
        classes: {},
        faces: [],
        poses: [],
        hands: [],
        pets: [],
        animals: [],
        hasBackground: true,
    };
}

/** Runs the stages on `image` until one returns `resultName`, and returns all results so far. */
export function runStagesUntil(resultName, image) {
    const results = { picture: createWholePicture(image), blur: FILTER_PRESETS.standard.blur };
    const { pictureStages, blurStages } = getStages(results.picture);
    [...pictureStages, ...blurStages].find(
        (runStage) => resultName in Object.assign(results, runStage(results, renderer)),
    );
    return results;
}

/** Returns the bytes of an SkImage of any size at `x`, `y` in the pixels of PHOTO_SIZE. */
export function readChannels(image, x, y) {
    const { width, data } = renderer.readPixelMap(image);
    const scale = width / PHOTO_SIZE.width;
    const [red, green, blue] = data.subarray(4 * (Math.floor(y * scale) * width + Math.floor(x * scale)));
    return { red, green, blue };
}

export async function convertPicture(picture, filterChanges = {}) {
    const converter = createConverter(skia, picture);
    const figure = await converter.convert({ ...FILTER_PRESETS.standard, ...filterChanges });
    converter.dispose();
    return figure;
}

/** Resolves to the Drawing of the whole of `image`. */
export async function convertImage(image, filterChanges) {
    return (await convertPicture(createWholePicture(image), filterChanges)).drawing;
}

/** Counts the lines that cross row `y` of the photo between `left` and `right`, in the pixels of PHOTO_SIZE. */
export function countLinesInRow(drawing, y, [left, right] = [0, PHOTO_SIZE.width]) {
    const { getLabel } = labelPaperAreas(drawing);
    const row = Array.from({ length: 10 * (right - left) }, (_, index) =>
        getLabel({ x: (left + index / 10) * UNITS_PER_PIXEL, y: y * UNITS_PER_PIXEL }) === 0 ? '#' : '.',
    );
    return row.join('').match(/#+/g)?.length ?? 0;
}

/** The length of all lines. A tapered line is a fill, whose contour runs along it twice. */
export function measureLineLength({ strokes, fills }) {
    const lengths = [
        ...strokes.map(({ points }) => getLength(points)),
        ...fills.flat().map((contour) => getLength(contour) / 2),
    ];
    return lengths.reduce((sum, length) => sum + length, 0);
}
