import { createTaskQueue } from '../../scheduling/taskQueue';
import { yieldToEventLoop } from '../../scheduling/yieldToEventLoop';
import { drawFigure } from './drawFigure';
import { createRenderer } from './pixels/renderer';
import { createShading } from './shading';
import { getStages } from './stages';
import { getStyle } from './style';

/**
 * Converts one Picture to a Figure for any number of filters. The caller owns `picture` and keeps it alive until
 * `dispose()`. Stage results are cached, so a change of threshold or thickness reruns only drawFigure.
 */
export function createConverter(skia, picture) {
    const { pictureStages, blurStages } = getStages(picture);
    const stages = [...pictureStages, ...blurStages];
    const pictureRenderer = createRenderer(skia);
    const blurRenderer = createRenderer(skia);
    const enqueue = createTaskQueue();
    const results = { picture, blur: null };
    let stageIndex = 0;
    let isDisposed = false;

    function selectBlur(blur) {
        if (blur !== results.blur) {
            results.blur = blur;
            stageIndex = Math.min(stageIndex, pictureStages.length);
            blurRenderer.releaseImages();
        }
    }

    async function runConversion(filter, { signal, onProgress }) {
        const isCancelled = () => isDisposed || signal?.aborted;
        await yieldToEventLoop();
        if (isCancelled()) {
            return null;
        }
        selectBlur(filter.blur);
        while (stageIndex < stages.length) {
            const renderer = stageIndex < pictureStages.length ? pictureRenderer : blurRenderer;
            Object.assign(results, stages[stageIndex](results, renderer));
            stageIndex += 1;
            onProgress?.(stageIndex / (stages.length + 1));
            await yieldToEventLoop();
            if (isCancelled()) {
                return null;
            }
        }
        const figure = drawFigure(results, getStyle(filter, picture, results.lineScale));
        if (filter.hasShading) {
            results.shading ??= createShading(figure, results, pictureRenderer);
            figure.drawing.shading = results.shading;
        }
        onProgress?.(1);
        return figure;
    }

    return {
        /** Resolves to the Figure, or to null after an abort or `dispose()`. Calls run in order. */
        convert: (filter, options = {}) => enqueue(() => runConversion(filter, options)),

        dispose() {
            isDisposed = true;
            pictureRenderer.releaseImages();
            blurRenderer.releaseImages();
        },
    };
}
