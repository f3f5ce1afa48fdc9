import { useEffect } from 'react';
import { useIsOnline } from '../useIsOnline';
import { useStoreState } from '../useStoreState';

/** Submits a finished attempt from any screen: at once, or after a restart or a reconnection. */
export function useQuizSync() {
    const isOnline = useIsOnline();
    const isFinished = useStoreState('quizAttempt', (state) => state.attempt?.status === 'finished');
    const submitAttempt = useStoreState('quizAttempt', (state) => state.submitAttempt);

    useEffect(() => {
        if (isFinished && isOnline) {
            submitAttempt();
        }
    }, [isFinished, isOnline, submitAttempt]);
}
