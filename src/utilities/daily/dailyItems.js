import dayjs from 'dayjs';
import { addDays } from '../localDate';
import { getProgress } from '../pages/progress';
import { getDailyDesign } from './dailyDesign';

export const PAST_DAY_COUNT = 30;
export const LEVEL_LABELS = { simple: 'Simple', intricate: 'Intricate' };

/** Describes the page of `date` for a grid. `id` is the `libraryItemId` of its copies, and `page` the latest of them. */
export function createDailyItem(pages, date, level) {
    const id = `daily-${date}-${level}`;
    const page = getProgress(pages, id).latestPage;
    const caption = dayjs(date).format('ddd, MMM D');
    return { id, date, level, title: getDailyDesign(date).title, caption, page, status: page?.status };
}

/** Returns the dates before `today` whose pages are still available, the latest first. */
export function listPastDates(today) {
    return Array.from({ length: PAST_DAY_COUNT }, (_, index) => addDays(today, -1 - index));
}
