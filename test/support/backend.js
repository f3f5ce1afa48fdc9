// Talks to the local backend over HTTP only, so that both Jest projects can use it.
// Test files share one backend: isolate with unique users and addresses, and never clear the database.
import { create as createAxios } from 'axios';
import { randomUUID } from 'node:crypto';
import { getBackendUrls, projectId } from '../../dev/ports';

const { authUrl, functionsUrl, mailboxUrl } = getBackendUrls();

// Without keep-alive, because a busy Jest worker can reuse a socket that the server has already closed.
const httpClient = createAxios({ headers: { Connection: 'close' } });

const authClient = httpClient.create({
    baseURL: `${authUrl}/identitytoolkit.googleapis.com/v1`,
    // The Auth emulator treats the token "owner" as an administrator.
    headers: { Authorization: 'Bearer owner' },
});

export function createEmail() {
    return `user-${randomUUID()}@example.com`;
}

/** Creates an Auth user with the custom `claims` and returns `{ uid, email, idToken, customToken }`. */
export async function createUser({ email = createEmail(), claims } = {}) {
    const uid = randomUUID();
    await authClient.post(`/projects/${projectId}/accounts`, { localId: uid, email, emailVerified: true });
    if (claims) {
        await updateAccount(uid, { customAttributes: JSON.stringify(claims) });
    }
    // The Auth emulator accepts plain JSON as a custom token.
    const customToken = JSON.stringify({ uid });
    const { idToken } = await signInWithCustomToken(customToken);
    return { uid, email, idToken, customToken };
}

export async function createPremiumUser(options) {
    const user = await createUser(options);
    await grantPremium(user);
    return user;
}

export async function signInWithCustomToken(token) {
    const { data } = await authClient.post('/accounts:signInWithCustomToken', { token, returnSecureToken: true });
    const claims = JSON.parse(Buffer.from(data.idToken.split('.')[1], 'base64url'));
    return { uid: claims.sub, idToken: data.idToken };
}

export async function revokeTokens({ uid }) {
    // Revocation has a resolution of one second, so `validSince` must be later than the current second.
    await updateAccount(uid, { validSince: String(Math.floor(Date.now() / 1000) + 1) });
}

/** Returns a unique receipt for dev/functions/fakeStoreVerifier.js, which lists the other values of `state`. */
export function createReceipt({ planId = 'linnet_premium_yearly', state = 'active', accountToken = '' } = {}) {
    return `fake:${planId}:${state}-${randomUUID()}:${accountToken}`;
}

export async function getEntitlement(user, body = {}) {
    return (await callFunction('getEntitlement', body, user)).data;
}

/** Buys the yearly plan for `user` and returns the receipt. */
export async function grantPremium(user) {
    const receipt = createReceipt();
    const { status, data } = await callFunction('verifyPurchase', { store: 'apple', receipt }, user);
    if (status !== 200) {
        throw new Error(`verifyPurchase returned status ${status}: ${JSON.stringify(data)}`);
    }
    return receipt;
}

/** POSTs `body` and resolves with `{ status, data, headers }` for any status. Pass a user as the third argument. */
export async function callFunction(name, body = {}, { idToken, method = 'POST', headers } = {}) {
    const response = await httpClient.request({
        url: `${functionsUrl}/${name}`,
        method,
        data: method === 'POST' ? body : undefined,
        headers: { ...(idToken && { Authorization: `Bearer ${idToken}` }), ...headers },
        validateStatus: () => true,
    });
    return { status: response.status, data: response.data, headers: response.headers };
}

/** Returns `[{ to, subject, text, html, link, code }]`, oldest first. Mail is stored before its sender responds. */
export async function readMails(email) {
    const { data } = await httpClient.get(mailboxUrl, { params: { to: email } });
    return data;
}

export async function readLatestMail(email) {
    return (await readMails(email)).at(-1);
}

async function updateAccount(uid, changes) {
    await authClient.post(`/projects/${projectId}/accounts:update`, { localId: uid, ...changes });
}
