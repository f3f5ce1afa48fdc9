import { useEntitlementSync } from '../hooks/account/useEntitlementSync';
import { useHabitSync } from '../hooks/habit/useHabitSync';
import { useQuizSubmission } from '../hooks/quiz/useQuizSubmission';
import { useSupportSync } from '../hooks/support/useSupportSync';

/** The signed-in user's work that continues on every screen. */
export default function BackgroundSync() {
    useEntitlementSync();
    useHabitSync();
    useQuizSubmission();
    useSupportSync();
    return null;
}
