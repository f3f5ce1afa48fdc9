import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Calls `runSync` on mount, when it changes, on each return to the foreground and on each reconnection. */
export function useSyncEffect(runSync) {
    useEffect(() => {
        runSync();
    }, [runSync]);
    useEffect(() => focusManager.subscribe((isFocused) => isFocused && runSync()), [runSync]);
    useEffect(() => onlineManager.subscribe((isOnline) => isOnline && runSync()), [runSync]);
}
