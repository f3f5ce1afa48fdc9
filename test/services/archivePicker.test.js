// Runs the real file services on the in-memory native module that expo-file-system ships for Jest.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createArchivePicker } from '../../src/services/archivePicker';
import { createMediaStore } from '../../src/services/mediaStore';
import { createSharing } from '../../src/services/sharing';
import { createFakeServices } from '../fakes/fakeServices';
import { addPage, colorPage, loadProfile } from '../support/backupSteps';
import { truncateFile } from '../support/damageFile';
import { readPixel } from '../support/readPixel';

jest.mock('expo-crypto', () => require('../fakes/fakeExpoCrypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function loadDeviceProfile(uid) {
    const fileServices = {
        archivePicker: createArchivePicker(),
        mediaStore: createMediaStore(),
        sharing: createSharing(),
    };
    return loadProfile(createFakeServices(fileServices), uid);
}

/** Both native pickers copy the chosen file into this cache directory and return the copy's uri. */
function mockPickerResult(bytes) {
    const copy = new File(Paths.cache, 'DocumentPicker', 'copy.zip');
    copy.create({ intermediates: true, overwrite: true });
    copy.write(bytes);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'Backup.zip' }] });
    return copy;
}

async function shareRedPage(uid) {
    const source = await loadDeviceProfile(uid);
    const { id: pageId } = await addPage(source);
    await colorPage(source, pageId, '#FF0000');
    await (await source.getState('backup').createBackup()).file.share();
    return { pageId, archive: await new File(shareAsync.mock.lastCall[0]).bytes() };
}

test('a shared backup restores through the picker', async () => {
    const { pageId, archive } = await shareRedPage('ada');
    const { getState } = await loadDeviceProfile('grace');
    mockPickerResult(archive);

    await getState('backup').restoreFromFile();

    expect(readPixel(await getState('pages').readColorLayer(pageId), { x: 0.5, y: 0.5 })).toEqual([255, 0, 0, 255]);
});

test('removes the cached copy of a refused file', async () => {
    const copy = mockPickerResult(truncateFile((await shareRedPage('ada')).archive));
    const { getState } = await loadDeviceProfile('grace');

    await expect(getState('backup').restoreFromFile()).rejects.toMatchObject({ code: 'damaged' });

    expect(copy.exists).toBe(false);
});

test('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createArchivePicker().pickArchive()).toBeNull();
});
