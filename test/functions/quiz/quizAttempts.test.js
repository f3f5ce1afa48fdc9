// Two devices of one account. Version 1.0.0 of the app sends no attemptId.
import { randomUUID } from 'node:crypto';
import { callFunction, createPremiumUser } from '../../support/backend';
import { getError } from '../support/getError';

const DEVICE_A = { attemptId: randomUUID() };
const DEVICE_B = { attemptId: randomUUID() };
const RELEASED_DEVICE = {};

let user;

beforeEach(async () => {
    user = await createPremiumUser();
});

const startQuiz = (device) => callFunction('getQuizDay', device, user);

function submitQuiz(device, date) {
    const answers = Array(5).fill({ choiceIndex: 0, elapsedMs: 1000 });
    return callFunction('submitQuiz', { ...device, date, answers, durationMs: 5000 }, user);
}

describe.each([
    ['with an attemptId', DEVICE_A],
    ['without an attemptId', RELEASED_DEVICE],
])('after a start %s', (_, device) => {
    let quizDay;

    beforeEach(async () => {
        quizDay = (await startQuiz(device)).data;
    });

    test('a repeated start gets the questions again', async () => {
        expect(await startQuiz(device)).toMatchObject({ status: 200, data: quizDay });
    });

    test('another device cannot start', async () => {
        expect(getError(await startQuiz(DEVICE_B))).toBe('409 started-elsewhere');
    });

    test('another device cannot submit', async () => {
        expect(getError(await submitQuiz(DEVICE_B, quizDay.date))).toBe('409 started-elsewhere');
    });

    test('only another device is told that the quiz was started elsewhere', async () => {
        const responses = await Promise.all(
            [device, DEVICE_B].map((body) => callFunction('getQuizResult', body, user)),
        );

        expect(responses.map(({ data }) => data.isStartedElsewhere)).toEqual([false, true]);
    });

    test('the answers count after another device tried to start', async () => {
        await startQuiz(DEVICE_B);

        expect(await submitQuiz(device, quizDay.date)).toMatchObject({ status: 200, data: { durationMs: 5000 } });
    });

    test('another device gets no questions after the submission', async () => {
        await submitQuiz(device, quizDay.date);

        expect(getError(await startQuiz(DEVICE_B))).toBe('409 already-submitted');
    });
});

test('a device without an attemptId cannot start after one with an attemptId', async () => {
    await startQuiz(DEVICE_A);

    expect(getError(await startQuiz(RELEASED_DEVICE))).toBe('409 started-elsewhere');
});

test('one of two simultaneous starts succeeds', async () => {
    const responses = await Promise.all([startQuiz(DEVICE_A), startQuiz(DEVICE_B)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});
