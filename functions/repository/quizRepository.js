import { GrpcStatus } from 'firebase-admin/firestore';
import { createRankCounters } from './quizRankCounters.js';

const RANK_VALUE_DIGITS = 8;
const DELETION_BATCH_SIZE = 100;
// The prefix of `rankKey` tells whether the rank counters include a result. They lack those stored by version 1.0.0.
const COUNTED_PREFIX = 'counted:';
const UNCOUNTED_PREFIX = '';

// Sorts by date, then best result first, so that every ranking query is one range of a single-field index.
function createRankKey(prefix, { date, rankValue }) {
    return `${prefix}${date}:${String(rankValue).padStart(RANK_VALUE_DIGITS, '0')}`;
}

/** `write` is the promise of a write that creates a document. Resolves to false if that document exists. */
async function awaitCreation(write) {
    try {
        await write;
        return true;
    } catch (error) {
        if (error.code === GrpcStatus.ALREADY_EXISTS) {
            return false;
        }
        throw error;
    }
}

async function countDocuments(query) {
    return (await query.count().get()).data().count;
}

/** Quiz days, attempts and results. A result's `rankValue` is an integer of at most 8 digits; lower is better. */
export function createQuizRepository(firestore) {
    const rankCounters = createRankCounters(firestore);
    const getDayReference = (date) => firestore.doc(`quizDays/${date}`);
    const getAttemptReference = (uid, date) => firestore.doc(`users/${uid}/quizAttempts/${date}`);
    const getResultCollection = (uid) => firestore.collection(`users/${uid}/quizResults`);
    const queryRanking = (prefix, date) =>
        firestore
            .collectionGroup('quizResults')
            .where('rankKey', '>=', createRankKey(prefix, { date, rankValue: 0 }))
            .where('rankKey', '<=', createRankKey(prefix, { date, rankValue: 10 ** RANK_VALUE_DIGITS - 1 }))
            .orderBy('rankKey');

    async function listBestResults(prefix, date, limit) {
        const { docs } = await queryRanking(prefix, date).limit(limit).select('userId', 'score', 'rankValue').get();
        return docs.map((document) => document.data());
    }

    /** The two counts cover disjoint ranges, so each index entry is billed once. */
    async function aggregateUncountedResults(result) {
        const ranking = queryRanking(UNCOUNTED_PREFIX, result.date);
        const rankKey = createRankKey(UNCOUNTED_PREFIX, result);
        const [betterCount, remainingCount] = await Promise.all([
            countDocuments(ranking.endBefore(rankKey)),
            countDocuments(ranking.startAt(rankKey)),
        ]);
        return { betterCount, playerCount: betterCount + remainingCount };
    }

    /** Resolves to the number of deleted results. */
    function deleteResultBatch(uid) {
        return firestore.runTransaction(async (transaction) => {
            const { docs } = await transaction.get(getResultCollection(uid).limit(DELETION_BATCH_SIZE));
            for (const document of docs) {
                transaction.delete(document.ref);
                if (document.get('rankKey')?.startsWith(COUNTED_PREFIX)) {
                    rankCounters.incrementCounts(transaction, document.data(), -1);
                }
            }
            return docs.length;
        });
    }

    return {
        findDay: async (date) => (await getDayReference(date).get()).data(),

        createDay: (quizDay) => awaitCreation(getDayReference(quizDay.date).create(quizDay)),

        findAttempt: async (uid, date) => (await getAttemptReference(uid, date).get()).data(),

        createAttempt: (uid, attempt) => awaitCreation(getAttemptReference(uid, attempt.date).create(attempt)),

        findResult: async (uid, date) => (await getResultCollection(uid).doc(date).get()).data(),

        /** Resolves to false, and writes nothing, if one of the users already has a result for that date. */
        createResults(results) {
            const batch = firestore.batch();
            for (const result of results) {
                const reference = getResultCollection(result.userId).doc(result.date);
                batch.create(reference, { ...result, rankKey: createRankKey(COUNTED_PREFIX, result) });
                rankCounters.incrementCounts(batch, result, 1);
            }
            return awaitCreation(batch.commit());
        },

        /** Deletes each result of `uid` atomically with its counts, so a repeated call subtracts nothing twice. */
        async deleteResults(uid) {
            let deletedCount;
            do {
                deletedCount = await deleteResultBatch(uid);
            } while (deletedCount === DELETION_BATCH_SIZE);
        },

        /** Resolves to `{ betterCount, playerCount, bestResults }` for the date of `result`. */
        async getRanking(result, leaderCount) {
            const [counted, bestCounted, bestUncounted] = await Promise.all([
                rankCounters.countPlayers(result),
                listBestResults(COUNTED_PREFIX, result.date, leaderCount),
                listBestResults(UNCOUNTED_PREFIX, result.date, leaderCount),
            ]);
            const uncounted =
                bestUncounted.length > 0 ? await aggregateUncountedResults(result) : { betterCount: 0, playerCount: 0 };
            return {
                betterCount: counted.betterCount + uncounted.betterCount,
                playerCount: counted.playerCount + uncounted.playerCount,
                bestResults: [...bestUncounted, ...bestCounted]
                    .sort((first, second) => first.rankValue - second.rankValue)
                    .slice(0, leaderCount),
            };
        },
    };
}
