import { createAppleTokenApi } from '../../src/api/appleTokenApi';
import { startLoopbackServer } from '../support/loopbackServer';

test('posts the authorization code and the ID token to accounts:revokeToken', async () => {
    const server = await startLoopbackServer([{ status: 200 }]);
    const appleTokenApi = createAppleTokenApi({
        apiKey: 'api-key',
        bundleId: 'com.example.app',
        getIdToken: async () => 'id-token',
        baseUrl: server.url,
    });

    await appleTokenApi.revokeToken('authorization-code').finally(server.stop);

    expect(server.requests).toMatchObject([
        {
            url: '/v2/accounts:revokeToken?key=api-key',
            headers: { 'x-ios-bundle-identifier': 'com.example.app' },
            body: { providerId: 'apple.com', tokenType: 'CODE', token: 'authorization-code', idToken: 'id-token' },
        },
    ]);
});
