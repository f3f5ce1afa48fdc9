import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

async function requestAppleCredential(options) {
    try {
        return await signInAsync(options);
    } catch (error) {
        if (error.code === 'ERR_REQUEST_CANCELED') {
            return null;
        }
        throw error;
    }
}

export function createSocialSignIn({ googleClientIds, secrets, appleTokenApi }) {
    GoogleSignin.configure(googleClientIds);

    async function requestAppleToken() {
        // Apple signs the hash into the token, and Firebase compares it with the raw nonce.
        const { secret, secretHash } = await secrets.generateSecret();
        const credential = await requestAppleCredential({
            requestedScopes: [AppleAuthenticationScope.EMAIL],
            nonce: secretHash,
        });
        return credential && { provider: 'apple', idToken: credential.identityToken, rawNonce: secret };
    }

    async function requestGoogleToken() {
        await GoogleSignin.hasPlayServices();
        // Without this, Android reuses the previous account and shows no account picker.
        await GoogleSignin.signOut();
        const response = await GoogleSignin.signIn();
        return isSuccessResponse(response) ? { provider: 'google', idToken: response.data.idToken } : null;
    }

    return {
        providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],

        /** Resolves to `{ provider, idToken, rawNonce }`, or to null when the user closes the provider's sheet. */
        requestToken: (provider) => (provider === 'apple' ? requestAppleToken() : requestGoogleToken()),

        /** Resolves to false when the user closes Apple's sheet. */
        async revokeAppleToken() {
            // An authorization code lasts five minutes, so revocation needs a new one.
            const credential = await requestAppleCredential({ requestedScopes: [] });
            if (credential === null) {
                return false;
            }
            await appleTokenApi.revokeToken(credential.authorizationCode);
            return true;
        },
    };
}
