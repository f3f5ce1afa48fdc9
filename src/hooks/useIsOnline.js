import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useIsOnline() {
    return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
