export function createSignInCodeRepository(firestore) {
    const signInCodes = firestore.collection('signInCodes');

    return {
        async saveCode(requestId, { codeHash, expiresAt }) {
            await signInCodes.doc(requestId).set({ codeHash, expiresAt, failedAttemptCount: 0 });
        },

        /**
         * In one transaction, deletes the record if `verifyRecord(record)` returns true, and counts a failed attempt if
         * it returns false. Returns whether the code was consumed.
         */
        consumeCode(requestId, verifyRecord) {
            const reference = signInCodes.doc(requestId);
            return firestore.runTransaction(async (transaction) => {
                const record = (await transaction.get(reference)).data();
                if (!record) {
                    return false;
                }
                if (!verifyRecord({ ...record, expiresAt: record.expiresAt.toDate() })) {
                    transaction.update(reference, { failedAttemptCount: record.failedAttemptCount + 1 });
                    return false;
                }
                transaction.delete(reference);
                return true;
            });
        },
    };
}
