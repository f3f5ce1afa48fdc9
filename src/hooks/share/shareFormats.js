import * as skia from '@shopify/react-native-skia';
import memoizeOne from 'memoize-one';
import { transformInk } from '../../graphics/drawing/drawing';
import { formatLineArt } from '../../graphics/drawing/formatLineArt';
import { decodeImage } from '../../graphics/page/decodeImage';
import { renderPage } from '../../graphics/page/renderPage';
import { encodePreview, PREVIEW_LONG_EDGE } from '../../graphics/print/previewImage';
import { createJobPdf, createSheetPreview } from '../../graphics/print/printOutput';
import { countPieces, createCutShape, UNITS_PER_MM, weldLines } from '../../graphics/share/cutShape';
import { formatCutSvg } from '../../graphics/share/cutSvg';
import { renderCard } from '../../graphics/share/renderCard';
import { colors } from '../../styles/theme';
import { formatCount } from '../../utilities/formatCount';
import { getFileName } from '../../utilities/print/fileName';
import { DEFAULT_PRINT_OPTIONS } from '../../utilities/print/printJob';
import { createPageSource } from '../print/printSources';

const CUT_PREVIEW_MARGIN = 8 * UNITS_PER_MM;
const PREVIEW_OPTIONS = { longEdge: PREVIEW_LONG_EDGE };

function createImageFormats({ page, pagesState, imageEncoder }) {
    const { readLineArt, readColorLayer, readPhoto } = pagesState;
    const renderLines = async (options) => renderPage(skia, { lineArt: await readLineArt(page.id) }, options);

    async function renderArtwork(options) {
        const [lineArt, colorBytes] = await Promise.all([readLineArt(page.id), readColorLayer(page.id)]);
        const colorLayer = colorBytes && decodeImage(skia, colorBytes);
        const image = renderPage(skia, { lineArt, colorLayer, isInverted: page.filter.invert }, options);
        colorLayer?.dispose();
        return image;
    }

    async function renderPageCard() {
        const photoBytes = await readPhoto(page.id);
        const images = [
            photoBytes && decodeImage(skia, photoBytes),
            page.colorLayerPath && (await renderLines(PREVIEW_OPTIONS)),
            await renderArtwork(PREVIEW_OPTIONS),
        ].filter(Boolean);
        const card = renderCard(skia, images, colors);
        images.forEach((image) => image.dispose());
        return card;
    }

    const createFormat = (name, renderPreview, renderFile) => ({
        loadPreview: async () => encodePreview(skia, await renderPreview(PREVIEW_OPTIONS)),
        async createFile(_options, reportProgress) {
            const image = await renderFile();
            try {
                await reportProgress(0.5);
                return { fileName: getFileName(name, 'png'), bytes: await imageEncoder.encodePng(image) };
            } finally {
                image.dispose();
            }
        },
    });

    return {
        picture: createFormat(page.title, renderArtwork, renderArtwork),
        card: createFormat(`${page.title} card`, renderPageCard, renderPageCard),
        lines: createFormat(`${page.title} lines`, renderLines, () => renderLines({ isTransparent: true })),
    };
}

function createPdfFormat({ page, pagesState, paper }) {
    const sources = [createPageSource(pagesState, page.id)];
    const options = { ...DEFAULT_PRINT_OPTIONS, isColored: true, paper };
    return {
        loadPreview: () => createSheetPreview(skia, sources, options),
        createFile: async (_options, reportProgress) => ({
            fileName: getFileName(page.title, 'pdf'),
            bytes: await createJobPdf(skia, { title: page.title, sources, options }, reportProgress),
        }),
    };
}

function createCutFormat({ page, pagesState: { readLineArt, readRecipe } }) {
    let weldedPage = null;
    const getShape = memoizeOne((style, hasFrame) => createCutShape(weldedPage, { style, hasFrame }));

    async function loadShape({ style, hasFrame }) {
        weldedPage ??= weldLines(await readLineArt(page.id), (await readRecipe(page.id))?.layout);
        return getShape(style, hasFrame);
    }

    return {
        async loadPreview(options) {
            const shape = await loadShape(options);
            if (!shape) {
                return null;
            }
            const ink = transformInk(
                { strokes: [], fills: [shape.contours] },
                { scale: 1, x: CUT_PREVIEW_MARGIN, y: CUT_PREVIEW_MARGIN },
            );
            const lineArt = formatLineArt({
                ...ink,
                width: shape.width + 2 * CUT_PREVIEW_MARGIN,
                height: shape.height + 2 * CUT_PREVIEW_MARGIN,
            });
            const size = [shape.width, shape.height].map((length) => Math.round(length / UNITS_PER_MM)).join(' × ');
            const caption = `${size} mm · ${formatCount(countPieces(shape), 'piece')}`;
            return { ...encodePreview(skia, renderPage(skia, { lineArt }, PREVIEW_OPTIONS)), caption };
        },
        createFile: async (options) => ({
            fileName: getFileName(`${page.title} ${options.style}`, 'svg'),
            bytes: new TextEncoder().encode(formatCutSvg(await loadShape(options), page.title)),
        }),
    };
}

/**
 * Returns the formats of one page by name. `context` is `{ page, pagesState, paper, imageEncoder }`. A format's
 * `loadPreview(options)` resolves to `{ uri, width, height, caption }`, or to null when the file would be empty, and its
 * `createFile(options, reportProgress)` to `{ fileName, bytes }`.
 */
export function createShareFormats(context) {
    return { ...createImageFormats(context), pdf: createPdfFormat(context), cut: createCutFormat(context) };
}
