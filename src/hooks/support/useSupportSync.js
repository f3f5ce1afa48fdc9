import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useStoreState } from '../useStoreState';
import { SUPPORT_HISTORY_KEY } from './useSupportHistory';

/** Sends queued support messages from any screen while the device is online. */
export function useSupportSync() {
    const { network } = useServices();
    const { messageQueue } = useStores();
    const queryClient = useQueryClient();
    const history = useStoreState('supportThread', (state) => state.history);
    const localMessages = useStoreState('messageQueue', (state) => state.messages);
    const lastSentId = localMessages.findLast(({ localState }) => localState === 'sent')?.id;

    useEffect(() => {
        const { resumeSending, pauseSending } = messageQueue.getState();
        const unsubscribe = network.subscribe((isOnline) => (isOnline ? resumeSending() : pauseSending()));
        return () => {
            unsubscribe();
            // After sign-out, a retry would post with the next user's token.
            pauseSending();
        };
    }, [network, messageQueue]);

    useEffect(() => {
        if (lastSentId) {
            queryClient.invalidateQueries({ queryKey: SUPPORT_HISTORY_KEY });
        }
    }, [lastSentId, queryClient]);

    useEffect(() => {
        messageQueue.getState().removeDeliveredMessages(history);
    }, [history, localMessages, messageQueue]);
}
