import * as skia from '@shopify/react-native-skia';
import { decodeImage } from '../../graphics/page/decodeImage';
import { renderPage } from '../../graphics/page/renderPage';
import { formatLineArtSvg } from '../../graphics/print/pageSvg';
import { buildPrintDocument } from '../../graphics/print/printDocument';
import { getFileName } from '../../utilities/print/fileName';
import { useAction } from '../useAction';
import { useChoiceSheet } from '../useChoiceSheet';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { createPageSource } from './printSources';

/** Returns `sharePage(pageId)`, which asks for a format and opens the system share sheet. */
export function useSharePage() {
    const { imageEncoder, printer, sharing } = useServices();
    const { pages, printSettings } = useStores();
    const { readLineArt, readColorLayer } = pages.getState();
    const showChoices = useChoiceSheet();
    const [runShare] = useAction(({ share, page }) => share(page), {
        failureMessage: {
            title: 'We couldn’t share this page',
            message: 'Your page is safe. Please try again.',
        },
    });

    async function shareImage(image, title) {
        const bytes = await imageEncoder.encodePng(image).finally(() => image.dispose());
        await sharing.shareFile(getFileName(title, 'png'), bytes);
    }

    async function shareColoredPng({ id, title, filter }) {
        const lineArt = await readLineArt(id);
        const colorLayerBytes = await readColorLayer(id);
        const colorLayer = colorLayerBytes && decodeImage(skia, colorLayerBytes);
        const image = renderPage(skia, { lineArt, colorLayer, isInverted: filter.invert });
        colorLayer?.dispose();
        await shareImage(image, title);
    }

    async function sharePdf(page) {
        const printPage = await createPageSource(pages.getState(), page.id).load({ isColored: true });
        const document = buildPrintDocument([printPage], { title: page.title, paper: printSettings.getState().paper });
        await printer.exportPdf(document, getFileName(page.title, 'pdf'));
    }

    async function shareLinePng({ id, title }) {
        const image = renderPage(skia, { lineArt: await readLineArt(id) }, { isTransparent: true });
        await shareImage(image, `${title} lines`);
    }

    async function shareLineSvg({ id, title }) {
        const svg = formatLineArtSvg(await readLineArt(id), title);
        await sharing.shareFile(getFileName(title, 'svg'), new TextEncoder().encode(svg));
    }

    return function sharePage(pageId) {
        const page = pages.getState().pages.find(({ id }) => id === pageId);
        showChoices('Share as', [
            {
                label: 'Colored picture (PNG)',
                icon: 'image-outline',
                onSelect: () => runShare({ share: shareColoredPng, page }),
            },
            {
                label: 'Printable page (PDF)',
                icon: 'file-document-outline',
                onSelect: () => runShare({ share: sharePdf, page }),
            },
            {
                label: 'Transparent lines (PNG)',
                icon: 'checkerboard',
                onSelect: () => runShare({ share: shareLinePng, page }),
            },
            {
                label: 'Lines for crafting (SVG)',
                icon: 'vector-curve',
                onSelect: () => runShare({ share: shareLineSvg, page }),
            },
        ]);
    };
}
