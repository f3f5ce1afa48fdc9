import { useEffect } from 'react';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';
import { useSyncEffect } from '../useSyncEffect';

/** Removes what must not stay on the device: old cached files, and the data of a deleted account. */
export function useLocalCleanup() {
    const { crashReporter, fileCache } = useServices();
    const sessionStatus = useStoreState('session', (state) => state.status);
    const settleRequests = useStoreState('accountDeletion', (state) => state.settleRequests);

    // Only at launch, when no screen is using a picked photo.
    useEffect(() => {
        fileCache.removeOldFiles().catch(crashReporter.reportError);
    }, [crashReporter, fileCache]);

    useSyncEffect(settleRequests);

    // Firebase ends the session of an account that has been deleted.
    useEffect(() => {
        if (sessionStatus === 'signedOut') {
            settleRequests();
        }
    }, [settleRequests, sessionStatus]);
}
