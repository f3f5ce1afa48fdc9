import { strToU8 } from 'fflate';
import {
    BackupError,
    FORMAT_VERSION,
    getPagePath,
    getRecordPath,
    MANIFEST_PATH,
    MAX_ARCHIVE_BYTES,
    PAGE_RECORD_NAME,
} from '../../utilities/backup/backupFormat';
import { validatePage } from '../../utilities/backup/validatePage';
import { PAGE_FILE_NAMES, pageRecordType } from '../../utilities/pages/pageSchema';
import { formatRecord } from '../storedRecord';
import { BACKUP_RECORDS } from './backupRecords';
import { forEachPage } from './forEachPage';
import { createZipWriter } from './zipWriter';

/** Rejects while `store` holds only its defaults in place of a record that may still be read. */
async function getLoadedState(store) {
    if (store.getState().hasLoadFailed) {
        await store.getState().load();
    }
    const state = store.getState();
    if (state.hasLoadFailed && !state.isRecordDamaged) {
        throw new Error('A stored record of the backup cannot be read');
    }
    return state;
}

/** Rejects for a page that a restore would refuse, so that one such page cannot invalidate the backup. */
async function readValidPage(pagesStore, pageId) {
    const { page, files } = await pagesStore.getState().exportPage(pageId);
    validatePage(page, files);
    return { page, files };
}

/** The archived record names its files without a directory, so it holds nothing of this device or account. */
async function addPage(zip, { page, files }, { computeChecksum }) {
    const record = { ...page, checksums: {} };
    for (const [field, bytes] of Object.entries(files)) {
        record[field] = PAGE_FILE_NAMES[field];
        record.checksums[field] = page.checksums[field] ?? (await computeChecksum(bytes));
        await zip.addEntry(getPagePath(page.id, record[field]), bytes);
    }
    await zip.addEntry(getPagePath(page.id, PAGE_RECORD_NAME), strToU8(formatRecord(record, pageRecordType)));
}

function checkArchiveSize(zip) {
    if (zip.getByteCount() > MAX_ARCHIVE_BYTES) {
        throw new BackupError('too-large', `The archive exceeds ${MAX_ARCHIVE_BYTES} bytes`);
    }
}

/**
 * Streams a backup to `write(bytes)` with one page in memory at a time. `task` is `{ signal, onProgress }`.
 * Resolves to `{ pageCount, byteCount, skippedTitles }`; `skippedTitles` names the pages that could not be read.
 */
export async function writeBackup({ services, stores }, write, task) {
    const pages = await stores.pages.getState().listPages();
    const skippedTitles = [];
    const zip = createZipWriter(write);

    await zip.addEntry(MANIFEST_PATH, strToU8(JSON.stringify({ formatVersion: FORMAT_VERSION })));
    for (const [storeName, { recordType }] of Object.entries(BACKUP_RECORDS)) {
        const state = await getLoadedState(stores[storeName]);
        await zip.addEntry(getRecordPath(storeName), strToU8(formatRecord(state, recordType)));
    }
    await forEachPage(pages, { ...task, step: 'packing' }, async ({ id, title }) => {
        const validPage = await readValidPage(stores.pages, id).catch((error) => {
            services.crashReporter.reportError(error);
            skippedTitles.push(title);
        });
        if (validPage) {
            await addPage(zip, validPage, services.mediaStore);
            checkArchiveSize(zip);
        }
    });
    zip.end();
    checkArchiveSize(zip);

    return { pageCount: pages.length - skippedTitles.length, byteCount: zip.getByteCount(), skippedTitles };
}
