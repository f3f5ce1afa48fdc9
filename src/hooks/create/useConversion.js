import * as skia from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { createConverter } from '../../graphics/lineArt/converter';
import { framePhoto } from '../../graphics/photo/framePhoto';
import { useServices } from '../useServices';

/**
 * Converts the framed `image` each time `filter` changes. `result` is `{ lineArt, edgeRatio }` of the latest finished
 * conversion of this framing, or null.
 */
export function useConversion(image, framing, { threshold, thickness, blur }) {
    const { crashReporter } = useServices();
    const converterRef = useRef(null);
    const [conversion, setConversion] = useState(null);
    const [progress, setProgress] = useState(0);
    const [hasFailed, setHasFailed] = useState(false);
    const [retryCount, setRetryCount] = useState(0);

    useEffect(() => {
        if (!image) {
            return undefined;
        }
        const framedImage = framePhoto(skia, image, framing);
        const converter = createConverter(skia, framedImage);
        converterRef.current = converter;
        return () => {
            converter.dispose();
            framedImage.dispose();
        };
    }, [image, framing, retryCount]);

    useEffect(() => {
        if (!image) {
            return undefined;
        }
        const abortController = new AbortController();
        const { signal } = abortController;
        converterRef.current
            .convert({ threshold, thickness, blur }, { signal, onProgress: setProgress })
            .then((result) => !signal.aborted && setConversion({ framing, result }))
            .catch((error) => {
                crashReporter.reportError(error);
                setHasFailed(true);
            });
        return () => abortController.abort();
    }, [image, framing, retryCount, threshold, thickness, blur, crashReporter]);

    // A failed converter may have cached blank stage results, so a change of `retryCount` replaces it.
    function retryConversion() {
        setConversion(null);
        setProgress(0);
        setHasFailed(false);
        setRetryCount((count) => count + 1);
    }

    return {
        result: conversion?.framing === framing ? conversion.result : null,
        progress,
        hasFailed,
        retryConversion,
        /** Resolves to the result for the current `filter`, which `result` may still lag behind. */
        waitForResult: () => converterRef.current.convert({ threshold, thickness, blur }, {}),
    };
}
