/**
 * Uses the React Native build of Firebase, which looks up the global fetch on each request.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import { createEmail } from '../support/backend';
import { createBackendServices } from '../support/backendServices';

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

test.each([
    ['apple', true],
    ['google', false],
])('a user from %s has hasAppleId %s', async (provider, hasAppleId) => {
    const { auth, socialSignIn } = createBackendServices();
    const email = createEmail();
    socialSignIn.setEmail(email);

    await auth.signInWithProviderToken(await socialSignIn.requestToken(provider));

    expect(await new Promise(auth.subscribe)).toEqual({ uid: expect.any(String), email, hasAppleId });
});

test('has no ID token when signed out', async () => {
    expect(await createBackendServices().auth.getIdToken()).toBeNull();
});

test('a sign-in without a connection rejects with kind "offline"', async () => {
    const { auth } = createBackendServices();
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

    await expect(auth.signInWithCustomToken('token')).rejects.toMatchObject({ kind: 'offline' });
});

test('a sign-in without an answer rejects with kind "timeout" after 20 seconds', async () => {
    jest.useFakeTimers();
    const { auth } = createBackendServices();
    jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));

    const signIn = auth.signInWithCustomToken('token');
    jest.advanceTimersByTime(20_000);

    await expect(signIn).rejects.toMatchObject({ kind: 'timeout' });
});
