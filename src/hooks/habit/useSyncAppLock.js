import { useCallback } from 'react';
import { getPremiumEndMs } from '../../utilities/account/entitlement';
import { getLatestDraftId } from '../../utilities/habit/appLock';
import { useStoreState } from '../useStoreState';

/** Returns a function that sends the lock configuration to the native module. It never rejects. */
export function useSyncAppLock() {
    const syncConfig = useStoreState('appLock', (state) => state.syncConfig);
    const draftPageId = useStoreState('pages', ({ pages }) => getLatestDraftId(pages));
    // Unlocking needs Canvas and Canvas needs premium, so the lock must end when premium does.
    const premiumEndMs = useStoreState('entitlement', ({ entitlement, hasPremium }) =>
        hasPremium ? getPremiumEndMs(entitlement) : 0,
    );
    const isPremiumUnknown = useStoreState('entitlement', (state) => state.hasLoadFailed && !state.entitlement);

    return useCallback(async () => {
        if (!isPremiumUnknown) {
            await syncConfig({ premiumEndMs, draftPageId });
        }
    }, [syncConfig, isPremiumUnknown, premiumEndMs, draftPageId]);
}
