// The evidence for a part of a pet's face is about the log-odds that the part is at a position.
// An evidence map is `{ view, valuesByPart }`, with one value per cell of the view.
import { createViewMapper } from '../../photo/layers';

/** The model gives a value at the first pixel and after each step of this many pixels. */
export const CELL_SIZE = 8;
/** The size of a face, in pixels, at which the model finds its parts best. */
export const MODEL_FACE_SIZE = 40;
const MIN_PEAK_EVIDENCE = -5;

const countColumns = (view) => Math.ceil(view.size.width / CELL_SIZE);

export async function measureEvidence(runner, layer, view) {
    return { view, valuesByPart: await runner.runModel('petPartDetector', [runner.readLayer(layer, view)]) };
}

/** The mean evidence of a view and its mirror image, which is less noisy. The view's last column starts a cell. */
export async function measureMirroredEvidence(runner, layer, view) {
    const mirroredRect = { ...view.rect, x: view.rect.x + view.rect.width, width: -view.rect.width };
    const direct = await measureEvidence(runner, layer, view);
    const mirrored = await measureEvidence(runner, layer, { ...view, rect: mirroredRect });
    const columnCount = countColumns(view);
    const mirrorIndex = (index) => index + columnCount - 1 - 2 * (index % columnCount);
    const entries = Object.entries(direct.valuesByPart).map(([partName, values]) => [
        partName,
        values.map((value, index) => (value + mirrored.valuesByPart[partName][mirrorIndex(index)]) / 2),
    ]);
    return { view, valuesByPart: Object.fromEntries(entries) };
}

/** Returns where the parabola through three evenly spaced values peaks, relative to the middle one. */
const interpolatePeak = (before, value, after) => (0.5 * (after - before)) / (2 * value - before - after);

/** Returns `{ x, y, evidence, cellIndex }` of each local maximum of one part's evidence, strongest first. */
export function findPeaks({ view, valuesByPart }, partName) {
    const values = valuesByPart[partName];
    const { mapPoint } = createViewMapper(view);
    const columnCount = countColumns(view);
    const neighborOffsets = [1, columnCount - 1, columnCount, columnCount + 1];
    const isMaximum = (index) =>
        neighborOffsets.every(
            (offset) => values[index] > values[index - offset] && values[index] >= values[index + offset],
        );

    const peaks = [];
    for (let index = columnCount + 1; index < values.length - columnCount - 1; index += 1) {
        const evidence = values[index];
        if (evidence > MIN_PEAK_EVIDENCE && isMaximum(index)) {
            const column = (index % columnCount) + interpolatePeak(values[index - 1], evidence, values[index + 1]);
            const row =
                Math.floor(index / columnCount) +
                interpolatePeak(values[index - columnCount], evidence, values[index + columnCount]);
            peaks.push({ ...mapPoint(column * CELL_SIZE + 0.5, row * CELL_SIZE + 0.5), evidence, cellIndex: index });
        }
    }
    return peaks.sort((first, second) => second.evidence - first.evidence);
}
