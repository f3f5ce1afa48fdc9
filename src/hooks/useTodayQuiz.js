import { useServerQuery } from './useServerQuery';
import { useServices } from './useServices';
import { useStoreState } from './useStoreState';

// Every fetch of a result counts the day's players on the server.
const RANK_STALE_TIME_MS = 5 * 60_000;
const MIN_REFETCH_DELAY_MS = 1000;

function getStaleTime({ state }) {
    return state.data ? Math.min(RANK_STALE_TIME_MS, state.data.nextQuizInMs) : 0;
}

function getDelayUntilNextQuiz({ state }) {
    if (state.status !== 'success') {
        return false;
    }
    return Math.max(state.dataUpdatedAt + state.data.nextQuizInMs - Date.now(), MIN_REFETCH_DELAY_MS);
}

/**
 * The user's result for today, or null. The server decides what today is, so a wrong device clock has no effect.
 * `previousResult` is a result of an earlier date that was submitted since the app started.
 */
export function useTodayQuiz() {
    const { api } = useServices();
    const submittedResult = useStoreState('quizAttempt', (state) => state.submittedResult);
    const query = useServerQuery({
        queryKey: ['todayQuiz'],
        queryFn: () => api.quiz.getQuizResult(),
        staleTime: getStaleTime,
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
