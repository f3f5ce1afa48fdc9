import { del, delMany, get, keys, set } from 'idb-keyval';

/** Page files in IndexedDB. */
export function createBrowserMediaStore() {
    async function read(path) {
        const bytes = await get(path);
        if (!bytes) {
            throw new Error(`No file at path ${path}`);
        }
        return bytes;
    }

    return {
        read,
        save: (path, bytes) => set(path, bytes),
        readText: async (path) => new TextDecoder().decode(await read(path)),
        getUri: async (path) => URL.createObjectURL(new Blob([await read(path)])),
        remove: (path) => del(path),
        removeDirectory: async (directory) =>
            delMany((await keys()).filter((path) => path.startsWith(`${directory}/`))),
    };
}
