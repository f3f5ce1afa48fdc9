import { PAGE_FILE_NAMES } from '../pages/pageSchema';

export const MANIFEST_PATH = 'linnet-backup.json';
/** The version of the archive's layout. Each record in it also has its own schemaVersion. */
export const FORMAT_VERSION = 1;

// These two keep an archive below the size and the entry count at which ZIP needs its 64-bit extension.
export const MAX_ARCHIVE_BYTES = 4_000_000_000;
export const MAX_ENTRY_COUNT = 60_000;
// A color layer of incompressible noise has 25 MB.
export const MAX_FILE_BYTES = 32_000_000;
export const MAX_RECORD_BYTES = 1_000_000;

export const PAGE_RECORD_NAME = 'page.json';
const PAGE_ENTRY_NAMES = [PAGE_RECORD_NAME, ...Object.values(PAGE_FILE_NAMES)];

export const getPagePath = (pageId, fileName) => `pages/${pageId}/${fileName}`;
export const getRecordPath = (storeName) => `records/${storeName}.json`;

/** Returns the page id in `path`, or null unless `path` names one of a page's files. */
export function parsePageId(path) {
    const [, pageId, fileName] = path.match(/^pages\/([\w-]{1,64})\/(.+)$/) ?? [];
    return PAGE_ENTRY_NAMES.includes(fileName) ? pageId : null;
}

/** An archive that is refused. `code` is 'foreign', 'damaged', 'newer-version', 'too-large' or 'unexpected-path'. */
export class BackupError extends Error {
    name = 'BackupError';

    constructor(code, message, options) {
        super(message, options);
        this.code = code;
    }
}
