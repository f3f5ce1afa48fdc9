import { getImageSize, scaleSize } from './renderer';
import { GET_LUMA } from './shaderFunctions';

/** Outlines are found at this share of the detail size, which halves the number of arcs. */
const OUTLINE_SCALE = 2 / 3;
const HISTOGRAM_SCALE = 1 / 12;
/** The share of pixels at each end of the histogram that the contrast stretch may clip. */
const CLIPPED_SHARE = 0.004;
/** Limits the stretch, so that the noise of a blank wall does not become lines. */
const MAX_GAIN = 3;

const PLANES_SHADER = `
uniform shader photo;
uniform float black;
uniform float gain;
${GET_LUMA}

// Below 1, so that dark skin and dark fur get more of the range.
const float GAMMA = 0.7;
const float CHROMA_GAIN = 0.6;
// Compresses saturated colors, so that shading on them does not outrank their outline.
const float CHROMA_COMPRESSION = 0.8;
// Added to the luma that divides chroma, so that noise in deep shadow does not count as color.
const float CHROMA_OFFSET = 0.35;

half4 main(float2 position) {
    float3 color = photo.eval(position).rgb;
    float luma = getLuma(color);
    float lightness = pow(saturate(0.02 + 0.96 * (luma - black) * gain), GAMMA);
    // Dividing by luma gives a surface the same chroma in light and in shadow.
    float2 chroma = float2(color.r - color.g, 0.5 * (color.r + color.g) - color.b);
    chroma *= CHROMA_GAIN / (luma + CHROMA_OFFSET / gain);
    chroma /= 1.0 + CHROMA_COMPRESSION * length(chroma);
    return half4(lightness, chroma + 0.5, 1.0);
}`;

function measureLevels(renderer, photo) {
    const { data } = renderer.readPixelMap(
        renderer.resizeImage(photo, scaleSize(getImageSize(photo), HISTOGRAM_SCALE)),
    );
    const histogram = new Uint32Array(256);
    for (let offset = 0; offset < data.length; offset += 4) {
        histogram[Math.round(0.299 * data[offset] + 0.587 * data[offset + 1] + 0.114 * data[offset + 2])] += 1;
    }
    const findQuantile = (share) => {
        let remainingCount = (share * data.length) / 4;
        return histogram.findIndex((count) => (remainingCount -= count) < 0) / 255;
    };
    const white = findQuantile(1 - CLIPPED_SHARE);
    const range = Math.max(white - findQuantile(CLIPPED_SHARE), 1 / MAX_GAIN);
    return { black: Math.max(0, white - range), gain: 1 / range };
}

/** Returns planes at both sizes: contrast-stretched lightness in red, and two chroma axes in green and blue. */
export function convertToPlanes(renderer, photo) {
    const { black, gain } = measureLevels(renderer, photo);
    const detail = renderer.runShader(PLANES_SHADER, [photo], { uniforms: [black, gain] });
    return { detail, outline: renderer.resizeImage(detail, scaleSize(getImageSize(photo), OUTLINE_SCALE)) };
}
