import { DECODE_FLOW, ENCODE_LINE } from '../pixels/shaderFunctions';

const CREST_SHADER = `
uniform shader gradient;
uniform shader surround;
uniform shader flow;
uniform shader boundaries;
uniform float2 size;
${DECODE_FLOW}
${ENCODE_LINE}

const float TAP_DISTANCE = 1.2;
// The gradient of a perfectly smooth surface. Lower values bring out fainter edges.
const float NOISE_GRADIENT = 0.03;

half4 main(float2 position) {
    // A strong edge keeps its own direction up to a corner. A faint one needs its neighbors'.
    float4 center = gradient.eval(position);
    float own = center.b * center.b;
    float4 localFlow = flow.eval(position) + 3.0 * own * float4(center.rg - 0.5, 1.0, 0.0);
    float2 normal = getNormal(localFlow);
    float2 toSide = TAP_DISTANCE * normal;
    float3 profile = float3(gradient.eval(position - toSide).b, center.b, gradient.eval(position + toSide).b);
    float grain = surround.eval(position).b;
    float contrast = getCoherence(localFlow) * own / (NOISE_GRADIENT + grain * grain + 0.5 * own);
    // The model is blind along the picture's edge.
    float2 margins = min(position, size - position);
    float boundary = min(margins.x, margins.y) < 20.0 ? 1.0 : boundaries.eval(position).r;
    return encodeLine(contrast * mix(0.28, 0.82, boundary), normal, profile, TAP_DISTANCE);
}`;

/** Returns the line map of the photo's own edges, which are exact but also follow every pattern and shadow. */
export function detectEdges({ picture, gradient, surround, flow, size }, renderer) {
    const options = { uniforms: [size.width, size.height], isInterpolated: true };
    const inputs = [gradient, surround, flow, picture.boundaries];
    return renderer.readPixelMap(renderer.runShader(CREST_SHADER, inputs, options));
}
