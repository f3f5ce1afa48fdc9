import { settings } from './page.js';

// sessionStorage ends the session when the tab closes.
const REFRESH_TOKEN_KEY = 'linnet-support-refresh-token';
const REQUEST_TIMEOUT_MS = 20_000;
const TOKEN_EXPIRY_MARGIN_MS = 60_000;

/** Dispatches 'rejected', with the error as `detail`, when the server refuses the session or its role. */
export const sessionEvents = new EventTarget();

let cachedToken = null;

async function postRequest(url, options) {
    const response = await fetch(url, { method: 'POST', signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS), ...options });
    const data = await response.json();
    if (!response.ok) {
        const { status } = response;
        throw Object.assign(new Error(`POST ${url} returned status ${status}`), { status, code: data.error?.code });
    }
    return data;
}

function postJson(url, body, headers) {
    return postRequest(url, {
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
    });
}

function rejectSession(error) {
    signOut();
    sessionEvents.dispatchEvent(new CustomEvent('rejected', { detail: error }));
}

async function getIdToken() {
    if (cachedToken && Date.now() < cachedToken.expiresAt - TOKEN_EXPIRY_MARGIN_MS) {
        return cachedToken.idToken;
    }
    try {
        const body = new URLSearchParams({
            grant_type: 'refresh_token',
            refresh_token: sessionStorage.getItem(REFRESH_TOKEN_KEY),
        });
        const token = await postRequest(`${settings.secureTokenUrl}/v1/token?key=${settings.webApiKey}`, { body });
        cachedToken = { idToken: token.id_token, expiresAt: Date.now() + token.expires_in * 1000 };
        return cachedToken.idToken;
    } catch (error) {
        // Firebase Authentication answers a revoked refresh token with status 400.
        if (error.status === 400) {
            rejectSession(error);
        }
        throw error;
    }
}

async function hashText(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function hasSession() {
    return sessionStorage.getItem(REFRESH_TOKEN_KEY) !== null;
}

/** Mails a code to `email`. Resolves to the request to pass to `signIn`. */
export async function requestCode(email) {
    const secret = crypto.randomUUID();
    const secretHash = await hashText(secret);
    await postJson(`${settings.functionsUrl}/requestSignInLink`, { email, secretHash, client: 'console' });
    return { email, secret };
}

export async function signIn({ email, secret }, code) {
    const { customToken } = await postJson(`${settings.functionsUrl}/redeemSignInCode`, { email, secret, code });
    const { refreshToken } = await postJson(
        `${settings.identityToolkitUrl}/v1/accounts:signInWithCustomToken?key=${settings.webApiKey}`,
        { token: customToken, returnSecureToken: true },
    );
    // A token refresh that was pending at sign-out may have cached the previous agent's token.
    cachedToken = null;
    sessionStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
}

export function signOut() {
    cachedToken = null;
    sessionStorage.removeItem(REFRESH_TOKEN_KEY);
}

/** Calls a Cloud Function as the signed-in agent. */
export async function callFunction(name, body) {
    const headers = { Authorization: `Bearer ${await getIdToken()}` };
    try {
        return await postJson(`${settings.functionsUrl}/${name}`, body, headers);
    } catch (error) {
        if (error.status === 401 || error.status === 403) {
            rejectSession(error);
        }
        throw error;
    }
}
