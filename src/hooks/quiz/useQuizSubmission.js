import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useStoreState } from '../useStoreState';

/**
 * Submits a finished attempt and retries on failure. It is a query, because the request is idempotent and because
 * a mutation would keep retrying after sign-out, with the next user's token.
 */
export function useQuizSubmission() {
    const queryClient = useQueryClient();
    const date = useStoreState('quizAttempt', (state) => state.attempt?.date);
    const hasUnsentAnswers = useStoreState('quizAttempt', (state) => state.attempt?.status === 'finished');
    const submitAttempt = useStoreState('quizAttempt', (state) => state.submitAttempt);
    const queryKey = ['quizSubmission', date];

    const { failureReason } = useQuery({
        queryKey,
        queryFn: () => submitAttempt().then(() => null),
        enabled: hasUnsentAnswers,
        retry: (_failureCount, error) => error.code !== 'premium-required',
    });

    // `refetch` would wait for the scheduled retry.
    const retryNow = () => queryClient.resetQueries({ queryKey });

    return { hasUnsentAnswers, error: failureReason, retryNow };
}
