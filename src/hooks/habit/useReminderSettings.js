import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';
import { useSyncReminders } from './useSyncReminders';

/** Returns the props of ReminderRows. */
export function useReminderSettings() {
    const { device, timePicker } = useServices();
    const reminder = useStoreState('reminder');
    const hasPremium = useStoreState('entitlement', (state) => state.hasPremium);
    const syncReminders = useSyncReminders();
    const [changeEnabled] = useAction(reminder.setEnabled, {
        failureMessage: {
            title: 'The reminder didn’t turn on',
            message: 'Please try again in a moment.',
        },
    });

    return {
        hasPremium,
        isEnabled: reminder.enabled,
        time: reminder.time,
        timeLabel: timePicker.formatTime(reminder.time),
        isPermissionDenied: reminder.enabled && reminder.hasPermission === false,
        hasFailed: reminder.hasSaveFailed || reminder.hasSyncFailed,
        TimePicker: timePicker.TimePicker,
        onChangeEnabled: changeEnabled,
        onChangeTime: reminder.setTime,
        onOpenSettings: () => device.openSettings(),
        onRetry: () => Promise.all([reminder.save(), syncReminders()]),
    };
}
