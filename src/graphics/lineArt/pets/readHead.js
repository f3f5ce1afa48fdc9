import { createSampler, readPatch, renderAlignedImage } from '../featureKit/patch';

const PATCH_SIZE = 200;
/** The blurs for edges, for colors and for the surroundings of a crease. */
const SIGMAS = [0.6, 1.2, 3];

const EVIDENCE_SHADER = `
uniform shader colors;
uniform shader surround;
uniform shader boundaries;

const float3 EDGE_WEIGHTS = float3(4.0, 9.0, 9.0);

half4 main(float2 position) {
    float3 dx = colors.eval(position + float2(1.0, 0.0)).rgb - colors.eval(position - float2(1.0, 0.0)).rgb;
    float3 dy = colors.eval(position + float2(0.0, 1.0)).rgb - colors.eval(position - float2(0.0, 1.0)).rgb;
    float3 evidence = float3(
        12.0 * max(0.0, surround.eval(position).r - colors.eval(position).r),
        length(EDGE_WEIGHTS * sqrt(dx * dx + dy * dy)),
        5.0 * max(0.0, boundaries.eval(position).r - 0.06)
    );
    // One strong stretch must not stand in for the rest of an outline.
    return half4(evidence / (1.0 + evidence), 1.0);
}`;

/**
 * Reads the photo around a pet's head, and returns functions of a position in its space. Besides the colors, these are:
 * - `getCrease`, `getContrast` and `getBoundary`: 0-1 for a dark line, a change of color and the model's boundaries
 * - `getOutline`: the sum of the last two
 */
export function readHead(renderer, picture, space) {
    const { image, getLightness } = readPatch(renderer, picture, space, PATCH_SIZE);
    const [sharpImage, softImage, surroundImage] = SIGMAS.map((sigma) => renderer.blurImage(image, sigma));
    const boundaryImage = renderAlignedImage(renderer, picture.boundaries, picture, space, PATCH_SIZE);
    const evidenceMap = renderer.readPixelMap(
        renderer.runShader(EVIDENCE_SHADER, [sharpImage, surroundImage, boundaryImage]),
    );
    const colorMap = renderer.readPixelMap(softImage);
    const [getCrease, getContrast, getBoundary] = [0, 1, 2].map((channel) => createSampler(evidenceMap, channel));
    const [getRedness, getYellowness] = [1, 2].map((channel) => createSampler(colorMap, channel));
    return {
        getLightness,
        getRedness,
        getYellowness,
        // Brown fur is as red as a tongue, but more yellow.
        getPinkness: (x, y) => getRedness(x, y) - getYellowness(x, y),
        getCrease,
        getContrast,
        getBoundary,
        getOutline: (x, y) => getContrast(x, y) + getBoundary(x, y),
    };
}

export const samplePoints = (points, getValue) => points.map(({ x, y }) => getValue(x, y));

/** Returns the mean of `getValue(x, y)` over `points`. */
export function sampleMean(points, getValue) {
    let sum = 0;
    for (let index = 0; index < points.length; index += 1) {
        sum += getValue(points[index].x, points[index].y);
    }
    return sum / points.length;
}
