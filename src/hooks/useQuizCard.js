import { useNavigation } from '@react-navigation/native';
import { useCurrentTime } from './useCurrentTime';
import { useStoreState } from './useStoreState';
import { useTodayQuiz } from './useTodayQuiz';

const CLOCK_INTERVAL_MS = 60_000;

/** The props of QuizCard. */
export function useQuizCard() {
    const navigation = useNavigation();
    const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
    const { result, nextQuizAt } = useTodayQuiz();
    const attemptDate = useStoreState('quizAttempt', (state) => state.attempt?.date);
    const onPress = () => navigation.navigate('Quiz');

    if (nextQuizAt !== null && currentTime < nextQuizAt) {
        return { hasPlayed: result !== null, result, onPress };
    }
    // Without a server response from today, the stored attempt shows whether this device has played.
    const utcDate = new Date(currentTime).toISOString().slice(0, 10);
    return { hasPlayed: attemptDate === utcDate, result: null, onPress };
}
