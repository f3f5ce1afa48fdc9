import * as fc from 'fast-check';
import { randomInt, randomUUID } from 'node:crypto';
import { createQuizRepository } from '../../../functions/repository/quizRepository';
import { firestore } from '../../support/admin';
import { callFunction, createUser } from '../../support/backend';

const quizRepository = createQuizRepository(firestore);

// A ranking includes every player of a date, so each test has a date of its own.
const createDate = () => new Date(Date.UTC(3000, 0, randomInt(2_500_000))).toISOString().slice(0, 10);

let date;

beforeEach(() => {
    date = createDate();
});

const createResult = (rankValue, userId = randomUUID()) => quizRepository.createResults([{ userId, date, rankValue }]);
const getRanking = (rankValue) => quizRepository.getRanking({ date, rankValue }, 3);

/** Stores a result as version 1.0.0 did, which had no rank counters. */
function createReleasedResult(rankValue, userId = randomUUID()) {
    const rankKey = `${date}:${String(rankValue).padStart(8, '0')}`;
    return firestore.doc(`users/${userId}/quizResults/${date}`).create({ userId, date, rankValue, rankKey });
}

test('counts exactly the lower rank values, at the edges of every bucket', async () => {
    const rankValueArbitrary = fc
        .tuple(fc.constantFrom(0, 1, 750), fc.constantFrom(0, 1, 249, 250, 251, 75_000))
        .map(([lostPoints, durationMs]) => lostPoints * 100_000 + durationMs);
    const property = fc.asyncProperty(
        fc.array(rankValueArbitrary, { minLength: 10, maxLength: 10 }),
        async (values) => {
            date = createDate();
            for (const value of values) {
                await createResult(value);
            }

            expect(await Promise.all(values.map(getRanking))).toMatchObject(
                values.map((value) => ({
                    betterCount: values.filter((other) => other < value).length,
                    playerCount: 10,
                })),
            );
        },
    );

    await fc.assert(property, { seed: 1, numRuns: 5 });
});

test('counts each of 20 simultaneous equal results', async () => {
    await Promise.all(Array.from({ length: 20 }, () => createResult(100)));

    expect(await getRanking(101)).toMatchObject({ betterCount: 20, playerCount: 20 });
});

test("does not count a user's second result", async () => {
    const uid = randomUUID();
    await createResult(200, uid);

    await createResult(100, uid);

    expect(await getRanking(200)).toMatchObject({ betterCount: 0, playerCount: 1 });
});

describe('with results of version 1.0.0', () => {
    beforeEach(() =>
        Promise.all([createReleasedResult(100), createResult(200), createReleasedResult(300), createResult(400)]),
    );

    test.each([
        { rankValue: 300, betterCount: 2 },
        { rankValue: 400, betterCount: 3 },
    ])('ranks $rankValue among both kinds', async ({ rankValue, betterCount }) => {
        expect(await getRanking(rankValue)).toMatchObject({ betterCount, playerCount: 4 });
    });

    test('lists the best results of both kinds', async () => {
        const { bestResults } = await getRanking(400);

        expect(bestResults.map(({ rankValue }) => rankValue)).toEqual([100, 200, 300]);
    });
});

describe('deletion', () => {
    test.each([
        ['a result', createResult],
        ['a result of version 1.0.0', createReleasedResult],
    ])("of an account removes %s from the other players' ranks", async (_, createBetterResult) => {
        const user = await createUser();
        await Promise.all([createBetterResult(100, user.uid), createResult(200)]);

        await callFunction('deleteAccount', {}, user);

        expect(await getRanking(200)).toMatchObject({
            betterCount: 0,
            playerCount: 1,
            bestResults: [{ rankValue: 200 }],
        });
    });

    test('subtracts a result once for two simultaneous calls', async () => {
        const uid = randomUUID();
        await Promise.all([createResult(100, uid), createResult(200)]);

        await Promise.all([quizRepository.deleteResults(uid), quizRepository.deleteResults(uid)]);

        expect(await getRanking(200)).toMatchObject({ betterCount: 0, playerCount: 1 });
    });

    test('removes more results than one transaction holds', async () => {
        const userId = randomUUID();
        const dates = Array.from({ length: 101 }, (_, index) => `${2100 + index}-01-01`);
        await quizRepository.createResults(dates.map((resultDate) => ({ userId, date: resultDate, rankValue: 1 })));

        await quizRepository.deleteResults(userId);

        expect(await firestore.collection(`users/${userId}/quizResults`).listDocuments()).toEqual([]);
    });
});
