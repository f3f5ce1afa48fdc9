import { clamp } from '../../utilities/clamp';

/** The chroma difference, in bytes, of two plainly different materials. */
const DISTINCT_CHROMA = 30;
const LIGHTNESS_WEIGHT = 3;

/** Returns the `{ lightness, redness, yellowness }` of a pixel of the plane map. */
export function readColor({ data }, pixel) {
    return { lightness: data[4 * pixel], redness: data[4 * pixel + 1] - 128, yellowness: data[4 * pixel + 2] - 128 };
}

/** Returns how much two colors differ in chroma beyond what a shadow would explain. */
function compareChroma(first, second) {
    const lighter = first.lightness > second.lightness ? first : second;
    const darker = lighter === first ? second : first;
    const darkening = (lighter.lightness - darker.lightness) / 255;
    // A shadow keeps the hue, and changes the saturation by a factor that grows with its depth.
    const projection =
        (lighter.redness * darker.redness + lighter.yellowness * darker.yellowness) /
        (lighter.redness * lighter.redness + lighter.yellowness * lighter.yellowness + 1);
    const factor = clamp(projection, 0.9 - 1.5 * darkening, 1.1 + darkening);
    const redness = darker.redness - factor * lighter.redness;
    const yellowness = darker.yellowness - factor * lighter.yellowness;
    return Math.sqrt(redness * redness + yellowness * yellowness) / DISTINCT_CHROMA;
}

/** Returns how much two colors differ: about 1 for plainly different materials. */
export function compareMaterials(first, second) {
    const darkening = (first.lightness - second.lightness) / 255;
    return compareChroma(first, second) + LIGHTNESS_WEIGHT * darkening * darkening;
}
