// A mask is a gray layer that is white where a model is sure of its subject.
import { formatContours } from '../drawing/formatLineArt';
import { createEvenOddPath } from '../page/evenOddPath';
import { createMapImage, drawLayer, readView, renderView } from '../photo/layers';
import { getCorners } from '../photo/rects';

/** The gray level at which a mask's subject ends. */
export const MASK_LEVEL = 120;
/** Up to this probability a mask has no vote, so that the doubts of several do not add up to a subject. */
const HAZE_LEVEL = 0.33;

/**
 * Runs the models on views of a layer, until `signal` aborts. The runner owns the masks that it returns, until
 * `releaseMasks()`.
 */
export function createModelRunner(skia, inference, signal) {
    const { Skia, BlendMode, ClipOp } = skia;
    const maskImages = [];

    /** Returns the pixel map of `layer` on white. What lies outside the layer is black, as the models expect. */
    function readLayer(layer, view) {
        return readView(skia, view, (canvas) => {
            canvas.clipRect(layer.rect, ClipOp.Intersect, false);
            canvas.clear(Skia.Color('white'));
            drawLayer(skia, canvas, layer);
        });
    }

    /** Returns the pixel map of the sum of `masks`, each multiplied by its `weight` and clipped to its `region`. */
    function readMasks(masks, view) {
        return readView(skia, view, (canvas) => {
            canvas.clear(Skia.Color('black'));
            for (const { weight = 1, region, ...mask } of masks) {
                const paint = Skia.Paint();
                const gain = weight / (1 - HAZE_LEVEL);
                const row = [gain, 0, 0, 0, -gain * HAZE_LEVEL];
                const colorFilter = Skia.ColorFilter.MakeMatrix([...row, ...row, ...row, 0, 0, 0, 1, 0]);
                paint.setBlendMode(BlendMode.Plus);
                paint.setColorFilter(colorFilter);
                const path = createEvenOddPath(skia, formatContours(region ?? [getCorners(view.rect)]));
                canvas.save();
                canvas.clipPath(path, ClipOp.Intersect, false);
                drawLayer(skia, canvas, mask, paint);
                canvas.restore();
                [paint, colorFilter, path].forEach((resource) => resource.dispose());
            }
        });
    }

    /** `pixelMaps` are the model's input images, of one size. */
    async function runModel(modelName, pixelMaps, otherInputs) {
        if (signal?.aborted) {
            throw new Error(`The analysis was aborted before modelName=${modelName}`);
        }
        const [{ width, height }] = pixelMaps;
        const data = new Uint8Array(pixelMaps.length * width * height * 4);
        pixelMaps.forEach((pixelMap, index) => data.set(pixelMap.data, index * pixelMap.data.length));
        return inference.runModel(modelName, {
            pixels: { data, dims: [pixelMaps.length, height, width, 4] },
            ...otherInputs,
        });
    }

    /** `grayMap` has one byte per pixel. */
    function createMask({ rect, angle, ...grayMap }) {
        const image = createMapImage(skia, grayMap);
        maskImages.push(image);
        return { image, rect, angle };
    }

    /** Returns the mask of what any of `masks` marks in `rect`. */
    function uniteMasks(masks, rect) {
        const paint = Skia.Paint();
        paint.setBlendMode(BlendMode.Lighten);
        const image = renderView(skia, { rect, size: { width: 256, height: 256 } }, (canvas) => {
            canvas.clear(Skia.Color('black'));
            masks.forEach((mask) => drawLayer(skia, canvas, mask, paint));
        });
        paint.dispose();
        maskImages.push(image);
        return { image, rect };
    }

    /** Resolves to the model's masks of `layer` by name. The layer is stretched to a square of `inputSize`. */
    async function runSegmenter(modelName, layer, inputSize) {
        const { rect } = layer;
        const size = { width: inputSize, height: inputSize };
        const outputs = await runModel(modelName, [readLayer(layer, { rect, size })]);
        return Object.fromEntries(
            Object.entries(outputs).map(([name, data]) => [name, createMask({ ...size, data, rect })]),
        );
    }

    return {
        createMask,
        readLayer,
        readMasks,
        runModel,
        runSegmenter,
        uniteMasks,
        releaseMasks: () => maskImages.splice(0).forEach((image) => image.dispose()),
    };
}
