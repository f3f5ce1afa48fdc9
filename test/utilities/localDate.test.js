/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { addDays, getLocalDate, getMsUntilMidnight } from '../../src/utilities/localDate';

const HOUR_MS = 3_600_000;

test('getLocalDate uses the time zone of the device', () => {
    globalThis.setTimeZone('America/Los_Angeles');

    expect(getLocalDate(new Date('2027-03-11T02:00Z'))).toBe('2027-03-10');
});

test.each([
    ['a 23-hour day', 'America/New_York', '2027-03-14', '2027-03-15'],
    ['a 25-hour day', 'America/New_York', '2027-11-07', '2027-11-08'],
    ['a day that has no midnight', 'America/Sao_Paulo', '2018-11-04', '2018-11-05'],
    ['a year end', 'UTC', '2027-12-31', '2028-01-01'],
    ['a leap day', 'UTC', '2028-02-29', '2028-03-01'],
])('addDays steps over %s', (description, timeZone, localDate, expectedDate) => {
    globalThis.setTimeZone(timeZone);

    expect(addDays(localDate, 1)).toBe(expectedDate);
});

test.each([
    [23, '2027-03-14'],
    [24, '2027-06-01'],
    [25, '2027-11-07'],
])('getMsUntilMidnight is %i hours at the start of %s in New York', (hourCount, localDate) => {
    globalThis.setTimeZone('America/New_York');

    expect(getMsUntilMidnight(new Date(`${localDate}T00:00`))).toBe(hourCount * HOUR_MS);
});
