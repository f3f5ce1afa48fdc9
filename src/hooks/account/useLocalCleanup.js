import { useEffect } from 'react';
import { useIsOnline } from '../useIsOnline';
import { useLifecycle } from '../useLifecycle';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

/** Removes what must not stay on the device: old cached files, and the data of a deleted account. */
export function useLocalCleanup() {
    const { crashReporter, fileCache } = useServices();
    const sessionStatus = useStoreState('session', (state) => state.status);
    const settleRequests = useStoreState('accountDeletion', (state) => state.settleRequests);
    const isOnline = useIsOnline();

    // Only at launch, when no screen is using a picked photo.
    useEffect(() => {
        fileCache.removeOldFiles().catch(crashReporter.reportError);
    }, [crashReporter, fileCache]);

    useEffect(() => {
        settleRequests();
    }, [settleRequests, sessionStatus, isOnline]);

    useLifecycle((isForeground) => {
        if (isForeground) {
            settleRequests();
        }
    });
}
