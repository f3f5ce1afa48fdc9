import { delMany, entries, get, set } from 'idb-keyval';
import { computeChecksum } from '../../src/services/mediaStore';

const createObjectUrl = (bytes) => URL.createObjectURL(new Blob([bytes]));

/** Page files in IndexedDB. It reads them all at the start, because `getUri` is synchronous. */
export async function loadBrowserMediaStore() {
    const urlsByPath = new Map((await entries()).map(([path, bytes]) => [path, createObjectUrl(bytes)]));

    async function readFile(path) {
        const bytes = await get(path);
        if (!bytes) {
            throw new Error(`No file at path ${path}`);
        }
        return bytes;
    }

    async function removeFiles(paths) {
        await delMany(paths);
        paths.forEach((path) => {
            URL.revokeObjectURL(urlsByPath.get(path));
            urlsByPath.delete(path);
        });
    }

    return {
        computeChecksum,
        read: readFile,
        async save(path, bytes) {
            await set(path, bytes);
            urlsByPath.set(path, createObjectUrl(bytes));
        },
        readText: async (path) => new TextDecoder().decode(await readFile(path)),
        getUri: (path) => urlsByPath.get(path),
        remove: (path) => removeFiles([path]),
        removeDirectory: (directory) =>
            removeFiles([...urlsByPath.keys()].filter((path) => path.startsWith(`${directory}/`))),
    };
}
