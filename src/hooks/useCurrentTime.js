import { useEffect, useState } from 'react';

/** Returns `Date.now()`, read again every `intervalMs`. */
export function useCurrentTime(intervalMs) {
    const [currentTime, setCurrentTime] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs]);
    return currentTime;
}
