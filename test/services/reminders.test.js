/** @jest-environment ./test/support/timeZoneEnvironment.js */
import * as Notifications from 'expo-notifications';
import { createFakeReminders } from '../../dev/fakeReminders';
import { createReminders } from '../../src/services/reminders';

const mockPendingRequests = new Map();

jest.mock('expo-notifications', () => ({
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getAllScheduledNotificationsAsync: async () => [...mockPendingRequests.values()],
    scheduleNotificationAsync: jest.fn(async (request) => mockPendingRequests.set(request.identifier, request)),
    cancelScheduledNotificationAsync: async (identifier) => mockPendingRequests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => mockPendingRequests.clear(),
    dismissAllNotificationsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

function createRealSubject() {
    const getTriggers = () => [...mockPendingRequests.values()].map(({ trigger }) => trigger.date);
    return { reminders: createReminders(), getTriggers };
}

function createFakeSubject() {
    const reminders = createFakeReminders();
    return { reminders, getTriggers: () => reminders.pendingReminders.map(({ triggerAt }) => triggerAt) };
}

beforeEach(() => {
    globalThis.setTimeZone('Europe/London');
    jest.useFakeTimers({ now: new Date('2027-03-10T12:00') });
    jest.clearAllMocks();
    mockPendingRequests.clear();
});

afterEach(() => jest.useRealTimers());

describe.each([
    ['createReminders', createRealSubject],
    ['createFakeReminders', createFakeSubject],
])('contract of %s', (name, createSubject) => {
    test('schedule replaces the reminders of the previous time', async () => {
        const { reminders, getTriggers } = createSubject();
        await reminders.schedule('19:00');

        await reminders.schedule('20:00');

        expect(getTriggers().map((trigger) => trigger.getHours())).toEqual(Array(60).fill(20));
    });

    test('schedule with skipToday starts tomorrow', async () => {
        const { reminders, getTriggers } = createSubject();

        await reminders.schedule('19:00', { skipToday: true });

        expect(getTriggers()[0]).toEqual(new Date('2027-03-11T19:00'));
    });

    test('schedule stops at endMs', async () => {
        const { reminders, getTriggers } = createSubject();

        await reminders.schedule('19:00', { endMs: Date.parse('2027-03-11T12:00') });

        expect(getTriggers()).toEqual([new Date('2027-03-10T19:00')]);
    });

    test('cancelToday leaves tomorrow as the next reminder', async () => {
        const { reminders, getTriggers } = createSubject();
        await reminders.schedule('19:00');

        await reminders.cancelToday();

        expect(getTriggers()[0]).toEqual(new Date('2027-03-11T19:00'));
    });

    test('cancelAll also removes the reminders of a schedule call in progress', async () => {
        const { reminders, getTriggers } = createSubject();

        await Promise.all([reminders.schedule('19:00'), reminders.cancelAll()]);

        expect(getTriggers()).toEqual([]);
    });
});

test('a refill on the next day schedules only the missing date', async () => {
    const reminders = createReminders();
    await reminders.schedule('19:00');
    Notifications.scheduleNotificationAsync.mockClear();
    jest.setSystemTime(new Date('2027-03-11T12:00'));

    await reminders.schedule('19:00');

    expect(Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.trigger)).toEqual([
        { type: 'date', date: new Date('2027-05-09T19:00'), channelId: 'daily-reminder' },
    ]);
});

test('a new process schedules every listed reminder again, as a force stop requires', async () => {
    await createReminders().schedule('19:00');
    Notifications.scheduleNotificationAsync.mockClear();

    await createReminders().schedule('19:00');

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(60);
});

test('a refill after a time zone change moves every reminder to the new local time', async () => {
    const { reminders, getTriggers } = createRealSubject();
    await reminders.schedule('19:00');
    globalThis.setTimeZone('America/New_York');

    await reminders.schedule('19:00');

    expect(getTriggers().map((trigger) => trigger.getHours())).toEqual(Array(60).fill(19));
});

test('cancelToday dismisses a reminder that is already showing', async () => {
    await createReminders().cancelToday();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('requestPermission creates the Android channel before the prompt', async () => {
    await createReminders().requestPermission();

    const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
});

test('requestPermission resolves to false when the user refuses', async () => {
    await expect(createReminders().requestPermission()).resolves.toBe(false);
});
