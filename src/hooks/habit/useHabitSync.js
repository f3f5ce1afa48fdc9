import { useCallback } from 'react';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useSyncEffect } from '../useSyncEffect';
import { useSyncAppLock } from './useSyncAppLock';
import { useSyncReminders } from './useSyncReminders';

/** Keeps the pending reminders and the native lock configuration consistent with the signed-in user's stores. */
export function useHabitSync() {
    const { crashReporter } = useServices();
    const { appLock, reminder } = useStores();

    const refreshPermissions = useCallback(() => {
        reminder.getState().refreshPermission().catch(crashReporter.reportError);
        appLock.getState().refreshPermission().catch(crashReporter.reportError);
    }, [appLock, crashReporter, reminder]);

    useSyncEffect(refreshPermissions);
    useSyncEffect(useSyncReminders());
    useSyncEffect(useSyncAppLock());
}
