import { findPeaks, getCenterWeight } from './pixelMap';
import { traceContours } from './traceContours';

/** The darkness byte that the deepest pixel of an accent must reach. */
const SEED_DARKNESS = 50;
/** An accent extends to where the darkness falls to this share of its deepest pixel. */
const EDGE_SHARE = 0.5;
/** In pixels of the detail size. Smaller shapes are specks; larger ones are better left open to color. */
const MIN_ACCENT_AREA = 20;
const MAX_ACCENT_AREA = 1500;
const ACCENT_CLUTTER_FLOOR = 15;
const ACCENT_CENTER_FALLOFF = 0.4;
const MIN_ACCENT_SALIENCY = 0.8;
const MAX_CANDIDATE_COUNT = 60;

/** Labels and returns the pixels connected to `seed` at or above `level`, or null if they join a deeper shape. */
function floodShape({ width, data }, labels, seed, level) {
    const steps = [1, width, -1, -width];
    const pixels = [seed];
    labels[seed] = seed;
    for (let index = 0; index < pixels.length; index += 1) {
        const column = pixels[index] % width;
        if (pixels.length > MAX_ACCENT_AREA || column === 0 || column === width - 1) {
            return null;
        }
        for (let side = 0; side < 4; side += 1) {
            const neighbor = pixels[index] + steps[side];
            if (data[4 * neighbor] >= level && labels[neighbor] !== seed) {
                if (labels[neighbor] !== 0) {
                    return null;
                }
                labels[neighbor] = seed;
                pixels.push(neighbor);
            }
        }
    }
    return pixels;
}

/** Returns the small dark shapes that carry a likeness, such as pupils and nostrils, the most salient first. */
export function traceAccents(darknessMap) {
    const { width, height, data } = darknessMap;
    const labels = new Int32Array(width * height);
    const shapes = [];
    findPeaks(darknessMap, SEED_DARKNESS).forEach((seed) => {
        const centerWeight = getCenterWeight(darknessMap, seed % width, seed / width, ACCENT_CENTER_FALLOFF);
        const saliency = (centerWeight * data[4 * seed]) / (ACCENT_CLUTTER_FLOOR + data[4 * seed + 1]);
        if (labels[seed] !== 0 || saliency < MIN_ACCENT_SALIENCY) {
            return;
        }
        const level = EDGE_SHARE * data[4 * seed];
        const pixels = floodShape(darknessMap, labels, seed, level);
        if (pixels && pixels.length >= MIN_ACCENT_AREA) {
            shapes.push({ pixels, level, saliency });
        }
    });
    return shapes
        .sort((first, second) => second.saliency - first.saliency)
        .slice(0, MAX_CANDIDATE_COUNT)
        .map(({ pixels, level, saliency }) => ({
            saliency,
            area: pixels.length,
            contours: traceContours(darknessMap, pixels, level),
        }));
}
