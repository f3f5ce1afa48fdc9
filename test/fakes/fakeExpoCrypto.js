// expo-crypto's `digest` follows the Web Crypto API. Its Jest mock returns zeros, which every file would match.
import { webcrypto } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const digest = (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes);
