import { computeFlow } from './flowField';
import { DECODE_FLOW } from './shaderFunctions';

/** The neighborhood over which contrast counts as grain. */
const GRAIN_SIGMA = 5;
/** The distances between the taps of the two blurs along the flow. */
const PLANES_TAP_SPACING = 1.3;
const PROFILE_TAP_SPACING = 2.3;

// Averaging along the flow joins a broken line and cancels noise. The taps draw together at corners.
const FLOW_BLUR_SHADER = `
uniform shader image;
uniform shader flow;
uniform float tapSpacing;
${DECODE_FLOW}

half4 main(float2 position) {
    float4 localFlow = flow.eval(position);
    float2 tapStep = tapSpacing * getCoherence(localFlow) * getNormal(localFlow).yx * float2(-1.0, 1.0);
    float3 near = image.eval(position - tapStep).rgb + image.eval(position + tapStep).rgb;
    float3 far = image.eval(position - 2.0 * tapStep).rgb + image.eval(position + 2.0 * tapStep).rgb;
    return half4((image.eval(position).rgb + near + 0.5 * far) / 4.0, 1.0);
}`;

// Reads the planes across the flow, and writes the square roots of (energy, contrast).
const PROFILE_SHADER = `
uniform shader planes;
uniform shader flow;
uniform float stepWeight;
${DECODE_FLOW}

const float3 PLANE_WEIGHTS = float3(0.7, 1.5, 1.5);

half4 main(float2 position) {
    float2 normal = getNormal(flow.eval(position));
    float3 before = planes.eval(position - 4.0 * normal).rgb;
    float3 after = planes.eval(position + 4.0 * normal).rgb;
    float3 wideChange = PLANE_WEIGHTS * abs(after - before);
    float3 narrowChange =
        PLANE_WEIGHTS * abs(planes.eval(position + 1.3 * normal).rgb - planes.eval(position - 1.3 * normal).rgb);
    float lightness = planes.eval(position).r;
    float depth = min(before.r, after.r) - lightness;

    // Energy peaks once on a step and once in the middle of a crease, so it locates both.
    float energy = length(float4(narrowChange, 0.85 * max(0.0, depth + 0.4 * wideChange.r)));
    // The gradual edge of a shadow is no step, and neither are the flanks of a thin highlight.
    float3 steps = clamp(2.2 * narrowChange - 0.6 * wideChange, float3(0.0), wideChange);
    float contrast = length(steps * float3(stepWeight, 1.0, 1.0)) + 1.1 * max(0.0, depth + 0.2 * wideChange.r);
    return half4(sqrt(energy), sqrt(contrast), lightness, 1.0);
}`;

const CREST_SHADER = `
uniform shader profile;
uniform shader flow;
uniform shader grain;
uniform shader ambient;
uniform shader mask;
${DECODE_FLOW}

const float GRAIN_DISTANCE = 11.0;
// The grain of a perfectly smooth surface. Lower values bring out fainter lines.
const float GRAIN_FLOOR = 0.003;

half4 main(float2 position) {
    float2 normal = getNormal(flow.eval(position));
    float3 center = profile.eval(position).rgb;
    float before = profile.eval(position - 1.5 * normal).r;
    float after = profile.eval(position + 1.5 * normal).r;
    // The vertex of the parabola through the three energies.
    float crestOffset = 0.75 * (after - before) / max(2.0 * center.r - before - after, 0.004);

    // Mostly the smoother side counts, so the edge of a textured part stays salient.
    float2 toGrain = GRAIN_DISTANCE * normal;
    float2 sides = float2(grain.eval(position - toGrain).g, grain.eval(position + toGrain).g);
    float grainRoot = mix(min(sides.x, sides.y), max(sides.x, sides.y), 0.2);
    // Gaps and openings are darker than their surroundings, and glints are lighter.
    float darkness = (0.7 + ambient.eval(position).b) / (0.7 + center.b);
    float salience = 2.0 * mask.eval(position).r * darkness * center.g * center.g / sqrt(GRAIN_FLOOR + grainRoot * grainRoot);
    float angle = atan(normal.y, normal.x) / 3.14159 + 0.5;
    return half4(salience / (1.0 + salience), angle, 0.5 + crestOffset / 4.0, 1.0);
}`;

/**
 * Finds sharp steps and dark creases in `planes`. `stepWeight` is how much a step in lightness counts. Returns images:
 * - `flow`: see flowField.js
 * - `profile`: (energy, contrast), which locate and rate lines
 * - `grain`: the blurred profile
 * - `lines`: (salience, angle, crestOffset), see lines/lineMap.js
 */
export function detectLines(renderer, planes, mask, stepWeight) {
    const runShader = (source, inputs, uniforms) =>
        renderer.runShader(source, inputs, { uniforms, isInterpolated: true });
    const flow = computeFlow(renderer, planes);
    const smoothPlanes = runShader(FLOW_BLUR_SHADER, [planes, flow], [PLANES_TAP_SPACING]);
    const rawProfile = runShader(PROFILE_SHADER, [smoothPlanes, flow], [stepWeight]);
    const profile = runShader(FLOW_BLUR_SHADER, [rawProfile, flow], [PROFILE_TAP_SPACING]);
    const grain = renderer.blurImage(profile, GRAIN_SIGMA);
    const ambient = renderer.blurImage(renderer.resizeImage(grain, { width: 64, height: 64 }), 3);
    return { flow, profile, grain, lines: runShader(CREST_SHADER, [profile, flow, grain, ambient, mask]) };
}
