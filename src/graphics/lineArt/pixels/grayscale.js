import { getImageSize, scaleSize } from './renderer';
import { GET_LUMA } from './shaderFunctions';

const HISTOGRAM_SCALE = 1 / 12;
/** The tone curve is linear within each of this many bands of the square root of luma. */
const BAND_COUNT = 8;
/**
 * Added to each band's share of the pixels, which limits the stretch: the noise of a blank wall must not become lines.
 */
const BASE_BAND_SHARE = 0.02;

const PLANES_SHADER = `
uniform shader photo;
uniform float4 darkGains;
uniform float4 lightGains;
uniform float meanLuma;
${GET_LUMA}

const float CHROMA_GAIN = 0.6;
// Compresses saturated colors, so that shading on them does not outrank their outline.
const float CHROMA_COMPRESSION = 0.8;

half4 main(float2 position) {
    float3 color = photo.eval(position).rgb;
    float luma = getLuma(color);
    float4 band = ${BAND_COUNT}.0 * sqrt(luma) - float4(0.0, 1.0, 2.0, 3.0);
    float lightness = dot(saturate(band), darkGains) + dot(saturate(band - 4.0), lightGains);
    // Dividing by luma gives a surface the same chroma in light and in shadow. The offset mutes noise in deep shadow.
    float2 chroma = float2(color.r - color.g, 0.5 * (color.r + color.g) - color.b);
    chroma *= CHROMA_GAIN / (luma + 0.1 + 0.5 * meanLuma);
    chroma *= smoothstep(0.0, 0.4, lightness);
    chroma /= 1.0 + CHROMA_COMPRESSION * length(chroma);
    return half4(lightness, chroma + 0.5, 1.0);
}`;

/** Returns the share of the subject's pixels in each band. */
function measureBandShares(renderer, photo, mask) {
    const size = scaleSize(getImageSize(photo), HISTOGRAM_SCALE);
    const { data } = renderer.readPixelMap(renderer.resizeImage(photo, size));
    const coverage = renderer.readPixelMap(renderer.resizeImage(mask, size)).data;
    const weights = new Array(BAND_COUNT).fill(1);
    for (let offset = 0; offset < data.length; offset += 4) {
        const luma = (0.299 * data[offset] + 0.587 * data[offset + 1] + 0.114 * data[offset + 2]) / 256;
        weights[(BAND_COUNT * Math.sqrt(luma)) | 0] += coverage[offset];
    }
    return normalizeWeights(weights);
}

function normalizeWeights(weights) {
    const total = weights.reduce((sum, weight) => sum + weight);
    return weights.map((weight) => weight / total);
}

/**
 * Returns the planes: an image of (lightness, redness, yellowness). Lightness is partly equalized over the pixels in
 * `mask`, so black fur and a white shirt each get their share of the range.
 */
export function convertToPlanes(renderer, photo, mask) {
    const shares = measureBandShares(renderer, photo, mask);
    const gains = normalizeWeights(shares.map((share) => Math.sqrt(BASE_BAND_SHARE + share)));
    const meanLuma = shares.reduce((sum, share, band) => sum + share * ((band + 0.5) / BAND_COUNT) ** 2, 0);
    return renderer.runShader(PLANES_SHADER, [photo], { uniforms: [...gains, meanLuma] });
}
