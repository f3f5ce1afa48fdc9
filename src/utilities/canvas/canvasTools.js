import crayon from './tools/crayon';
import eraser from './tools/eraser';
import fill from './tools/fill';
import lasso from './tools/lasso';
import marker from './tools/marker';
import pen from './tools/pen';
import pencil from './tools/pencil';
import watercolor from './tools/watercolor';

/**
 * The tools, in the order of the tool bar. The controls, the stored settings and the engine all derive from this list.
 * - `brush` and `defaultSize` make a tool draw strokes; graphics/painting/brushes.js describes the fields of `brush`.
 * - `variants` are a tool's styles. The first is the default, and each may override fields of `brush`.
 * - `shapes` is the illustration, back to front. ToolIllustration defines each `fill`.
 */
export const TOOLS = { marker, crayon, watercolor, pencil, pen, fill, eraser, lasso };

export const COLORING_TOOLS = Object.keys(TOOLS).filter((tool) => TOOLS[tool].usesColor);
export const BRUSH_TOOLS = Object.keys(TOOLS).filter((tool) => TOOLS[tool].brush);

export const SIZE_RANGE = { minimum: 1, maximum: 100 };
export const OPACITY_RANGE = { minimum: 10, maximum: 100 };

/** The `{ size, opacity, variant }` of a tool that the user has not adjusted. */
export function getDefaultOptions(tool) {
    const { defaultSize, variants = {} } = TOOLS[tool];
    return { size: defaultSize, opacity: OPACITY_RANGE.maximum, variant: Object.keys(variants)[0] };
}
