/** The neighborhood whose response a pixel must exceed, which keeps a strong line as narrow as a faint one. */
const PEAK_SIGMA = 3;

const RATING_SHADER = `
uniform shader planes;
uniform shader ridges;
uniform shader peaks;
uniform shader surroundings;

// A line is ink where its response exceeds this floor plus these shares of the grain and of the nearby peak.
const float RESPONSE_FLOOR = 0.005;
const float GRAIN_SHARE = 0.5;
const float PEAK_SHARE = 0.75;
// A spot is ink where it is this much darker than its rim. Among many spots, as in foliage, it must be darker.
const float SPOT_DEPTH = 0.225;
const float CROWDED_SPOT_DEPTH = 0.45;
// Added to the rim that divides the depth, so that the darker patches of dark hair are not spots.
const float RIM_OFFSET = 0.25;
// Added to the grain that divides the response, so that a faint line on a smooth wall is not salient.
const float GRAIN_OFFSET = 0.03;
const float SPOT_SALIENCY = 2.05;
// Skin of every tone has about this chroma. Ink on it is more salient, so a face keeps its nose beside busy clothes.
const float2 SKIN_CHROMA = float2(0.61, 0.61);
const float SKIN_BONUS = 0.6;

half4 main(float2 position) {
    float3 own = planes.eval(position).rgb;
    float3 around = surroundings.eval(position).rgb;
    float3 roots = float3(ridges.eval(position).r, peaks.eval(position).r, around.g);
    float response = roots.x * roots.x;
    float grain = roots.z * roots.z;

    float line = response / (RESPONSE_FLOOR + GRAIN_SHARE * grain + PEAK_SHARE * roots.y * roots.y);
    float depth = max(0.0, around.r - own.r) / (RIM_OFFSET + around.r);
    float spot = depth / (SPOT_DEPTH + CROWDED_SPOT_DEPTH * around.b);
    float skin = saturate(2.0 - 16.0 * distance(own.gb, SKIN_CHROMA));
    float saliency = max((1.0 + SKIN_BONUS * skin) * response / (GRAIN_OFFSET + grain), SPOT_SALIENCY * spot);
    return half4(line / 4.0, saliency / 8.0, spot / 4.0, 1.0);
}`;

/**
 * Rates each pixel as part of a dark line (red) and of a dark spot such as a pupil or a nostril (blue), where 1/4 is
 * the edge of the ink. Green is the saliency, divided by 8: how much the pixel stands out from its surroundings.
 */
export function rateInk(renderer, planes, ridges, surroundings) {
    const peaks = renderer.blurImage(ridges, PEAK_SIGMA);
    return renderer.runShader(RATING_SHADER, [planes, ridges, peaks, surroundings], { isInterpolated: true });
}
