import { useCallback } from 'react';
import { getPremiumEndMs } from '../../utilities/account/entitlement';
import { findLatestDraft } from '../../utilities/pages/progress';
import { useStoreState } from '../useStoreState';

/** Returns a function that configures the native lock. It never rejects, and does nothing while an input is unknown. */
export function useSyncAppLock() {
    const { enabled, lockedPackages, unlockedDate, hasLoadFailed, syncConfig } = useStoreState('appLock');
    const { entitlement, hasPremium } = useStoreState('entitlement');
    const draftPageId = useStoreState('pages', ({ pages }) => findLatestDraft(pages)?.id ?? null);
    const isKnown = !hasLoadFailed && entitlement !== null;
    // Unlocking needs Canvas and Canvas needs premium, so the lock must end when premium does.
    const premiumEndMs = hasPremium ? getPremiumEndMs(entitlement) : 0;

    return useCallback(async () => {
        if (isKnown) {
            await syncConfig({ enabled, lockedPackages, unlockedDate, premiumEndMs, draftPageId });
        }
    }, [syncConfig, isKnown, enabled, lockedPackages, unlockedDate, premiumEndMs, draftPageId]);
}
