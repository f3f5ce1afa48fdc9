/** The neighborhoods over which gradients are compared, and over which their directions are averaged. */
const SURROUND_SIGMA = 4;
const FLOW_SIGMA = 2;

// Writes (direction.x, direction.y, magnitude). The angle is doubled, so that the opposite gradients on the two sides
// of a line add up when blurred. The magnitude is a square root, which keeps faint gradients apart in 8 bits.
const GRADIENT_SHADER = `
uniform shader planes;

const float3 PLANE_WEIGHTS = float3(1.0, 2.0, 2.0);

half4 main(float2 position) {
    float3 dx = PLANE_WEIGHTS * (planes.eval(position + float2(1.0, 0.0)) - planes.eval(position - float2(1.0, 0.0))).rgb;
    float3 dy = PLANE_WEIGHTS * (planes.eval(position + float2(0.0, 1.0)) - planes.eval(position - float2(0.0, 1.0))).rgb;
    float energy = dot(dx, dx) + dot(dy, dy);
    float2 direction = float2(dot(dx, dx) - dot(dy, dy), 2.0 * dot(dx, dy)) / (energy + 1e-9);
    return half4(0.5 + 0.5 * direction, sqrt(sqrt(energy)), 1.0);
}`;

// Weighs each gradient by its square relative to its neighbors, so that a line outvotes the texture beside it.
const TENSOR_SHADER = `
uniform shader gradient;
uniform shader surround;

half4 main(float2 position) {
    float3 own = gradient.eval(position).rgb;
    float ratio = own.b / (surround.eval(position).b + 0.007);
    float weight = min(1.0, 0.25 * ratio * ratio * ratio * ratio);
    return half4(128.0 / 255.0 + weight * (own.rg - 0.5), weight, 1.0);
}`;

/**
 * Returns three images: the `gradient` of `planes`, its mean in the `surround` of each pixel, and the `flow`, which is
 * the local direction of lines. Shaders read the flow with DECODE_FLOW.
 */
export function measureGradients(renderer, planes) {
    const gradient = renderer.runShader(GRADIENT_SHADER, [planes]);
    const surround = renderer.blurImage(gradient, SURROUND_SIGMA);
    const tensor = renderer.runShader(TENSOR_SHADER, [gradient, surround]);
    return { gradient, surround, flow: renderer.blurImage(tensor, FLOW_SIGMA) };
}
