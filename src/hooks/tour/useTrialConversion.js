import * as skia from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import { getTotalProgress } from '../../graphics/editing/drafter';
import { encodePhoto } from '../../graphics/editing/encodeSource';
import { convertPhoto } from '../../graphics/lineArt/convertPhoto';
import { encodeThumbnail } from '../../graphics/page/renderPage';
import { loadPhoto } from '../../graphics/photo/loadPhoto';
import { DEFAULT_FRAMING } from '../../utilities/create/framing';
import { isPhotoTooLarge } from '../../utilities/create/photoLimits';
import { formatPhotoTitle } from '../../utilities/create/photoTitle';
import { useCancellableAction } from '../useCancellableAction';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

const CONVERTING_RESULT = { status: 'converting' };

/**
 * Converts `pickedPhoto` on mount, and stores the result as the trial page. `status` is converting, ready, tooLarge,
 * unreadable or unconvertible. A ready result has `page`, from convertPhoto, and `isStored`.
 */
export function useTrialConversion(pickedPhoto) {
    const { crashReporter, inference, photoDecoder } = useServices();
    const savePage = useStoreState('trialPage', (state) => state.savePage);
    const [result, setResult] = useState(CONVERTING_RESULT);
    const isTooLarge = isPhotoTooLarge(pickedPhoto);

    async function storePage(photo, { lineArt }) {
        try {
            await savePage({
                title: formatPhotoTitle(new Date()),
                source: 'photo',
                lineArt,
                thumbnail: encodeThumbnail(skia, { lineArt }),
                photo: await encodePhoto(skia, photo, DEFAULT_FRAMING),
            });
            return true;
        } catch (error) {
            crashReporter.reportError(error);
            return false;
        }
    }

    async function drawPage(photo, { signal, setProgress }) {
        const onProgress = (share) => setProgress(getTotalProgress(share));
        try {
            const page = await convertPhoto(skia, photo, { inference, signal, onProgress });
            if (signal.aborted) {
                return;
            }
            if (page.inferenceError) {
                crashReporter.reportError(page.inferenceError);
            }
            setResult({ status: 'ready', page, isStored: await storePage(photo, page) });
        } catch (error) {
            crashReporter.reportError(error);
            setResult({ status: 'unconvertible' });
        }
    }

    const [startConversion, { progress }] = useCancellableAction(async (_input, controls) => {
        setResult(CONVERTING_RESULT);
        const photo = await loadPhoto(skia, photoDecoder, pickedPhoto).catch(() => null);
        if (photo) {
            await drawPage(photo, controls);
            photo.image.dispose();
        } else {
            setResult({ status: 'unreadable' });
        }
    });

    const startOnMount = useEffectEvent(startConversion);
    useEffect(() => {
        if (!isTooLarge) {
            startOnMount();
        }
    }, [isTooLarge]);

    return isTooLarge ? { status: 'tooLarge' } : { ...result, progress, retryConversion: () => startConversion() };
}
