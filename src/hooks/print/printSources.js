// A print source is `{ id, title, hasColor, load({ isColored }) }`; `load` resolves to a page of a print document.
import * as skia from '@shopify/react-native-skia';
import { encodeColorImage } from '../../graphics/print/colorImage';
import { getLibraryItem } from '../../utilities/pages/library';

export function createPageSource({ pages, readLineArt, readColorLayer }, pageId) {
    const { title, filter, colorLayerPath } = pages.find(({ id }) => id === pageId);
    return {
        id: pageId,
        title,
        hasColor: colorLayerPath !== null,
        async load({ isColored }) {
            const page = { lineArt: await readLineArt(pageId), isInverted: filter.invert };
            const colorLayerBytes = isColored ? await readColorLayer(pageId) : null;
            return { ...page, colorImageUri: colorLayerBytes && encodeColorImage(skia, { ...page, colorLayerBytes }) };
        },
    };
}

export function createLibrarySource(itemId) {
    const { title, loadLineArt } = getLibraryItem(itemId);
    return { id: itemId, title, hasColor: false, load: async () => ({ lineArt: loadLineArt() }) };
}
