// The largest 13-digit time in ms. Subtracting from it reverses the sort order and keeps the digit count.
const MAX_TIME_MS = 9_999_999_999_999;

// Sorts unanswered threads first, longest wait first, then answered threads, latest first. Also the paging cursor.
function createInboxKey({ userId, waitingSince, updatedAt }) {
    return waitingSince ? `0:${waitingSince.getTime()}:${userId}` : `1:${MAX_TIME_MS - updatedAt.getTime()}:${userId}`;
}

function parseMessage(snapshot) {
    const message = snapshot.data();
    return message && { ...message, createdAt: message.createdAt.toDate() };
}

function parseThread(snapshot) {
    const thread = snapshot.data();
    return (
        thread && {
            ...thread,
            // Version 1.0.0 stored no lastUserSequence. Its waiting threads always end with a message from the user.
            lastUserSequence: thread.lastUserSequence ?? thread.messageCount,
            updatedAt: thread.updatedAt.toDate(),
            waitingSince: thread.waitingSince?.toDate() ?? null,
        }
    );
}

function formatThread(thread) {
    return { ...thread, inboxKey: createInboxKey(thread) };
}

/** Each user has one thread. Its document summarizes the messages for the agents' inbox. */
export function createSupportRepository(firestore) {
    const getThreadReference = (uid) => firestore.doc(`users/${uid}/supportThreads/main`);
    const getMessageCollection = (uid) => firestore.collection(`users/${uid}/supportMessages`);

    return {
        findMessage: async (uid, messageId) => parseMessage(await getMessageCollection(uid).doc(messageId).get()),

        /**
         * In one transaction, stores the `{ message, thread }` returned by `createRecords(previousThread)`.
         * If `messageId` exists, nothing is written. Resolves to the stored message.
         */
        appendMessage(uid, messageId, createRecords) {
            const messageReference = getMessageCollection(uid).doc(messageId);
            const threadReference = getThreadReference(uid);
            return firestore.runTransaction(async (transaction) => {
                const [messageSnapshot, threadSnapshot] = await transaction.getAll(messageReference, threadReference);
                if (messageSnapshot.exists) {
                    return parseMessage(messageSnapshot);
                }
                const { message, thread } = createRecords(parseThread(threadSnapshot));
                transaction.create(messageReference, message);
                transaction.set(threadReference, formatThread(thread));
                return message;
            });
        },

        /** In one transaction, stores the thread returned by `changeThread(previousThread)`. */
        updateThread(uid, changeThread) {
            const reference = getThreadReference(uid);
            return firestore.runTransaction(async (transaction) => {
                const thread = changeThread(parseThread(await transaction.get(reference)));
                transaction.set(reference, formatThread(thread));
            });
        },

        /** Resolves to the `limit` messages next to the cursor, oldest first. Without a cursor, to the newest ones. */
        async listMessages(uid, { before = Infinity, after, limit }) {
            const messages = getMessageCollection(uid).orderBy('sequence');
            const query =
                after === undefined
                    ? messages.endBefore(before).limitToLast(limit)
                    : messages.startAfter(after).limit(limit);
            return (await query.get()).docs.map(parseMessage);
        },

        /** `cursor` is the `inboxKey` of the last thread on the previous page. */
        async listThreads({ cursor = '', limit }) {
            const threads = firestore.collectionGroup('supportThreads').orderBy('inboxKey');
            return (await threads.startAfter(cursor).limit(limit).get()).docs.map(parseThread);
        },
    };
}
