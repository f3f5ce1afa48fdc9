import { useEffect } from 'react';
import { useIsOnline } from '../useIsOnline';
import { useLifecycle } from '../useLifecycle';
import { useStoreState } from '../useStoreState';

/** Refreshes the entitlement at startup, when the connection changes and on each return to the foreground. */
export function useEntitlementSync() {
    const refresh = useStoreState('entitlement', (state) => state.refresh);
    const isOnline = useIsOnline();

    useEffect(() => {
        refresh();
    }, [refresh, isOnline]);

    useLifecycle((isForeground) => {
        if (isForeground) {
            refresh();
        }
    });
}
