import { useCallback } from 'react';
import { hasColoredToday } from '../../utilities/habit/streak';
import { getLocalDate } from '../../utilities/localDate';
import { useStores } from '../useStores';

/** Returns a function that schedules the reminders from the stores' current state. It never rejects. */
export function useSyncReminders() {
    const { reminder, streak } = useStores();
    return useCallback(
        () => reminder.getState().syncSchedule({ skipToday: hasColoredToday(streak.getState(), getLocalDate()) }),
        [reminder, streak],
    );
}
