import { useIsFocused } from '@react-navigation/native';
import { useStoreState } from '../useStoreState';
import { useSupportHistory } from './useSupportHistory';
import { useUnreadReply } from './useUnreadReply';

const POLL_INTERVAL_MS = 30_000;

/** The text that marks the way to the chat, or undefined. Checks for replies while the calling screen is focused. */
export function useSupportMarker() {
    const hasHistory = useStoreState('supportThread', (state) => state.history.length > 0);
    const localMessages = useStoreState('messageQueue', (state) => state.messages);
    const { unreadReplyAt, isChecking } = useUnreadReply();
    // Support only replies, so a thread that is known to be empty needs no polling.
    const hasMessages = hasHistory || localMessages.length > 0;
    useSupportHistory({
        enabled: useIsFocused(),
        refetchInterval: ({ state }) => (hasMessages || state.status === 'error') && POLL_INTERVAL_MS,
        notifyOnChangeProps: [],
    });

    if (unreadReplyAt !== null && !isChecking) {
        return 'New reply';
    }
    return localMessages.some(({ localState }) => localState === 'failed') ? 'Not sent' : undefined;
}
