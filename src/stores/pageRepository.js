import { pageSchema } from '../utilities/pages/pageSchema';
import { createStoredRecord, getUserKey, parseRecord } from './storedRecord';

const FILE_SUFFIXES = { lineArtPath: 'lines.json', colorLayerPath: 'color.png', thumbPath: 'thumbnail.png' };

/** Reads and writes one user's page records and their files. */
export function createPageRepository({ storage, mediaStore, device }, uid) {
    const keyPrefix = getUserKey(uid, 'pages/');
    const userDirectory = `pages/${uid}`;
    const getRecord = (pageId) => createStoredRecord(storage, keyPrefix + pageId, pageSchema);
    const listKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));

    // No record refers to these files, so a failed removal costs only space and is not an error.
    const removeUnusedFiles = (paths) =>
        Promise.allSettled(paths.filter(Boolean).map((path) => mediaStore.remove(path)));

    return {
        /** A damaged record is counted and left in storage. */
        async readAll() {
            const entries = await storage.multiGet(await listKeys());
            const pages = entries.flatMap(([, json]) => {
                try {
                    return [parseRecord(json, pageSchema)];
                } catch {
                    return [];
                }
            });
            return { pages, damagedCount: entries.length - pages.length };
        },

        /**
         * Writes `files` (bytes by path field) under new names, then the record, then removes the files that they
         * replace. An interruption at any step leaves a record whose files all exist.
         */
        async write(page, files = {}) {
            const fields = Object.keys(files);
            const pathPrefix = `${userDirectory}/${page.id}/${device.createUuid()}`;
            const newPaths = Object.fromEntries(
                fields.map((field) => [field, `${pathPrefix}-${FILE_SUFFIXES[field]}`]),
            );
            const savedPage = pageSchema.parse({ ...page, ...newPaths });
            try {
                for (const field of fields) {
                    await mediaStore.save(newPaths[field], files[field]);
                }
                await getRecord(page.id).write(savedPage);
            } catch (error) {
                await removeUnusedFiles(Object.values(newPaths));
                throw error;
            }
            await removeUnusedFiles(fields.map((field) => page[field]));
            return savedPage;
        },

        async remove(pageId) {
            await mediaStore.removeDirectory(`${userDirectory}/${pageId}`);
            await getRecord(pageId).remove();
        },

        async removeAll() {
            await mediaStore.removeDirectory(userDirectory);
            await Promise.all((await listKeys()).map((key) => storage.removeItem(key)));
        },
    };
}
