import { createGrayImage, drawLayer, readView, renderView } from '../photo/layers';

/** Runs the models on views of a layer. The runner owns the mask layers that it returns, until `releaseMasks()`. */
export function createModelRunner(skia, inference) {
    const { Skia, BlendMode } = skia;
    const maskImages = [];

    function createMask(image, rect) {
        maskImages.push(image);
        return { image, rect };
    }

    function readLayer(layer, view) {
        return readView(skia, view, (canvas) => drawLayer(skia, canvas, layer));
    }

    function runModel(modelName, layer, view) {
        const { width, height, data } = readLayer(layer, view);
        return inference.runModel(modelName, { data, dims: [1, height, width, 4] });
    }

    /** Resolves to a mask: a gray layer over `view.rect` that is white where the model is sure of its subject. */
    async function runSegmenter(modelName, layer, view) {
        const { mask } = await runModel(modelName, layer, view);
        return createMask(createGrayImage(skia, { ...view.size, data: mask }), view.rect);
    }

    /** Returns the mask that holds the maximum of `masks` at each pixel of `view`. */
    function uniteMasks(masks, view) {
        const image = renderView(skia, view, (canvas) => {
            canvas.clear(Skia.Color('black'));
            masks.forEach((mask) => drawLayer(skia, canvas, mask, BlendMode.Lighten));
        });
        return createMask(image, view.rect);
    }

    return {
        readLayer,
        runModel,
        runSegmenter,
        uniteMasks,
        releaseMasks: () => maskImages.splice(0).forEach((image) => image.dispose()),
    };
}
