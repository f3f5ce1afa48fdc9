import dayjs from 'dayjs';
import { z } from 'zod';
import { addDays } from '../localDate';

const DAYS_PER_WEEK = 7;

const streakSchema = z.object({
    current: z.int().min(0),
    best: z.int().min(0),
    lastColoredDate: z.iso.date().nullable(),
    // The last seven colored dates. The week strip also marks those from before the current streak.
    recentDates: z.array(z.iso.date()),
});

export const streakRecordType = { schema: streakSchema };

export const EMPTY_STREAK = { current: 0, best: 0, lastColoredDate: null, recentDates: [] };

/** Westward travel can put a colored date one day after `today`. A later one came from a wrong clock. */
function isFromWrongClock(date, today) {
    return date > addDays(today, 1);
}

export function hasColoredToday({ lastColoredDate }, today) {
    return lastColoredDate !== null && lastColoredDate >= today && !isFromWrongClock(lastColoredDate, today);
}

/** Returns 0 once a whole calendar day has passed without a finished page. A wrong clock's date counts as yesterday. */
export function getStreakDayCount({ current, lastColoredDate }, today) {
    return lastColoredDate !== null && lastColoredDate >= addDays(today, -1) ? current : 0;
}

/** Returns the streak after a page is finished on the local date `today`. */
export function updateStreak(streak, today) {
    if (hasColoredToday(streak, today)) {
        return streak;
    }
    const current = getStreakDayCount(streak, today) + 1;
    return {
        current,
        best: Math.max(streak.best, current),
        lastColoredDate: today,
        recentDates: [...streak.recentDates.filter((date) => date < today), today].slice(-DAYS_PER_WEEK),
    };
}

/** Returns whether a page finished on `today` exceeds an earlier best. A tie does not. */
export function willExceedBestStreak(streak, today) {
    return streak.best > 0 && updateStreak(streak, today).best > streak.best;
}

/** Combines the streaks of two devices. The days of the later one continue the earlier one when they follow it. */
export function mergeStreaks(first, second) {
    const isFirstEarlier = (first.lastColoredDate ?? '') < (second.lastColoredDate ?? '');
    const [earlier, later] = isFirstEarlier ? [first, second] : [second, first];
    const followingDates = later.recentDates.filter((date) => date > (earlier.lastColoredDate ?? ''));
    const current = Math.max(later.current, followingDates.reduce(updateStreak, earlier).current);
    return {
        current,
        best: Math.max(first.best, second.best, current),
        lastColoredDate: later.lastColoredDate,
        recentDates: [...new Set([...first.recentDates, ...second.recentDates])].sort().slice(-DAYS_PER_WEEK),
    };
}

/** Returns Monday to Sunday of the week that contains `today`. */
export function getWeekDays({ recentDates }, today) {
    // dayjs numbers Sunday 0 and Monday 1.
    const daysSinceMonday = (dayjs(today).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
    return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
        const date = addDays(today, dayIndex - daysSinceMonday);
        return {
            date,
            name: dayjs(date).format('dddd'),
            isColored: recentDates.includes(date) && !isFromWrongClock(date, today),
            isToday: date === today,
        };
    });
}
