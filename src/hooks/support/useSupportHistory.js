import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { mergeHistory } from '../../utilities/support/supportMessages';
import { useServices } from '../useServices';

export const SUPPORT_HISTORY_KEY = ['supportHistory'];

/** The loaded part of the server's thread, oldest first. Each refetch requests only newer messages. */
export function useSupportHistory(queryOptions) {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const getHistory = () => queryClient.getQueryData(SUPPORT_HISTORY_KEY) ?? [];

    const query = useQuery({
        queryKey: SUPPORT_HISTORY_KEY,
        async queryFn() {
            const page = await api.support.listMessages({ after: getHistory().at(-1)?.sequence });
            return mergeHistory(getHistory(), page);
        },
        ...queryOptions,
    });

    const olderPage = useMutation({
        mutationFn: () => api.support.listMessages({ before: getHistory()[0].sequence }),
        onSuccess: (page) => queryClient.setQueryData(SUPPORT_HISTORY_KEY, mergeHistory(getHistory(), page)),
    });

    const history = query.data ?? [];
    // Sequence numbers start at 1 and have no gaps.
    return { query, history, olderPage, hasOlderPage: history.length > 0 && history[0].sequence > 1 };
}
