import { createHttpClient } from '../../src/api/httpClient';
import { startLoopbackServer } from '../support/loopbackServer';

let server;

afterEach(() => server.stop());

async function connectClient(responses, options) {
    server = await startLoopbackServer(responses);
    const getIdToken = async ({ forceRefresh }) => (forceRefresh ? 'refreshed-token' : 'cached-token');
    return createHttpClient({ baseUrl: server.url, getIdToken, ...options });
}

function getAuthorizationHeaders() {
    return server.requests.map(({ headers }) => headers.authorization);
}

test('sends the ID token as a Bearer header', async () => {
    const httpClient = await connectClient([{ status: 200 }]);

    await httpClient.post('getEntitlement', {});

    expect(getAuthorizationHeaders()).toEqual(['Bearer cached-token']);
});

test('sends no Authorization header when signed out', async () => {
    const httpClient = await connectClient([{ status: 200 }], { getIdToken: async () => null });

    await httpClient.post('requestSignInLink', {});

    expect(getAuthorizationHeaders()).toEqual([undefined]);
});

test('repeats a request with a refreshed token after a 401', async () => {
    const httpClient = await connectClient([{ status: 401 }, { status: 200 }]);

    await httpClient.post('postSupportMessage', { body: 'Hello' });

    expect(server.requests[1]).toMatchObject({
        headers: { authorization: 'Bearer refreshed-token' },
        body: { body: 'Hello' },
    });
});

test('rejects after a second 401', async () => {
    const httpClient = await connectClient([{ status: 401 }, { status: 401 }]);

    await expect(httpClient.post('getEntitlement', {})).rejects.toMatchObject({ kind: 'refused', status: 401 });
});

test('rejects a 4xx response with its status, code and body', async () => {
    const body = { error: { code: 'purchase-in-use' } };
    const httpClient = await connectClient([{ status: 409, body }]);

    await expect(httpClient.post('verifyPurchase', {})).rejects.toMatchObject({
        kind: 'refused',
        status: 409,
        code: 'purchase-in-use',
        data: body,
    });
});

test('rejects a 5xx response with kind "server"', async () => {
    const httpClient = await connectClient([{ status: 502, body: 'Bad Gateway' }]);

    await expect(httpClient.post('getEntitlement', {})).rejects.toMatchObject({ kind: 'server', status: 502 });
});

test('rejects with kind "offline" when the connection fails', async () => {
    const httpClient = await connectClient([]);
    server.stop();

    await expect(httpClient.post('getEntitlement', {})).rejects.toMatchObject({ kind: 'offline' });
});

test('rejects with kind "timeout" when the server never answers', async () => {
    const httpClient = await connectClient([], { timeoutMs: 50 });

    await expect(httpClient.post('getEntitlement', {})).rejects.toMatchObject({ kind: 'timeout' });
});

test('rejects with kind "timeout" when the ID token never arrives', async () => {
    const httpClient = await connectClient([], { timeoutMs: 50, getIdToken: () => new Promise(() => {}) });

    await expect(httpClient.post('getEntitlement', {})).rejects.toMatchObject({ kind: 'timeout' });
});
