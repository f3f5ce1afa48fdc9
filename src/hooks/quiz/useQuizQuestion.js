import { useEffect } from 'react';
import { getRemainingMs } from '../../utilities/quiz/quizAttempt';
import { useCurrentTime } from '../useCurrentTime';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

const CLOCK_INTERVAL_MS = 200;
// Shows the choice, and keeps a double tap from answering the next question.
const ADVANCE_DELAY_MS = 600;

/** The props of QuizQuestion. Times out the current question at its deadline and advances after each answer. */
export function useQuizQuestion() {
    const { haptics } = useServices();
    const { attempt, questions, questionIndex, deadline, answerQuestion, advanceQuestion } =
        useStoreState('quizAttempt');
    const remainingMs = getRemainingMs(deadline, useCurrentTime(CLOCK_INTERVAL_MS));
    const answer = attempt.answers[questionIndex];
    const hasTimedOut = remainingMs === 0;

    useEffect(() => {
        if (hasTimedOut) {
            answerQuestion(null);
        }
    }, [hasTimedOut, answerQuestion]);

    useEffect(() => {
        if (!answer) {
            return undefined;
        }
        const timer = setTimeout(advanceQuestion, ADVANCE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [answer, advanceQuestion]);

    function chooseOption(choiceIndex) {
        haptics.playSelection();
        answerQuestion(choiceIndex);
    }

    return { question: questions[questionIndex], questionIndex, remainingMs, answer, onChoose: chooseOption };
}
