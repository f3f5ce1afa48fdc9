import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createAnswer, createSubmission, getRemainingMs, QUESTION_TIME_LIMIT_MS } from '../utilities/quiz/quizAttempt';
import { createStoredRecord, getUserKey } from './storedRecord';

const attemptSchema = z.object({
    date: z.iso.date(),
    // 'expired' means that the quiz of `date` had closed before the attempt reached the server.
    status: z.enum(['playing', 'finished', 'submitted', 'expired']),
    answers: z.array(z.object({ choiceIndex: z.int().nullable(), elapsedMs: z.int() })),
});

/** The user's latest quiz attempt. Every change is stored at once, so that an attempt cannot be replayed. */
export function createQuizAttemptStore({ services, uid }) {
    const record = createStoredRecord(services.storage, getUserKey(uid, 'quizAttempt'), attemptSchema);
    const reportError = (error) => services.crashReporter.reportError(error);

    return createStore((set, get) => {
        // After a failed write the attempt continues in memory and can still be submitted.
        function updateAttempt(changes) {
            const attempt = { ...get().attempt, ...changes };
            set({ attempt });
            return record.write(attempt).catch(reportError);
        }

        const createQuestionState = (questionIndex) => ({
            questionIndex,
            deadline: Date.now() + QUESTION_TIME_LIMIT_MS,
        });

        return {
            attempt: null,
            questions: [],
            questionIndex: 0,
            deadline: null,
            isSubmitting: false,
            submitError: null,
            submittedResult: null,

            async load() {
                try {
                    const attempt = await record.read();
                    // A stored 'playing' status means that the app was terminated during the quiz.
                    set({ attempt: attempt?.status === 'playing' ? { ...attempt, status: 'finished' } : attempt });
                } catch (error) {
                    reportError(error);
                }
            },

            /** Rejects, and shows no question, when the attempt cannot be stored. */
            async startAttempt({ date, questions }) {
                if (get().attempt?.date === date) {
                    throw new Error(`An attempt for date ${date} already exists`);
                }
                const attempt = { date, status: 'playing', answers: [] };
                await record.write(attempt);
                set({ attempt, questions, ...createQuestionState(0) });
            },

            /** `choiceIndex` is null on timeout. Only the first answer to a question counts. */
            async answerQuestion(choiceIndex) {
                const { attempt, questionIndex, deadline } = get();
                if (attempt.status === 'playing' && attempt.answers.length === questionIndex) {
                    const answer = createAnswer(choiceIndex, getRemainingMs(deadline, Date.now()));
                    await updateAttempt({ answers: [...attempt.answers, answer] });
                }
            },

            /** Starts the next question's timer, or finishes the attempt after the last question. */
            async advanceQuestion() {
                const { questions, questionIndex, finishAttempt } = get();
                if (questionIndex + 1 < questions.length) {
                    set(createQuestionState(questionIndex + 1));
                } else {
                    await finishAttempt();
                }
            },

            async finishAttempt() {
                if (get().attempt?.status === 'playing') {
                    await updateAttempt({ status: 'finished' });
                }
            },

            /** Submits a finished attempt. The outcome is stored in `submittedResult` or `submitError`. */
            async submitAttempt() {
                const { attempt, isSubmitting } = get();
                if (attempt?.status !== 'finished' || isSubmitting) {
                    return;
                }
                set({ isSubmitting: true, submitError: null });
                try {
                    set({ submittedResult: await services.api.quiz.submitQuiz(createSubmission(attempt)) });
                    await updateAttempt({ status: 'submitted' });
                } catch (error) {
                    if (error.code === 'quiz-closed') {
                        await updateAttempt({ status: 'expired' });
                    } else {
                        set({ submitError: error });
                    }
                } finally {
                    set({ isSubmitting: false });
                }
            },
        };
    });
}
