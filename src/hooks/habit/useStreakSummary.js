import { getStreakDayCount, getWeekDays, hasColoredToday } from '../../utilities/habit/streak';
import { useDialog } from '../useDialog';
import { useStores } from '../useStores';
import { useStoreState } from '../useStoreState';
import { useToday } from '../useToday';

/** Returns the props of StreakCard, StreakTile and StreakNotices. */
export function useStreakSummary() {
    const { confirm } = useDialog();
    const streakStore = useStores().streak;
    const streak = useStoreState('streak');
    const today = useToday();

    async function retryLoad() {
        await streak.load();
        if (!streakStore.getState().hasLoadFailed) {
            return;
        }
        const isResetConfirmed = await confirm({
            title: 'Start a new streak?',
            message: 'Your saved streak still can’t be read. Starting again replaces it. Your pages are safe.',
            confirmLabel: 'Start a new streak',
            isDestructive: true,
        });
        if (isResetConfirmed) {
            await streak.reset();
        }
    }

    return {
        dayCount: getStreakDayCount(streak, today),
        bestDayCount: streak.best,
        isColoredToday: hasColoredToday(streak, today),
        weekDays: getWeekDays(streak, today),
        hasLoadFailed: streak.hasLoadFailed,
        hasSaveFailed: streak.hasSaveFailed,
        onRetryLoad: retryLoad,
        onRetrySave: () => streak.save(),
    };
}
