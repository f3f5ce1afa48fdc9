import { useEffect, useMemo } from 'react';
import { buildThread } from '../../utilities/support/supportMessages';
import { useDialog } from '../useDialog';
import { useStores } from '../useStores';
import { useStoreState } from '../useStoreState';
import { useSupportHistory } from './useSupportHistory';
import { useUnreadReply } from './useUnreadReply';

const POLL_INTERVAL_MS = 4000;

/** The open chat: the server's thread followed by the local queue. Marks replies as read. */
export function useSupportChat() {
    const dialog = useDialog();
    const { messageQueue } = useStores();
    const localMessages = useStoreState('messageQueue', (state) => state.messages);
    const { query, history, olderPage, hasOlderPage } = useSupportHistory({ refetchInterval: POLL_INTERVAL_MS });
    const { unreadReplyAt, markRead } = useUnreadReply(history);
    const messages = useMemo(() => buildThread(history, localMessages), [history, localMessages]);

    useEffect(() => {
        if (unreadReplyAt !== null) {
            markRead(unreadReplyAt);
        }
    }, [unreadReplyAt, markRead]);

    function showStorageError() {
        dialog.showMessage({
            title: 'We couldn’t save that',
            message: 'Your device may be out of space. Free some up, then try again.',
        });
    }

    async function sendDraft() {
        const { draft, setDraft, enqueueMessage } = messageQueue.getState();
        // Cleared first, so that a second tap cannot send the same text.
        setDraft('');
        try {
            await enqueueMessage(draft);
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

    return { query, messages, olderPage, hasOlderPage, sendDraft, retryMessage, discardMessage };
}
