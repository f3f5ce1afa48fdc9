import { signInAsync } from 'expo-apple-authentication';
import { googleSignInModule } from '../support/nativeModules';
import { createSocialSignIn } from '../../src/services/socialSignIn';

jest.mock('expo-apple-authentication', () => ({
    ...jest.requireActual('expo-apple-authentication'),
    signInAsync: jest.fn(),
}));

const APPLE_CANCELLATION = Object.assign(new Error('The user canceled'), { code: 'ERR_REQUEST_CANCELED' });

const appleTokenApi = { revokeToken: jest.fn() };
const socialSignIn = createSocialSignIn({
    googleClientIds: { webClientId: 'web-id', iosClientId: 'ios-id' },
    secrets: { generateSecret: async () => ({ secret: 'raw-nonce', secretHash: 'hashed-nonce' }) },
    appleTokenApi,
});

test('gives Apple the hashed nonce and returns the raw nonce for Firebase', async () => {
    signInAsync.mockImplementation(async ({ nonce }) => ({ identityToken: `token-for-${nonce}` }));

    const providerToken = await socialSignIn.requestToken('apple');

    expect(providerToken).toEqual({ provider: 'apple', idToken: 'token-for-hashed-nonce', rawNonce: 'raw-nonce' });
});

test('returns null when the Apple sheet is closed', async () => {
    signInAsync.mockRejectedValue(APPLE_CANCELLATION);

    expect(await socialSignIn.requestToken('apple')).toBeNull();
});

test('rejects on any other Apple error', async () => {
    signInAsync.mockRejectedValue(new Error('Authorization failed'));

    await expect(socialSignIn.requestToken('apple')).rejects.toThrow('Authorization failed');
});

test('returns the Google ID token', async () => {
    googleSignInModule.signIn.mockResolvedValue({ idToken: 'google-token' });

    expect(await socialSignIn.requestToken('google')).toEqual({ provider: 'google', idToken: 'google-token' });
});

test('returns null when the Google sheet is closed', async () => {
    googleSignInModule.signIn.mockRejectedValue(Object.assign(new Error('Cancelled'), { code: 'cancelled' }));

    expect(await socialSignIn.requestToken('google')).toBeNull();
});

test('revokes the Apple token with a new authorization code', async () => {
    signInAsync.mockResolvedValue({ authorizationCode: 'new-code' });

    await socialSignIn.revokeAppleToken();

    expect(appleTokenApi.revokeToken).toHaveBeenCalledWith('new-code');
});

test('reports no revocation when the Apple sheet is closed', async () => {
    signInAsync.mockRejectedValue(APPLE_CANCELLATION);

    expect(await socialSignIn.revokeAppleToken()).toBe(false);
});
