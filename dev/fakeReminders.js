import { getUpcomingReminders } from '../src/utilities/habit/reminderSchedule';
import { getLocalDate } from '../src/utilities/localDate';

/**
 * Shows no notification. It records `calls` and keeps `pendingReminders`.
 * Set `isPermissionGranted` to false to deny the permission.
 */
export function createFakeReminders() {
    const reminders = {
        isPermissionGranted: true,
        calls: [],
        pendingReminders: [],

        hasPermission: async () => reminders.isPermissionGranted,

        async requestPermission() {
            reminders.calls.push({ name: 'requestPermission' });
            return reminders.isPermissionGranted;
        },

        async schedule(time, { skipToday = false, endMs } = {}) {
            reminders.calls.push({ name: 'schedule', time, skipToday });
            reminders.pendingReminders = getUpcomingReminders({ time, skipToday, endMs, now: new Date() });
        },

        async cancelToday() {
            reminders.calls.push({ name: 'cancelToday' });
            reminders.pendingReminders = reminders.pendingReminders.filter(
                ({ date }) => date !== getLocalDate(new Date()),
            );
        },

        async cancelAll() {
            reminders.calls.push({ name: 'cancelAll' });
            reminders.pendingReminders = [];
        },
    };
    return reminders;
}
