/** Firebase Auth users and the records under users/{uid}. */
export function createAccountRepository({ auth, firestore }) {
    return {
        async findOrCreateUser(email) {
            try {
                return await auth.createUser({ email, emailVerified: true });
            } catch (error) {
                if (error.code === 'auth/email-already-exists') {
                    return auth.getUserByEmail(email);
                }
                throw error;
            }
        },

        async removeCredentials({ uid, providerData }) {
            await auth.updateUser(uid, { providersToUnlink: providerData.map(({ providerId }) => providerId) });
            await auth.revokeRefreshTokens(uid);
        },

        async setVerifiedEmail(uid, email) {
            await auth.updateUser(uid, { email, emailVerified: true });
        },

        createCustomToken: (uid) => auth.createCustomToken(uid),

        /** Leaves quizResults to quizRepository.deleteResults, which also updates the rank counters. */
        async deleteUserRecords(uid) {
            const profile = firestore.collection('users').doc(uid);
            const collections = (await profile.listCollections()).filter(({ id }) => id !== 'quizResults');
            await Promise.all(collections.map((collection) => firestore.recursiveDelete(collection)));
            await profile.delete();
        },

        async hasUser(uid) {
            const { users } = await auth.getUsers([{ uid }]);
            return users.length > 0;
        },

        async deleteUser(uid) {
            try {
                await auth.deleteUser(uid);
            } catch (error) {
                // A simultaneous request may have deleted the user first.
                if (error.code !== 'auth/user-not-found') {
                    throw error;
                }
            }
        },
    };
}
