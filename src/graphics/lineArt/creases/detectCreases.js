import { scaleSize } from '../pixels/renderer';
import { DECODE_FLOW, ENCODE_LINE } from '../pixels/shaderFunctions';
import { isObject } from '../subjectKind';

/** As a share of the working size. Folds are wider than the seams of an object, which need all of it. */
const FOLD_MAP_SCALE = 0.75;
/** The neighborhood over which creases count as grain. */
const GRAIN_SIGMA = 8;

// Writes how much darker a pixel is than its sides across the flow, or how much lighter than both, as a whisker is.
const DEPTH_SHADER = `
uniform shader planes;
uniform shader flow;
uniform float mapScale;
${DECODE_FLOW}

half4 main(float2 position) {
    float2 toSide = 2.6 * mapScale * getNormal(flow.eval(position));
    float2 rises = float2(planes.eval(position - toSide).r, planes.eval(position + toSide).r) - planes.eval(position).r;
    float depth = max(0.5 * (rises.x + rises.y), -max(rises.x, rises.y));
    return half4(sqrt(4.0 * max(0.0, depth)), 0.0, 0.0, 1.0);
}`;

const CREST_SHADER = `
uniform shader depth;
uniform shader grain;
uniform shader flow;
uniform shader mask;
uniform float mapScale;
${DECODE_FLOW}
${ENCODE_LINE}

// The grain of a perfectly smooth surface. Lower values bring out fainter creases.
const float GRAIN_FLOOR = 0.25;

half4 main(float2 position) {
    float4 localFlow = flow.eval(position);
    float2 normal = getNormal(localFlow);
    float tapDistance = 1.3 * sqrt(mapScale);
    float3 profile = float3(depth.eval(position - tapDistance * normal).r, depth.eval(position).r, depth.eval(position + tapDistance * normal).r);
    float weight = mask.eval(position).r * (0.25 + 0.6 * getCoherence(localFlow));
    return encodeLine(weight * profile.y / (GRAIN_FLOOR + grain.eval(position).r), normal, profile, tapDistance);
}`;

/** Returns the line map of the photo's thin lines: folds, seams, fur and the gaps between fingers. */
export function detectCreases({ blurredPlanes, flow, mask, subjectKind, size }, renderer) {
    const mapScale = isObject(subjectKind) ? 1 : FOLD_MAP_SCALE;
    const options = { uniforms: [mapScale], size: scaleSize(size, mapScale), isInterpolated: true };
    const runShader = (source, inputs) => renderer.runShader(source, inputs, options);
    const depth = runShader(DEPTH_SHADER, [blurredPlanes, flow]);
    return renderer.readPixelMap(
        runShader(CREST_SHADER, [depth, renderer.blurImage(depth, mapScale * GRAIN_SIGMA), flow, mask]),
    );
}
