import { DECODE_FLOW, ENCODE_LINE } from '../pixels/shaderFunctions';

/** The neighborhood over which creases count as grain. */
const GRAIN_SIGMA = 8;

// Writes how much darker a pixel is than its sides across the flow, or how much lighter than both, as a whisker is.
const DEPTH_SHADER = `
uniform shader planes;
uniform shader flow;
${DECODE_FLOW}

// Rounding leaves steps of this depth in a smooth gradient.
const float NOISE_DEPTH = 0.005;

half4 main(float2 position) {
    float2 toSide = 2.6 * getNormal(flow.eval(position));
    float2 rises = float2(planes.eval(position - toSide).r, planes.eval(position + toSide).r) - planes.eval(position).r;
    float depth = max(0.5 * (rises.x + rises.y), -max(rises.x, rises.y));
    return half4(sqrt(4.0 * max(0.0, depth - NOISE_DEPTH)), 0.0, 0.0, 1.0);
}`;

// Averaging along the flow joins a broken line and cancels noise.
const FLOW_BLUR_SHADER = `
uniform shader depth;
uniform shader flow;
${DECODE_FLOW}

half4 main(float2 position) {
    float2 tapStep = 2.6 * getNormal(flow.eval(position)).yx * float2(-1.0, 1.0);
    float4 taps = float4(
        depth.eval(position - 1.5 * tapStep).r,
        depth.eval(position - 0.5 * tapStep).r,
        depth.eval(position + 0.5 * tapStep).r,
        depth.eval(position + 1.5 * tapStep).r
    );
    return half4(dot(taps, float4(0.25)), 0.0, 0.0, 1.0);
}`;

const CREST_SHADER = `
uniform shader depth;
uniform shader grain;
uniform shader flow;
uniform shader mask;
${DECODE_FLOW}
${ENCODE_LINE}

// The grain of a perfectly smooth surface. Lower values bring out fainter creases.
const float GRAIN_FLOOR = 0.25;

half4 main(float2 position) {
    float4 localFlow = flow.eval(position);
    float2 normal = getNormal(localFlow);
    float3 profile = float3(depth.eval(position - 1.3 * normal).r, depth.eval(position).r, depth.eval(position + 1.3 * normal).r);
    float weight = mask.eval(position).r * (0.25 + 0.6 * getCoherence(localFlow));
    return encodeLine(weight * profile.y / (GRAIN_FLOOR + grain.eval(position).r), normal, profile, 1.3);
}`;

/** Returns the line map of the photo's thin lines: folds, seams, fur and the gaps between fingers. */
export function detectCreases({ blurredPlanes, flow, mask }, renderer) {
    const runShader = (source, inputs) => renderer.runShader(source, inputs, { isInterpolated: true });
    const depth = runShader(FLOW_BLUR_SHADER, [runShader(DEPTH_SHADER, [blurredPlanes, flow]), flow]);
    return renderer.readPixelMap(runShader(CREST_SHADER, [depth, renderer.blurImage(depth, GRAIN_SIGMA), flow, mask]));
}
