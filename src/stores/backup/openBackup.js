import { strFromU8 } from 'fflate';
import {
    BackupError,
    FORMAT_VERSION,
    getPagePath,
    getRecordPath,
    MANIFEST_PATH,
    MAX_ARCHIVE_BYTES,
    MAX_ENTRY_COUNT,
    MAX_FILE_BYTES,
    MAX_RECORD_BYTES,
    PAGE_RECORD_NAME,
    parsePageId,
} from '../../utilities/backup/backupFormat';
import { sanitizeTitle } from '../../utilities/backup/validatePage';
import { computeCrc32 } from '../../utilities/crc32';
import { DamagedDataError } from '../../utilities/damagedDataError';
import { listFileFields, PAGE_FILE_NAMES, pageRecordType } from '../../utilities/pages/pageSchema';
import { parseJson } from '../../utilities/parseJson';
import { getSchemaVersion, parseRecord } from '../storedRecord';
import { BACKUP_RECORDS } from './backupRecords';
import { isZipFile, listZipEntries, readZipEntry } from './zipReader';

function checkLimit(name, value, limit) {
    if (value > limit) {
        throw new BackupError('too-large', `${name} is ${value}; the limit is ${limit}`);
    }
}

function checkVersion(name, version, supportedVersion) {
    if (version > supportedVersion) {
        throw new BackupError('newer-version', `${name} is ${version}; expected at most ${supportedVersion}`);
    }
}

function checkEntries(entries) {
    const totalSize = [...entries.values()].reduce((sum, { size }) => sum + size, 0);
    checkLimit('The entry count', entries.size, MAX_ENTRY_COUNT);
    checkLimit('The total size of the entries', totalSize, MAX_ARCHIVE_BYTES);

    const recordPaths = [MANIFEST_PATH, ...Object.keys(BACKUP_RECORDS).map(getRecordPath)];
    if ([...entries.keys()].some((path) => !recordPaths.includes(path) && !parsePageId(path))) {
        throw new BackupError('unexpected-path', 'An entry is neither a record nor a file of a page');
    }
}

/**
 * Opens the archive `file`, which is `{ size, read(offset, length) }`, to read one page at a time. This function and
 * the methods of its result reject with a BackupError or a DamagedDataError when the archive is at fault.
 */
export async function openBackup(file, { computeChecksum }) {
    checkLimit('file.size', file.size, MAX_ARCHIVE_BYTES);
    const entries = (await isZipFile(file)) ? await listZipEntries(file) : new Map();
    if (!entries.has(MANIFEST_PATH)) {
        throw new BackupError('foreign', `file is not a ZIP archive with the entry ${MANIFEST_PATH}`);
    }

    function readEntry(path, maxBytes) {
        const entry = entries.get(path);
        if (!entry) {
            throw new DamagedDataError(`The entry ${path} is missing`);
        }
        checkLimit(`The size of ${path}`, Math.max(entry.size, entry.compressedSize), maxBytes);
        return readZipEntry(file, entry);
    }

    async function readText(path) {
        const bytes = await readEntry(path, MAX_RECORD_BYTES);
        if (computeCrc32(bytes) !== entries.get(path).crc) {
            throw new DamagedDataError(`The entry ${path} does not match its CRC`);
        }
        return strFromU8(bytes);
    }

    async function readRecord(path, recordType) {
        const json = await readText(path);
        checkVersion(`The schemaVersion of ${path}`, parseJson(json)?.schemaVersion, getSchemaVersion(recordType));
        return parseRecord(json, recordType);
    }

    // The version comes first, because a newer layout may have paths and limits that this one lacks.
    checkVersion('formatVersion', parseJson(await readText(MANIFEST_PATH))?.formatVersion, FORMAT_VERSION);
    checkEntries(entries);

    return {
        pageIds: [...new Set([...entries.keys()].map(parsePageId))].filter(Boolean),

        /** Resolves to `[storeName, values]` for each of BACKUP_RECORDS that the archive has. */
        readRecords: () =>
            Promise.all(
                Object.entries(BACKUP_RECORDS)
                    .filter(([name]) => entries.has(getRecordPath(name)))
                    .map(async ([name, { recordType }]) => [name, await readRecord(getRecordPath(name), recordType)]),
            ),

        /** Resolves to `{ page, files }`, where `files` holds bytes by path field. */
        async readPage(pageId) {
            const page = await readRecord(getPagePath(pageId, PAGE_RECORD_NAME), pageRecordType);
            const files = {};
            for (const field of listFileFields(page)) {
                files[field] = await readEntry(getPagePath(pageId, PAGE_FILE_NAMES[field]), MAX_FILE_BYTES);
                if ((await computeChecksum(files[field])) !== page.checksums[field]) {
                    throw new DamagedDataError(`The file at ${field} of page ${pageId} does not match its checksum`);
                }
            }
            // The id names a directory, so it is the one that parsePageId has validated.
            return { page: { ...page, id: pageId, title: sanitizeTitle(page.title) }, files };
        },
    };
}
