import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { clamp } from '../../utilities/clamp';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

export const QUIZ_RESULT_KEY = ['quizResult'];

const MIN_REFETCH_DELAY_MS = 1000;
const MAX_REFETCH_DELAY_MS = 60_000;

function getRefetchDelay({ state }) {
    if (state.status !== 'success') {
        return MAX_REFETCH_DELAY_MS;
    }
    const nextQuizInMs = state.dataUpdatedAt + state.data.nextQuizInMs - Date.now();
    return clamp(nextQuizInMs, MIN_REFETCH_DELAY_MS, MAX_REFETCH_DELAY_MS);
}

/**
 * The user's result for `date`, or null. Without `date` the server decides what today is, so a wrong device clock has
 * no effect. A rank changes as others play, so it is fetched on focus, every minute and when the next quiz starts.
 */
export function useQuizResult({ date } = {}) {
    const { api } = useServices();
    const isFocused = useIsFocused();
    const submittedResult = useStoreState('quizAttempt', (state) => state.submittedResult);
    const getAttemptId = useStoreState('quizAttempt', (state) => state.getAttemptId);
    const query = useQuery({
        queryKey: [...QUIZ_RESULT_KEY, date ?? 'today'],
        queryFn: () => api.quiz.getQuizResult({ date, attemptId: getAttemptId() }),
        enabled: isFocused,
        refetchInterval: getRefetchDelay,
    });

    if (!query.data) {
        return { query, result: null, isStartedElsewhere: false, nextQuizAt: null };
    }
    return {
        query,
        // The last response can predate the submission.
        result: query.data.result ?? (submittedResult?.date === query.data.date ? submittedResult : null),
        isStartedElsewhere: query.data.isStartedElsewhere,
        nextQuizAt: query.dataUpdatedAt + query.data.nextQuizInMs,
    };
}
