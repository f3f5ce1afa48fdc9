import { clamp } from '../../../utilities/clamp';
import { scaleSize } from '../pixels/renderer';

/** The size of the tone map, as a share of the working size. */
export const TONE_SCALE = 1 / 5;
/** The channels of the tone map. */
const LIGHTNESS = 0;
const WARMTH = 1;
/** The distance from a line, in working pixels, at which the map has the tones of its two sides. */
export const SIDE_DISTANCE = 13;
/** At half the working size. */
const HAIR_SIGMA = 2.6;

const TONE_SHADER = `
uniform shader photo;

half4 main(float2 position) {
    float3 color = photo.eval(position).rgb;
    return half4(sqrt(dot(color, float3(1.0 / 3.0))), saturate((color.r - color.b) / (color.r + 0.1)), 0.0, 1.0);
}`;

/** Returns the tone map: (lightness, warmth). Black differs from brown in the first, and white in the second. */
export function readToneMap({ photo, size }, renderer) {
    const fur = renderer.blurImage(renderer.resizeImage(photo, scaleSize(size, 0.5)), HAIR_SIGMA);
    return renderer.readPixelMap(
        renderer.runShader(TONE_SHADER, [fur], { size: scaleSize(size, TONE_SCALE), isInterpolated: true }),
    );
}

/** Returns one `channel` (0-1) of the tone map at a point in working pixels. */
export function sampleTone({ width, height, data }, { x, y }, channel) {
    const column = clamp(Math.floor(x * TONE_SCALE), 0, width - 1);
    const row = clamp(Math.floor(y * TONE_SCALE), 0, height - 1);
    return data[4 * (row * width + column) + channel] / 255;
}

/** Returns how much the fur differs between two points. */
export function compareTones(toneMap, [first, second]) {
    const getStep = (channel) => sampleTone(toneMap, first, channel) - sampleTone(toneMap, second, channel);
    return Math.hypot(getStep(LIGHTNESS), getStep(WARMTH));
}
