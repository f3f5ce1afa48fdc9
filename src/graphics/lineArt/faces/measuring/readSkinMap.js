import { createRange, getMedian, getRamp } from '../../../../utilities/math/series';
import { createLevelTable, createSampler, PATCH_AREA, renderAlignedImage } from '../../featureKit/patch';
import { getRayPoint } from '../../featureKit/rays';
import { selectPoints } from '../landmarks';

const COLOR_COUNT = 10;
/** Weights of lightness, redness and yellowness in a color distance. Light varies over a face much more than hue. */
const CHANNEL_WEIGHTS = [5, 16, 20];
/**
 * Color distances: from the median cheek to other cheek skin, from that to the rest of the skin, and on to non-skin.
 */
const MAX_CHEEK_DISTANCE = 1.5;
const MAX_SKIN_DISTANCE = 0.8;
const MIN_OTHER_DISTANCE = 0.55;
/** Hair and headwear are sampled beyond the rim of the mesh above the ears, at these multiples of its radius. */
const HAIR_RADIUS_FACTORS = [1.25, 1.55];
const BLUR_SIGMA = 1.8;
const MIN_SKIN_LIKELIHOOD = 0.4;
/** A ridge rises from the noise in the model's boundaries to a certain boundary. */
const RIDGE_LEVELS = createLevelTable((boundary) => getRamp(boundary, 0.15, 0.5));
/** Pixels that are this many times as rough as the cheeks are surely skin, and surely not. */
const ROUGHNESS_RAMP = [1.5, 3];

// Red: the likelihood of skin, by the nearest skin color and the nearest other color.
// Green: roughness, the fine contrast that hair and fabric have and skin lacks, even in shadow.
// Blue: the subject's mask.
const SKIN_SHADER = `
uniform shader colors;
uniform shader blurredColors;
uniform shader mask;
uniform float tapDistance;
uniform float3 skinColors[${COLOR_COUNT}];
uniform float3 otherColors[${COLOR_COUNT}];
const float COLOR_NOISE = 0.1;
float getContrast(float2 position) {
    return abs(colors.eval(position).r - blurredColors.eval(position).r);
}
half4 main(float2 position) {
    float3 color = blurredColors.eval(position).rgb * float3(${CHANNEL_WEIGHTS});
    // With these upper bounds, a color that is far from both lists is not skin.
    float skinDistance = 9.0;
    float otherDistance = 1.0;
    for (int index = 0; index < ${COLOR_COUNT}; index++) {
        skinDistance = min(skinDistance, distance(color, skinColors[index]));
        otherDistance = min(otherDistance, distance(color, otherColors[index]));
    }
    float skin = (otherDistance + COLOR_NOISE) / (otherDistance + skinDistance + 2.0 * COLOR_NOISE);
    float2 tap = float2(tapDistance, 0.0);
    float roughness = getContrast(position + tap) + getContrast(position - tap)
        + getContrast(position + tap.yx) + getContrast(position - tap.yx);
    return half4(skin, 0.02 + 4.5 * roughness, mask.eval(position).r, 1.0);
}`;

function isNearAny(color, colors, maxDistance) {
    return colors.some(
        (other) => Math.hypot(color[0] - other[0], color[1] - other[1], color[2] - other[2]) < maxDistance,
    );
}

const weighColor = (color) => color.map((value, channel) => value * CHANNEL_WEIGHTS[channel]);

/** Returns the values of COLOR_COUNT of `colors`, evenly spread from the darkest to the lightest. */
function spreadColors(colors) {
    const sorted = [...colors].sort((first, second) => first[0] - second[0]);
    return createRange(0, 1, 1 / (COLOR_COUNT - 1)).flatMap((share) => sorted[Math.round(share * (sorted.length - 1))]);
}

/** Each half of the face has its own light. Hair may cover its edge, so only colors close to its cheek's count. */
function sampleSkinColors(side, { landmarks, patch }) {
    const sampleNear = (indexes, colors, maxDistance) =>
        indexes
            .map((index) => weighColor(patch.getColor(landmarks[index])))
            .filter((color) => isNearAny(color, colors, maxDistance));
    const median = weighColor(patch.getMedianColor(selectPoints(landmarks, side.cheek)));
    const cheekColors = [median, ...sampleNear(side.cheek, [median], MAX_CHEEK_DISTANCE)];
    return [...cheekColors, ...sampleNear(side.skinEdge, cheekColors, MAX_SKIN_DISTANCE)];
}

function sampleOtherColors(skinColors, { landmarks, patch, visibleSides }) {
    const colors = visibleSides
        .flatMap(({ meridians: [rim], tragus }) => selectPoints(landmarks, rim.slice(1, rim.indexOf(tragus))))
        .flatMap((point) => HAIR_RADIUS_FACTORS.map((factor) => weighColor(patch.getColor(getRayPoint(point, factor)))))
        .filter((color) => !isNearAny(color, skinColors, MIN_OTHER_DISTANCE));
    return colors.length > 0 ? colors : [[0, 0, 0]];
}

/** Returns the results of the SKIN_SHADER and the model's boundaries, both aligned with the face. */
function renderMaps(renderer, picture, face) {
    const { space, patch, visibleSides } = face;
    const skinColors = visibleSides.flatMap((side) => sampleSkinColors(side, face));
    const colorValues = [skinColors, sampleOtherColors(skinColors, face)].flatMap(spreadColors);

    const pixelSize = Math.round(patch.image.width() / 2);
    const size = { width: pixelSize, height: pixelSize };
    const alignImage = (image) => renderAlignedImage(renderer, image, picture, space, pixelSize);
    const sigma = (BLUR_SIGMA * pixelSize) / PATCH_AREA.size;
    const mask = picture.mask
        ? alignImage(picture.mask)
        : renderer.renderImage(size, (canvas) => canvas.clear(renderer.skia.Skia.Color('white')));
    const inputs = [patch.image, renderer.blurImage(patch.image, sigma), mask];
    const uniforms = [(2 * sigma) / 3, ...colorValues];
    return [renderer.runShader(SKIN_SHADER, inputs, { uniforms, size }), alignImage(picture.boundaries)];
}

/** Returns samplers (0-1) in face space. The likelihood of skin comes from a color model of this face alone. */
export function readSkinMap(renderer, picture, face) {
    const [pixelMap, boundaryMap] = renderMaps(renderer, picture, face).map(renderer.readPixelMap);
    const [getSkin, getContrast, getSubjectMask] = [0, 1, 2].map((channel) => createSampler(pixelMap, channel));
    const cheekPoints = face.visibleSides.flatMap(({ cheek }) => selectPoints(face.landmarks, cheek));
    const cheekContrast = getMedian(cheekPoints.map(({ x, y }) => getContrast(x, y)));
    const roughnessLevels = createLevelTable((contrast) =>
        getRamp(contrast / cheekContrast, ROUGHNESS_RAMP[0], ROUGHNESS_RAMP[1]),
    );
    // The mask says nothing about a bystander who is not part of the subject.
    const getMask = getSubjectMask(0, 0) > 0.5 ? getSubjectMask : () => 1;
    return {
        getSkin,
        getMask,
        getBoundary: createSampler(boundaryMap, 0),
        getRidge: createSampler(boundaryMap, 0, RIDGE_LEVELS),
        getRoughness: createSampler(pixelMap, 1, roughnessLevels),
        isSkin: (x, y) => getSkin(x, y) >= MIN_SKIN_LIKELIHOOD,
        isBackground: (x, y) => getMask(x, y) < 0.5,
    };
}
