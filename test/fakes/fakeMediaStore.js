import { createHash } from 'node:crypto';

export function createFakeMediaStore() {
    const files = new Map();

    async function readFile(path) {
        if (!files.has(path)) {
            throw new Error(`No file at path ${path}`);
        }
        return files.get(path);
    }

    return {
        files,
        computeChecksum: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
        read: readFile,
        readText: async (path) => Buffer.from(await readFile(path)).toString(),
        getUri: (path) => `memory:///${path}`,
        async save(path, bytes) {
            files.set(path, bytes);
        },
        async remove(path) {
            files.delete(path);
        },
        async removeDirectory(directory) {
            [...files.keys()].filter((path) => path.startsWith(`${directory}/`)).forEach((path) => files.delete(path));
        },
    };
}
