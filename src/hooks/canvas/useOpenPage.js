import * as skia from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { createPainting } from '../../graphics/painting/painting';
import { encodeSaveFiles } from '../../graphics/painting/saveFiles';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useStoreState } from '../useStoreState';
import { createAutosaver } from './autosaver';

/**
 * Opens a page and keeps it saved. `status` is 'loading', 'missing', 'damaged' or 'ready'; a ready page has a
 * `painting`, its `autosaver` and `wasFinished`, its status on opening.
 */
export function useOpenPage(pageId) {
    const { crashReporter, imageEncoder, swapFiles } = useServices();
    const { pages } = useStores();
    const isInverted = useStoreState('pages', (state) => state.pages.find(({ id }) => id === pageId)?.filter.invert);
    const isMissing = isInverted === undefined;
    const [openedPage, setOpenedPage] = useState({ status: 'loading' });
    const [attemptCount, setAttemptCount] = useState(0);
    const [hasSaveFailed, setHasSaveFailed] = useState(false);

    useEffect(() => {
        if (isMissing) {
            return undefined;
        }
        const { readLineArt, readColorLayer, saveColorLayer } = pages.getState();
        let isClosed = false;
        let closePainting = null;

        function handleSaveResult(error) {
            setHasSaveFailed(Boolean(error));
            if (error) {
                crashReporter.reportError(error);
            }
        }

        async function openPainting() {
            const [lineArt, colorLayerBytes] = await Promise.all([readLineArt(pageId), readColorLayer(pageId)]);
            if (isClosed) {
                return;
            }
            const { finishedAt } = pages.getState().pages.find(({ id }) => id === pageId);
            const swapFile = swapFiles.open();
            const painting = createPainting(skia, { lineArt, isInverted, colorLayerBytes, swapFile });

            // A finished page whose changes were all undone is finished again, with its date.
            async function savePainting() {
                const isUnchanged = painting.store.getState().revision === 0;
                const files = await encodeSaveFiles(skia, painting, imageEncoder);
                await saveColorLayer(pageId, { ...files, finishedAt: isUnchanged ? finishedAt : null });
            }

            const autosaver = createAutosaver({
                store: painting.store,
                save: savePainting,
                onResult: handleSaveResult,
            });
            closePainting = () => {
                painting.finishStroke();
                autosaver.stop().then(painting.dispose).then(swapFile.close);
            };
            setOpenedPage({ status: 'ready', painting, autosaver, wasFinished: finishedAt !== null });
        }

        openPainting().catch((error) => {
            crashReporter.reportError(error);
            setOpenedPage({ status: 'damaged' });
        });
        return () => {
            isClosed = true;
            closePainting?.();
            setOpenedPage({ status: 'loading' });
        };
    }, [attemptCount, crashReporter, imageEncoder, isInverted, isMissing, pageId, pages, swapFiles]);

    const reopenPage = () => setAttemptCount(attemptCount + 1);
    return isMissing ? { status: 'missing' } : { ...openedPage, hasSaveFailed, reopenPage };
}
