import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFinishPage } from '../habit/useFinishPage';
import { useSharePage } from '../print/useSharePage';
import { useDialog } from '../useDialog';
import { useLifecycle } from '../useLifecycle';
import { useServices } from '../useServices';

const PAPER_QUESTION = {
    title: 'Did you color it on paper?',
    message: 'This page has no color here yet. A printed copy that you colored by hand counts too.',
    confirmLabel: 'Yes, on paper',
    cancelLabel: 'Keep coloring',
};
const LEAVE_QUESTION = {
    title: 'Leave without saving?',
    message: 'Your latest coloring couldn’t be saved. If you leave now, this page goes back to its last save.',
    confirmLabel: 'Leave anyway',
    cancelLabel: 'Stay here',
    isDestructive: true,
};
const SAVE_FAILED_MESSAGE = {
    title: 'We couldn’t save this page',
    message: 'Check that your device has free space, then try again. Your coloring is still here.',
};

/**
 * Everything that needs the page saved first: finishing, printing, sharing, backgrounding and leaving.
 * `shouldIgnoreBack()` tells that a Back action was really the start of a stroke.
 */
export function useCanvasActions({ pageId, painting, autosaver, shouldIgnoreBack }) {
    const navigation = useNavigation();
    const { crashReporter } = useServices();
    const { confirm, showMessage } = useDialog();
    const finishPage = useFinishPage();
    const sharePage = useSharePage();
    const [isSaving, setIsSaving] = useState(false);

    /** Resolves to whether the page was saved and `onSaved` succeeded. */
    async function saveNow(onSaved) {
        painting.finishStroke();
        setIsSaving(true);
        try {
            const isSaved = await autosaver.flush();
            if (isSaved) {
                await onSaved?.();
            }
            return isSaved;
        } catch (error) {
            crashReporter.reportError(error);
            return false;
        } finally {
            setIsSaving(false);
        }
    }

    async function saveOrExplain(onSaved) {
        const isSaved = await saveNow(onSaved);
        if (!isSaved) {
            showMessage(SAVE_FAILED_MESSAGE);
        }
        return isSaved;
    }

    const handleBeforeRemove = useEffectEvent(async (event) => {
        if (event.data.action.type === 'GO_BACK' && shouldIgnoreBack()) {
            event.preventDefault();
        } else if (autosaver.hasUnsavedChanges()) {
            event.preventDefault();
            if (!isSaving && ((await saveNow()) || (await confirm(LEAVE_QUESTION)))) {
                navigation.dispatch(event.data.action);
            }
        }
    });
    useEffect(() => navigation.addListener('beforeRemove', (event) => handleBeforeRemove(event)), [navigation]);

    useLifecycle((isForeground) => {
        if (!isForeground) {
            painting.finishStroke();
            autosaver.flush();
        }
    });

    return {
        isSaving,
        retrySave: () => saveNow(),
        printPage: () => saveOrExplain(() => navigation.navigate('Print', { pageIds: [pageId] })),
        async sharePage() {
            if (await saveOrExplain()) {
                sharePage(pageId);
            }
        },
        async markFinished() {
            if (painting.hasColor() || (await confirm(PAPER_QUESTION))) {
                await saveOrExplain(() => finishPage(pageId));
            }
        },
    };
}
