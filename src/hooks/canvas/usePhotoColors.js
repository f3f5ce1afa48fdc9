import * as skia from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { findPhotoColors } from '../../graphics/painting/photoColors';
import { useStores } from '../useStores';

/** The colors of the page's photo, which is read once `isEnabled`. A page without a readable photo has none. */
export function usePhotoColors(pageId, isEnabled) {
    const { pages } = useStores();
    const { data = [] } = useQuery({
        queryKey: ['photoColors', pageId],
        async queryFn() {
            const bytes = await pages.getState().readPhoto(pageId);
            return bytes ? findPhotoColors(skia, bytes) : [];
        },
        enabled: isEnabled,
        networkMode: 'always',
        staleTime: Infinity,
    });
    return data;
}
