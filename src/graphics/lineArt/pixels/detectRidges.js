import { DECODE_FLOW } from './shaderFunctions';

/** How far to each side of a line its rim is measured, in multiples of the blur's sigma. */
const RIM_DISTANCE_PER_SIGMA = 3.8;

// A difference of Gaussians across the flow: positive where a pixel is darker than its two sides. Red holds its signed
// square root, which keeps faint responses apart in 8 bits.
const RESPONSE_SHADER = `
uniform shader center;
uniform shader surround;
uniform shader flow;
uniform float rimDistance;
${DECODE_FLOW}

// The share of the response that needs both sides lighter. It favors creases over the dark side of an edge.
const float CREASE_SHARE = 0.25;

half4 main(float2 position) {
    float4 localFlow = flow.eval(position);
    float2 normal = getNormal(localFlow);
    float before = surround.eval(position - rimDistance * normal).r;
    float after = surround.eval(position + rimDistance * normal).r;
    float response = 2.0 * (mix(0.5 * (before + after), min(before, after), CREASE_SHARE) - center.eval(position).r);
    float2 tangent = getCoherence(localFlow) * float2(-normal.y, normal.x);
    return half4(0.5 + 0.5 * float3(response * inversesqrt(abs(response) + 1e-4), tangent), 1.0);
}`;

// Averaging along the flow joins a broken line and cancels noise. The tangent is short at corners and in an iris.
const FLOW_BLUR_SHADER = `
uniform shader responses;

const float TAP_SPACING = 3.6;

half4 main(float2 position) {
    float3 own = 2.0 * responses.eval(position).rgb - 1.0;
    float2 tapStep = TAP_SPACING * own.gb;
    float4 roots = 2.0 * float4(
        responses.eval(position - 2.0 * tapStep).r,
        responses.eval(position - tapStep).r,
        responses.eval(position + tapStep).r,
        responses.eval(position + 2.0 * tapStep).r
    ) - 1.0;
    float total = own.r * abs(own.r) + dot(roots, abs(roots));
    return half4(sqrt(max(0.2 * total, 0.0)), 0.5 + 0.5 * normalize(own.gb), 1.0);
}`;

/** Finds dark lines. Returns an image with the square root of their response in red and their tangent in green and blue. */
export function detectRidges(renderer, { center, surround, sigma }, flow) {
    const responses = renderer.runShader(RESPONSE_SHADER, [center, surround, flow], {
        uniforms: [RIM_DISTANCE_PER_SIGMA * sigma],
        isInterpolated: true,
    });
    return renderer.runShader(FLOW_BLUR_SHADER, [responses], { isInterpolated: true });
}
