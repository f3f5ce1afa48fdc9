import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

const MIN_REFETCH_DELAY_MS = 1000;

function getDelayUntilNextQuiz({ state }) {
    if (state.status !== 'success') {
        return false;
    }
    return Math.max(state.dataUpdatedAt + state.data.nextQuizInMs - Date.now(), MIN_REFETCH_DELAY_MS);
}

/**
 * The user's result for today, or null. The server decides what today is, so a wrong device clock has no effect.
 * It is fetched again when the next quiz starts, and on focus when it is older than `maxAgeMs`.
 * `previousResult` is a result of an earlier date that was submitted since the app started.
 */
export function useTodayQuiz({ maxAgeMs = Infinity } = {}) {
    const { api } = useServices();
    const submittedResult = useStoreState('quizAttempt', (state) => state.submittedResult);
    const query = useQuery({
        queryKey: ['todayQuiz'],
        queryFn: () => api.quiz.getQuizResult(),
        enabled: useIsFocused(),
        staleTime: ({ state }) => Math.min(maxAgeMs, state.data?.nextQuizInMs ?? 0),
        refetchInterval: getDelayUntilNextQuiz,
    });

    if (!query.data) {
        return { query, result: null, previousResult: null, nextQuizAt: null };
    }
    const isSubmittedToday = submittedResult?.date === query.data.date;
    return {
        query,
        result: query.data.result ?? (isSubmittedToday ? submittedResult : null),
        previousResult: isSubmittedToday ? null : submittedResult,
        nextQuizAt: query.dataUpdatedAt + query.data.nextQuizInMs,
    };
}
