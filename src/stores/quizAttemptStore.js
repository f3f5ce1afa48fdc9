import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createAnswer, createSubmission, getRemainingMs, QUESTION_TIME_LIMIT_MS } from '../utilities/quiz/quizAttempt';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

// The status that ends an attempt, by the error code with which the server refuses it for good.
const REFUSED_STATUSES = { 'quiz-closed': 'expired', 'started-elsewhere': 'superseded' };

const attemptSchema = z.object({
    // Null for an attempt that version 1.0.0 started.
    id: z.string().nullable(),
    date: z.iso.date(),
    status: z.enum(['playing', 'finished', 'submitted', 'expired', 'superseded']),
    answers: z.array(z.object({ choiceIndex: z.int().nullable(), elapsedMs: z.int() })),
});

const persistence = {
    schema: z.object({ attempt: attemptSchema.nullable(), reservedAttemptId: z.string().nullable() }),
    migrations: [
        (attempt) => ({ attempt }),
        ({ attempt }) => ({ attempt: attempt && { ...attempt, id: null }, reservedAttemptId: null }),
    ],
    defaults: { attempt: null, reservedAttemptId: null },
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

        /** Resolves to the status that ends `attempt`. */
        async function sendAttempt(attempt) {
            try {
                set({ submittedResult: await services.api.quiz.submitQuiz(createSubmission(attempt)) });
                return 'submitted';
            } catch (error) {
                if (error.code in REFUSED_STATUSES) {
                    return REFUSED_STATUSES[error.code];
                }
                throw error;
            }
        }

        return {
            ...slice,
            questions: [],
            questionIndex: 0,
            deadline: null,
            submittedResult: null,

            async load() {
                await slice.load();
                const { attempt } = get();
                // A stored 'playing' status means that the app was terminated during the quiz.
                if (attempt?.status === 'playing') {
                    set({ attempt: { ...attempt, status: 'finished' } });
                }
            },

            /** The id under which the server may know an attempt of this device, or null. */
            getAttemptId: () => get().reservedAttemptId ?? get().attempt?.id ?? null,

            /**
             * Stores the id of the next attempt and resolves to it. It stays the same until `startAttempt`, so that the
             * server recognizes a repeated start, also after a restart.
             */
            async reserveAttemptId() {
                if (get().hasLoadFailed) {
                    await get().load();
                }
                const { attempt, hasLoadFailed, isRecordDamaged } = get();
                if (hasLoadFailed && !isRecordDamaged) {
                    throw new Error('The stored attempt cannot be read, and may not have been submitted');
                }
                if (attempt?.status === 'finished') {
                    throw new Error(`The attempt for date ${attempt.date} has not been submitted`);
                }
                const reservedAttemptId = get().reservedAttemptId ?? services.device.createUuid();
                await slice.replace({ attempt, reservedAttemptId });
                return reservedAttemptId;
            },

            /** Uses the reserved id. Rejects, and shows no question, when the attempt cannot be stored. */
            async startAttempt({ date, questions }) {
                if (get().attempt?.date === date) {
                    throw new Error(`An attempt for date ${date} already exists`);
                }
                const attempt = { id: get().reservedAttemptId, date, status: 'playing', answers: [] };
                set({ questions, ...createQuestionState(0) });
                await slice.replace({ attempt, reservedAttemptId: null });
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

            /** Submits a finished attempt and sets `submittedResult`. Rejects when it must be submitted again. */
            async submitAttempt() {
                const { attempt } = get();
                if (attempt?.status !== 'finished') {
                    return;
                }
                const status = await sendAttempt(attempt);
                // An overlapping retry can finish first, after which the next attempt can start.
                if (get().attempt === attempt) {
                    await updateAttempt({ status });
                }
            },
        };
    });
}
