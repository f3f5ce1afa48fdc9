import { drawBead } from '../../animals/eyes';
import { addFlippedCurve, createOverlay, parseLines } from '../../layers';

export const drawEye = (x, y, radius) => ({
    ink: { strokes: [], fills: [drawBead({ x, y, radius, aspect: 1.15 })] },
    cover: [],
});

/** Returns the Layers of both eyes of a face from the front, at ±`x` and y = 0, with lashes and brows. */
export function drawEyePair(x, radius = 7.5) {
    const folds = `M${x - 7} ${-radius - 8} q8-6 15 1 M${x + radius - 3}-4 q6 0 9-5`;
    return [drawEye(-x, 0, radius), drawEye(x, 0, radius), createOverlay(parseLines({ folds }, addFlippedCurve))];
}
