import { createBrushShaders } from './brushShaders';
import { createCoverageMask } from './coverageMask';
import { createDabGenerator } from './dabs';
import { createRect, inflateRect, intersectRects, uniteRects } from './rects';

const MIN_DAB_RADIUS = 1;

/**
 * Draws strokes on `colorLayer`, one at a time. Dabs accumulate in a grayscale coverage mask, and the brush's shader
 * colors the mask over the layer as it was before the stroke. So a stroke never darkens where it overlaps itself,
 * and the cost of a frame depends only on the area that changed in it.
 */
export function createStrokeRenderer(skia, colorLayer) {
    const { Skia, BlendMode } = skia;
    const shaders = createBrushShaders(skia);
    const mask = createCoverageMask(skia, colorLayer.bounds);

    /** `stroke` is `{ brush, color, diameter, seed, region, lineOverlap, selection }`; either clip may be null. */
    function beginStroke(stroke) {
        const { brush, diameter, seed, region, lineOverlap } = stroke;
        const dabGenerator = createDabGenerator(brush, diameter, seed);
        const baseSnapshot = colorLayer.takeSnapshot();
        const clipBounds = region ? inflateRect(region.bounds, lineOverlap) : colorLayer.bounds;
        const dabPaint = createDabPaint(skia, shaders, stroke);
        const colorPaint = Skia.Paint();
        colorPaint.setBlendMode(BlendMode[brush.blendMode]);
        const dirtyRectsByCell = new Map();
        const touchedCells = new Set();
        let hasChangedPixels = false;

        mask.beginStroke(stroke);

        function drawDabs(dabs) {
            const dabBounds = dabs.length > 0 && intersectRects(dabs.map(getDabBounds).reduce(uniteRects), clipBounds);
            if (!dabBounds) {
                return;
            }
            dabs.forEach((dab) => drawDab(mask.canvas, dab, dabPaint));
            for (const cell of colorLayer.findCells(dabBounds)) {
                const rect = intersectRects(dabBounds, cell.rect);
                dirtyRectsByCell.set(cell, uniteRects(rect, dirtyRectsByCell.get(cell) ?? rect));
                touchedCells.add(cell);
            }
        }

        function shadeRect(cell, rect) {
            const maskImage = mask.createImage(rect);
            const shader = shaders.createColorShader(stroke, maskImage, rect);
            colorPaint.setShader(shader);
            colorLayer.revertRect(baseSnapshot, cell, rect);
            colorLayer.canvas.drawRect(rect, colorPaint);
            colorLayer.updateTile(cell);
            shader.dispose();
            maskImage.dispose();
        }

        function flush() {
            dirtyRectsByCell.forEach((rect, cell) => {
                const oldPixels = hasChangedPixels ? null : colorLayer.readPixels(rect);
                shadeRect(cell, rect);
                hasChangedPixels ||= colorLayer.readPixels(rect).some((pixel, index) => pixel !== oldPixels[index]);
            });
            dirtyRectsByCell.clear();
        }

        function close({ shouldKeep }) {
            if (!shouldKeep) {
                colorLayer.restoreSnapshot(baseSnapshot);
            }
            colorLayer.releaseSnapshot(baseSnapshot);
            mask.endStroke(Array.from(touchedCells, (cell) => cell.rect));
            dabPaint.dispose();
            colorPaint.dispose();
        }

        return {
            addPoint: (point) => drawDabs(dabGenerator.addPoint(point)),
            /** Brings the color layer up to date with the points added so far. */
            flush,
            /** Returns whether the stroke changed any pixel. */
            finish() {
                drawDabs(dabGenerator.finish());
                flush();
                close({ shouldKeep: hasChangedPixels });
                return hasChangedPixels;
            },
            cancel: () => close({ shouldKeep: false }),
        };
    }

    return {
        beginStroke,
        drawStroke(stroke, points) {
            const activeStroke = beginStroke(stroke);
            points.forEach(activeStroke.addPoint);
            activeStroke.finish();
        },
        dispose: () => [shaders, mask].forEach((resource) => resource.dispose()),
    };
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

function drawDab(canvas, { x, y, radius, flow, angle }, paint) {
    const scale = Math.max(radius, MIN_DAB_RADIUS);
    paint.setAlphaf(flow);
    canvas.save();
    canvas.translate(x, y);
    canvas.rotate((angle * 180) / Math.PI, 0, 0);
    canvas.scale(scale, scale);
    canvas.drawCircle(0, 0, 1, paint);
    canvas.restore();
}

function getDabBounds({ x, y, radius }) {
    const extent = Math.max(radius, MIN_DAB_RADIUS);
    return createRect(Math.floor(x - extent), Math.floor(y - extent), Math.ceil(x + extent), Math.ceil(y + extent));
}
