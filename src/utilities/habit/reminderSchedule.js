import { addDays, getInstant, getLocalDate } from '../localDate';

// A repeating trigger cannot skip a day, so each day has its own. iOS keeps at most 64 pending notifications.
const SCHEDULED_DAY_COUNT = 60;

// Indexed by Date.getDay(), Sunday first.
const MESSAGES = [
    { title: 'A slow Sunday page', body: 'Pick a color you love and see where it goes.' },
    { title: 'A fresh page for a fresh week', body: 'A few minutes of color, whenever you’re ready.' },
    { title: 'Time for a little color?', body: 'Your crayons are right where you left them.' },
    { title: 'A quiet moment for you', body: 'One small page is plenty for today.' },
    { title: 'Seen something lovely today?', body: 'Turn a photo of it into your next page.' },
    { title: 'Unwind with a page', body: 'There’s no rush, and no wrong color.' },
    { title: 'Something bright for Saturday', body: 'There’s a page waiting if you feel like it.' },
];

/** Returns the reminders between `now` and the epoch time `endMs`, one per local date at `time` ('HH:mm'). */
export function getUpcomingReminders({ time, skipToday, now, endMs = Infinity }) {
    const today = getLocalDate(now);
    const reminders = Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) => {
        const date = addDays(today, dayIndex);
        const triggerAt = getInstant(date, time);
        return { date, triggerAt, message: MESSAGES[triggerAt.getDay()] };
    });
    return reminders.filter(
        ({ date, triggerAt }) => triggerAt > now && triggerAt.getTime() < endMs && !(skipToday && date === today),
    );
}
