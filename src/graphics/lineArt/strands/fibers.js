import { TEXTURE_SCALE } from '../pixels/measureTexture';

const NO_FIBERS = { x: 0, y: 1, coherence: 0, amplitude: 0 };

/** Reads the texture map: the fibers' unit vector, how well they agree on it (0-1) and their contrast (0-1). */
export function sampleFibers({ width, height, data }, point) {
    const column = Math.floor(point.x * TEXTURE_SCALE);
    const row = Math.floor(point.y * TEXTURE_SCALE);
    if (column < 0 || row < 0 || column >= width || row >= height) {
        return NO_FIBERS;
    }
    const offset = 4 * (row * width + column);
    const cosine = data[offset] / 128 - 1;
    const sine = data[offset + 1] / 128 - 1;
    const amplitude = data[offset + 2] / 255;
    const angle = Math.atan2(sine, cosine) / 2;
    const coherence = Math.sqrt(cosine * cosine + sine * sine) / (0.15 + amplitude);
    return { x: -Math.sin(angle), y: Math.cos(angle), coherence, amplitude };
}

/**
 * Positive where an edge along the unit vector `direction` is hard, and about 0 or less where fur or leaves fray it.
 */
export function measureCrispness(textureMap, point, direction) {
    const { x, y, coherence } = sampleFibers(textureMap, point);
    const alignment = x * direction.x + y * direction.y;
    return coherence * (2 * alignment * alignment - 1);
}
