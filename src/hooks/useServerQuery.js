import { useQuery } from '@tanstack/react-query';
import { useCanSync } from './useCanSync';

/** A query that stops while the app is offline or in the background, and refetches stale data afterwards. */
export function useServerQuery({ enabled = true, ...options }) {
    const canSync = useCanSync();
    // Screens offer their own retry, so a failure is shown at once.
    return useQuery({ ...options, enabled: enabled && canSync, retry: false });
}
