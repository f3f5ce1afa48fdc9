import { callFunction, createPremiumUser, createUser, getEntitlement } from '../support/backend';
import { runAdminScript } from '../support/runAdminScript';

const runScript = (...scriptArguments) => runAdminScript('setComplimentaryPremium.mjs', scriptArguments);

async function createReviewer() {
    const user = await createUser();
    expect(runScript('grant', user.email).status).toBe(0);
    return user;
}

test('grant gives premium without an end date', async () => {
    expect(await getEntitlement(await createReviewer())).toMatchObject({ isPremium: true, expiresAt: null });
});

test('grant opens the premium functions', async () => {
    expect((await callFunction('getQuizResult', {}, await createReviewer())).status).toBe(200);
});

test('revoke ends complimentary premium', async () => {
    const reviewer = await createReviewer();

    runScript('revoke', reviewer.email);

    expect(await getEntitlement(reviewer)).toMatchObject({ isPremium: false });
});

test('revoke keeps a paid subscription', async () => {
    const subscriber = await createPremiumUser();

    runScript('revoke', subscriber.email);

    expect(await getEntitlement(subscriber)).toMatchObject({ isPremium: true });
});
