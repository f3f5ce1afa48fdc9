import jwt from 'jsonwebtoken';
import { createAppleVerifier } from '../../../functions/gateway/appleVerifier';
import { createAppleSigner, generateKeyPair } from '../support/appleSigner';
import { startMockApi } from '../support/mockApi';

const apple = createAppleSigner();
const apiKeyPair = generateKeyPair();

const TRANSACTION = {
    bundleId: 'com.example.linnet',
    environment: 'Production',
    originalTransactionId: '1000',
    transactionId: '1007',
    productId: 'linnet_premium_yearly',
    appAccountToken: '7CE1AFB8-7138-5A3F-8DD1-852EB6B370E6',
    expiresDate: Date.parse('2028-03-01T00:00:00Z'),
};

let api;
let verifier;

beforeEach(async () => {
    api = await startMockApi();
    const settings = {
        bundleId: 'com.example.linnet',
        appleAppId: '1234',
        appleIssuerId: 'issuer-id',
        appleKeyId: 'key-id',
        applePrivateKey: apiKeyPair.privateKey,
        appleRootCertificate: apple.rootCertificate,
        appleApiUrls: { Production: `${api.url}/production`, Sandbox: `${api.url}/sandbox` },
    };
    verifier = createAppleVerifier({ getSettings: () => settings });
});

afterEach(() => api.stop());

function setSubscriptionStatus(status, { renewalInfo, signer = apple } = {}) {
    const statusItem = {
        status,
        originalTransactionId: '1000',
        signedTransactionInfo: signer.signPayload(TRANSACTION),
        signedRenewalInfo: signer.signPayload({ environment: 'Production', autoRenewStatus: 1, ...renewalInfo }),
    };
    api.setResponse(200, { data: [{ lastTransactions: [statusItem] }] });
}

describe('getPurchaseId', () => {
    test.each([
        ['Production', 'Production:1000'],
        ['Sandbox', 'Sandbox:1000'],
    ])('identifies a %s receipt by its original transaction', async (environment, expectedId) => {
        const receipt = apple.signPayload({ ...TRANSACTION, environment });

        expect(await verifier.getPurchaseId(receipt)).toBe(expectedId);
    });

    test.each([
        ['of the dev store', 'fake:linnet_premium_yearly:1'],
        ['without a signature', jwt.sign(TRANSACTION, null, { algorithm: 'none' })],
        ['signed under another root certificate', createAppleSigner().signPayload(TRANSACTION)],
        ['of another app', apple.signPayload({ ...TRANSACTION, bundleId: 'com.example.other' })],
        ['of the Xcode environment', apple.signPayload({ ...TRANSACTION, environment: 'Xcode' })],
        ['of the LocalTesting environment', apple.signPayload({ ...TRANSACTION, environment: 'LocalTesting' })],
    ])('refuses a receipt %s', async (description, receipt) => {
        expect(await verifier.getPurchaseId(receipt)).toBeNull();
    });

    test('refuses a receipt whose payload changed after signing', async () => {
        const [header, , signature] = apple.signPayload(TRANSACTION).split('.');
        const [, otherPayload] = apple.signPayload({ ...TRANSACTION, originalTransactionId: '2000' }).split('.');

        expect(await verifier.getPurchaseId(`${header}.${otherPayload}.${signature}`)).toBeNull();
    });
});

describe('fetchSubscription', () => {
    test('describes an active subscription', async () => {
        setSubscriptionStatus(1);

        expect(await verifier.fetchSubscription('Production:1000')).toEqual({
            productId: 'linnet_premium_yearly',
            expiresAt: new Date('2028-03-01T00:00:00Z'),
            willRenew: true,
            suspensionReason: null,
            accountToken: '7ce1afb8-7138-5a3f-8dd1-852eb6b370e6',
            isPending: false,
            needsAcknowledgement: false,
        });
    });

    test('grants access until the end of a grace period', async () => {
        setSubscriptionStatus(4, { renewalInfo: { gracePeriodExpiresDate: Date.parse('2028-03-17T00:00:00Z') } });

        const { expiresAt } = await verifier.fetchSubscription('Production:1000');

        expect(expiresAt).toEqual(new Date('2028-03-17T00:00:00Z'));
    });

    test.each([
        ['expired', 2],
        ['in billing retry', 3],
        ['revoked', 5],
    ])('grants no access when the subscription is %s', async (description, status) => {
        setSubscriptionStatus(status);

        const { expiresAt } = await verifier.fetchSubscription('Production:1000');

        expect(expiresAt).toBeNull();
    });

    test.each([
        ['active with auto-renew off', 1, 0, { willRenew: false, suspensionReason: null }],
        ['in billing retry', 3, 1, { suspensionReason: 'on-hold' }],
        ['cancelled during billing retry', 3, 0, { suspensionReason: null }],
    ])('describes the renewal of a subscription that is %s', async (description, status, autoRenewStatus, expected) => {
        setSubscriptionStatus(status, { renewalInfo: { autoRenewStatus } });

        expect(await verifier.fetchSubscription('Production:1000')).toMatchObject(expected);
    });

    test('queries the API of the environment of the purchase', async () => {
        await verifier.fetchSubscription('Sandbox:1000');

        expect(api.requests[0].url).toMatch(/^\/sandbox\/inApps\/v1\/subscriptions\/1000\??$/);
    });

    test('signs the request with the App Store Connect key', async () => {
        await verifier.fetchSubscription('Production:1000');

        const claims = jwt.verify(api.requests[0].authorization.replace('Bearer ', ''), apiKeyPair.publicKey);
        expect(claims).toMatchObject({ iss: 'issuer-id', bid: 'com.example.linnet' });
    });

    test('returns null for a transaction that Apple does not know', async () => {
        api.setResponse(404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' });

        expect(await verifier.fetchSubscription('Production:1000')).toBeNull();
    });

    test.each([401, 429, 500])('rejects when the API answers %i', async (status) => {
        api.setResponse(status);

        await expect(verifier.fetchSubscription('Production:1000')).rejects.toThrow(`request failed: ${status}`);
    });

    test('rejects a status signed under another root certificate', async () => {
        setSubscriptionStatus(1, { signer: createAppleSigner() });

        await expect(verifier.fetchSubscription('Production:1000')).rejects.toThrow();
    });
});
