import { createTaskQueue } from '../../scheduling/taskQueue';
import { yieldToEventLoop } from '../../scheduling/yieldToEventLoop';
import { isMaskEdit } from '../../utilities/create/editTools';
import { composePage } from '../composition';
import { formatLineArt } from '../drawing/formatLineArt';
import { createConverter } from '../lineArt/createConverter';
import { analyzeBackground, analyzePhoto } from '../subject/analyzePhoto';
import { createPicture } from '../subject/createPicture';
import { applyLineEdits } from './applyLineEdits';
import { describeLayout, describeMask } from './describePage';
import { placeLineEdits } from './editAnchors';
import { createEditCache } from './editCache';
import { getPhotoSize } from './photoTransform';
import { createStageCache } from './stageCache';

/** The share of the reported progress that the analysis takes. */
export const ANALYSIS_PROGRESS = 0.5;

/** `share` is the converter's own progress, from 0 to 1. */
export const getTotalProgress = (share) => ANALYSIS_PROGRESS + share * (1 - ANALYSIS_PROGRESS);

function toMaskStroke({ tool, radius, points }, { width, height }) {
    return {
        mode: tool,
        radius: radius / Math.max(width, height),
        points: points.map(({ x, y }) => ({ x: x / width, y: y / height })),
    };
}

/**
 * Turns one photo into a page for any number of recipes. Each stage runs again only when its own inputs change, so only
 * a new framing and the first tracing of a cartoon repeat the inference, and the first choice of the whole photo adds to it.
 * The drafter takes ownership of `photo.image`.
 */
export function createDrafter(skia, photo, { inference, onInferenceError }) {
    const photoSize = getPhotoSize(photo.image);
    const cache = createStageCache();
    const enqueue = createTaskQueue();

    // An abort does not cancel the analysis, because the next recipe usually needs the same one.
    async function analyzeFraming(framing, allowsCartoon) {
        const analysis = await analyzePhoto(skia, photo, { inference, framing, allowsCartoon });
        if (analysis.error) {
            onInferenceError(analysis.error);
        }
        return analysis;
    }

    async function analyzeSubject({ framing, background, hasManualCrop, isTraced, edits }, onProgress) {
        const allowsCartoon = !(isTraced || hasManualCrop || background === 'photo' || edits.some(isMaskEdit));
        const getAnalysis = (stageName) =>
            cache.getResult(stageName, [framing], () => {
                onProgress?.(0);
                return analyzeFraming(framing, allowsCartoon);
            });
        const analysis = await getAnalysis('analysis');
        return analysis.isOnlyForCartoon && !allowsCartoon ? getAnalysis('tracedAnalysis') : analysis;
    }

    async function addBackground(analysis) {
        const { boundaries, error } = await analyzeBackground(skia, analysis, { inference });
        if (error !== analysis.error) {
            onInferenceError(error);
        }
        // The layers belong to the first analysis.
        return { ...analysis, boundaries, error, dispose: null };
    }

    function preparePicture(analysis, { background, hasManualCrop, isTraced, looks }, maskEdits) {
        const picture = createPicture(skia, analysis, {
            background,
            isCropped: !hasManualCrop,
            isTraced,
            looks,
            maskStrokes: maskEdits.map((edit) => toMaskStroke(edit, photoSize)),
        });
        const converter = createConverter(skia, picture);
        return { picture, converter, dispose: () => [converter, picture].forEach((resource) => resource.dispose()) };
    }

    async function runStages(recipe, { signal, onProgress }) {
        const { background, hasManualCrop, hasShading, sceneId, lettering, orientation, edits } = recipe;
        const { threshold, thickness, blur } = recipe.filter;
        const maskEdits = edits.filter(isMaskEdit);

        const subjectAnalysis = await analyzeSubject(recipe, onProgress);
        const analysis =
            background === 'photo'
                ? await cache.getResult('background', [subjectAnalysis], () => addBackground(subjectAnalysis))
                : subjectAnalysis;
        const pictureInputs = [analysis, background, hasManualCrop, recipe.isTraced, recipe.looks, ...maskEdits];
        const { picture, converter } = await cache.getResult('picture', pictureInputs, () =>
            preparePicture(analysis, recipe, maskEdits),
        );
        const figure = await cache.getResult('figure', [picture, threshold, thickness, blur, hasShading], () => {
            const reportProgress = (share) => onProgress?.(getTotalProgress(share));
            reportProgress(0);
            return converter.convert(
                { threshold, thickness, blur, hasShading },
                { signal, onProgress: reportProgress },
            );
        });
        if (!figure) {
            return null;
        }
        const composition = await cache.getResult('composition', [figure, sceneId, lettering, orientation], () => {
            const page = composePage(figure, { sceneId, lettering, orientation, hasManualCrop });
            const layout = describeLayout({ photoSize, picture, figure, page, recipe });
            const applyEdits = (drawing, newEdits) =>
                applyLineEdits(drawing, placeLineEdits(newEdits, layout), layout.frame);
            return { layout, getDrawing: createEditCache(page.drawing, applyEdits) };
        });
        return cache.getResult('page', [composition, edits], () => {
            const drawing = composition.getDrawing(edits);
            return {
                drawing,
                lineArt: formatLineArt(drawing),
                layout: composition.layout,
                mask: describeMask({ photoSize, picture, analysis }),
                hasBackground: figure.hasBackground,
                isRedrawn: figure.isRedrawn,
                looks: figure.looks,
                edgeRatio: figure.edgeRatio,
                hasInferenceFailed: Boolean(analysis.error),
            };
        });
    }

    async function draftPage(recipe, options) {
        // The screen shows its progress before the first stage blocks the thread.
        await yieldToEventLoop();
        try {
            return options.signal?.aborted ? null : await runStages(recipe, options);
        } catch (error) {
            // A failed converter may have cached blank results, so the next call replaces it.
            cache.dropResult('picture');
            throw error;
        }
    }

    return {
        photo,

        /**
         * Resolves to `{ drawing, lineArt, layout, mask, hasBackground, isRedrawn, looks, edgeRatio,
         * hasInferenceFailed }`, or to null after an abort. `options` is `{ signal, onProgress }`. Calls run in order.
         */
        draftPage: (recipe, options = {}) => enqueue(() => draftPage(recipe, options)),

        /** Waits for the calls in progress. */
        dispose: () =>
            enqueue(() => {
                cache.dropAllResults();
                photo.image.dispose();
            }),
    };
}
