import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

/** A mutation that fetches today's questions, stores a new attempt and opens the first question. */
export function useStartQuiz() {
    const { api } = useServices();
    const navigation = useNavigation();
    const startAttempt = useStoreState('quizAttempt', (state) => state.startAttempt);
    return useMutation({
        mutationFn: async () => startAttempt(await api.quiz.getQuizDay()),
        onSuccess: () => navigation.navigate('QuizPlay'),
    });
}
