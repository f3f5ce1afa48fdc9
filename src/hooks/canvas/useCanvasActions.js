import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useHandToChild } from '../child/useHandToChild';
import { useFinishPage } from '../habit/useFinishPage';
import { useAction } from '../useAction';
import { useDialog } from '../useDialog';
import { useSaveChanges } from './useSaveChanges';

const PAPER_QUESTION = {
    title: 'Did you color it on paper?',
    message: 'This page has no color here yet. A printed copy that you colored by hand counts too.',
    confirmLabel: 'Yes, on paper',
    cancelLabel: 'Keep coloring',
};
export const LEAVE_QUESTION = {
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
 * Everything that needs the page saved first: finishing, printing, sharing, child mode, backgrounding and leaving.
 * `shouldIgnoreBack()` tells that a Back action was really the start of a stroke.
 */
export function useCanvasActions({ pageId, painting, autosaver, shouldIgnoreBack }) {
    const navigation = useNavigation();
    const { confirm, showMessage } = useDialog();
    const finishPage = useFinishPage();
    const handToChild = useHandToChild();
    const saveChanges = useSaveChanges(painting, autosaver);

    const [savePage, { isPending: isSaving }] = useAction(
        async ({ onSaved, onUnsaved }) => {
            if (await saveChanges()) {
                await onSaved?.();
            } else {
                // Not awaited: the page is no longer saving while a dialog is open.
                onUnsaved?.();
            }
        },
        { failureMessage: SAVE_FAILED_MESSAGE },
    );
    const runAfterSaving = (onSaved) => savePage({ onSaved, onUnsaved: () => showMessage(SAVE_FAILED_MESSAGE) });

    const handleBeforeRemove = useEffectEvent((event) => {
        const leavePage = () => navigation.dispatch(event.data.action);
        if (event.data.action.type === 'GO_BACK' && shouldIgnoreBack()) {
            event.preventDefault();
        } else if (autosaver.hasUnsavedChanges()) {
            event.preventDefault();
            savePage({ onSaved: leavePage, onUnsaved: async () => (await confirm(LEAVE_QUESTION)) && leavePage() });
        }
    });
    useEffect(() => navigation.addListener('beforeRemove', (event) => handleBeforeRemove(event)), [navigation]);

    return {
        isSaving,
        retrySave: () => savePage({}),
        printPage: () =>
            runAfterSaving(() => navigation.navigate('Print', { pageIds: [pageId], isColored: painting.hasColor() })),
        sharePage: () => runAfterSaving(() => navigation.navigate('Share', { pageId })),
        handPageToChild: () =>
            runAfterSaving(() => {
                // Not awaited, as above.
                handToChild(pageId);
            }),
        async markFinished() {
            if (painting.hasColor() || (await confirm(PAPER_QUESTION))) {
                runAfterSaving(() => finishPage(pageId));
            }
        },
    };
}
