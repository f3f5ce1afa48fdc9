import { doc, getDoc, setDoc } from 'firebase/firestore/lite';

/** The `users/{uid}` document, the only one that firestore.rules lets its owner write. */
export function createUserProfile(firestore) {
    return {
        /** Resolves to an ISO string, or to null when the user has never opened the support chat. */
        async getSupportReadAt(uid) {
            const snapshot = await getDoc(doc(firestore, 'users', uid));
            return snapshot.get('supportReadAt') ?? null;
        },

        setSupportReadAt(uid, supportReadAt) {
            return setDoc(doc(firestore, 'users', uid), { supportReadAt }, { merge: true });
        },
    };
}
