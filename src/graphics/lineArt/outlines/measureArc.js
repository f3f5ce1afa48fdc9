/** Edges are sampled once per this many boundary steps. */
const SAMPLE_SPACING = 3;
/** The edge strengths that count as half a strong edge and as half a visible one. */
const STRONG_EDGE = 0.95;
const VISIBLE_EDGE = 0.23;
/** How much weaker an edge counts at the side of the picture than in its middle, where the subject usually is. */
const CENTER_FALLOFF = 0.12;

const mapBytes = (decodeByte) => Array.from({ length: 256 }, (_, byte) => decodeByte(byte));
const createStrengthTable = (halfStrength) =>
    mapBytes((byte) => byte ** 2 / (byte ** 2 + (halfStrength * (256 - byte)) ** 2));

// These decode the green and blue bytes that detectEdges writes.
const STRENGTHS = createStrengthTable(STRONG_EDGE);
const VISIBILITIES = createStrengthTable(VISIBLE_EDGE);
const NORMAL_Y = mapBytes((byte) => byte / 127.5 - 1);
const NORMAL_X = NORMAL_Y.map((y) => Math.sqrt(1 - y * y));

/**
 * Returns the shares (0-1) of an arc that lie on a strong edge and on a visible one, as `{ strength, visibility }`.
 * An edge counts as far as it runs the same way as the arc.
 */
export function measureArc({ corners }, { width, height, data }) {
    const stride = width + 1;
    const lastIndex = corners.length - 1;
    let strength = 0;
    let visibility = 0;
    let sampleCount = 0;
    let x = 0;
    let y = 0;
    for (let index = (lastIndex % SAMPLE_SPACING) >> 1; index <= lastIndex; index += SAMPLE_SPACING) {
        const before = corners[index > SAMPLE_SPACING ? index - SAMPLE_SPACING : 0];
        const after = corners[index + SAMPLE_SPACING < lastIndex ? index + SAMPLE_SPACING : lastIndex];
        const dx = (after % stride) - (before % stride);
        const dy = (after - before - dx) / stride;
        x = corners[index] % stride;
        y = (corners[index] - x) / stride;
        const offset = 4 * ((y < height ? y : height - 1) * width + (x < width ? x : width - 1));
        const cross = dx * NORMAL_Y[data[offset + 2]] - dy * NORMAL_X[data[offset + 2]];
        const alignment = Math.sqrt((cross * cross) / (dx * dx + dy * dy || 1));
        strength += alignment * STRENGTHS[data[offset + 1]];
        visibility += alignment * VISIBILITIES[data[offset + 1]];
        sampleCount += 1;
    }
    const offsetX = (2 * x) / width - 1;
    const offsetY = (2 * y) / height - 1;
    const falloff = 1 + CENTER_FALLOFF * (offsetX * offsetX + offsetY * offsetY);
    return { strength: strength / sampleCount / falloff, visibility: visibility / sampleCount };
}
