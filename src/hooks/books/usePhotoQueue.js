import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_PICKED_PHOTO_COUNT } from '../../utilities/books/book';
import { DEFAULT_RECIPE } from '../../utilities/create/recipe';
import { formatCount } from '../../utilities/formatCount';
import { openDrafter } from '../create/useDraftSource';
import { useSaveDraft } from '../create/useSaveDraft';
import { useCancellableAction } from '../useCancellableAction';
import { useDialog } from '../useDialog';
import { useServices } from '../useServices';

const BOOK_RECIPE = { ...DEFAULT_RECIPE, orientation: 'portrait' };
// Scenes that suit any occasion, used in turn.
const PAGE_SCENE_IDS = ['garden', 'hearts', 'castle', 'blossoms', 'mandala', 'space'];
const PICKER_FAILURE = { title: 'We couldn’t get those photos', message: 'Try again, or choose other photos.' };
const LEAVE_QUESTION = {
    title: 'Stop making pages?',
    message: 'The pages that are done stay in your book.',
    confirmLabel: 'Stop and leave',
    cancelLabel: 'Keep going',
};

/**
 * Turns up to `freeCount` picked photos into saved portrait pages, with one photo in memory at a time, and calls
 * `onPageSaved(pageId)` for each. With `hasScenes`, a cut-out subject gets a scene.
 * A photo that fails joins `failedPhotos`, and the queue continues.
 */
export function usePhotoQueue({ freeCount, hasScenes, onPageSaved }) {
    const navigation = useNavigation();
    const services = useServices();
    const saveDraft = useSaveDraft();
    const { confirm, showMessage } = useDialog();
    const [waitingPhotos, setWaitingPhotos] = useState([]);
    const [failedPhotos, setFailedPhotos] = useState([]);
    const maxCount = Math.min(MAX_PICKED_PHOTO_COUNT, freeCount);

    async function pickPhotos() {
        const photos = await services.photoPicker.pickManyFromGallery(maxCount);
        return photos.map((photo, index) => ({ ...photo, number: index + 1 }));
    }

    async function convertPhoto(photo, options) {
        const drafter = await openDrafter(services, photo);
        try {
            const draft = await drafter.draftPage(BOOK_RECIPE, options);
            if (draft) {
                const hasScene = hasScenes && !draft.hasBackground;
                const sceneId = hasScene ? PAGE_SCENE_IDS[(photo.number - 1) % PAGE_SCENE_IDS.length] : null;
                const page = await saveDraft(drafter, { ...BOOK_RECIPE, sceneId });
                await onPageSaved(page.id);
            }
        } finally {
            await drafter.dispose();
        }
    }

    async function convertPhotos(getPhotos, { reportProgress, setProgress, signal }) {
        const requestedPhotos = await getPhotos();
        // The book may have filled up before a retry.
        const photos = requestedPhotos.slice(0, maxCount);
        if (photos.length < requestedPhotos.length) {
            showMessage({
                title: 'That’s too many photos',
                message: `We’re adding the first ${formatCount(maxCount, 'photo')}.`,
            });
        }
        if (photos.length > 0) {
            setFailedPhotos([]);
        }
        for (const [index, photo] of photos.entries()) {
            setWaitingPhotos(photos.slice(index));
            await reportProgress(index / photos.length);
            const onProgress = (fraction) => setProgress((index + fraction) / photos.length);
            await convertPhoto(photo, { signal, onProgress }).catch((error) => {
                services.crashReporter.reportError(error);
                setFailedPhotos((earlierPhotos) => [...earlierPhotos, photo]);
            });
        }
    }

    const [runQueue, conversion] = useCancellableAction(
        (getPhotos, task) => convertPhotos(getPhotos, task).finally(() => setWaitingPhotos([])),
        { failureMessage: PICKER_FAILURE },
    );

    usePreventRemove(waitingPhotos.length > 0, async ({ data }) => {
        if (await confirm(LEAVE_QUESTION)) {
            navigation.dispatch(data.action);
        }
    });

    return {
        ...conversion,
        waitingPhotos,
        failedPhotos,
        addPhotos: () => runQueue(pickPhotos),
        retryFailedPhotos: () => runQueue(() => failedPhotos),
        dismissFailedPhotos: () => setFailedPhotos([]),
    };
}
