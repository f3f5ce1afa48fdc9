const NOISE_SIGMA = 0.7;
/** The neighborhood over which edge directions are averaged. */
const FLOW_SIGMA = 1.8;
/** The neighborhood over which gradient magnitude counts as texture. */
const TEXTURE_SIGMA = 3;

// The angle is doubled so that the opposite gradients on the two sides of a line add up when blurred.
const GRADIENT_SHADER = `
uniform shader planes;

half4 main(float2 position) {
    float3 dx = planes.eval(position + float2(1.0, 0.0)).rgb - planes.eval(position - float2(1.0, 0.0)).rgb;
    float3 dy = planes.eval(position + float2(0.0, 1.0)).rgb - planes.eval(position - float2(0.0, 1.0)).rgb;
    float energy = dot(dx, dx) + dot(dy, dy);
    float2 doubled = float2(dot(dx, dx) - dot(dy, dy), 2.0 * dot(dx, dy)) / (energy + 1e-9);
    float weight = min(1.0, sqrt(2.0 * sqrt(energy)));
    return half4(128.0 / 255.0 + 0.498 * weight * doubled, weight, 1.0);
}`;

/**
 * Returns the color gradient at three degrees of blur. Red and green hold its direction (see DECODE_FLOW), and blue
 * holds the square root of twice its magnitude, which keeps faint gradients apart in 8 bits.
 */
export function computeFlowField(renderer, planes) {
    const gradient = renderer.runShader(GRADIENT_SHADER, [renderer.blurImage(planes, NOISE_SIGMA)]);
    return {
        gradient,
        flow: renderer.blurImage(gradient, FLOW_SIGMA),
        texture: renderer.blurImage(gradient, TEXTURE_SIGMA),
    };
}
