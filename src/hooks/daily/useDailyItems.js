import { createDailyItem, listPastDates } from '../../utilities/daily/dailyItems';
import { useStoreState } from '../useStoreState';
import { useToday } from '../useToday';

/** Returns `{ todayItem, listPastItems() }` in the user's chosen level. They change at midnight. */
export function useDailyItems() {
    const today = useToday();
    const pages = useStoreState('pages', (state) => state.pages);
    const level = useStoreState('dailySettings', (state) => state.level);
    const createItem = (date) => createDailyItem(pages, date, level);
    return { todayItem: createItem(today), listPastItems: () => listPastDates(today).map(createItem) };
}
