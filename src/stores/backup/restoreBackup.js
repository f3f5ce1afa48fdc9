import { BackupError } from '../../utilities/backup/backupFormat';
import { validatePage } from '../../utilities/backup/validatePage';
import { DamagedDataError } from '../../utilities/damagedDataError';
import { BACKUP_RECORDS } from './backupRecords';
import { forEachPage } from './forEachPage';
import { openBackup } from './openBackup';

async function openValidBackup(file, mediaStore, task) {
    try {
        const { pageIds, readPage, readRecords } = await openBackup(file, mediaStore);
        const records = await readRecords();
        await forEachPage(pageIds, { ...task, step: 'checking' }, async (pageId) => {
            const { page, files } = await readPage(pageId);
            validatePage(page, files);
        });
        return { pageIds, readPage, records };
    } catch (error) {
        throw error instanceof DamagedDataError ? new BackupError('damaged', error.message, { cause: error }) : error;
    }
}

/**
 * Merges the archive `file` into `stores` with one page in memory at a time. `task` is `{ signal, onProgress }`.
 * The whole archive is validated before the first write, so a BackupError means that nothing has changed.
 */
export async function restoreBackup({ services, stores }, file, task) {
    const { pageIds, readPage, records } = await openValidBackup(file, services.mediaStore, task);
    const counts = { restoredCount: 0, keptCount: 0 };

    await forEachPage(pageIds, { ...task, step: 'restoring' }, async (pageId) => {
        const isRestored = await stores.pages.getState().importPage(await readPage(pageId));
        counts[isRestored ? 'restoredCount' : 'keptCount'] += 1;
    });
    if (task.signal.aborted) {
        return { ...counts, isCancelled: true };
    }
    for (const [storeName, values] of records) {
        await stores[storeName].getState().save((state) => BACKUP_RECORDS[storeName].merge(state, values));
        if (stores[storeName].getState().hasSaveFailed) {
            throw new Error(`The merged record of the store ${storeName} was not saved`);
        }
    }
    return { ...counts, isCancelled: false };
}
