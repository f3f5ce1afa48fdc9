import { hashText } from '../hash.js';

/** The `store` of a record that an administrator granted. Its `purchaseId` is the uid. */
export const COMPLIMENTARY_STORE = 'complimentary';

// For the fields that a record of version 1.0.0 lacks until its next check with the store.
const RECORD_DEFAULTS = { willRenew: true, suspensionReason: null };

/** One record per store purchase. The document id derives from the purchase, so a purchase has at most one uid. */
export function createEntitlementRepository(firestore) {
    const entitlements = firestore.collection('entitlements');
    const accountTokens = firestore.collection('accountTokens');
    const getReference = ({ store, purchaseId }) => entitlements.doc(hashText(`${store}:${purchaseId}`));
    // A token that a store reports can be any text, which need not be a valid document id.
    const getTokenReference = (accountToken) => accountTokens.doc(hashText(accountToken));
    const queryByUid = async (collection, uid) => (await collection.where('uid', '==', uid).get()).docs;

    return {
        async listRecords(uid) {
            return (await queryByUid(entitlements, uid)).map((snapshot) => ({
                ...RECORD_DEFAULTS,
                ...snapshot.data(),
                expiresAt: snapshot.get('expiresAt')?.toDate() ?? null,
                checkedAt: snapshot.get('checkedAt').toDate(),
            }));
        },

        /**
         * In one transaction, writes `record` if `isAllowed(ownerUid)` returns true, and returns that result.
         * `ownerUid` is undefined when the purchase has no record.
         */
        saveRecordIf(record, isAllowed) {
            const reference = getReference(record);
            return firestore.runTransaction(async (transaction) => {
                const ownerUid = (await transaction.get(reference)).get('uid');
                if (!isAllowed(ownerUid)) {
                    return false;
                }
                transaction.set(reference, record);
                return true;
            });
        },

        async setComplimentary(uid, isComplimentary) {
            const record = { uid, store: COMPLIMENTARY_STORE, purchaseId: uid, expiresAt: null, checkedAt: new Date() };
            await (isComplimentary ? getReference(record).set(record) : getReference(record).delete());
        },

        async saveAccountToken(accountToken, uid) {
            await getTokenReference(accountToken).set({ uid });
        },

        /** Returns undefined for a token that was never saved or whose account was deleted. */
        async findUidByAccountToken(accountToken) {
            return (await getTokenReference(accountToken).get()).get('uid');
        },

        async deleteRecords(uid) {
            const snapshots = [...(await queryByUid(entitlements, uid)), ...(await queryByUid(accountTokens, uid))];
            await Promise.all(snapshots.map((snapshot) => snapshot.ref.delete()));
        },
    };
}
