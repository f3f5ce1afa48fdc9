import * as skia from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { recordArtwork } from '../../graphics/painting/recordArtwork';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { disposeAfterFrame } from './disposeAfterFrame';

/** The saved page at full resolution, as `{ picture, size }`. It is null while loading and when unreadable. */
export function useFinishedPicture(pageId) {
    const { crashReporter } = useServices();
    const { pages } = useStores();
    const [artwork, setArtwork] = useState(null);

    useEffect(() => {
        const { pages: allPages, readLineArt, readColorLayer } = pages.getState();
        let isMounted = true;
        let loadedArtwork = null;

        async function loadArtwork() {
            const [lineArt, colorLayerBytes] = await Promise.all([readLineArt(pageId), readColorLayer(pageId)]);
            const isInverted = allPages.find(({ id }) => id === pageId).filter.invert;
            if (isMounted) {
                loadedArtwork = recordArtwork(skia, { lineArt, colorLayerBytes, isInverted });
                setArtwork(loadedArtwork);
            }
        }

        loadArtwork().catch(crashReporter.reportError);
        return () => {
            isMounted = false;
            setArtwork(null);
            disposeAfterFrame(() => (loadedArtwork ? [loadedArtwork.picture] : []));
        };
    }, [crashReporter, pageId, pages]);

    return artwork;
}
