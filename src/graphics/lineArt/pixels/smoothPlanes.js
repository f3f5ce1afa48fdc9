const BASE_SIGMA = 0.5;
const SIGMA_PER_BLUR_STEP = 0.1;
/** The tap spacing of each bilateral pass, in pixels. */
const BILATERAL_STEPS = [
    [2, 0],
    [0, 2],
    [1, 1],
    [1, -1],
];

const BILATERAL_SHADER = `
uniform shader planes;
uniform float2 tapStep;

// Differences well below this are texture and are averaged away; larger ones are edges and stay.
const float RANGE = 0.09;

half4 main(float2 position) {
    float3 center = planes.eval(position).rgb;
    float4 total = float4(center, 1.0);
    for (int tap = 1; tap <= 2; tap++) {
        float3 before = planes.eval(position - float(tap) * tapStep).rgb;
        float3 after = planes.eval(position + float(tap) * tapStep).rgb;
        float2 distances = float2(distance(before, center), distance(after, center)) / RANGE;
        float2 weights = exp(-distances * distances);
        total += weights.x * float4(before, 1.0) + weights.y * float4(after, 1.0);
    }
    return half4(total / total.a);
}`;

/** Applies the Gaussian blur of the `blur` slider (0-10), then flattens fur and fabric without moving edges. */
export function smoothPlanes(renderer, planes, blur) {
    const blurred = renderer.blurImage(planes, BASE_SIGMA + SIGMA_PER_BLUR_STEP * blur);
    return BILATERAL_STEPS.reduce(
        (image, tapStep) => renderer.runShader(BILATERAL_SHADER, [image], { uniforms: tapStep }),
        blurred,
    );
}
