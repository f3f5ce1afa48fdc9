import { useEffect } from 'react';
import { useCanSync } from '../useCanSync';
import { useStoreState } from '../useStoreState';

/** Submits a finished attempt from any screen: at once, or after a restart or a reconnection. */
export function useQuizSync() {
    const canSync = useCanSync();
    const isFinished = useStoreState('quizAttempt', (state) => state.attempt?.status === 'finished');
    const submitAttempt = useStoreState('quizAttempt', (state) => state.submitAttempt);

    useEffect(() => {
        if (isFinished && canSync) {
            submitAttempt();
        }
    }, [isFinished, canSync, submitAttempt]);
}
