import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { RequestError } from '../../utilities/requestError';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { QUIZ_RESULT_KEY } from './useQuizResult';

/** The useAction that records the start on the server, stores the attempt and opens the first question. */
export function useStartQuiz() {
    const { api } = useServices();
    const { quizAttempt } = useStores();
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const isFocusedRef = useRef(false);

    useFocusEffect(
        useCallback(() => {
            isFocusedRef.current = true;
            return () => {
                isFocusedRef.current = false;
            };
        }, []),
    );

    async function fetchQuizDay(attemptId) {
        try {
            return await api.quiz.getQuizDay({ attemptId });
        } catch (error) {
            // Another device has started or submitted today's attempt, which the screen then shows.
            if (error.status === 409) {
                await queryClient.invalidateQueries({ queryKey: QUIZ_RESULT_KEY });
            }
            throw error;
        }
    }

    async function startQuiz() {
        const { reserveAttemptId, startAttempt } = quizAttempt.getState();
        const attemptId = await reserveAttemptId();
        // A pending request lacks `attemptId`, so the server would report this attempt as another device's.
        await queryClient.cancelQueries({ queryKey: QUIZ_RESULT_KEY });
        const quizDay = await fetchQuizDay(attemptId);
        // A user who has left sees no question, and can start again under the reserved id.
        if (isFocusedRef.current && focusManager.isFocused()) {
            await startAttempt(quizDay);
            navigation.navigate('QuizPlay');
        }
    }

    return useAction(startQuiz, { isExpectedError: (error) => error instanceof RequestError });
}
