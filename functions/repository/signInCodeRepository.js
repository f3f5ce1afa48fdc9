export function createSignInCodeRepository(firestore) {
    const signInCodes = firestore.collection('signInCodes');

    return {
        async saveCode(requestId, { codeHash, expiresAt }) {
            await signInCodes.doc(requestId).set({ codeHash, expiresAt, failedAttemptCount: 0 });
        },

        /**
         * In one transaction, returns the record if `isMatch(record)` returns true, and otherwise counts a failed
         * attempt and returns null.
         */
        matchCode(requestId, isMatch) {
            const reference = signInCodes.doc(requestId);
            return firestore.runTransaction(async (transaction) => {
                const record = (await transaction.get(reference)).data();
                if (!record) {
                    return null;
                }
                if (!isMatch({ ...record, expiresAt: record.expiresAt.toDate() })) {
                    transaction.update(reference, { failedAttemptCount: record.failedAttemptCount + 1 });
                    return null;
                }
                return record;
            });
        },

        async saveRedemption(requestId, redemption) {
            await signInCodes.doc(requestId).update({ redemption });
        },
    };
}
