import { DECODE_FLOW } from './shaderFunctions';

const COARSE_SIGMA = 1.8;

const EDGE_SHADER = `
uniform shader smoothed;
uniform shader coarse;
uniform shader gradient;
uniform shader flow;
uniform shader texture;
${DECODE_FLOW}

// How far to each side of an edge its contrast is measured.
const float SIDE_DISTANCE = 3.5;
// Makes the middle of a thin dark line outrank its two sides, so that a drawn line gives one outline.
const float VALLEY_WEIGHT = 1.2;
const float TEXTURE_DISTANCE = 9.0;
// The texture of a perfectly smooth area. Lower values bring out fainter boundaries.
const float TEXTURE_FLOOR = 0.012;
// The gradient of an edge in focus, as a share of its contrast.
const float SHARP_GRADIENT = 0.7;
const float CHROMA_WEIGHT = 1.5;

half4 main(float2 position) {
    float2 normal = getNormal(flow.eval(position));
    float2 side = SIDE_DISTANCE * normal;
    float3 dx = smoothed.eval(position + float2(1.0, 0.0)).rgb - smoothed.eval(position - float2(1.0, 0.0)).rgb;
    float3 dy = smoothed.eval(position + float2(0.0, 1.0)).rgb - smoothed.eval(position - float2(0.0, 1.0)).rgb;
    float3 fine = sqrt(dx * dx + dy * dy);
    float3 contrast = abs(coarse.eval(position + side).rgb - coarse.eval(position - side).rgb);
    float3 edge = mix(fine, sqrt(fine * contrast), 0.6) * float3(1.0, CHROMA_WEIGHT, CHROMA_WEIGHT);
    float rim = min(smoothed.eval(position + side).r, smoothed.eval(position - side).r);
    float valley = VALLEY_WEIGHT * max(0.0, rim - smoothed.eval(position).r);
    float height = length(float4(edge, valley));

    // Shadows are soft changes of lightness alone, so sharpness scales only the lightness term.
    float magnitude = gradient.eval(position).b;
    float sharpness = min(1.0, 0.5 * magnitude * magnitude / (SHARP_GRADIENT * length(contrast) + 0.001));
    edge.r *= sharpness * sharpness;
    edge.gb *= sqrt(sharpness);

    // Only the smoother side inhibits, so a furry silhouette against a plain background survives.
    float2 reach = TEXTURE_DISTANCE * normal;
    float roughness = min(texture.eval(position + reach).b, texture.eval(position - reach).b);
    float strength = length(float4(edge, 0.7 * valley)) / (TEXTURE_FLOOR + 0.5 * roughness * roughness);
    return half4(sqrt(0.7 * height), sqrt(strength) / 8.0, encodeNormal(normal), 1.0);
}`;

/** Returns an image with edge height in red (locates boundaries), strength in green (ranks them) and normal in blue. */
export function detectEdges(renderer, smoothed, { gradient, flow, texture }) {
    const coarse = renderer.blurImage(smoothed, COARSE_SIGMA);
    return renderer.runShader(EDGE_SHADER, [smoothed, coarse, gradient, flow, texture]);
}
