import { DamagedDataError } from '../../src/utilities/damagedDataError';
import { addPage, colorPage, copyStoredData, encodeSolidPng, loadProfile } from '../support/backupSteps';
import { damageFiles, truncateFile, zeroMiddleBlock } from '../support/damageFile';
import { readPixel } from '../support/readPixel';
import { createReleasedServices } from '../support/releasedDevice';
import { SQUARE_LINE_ART } from '../support/sampleLineArt';

async function setUpColoredPage(fields) {
    const profile = await loadProfile();
    const { id: pageId } = await addPage(profile, fields);
    await colorPage(profile, pageId, '#FF0000');
    const reloadStore = async () => (await loadProfile(profile.services)).getState('pages');
    return { services: profile.services, store: profile.getState('pages'), reloadStore, pageId };
}

test('reads back the photo after a restart', async () => {
    const { reloadStore, pageId } = await setUpColoredPage({ photo: Uint8Array.of(1, 2, 3) });

    expect(await (await reloadStore()).readPhoto(pageId)).toEqual(Uint8Array.of(1, 2, 3));
});

test('reads back the recipe after a restart', async () => {
    const { reloadStore, pageId } = await setUpColoredPage({ recipe: { sceneId: 'garden' } });

    expect(await (await reloadStore()).readRecipe(pageId)).toEqual({ sceneId: 'garden' });
});

test.each(['readPhoto', 'readRecipe'])('%s resolves to null for a page without that file', async (method) => {
    const { store, pageId } = await setUpColoredPage();

    expect(await store[method](pageId)).toBeNull();
});

test('saveLineArt replaces the lines and keeps the color', async () => {
    const { store, pageId } = await setUpColoredPage();
    const lineArt = { ...SQUARE_LINE_ART, fills: ['M0 0H9V9Z'] };

    await store.saveLineArt(pageId, { lineArt, thumbnail: encodeSolidPng('#FFFFFF') });

    expect(await store.readLineArt(pageId)).toEqual(lineArt);
    expect(readPixel(await store.readColorLayer(pageId), { x: 0.5, y: 0.5 })).toEqual([255, 0, 0, 255]);
});

test('saveColorLayer with finishedAt makes a draft finished at that date', async () => {
    const { store, pageId } = await setUpColoredPage();
    const png = encodeSolidPng('#0000FF');

    const page = await store.saveColorLayer(pageId, {
        colorLayer: png,
        thumbnail: png,
        finishedAt: '2027-01-02T03:04:05.000Z',
    });

    expect(page).toMatchObject({ status: 'finished', finishedAt: '2027-01-02T03:04:05.000Z' });
});

describe.each([
    ['with a zeroed block', zeroMiddleBlock],
    ['that is truncated', truncateFile],
])('a file %s', (_, damageBytes) => {
    test.each([
        ['color.png', 'readColorLayer'],
        ['photo.jpg', 'readPhoto'],
        ['lines.json', 'readLineArt'],
    ])('is refused as %s by %s', async (fileName, method) => {
        const { services, store, pageId } = await setUpColoredPage({ photo: Uint8Array.of(1, 2, 3) });

        damageFiles(services, fileName, damageBytes);

        await expect(store[method](pageId)).rejects.toThrow(DamagedDataError);
    });

    test('is refused as a color layer of version 1.0.0, which has no checksum', async () => {
        const services = createReleasedServices();
        const { pages, readColorLayer } = (await loadProfile(services)).getState('pages');

        damageFiles(services, 'color.png', damageBytes);

        await expect(readColorLayer(pages[0].id)).rejects.toThrow(DamagedDataError);
    });
});

describe('deletePage', () => {
    test('removes nothing when the record cannot be removed', async () => {
        const { services, store, pageId } = await setUpColoredPage();
        const storedData = copyStoredData(services);
        jest.spyOn(services.storage, 'removeItem').mockRejectedValue(new Error('EIO'));

        await expect(store.deletePage(pageId)).rejects.toThrow('EIO');

        expect(copyStoredData(services)).toEqual(storedData);
    });

    test('succeeds when only the files cannot be removed', async () => {
        const { services, store, reloadStore, pageId } = await setUpColoredPage();
        jest.spyOn(services.mediaStore, 'removeDirectory').mockRejectedValue(new Error('EIO'));

        await store.deletePage(pageId);

        expect((await reloadStore()).pages).toEqual([]);
    });
});
