import { getMedian } from '../../../utilities/math/series';
import { getImageSize } from '../pixels/renderer';

/** The square of face space that holds the head, with its ears and hairline. */
export const PATCH_AREA = { left: -100, top: -115, size: 200 };
/** In pixels. */
const DENOISE_SIGMA = 0.6;
/** A color is the mean of the four pixels at this offset in both x and y. */
const COLOR_TAP_DISTANCE = 1.2;
/** In an edge, a step in redness counts this many times a step in lightness, which may be a shadow. */
const EDGE_REDNESS_WEIGHT = 2;

// The color of a patch pixel is its log lightness, redness and yellowness, each 0-1. A shadow shifts only the first,
// and by the same amount on dark and on light skin.
const COLOR_SHADER = `
uniform shader photo;
const float3 LUMA_WEIGHTS = float3(0.35, 0.53, 0.12);
const float BLACK_LEVEL = 0.04;
const float CHROMA_NOISE = 0.05;
const float NEUTRAL_CHROMA = 0.4;
const float CHROMA_GAIN = 1.2;
half4 main(float2 position) {
    float3 rgb = photo.eval(position).rgb + BLACK_LEVEL;
    float lightness = log(dot(rgb, LUMA_WEIGHTS) / BLACK_LEVEL) / log((1.0 + BLACK_LEVEL) / BLACK_LEVEL);
    float2 chroma = (rgb.rg - rgb.gb) / (rgb.r + rgb.g + rgb.b + CHROMA_NOISE);
    return half4(lightness, NEUTRAL_CHROMA + CHROMA_GAIN * chroma, 1.0);
}`;

/** Renders the PATCH_AREA of `image`, which covers a picture of `pictureSize`, with the face upright. */
export function renderAlignedImage(renderer, image, pictureSize, space, pixelSize) {
    const { Skia, FilterMode, MipmapMode, TileMode } = renderer.skia;
    const imageSize = getImageSize(image);
    return renderer.renderImage({ width: pixelSize, height: pixelSize }, (canvas, paint) => {
        const matrix = Skia.Matrix().scale(pictureSize.width / imageSize.width, pictureSize.height / imageSize.height);
        const shader = image.makeShaderOptions(
            TileMode.Clamp,
            TileMode.Clamp,
            FilterMode.Linear,
            MipmapMode.None,
            matrix,
        );
        paint.setShader(shader);
        canvas.scale(pixelSize / PATCH_AREA.size, pixelSize / PATCH_AREA.size);
        canvas.translate(-PATCH_AREA.left, -PATCH_AREA.top);
        canvas.scale(1 / space.scale, 1 / space.scale);
        canvas.rotate(-space.rollDegrees, 0, 0);
        canvas.translate(-space.origin.x, -space.origin.y);
        canvas.drawPaint(paint);
        shader.dispose();
    });
}

/** Returns the result of `mapValue` for each of the 256 levels of a channel, which it gets as 0-1. */
const createLevelTable = (mapValue) => Array.from({ length: 256 }, (_, level) => mapValue(level / 255));

const LINEAR_LEVELS = createLevelTable((value) => value);

/** Returns a function that gives one channel of an aligned image at a position in face space, through `levelTable`. */
export function createSampler({ width, data }, channel, levelTable = LINEAR_LEVELS) {
    const { left, top, size } = PATCH_AREA;
    const density = width / size;
    const lastIndex = width - 1;
    return (x, y) => {
        let column = ((x - left) * density) | 0;
        let row = ((y - top) * density) | 0;
        column = column < 0 ? 0 : column > lastIndex ? lastIndex : column;
        row = row < 0 ? 0 : row > lastIndex ? lastIndex : row;
        return levelTable[data[4 * (row * width + column) + channel]];
    };
}

function sampleNeighborhood(getValue, x, y) {
    const tap = COLOR_TAP_DISTANCE;
    return (
        (getValue(x - tap, y - tap) +
            getValue(x + tap, y - tap) +
            getValue(x - tap, y + tap) +
            getValue(x + tap, y + tap)) /
        4
    );
}

/** Reads the photo around one face. */
export function readPatch(renderer, picture, space, pixelSize) {
    const photo = renderAlignedImage(renderer, picture.image, picture, space, pixelSize);
    const image = renderer.runShader(COLOR_SHADER, [renderer.blurImage(photo, DENOISE_SIGMA)]);
    const pixelMap = renderer.readPixelMap(image);
    const [getLightness, getRedness, getYellowness] = [0, 1, 2].map((channel) => createSampler(pixelMap, channel));

    /** Returns `[lightness, redness, yellowness]` around a point. */
    const getColor = ({ x, y }) => [
        sampleNeighborhood(getLightness, x, y),
        sampleNeighborhood(getRedness, x, y),
        sampleNeighborhood(getYellowness, x, y),
    ];

    function getMedianColor(points) {
        const colors = points.map(getColor);
        return [0, 1, 2].map((channel) => getMedian(colors.map((color) => color[channel])));
    }

    /** Returns the contrast between the points at `dx`, `dy` before and after a position. */
    function getEdge(x, y, dx, dy) {
        const lightnessStep = getLightness(x + dx, y + dy) - getLightness(x - dx, y - dy);
        const rednessStep = getRedness(x + dx, y + dy) - getRedness(x - dx, y - dy);
        return Math.abs(lightnessStep) + EDGE_REDNESS_WEIGHT * Math.abs(rednessStep);
    }
    return { image, getLightness, getRedness, getYellowness, getColor, getMedianColor, getEdge };
}
