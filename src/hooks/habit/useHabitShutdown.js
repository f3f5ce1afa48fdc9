import { useEffect } from 'react';
import { useServices } from '../useServices';

/**
 * Stops the reminders and the app lock when `isSignedOut`, which includes a deleted account and a revoked session.
 * The cleanup of useHabitSync cannot do this, because it also runs when Android destroys the activity.
 */
export function useHabitShutdown(isSignedOut) {
    const { appLock, crashReporter, reminders } = useServices();

    useEffect(() => {
        if (!isSignedOut) {
            return;
        }
        reminders.cancelAll().catch(crashReporter.reportError);
        if (appLock.isSupported) {
            appLock.clearConfig().catch(crashReporter.reportError);
        }
    }, [isSignedOut, appLock, crashReporter, reminders]);
}
