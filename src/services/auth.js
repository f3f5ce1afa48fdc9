import {
    AuthErrorCodes,
    GoogleAuthProvider,
    OAuthProvider,
    onAuthStateChanged,
    signInWithCredential,
    signInWithCustomToken,
    signOut,
} from 'firebase/auth';
import { applyTimeout } from '../scheduling/timeout';
import { RequestError } from '../utilities/requestError';

// Firebase itself waits 60 seconds on a phone.
const SIGN_IN_TIMEOUT_MS = 20000;

const APPLE_PROVIDER_ID = 'apple.com';

const ERROR_KINDS = {
    [AuthErrorCodes.NETWORK_REQUEST_FAILED]: 'offline',
    [AuthErrorCodes.INTERNAL_ERROR]: 'server',
};

function throwRequestError({ message, code }) {
    throw new RequestError(message, { kind: ERROR_KINDS[code] ?? 'refused', code });
}

async function waitForSignIn(signInPromise) {
    await applyTimeout(signInPromise.catch(throwRequestError), SIGN_IN_TIMEOUT_MS);
}

function createCredential({ provider, idToken, rawNonce }) {
    return provider === 'apple'
        ? new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce })
        : GoogleAuthProvider.credential(idToken);
}

function convertUser({ uid, email, providerData }) {
    return { uid, email, hasAppleId: providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID) };
}

/** Wraps a Firebase Auth instance. Calls that need the network reject with a RequestError. */
export function createAuth(firebaseAuth) {
    async function handleRefreshError(error) {
        // Firebase signs out by itself when the refresh token has expired, but not when it is unknown.
        if (error.code === 'auth/invalid-refresh-token') {
            await signOut(firebaseAuth);
        }
        throwRequestError(error);
    }

    return {
        /** Calls `listener` with `{ uid, email, hasAppleId }` or null. Returns the unsubscribe function. */
        subscribe(listener) {
            return onAuthStateChanged(firebaseAuth, (user) => listener(user && convertUser(user)));
        },

        async getIdToken({ forceRefresh = false } = {}) {
            await firebaseAuth.authStateReady();
            const { currentUser } = firebaseAuth;
            return currentUser && currentUser.getIdToken(forceRefresh).catch(handleRefreshError);
        },

        signInWithCustomToken(customToken) {
            return waitForSignIn(signInWithCustomToken(firebaseAuth, customToken));
        },

        /** `providerToken` is the result of socialSignIn.requestToken. */
        signInWithProviderToken(providerToken) {
            return waitForSignIn(signInWithCredential(firebaseAuth, createCredential(providerToken)));
        },

        signOut: () => signOut(firebaseAuth),
    };
}
