import { getImageSize, scaleSize } from './renderer';
import { DECODE_FLOW } from './shaderFunctions';

const BASE_DETAIL_SIGMA = 0.8;
const DETAIL_SIGMA_PER_BLUR_STEP = 0.1;
/** The neighborhood whose mean response tells one line on smooth skin from a field of fur. */
const CLUTTER_SIGMA = 14;
/** The closing runs at this share of the detail size. */
const CLOSING_SCALE = 1 / 4;
/** Dark features up to twice this wide, in pixels of the closing, can be accents. */
const CLOSING_RADIUS = 4;

// A difference of Gaussians across the flow: positive where a pixel is darker than its two sides.
const RESPONSE_SHADER = `
uniform shader fine;
uniform shader surround;
uniform shader flow;
uniform float sideDistance;
${DECODE_FLOW}

// The share of the response that needs both sides lighter. It favors creases over the dark side of an edge.
const float CREASE_SHARE = 0.3;

half4 main(float2 position) {
    float2 side = sideDistance * getNormal(flow.eval(position));
    float before = surround.eval(position - side).r;
    float after = surround.eval(position + side).r;
    float rim = mix(0.5 * (before + after), min(before, after), CREASE_SHARE);
    // Relative to the rim, so that a crease responds alike on dark and on light skin.
    float response = (rim - fine.eval(position).r) / (0.45 + rim);
    return half4(sqrt(saturate(2.0 * float2(response, -response))), 0.0, 1.0);
}`;

const FLOW_BLUR_SHADER = `
uniform shader responses;
uniform shader flow;
${DECODE_FLOW}

const float TAP_SPACING = 2.4;

half4 main(float2 position) {
    float4 localFlow = flow.eval(position);
    float2 normal = getNormal(localFlow);
    float2 tapStep = TAP_SPACING * float2(-normal.y, normal.x);
    float response = 0.0;
    for (int tap = -2; tap <= 2; tap++) {
        float2 roots = responses.eval(position + float(tap) * tapStep).rg;
        response += 0.2 * (roots.x * roots.x - roots.y * roots.y);
    }
    return half4(sqrt(max(response, 0.0)), getCoherence(localFlow), encodeNormal(normal), 1.0);
}`;

const DARKNESS_SHADER = `
uniform shader fine;
uniform shader wide;
uniform shader closed;
uniform shader clutter;

// The share of the depth that is measured from the local mean. It separates an eye from the shadow of its socket.
const float MEAN_SHARE = 0.6;

half4 main(float2 position) {
    float lightness = fine.eval(position).r;
    float rim = closed.eval(position).r;
    float reference = min(rim, mix(rim, wide.eval(position).r, MEAN_SHARE));
    float2 roots = clutter.eval(position).rg;
    return half4((reference - lightness) / (0.15 + reference), roots.x + roots.y, lightness, 1.0);
}`;

/** Returns `image` with its small dark features filled in. */
function closeImage(renderer, image) {
    const reduced = renderer.resizeImage(image, scaleSize(getImageSize(image), CLOSING_SCALE));
    return renderer.erodeImage(renderer.dilateImage(reduced, CLOSING_RADIUS), CLOSING_RADIUS);
}

/**
 * Returns two pixel maps. `ridgeMap` has the line response in red, coherence in green and the normal in blue.
 * `darknessMap` has the depth of small dark features in red, clutter in green and lightness in blue.
 */
export function detectDetails(renderer, planes, { flow }, blur) {
    const sigma = BASE_DETAIL_SIGMA + DETAIL_SIGMA_PER_BLUR_STEP * blur;
    const fine = renderer.blurImage(planes, sigma);
    const surround = renderer.blurImage(planes, 2 * sigma);
    const responses = renderer.runShader(RESPONSE_SHADER, [fine, surround, flow], { uniforms: [4 * sigma] });
    const darkness = renderer.runShader(DARKNESS_SHADER, [
        fine,
        renderer.blurImage(planes, 7),
        closeImage(renderer, surround),
        renderer.blurImage(responses, CLUTTER_SIGMA),
    ]);
    return {
        ridgeMap: renderer.readPixelMap(renderer.runShader(FLOW_BLUR_SHADER, [responses, flow])),
        darknessMap: renderer.readPixelMap(darkness),
    };
}
