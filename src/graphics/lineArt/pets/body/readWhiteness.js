import { scaleSize } from '../../pixels/renderer';
import { GET_LUMA } from '../../pixels/shaderFunctions';

/** As a share of the working size. */
export const MAP_SCALE = 0.2;
/** In working pixels. It blurs away hairs. */
export const SIGMA = 8;

const WHITENESS_SHADER = `
uniform shader photo;
uniform shader mask;
${GET_LUMA}

half4 main(float2 position) {
    float3 color = photo.eval(position).rgb;
    // Tan fur is as light as white fur in a shadow, but less blue. A blue or green harness is not white either.
    float whiteness = max(0.0, getLuma(color) - 0.8 * max(color.r - color.b, color.g - color.r));
    return half4(mask.eval(position).r * float2(log(1.0 + 4.0 * whiteness) / log(5.0), 1.0), 0.0, 1.0);
}`;

/** Returns the pixel `map`, its `getWhiteness(point)` and the subject's `getCoverage(point)`, each 0-255 for a point in working pixels. */
export function readWhiteness({ photo, mask, size }, { resizeImage, runShader, blurImage, readPixelMap }) {
    const smallPhoto = resizeImage(resizeImage(photo, scaleSize(size, 2 * MAP_SCALE)), scaleSize(size, MAP_SCALE));
    const map = readPixelMap(blurImage(runShader(WHITENESS_SHADER, [smallPhoto, mask]), MAP_SCALE * SIGMA));
    const readChannel = ({ x, y }, channel) =>
        map.data[4 * (Math.floor(MAP_SCALE * y) * map.width + Math.floor(MAP_SCALE * x)) + channel] ?? 0;
    return { map, getWhiteness: (point) => readChannel(point, 0), getCoverage: (point) => readChannel(point, 1) };
}
