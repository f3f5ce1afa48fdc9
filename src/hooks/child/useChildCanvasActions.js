import { useNavigation } from '@react-navigation/native';
import { LEAVE_QUESTION } from '../canvas/useCanvasActions';
import { useSaveChanges } from '../canvas/useSaveChanges';
import { useFinishPage } from '../habit/useFinishPage';
import { useAction } from '../useAction';
import { useBackHandler } from '../useBackHandler';
import { useDialog } from '../useDialog';
import { useExitChildMode } from './useExitChildMode';

export const CHILD_FAILURE_MESSAGE = {
    title: 'Please ask a grown-up',
    message: 'This picture couldn’t be saved. The device may be low on storage.',
};

/** Each action saves first. After a failed save the child stays on the page, and only an adult can discard it. */
export function useChildCanvasActions({ pageId, painting, autosaver, wasFinished, shouldIgnoreBack }) {
    const navigation = useNavigation();
    const { confirm } = useDialog();
    const saveChanges = useSaveChanges(painting, autosaver);
    const finishPage = useFinishPage('ChildCelebration');
    const exitChildMode = useExitChildMode();

    const [runAfterSaving, { isPending: isSaving }] = useAction(
        async (onSaved) => {
            if (await saveChanges()) {
                await onSaved?.();
            }
        },
        { failureMessage: CHILD_FAILURE_MESSAGE },
    );
    // Neither a blank page nor an unchanged finished one counts for the streak or the app lock.
    const hasNewColor = () => painting.hasColor() && !(wasFinished && painting.store.getState().revision === 0);
    const showChooser = () => navigation.popTo('ChildChooser');
    const closePage = () => runAfterSaving(showChooser);
    useBackHandler(true, () => shouldIgnoreBack() || closePage());

    return {
        isSaving,
        closePage,
        retrySave: () => runAfterSaving(),
        markFinished: () => runAfterSaving(() => (hasNewColor() ? finishPage(pageId) : showChooser())),
        async exitChildMode() {
            if ((await saveChanges()) || (await confirm(LEAVE_QUESTION))) {
                exitChildMode();
            }
        },
    };
}
