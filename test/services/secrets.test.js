import { createSecrets } from '../../src/services/secrets';

jest.mock('expo-crypto', () => ({
    ...jest.requireActual('expo-crypto'),
    getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(10),
    digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
}));

test('encodes 32 random bytes as hexadecimal and hashes that text', async () => {
    const expectedSecret = '0a'.repeat(32);

    expect(await createSecrets().generateSecret()).toEqual({
        secret: expectedSecret,
        secretHash: `SHA-256 of ${expectedSecret}`,
    });
});
