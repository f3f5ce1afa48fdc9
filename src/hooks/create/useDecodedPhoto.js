import * as skia from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { decodeImage } from '../../graphics/page/decodeImage';
import { RASTER_LONG_EDGE } from '../../graphics/page/pageSize';
import { isPhotoTooLarge } from '../../utilities/create/photoLimits';
import { useServices } from '../useServices';

/** Returns `{ status, image }` for a picked photo. `status` is loading, ready, tooLarge or unreadable. */
export function useDecodedPhoto(photo) {
    const { photoDecoder } = useServices();
    const [state, setState] = useState({ status: 'loading' });
    const isTooLarge = isPhotoTooLarge(photo);

    useEffect(() => {
        let isCancelled = false;
        let image;

        async function decodePhoto() {
            const bytes = await photoDecoder.downsamplePhoto(photo, RASTER_LONG_EDGE);
            if (!isCancelled) {
                image = decodeImage(skia, bytes);
                setState({ status: 'ready', image });
            }
        }

        if (!isTooLarge) {
            decodePhoto().catch(() => setState({ status: 'unreadable' }));
        }
        return () => {
            isCancelled = true;
            image?.dispose();
        };
    }, [photo, photoDecoder, isTooLarge]);

    return isTooLarge ? { status: 'tooLarge' } : state;
}
