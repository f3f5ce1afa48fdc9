import { getImageSize, scaleSize } from './renderer';
import { GET_LUMA } from './shaderFunctions';

const BLUR_SIGMA = 1.15;
/** One pixel in 25 is tested, which estimates the ratio to within half a percentage point. */
const SAMPLE_SCALE = 1 / 5;

const SOBEL_SHADER = `
uniform shader photo;
uniform float pixelSize;
${GET_LUMA}

const float EDGE_MAGNITUDE = 50.0 / 255.0;

half4 main(float2 position) {
    float2 gradient = float2(0.0);
    for (int row = -1; row <= 1; row++) {
        for (int column = -1; column <= 1; column++) {
            float2 offset = float2(column, row);
            gradient += offset * (2.0 - abs(offset.yx)) * getLuma(photo.eval(position + offset * pixelSize).rgb);
        }
    }
    return half4(step(EDGE_MAGNITUDE, length(gradient)), 0.0, 0.0, 1.0);
}`;

/** Returns the share of the photo's pixels that are edge pixels, before any line is selected. */
export function measureEdgeRatio(renderer, photo) {
    const blurred = renderer.blurImage(photo, BLUR_SIGMA);
    const size = scaleSize(getImageSize(photo), SAMPLE_SCALE);
    const { data } = renderer.readPixelMap(
        renderer.runShader(SOBEL_SHADER, [blurred], { uniforms: [SAMPLE_SCALE], size }),
    );
    let edgeCount = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
        edgeCount += data[offset] / 255;
    }
    return edgeCount / (size.width * size.height);
}
