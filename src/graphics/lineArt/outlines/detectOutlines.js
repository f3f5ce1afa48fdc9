import { getImageSize, scaleSize } from '../pixels/renderer';
import { ENCODE_LINE } from '../pixels/shaderFunctions';

/** Blurs away fur and weave, and leaves the edges between colors. */
const COLOR_SIGMA = 0.8;
const RIDGE_SIGMA = 0.9;
/** As a share of the working size. */
const MAP_SCALE = 0.65;

const STRENGTH_SHADER = `
uniform shader planes;
uniform shader boundaries;
uniform shader flow;

const float3 PLANE_WEIGHTS = float3(1.8, 5.0, 5.0);
// The photo's edges stand in for the model where that did not look. Elsewhere they add only markings and small parts.
const float2 EDGE_WEIGHTS = float2(0.9, 0.14);

half4 main(float2 position) {
    float3 dx = planes.eval(position + float2(1.0, 0.0)).rgb - planes.eval(position - float2(1.0, 0.0)).rgb;
    float3 dy = planes.eval(position + float2(0.0, 1.0)).rgb - planes.eval(position - float2(0.0, 1.0)).rgb;
    float colorChange = length(PLANE_WEIGHTS * sqrt(dx * dx + dy * dy));
    float boundary = boundaries.eval(position).r;
    // High where an edge stands out from the grain beside it.
    float sharpness = saturate(3.0 * length(flow.eval(position).rg - 0.5));
    float edge = sharpness * colorChange / (0.25 + colorChange);
    // The model's boundaries are blurry, so the photo's edges pull their crests.
    float strength = boundary * (0.85 + 0.6 * edge) + mix(EDGE_WEIGHTS.x, EDGE_WEIGHTS.y, saturate(50.0 * boundary)) * edge;
    return half4(strength / sqrt(1.0 + strength * strength), 0.0, 0.0, 1.0);
}`;

const RIDGE_SHADER = `
uniform shader strength;
uniform shader mask;
${ENCODE_LINE}

const float TAP_DISTANCE = 2.0;
const float NOISE_STRENGTH = 0.07;

float getSides(float2 position, float2 direction) {
    return strength.eval(position + TAP_DISTANCE * direction).r + strength.eval(position - TAP_DISTANCE * direction).r;
}

half4 main(float2 position) {
    // The normal of a ridge is the direction in which it falls most steeply to both sides.
    float axial = getSides(position, float2(0.0, 1.0)) - getSides(position, float2(1.0, 0.0));
    float diagonal = getSides(position, float2(0.707, -0.707)) - getSides(position, float2(0.707, 0.707));
    float angle = 0.5 * atan(diagonal, axial + 1e-6);
    float2 normal = float2(cos(angle), sin(angle));
    float3 profile = float3(
        strength.eval(position - TAP_DISTANCE * normal).r,
        strength.eval(position).r,
        strength.eval(position + TAP_DISTANCE * normal).r
    );
    float prominence = max(0.0, 2.0 * profile.y - profile.x - profile.z) * max(0.0, profile.y - NOISE_STRENGTH);
    return encodeLine(4.0 * sqrt(prominence) * mask.eval(position).r, normal, profile, TAP_DISTANCE);
}`;

/** Returns the line map of the boundaries between the parts of the picture. */
export function detectOutlines({ picture, blurredPlanes, flow, mask }, renderer) {
    const planes = renderer.resizeImage(blurredPlanes, scaleSize(getImageSize(blurredPlanes), MAP_SCALE));
    const runShader = (source, inputs) => renderer.runShader(source, inputs, { isInterpolated: true });
    const strength = runShader(STRENGTH_SHADER, [renderer.blurImage(planes, COLOR_SIGMA), picture.boundaries, flow]);
    return renderer.readPixelMap(runShader(RIDGE_SHADER, [renderer.blurImage(strength, RIDGE_SIGMA), mask]));
}
