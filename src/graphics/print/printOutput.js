// Both functions take print sources, whose `load(options)` resolves to the `page` of createPrintLayout.
import { listSheets } from '../../utilities/print/listSheets';
import { encodeColorJpeg } from './colorImage';
import { writePdf } from './pdf/writePdf';
import { encodePreview } from './previewImage';
import { createPrintLayout } from './printLayout';
import { renderSheet } from './renderSheet';

/** Resolves to the PDF bytes of a job. It awaits `reportProgress(fraction)` before each page. */
export function createJobPdf(skia, { title, sources, options }, reportProgress) {
    async function loadLayout(pageIndex) {
        await reportProgress(pageIndex / sources.length);
        const page = await sources[pageIndex].load(options);
        return createPrintLayout({ ...page, colorImage: page.colorImage && encodeColorJpeg(skia, page) }, options);
    }

    return writePdf({ title, paper: options.paper, sheets: listSheets(sources.length, options), loadLayout });
}

/** Resolves to the `{ uri, width, height }` of the one sheet that holds `sources`. */
export async function createSheetPreview(skia, sources, options) {
    const pages = await Promise.all(sources.map((source) => source.load(options)));
    const layouts = pages.map((page) => createPrintLayout(page, options));
    return encodePreview(skia, renderSheet(skia, layouts, options.paper));
}
