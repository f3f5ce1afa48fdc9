import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { createUserStores } from '../../src/stores/userStores';
import { PAGE_FILE_NAMES } from '../../src/utilities/pages/pageSchema';
import { createPickedArchive } from '../fakes/fakeArchives';
import { TEST_USER } from '../fakes/fakeAuth';
import { createFakeServices } from '../fakes/fakeServices';
import { SQUARE_LINE_ART } from './sampleLineArt';
import { createSolidImage } from './solidImage';

export const encodeSolidPng = (color, size) => createSolidImage(color, size).encodeToBytes();
export const encodeJson = (value) => strToU8(JSON.stringify(value));

/** One user's loaded stores on a device of their own. `getState(storeName)` returns a store's current state. */
export async function loadProfile(services = createFakeServices(), uid = TEST_USER.uid) {
    const stores = createUserStores({ services, uid });
    await Promise.all(Object.values(stores).map((store) => store.getState().load?.()));
    return { services, stores, getState: (storeName) => stores[storeName].getState() };
}

export function addPage({ getState }, fields) {
    const thumbnail = encodeSolidPng('#FFFFFF');
    return getState('pages').createPage({
        title: 'Square',
        source: 'photo',
        lineArt: SQUARE_LINE_ART,
        thumbnail,
        ...fields,
    });
}

export function colorPage({ getState }, pageId, color) {
    const png = encodeSolidPng(color);
    return getState('pages').saveColorLayer(pageId, { colorLayer: png, thumbnail: png });
}

/** Resolves to the bytes that reach the share sheet. */
export async function exportArchive({ services, getState }) {
    const { file } = await getState('backup').createBackup();
    await file.share();
    return services.sharing.shareFile.mock.lastCall[1];
}

export function restoreArchive({ services, getState }, archive) {
    services.archivePicker.pickArchive.mockResolvedValueOnce(createPickedArchive(archive));
    return getState('backup').restoreFromFile();
}

/** Returns `archive` deflated, with `entries` (bytes by path) added or replaced. */
export function replaceEntries(archive, entries) {
    return zipSync({ ...unzipSync(archive), ...entries });
}

/** Returns `archive` with other `fields` and `files` (bytes by path field) for one page, and matching checksums. */
export function replacePage(archive, pageId, { fields, files = {} }) {
    const recordPath = `pages/${pageId}/page.json`;
    const record = { ...JSON.parse(strFromU8(unzipSync(archive)[recordPath])), ...fields };
    const entries = {};
    for (const [field, bytes] of Object.entries(files)) {
        record[field] = PAGE_FILE_NAMES[field];
        record.checksums[field] = createHash('sha256').update(bytes).digest('hex');
        entries[`pages/${pageId}/${record[field]}`] = bytes;
    }
    return replaceEntries(archive, { ...entries, [recordPath]: encodeJson(record) });
}

export function copyStoredData({ storage, mediaStore }) {
    return { records: new Map(storage.entries), files: new Map(mediaStore.files) };
}
