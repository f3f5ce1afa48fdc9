const NOISE_SIGMA = 0.6;
/** The neighborhoods over which directions are averaged: narrow for edges, and wider for the lines along them. */
const EDGE_FLOW_SIGMA = 1;
const RIDGE_FLOW_SIGMA = 2.4;
/** The neighborhood over which gradient magnitude counts as texture. */
const TEXTURE_SIGMA = 5;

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
 * Returns the color gradient at four degrees of blur. Red and green hold its direction (see DECODE_FLOW), and blue
 * holds the square root of twice its magnitude, which keeps faint gradients apart in 8 bits.
 */
export function computeFlowField(renderer, planes) {
    const gradient = renderer.runShader(GRADIENT_SHADER, [renderer.blurImage(planes, NOISE_SIGMA)]);
    return {
        gradient,
        edgeFlow: renderer.blurImage(gradient, EDGE_FLOW_SIGMA),
        ridgeFlow: renderer.blurImage(gradient, RIDGE_FLOW_SIGMA),
        texture: renderer.blurImage(gradient, TEXTURE_SIGMA),
    };
}
