import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createAnswer, createSubmission, getRemainingMs, QUESTION_TIME_LIMIT_MS } from '../utilities/quiz/quizAttempt';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

const attemptSchema = z.object({
    date: z.iso.date(),
    // 'expired' means that the quiz of `date` had closed before the attempt reached the server.
    status: z.enum(['playing', 'finished', 'submitted', 'expired']),
    answers: z.array(z.object({ choiceIndex: z.int().nullable(), elapsedMs: z.int() })),
});

const persistence = {
    schema: z.object({ attempt: attemptSchema.nullable() }),
    migrations: [(attempt) => ({ attempt })],
    defaults: { attempt: null },
};

/** The user's latest quiz attempt. Every change is stored at once, so that an attempt cannot be replayed. */
export function createQuizAttemptStore({ services, uid }) {
    return createStore((set, get) => {
        const slice = createPersistedSlice({ services, key: getUserKey(uid, 'quizAttempt'), ...persistence }, set, get);

        // After a failed write the attempt continues in memory and can still be submitted.
        const updateAttempt = (changes) => slice.save({ attempt: { ...get().attempt, ...changes } });

        const createQuestionState = (questionIndex) => ({
            questionIndex,
            deadline: Date.now() + QUESTION_TIME_LIMIT_MS,
        });

        return {
            ...slice,
            questions: [],
            questionIndex: 0,
            deadline: null,
            isSubmitting: false,
            submitError: null,
            submittedResult: null,

            async load() {
                await slice.load();
                const { attempt } = get();
                // A stored 'playing' status means that the app was terminated during the quiz.
                if (attempt?.status === 'playing') {
                    set({ attempt: { ...attempt, status: 'finished' } });
                }
            },

            /** Rejects, and shows no question, when the attempt cannot be stored. */
            async startAttempt({ date, questions }) {
                if (get().hasLoadFailed) {
                    await get().load();
                }
                if (get().hasLoadFailed && !get().isRecordDamaged) {
                    throw new Error('The stored attempt cannot be read, and may not have been submitted');
                }
                if (get().attempt?.date === date) {
                    throw new Error(`An attempt for date ${date} already exists`);
                }
                const attempt = { date, status: 'playing', answers: [] };
                set({ questions, ...createQuestionState(0) });
                await slice.replace({ attempt });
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
