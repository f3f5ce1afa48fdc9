import { useCallback } from 'react';
import { getSubscriptionEndMs } from '../../utilities/account/entitlement';
import { hasColoredToday } from '../../utilities/habit/streak';
import { getLocalDate } from '../../utilities/localDate';
import { useStoreState } from '../useStoreState';

/** Returns a function that schedules the reminders. It never rejects, and does nothing while an input is unknown. */
export function useSyncReminders() {
    const { enabled, time, hasPermission, hasLoadFailed, syncSchedule } = useStoreState('reminder');
    const { entitlement, hasPremium } = useStoreState('entitlement');
    const lastColoredDate = useStoreState('streak', (state) => state.lastColoredDate);
    const isKnown = hasPermission !== null && !hasLoadFailed && entitlement !== null;
    // Without premium, a reminder would lead only to the Paywall.
    const isActive = enabled && hasPermission && hasPremium;
    const endMs = hasPremium ? getSubscriptionEndMs(entitlement) : 0;

    return useCallback(async () => {
        if (isKnown) {
            const skipToday = hasColoredToday({ lastColoredDate }, getLocalDate(new Date()));
            await syncSchedule({ isActive, time, skipToday, endMs });
        }
    }, [syncSchedule, isKnown, isActive, time, lastColoredDate, endMs]);
}
