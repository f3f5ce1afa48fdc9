import * as skia from '@shopify/react-native-skia';
import { encodeThumbnail } from '../../graphics/page/renderPage';
import { useStoreState } from '../useStoreState';

export const CREATE_PAGE_FAILURE = {
    title: 'We couldn’t save this page',
    message: 'Your device may be low on storage. Free some space and try again.',
};

/** Returns the pages store's `createPage`, with the thumbnail rendered from the line art. */
export function useCreatePage() {
    const createPage = useStoreState('pages', (state) => state.createPage);
    return (fields) => {
        const thumbnail = encodeThumbnail(skia, { lineArt: fields.lineArt, isInverted: fields.filter?.invert });
        return createPage({ ...fields, thumbnail });
    };
}
