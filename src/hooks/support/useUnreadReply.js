import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { applyTimeout } from '../../scheduling/timeout';
import { getLastReplyAt, isLaterTime } from '../../utilities/support/supportMessages';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

const READ_TIMEOUT_MS = 10_000;
const RETRY_COUNT = 2;
const POLL_INTERVAL_MS = 30_000;

/**
 * `unreadReplyAt` is the time of support's latest reply if it is unread, or null. The device and the server each hold
 * a read time, and the later one replaces the other. `isChecking` is true until the server's has been asked for.
 */
export function useUnreadReply() {
    const { userProfile } = useServices();
    const isFocused = useIsFocused();
    const uid = useStoreState('session', (state) => state.user?.uid);
    const { history, readAt, markRead } = useStoreState('supportThread');
    const lastReplyAt = getLastReplyAt(history);
    const isUnread = isLaterTime(lastReplyAt, readAt);

    async function synchronizeReadAt({ signal }) {
        const serverReadAt = await applyTimeout(userProfile.getSupportReadAt(uid), READ_TIMEOUT_MS);
        // A write after account deletion would create its records again.
        if (signal.aborted) {
            return null;
        }
        if (isLaterTime(serverReadAt, readAt)) {
            await markRead(serverReadAt);
        } else if (isLaterTime(readAt, serverReadAt)) {
            await userProfile.setSupportReadAt(uid, readAt);
        }
        return null;
    }

    const { isFetched, isPaused } = useQuery({
        queryKey: ['supportReadAt', lastReplyAt, readAt],
        queryFn: synchronizeReadAt,
        enabled: isFocused && lastReplyAt !== null,
        retry: RETRY_COUNT,
        refetchInterval: ({ state }) => (isUnread || state.status === 'error') && POLL_INTERVAL_MS,
    });

    return { unreadReplyAt: isUnread ? lastReplyAt : null, isChecking: !isFetched && !isPaused, markRead };
}
