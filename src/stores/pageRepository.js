import { DamagedDataError } from '../utilities/damagedDataError';
import { PAGE_FILE_NAMES, pageRecordType } from '../utilities/pages/pageSchema';
import { verifyPng } from '../utilities/pages/pngFile';
import { createRecordCollection, getUserKey } from './storedRecord';

export const getUserDirectory = (uid) => `pages/${uid}`;

/** Reads and writes one user's page records and their files. */
export function createPageRepository({ storage, mediaStore, device, crashReporter }, uid) {
    const collection = createRecordCollection(storage, getUserKey(uid, 'pages/'), pageRecordType);
    const getDirectory = (pageId) => `${getUserDirectory(uid)}/${pageId}`;

    // No record refers to these files, so a failed removal costs only space and is not an error.
    const removeUnusedFiles = (paths) =>
        Promise.allSettled(paths.filter(Boolean).map((path) => mediaStore.remove(path)));

    return {
        readAll: collection.readAll,

        /** Resolves to the bytes at `page[field]`, or to null without such a file. Rejects when they are damaged. */
        async readFile(page, field) {
            if (!page[field]) {
                return null;
            }
            const bytes = await mediaStore.read(page[field]);
            const checksum = page.checksums[field];
            if (checksum && checksum !== (await mediaStore.computeChecksum(bytes))) {
                throw new DamagedDataError(`The file at ${field} does not match its checksum ${checksum}`);
            }
            // Files of record version 1 have no checksum. The PNG's own CRCs do the same job, but in JavaScript.
            if (!checksum && page[field].endsWith('.png')) {
                verifyPng(bytes);
            }
            return bytes;
        },

        readJson: async (page, field) => page[field] && JSON.parse(await mediaStore.readText(page[field])),

        /**
         * Writes `files` (bytes by path field) under new names, then the record, then removes the files that they
         * replace. An interruption at any step leaves a record whose files all exist.
         */
        async write(page, files = {}) {
            const fields = Object.keys(files).filter((field) => files[field]);
            const pathPrefix = `${getDirectory(page.id)}/${device.createUuid()}`;
            const getNewPath = (field) => `${pathPrefix}-${PAGE_FILE_NAMES[field]}`;
            const savedPage = { ...page, checksums: { ...page.checksums } };
            try {
                for (const field of fields) {
                    savedPage[field] = getNewPath(field);
                    savedPage.checksums[field] = await mediaStore.computeChecksum(files[field]);
                    await mediaStore.save(savedPage[field], files[field]);
                }
                await collection.write(savedPage);
            } catch (error) {
                await removeUnusedFiles(fields.map(getNewPath));
                throw error;
            }
            await removeUnusedFiles(fields.map((field) => page[field]));
            return pageRecordType.schema.parse(savedPage);
        },

        /** Removes the record first, so a rejection means that nothing was removed. */
        async remove(pageId) {
            await collection.remove(pageId);
            await mediaStore.removeDirectory(getDirectory(pageId)).catch(crashReporter.reportError);
        },
    };
}
