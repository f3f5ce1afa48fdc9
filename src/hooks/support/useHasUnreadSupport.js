import { useIsFocused } from '@react-navigation/native';
import { useSupportHistory } from './useSupportHistory';
import { useUnreadReply } from './useUnreadReply';

const POLL_INTERVAL_MS = 30_000;

// Support only replies, so an empty thread needs no polling.
function getPollInterval({ state }) {
    return state.data?.length > 0 && POLL_INTERVAL_MS;
}

/** Checks for a reply from support while the calling screen is focused. */
export function useHasUnreadSupport() {
    const { history } = useSupportHistory({ enabled: useIsFocused(), refetchInterval: getPollInterval });
    return useUnreadReply(history).unreadReplyAt !== null;
}
