import { StackActions, useNavigation } from '@react-navigation/native';
import { willExceedBestStreak } from '../../utilities/habit/streak';
import { getLocalDate } from '../../utilities/localDate';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** Returns `finishPage(pageId)`, which rejects only when the page could not be marked finished. */
export function useFinishPage(celebrationRoute = 'Celebration') {
    const navigation = useNavigation();
    const { crashReporter, haptics, reminders } = useServices();
    const { appLock, pages, streak } = useStores();

    return async function finishPage(pageId) {
        const today = getLocalDate(new Date());
        await pages.getState().markFinished(pageId);
        const isBestStreak = willExceedBestStreak(streak.getState(), today);
        await streak.getState().recordColoredDay(today);
        await appLock.getState().unlockApps(today);
        // Not awaited: a slow notification service must not delay the celebration.
        reminders.cancelToday().catch(crashReporter.reportError);
        haptics.playSuccess();
        // `replace` acts on the top route, which is not Canvas if the user has gone back in the meantime.
        if (navigation.isFocused()) {
            navigation.dispatch(StackActions.replace(celebrationRoute, { pageId, isBestStreak }));
        }
    };
}
