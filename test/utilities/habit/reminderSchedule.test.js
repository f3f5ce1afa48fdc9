/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { getUpcomingReminders } from '../../../src/utilities/habit/reminderSchedule';

beforeEach(() => globalThis.setTimeZone('America/New_York'));

test('covers 60 different dates', () => {
    const reminders = getUpcomingReminders({ time: '19:00', now: new Date('2027-03-10T12:00') });

    expect(new Set(reminders.map(({ date }) => date)).size).toBe(60);
});

test('starts today when the time is still ahead', () => {
    const [reminder] = getUpcomingReminders({ time: '19:00', now: new Date('2027-03-10T18:59') });

    expect(reminder.triggerAt).toEqual(new Date('2027-03-10T19:00-05:00'));
});

test('starts tomorrow when the time has passed', () => {
    const [reminder] = getUpcomingReminders({ time: '19:00', now: new Date('2027-03-10T19:00') });

    expect(reminder.date).toBe('2027-03-11');
});

test.each(['2027-03-10', '2027-11-01'])('keeps the clock time across the daylight saving change after %s', (today) => {
    const reminders = getUpcomingReminders({ time: '19:00', now: new Date(`${today}T12:00`) });

    expect(new Set(reminders.map(({ triggerAt }) => triggerAt.getHours()))).toEqual(new Set([19]));
});

test('moves a time that daylight saving skips to one hour later', () => {
    const [reminder] = getUpcomingReminders({ time: '02:30', now: new Date('2027-03-14T00:00') });

    expect(reminder.triggerAt).toEqual(new Date('2027-03-14T03:30-04:00'));
});
