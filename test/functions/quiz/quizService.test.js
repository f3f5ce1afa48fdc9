// Runs the service and the repository against the Firestore emulator, with a clock that the test controls.
import { randomInt, randomUUID } from 'node:crypto';
import { createQuizRepository } from '../../../functions/repository/quizRepository';
import { createQuizService } from '../../../functions/service/quizService';
import { firestore } from '../../support/admin';

const DAY_MS = 86_400_000;

const quizRepository = createQuizRepository(firestore);
let currentTime;
const quizService = createQuizService({ quizRepository, getTime: () => currentTime });

// A ranking includes every player of a date, so each test starts at midnight of its own date.
beforeEach(() => {
    currentTime = Date.UTC(3000, 0, 1) + randomInt(2_500_000) * DAY_MS;
});

async function createSubmission({ correctCount = 5, elapsedMs = 3000 } = {}) {
    const { date } = await quizService.getQuizDay(randomUUID());
    const { questions } = await quizRepository.findDay(date);
    const answers = questions.map(({ answerIndex }, index) => ({
        choiceIndex: index < correctCount ? answerIndex : (answerIndex + 1) % 4,
        elapsedMs,
    }));
    return { date, answers };
}

async function playQuiz({ uid = randomUUID(), ...options } = {}) {
    return quizService.submitQuiz(uid, await createSubmission(options));
}

describe('ranking', () => {
    test('ranks a higher score first even when it is slower', async () => {
        await playQuiz({ correctCount: 5, elapsedMs: 15_000 });

        const result = await playQuiz({ correctCount: 3, elapsedMs: 0 });

        expect(result).toMatchObject({ score: 450, rank: 2, playerCount: 2 });
    });

    test('ranks the shorter duration first among equal scores', async () => {
        await playQuiz({ elapsedMs: 3000 });

        const result = await playQuiz({ elapsedMs: 3001 });

        expect(result.leaders.map(({ score }) => score)).toEqual([700, 700]);
        expect(result.rank).toBe(2);
    });

    test('gives the same rank to an equal score and duration', async () => {
        await playQuiz();

        const result = await playQuiz();

        expect(result).toMatchObject({ rank: 1, playerCount: 2 });
    });

    test('skips a rank after a tie', async () => {
        await Promise.all([playQuiz(), playQuiz()]);

        const result = await playQuiz({ correctCount: 0 });

        expect(result.leaders).toEqual([
            { rank: 1, score: 700, isOwn: false },
            { rank: 1, score: 700, isOwn: false },
            { rank: 3, score: 0, isOwn: true },
        ]);
    });

    test('computes percentile as rank divided by playerCount', async () => {
        await Promise.all([1, 2, 5].map((correctCount) => playQuiz({ correctCount })));

        const result = await playQuiz({ correctCount: 4 });

        expect(result).toMatchObject({ rank: 2, playerCount: 4, percentile: 0.5 });
    });

    test('counts both the best and the worst possible result', async () => {
        await playQuiz({ correctCount: 5, elapsedMs: 0 });

        const result = await playQuiz({ correctCount: 0, elapsedMs: 15_000 });

        expect(result).toMatchObject({ rank: 2, playerCount: 2 });
    });

    test('lowers the rank of a stored result when a better one arrives', async () => {
        const uid = randomUUID();
        await playQuiz({ uid, correctCount: 2 });
        await playQuiz({ correctCount: 5 });

        const { result } = await quizService.getQuizResult(uid);

        expect(result.rank).toBe(2);
    });

    test('ignores the results of other dates', async () => {
        await playQuiz();
        currentTime += 2 * DAY_MS;
        await playQuiz();
        currentTime -= DAY_MS;

        const result = await playQuiz({ correctCount: 1 });

        expect(result).toMatchObject({ rank: 1, playerCount: 1 });
    });
});

describe('UTC days', () => {
    test('returns the same questions to simultaneous first requests', async () => {
        const quizDays = await Promise.all(Array.from({ length: 8 }, () => quizService.getQuizDay(randomUUID())));

        expect(new Set(quizDays.map((quizDay) => JSON.stringify(quizDay))).size).toBe(1);
    });

    test('keeps the result until the last millisecond of the day', async () => {
        const uid = randomUUID();
        await playQuiz({ uid });
        currentTime += DAY_MS - 1;

        expect(await quizService.getQuizResult(uid)).toMatchObject({ nextQuizInMs: 1, result: { score: 700 } });
    });

    test('has no result after midnight', async () => {
        const uid = randomUUID();
        await playQuiz({ uid });
        currentTime += DAY_MS;

        expect(await quizService.getQuizResult(uid)).toMatchObject({ nextQuizInMs: 86_400_000, result: null });
    });

    test('scores an attempt that crosses midnight under the date on which it started', async () => {
        currentTime += DAY_MS - 10_000;
        const submission = await createSubmission();
        currentTime += 20_000;

        const result = await quizService.submitQuiz(randomUUID(), submission);

        expect(result).toMatchObject({ date: submission.date, score: 700 });
    });

    test('allows a new attempt after midnight', async () => {
        const uid = randomUUID();
        await quizService.getQuizDay(uid, { attemptId: 'first' });
        currentTime += DAY_MS;

        const { questions } = await quizService.getQuizDay(uid, { attemptId: 'second' });

        expect(questions).toHaveLength(5);
    });

    test('refuses an attempt from two days ago', async () => {
        const submission = await createSubmission();
        currentTime += 2 * DAY_MS;

        await expect(quizService.submitQuiz(randomUUID(), submission)).rejects.toMatchObject({ code: 'quiz-closed' });
    });
});
