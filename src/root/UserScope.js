import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useHabitSync } from '../hooks/useHabitSync';
import { useQuizSync } from '../hooks/useQuizSync';
import { useServices } from '../hooks/useServices';
import { StoresContext } from '../hooks/useStores';
import { useSupportSync } from '../hooks/useSupportSync';
import { createUserStores, loadStores } from '../stores/userStores';

function BackgroundSync() {
    useHabitSync();
    useQuizSync();
    useSupportSync();
    return null;
}

/** Provides the stores and the server cache of one uid. Render it with `key={uid}`. */
export default function UserScope({ uid, children }) {
    const services = useServices();
    const [stores] = useState(() => createUserStores({ services, uid }));
    const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }));
    const [isLoaded, setIsLoaded] = useState(false);

    useEffect(() => {
        loadStores(stores).then(() => setIsLoaded(true));
    }, [stores]);

    if (!isLoaded) {
        return null;
    }
    return (
        <StoresContext value={stores}>
            <QueryClientProvider client={queryClient}>
                <BackgroundSync />
                {children}
            </QueryClientProvider>
        </StoresContext>
    );
}
