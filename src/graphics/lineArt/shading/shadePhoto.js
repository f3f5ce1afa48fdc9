// The gray shows form and not color: a pixel is shaded for being darker than similar pixels nearby,
// so dark skin and black fur stay as light to color over as pale ones.
import { getBounds } from '../../drawing/curves';
import { getRasterSize } from '../../page/pageSize';
import { getImageSize, scaleSize } from '../pixels/renderer';

const MAX_LONG_EDGE = 720;
/** The base tone is smooth, so it is computed at this scale. */
const BASE_SCALE = 0.5;
const HISTOGRAM_LONG_EDGE = 64;
// As shares of the long edge.
const SOFTENING_SIGMA = 0.0018;
const BASE_RADIUS = 0.09;
const FADE_LENGTH = 0.12;

// The shares of the shaded area that get the darkest gray, and any gray.
const DARKEST_SHARE = 0.015;
const SHADED_SHARE = 0.68;
const DARKEST_GRAY = 0.5;
/** Keeps the noise of a flat image from being stretched into shading, in 8-bit levels of relief. */
const MIN_RELIEF_RANGE = 24;
const [RELIEF_CHANNEL, MASK_CHANNEL, BASE_CHANNEL] = [0, 1, 2];

/** Red is logarithmic lightness, in which a shadow is as deep on a dark surface as on a pale one. Green is the mask. */
const TONE_SHADER = `
uniform shader photo;
uniform shader mask;
uniform float hasBackground;

half4 main(float2 point) {
    float lightness = dot(photo.eval(point).rgb, float3(0.4, 0.5, 0.1));
    return half4(log(1 + 24 * lightness) / log(25.0), max(hasBackground, mask.eval(point).r), 0, 1);
}`;

/** The mean of the similar tones in a disk, sampled along a golden-angle spiral. */
const BASE_SHADER = `
uniform shader tones;
uniform float radius;
const int SAMPLE_COUNT = 24;
const float GOLDEN_ANGLE = 2.39996;
const float SIMILAR_TONE_RANGE = 0.25;

half4 main(float2 point) {
    float tone = tones.eval(point).r;
    float2 total = float2(tone, 1);
    for (int index = 1; index <= SAMPLE_COUNT; index++) {
        float angle = GOLDEN_ANGLE * float(index);
        float reach = radius * sqrt(float(index) / float(SAMPLE_COUNT));
        float2 neighbor = tones.eval(point + reach * float2(cos(angle), sin(angle))).rg;
        float difference = (neighbor.r - tone) / SIMILAR_TONE_RANGE;
        total += neighbor.g * exp(-difference * difference) * float2(neighbor.r, 1);
    }
    return half4(total.x / total.y, 0, 0, 1);
}`;

/** Red is the relief: the tone without its base. Green is the mask, and blue is the base. */
const RELIEF_SHADER = `
uniform shader tones;
uniform shader bases;

half4 main(float2 point) {
    float2 tone = tones.eval(point).rg;
    float base = bases.eval(point).r;
    return half4(0.5 + 1.5 * (tone.r - base), tone.g, base, 1);
}`;

const GRAY_SHADER = `
uniform shader relief;
// Its mask fades the gray where a completed outline leaves the real one.
uniform shader blurredRelief;
uniform float darkestRelief;
uniform float whiteRelief;
uniform float whiteBase;
// The gray fades out over fadeLength toward these left, top, right and bottom positions.
uniform float4 fadeEnds;
uniform float fadeLength;
// A light wash over dark surfaces keeps hair darker than a face.
const float WASH_DEPTH = 0.25;
const float WASH_TONE_RANGE = 0.4;

half4 main(float2 point) {
    float3 pixel = relief.eval(point).rgb;
    float depth = (whiteRelief - pixel.r) / (whiteRelief - darkestRelief);
    float wash = WASH_DEPTH * saturate((whiteBase - pixel.b) / WASH_TONE_RANGE);
    float2 margins = min(point - fadeEnds.xy, fadeEnds.zw - point);
    float opacity = smoothstep(0, fadeLength, min(margins.x, margins.y));
    float shade = saturate(mix(depth, 1, wash)) * smoothstep(0.1, 0.6, blurredRelief.eval(point).g);
    return half4(half3(mix(1, ${DARKEST_GRAY}, opacity * shade)), 1);
}`;

/** Returns the levels of `channel` below which `shares` of the masked pixels lie. */
function findPercentiles({ data }, channel, shares) {
    const levels = [];
    for (let offset = 0; offset < data.length; offset += 4) {
        if (data[offset + MASK_CHANNEL] === 255) {
            levels.push(data[offset + channel]);
        }
    }
    const sortedLevels = Uint8Array.from(levels).sort();
    return shares.map((share) => sortedLevels[Math.floor(share * levels.length)] ?? 0);
}

/** The gray fades toward each side beyond which the silhouette is completed. Other sides get an end far outside. */
function listFadeEnds(picture, { width, height }) {
    const { left, top, right, bottom } = getBounds(picture.silhouette?.flat() ?? []);
    const overhangs = [-left, -top, right - picture.width, bottom - picture.height];
    const margins = overhangs.map((overhang) => (overhang > 1 ? 0 : MAX_LONG_EDGE));
    return [-margins[0], -margins[1], width + margins[2], height + margins[3]];
}

/** Returns the image of the `grays` of a traced `picture`, and its `rect`. */
export function shadePhoto(picture, renderer) {
    const { image, mask, hasBackground } = picture;
    const imageSize = getImageSize(image);
    const longEdge = Math.min(MAX_LONG_EDGE, Math.max(imageSize.width, imageSize.height));
    const size = getRasterSize(imageSize, longEdge);

    const toneOptions = { size, uniforms: [hasBackground ? 1 : 0], isInterpolated: true };
    const sharpTones = renderer.runShader(TONE_SHADER, [image, mask ?? image], toneOptions);
    const tones = renderer.blurImage(sharpTones, SOFTENING_SIGMA * longEdge);
    const baseOptions = { size: scaleSize(size, BASE_SCALE), uniforms: [BASE_RADIUS * BASE_SCALE * longEdge] };
    const bases = renderer.blurImage(renderer.runShader(BASE_SHADER, [tones], baseOptions), 1);
    const relief = renderer.runShader(RELIEF_SHADER, [tones, bases], { isInterpolated: true });

    const reliefMap = renderer.readPixelMap(renderer.resizeImage(relief, getRasterSize(size, HISTOGRAM_LONG_EDGE)));
    const [darkest, white] = findPercentiles(reliefMap, RELIEF_CHANNEL, [DARKEST_SHARE, SHADED_SHARE]);
    const [whiteBase] = findPercentiles(reliefMap, BASE_CHANNEL, [SHADED_SHARE]);
    const levels = [Math.min(darkest, white - MIN_RELIEF_RANGE), white, whiteBase].map((level) => level / 255);
    const uniforms = [...levels, ...listFadeEnds(picture, size), FADE_LENGTH * longEdge];
    const grays = renderer.runShader(GRAY_SHADER, [relief, renderer.blurImage(relief, 0.012 * longEdge)], { uniforms });
    return { grays, rect: { x: 0, y: 0, width: picture.width, height: picture.height } };
}
