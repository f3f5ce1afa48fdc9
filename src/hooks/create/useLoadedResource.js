import { useEffect, useState } from 'react';

/**
 * Returns `{ status, resource }` for the memoized `loadResource()`, and calls `resource.dispose()` when it is no longer
 * used. `status` is loading, ready or failed.
 */
export function useLoadedResource(loadResource) {
    const [state, setState] = useState(null);

    useEffect(() => {
        let isCancelled = false;
        const result = loadResource().then(
            (resource) => ({ status: 'ready', resource }),
            () => ({ status: 'failed' }),
        );
        result.then((values) => !isCancelled && setState({ ...values, loadResource }));
        return () => {
            isCancelled = true;
            result.then(({ resource }) => resource?.dispose());
        };
    }, [loadResource]);

    return state?.loadResource === loadResource ? state : { status: 'loading' };
}
