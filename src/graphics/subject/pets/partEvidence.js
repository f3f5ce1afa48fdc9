// The evidence for a part of an animal's face is about the log-odds that the part is at a position.
// An evidence map is `{ view, valuesByPart }`, with one value per cell of the view.
import { clamp } from '../../../utilities/clamp';
import { createViewMapper } from '../../photo/layers';
import { getCenter } from '../../photo/rects';

/** The model gives a value at the first pixel and after each step of this many pixels. */
export const CELL_SIZE = 8;
/** The size of a face, in pixels, at which the model finds its parts best. */
export const MODEL_FACE_SIZE = 44;
const MIN_PEAK_EVIDENCE = -5;

const countCells = (length) => Math.ceil(length / CELL_SIZE);

export async function measureEvidence(runner, layer, view) {
    return { view, valuesByPart: await runner.runModel('petPartDetector', [runner.readLayer(layer, view)]) };
}

/** Measures the mirror image of `view`, in which the model makes other errors. The view's last column starts a cell. */
export async function measureMirroredEvidence(runner, layer, view) {
    const mirroredRect = { ...view.rect, x: view.rect.x + view.rect.width, width: -view.rect.width };
    const { valuesByPart } = await measureEvidence(runner, layer, { ...view, rect: mirroredRect });
    const columnCount = countCells(view.size.width);
    for (const values of Object.values(valuesByPart)) {
        for (let start = 0; start < values.length; start += columnCount) {
            values.subarray(start, start + columnCount).reverse();
        }
    }
    return { view, valuesByPart };
}

/** Returns `readEvidence(partName, point)`, which interpolates between the cells around a point of the photo. */
export function createEvidenceReader({ view, valuesByPart }) {
    const { rect, size, angle = 0 } = view;
    const center = getCenter(rect);
    const [columnCount, rowCount] = [size.width, size.height].map(countCells);
    const cosine = (Math.cos((angle * Math.PI) / 180) * size.width) / rect.width;
    const sine = (Math.sin((angle * Math.PI) / 180) * size.width) / rect.width;
    return (partName, point) => {
        const dx = point.x - center.x;
        const dy = point.y - center.y;
        const column = clamp(((size.width - 1) / 2 + cosine * dx + sine * dy) / CELL_SIZE, 0, columnCount - 1);
        const row = clamp(((size.height - 1) / 2 - sine * dx + cosine * dy) / CELL_SIZE, 0, rowCount - 1);
        const upper = interpolateRow(valuesByPart[partName], Math.floor(row) * columnCount + column);
        const lower = interpolateRow(valuesByPart[partName], Math.ceil(row) * columnCount + column);
        return upper + (row % 1) * (lower - upper);
    };
}

function interpolateRow(values, position) {
    const before = values[Math.floor(position)];
    return before + (position % 1) * (values[Math.ceil(position)] - before);
}

/** Returns where the parabola through three evenly spaced values peaks, relative to the middle one. */
const interpolatePeak = (before, value, after) => (0.5 * (after - before)) / (2 * value - before - after);

/** Returns `{ x, y, evidence }` of each local maximum of one part's evidence. */
export function findPeaks({ view, valuesByPart }, partName) {
    const values = valuesByPart[partName];
    const { mapPoint } = createViewMapper(view);
    const columnCount = countCells(view.size.width);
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
            peaks.push({ ...mapPoint(column * CELL_SIZE + 0.5, row * CELL_SIZE + 0.5), evidence });
        }
    }
    return peaks;
}
