import { useNavigation } from '@react-navigation/native';
import { useCurrentTime } from '../useCurrentTime';
import { useStoreState } from '../useStoreState';
import { useQuizResult } from './useQuizResult';

const CLOCK_INTERVAL_MS = 60_000;

/** The props of QuizCard. */
export function useQuizCard() {
    const navigation = useNavigation();
    const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
    const todayQuiz = useQuizResult();
    const attemptDate = useStoreState('quizAttempt', (state) => state.attempt?.date);

    // Offline, the last server response may be missing or from an earlier day.
    const isCurrent = todayQuiz.nextQuizAt !== null && currentTime < todayQuiz.nextQuizAt;
    const date = isCurrent ? todayQuiz.query.data.date : new Date(currentTime).toISOString().slice(0, 10);
    const result = isCurrent ? todayQuiz.result : null;

    return {
        hasPlayed: result !== null || attemptDate === date,
        isStartedElsewhere: isCurrent && todayQuiz.isStartedElsewhere,
        result,
        onPress: () => navigation.navigate('Quiz'),
    };
}
