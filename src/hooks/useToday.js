import { useCallback, useSyncExternalStore } from 'react';
import { getLocalDate, getMsUntilMidnight } from '../utilities/localDate';
import { useServices } from './useServices';

function subscribeToDateChanges(lifecycle, listener) {
    let timerId = setTimeout(checkDate, getMsUntilMidnight(new Date()));
    // Timers pause in the background, and the time zone can change there.
    const unsubscribe = lifecycle.subscribe(checkDate);

    function checkDate() {
        clearTimeout(timerId);
        timerId = setTimeout(checkDate, getMsUntilMidnight(new Date()));
        listener();
    }

    return () => {
        clearTimeout(timerId);
        unsubscribe();
    };
}

/** Returns the local date, and renders again when it changes. */
export function useToday() {
    const { lifecycle } = useServices();
    const subscribe = useCallback((listener) => subscribeToDateChanges(lifecycle, listener), [lifecycle]);
    return useSyncExternalStore(subscribe, () => getLocalDate(new Date()));
}
