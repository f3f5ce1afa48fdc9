import { createRange, getQuantile } from '../../../../utilities/math/series';
import { createSampler, PATCH_AREA, renderAlignedImage } from '../../featureKit/patch';
import { getRayPoint } from '../../featureKit/rays';
import { selectPoints, SIDES } from '../landmarks';

const COLOR_COUNT = 10;
/** Weights of lightness, redness and yellowness in a color distance. Light varies over a face much more than hue. */
const CHANNEL_WEIGHTS = [5, 16, 20];
/** Color distances: from the median cheek to other cheek skin, from that to the rest of the skin, and on to non-skin. */
const MAX_CHEEK_DISTANCE = 1.5;
const MAX_SKIN_DISTANCE = 0.8;
const MIN_OTHER_DISTANCE = 0.55;
/** Hair and headwear are sampled beyond the rim of the mesh above the ears, at these multiples of its radius. */
const UPPER_RIM = SIDES.flatMap(({ meridians: [rim], tragus }) => rim.slice(1, rim.indexOf(tragus)));
const HAIR_RADIUS_FACTORS = [1.25, 1.55];

const BLUR_SIGMA = 1.8;
const ROUGHNESS_TAP_DISTANCE = 1.2;
/** Below the median, because glasses or hair may cross a cheek. */
const SKIN_ROUGHNESS_QUANTILE = 0.3;
const MIN_SKIN_LIKELIHOOD = 0.4;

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
const float ROUGHNESS_GAIN = 4.5;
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
    float2 tap = float2(tapDistance, 0.0);
    float roughness = getContrast(position + tap) + getContrast(position - tap)
        + getContrast(position + tap.yx) + getContrast(position - tap.yx);
    float skin = (otherDistance + COLOR_NOISE) / (otherDistance + skinDistance + 2.0 * COLOR_NOISE);
    return half4(skin, ROUGHNESS_GAIN * roughness, mask.eval(position).r, 1.0);
}`;

function isNearAny(color, colors, maxDistance) {
    for (let index = 0; index < colors.length; index += 1) {
        const lightness = color[0] - colors[index][0];
        const redness = color[1] - colors[index][1];
        const yellowness = color[2] - colors[index][2];
        if (lightness * lightness + redness * redness + yellowness * yellowness < maxDistance * maxDistance) {
            return true;
        }
    }
    return false;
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

function sampleOtherColors(skinColors, { landmarks, patch }) {
    const colors = selectPoints(landmarks, UPPER_RIM)
        .flatMap((point) => HAIR_RADIUS_FACTORS.map((factor) => weighColor(patch.getColor(getRayPoint(point, factor)))))
        .filter((color) => !isNearAny(color, skinColors, MIN_OTHER_DISTANCE));
    return colors.length > 0 ? colors : [[0, 0, 0]];
}

function renderSkinImage(renderer, picture, face) {
    const { space, patch, visibleSides } = face;
    const skinColors = visibleSides.flatMap((side) => sampleSkinColors(side, face));
    const otherColors = sampleOtherColors(skinColors, face);

    const pixelSize = Math.round(patch.image.width() / 2);
    const size = { width: pixelSize, height: pixelSize };
    const density = pixelSize / PATCH_AREA.size;
    const mask = picture.mask
        ? renderAlignedImage(renderer, picture.mask, picture, space, pixelSize)
        : renderer.renderImage(size, (canvas) => canvas.clear(renderer.skia.Skia.Color('white')));
    const inputs = [patch.image, renderer.blurImage(patch.image, BLUR_SIGMA * density), mask];
    const uniforms = [ROUGHNESS_TAP_DISTANCE * density, ...spreadColors(skinColors), ...spreadColors(otherColors)];
    return renderer.runShader(SKIN_SHADER, inputs, { uniforms, size });
}

/** Rates each pixel of a face's patch with a skin model that is taken from that face alone. */
export function readSkinMap(renderer, picture, face) {
    const pixelMap = renderer.readPixelMap(renderSkinImage(renderer, picture, face));
    const [getSkin, getRoughness, getSubjectMask] = [0, 1, 2].map((channel) => createSampler(pixelMap, channel));
    // The mask says nothing about a bystander who is not part of the subject.
    const getMask = getSubjectMask(0, 0) > 0.5 ? getSubjectMask : () => 1;
    const cheekRoughnesses = face.visibleSides
        .flatMap(({ cheek }) => selectPoints(face.landmarks, cheek))
        .map(({ x, y }) => getRoughness(x, y));
    return {
        getSkin,
        getRoughness,
        getMask,
        isSkin: (x, y) => getSkin(x, y) >= MIN_SKIN_LIKELIHOOD,
        isBackground: (x, y) => getMask(x, y) < 0.5,
        skinRoughness: getQuantile(cheekRoughnesses, SKIN_ROUGHNESS_QUANTILE),
    };
}
