import { getImageSize, scaleSize } from './renderer';

/** The size of the texture map, as a share of the working size. */
export const TEXTURE_SCALE = 1 / 4;
const SHADING_SIGMA = 1.5;
const TEXTURE_SIGMA = 2.5;

// The gradient of what a blur removes: hairs, but not the shading of the body under them.
const FIBER_SHADER = `
uniform shader planes;
uniform shader shading;

float getFiber(float2 position) {
    return planes.eval(position).r - shading.eval(position).r;
}

half4 main(float2 position) {
    float falling = getFiber(position + 0.5) - getFiber(position - 0.5);
    float rising = getFiber(position + float2(0.5, -0.5)) - getFiber(position - float2(0.5, -0.5));
    float2 gradient = float2(falling + rising, falling - rising);
    float energy = dot(gradient, gradient);
    float2 squares = gradient * gradient;
    float2 direction = float2(squares.x - squares.y, 2.0 * gradient.x * gradient.y) / (energy + 1e-9);
    float amplitude = min(1.0, 14.0 * sqrt(energy));
    return half4(128.0 / 255.0 + 0.498 * amplitude * direction, amplitude, 1.0);
}`;

/**
 * Returns the texture map: a pixel map of (direction.x, direction.y, amplitude), with a doubled angle as in the flow.
 */
export function measureTexture(renderer, planes) {
    const size = getImageSize(planes);
    const fibers = renderer.runShader(FIBER_SHADER, [planes, renderer.blurImage(planes, SHADING_SIGMA)], {
        isInterpolated: true,
    });
    const halved = renderer.resizeImage(fibers, scaleSize(size, 2 * TEXTURE_SCALE));
    return renderer.readPixelMap(
        renderer.blurImage(renderer.resizeImage(halved, scaleSize(size, TEXTURE_SCALE)), TEXTURE_SIGMA),
    );
}
