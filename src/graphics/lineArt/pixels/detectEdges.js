import { DECODE_FLOW } from './shaderFunctions';

/** The neighborhood over which the color on each side of an edge is averaged. */
const SIDE_SIGMA = 2.3;

const EDGE_SHADER = `
uniform shader planes;
uniform shader sides;
uniform shader gradient;
uniform shader flow;
uniform shader texture;
${DECODE_FLOW}

// How far to each side of an edge its color, its texture and the rim of a thin line are measured.
const float SIDE_DISTANCE = 6.0;
const float TEXTURE_DISTANCE = 15.0;
const float VALLEY_DISTANCE = 3.5;
// The weights of the other cues, relative to a change of lightness.
const float CHROMA_WEIGHT = 1.8;
const float VALLEY_WEIGHT = 0.8;
const float HUE_WEIGHT = 0.8;
const float TEXTURE_WEIGHT = 0.26;
// Makes the middle of a thin dark line higher than its two sides, so that a drawn line gives one outline.
const float VALLEY_HEIGHT = 1.2;
// The gradient of an edge in focus, relative to its contrast.
const float SHARP_GRADIENT = 1.2;
// The texture of a perfectly smooth area. Lower values bring out fainter boundaries.
const float TEXTURE_FLOOR = 0.014;
const float INHIBITION_EXPONENT = 0.67;

half4 main(float2 position) {
    float2 normal = getNormal(flow.eval(position));
    float3 dx = planes.eval(position + float2(1.0, 0.0)).rgb - planes.eval(position - float2(1.0, 0.0)).rgb;
    float3 dy = planes.eval(position + float2(0.0, 1.0)).rgb - planes.eval(position - float2(0.0, 1.0)).rgb;
    float3 before = sides.eval(position - SIDE_DISTANCE * normal).rgb - 0.5;
    float3 after = sides.eval(position + SIDE_DISTANCE * normal).rgb - 0.5;

    // Each of these holds lightness in x and chroma in y.
    float3 squares = dx * dx + dy * dy;
    float2 slope = sqrt(float2(squares.r, squares.g + squares.b));
    float2 contrast = float2(abs(after.r - before.r), distance(after.gb, before.gb)) + 0.001;
    float2 edge = sqrt(slope * sqrt(slope * contrast)) * float2(1.0, CHROMA_WEIGHT);

    float2 toRim = VALLEY_DISTANCE * normal;
    float rim = min(planes.eval(position + toRim).r, planes.eval(position - toRim).r);
    float valley = max(0.0, rim - planes.eval(position).r);
    float height = length(float3(edge, VALLEY_HEIGHT * valley));

    // Shadows and backgrounds out of focus change slowly. So does fur, but it also changes hue or texture.
    float gradientRoot = gradient.eval(position).b;
    float sharpness = min(1.0, gradientRoot * gradientRoot / (SHARP_GRADIENT * length(contrast)));
    float hueChange = (before.g * after.b - before.b * after.g) / (length(before.gb + after.gb) + 0.05);
    float2 toTexture = TEXTURE_DISTANCE * normal;
    float2 textures = float2(texture.eval(position + toTexture).b, texture.eval(position - toTexture).b);
    textures *= textures;
    float4 cues = float4(sharpness * length(edge), valley, hueChange, textures.x - textures.y);

    // Only the smoother side inhibits, so a furry silhouette against a plain background survives.
    float inhibition = pow(TEXTURE_FLOOR + min(textures.x, textures.y), INHIBITION_EXPONENT);
    float strength = length(cues * float4(1.0, VALLEY_WEIGHT, HUE_WEIGHT, TEXTURE_WEIGHT)) / inhibition;
    return half4(sqrt(0.7 * height), strength / (1.0 + strength), 0.5 + 0.5 * normal.y, 1.0);
}`;

/**
 * Returns an image with edge height in red, which locates boundaries; `strength / (1 + strength)` in green, which ranks
 * them; and the y of the edge's normal in blue.
 */
export function detectEdges(renderer, planes, { gradient, edgeFlow, texture }) {
    const sides = renderer.blurImage(planes, SIDE_SIGMA);
    return renderer.runShader(EDGE_SHADER, [planes, sides, gradient, edgeFlow, texture]);
}
