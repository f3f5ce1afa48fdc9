import { useEffect, useState } from 'react';
import { useServices } from './useServices';

export function useIsOnline() {
    const { network } = useServices();
    const [isOnline, setIsOnline] = useState(true);
    useEffect(() => network.subscribe(setIsOnline), [network]);
    return isOnline;
}
