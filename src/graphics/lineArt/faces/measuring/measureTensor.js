const GRADIENT_TAP_DISTANCE = 0.7;
/** Keeps the faint texture of smooth fabric from counting as strands. */
const NOISE_ENERGY = 0.0015;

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
