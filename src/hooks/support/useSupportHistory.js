import { useQuery } from '@tanstack/react-query';
import { MESSAGE_PAGE_SIZE } from '../../utilities/support/supportMessages';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

export const SUPPORT_HISTORY_KEY = ['supportHistory'];

/** The query that adds the server's newer messages to the supportThread store. */
export function useSupportHistory(queryOptions) {
    const { api } = useServices();
    const { supportThread } = useStores();

    async function fetchNewerMessages({ signal }) {
        const { history, addMessages } = supportThread.getState();
        const page = await api.support.listMessages({ after: history.at(-1)?.sequence });
        // A response that arrives after account deletion must not be stored.
        if (signal.aborted) {
            return null;
        }
        await addMessages(page);
        return page.length === MESSAGE_PAGE_SIZE ? fetchNewerMessages({ signal }) : null;
    }

    return useQuery({ queryKey: SUPPORT_HISTORY_KEY, queryFn: fetchNewerMessages, ...queryOptions });
}
