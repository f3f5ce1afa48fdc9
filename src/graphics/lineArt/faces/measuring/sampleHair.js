import { FOREHEAD_TOP } from '../landmarks';

const GRADIENT_TAP_DISTANCE = 0.7;
/** Keeps the faint texture of smooth fabric from counting as strands. */
const NOISE_ENERGY = 0.0015;

/** Hair is never much bluer or greener than gray, which is 0.4. A hat can be. */
const MIN_CHROMA = 0.35;
/** Hair is this much darker than the skin, unless it is blond or gray. */
const MIN_DARKNESS = 0.1;
/** The least difference in one channel that tells blond or gray hair from the skin. */
const COLOR_MARGIN = 0.04;
/** From the front, gray hair starts at least this far above the mesh, and a gray hat sits lower. */
const MIN_GRAY_HAIR_HEIGHT = 8;

/** Returns the `angle`, `energy` and `coherence` of the structure tensor over a grid of `offsets` from `center`. */
export function measureTensor(center, offsets, { getLightness }) {
    let [xx, xy, yy] = [0, 0, 0];
    for (let index = 0; index < offsets.length ** 2; index += 1) {
        const x = center.x + offsets[index % offsets.length];
        const y = center.y + offsets[(index / offsets.length) | 0];
        const gradientX = getLightness(x + GRADIENT_TAP_DISTANCE, y) - getLightness(x - GRADIENT_TAP_DISTANCE, y);
        const gradientY = getLightness(x, y + GRADIENT_TAP_DISTANCE) - getLightness(x, y - GRADIENT_TAP_DISTANCE);
        // Weighing by the gradient's length, not its square, keeps one highlight from deciding.
        const divisor = Math.sqrt(gradientX * gradientX + gradientY * gradientY) * offsets.length ** 2 || 1;
        xx += (gradientX * gradientX) / divisor;
        xy += (gradientX * gradientY) / divisor;
        yy += (gradientY * gradientY) / divisor;
    }
    const coherence = Math.hypot(xx - yy, 2 * xy) / (xx + yy + NOISE_ENERGY);
    return { angle: Math.atan2(2 * xy, xx - yy) / 2, energy: xx + yy, coherence };
}

/** Returns how much darker than the skin the hair at `point` is, or 0 if the color there is not that of hair. */
export function measureHairDarkness(point, { landmarks, patch, skinMap, skinColor, youth, profileDirection }) {
    const [lightness, redness, yellowness] = patch.getColor(point);
    if (skinMap.isBackground(point.x, point.y) || Math.min(redness, (redness + yellowness) / 2) < MIN_CHROMA) {
        return 0;
    }
    const [skinLightness, skinRedness, skinYellowness] = skinColor;
    const darkness = skinLightness - lightness;
    if (darkness > (yellowness > skinYellowness ? COLOR_MARGIN : MIN_DARKNESS)) {
        return darkness;
    }
    const isGrayHair =
        youth === 0 &&
        redness < skinRedness - COLOR_MARGIN &&
        darkness > -COLOR_MARGIN &&
        point.y < (profileDirection ? 0 : landmarks[FOREHEAD_TOP].y) - MIN_GRAY_HAIR_HEIGHT;
    return isGrayHair ? MIN_DARKNESS : 0;
}
