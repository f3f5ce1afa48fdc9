import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

function removeEntry(entry) {
    if (entry.exists) {
        entry.delete();
    }
}

/** Resolves to the SHA-256 of `bytes` in hexadecimal. */
export async function computeChecksum(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Page files. Paths are relative to the document directory, which moves when iOS updates the app. */
export function createMediaStore() {
    const getFile = (path) => new File(Paths.document, path);

    return {
        computeChecksum,
        async save(path, bytes) {
            const file = getFile(path);
            file.create({ intermediates: true });
            file.write(bytes);
        },
        read: async (path) => getFile(path).bytes(),
        readText: async (path) => getFile(path).text(),
        getUri: (path) => getFile(path).uri,
        remove: async (path) => removeEntry(getFile(path)),
        removeDirectory: async (path) => removeEntry(new Directory(Paths.document, path)),
    };
}
