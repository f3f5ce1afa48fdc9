import { useEffect, useState } from 'react';

const LOADING_STATE = { status: 'loading' };

/**
 * Returns `{ status, resource }` for the memoized `loadResource()`, and calls `resource.dispose()` when it is no longer
 * used. `status` is loading, ready or failed.
 */
export function useLoadedResource(loadResource) {
    const [state, setState] = useState(LOADING_STATE);

    useEffect(() => {
        let isCancelled = false;
        const result = loadResource().then(
            (resource) => ({ status: 'ready', resource }),
            () => ({ status: 'failed' }),
        );
        result.then((loadedState) => !isCancelled && setState(loadedState));
        return () => {
            isCancelled = true;
            setState(LOADING_STATE);
            result.then(({ resource }) => resource?.dispose());
        };
    }, [loadResource]);

    return state;
}
