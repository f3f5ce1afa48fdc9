import { clamp } from '../../../utilities/clamp';
import { computeFlow } from '../pixels/flowField';
import { TEXTURE_SCALE } from '../pixels/measureTexture';
import { scaleSize } from '../pixels/renderer';
import { DECODE_FLOW, ENCODE_LINE } from '../pixels/shaderFunctions';

/** The map shows a head at this size in pixels, within this range of the working size. */
const HEAD_SIZE = 80;
const SCALE_RANGE = [0.3, 0.5];
/** In pixels of the furrow map: the blurs that remove single hairs, then the furrows, then their local contrast. */
const SIGMAS = { hair: 1.2, furrow: 4, contrast: 20 };

// Writes how much darker the fur is than its surroundings, averaged along the flow. Gray is no difference.
const DEPTH_SHADER = `
uniform shader fur;
uniform shader surround;
uniform shader flow;
uniform shader mask;
${DECODE_FLOW}

half4 main(float2 position) {
    float2 tapStep = 2.4 * getNormal(flow.eval(position)).yx * float2(-1.0, 1.0);
    float depth = 0.0;
    for (float tap = -2.0; tap <= 2.0; tap++) {
        depth += surround.eval(position + tap * tapStep).r - fur.eval(position + tap * tapStep).r;
    }
    depth *= smoothstep(0.7, 1.0, mask.eval(position).r) * 0.6 / (0.3 + surround.eval(position).r);
    return half4(0.5 + depth, 3.0 * abs(depth), 0.0, 1.0);
}`;

const CREST_SHADER = `
uniform shader depth;
uniform shader contrast;
uniform shader flow;
${DECODE_FLOW}
${ENCODE_LINE}

// The contrast of a perfectly even coat. Lower values bring out fainter furrows.
const float CONTRAST_FLOOR = 0.1;

half4 main(float2 position) {
    float2 normal = getNormal(flow.eval(position));
    float3 profile = float3(depth.eval(position - 1.5 * normal).r, depth.eval(position).r, depth.eval(position + 1.5 * normal).r);
    return encodeLine(2.0 * max(0.0, profile.y - 0.5) / (CONTRAST_FLOOR + contrast.eval(position).g), normal, profile, 1.5);
}`;

/**
 * Returns two maps of the pets' coats:
 * - `furrowMap`: the line map of their furrows, which are soft dark lines such as stripes, wrinkles and the shadows
 *   between locks
 * - `growthMap`: the direction that neighboring locks share, in the format of the texture map
 */
export function readFurMaps({ planes, mask, petHeads, size }, renderer) {
    const { blurImage, resizeImage, readPixelMap } = renderer;
    const runShader = (source, inputs) => renderer.runShader(source, inputs, { isInterpolated: true });
    const mapSize = scaleSize(size, clamp(HEAD_SIZE / petHeads[0].size, ...SCALE_RANGE));
    const smallPlanes = resizeImage(resizeImage(planes, scaleSize(size, 0.5)), mapSize);
    const flow = blurImage(computeFlow(renderer, smallPlanes), SIGMAS.furrow);
    const depth = runShader(DEPTH_SHADER, [
        blurImage(smallPlanes, SIGMAS.hair),
        blurImage(smallPlanes, SIGMAS.furrow),
        flow,
        blurImage(resizeImage(mask, mapSize), SIGMAS.furrow),
    ]);
    return {
        furrowMap: readPixelMap(runShader(CREST_SHADER, [depth, blurImage(depth, SIGMAS.contrast), flow])),
        growthMap: readPixelMap(blurImage(resizeImage(flow, scaleSize(size, TEXTURE_SCALE)), SIGMAS.furrow)),
    };
}
