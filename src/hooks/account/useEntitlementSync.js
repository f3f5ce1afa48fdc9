import { useStoreState } from '../useStoreState';
import { useSyncEffect } from '../useSyncEffect';

export function useEntitlementSync() {
    const refreshEntitlement = useStoreState('entitlement', (state) => state.refresh);
    useSyncEffect(refreshEntitlement);
}
