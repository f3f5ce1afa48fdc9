import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';

const SECRET_BYTE_COUNT = 32;

export function createSecrets() {
    return {
        /** Resolves to a random `secret` and its SHA-256 `secretHash`, both hexadecimal. */
        async generateSecret() {
            const bytes = await getRandomBytesAsync(SECRET_BYTE_COUNT);
            const secret = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
            return { secret, secretHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret) };
        },
    };
}
