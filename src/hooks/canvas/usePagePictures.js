import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { runOnUIAsync } from 'react-native-worklets';
import { disposeAfterFrame } from './disposeAfterFrame';

function setSharedValue(sharedValue, value) {
    'worklet';
    sharedValue.set(value);
}

/**
 * The SkPictures that the UI thread draws. They hold only CPU images and paths, so they can cross threads.
 * `redrawColor()` shows the stroke in progress without a React render.
 */
export function usePagePictures(painting) {
    const [{ initialColor, fixedPictures }] = useState(() => ({
        fixedPictures: {
            shading: painting.lineLayer.createShadingPicture(),
            rasterLines: painting.lineLayer.createRasterPicture(),
            vectorLines: painting.lineLayer.createVectorPicture(),
        },
        initialColor: painting.createColorPicture(),
    }));
    const color = useSharedValue(initialColor);
    const redrawRef = useRef(null);

    useEffect(() => {
        let shownPicture = initialColor;
        let isStale = false;
        let isSending = false;

        // At most one picture is pending, so the points that arrive meanwhile are shaded together.
        async function redrawPicture() {
            isStale = true;
            while (isStale && !isSending) {
                isStale = false;
                const picture = painting.createColorPicture();
                isSending = true;
                await runOnUIAsync(setSharedValue, color, picture);
                // Any earlier, the UI thread could still read the old picture, which throws once it is disposed of.
                shownPicture.dispose();
                shownPicture = picture;
                isSending = false;
            }
        }

        redrawRef.current = redrawPicture;
        const unsubscribe = painting.store.subscribe(redrawPicture);
        const stopIndexing = painting.lineLayer.indexInBackground();
        return () => {
            redrawRef.current = null;
            isStale = false;
            unsubscribe();
            stopIndexing();
            disposeAfterFrame(() => [shownPicture, ...Object.values(fixedPictures)]);
        };
    }, [color, fixedPictures, initialColor, painting]);

    const pictures = useMemo(() => ({ color, ...fixedPictures }), [color, fixedPictures]);
    return { pictures, redrawColor: () => redrawRef.current?.() };
}
