import { createHttpClient } from './httpClient';

const IDENTITY_TOOLKIT_URL = 'https://identitytoolkit.googleapis.com';

/**
 * Revokes Sign in with Apple through Firebase's REST API. The JavaScript SDK's revokeAccessToken
 * accepts only an access token, and iOS gives the app only an authorization code.
 */
export function createAppleTokenApi({ apiKey, bundleId, getIdToken, baseUrl = IDENTITY_TOOLKIT_URL }) {
    // This API takes the ID token in the body, not in an Authorization header.
    const httpClient = createHttpClient({ baseUrl, getIdToken: async () => null });

    return {
        async revokeToken(authorizationCode) {
            await httpClient.post(
                'v2/accounts:revokeToken',
                { providerId: 'apple.com', tokenType: 'CODE', token: authorizationCode, idToken: await getIdToken() },
                { params: { key: apiKey }, headers: { 'X-Ios-Bundle-Identifier': bundleId } },
            );
        },
    };
}
