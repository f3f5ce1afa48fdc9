import { Platform } from 'react-native';
import { getPagePicture } from '../../utilities/child/childPictures';
import { useAction } from '../useAction';
import { useDialog } from '../useDialog';
import { useStores } from '../useStores';
import { useChildCopy } from './useChildCopy';

const SYSTEM_LOCK_NAME = Platform.select({ android: 'app pinning', default: 'Guided Access' });
const QUESTION = {
    icon: 'teddy-bear',
    title: 'Hand to a child?',
    message:
        'They get big, simple tools and color their own copies. They can’t delete, send or buy anything. ' +
        'Tap the lock to come back.\n\n' +
        `To keep them out of other apps too, turn on ${SYSTEM_LOCK_NAME}.`,
    confirmLabel: 'Start child mode',
};
const FAILURE_MESSAGE = {
    title: 'We couldn’t start child mode',
    message: 'Your device may be low on storage. Free some space and try again.',
};

/** Returns `handToChild(pageId)`, which asks first. With the optional `pageId`, the child starts on a copy of it. */
export function useHandToChild() {
    const { childMode, pages } = useStores();
    const { confirm } = useDialog();
    const getChildCopy = useChildCopy();

    const [enterChildMode] = useAction(
        async (pageId) => {
            const allPages = pages.getState().pages;
            await childMode.getState().removeChangedCopies(allPages);
            const page = allPages.find(({ id }) => id === pageId);
            const copy = page && (await getChildCopy(getPagePicture(page, allPages, childMode.getState().copies)));
            await childMode.getState().enter(copy?.id);
        },
        { failureMessage: FAILURE_MESSAGE },
    );

    return async function handToChild(pageId) {
        if (await confirm(QUESTION)) {
            enterChildMode(pageId);
        }
    };
}
