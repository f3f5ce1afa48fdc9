import * as Notifications from 'expo-notifications';
import { createTaskQueue } from '../scheduling/taskQueue';
import { getUpcomingReminders } from '../utilities/habit/reminderSchedule';
import { getLocalDate } from '../utilities/localDate';

const CHANNEL_ID = 'daily-reminder';

// The timestamp is part of the identifier, so a change of time or time zone replaces the notification.
function getIdentifier({ date, triggerAt }) {
    return `${date}_${triggerAt.getTime()}`;
}

/** Does nothing on iOS. */
function createChannel() {
    return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Daily reminder',
        importance: Notifications.AndroidImportance.DEFAULT,
    });
}

async function getPendingIdentifiers() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
}

function cancelNotifications(identifiers) {
    return Promise.all(identifiers.map((identifier) => Notifications.cancelScheduledNotificationAsync(identifier)));
}

function scheduleNotification(reminder) {
    return Notifications.scheduleNotificationAsync({
        identifier: getIdentifier(reminder),
        content: { ...reminder.message, sound: true },
        trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: reminder.triggerAt,
            channelId: CHANNEL_ID,
        },
    });
}

async function cancelToday() {
    const pendingIdentifiers = await getPendingIdentifiers();
    await cancelNotifications(
        pendingIdentifiers.filter((identifier) => identifier.startsWith(getLocalDate(new Date()))),
    );
    await Notifications.dismissAllNotificationsAsync();
}

/** Daily reminders, which are the app's only notifications. */
export function createReminders() {
    // Serialized, so that a schedule in progress cannot restore a reminder that a later call cancels.
    const enqueue = createTaskQueue();
    // Android's force stop ends the process and removes its alarms, but expo-notifications still lists them.
    let hasScheduledInProcess = false;

    async function replaceSchedule(time, { skipToday, endMs }) {
        await createChannel();
        const pendingIdentifiers = await getPendingIdentifiers();
        const reminders = getUpcomingReminders({ time, skipToday, endMs, now: new Date() });
        const requiredIdentifiers = reminders.map(getIdentifier);
        const needsAlarm = (reminder) =>
            !hasScheduledInProcess || !pendingIdentifiers.includes(getIdentifier(reminder));

        await cancelNotifications(pendingIdentifiers.filter((identifier) => !requiredIdentifiers.includes(identifier)));
        await Promise.all(reminders.filter(needsAlarm).map(scheduleNotification));
        hasScheduledInProcess = true;
    }

    return {
        hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

        /** Resolves to whether the permission is granted. */
        async requestPermission() {
            // Android 13 shows the permission prompt only after a channel exists.
            await createChannel();
            return (await Notifications.requestPermissionsAsync()).granted;
        },

        /** Replaces the pending reminders with one a day at `time` ('HH:mm'), until `options.endMs`. Idempotent. */
        schedule: (time, options = {}) => enqueue(() => replaceSchedule(time, options)),

        cancelToday: () => enqueue(cancelToday),

        cancelAll: () => enqueue(() => Notifications.cancelAllScheduledNotificationsAsync()),
    };
}
