import { OAuth2Client } from 'google-auth-library';
import { createGoogleVerifier } from '../../../functions/gateway/googleVerifier';
import { startMockApi } from '../support/mockApi';

const PURCHASES_PATH = '/androidpublisher/v3/applications/com.example.linnet/purchases';

let api;
let verifier;

beforeEach(async () => {
    api = await startMockApi();
    // The default transport loads node-fetch with import(), which Jest does not support.
    const authClient = new OAuth2Client({ transporterOptions: { fetchImplementation: fetch } });
    authClient.setCredentials({ access_token: 'access-token' });
    const settings = { playApiUrl: api.url, bundleId: 'com.example.linnet' };
    verifier = createGoogleVerifier({ getSettings: () => settings, authClient });
});

afterEach(() => api.stop());

function setSubscriptionState(state, acknowledgementState = 'ACKNOWLEDGED') {
    // The API omits a field whose value is false.
    const autoRenewingPlan = ['CANCELED', 'EXPIRED'].includes(state) ? {} : { autoRenewEnabled: true };
    api.setResponse(200, {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgementState}`,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-token' },
        lineItems: [
            { productId: 'linnet_premium_monthly', expiryTime: '2028-03-01T00:00:00.123456789Z', autoRenewingPlan },
        ],
    });
}

describe('getPurchaseId', () => {
    test('identifies a purchase by its token', async () => {
        expect(await verifier.getPurchaseId('abc.AO-J1_x')).toBe('abc.AO-J1_x');
    });

    test('refuses a receipt of the dev store', async () => {
        expect(await verifier.getPurchaseId('fake:linnet_premium_yearly:1')).toBeNull();
    });

    test.each(['..', 'a/b', 'a?b', 'a#b'])('refuses "%s", which is not one path segment', async (receipt) => {
        expect(await verifier.getPurchaseId(receipt)).toBeNull();
    });
});

describe('fetchSubscription', () => {
    test('sends an authorized request for the token', async () => {
        setSubscriptionState('ACTIVE');

        await verifier.fetchSubscription('token-1');

        const url = `${PURCHASES_PATH}/subscriptionsv2/tokens/token-1`;
        expect(api.requests).toEqual([{ method: 'GET', url, authorization: 'Bearer access-token' }]);
    });

    test.each([
        ['ACTIVE', true],
        ['IN_GRACE_PERIOD', true],
        ['CANCELED', false],
    ])('grants access until expiryTime in state %s', async (state, willRenew) => {
        setSubscriptionState(state);

        expect(await verifier.fetchSubscription('token-1')).toEqual({
            productId: 'linnet_premium_monthly',
            expiresAt: new Date('2028-03-01T00:00:00.123Z'),
            willRenew,
            suspensionReason: null,
            accountToken: 'account-token',
            isPending: false,
            needsAcknowledgement: false,
        });
    });

    test.each([
        ['PENDING', null],
        ['PAUSED', 'paused'],
        ['ON_HOLD', 'on-hold'],
        ['EXPIRED', null],
    ])('grants no access in state %s, with suspensionReason %s', async (state, suspensionReason) => {
        setSubscriptionState(state);

        expect(await verifier.fetchSubscription('token-1')).toMatchObject({ expiresAt: null, suspensionReason });
    });

    test('reports an unpaid purchase as pending, with nothing to acknowledge', async () => {
        setSubscriptionState('PENDING', 'PENDING');

        const subscription = await verifier.fetchSubscription('token-1');

        expect(subscription).toMatchObject({ isPending: true, needsAcknowledgement: false });
    });

    test('reports that a new purchase needs acknowledgement', async () => {
        setSubscriptionState('ACTIVE', 'PENDING');

        expect(await verifier.fetchSubscription('token-1')).toMatchObject({ needsAcknowledgement: true });
    });

    test.each([400, 404, 410])('returns null when the API answers %i', async (status) => {
        api.setResponse(status);

        expect(await verifier.fetchSubscription('token-1')).toBeNull();
    });

    test.each([401, 429, 503])('rejects when the API answers %i', async (status) => {
        api.setResponse(status);

        await expect(verifier.fetchSubscription('token-1')).rejects.toMatchObject({ status });
    });
});

test('acknowledgePurchase posts to the URL of the product and token', async () => {
    await verifier.acknowledgePurchase('token-1', 'linnet_premium_monthly');

    const url = `${PURCHASES_PATH}/subscriptions/linnet_premium_monthly/tokens/token-1:acknowledge`;
    expect(api.requests).toMatchObject([{ method: 'POST', url }]);
});
