import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getLastReplyAt } from '../../utilities/support/supportMessages';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

const READ_AT_KEY = ['supportReadAt'];

/**
 * `unreadReplyAt` is the time of support's latest reply in `history` if it is unread, or null.
 * `markRead` takes that server time, so the device clock has no effect.
 */
export function useUnreadReply(history) {
    const { userProfile } = useServices();
    const queryClient = useQueryClient();
    const uid = useStoreState('session', (state) => state.user?.uid);
    const lastReplyAt = getLastReplyAt(history);

    const { data: readAt } = useQuery({
        queryKey: READ_AT_KEY,
        queryFn: () => userProfile.getSupportReadAt(uid),
        enabled: lastReplyAt !== null,
        staleTime: Infinity,
    });

    // After a failed write the reply shows as unread again at the next launch.
    const { mutate: markRead } = useMutation({
        mutationFn: (replyAt) => userProfile.setSupportReadAt(uid, replyAt),
        onMutate: (replyAt) => queryClient.setQueryData(READ_AT_KEY, replyAt),
    });

    const isUnread = readAt === null || (readAt !== undefined && readAt < lastReplyAt);
    return { unreadReplyAt: isUnread ? lastReplyAt : null, markRead };
}
