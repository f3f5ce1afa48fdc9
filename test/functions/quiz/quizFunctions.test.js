import { firestore } from '../../support/admin';
import { callFunction, createPremiumUser, createUser } from '../../support/backend';
import { createTodaySubmission, submitTodayQuiz } from '../../support/quizRequests';

const ANSWER = { choiceIndex: 0, elapsedMs: 1000 };
const SUBMISSION = { date: '2020-01-01', answers: Array(5).fill(ANSWER), durationMs: 5000 };

async function listStoredResults({ uid }) {
    const { docs } = await firestore.collection(`users/${uid}/quizResults`).get();
    return docs.map((document) => document.data());
}

test.each(['getQuizDay', 'submitQuiz', 'getQuizResult'])('%s returns 403 without premium', async (name) => {
    const response = await callFunction(name, SUBMISSION, await createUser());

    expect(response).toMatchObject({ status: 403, data: { error: { code: 'premium-required' } } });
});

test('getQuizDay returns five questions without answer indexes', async () => {
    const { data } = await callFunction('getQuizDay', {}, await createPremiumUser());

    expect(data).toEqual({
        date: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
        questions: Array(5).fill({ hex: expect.any(String), options: Array(4).fill(expect.any(String)) }),
    });
});

describe('submitQuiz', () => {
    test('scores the answers against the stored questions', async () => {
        const user = await createPremiumUser();
        const { date } = await createTodaySubmission(user);
        const { questions } = (await firestore.doc(`quizDays/${date}`).get()).data();
        const answers = questions.map(({ answerIndex }) => ({ choiceIndex: answerIndex, elapsedMs: 3000 }));

        const { data } = await callFunction('submitQuiz', { date, answers, durationMs: 15_000 }, user);

        expect(data).toMatchObject({ score: 700, correct: 5, rank: expect.any(Number) });
    });

    test('ignores a score and a userId in the body', async () => {
        const [user, otherUser] = await Promise.all([createPremiumUser(), createUser()]);
        const submission = await createTodaySubmission(user);
        const answers = Array(5).fill({ choiceIndex: null, elapsedMs: 15_000 });
        const body = { ...submission, answers, durationMs: 75_000, score: 750, userId: otherUser.uid };

        await callFunction('submitQuiz', body, user);

        expect(await listStoredResults(user)).toMatchObject([{ userId: user.uid, score: 0 }]);
        expect(await listStoredResults(otherUser)).toEqual([]);
    });

    test('returns 409 with the stored result for a second submission', async () => {
        const user = await createPremiumUser();
        const submission = await createTodaySubmission(user, { elapsedMs: 3000 });
        await callFunction('submitQuiz', submission, user);

        const response = await callFunction('submitQuiz', { ...SUBMISSION, date: submission.date }, user);

        expect(response).toMatchObject({ status: 409, data: { result: { durationMs: 15_000 } } });
    });

    test('stores one result for 20 simultaneous submissions', async () => {
        const user = await createPremiumUser();
        const { date } = await createTodaySubmission(user);
        const bodies = Array.from({ length: 20 }, (_, elapsedMs) => ({
            date,
            answers: Array(5).fill({ choiceIndex: 0, elapsedMs }),
            durationMs: 5 * elapsedMs,
        }));

        const responses = await Promise.all(bodies.map((body) => callFunction('submitQuiz', body, user)));

        expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
        const { durationMs } = responses.find(({ status }) => status === 200).data;
        expect(await listStoredResults(user)).toMatchObject([{ durationMs }]);
    });

    test.each(['2020-01-01', '2999-01-01'])('returns 410 for date %s', async (date) => {
        const response = await callFunction('submitQuiz', { ...SUBMISSION, date }, await createPremiumUser());

        expect(response).toMatchObject({ status: 410, data: { error: { code: 'quiz-closed' } } });
    });
});

describe('malformed bodies', () => {
    const replaceFirstAnswer = (changes) => ({ answers: SUBMISSION.answers.with(0, { ...ANSWER, ...changes }) });
    let user;

    beforeAll(async () => {
        user = await createPremiumUser();
    });

    test.each([
        ['choiceIndex 4', replaceFirstAnswer({ choiceIndex: 4 }), 'body.answers.0.choiceIndex'],
        ['choiceIndex -1', replaceFirstAnswer({ choiceIndex: -1 }), 'body.answers.0.choiceIndex'],
        ['choiceIndex 1.5', replaceFirstAnswer({ choiceIndex: 1.5 }), 'body.answers.0.choiceIndex'],
        ['elapsedMs -1', replaceFirstAnswer({ elapsedMs: -1 }), 'body.answers.0.elapsedMs'],
        ['elapsedMs 15,001', replaceFirstAnswer({ elapsedMs: 15_001 }), 'body.answers.0.elapsedMs'],
        ['four answers', { answers: Array(4).fill(ANSWER) }, 'body.answers'],
        ['six answers', { answers: Array(6).fill(ANSWER) }, 'body.answers'],
        ['null answers', { answers: Array(5).fill(null) }, 'body.answers.0'],
        ['a durationMs that is not the sum', { durationMs: 1 }, 'body.durationMs'],
        ['a date that does not exist', { date: '2027-02-30' }, 'body.date'],
    ])('submitQuiz returns 400 for %s', async (_, changes, expectedPath) => {
        const { status, data } = await callFunction('submitQuiz', { ...SUBMISSION, ...changes }, user);

        expect(status).toBe(400);
        expect(data.error.message).toContain(`${expectedPath}:`);
    });

    test.each([
        ['getQuizDay', []],
        ['getQuizDay', { attemptId: 'first' }],
        ['getQuizResult', { date: 'today' }],
    ])('%s returns 400 for %j', async (name, body) => {
        const { status } = await callFunction(name, body, user);

        expect(status).toBe(400);
    });
});

describe('getQuizResult', () => {
    test('returns the stored result', async () => {
        const user = await createPremiumUser();
        const { date, score, answers } = await submitTodayQuiz(user);

        const { data } = await callFunction('getQuizResult', { date }, user);

        expect(data.result).toMatchObject({ date, score, answers, durationMs: 15_000 });
    });

    test("does not return another user's result", async () => {
        const [user, otherUser] = await Promise.all([createPremiumUser(), createPremiumUser()]);
        const { date } = await submitTodayQuiz(otherUser);

        const { data } = await callFunction('getQuizResult', { date, userId: otherUser.uid }, user);

        expect(data).toEqual({ date, nextQuizInMs: expect.any(Number), result: null, isStartedElsewhere: false });
    });
});

test('deleteAccount removes quiz attempts and results', async () => {
    const user = await createPremiumUser();
    await submitTodayQuiz(user);
    const listCollections = () => firestore.doc(`users/${user.uid}`).listCollections();
    expect(await listCollections()).toMatchObject([{ id: 'quizAttempts' }, { id: 'quizResults' }]);

    await callFunction('deleteAccount', {}, user);

    expect(await listCollections()).toEqual([]);
});
