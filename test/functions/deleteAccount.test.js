import { createAccountRepository } from '../../functions/repository/accountRepository';
import { createAccountService } from '../../functions/service/accountService';
import { auth, firestore } from '../support/admin';
import { callFunction, createPremiumUser, createUser, getEntitlement, grantPremium } from '../support/backend';

async function createUserWithRecords() {
    const user = await createPremiumUser();
    await firestore.doc(`users/${user.uid}`).set({ supportReadAt: '2027-03-14T10:00:00.000Z' });
    await firestore.doc(`users/${user.uid}/quizResults/2027-03-14`).set({ score: 500 });
    await firestore.doc(`users/${user.uid}/supportMessages/message-1`).set({ body: 'Hello' });
    return user;
}

async function inspectRecords({ uid }) {
    const profile = firestore.doc(`users/${uid}`);
    return {
        hasProfile: (await profile.get()).exists,
        collectionCount: (await profile.listCollections()).length,
        entitlementCount: (await firestore.collection('entitlements').where('uid', '==', uid).get()).size,
    };
}

test('deletes every record of the user', async () => {
    const user = await createUserWithRecords();

    await callFunction('deleteAccount', {}, user);

    expect(await inspectRecords(user)).toEqual({ hasProfile: false, collectionCount: 0, entitlementCount: 0 });
});

test('deletes the account token of the user', async () => {
    const user = await createUser();
    await getEntitlement(user);

    await callFunction('deleteAccount', {}, user);

    expect((await firestore.collection('accountTokens').where('uid', '==', user.uid).get()).size).toBe(0);
});

test('deletes the Auth user', async () => {
    const user = await createUser();

    await callFunction('deleteAccount', {}, user);

    await expect(auth.getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('keeps the records of another user whose uid is in the body', async () => {
    const otherUser = await createUserWithRecords();

    await callFunction('deleteAccount', { uid: otherUser.uid }, await createUser());

    expect(await inspectRecords(otherUser)).toEqual({ hasProfile: true, collectionCount: 2, entitlementCount: 1 });
});

test('releases the purchase for a new account', async () => {
    const user = await createUser();
    const receipt = await grantPremium(user);
    await callFunction('deleteAccount', {}, user);

    const response = await callFunction('verifyPurchase', { store: 'apple', receipt }, await createUser());

    expect(response.data.isPremium).toBe(true);
});

test('completes a deletion that failed midway', async () => {
    const user = await createUserWithRecords();
    const failingService = createAccountService({
        accountRepository: createAccountRepository({ auth, firestore }),
        entitlementRepository: { deleteRecords: () => Promise.reject(new Error('Firestore is unavailable')) },
    });
    await expect(failingService.deleteAccount(user.uid)).rejects.toThrow('Firestore is unavailable');

    await callFunction('deleteAccount', {}, user);

    expect(await inspectRecords(user)).toEqual({ hasProfile: false, collectionCount: 0, entitlementCount: 0 });
});

describe('getAccountStatus without a token', () => {
    test('reports a deleted account', async () => {
        const user = await createUser();
        await callFunction('deleteAccount', {}, user);

        const response = await callFunction('getAccountStatus', { uid: user.uid });

        expect(response.data).toEqual({ isDeleted: true });
    });

    test('does not report a disabled account as deleted', async () => {
        const { uid } = await createUser();
        await auth.updateUser(uid, { disabled: true });

        const response = await callFunction('getAccountStatus', { uid });

        expect(response.data).toEqual({ isDeleted: false });
    });
});
