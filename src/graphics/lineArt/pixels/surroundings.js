import { getImageSize, scaleSize } from './renderer';

/** Surroundings change slowly, so they are measured at this share of the detail size. Lengths here are in those pixels. */
export const SURROUNDINGS_SCALE = 1 / 4;
const MEAN_SIGMA = 3;
const CROWDING_SIGMA = 14;
/** Removes the pattern that a small number of rays leaves. */
const RAY_BLUR_SIGMA = 1;

// The mean of a square root is close to a median: a field of fur raises it, and a single line does not.
const GRAIN_SHADER = `
uniform shader center;
uniform shader surround;

half4 main(float2 position) {
    float lightness = surround.eval(position).r;
    return half4(lightness, sqrt(8.0 * abs(center.eval(position).r - lightness)), 0.0, 1.0);
}`;

// Grain is read on a ring, so that an eye does not count as its own clutter.
const RING_SHADER = `
uniform shader samples;
uniform shader means;

const float RING_RADIUS = 7.5;
// How far the rim and the grain move from their lowest ray toward the mean of all rays.
const float RIM_MEAN_SHARE = 0.15;
const float GRAIN_MEAN_SHARE = 0.6;

half4 main(float2 position) {
    float2 lowest = float2(1.0);
    float2 mean = float2(0.0);
    float2 ray = float2(RING_RADIUS, 0.0);
    for (int rayIndex = 0; rayIndex < 10; rayIndex++) {
        float lightest = max(samples.eval(position + 0.45 * ray).r, samples.eval(position + 1.75 * ray).r);
        float2 reading = float2(max(lightest, samples.eval(position + ray).r), means.eval(position + ray).g);
        lowest = min(lowest, reading);
        mean += 0.1 * reading;
        // A tenth of a turn.
        ray = 0.809 * ray + 0.588 * float2(-ray.y, ray.x);
    }
    float2 ring = mix(lowest, mean, float2(RIM_MEAN_SHARE, GRAIN_MEAN_SHARE));
    float rim = sqrt(ring.x * means.eval(position).r);
    float depth = (rim - samples.eval(position).r) / (0.1 + rim);
    return half4(rim, ring.y, smoothstep(0.08, 0.32, depth), 1.0);
}`;

const COMBINE_SHADER = `
uniform shader narrow;
uniform shader wide;

half4 main(float2 position) {
    return half4(narrow.eval(position).rg, wide.eval(position).b, 1.0);
}`;

/**
 * Returns what lies around each pixel. Red is the rim: the lightness that is reached in every direction, which is high
 * around a pupil and low along a crease. Green is the square root of the grain. Blue is the density of dark spots.
 */
export function measureSurroundings(renderer, { center, surround }) {
    const size = scaleSize(getImageSize(center), SURROUNDINGS_SCALE);
    const samples = renderer.runShader(GRAIN_SHADER, [center, surround], { size });
    const rings = renderer.runShader(RING_SHADER, [samples, renderer.blurImage(samples, MEAN_SIGMA)]);
    return renderer.runShader(COMBINE_SHADER, [
        renderer.blurImage(rings, RAY_BLUR_SIGMA),
        renderer.blurImage(rings, CROWDING_SIGMA),
    ]);
}
