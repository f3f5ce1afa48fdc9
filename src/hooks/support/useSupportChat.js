import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { RequestError } from '../../utilities/requestError';
import { buildThread } from '../../utilities/support/supportMessages';
import { useAction } from '../useAction';
import { useDialog } from '../useDialog';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useStoreState } from '../useStoreState';
import { useSupportHistory } from './useSupportHistory';
import { useUnreadReply } from './useUnreadReply';

const POLL_INTERVAL_MS = 4000;

/** The open chat: the server's thread followed by the local queue. Marks replies as read while `isAtLatest`. */
export function useSupportChat({ isAtLatest }) {
    const { api } = useServices();
    const dialog = useDialog();
    const { messageQueue, supportDraft } = useStores();
    const { history, addMessages } = useStoreState('supportThread');
    const localMessages = useStoreState('messageQueue', (state) => state.messages);
    const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
    const query = useSupportHistory({ refetchInterval: POLL_INTERVAL_MS });
    const { unreadReplyAt, markRead } = useUnreadReply();
    const messages = useMemo(() => buildThread(history, localMessages), [history, localMessages]);
    const [loadOlderPage, olderPage] = useAction(
        async () => addMessages(await api.support.listMessages({ before: history[0].sequence })),
        { isExpectedError: (error) => error instanceof RequestError },
    );

    useEffect(() => {
        if (unreadReplyAt !== null && isAtLatest && isForeground) {
            markRead(unreadReplyAt);
        }
    }, [unreadReplyAt, isAtLatest, isForeground, markRead]);

    function showStorageError() {
        dialog.showMessage({
            title: 'We couldn’t save that',
            message: 'Your device may be out of space. Free some up, then try again.',
        });
    }

    async function sendDraft() {
        const { draft, setDraft } = supportDraft.getState();
        // A second tap finds the draft cleared.
        if (draft === '') {
            return;
        }
        setDraft('');
        try {
            await messageQueue.getState().enqueueMessage(draft);
        } catch {
            setDraft(draft);
            showStorageError();
        }
    }

    function retryMessage(message) {
        messageQueue.getState().retryMessage(message).catch(showStorageError);
    }

    async function discardMessage(message) {
        const isConfirmed = await dialog.confirm({
            title: 'Delete this message?',
            message: 'We’ll stop trying to send it.',
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) {
            await messageQueue.getState().discardMessage(message).catch(showStorageError);
        }
    }

    return {
        query,
        messages,
        hasUnreadReply: unreadReplyAt !== null,
        // Sequence numbers start at 1 and have no gaps.
        olderPageStatus: history[0]?.sequence > 1 ? olderPage.status : 'none',
        loadOlderPage,
        sendDraft,
        retryMessage,
        discardMessage,
    };
}
