import { createTaskQueue } from '../../utilities/taskQueue';
import { parseLineArt } from '../drawing/parseLineArt';
import { buildLineArt } from './buildLineArt';
import { createRenderer } from './pixels/renderer';
import { BLUR_STAGES, PHOTO_STAGES } from './stages';

const STAGES = [...PHOTO_STAGES, ...BLUR_STAGES];

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Converts one upright photo to LineArt for any number of filters. The caller owns `image` and keeps it alive until
 * `dispose()`. Stage results are cached, so a change of threshold or thickness reruns only buildLineArt.
 */
export function createConverter(skia, picture) {
    const photoRenderer = createRenderer(skia);
    const blurRenderer = createRenderer(skia);
    const thresholdRenderer = createRenderer(skia);
    const enqueue = createTaskQueue();
    const results = { image: picture.image, blur: null };
    let stageIndex = 0;
    let isDisposed = false;

    function selectBlur(blur) {
        if (blur !== results.blur) {
            results.blur = blur;
            stageIndex = Math.min(stageIndex, PHOTO_STAGES.length);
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
        while (stageIndex < STAGES.length) {
            const renderer = stageIndex < PHOTO_STAGES.length ? photoRenderer : blurRenderer;
            Object.assign(results, STAGES[stageIndex](results, renderer));
            stageIndex += 1;
            onProgress?.(stageIndex / (STAGES.length + 1));
            await yieldToEventLoop();
            if (isCancelled()) {
                return null;
            }
        }
        thresholdRenderer.releaseImages();
        const drawing = parseLineArt(buildLineArt(results, filter, thresholdRenderer));
        const { silhouette, cutEdges, hasBackground } = picture;
        drawing.strokes.push(...(silhouette ?? []).map((points) => ({ points, width: 20, isClosed: true })));
        onProgress?.(1);
        return { drawing, silhouette, faceBounds: [], cutEdges, hasBackground, edgeRatio: results.edgeRatio };
    }

    return {
        /** Resolves to a Figure, or to null after an abort or `dispose()`. Calls run in order. */
        convert: (filter, options = {}) => enqueue(() => runConversion(filter, options)),

        dispose() {
            isDisposed = true;
            [photoRenderer, blurRenderer, thresholdRenderer].forEach((renderer) => renderer.releaseImages());
        },
    };
}
