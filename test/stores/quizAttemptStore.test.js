import { randomUUID } from 'node:crypto';
import { createQuizAttemptStore } from '../../src/stores/quizAttemptStore';
import { RequestError } from '../../src/utilities/requestError';
import { createFakeStorage } from '../fakes/fakeStorage';
import { SAMPLE_QUIZ_DAY, SAMPLE_RESULT } from '../support/sampleQuiz';

const UNANSWERED = { choiceIndex: null, elapsedMs: 15_000 };

let services;
let submitQuiz;

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-03-14T12:00:00Z') });
    submitQuiz = jest.fn(async () => SAMPLE_RESULT);
    services = {
        api: { quiz: { submitQuiz } },
        device: { createUuid: randomUUID },
        storage: createFakeStorage(),
        crashReporter: { reportError: jest.fn() },
    };
});

afterEach(() => jest.useRealTimers());

async function loadStore(uid = 'user-1') {
    const store = createQuizAttemptStore({ services, uid });
    await store.getState().load();
    return store;
}

async function startQuiz() {
    const store = await loadStore();
    await store.getState().reserveAttemptId();
    await store.getState().startAttempt(SAMPLE_QUIZ_DAY);
    return store;
}

async function answerAndAdvance(store, choiceIndex, elapsedMs) {
    jest.setSystemTime(Date.now() + elapsedMs);
    await store.getState().answerQuestion(choiceIndex);
    await store.getState().advanceQuestion();
}

async function quitAndSubmit(store) {
    await store.getState().finishAttempt();
    await store.getState().submitAttempt();
}

describe('answering', () => {
    test('measures elapsedMs from the start of each question', async () => {
        const store = await startQuiz();

        await answerAndAdvance(store, 1, 2000);
        await answerAndAdvance(store, 3, 4500);

        expect(store.getState().attempt.answers.map(({ elapsedMs }) => elapsedMs)).toEqual([2000, 4500]);
    });

    test('counts a choice after the deadline as unanswered', async () => {
        const store = await startQuiz();

        await answerAndAdvance(store, 1, 15_001);

        expect(store.getState().attempt.answers).toEqual([UNANSWERED]);
    });

    test('records no negative elapsedMs when the clock is set back', async () => {
        const store = await startQuiz();

        await answerAndAdvance(store, 1, -60_000);

        expect(store.getState().attempt.answers).toEqual([{ choiceIndex: 1, elapsedMs: 0 }]);
    });

    test('ignores a second answer to the same question', async () => {
        const store = await startQuiz();

        await Promise.all([store.getState().answerQuestion(1), store.getState().answerQuestion(2)]);

        expect(store.getState().attempt.answers).toEqual([{ choiceIndex: 1, elapsedMs: 0 }]);
    });

    test('keeps an answer in memory when it cannot be stored', async () => {
        const store = await startQuiz();
        jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

        await answerAndAdvance(store, 1, 2000);

        expect(store.getState().attempt.answers).toEqual([{ choiceIndex: 1, elapsedMs: 2000 }]);
    });
});

describe('starting', () => {
    test('refuses a second attempt for the same date after a restart', async () => {
        await quitAndSubmit(await startQuiz());

        await expect(startQuiz()).rejects.toThrow('An attempt for date 2027-03-14 already exists');
    });

    test('does not replace an attempt that has not been submitted', async () => {
        await startQuiz();

        await expect(startQuiz()).rejects.toThrow('The attempt for date 2027-03-14 has not been submitted');
    });

    test('reserves the same id again after a restart', async () => {
        const attemptId = await (await loadStore()).getState().reserveAttemptId();

        expect(await (await loadStore()).getState().reserveAttemptId()).toBe(attemptId);
    });

    test('rejects when the attempt cannot be stored', async () => {
        jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

        await expect(startQuiz()).rejects.toThrow('ENOSPC');
    });

    test("does not load another user's attempt", async () => {
        await startQuiz();

        const store = await loadStore('user-2');

        expect(store.getState().attempt).toBeNull();
    });

    test('loads no attempt from a damaged record', async () => {
        await services.storage.setItem('users/user-1/quizAttempt', '{');

        const store = await loadStore();

        expect(store.getState().attempt).toBeNull();
    });
});

describe('submitting', () => {
    test('submits the stored answers after the app was terminated midway', async () => {
        await answerAndAdvance(await startQuiz(), 1, 2000);
        const restartedStore = await loadStore();

        await restartedStore.getState().submitAttempt();

        expect(submitQuiz).toHaveBeenCalledWith({
            attemptId: expect.any(String),
            date: '2027-03-14',
            answers: [{ choiceIndex: 1, elapsedMs: 2000 }, UNANSWERED, UNANSWERED, UNANSWERED, UNANSWERED],
            durationMs: 62_000,
        });
    });

    test('submits the start date after midnight', async () => {
        const store = await startQuiz();
        jest.setSystemTime(new Date('2027-03-15T00:00:05Z'));

        await quitAndSubmit(store);

        expect(submitQuiz.mock.lastCall[0].date).toBe('2027-03-14');
    });

    test('does not submit an attempt in progress', async () => {
        const store = await startQuiz();

        await store.getState().submitAttempt();

        expect(submitQuiz).not.toHaveBeenCalled();
    });

    test('does not submit again after a restart', async () => {
        await quitAndSubmit(await startQuiz());
        const restartedStore = await loadStore();

        await restartedStore.getState().submitAttempt();

        expect(submitQuiz).toHaveBeenCalledTimes(1);
    });

    test('keeps the attempt for a retry after a timeout', async () => {
        submitQuiz.mockRejectedValue(new RequestError('Timed out', { kind: 'timeout' }));
        const store = await startQuiz();

        await expect(quitAndSubmit(store)).rejects.toThrow('Timed out');

        expect(store.getState().attempt.status).toBe('finished');
    });

    test.each([
        ['expired', 'quiz-closed'],
        ['superseded', 'started-elsewhere'],
    ])('marks the attempt %s after the error %s', async (expectedStatus, code) => {
        submitQuiz.mockRejectedValue(new RequestError('Refused', { kind: 'refused', code }));
        const store = await startQuiz();

        await quitAndSubmit(store);

        expect(store.getState().attempt.status).toBe(expectedStatus);
    });
});
