import { useState } from 'react';
import { useIsOnline } from './useIsOnline';
import { useLifecycle } from './useLifecycle';

/** True while the app is online and in the foreground. */
export function useCanSync() {
    const isOnline = useIsOnline();
    const [isForeground, setIsForeground] = useState(true);
    useLifecycle(setIsForeground);
    return isOnline && isForeground;
}
