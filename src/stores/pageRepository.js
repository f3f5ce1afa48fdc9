import { DamagedDataError } from '../utilities/damagedDataError';
import { listFileFields, PAGE_FILE_NAMES, pageRecordType } from '../utilities/pages/pageSchema';
import { verifyPng } from '../utilities/pages/pngFile';
import { parseJson } from '../utilities/parseJson';
import { createRecordCollection, getUserKey } from './storedRecord';

export const getUserDirectory = (uid) => `pages/${uid}`;

const listPaths = (page) => listFileFields(page).map((field) => page[field]);

/** Reads and writes one user's page records and their files. */
export function createPageRepository({ storage, mediaStore, device, crashReporter }, uid) {
    const collection = createRecordCollection(storage, getUserKey(uid, 'pages/'), pageRecordType);
    const getDirectory = (pageId) => `${getUserDirectory(uid)}/${pageId}`;

    // No record refers to these files, so a failed removal costs only space and is not an error.
    const removeUnusedFiles = (paths) => Promise.allSettled(paths.map((path) => mediaStore.remove(path)));

    /** Resolves to the bytes at `page[field]`, or to null without such a file. Rejects when they are damaged. */
    async function readFile(page, field) {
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
    }

    /** Resolves to the bytes of every file of `page`, by path field. */
    async function readFiles(page) {
        const readEntry = async (field) => [field, await readFile(page, field)];
        return Object.fromEntries(await Promise.all(listFileFields(page).map(readEntry)));
    }

    const readJson = async (page, field) => page[field] && parseJson(await mediaStore.readText(page[field]));

    return {
        readAll: collection.readAll,
        readFile,
        readFiles,
        readJson,

        async isIntact(page) {
            const results = await Promise.allSettled([readFiles(page), readJson(page, 'lineArtPath')]);
            return results.every(({ status }) => status === 'fulfilled');
        },

        /**
         * Writes `files` (bytes by path field) under new names, then the record, then removes the files that only
         * `oldPage` uses. An interruption at any step leaves a record whose files all exist.
         */
        async write(page, files = {}, oldPage = null) {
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
            if (oldPage) {
                await removeUnusedFiles(listPaths(oldPage).filter((path) => !listPaths(savedPage).includes(path)));
            }
            return pageRecordType.schema.parse(savedPage);
        },

        /** Removes the record first, so a rejection means that nothing was removed. */
        async remove(pageId) {
            await collection.remove(pageId);
            await mediaStore.removeDirectory(getDirectory(pageId)).catch(crashReporter.reportError);
        },
    };
}
