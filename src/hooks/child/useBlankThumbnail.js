import * as skia from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { encodeDataUri } from '../../graphics/page/encodeDataUri';
import { renderPage, THUMBNAIL_LONG_EDGE } from '../../graphics/page/renderPage';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** The URI of a thumbnail of `page` without its color. It is undefined while that is rendered. */
export function useBlankThumbnail(page) {
    const { mediaStore } = useServices();
    const { pages } = useStores();
    const isColored = page.colorLayerPath !== null;

    async function renderThumbnail() {
        const artwork = { lineArt: await pages.getState().readLineArt(page.id), isInverted: page.filter.invert };
        const image = renderPage(skia, artwork, { longEdge: THUMBNAIL_LONG_EDGE });
        const uri = encodeDataUri(skia, image);
        image.dispose();
        return uri;
    }

    const { data: uri, isError } = useQuery({
        queryKey: ['blankThumbnail', page.lineArtPath],
        queryFn: renderThumbnail,
        enabled: isColored,
        networkMode: 'always',
        staleTime: Infinity,
    });
    return isColored && !isError ? uri : mediaStore.getUri(page.thumbPath);
}
