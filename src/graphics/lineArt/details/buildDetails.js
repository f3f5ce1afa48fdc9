import { bridgeGaps } from './bridgeGaps';
import { selectShapes } from './selectShapes';
import { smoothShape } from './smoothShape';
import { traceShapes } from './traceShapes';

/**
 * Returns what gives a page its likeness: `shapes` to fill, each a list of contours, and the `bridges` that join them
 * to `outlineNodes`. All points and `outset` are in pixels of `pixelMaps.inkMap`.
 */
export function buildDetails(pixelMaps, outlineNodes, { simplicity, outset }) {
    const { strokes, features } = selectShapes(traceShapes(pixelMaps.inkMap), pixelMaps, simplicity);
    const smoothShapes = (shapes) => shapes.map((shape) => smoothShape(shape, pixelMaps.inkMap, outset));
    const smoothStrokes = smoothShapes(strokes);
    return {
        shapes: smoothStrokes.concat(smoothShapes(features.filter((shape) => !strokes.includes(shape)))),
        bridges: smoothStrokes.flatMap(([outerContour]) => bridgeGaps(outerContour, outlineNodes)),
    };
}
