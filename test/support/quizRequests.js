import { callFunction } from './backend';

/** A valid body for today's submitQuiz that chooses the first option of each question. */
export async function createTodaySubmission(user, { elapsedMs = 3000 } = {}) {
    const { data } = await callFunction('getQuizDay', {}, user);
    const answers = data.questions.map(() => ({ choiceIndex: 0, elapsedMs }));
    return { date: data.date, answers, durationMs: answers.length * elapsedMs };
}

/** Plays today's quiz as `user`, as from another device, and returns the result. */
export async function submitTodayQuiz(user) {
    const { data } = await callFunction('submitQuiz', await createTodaySubmission(user), user);
    return data;
}
