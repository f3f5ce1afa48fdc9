import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useHabitSync } from '../hooks/useHabitSync';
import { useQuizSync } from '../hooks/useQuizSync';
import { useSupportSync } from '../hooks/useSupportSync';

/** The signed-in user's work that continues on every screen. */
export default function BackgroundSync() {
    useEntitlementSync();
    useHabitSync();
    useQuizSync();
    useSupportSync();
    return null;
}
