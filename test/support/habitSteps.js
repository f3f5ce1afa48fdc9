import { screen } from '@testing-library/react-native';
import { getUserKey } from '../../src/stores/storedRecord';
import { pressControl, TEST_UID } from './renderApp';

const TIMER_FUNCTIONS = [
    'cancelAnimationFrame',
    'cancelIdleCallback',
    'clearImmediate',
    'clearInterval',
    'clearTimeout',
    'hrtime',
    'nextTick',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'requestIdleCallback',
    'setImmediate',
    'setInterval',
    'setTimeout',
];

/** Makes Date run on from `localTime` ('YYYY-MM-DDTHH:mm'). Timers stay real. Undo with `jest.useRealTimers()`. */
export function setClock(localTime) {
    jest.useFakeTimers({ now: new Date(localTime), advanceTimers: true, doNotFake: TIMER_FUNCTIONS });
}

function seedRecord(services, name, value) {
    return services.storage.setItem(getUserKey(TEST_UID, name), JSON.stringify({ schemaVersion: 1, ...value }));
}

export function seedStreak(services, { current, best = current, lastColoredDate }) {
    return seedRecord(services, 'streak', { current, best, lastColoredDate, recentDates: [lastColoredDate] });
}

export function seedReminder(services, time) {
    return seedRecord(services, 'reminder', { enabled: true, time });
}

/** Grants the permission and turns the lock on for `lockedPackages`. */
export function seedAppLock(services, lockedPackages) {
    services.appLock.grantPermission();
    return seedRecord(services, 'appLock', {
        enabled: true,
        lockedPackages,
        unlockedDate: null,
        hasConsented: true,
        wasRevoked: false,
    });
}

/** Opens the colored page `title` from Home, marks it finished and waits for the celebration. */
export async function finishPage(title) {
    await pressControl(title);
    await pressControl('Mark finished');
    await screen.findByText('Page finished!');
}

export function getNextReminderTime({ reminders }) {
    return reminders.pendingReminders[0]?.triggerAt;
}
