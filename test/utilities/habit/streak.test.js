/** @jest-environment ./test/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import {
    EMPTY_STREAK,
    getStreakDayCount,
    getWeekDays,
    mergeStreaks,
    updateStreak,
} from '../../../src/utilities/habit/streak';
import { addDays, getLocalDate } from '../../../src/utilities/localDate';

const STREAK = { current: 3, best: 5, lastColoredDate: '2027-03-09', recentDates: ['2027-03-09'] };

function finishAt(streak, isoTime, timeZone) {
    globalThis.setTimeZone(timeZone);
    return updateStreak(streak, getLocalDate(new Date(isoTime)));
}

const finishOnDates = (dates) => dates.reduce((streak, date) => updateStreak(streak, date), EMPTY_STREAK);

beforeEach(() => globalThis.setTimeZone('America/New_York'));

describe('updateStreak', () => {
    test('starts at 1', () => {
        expect(updateStreak(EMPTY_STREAK, '2027-03-10')).toMatchObject({ current: 1, lastColoredDate: '2027-03-10' });
    });

    test('increments when lastColoredDate is yesterday', () => {
        expect(updateStreak(STREAK, '2027-03-10').current).toBe(4);
    });

    test('changes nothing for a second page on the same day', () => {
        expect(updateStreak(STREAK, '2027-03-09')).toEqual(STREAK);
    });

    test('resets current but not best after a missed day', () => {
        expect(updateStreak(STREAK, '2027-03-11')).toMatchObject({ current: 1, best: 5 });
    });

    test('raises best when current passes it', () => {
        expect(updateStreak({ ...STREAK, current: 5 }, '2027-03-10').best).toBe(6);
    });

    test('continues across a year end', () => {
        expect(finishOnDates(['2027-12-31', '2028-01-01']).current).toBe(2);
    });

    test('resets when a 23-hour day is missed, although under 24 hours have passed', () => {
        const streak = finishAt(EMPTY_STREAK, '2027-03-13T23:50-05:00', 'America/New_York');

        expect(finishAt(streak, '2027-03-15T00:10-04:00', 'America/New_York').current).toBe(1);
    });

    test('counts a 25-hour day once, although over 24 hours have passed', () => {
        const streak = finishAt(EMPTY_STREAK, '2027-11-07T00:10-04:00', 'America/New_York');

        expect(finishAt(streak, '2027-11-07T23:50-05:00', 'America/New_York')).toEqual(streak);
    });

    test('changes nothing when westward travel moves today before lastColoredDate', () => {
        const streak = finishAt(STREAK, '2027-03-10T08:00+13:00', 'Pacific/Auckland');

        expect(finishAt(streak, '2027-03-09T20:00-10:00', 'Pacific/Honolulu')).toEqual(streak);
    });

    test('counts a lastColoredDate two days ahead as yesterday, and removes it', () => {
        expect(updateStreak(STREAK, '2027-03-07')).toEqual({
            current: 4,
            best: 5,
            lastColoredDate: '2027-03-07',
            recentDates: ['2027-03-07'],
        });
    });

    test('increments when eastward travel reaches the next date early', () => {
        const streak = finishAt(EMPTY_STREAK, '2027-03-10T06:00-08:00', 'America/Los_Angeles');

        expect(finishAt(streak, '2027-03-11T02:00Z', 'Europe/London').current).toBe(2);
    });

    test('best equals the longest run of consecutive colored days', () => {
        const property = fc.property(fc.array(fc.boolean(), { minLength: 20, maxLength: 60 }), (coloredFlags) => {
            const dates = coloredFlags.flatMap((isColored, index) => (isColored ? [addDays('2027-03-01', index)] : []));
            const runs = coloredFlags.map(Number).join('').split('0');

            expect(finishOnDates(dates).best).toBe(Math.max(...runs.map((run) => run.length)));
        });

        fc.assert(property, { seed: 1 });
    });
});

describe('getStreakDayCount', () => {
    test('keeps the count during the day after lastColoredDate', () => {
        expect(getStreakDayCount(STREAK, '2027-03-10')).toBe(3);
    });

    test('is 0 after a missed day', () => {
        expect(getStreakDayCount(STREAK, '2027-03-11')).toBe(0);
    });

    test('keeps the count when today is before lastColoredDate', () => {
        expect(getStreakDayCount(STREAK, '2027-03-08')).toBe(3);
    });
});

describe('getWeekDays', () => {
    test.each(['2027-03-08', '2027-03-14'])('starts the week of %s on Monday the 8th', (today) => {
        expect(getWeekDays(EMPTY_STREAK, today)[0]).toMatchObject({ date: '2027-03-08', name: 'Monday' });
    });

    test('does not mark a date from a wrong clock', () => {
        const weekDays = getWeekDays(finishOnDates(['2027-03-12']), '2027-03-10');

        expect(weekDays.filter(({ isColored }) => isColored)).toEqual([]);
    });

    test('marks colored days on both sides of a missed day', () => {
        const streak = finishOnDates(['2027-03-08', '2027-03-10']);

        const weekDays = getWeekDays(streak, '2027-03-10');

        expect(weekDays.map(({ isColored }) => isColored)).toEqual([true, false, true, false, false, false, false]);
    });
});

describe('mergeStreaks', () => {
    const oldStreak = { current: 30, best: 30, lastColoredDate: '2027-03-13', recentDates: ['2027-03-13'] };

    test('continues the old streak with the next day from a new device', () => {
        const newStreak = updateStreak(EMPTY_STREAK, '2027-03-14');

        expect(mergeStreaks(newStreak, oldStreak)).toMatchObject({ current: 31, best: 31 });
    });

    test('keeps only the best count of a streak that had ended', () => {
        const newStreak = updateStreak(EMPTY_STREAK, '2027-03-15');

        expect(mergeStreaks(newStreak, oldStreak)).toMatchObject({ current: 1, best: 30 });
    });

    test('changes nothing when a streak is merged with itself', () => {
        const streak = finishOnDates(['2027-03-10', '2027-03-11', '2027-03-12', '2027-03-13']);

        expect(mergeStreaks(streak, streak)).toEqual(streak);
    });

    test('counts no day twice when it is repeated', () => {
        const mergedStreak = mergeStreaks(updateStreak(EMPTY_STREAK, '2027-03-14'), oldStreak);

        expect(mergeStreaks(mergedStreak, oldStreak).current).toBe(31);
    });
});
