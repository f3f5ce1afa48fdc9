import { expandRect, findOverlap, uniteRects } from '../photo/rects';
import { createBrushShaders } from './brushShaders';
import { clipToPath } from './clipping';
import { createCoverageMask } from './coverageMask';
import { createDabGenerator } from './dabs';
import { drawDabShape, getDabBounds, getDabOutline, getDabShape } from './dabShapes';

// The many dabs of a thinner brush take longer to outline than their bounding rectangle takes to shade.
const MIN_OUTLINED_DIAMETER = 64;

/**
 * Draws strokes on `colorLayer`, one at a time. Dabs accumulate in a grayscale coverage mask, and the brush's shader
 * colors the mask over the layer as it was before the stroke. So a stroke never exceeds its opacity where it overlaps
 * itself, and the cost of a frame depends only on the area that changed in it.
 */
export function createStrokeRenderer(skia, colorLayer) {
    const { Skia, BlendMode } = skia;
    const { canvas } = colorLayer;
    const shaders = createBrushShaders(skia);
    const mask = createCoverageMask(skia, colorLayer.bounds);

    /**
     * `stroke` is `{ brush, color, diameter, seed, region, lineOverlap, selection }`; either clip may be null.
     * `baseSnapshot` is the layer before the stroke.
     */
    function beginStroke(stroke, baseSnapshot) {
        const { brush, diameter, seed, region, lineOverlap } = stroke;
        const dabGenerator = createDabGenerator(brush, diameter, seed);
        const clipBounds = region ? expandRect(region.bounds, lineOverlap) : colorLayer.bounds;
        const dabPaint = createDabPaint(skia, shaders, stroke);
        const colorPaint = Skia.Paint();
        colorPaint.setBlendMode(BlendMode[brush.blendMode]);
        // By cell, the `{ rect, outline }` of the dabs that are in the mask but not yet shaded.
        const dirtyAreas = new Map();
        const touchedCells = new Set();
        let lastShape = null;
        let hasChangedPixels = false;

        mask.beginStroke(stroke);

        function drawDabs(dabs) {
            const shapes = dabs.map((dab) => (lastShape = getDabShape(brush, dab, lastShape)));
            const bounds = dabs.length > 0 && findOverlap(shapes.map(getDabBounds).reduce(uniteRects), clipBounds);
            if (!bounds) {
                return;
            }
            shapes.forEach((shape) => drawDabShape(mask.canvas, shape, dabPaint));
            const outline = diameter >= MIN_OUTLINED_DIAMETER ? shapes.map(getDabOutline).join('') : '';
            for (const cell of colorLayer.findCells(bounds)) {
                const rect = findOverlap(bounds, cell.rect);
                const area = dirtyAreas.get(cell) ?? { rect, outline: '' };
                dirtyAreas.set(cell, { rect: uniteRects(rect, area.rect), outline: area.outline + outline });
                touchedCells.add(cell);
            }
        }

        function shadeArea(cell, { rect, outline }) {
            const maskImage = mask.createImage(rect);
            const shader = shaders.createColorShader(stroke, maskImage, rect);
            colorPaint.setShader(shader);
            colorLayer.prepareCell(cell);
            canvas.save();
            if (outline) {
                clipToPath(skia, canvas, outline);
            }
            colorLayer.revertRect(baseSnapshot, cell, rect);
            canvas.drawRect(rect, colorPaint);
            canvas.restore();
            colorLayer.updateTile(cell);
            shader.dispose();
            maskImage.dispose();
        }

        function flush() {
            dirtyAreas.forEach((area, cell) => {
                const oldPixels = hasChangedPixels ? null : colorLayer.readPixels(area.rect);
                shadeArea(cell, area);
                hasChangedPixels ||= colorLayer
                    .readPixels(area.rect)
                    .some((pixel, index) => pixel !== oldPixels[index]);
            });
            dirtyAreas.clear();
        }

        return {
            addPoint: (point) => drawDabs(dabGenerator.addPoint(point)),
            /** Brings the color layer up to date with the points added so far. */
            flush,
            /** Draws the end of the stroke and returns whether the stroke changed any pixel. */
            finish() {
                drawDabs(dabGenerator.finish());
                flush();
                return hasChangedPixels;
            },
            dispose() {
                mask.endStroke(Array.from(touchedCells, (cell) => cell.rect));
                dabPaint.dispose();
                colorPaint.dispose();
            },
        };
    }

    return { beginStroke, dispose: () => [shaders, mask].forEach((resource) => resource.dispose()) };
}

/** The paint for a dab of radius 1. Lighten keeps the greater coverage where dabs overlap. */
function createDabPaint({ Skia, BlendMode }, shaders, stroke) {
    const shader = shaders.createTipShader(stroke);
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    paint.setBlendMode(BlendMode.Lighten);
    paint.setShader(shader);
    shader.dispose();
    return paint;
}
