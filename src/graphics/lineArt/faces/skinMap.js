import { createRange, getQuantile } from '../../../utilities/math/series';
import { createSampler, PATCH_AREA, renderAlignedImage } from '../featureKit/patch';
import { getRayPoint } from '../featureKit/rays';
import { selectPoints, SIDES } from './landmarks';

const COLOR_COUNT = 10;
/** Weights of lightness, redness and yellowness in a color distance. Light varies over a face much more than hue. */
const WEIGHTS = [5, 16, 20];
/** Color distances: from the median cheek to other cheek skin, from that to the rest of the skin, and on to non-skin. */
const MAX_CHEEK_DISTANCE = 1.5;
const MAX_SKIN_DISTANCE = 0.8;
const MIN_OTHER_DISTANCE = 0.55;
/** Hair and headwear are sampled at these multiples of the mesh's radius. */
const HAIR_REACHES = [1.25, 1.55];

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
float getContrast(float2 position) {
    return abs(colors.eval(position).r - blurredColors.eval(position).r);
}
half4 main(float2 position) {
    float3 color = blurredColors.eval(position).rgb * float3(${WEIGHTS});
    float skinDistance = 9.0;
    float otherDistance = 1.0;
    for (int index = 0; index < ${COLOR_COUNT}; index++) {
        skinDistance = min(skinDistance, distance(color, skinColors[index]));
        otherDistance = min(otherDistance, distance(color, otherColors[index]));
    }
    float2 tap = float2(tapDistance, 0.0);
    float roughness = getContrast(position + tap) + getContrast(position - tap)
        + getContrast(position + tap.yx) + getContrast(position - tap.yx);
    float skin = (otherDistance + 0.1) / (otherDistance + skinDistance + 0.2);
    return half4(skin, 4.5 * roughness, mask.eval(position).r, 1.0);
}`;

function getNearestDistance(color, colors) {
    let minSquare = Infinity;
    for (let index = 0; index < colors.length; index += 1) {
        const other = colors[index];
        const square = (color[0] - other[0]) ** 2 + (color[1] - other[1]) ** 2 + (color[2] - other[2]) ** 2;
        minSquare = square < minSquare ? square : minSquare;
    }
    return Math.sqrt(minSquare);
}

const weighColor = (color) => color.map((value, channel) => value * WEIGHTS[channel]);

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
            .filter((color) => getNearestDistance(color, colors) < maxDistance);
    const median = weighColor(patch.getMedianColor(selectPoints(landmarks, side.cheek)));
    const cheekColors = [median, ...sampleNear(side.cheek, [median], MAX_CHEEK_DISTANCE)];
    const minRedness = Math.min(...cheekColors.map((color) => color[1]));
    const edgeColors = sampleNear(side.skinEdge, cheekColors, MAX_SKIN_DISTANCE);
    return [...cheekColors, ...edgeColors.filter((color) => color[1] > minRedness - 0.2)];
}

function sampleOtherColors(skinColors, { landmarks, patch }) {
    const colors = SIDES.flatMap(({ meridians }) => selectPoints(landmarks, meridians[0].slice(1, 8)))
        .flatMap((point) => HAIR_REACHES.map((reach) => weighColor(patch.getColor(getRayPoint(point, reach)))))
        .filter((color) => getNearestDistance(color, skinColors) > MIN_OTHER_DISTANCE);
    return colors.length > 0 ? colors : [[0, 0, 0]];
}

/** Rates each pixel of a face's patch with a skin model that is taken from that face alone. */
export function readSkinMap(renderer, picture, face) {
    const { space, landmarks, patch, visibleSides } = face;
    const skinColors = visibleSides.flatMap((side) => sampleSkinColors(side, face));
    const otherColors = sampleOtherColors(skinColors, face);

    const pixelSize = Math.round(patch.image.width() / 2);
    const size = { width: pixelSize, height: pixelSize };
    const density = pixelSize / PATCH_AREA.size;
    const mask = picture.mask
        ? renderAlignedImage(renderer, picture.mask, picture, space, pixelSize)
        : renderer.renderImage(size, (canvas) => canvas.clear(renderer.skia.Skia.Color('white')));
    const inputs = [patch.image, renderer.blurImage(patch.image, 1.8 * density), mask];
    const uniforms = [1.2 * density, ...spreadColors(skinColors), ...spreadColors(otherColors)];
    const pixelMap = renderer.readPixelMap(renderer.runShader(SKIN_SHADER, inputs, { uniforms, size }));

    const [getSkin, getRoughness, getMask] = [0, 1, 2].map((channel) => createSampler(pixelMap, channel));
    const cheekPoints = visibleSides.flatMap(({ cheek }) => selectPoints(landmarks, cheek));
    return {
        getSkin,
        getRoughness,
        // The mask says nothing about a bystander who is not part of the subject.
        getMask: getMask(0, 0) > 0.5 ? getMask : () => 1,
        skinRoughness: getQuantile(
            cheekPoints.map(({ x, y }) => getRoughness(x, y)),
            0.3,
        ),
    };
}
