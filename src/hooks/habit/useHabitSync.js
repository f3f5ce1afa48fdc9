import { useCallback, useEffect } from 'react';
import { useLifecycle } from '../useLifecycle';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useStoreState } from '../useStoreState';
import { useSyncAppLock } from './useSyncAppLock';
import { useSyncReminders } from './useSyncReminders';

/** Keeps the pending reminders and the native lock configuration consistent with the signed-in user's stores. */
export function useHabitSync() {
    const { crashReporter } = useServices();
    const { appLock, reminder } = useStores();
    const { enabled: isReminderEnabled, time, hasPermission } = useStoreState('reminder');
    const { enabled: isLockEnabled, lockedPackages, unlockedDate } = useStoreState('appLock');
    const syncReminders = useSyncReminders();
    const syncAppLock = useSyncAppLock();

    const refreshPermissions = useCallback(() => {
        reminder.getState().refreshPermission().catch(crashReporter.reportError);
        appLock.getState().refreshPermission().catch(crashReporter.reportError);
    }, [appLock, crashReporter, reminder]);

    useEffect(() => {
        refreshPermissions();
    }, [refreshPermissions]);

    useEffect(() => {
        syncReminders();
    }, [syncReminders, isReminderEnabled, time, hasPermission]);

    useEffect(() => {
        syncAppLock();
    }, [syncAppLock, isLockEnabled, lockedPackages, unlockedDate]);

    // Refills the reminders and retries a failed sync.
    useLifecycle((isForeground) => {
        if (isForeground) {
            refreshPermissions();
            syncReminders();
            syncAppLock();
        }
    });
}
