import { sampleSalience } from '../lines/lineMap';

/** Lines are sampled once per this many boundary steps. */
const SAMPLE_SPACING = 3;
/** The square of the summed fine and coarse salience that gives a strength of 0.5. */
const HALF_STRENGTH_SQUARE = 1.2;

/** Returns the mean strength (0-1) of the lines that run along an arc. `stride` is the width of the corner map. */
export function measureArc({ corners }, stride, { fineMap, coarseMap }) {
    const fineScale = fineMap.width / (stride - 1);
    const coarseScale = coarseMap.width / (stride - 1);
    const lastIndex = corners.length - 1;
    let strengthSum = 0;
    let sampleCount = 0;
    for (let index = (lastIndex % SAMPLE_SPACING) >> 1; index <= lastIndex; index += SAMPLE_SPACING) {
        const before = corners[index > SAMPLE_SPACING ? index - SAMPLE_SPACING : 0];
        const after = corners[index + SAMPLE_SPACING < lastIndex ? index + SAMPLE_SPACING : lastIndex];
        const dx = (after % stride) - (before % stride);
        const dy = (after - before - dx) / stride;
        const length = Math.sqrt(dx * dx + dy * dy) || 1;
        const x = corners[index] % stride;
        const y = (corners[index] - x) / stride;
        const salience =
            sampleSalience(fineMap, x * fineScale, y * fineScale, dx / length, dy / length) +
            sampleSalience(coarseMap, x * coarseScale, y * coarseScale, dx / length, dy / length);
        strengthSum += (salience * salience) / (salience * salience + HALF_STRENGTH_SQUARE);
        sampleCount += 1;
    }
    return strengthSum / sampleCount;
}
