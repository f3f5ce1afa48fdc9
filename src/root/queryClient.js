import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

// A cached mutation retains its screen's closures, and a pending one is checked again at this interval.
const MUTATION_GC_TIME_MS = 1000;

export function createQueryClient() {
    return new QueryClient({
        defaultOptions: {
            // The cache is discarded with its scope, so it needs no timers. Screens offer their own retry.
            queries: { gcTime: Infinity, retry: false },
            // A mutation also runs offline: a paused purchase or deletion would start unexpectedly on reconnection.
            mutations: { gcTime: MUTATION_GC_TIME_MS, networkMode: 'always' },
        },
    });
}

/** Makes every query pause offline and in the background, and refetch stale data afterwards. */
export function connectQueryManagers({ lifecycle, network }) {
    onlineManager.setEventListener(network.subscribe);
    focusManager.setEventListener(lifecycle.subscribe);
}
