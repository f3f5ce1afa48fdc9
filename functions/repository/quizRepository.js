import { GrpcStatus } from 'firebase-admin/firestore';

const RANK_VALUE_DIGITS = 8;

// Sorts by date, then best result first, so that every ranking query is one range of a single-field index.
function createRankKey(date, rankValue) {
    return `${date}:${String(rankValue).padStart(RANK_VALUE_DIGITS, '0')}`;
}

/** Resolves to false, without writing, if the document exists. */
async function createIfAbsent(reference, data) {
    try {
        await reference.create(data);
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

/** Quiz days and results. A result's `rankValue` is an integer of at most 8 digits; lower is better. */
export function createQuizRepository(firestore) {
    const getDayReference = (date) => firestore.doc(`quizDays/${date}`);
    const getResultReference = (uid, date) => firestore.doc(`users/${uid}/quizResults/${date}`);
    const queryRanking = (date) =>
        firestore
            .collectionGroup('quizResults')
            .where('rankKey', '>=', createRankKey(date, 0))
            .where('rankKey', '<=', createRankKey(date, 10 ** RANK_VALUE_DIGITS - 1))
            .orderBy('rankKey');

    return {
        findDay: async (date) => (await getDayReference(date).get()).data(),

        createDay: (quizDay) => createIfAbsent(getDayReference(quizDay.date), quizDay),

        findResult: async (uid, date) => (await getResultReference(uid, date).get()).data(),

        createResult: (result) =>
            createIfAbsent(getResultReference(result.userId, result.date), {
                ...result,
                rankKey: createRankKey(result.date, result.rankValue),
            }),

        /** The two counts cover disjoint ranges, so each index entry of the day is billed once. */
        async countPlayers(date, rankValue) {
            const rankKey = createRankKey(date, rankValue);
            const [betterCount, remainingCount] = await Promise.all([
                countDocuments(queryRanking(date).endBefore(rankKey)),
                countDocuments(queryRanking(date).startAt(rankKey)),
            ]);
            return { betterCount, playerCount: betterCount + remainingCount };
        },

        async listBestResults(date, limit) {
            const { docs } = await queryRanking(date).limit(limit).select('userId', 'score', 'rankValue').get();
            return docs.map((document) => document.data());
        },
    };
}
