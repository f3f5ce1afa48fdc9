import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Calls `listener(isForeground)` each time the app enters or leaves the foreground. */
export function useLifecycle(listener) {
    const { lifecycle } = useServices();
    const notifyListener = useEffectEvent(listener);
    useEffect(() => lifecycle.subscribe((isForeground) => notifyListener(isForeground)), [lifecycle]);
}
