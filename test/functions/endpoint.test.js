import { auth } from '../support/admin';
import { callFunction, createUser, revokeTokens } from '../support/backend';
import { listDeployedFunctions } from './support/evaluateInNode';
import { getError } from './support/getError';

const PUBLIC_FUNCTIONS = ['requestSignInLink', 'redeemSignInCode', 'getAccountStatus'];
const WEB_PAGES = ['openApp', 'terms', 'privacy', 'accountDeletion', 'supportConsole'];
// A new function must require a token unless it is listed above.
const PROTECTED_FUNCTIONS = listDeployedFunctions().filter(
    (name) => !PUBLIC_FUNCTIONS.includes(name) && !WEB_PAGES.includes(name),
);

describe.each(PROTECTED_FUNCTIONS)('%s', (name) => {
    test('refuses a request without a token', async () => {
        expect(getError(await callFunction(name))).toBe('401 unauthenticated');
    });

    test('refuses an invalid token', async () => {
        expect(getError(await callFunction(name, {}, { idToken: 'not-a-token' }))).toBe('401 unauthenticated');
    });

    test('refuses a revoked token', async () => {
        const user = await createUser();
        await revokeTokens(user);

        expect(getError(await callFunction(name, {}, user))).toBe('401 unauthenticated');
    });

    test('refuses the token of a disabled user', async () => {
        const user = await createUser();
        await auth.updateUser(user.uid, { disabled: true });

        expect(getError(await callFunction(name, {}, user))).toBe('401 unauthenticated');
    });
});

describe.each([...PROTECTED_FUNCTIONS, ...PUBLIC_FUNCTIONS])('%s', (name) => {
    test('refuses GET', async () => {
        expect(getError(await callFunction(name, {}, { method: 'GET' }))).toBe('405 method-not-allowed');
    });

    test('refuses a body that is not an object', async () => {
        expect(getError(await callFunction(name, [], await createUser()))).toBe('400 invalid-body');
    });
});

test('names the invalid field in the error message', async () => {
    const response = await callFunction('verifyPurchase', { store: 'amazon', receipt: 'a' }, await createUser());

    expect(response.data.error.message).toMatch(/^body\.store: /);
});

test('refuses a body that is not JSON', async () => {
    const headers = { 'Content-Type': 'application/json' };

    const response = await callFunction('requestSignInLink', Buffer.from('{"email":'), { headers });

    expect(response.status).toBe(400);
});

test('refuses a body larger than 32 KB', async () => {
    const response = await callFunction('requestSignInLink', { email: 'a'.repeat(33_000) });

    expect(getError(response)).toBe('413 body-too-large');
});
