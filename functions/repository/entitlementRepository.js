import { hashText } from '../hash.js';

/** One record per store purchase. The document id derives from the purchase, so a purchase has at most one uid. */
export function createEntitlementRepository(firestore) {
    const entitlements = firestore.collection('entitlements');
    const getReference = ({ store, purchaseId }) => entitlements.doc(hashText(`${store}:${purchaseId}`));
    const queryByUid = (uid) => entitlements.where('uid', '==', uid).get();

    return {
        async listRecords(uid) {
            const { docs } = await queryByUid(uid);
            return docs.map((snapshot) => ({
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

        async deleteRecords(uid) {
            const { docs } = await queryByUid(uid);
            await Promise.all(docs.map((snapshot) => snapshot.ref.delete()));
        },
    };
}
