import { FILTER_PRESETS } from '../../utilities/create/filterPresets';
import { composePage } from '../composition';
import { formatLineArt } from '../drawing/formatLineArt';
import { analyzeBackground, analyzePhoto } from '../subject/analyzePhoto';
import { createPicture } from '../subject/createPicture';
import { createConverter } from './createConverter';

async function convertAnalysis(
    skia,
    analysis,
    { filter = FILTER_PRESETS.standard, background, isCropped, isTraced, inference, signal, onProgress },
) {
    const fullAnalysis =
        background === 'photo' ? await analyzeBackground(skia, analysis, { inference, signal }) : analysis;
    const picture = createPicture(skia, fullAnalysis, { background, isCropped, isTraced });
    const converter = createConverter(skia, picture);
    try {
        return await converter.convert(filter, { signal, onProgress });
    } finally {
        converter.dispose();
        picture.dispose();
    }
}

/**
 * Makes a page from a decoded `photo` in one call, with Adjust's defaults. Resolves to `{ lineArt, edgeRatio,
 * inferenceError }`, or to null after an abort. If inference fails, the page shows the whole photo.
 *
 * `options` is `{ inference, filter, background, isCropped, isTraced, page, signal, onProgress }`, of which only
 * `inference` is required. `page` holds composePage's options. With `isCropped: false` the lines lie over the photo,
 * without a frame.
 */
export async function convertPhoto(skia, photo, options) {
    const { inference, signal, background, isCropped = true, isTraced, page } = options;
    const allowsCartoon = isCropped && !isTraced && background !== 'photo';
    const analysis = await analyzePhoto(skia, photo, { inference, allowsCartoon, signal });
    const figure = await convertAnalysis(skia, analysis, options).finally(analysis.dispose);
    if (!figure) {
        return null;
    }
    const { drawing } = isCropped ? composePage(figure, page) : figure;
    return { lineArt: formatLineArt(drawing), edgeRatio: figure.edgeRatio, inferenceError: analysis.error };
}
