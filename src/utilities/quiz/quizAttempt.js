export const QUESTION_COUNT = 5;
export const QUESTION_TIME_LIMIT_MS = 15_000;

const UNANSWERED = { choiceIndex: null, elapsedMs: QUESTION_TIME_LIMIT_MS };

/** Clamped to the time limit, because the device clock can be set back during a question. */
export function getRemainingMs(deadline, now) {
    return Math.min(Math.max(deadline - now, 0), QUESTION_TIME_LIMIT_MS);
}

/** A choice made when `remainingMs` is 0 counts as unanswered. */
export function createAnswer(choiceIndex, remainingMs) {
    if (choiceIndex === null || remainingMs === 0) {
        return UNANSWERED;
    }
    return { choiceIndex, elapsedMs: QUESTION_TIME_LIMIT_MS - remainingMs };
}

/** Builds the body of `submitQuiz`. Questions that the attempt did not reach are unanswered. */
export function createSubmission(attempt) {
    const answers = Array.from({ length: QUESTION_COUNT }, (_, index) => attempt.answers[index] ?? UNANSWERED);
    const durationMs = answers.reduce((total, { elapsedMs }) => total + elapsedMs, 0);
    return { attemptId: attempt.id, date: attempt.date, answers, durationMs };
}
