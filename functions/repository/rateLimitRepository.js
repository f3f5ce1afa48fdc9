import { hashText } from '../hash.js';

export function createRateLimitRepository(firestore) {
    return {
        /** Counts one request in the current window of `key`. Returns false, without counting, if the window is full. */
        incrementCount(key, { limit, windowMs }) {
            // Keys hold email and IP addresses, so only their hash is stored.
            const reference = firestore.collection('rateLimits').doc(hashText(key));
            return firestore.runTransaction(async (transaction) => {
                const counter = (await transaction.get(reference)).data();
                if (!counter || counter.expiresAt.toMillis() <= Date.now()) {
                    transaction.set(reference, { count: 1, expiresAt: new Date(Date.now() + windowMs) });
                    return true;
                }
                if (counter.count >= limit) {
                    return false;
                }
                transaction.update(reference, { count: counter.count + 1 });
                return true;
            });
        },
    };
}
