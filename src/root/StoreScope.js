import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useLifecycle } from '../hooks/useLifecycle';
import { useServices } from '../hooks/useServices';
import { StoresContext, useStores } from '../hooks/useStores';
import { createQueryClient } from './queryClient';

/**
 * Adds the stores of `createStores({ services, uid })` to those of the enclosing scope, with a server
 * cache of its own. It renders `children` once every store has loaded. Render it with `key={uid}`.
 */
export default function StoreScope({ createStores, uid, children }) {
    const services = useServices();
    const parentStores = useStores();
    const [ownStores] = useState(() => createStores({ services, uid }));
    const [queryClient] = useState(createQueryClient);
    const [isLoaded, setIsLoaded] = useState(false);
    const stores = useMemo(() => ({ ...parentStores, ...ownStores }), [parentStores, ownStores]);

    useEffect(() => {
        Promise.all(Object.values(ownStores).map((store) => store.getState().load?.())).then(() => setIsLoaded(true));
    }, [ownStores]);

    useLifecycle((isForeground) => {
        if (isForeground) {
            const states = Object.values(ownStores).map((store) => store.getState());
            states.filter((state) => state.hasLoadFailed).forEach((state) => state.load());
        }
    });

    if (!isLoaded) {
        return null;
    }
    return (
        <StoresContext value={stores}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </StoresContext>
    );
}
