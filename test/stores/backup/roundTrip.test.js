import { ImageFormat } from '@shopify/react-native-skia';
import { unzipSync } from 'fflate';
import { createFakeServices } from '../../fakes/fakeServices';
import {
    addPage,
    colorPage,
    copyStoredData,
    encodeSolidPng,
    exportArchive,
    loadProfile,
    replaceEntries,
    restoreArchive,
} from '../../support/backupSteps';
import { damageFiles } from '../../support/damageFile';
import { readPixel } from '../../support/readPixel';
import { createReleasedServices } from '../../support/releasedDevice';
import { SQUARE_LINE_ART } from '../../support/sampleLineArt';
import { STORED_RECIPE } from '../../support/sampleRecipe';
import { createSolidImage } from '../../support/solidImage';

const RED_PIXEL = [255, 0, 0, 255];
const BLUE_PIXEL = [0, 0, 255, 255];

afterEach(() => jest.restoreAllMocks());

async function backUpRedPage(fields) {
    const source = await loadProfile();
    const { id: pageId } = await addPage(source, fields);
    await colorPage(source, pageId, '#FF0000');
    const target = await loadProfile(createFakeServices(), 'other-uid');
    return { source, target, pageId, archive: await exportArchive(source) };
}

async function readCenterPixel({ getState }, pageId) {
    return readPixel(await getState('pages').readColorLayer(pageId), { x: 0.5, y: 0.5 });
}

const listTitles = ({ getState }) =>
    getState('pages')
        .pages.map(({ title }) => title)
        .sort();

function cancelAt({ stores }, step, pageIndex) {
    return stores.backup.subscribe(({ progress, cancelTask }) => {
        if (progress?.step === step && progress.pageIndex === pageIndex) {
            cancelTask();
        }
    });
}

test('restores every file of a shaded photo page for another account', async () => {
    const image = createSolidImage('#808080');
    const shading = {
        jpeg: image.encodeToBase64(ImageFormat.JPEG),
        rect: { x: 0, y: 0, width: 80, height: 100 },
        clipPath: 'M0 0L9 0L9 9Z',
    };
    const { source, target, pageId, archive } = await backUpRedPage({
        lineArt: { ...SQUARE_LINE_ART, shading },
        photo: image.encodeToBytes(ImageFormat.JPEG),
        recipe: STORED_RECIPE,
    });

    await restoreArchive(target, archive);

    const { files } = await target.getState('pages').exportPage(pageId);
    expect(Object.keys(files)).toHaveLength(5);
    expect(files).toEqual((await source.getState('pages').exportPage(pageId)).files);
});

test('restores the pages of version 1.0.0 with their status and dates', async () => {
    const source = await loadProfile(createReleasedServices());
    const target = await loadProfile();
    const { id, createdAt, updatedAt, finishedAt } = source.getState('pages').pages[0];

    await restoreArchive(target, await exportArchive(source));

    expect((await loadProfile(target.services)).getState('pages').pages).toMatchObject([
        { title: 'Zoë’s square', status: 'finished', id, createdAt, updatedAt, finishedAt },
        { title: 'Blank square', status: 'draft' },
    ]);
});

test('restores the streak', async () => {
    const target = await loadProfile();

    await restoreArchive(target, await exportArchive(await loadProfile(createReleasedServices())));

    expect(target.getState('streak')).toMatchObject({ current: 3, lastColoredDate: '2027-01-08' });
});

test('writes a ZIP file that another reader opens', async () => {
    const { archive, pageId } = await backUpRedPage();

    expect(readPixel(unzipSync(archive)[`pages/${pageId}/color.png`], { x: 0.5, y: 0.5 })).toEqual(RED_PIXEL);
});

test('restores an archive that another tool has deflated', async () => {
    const { target, pageId, archive } = await backUpRedPage();

    await restoreArchive(target, replaceEntries(archive, { 'pages/': new Uint8Array() }));

    expect(await readCenterPixel(target, pageId)).toEqual(RED_PIXEL);
});

test('restores a large file whose bytes contain ZIP signatures', async () => {
    const { source, target, pageId } = await backUpRedPage();
    const thumbnail = encodeSolidPng('#FF0000');
    const colorLayer = Buffer.concat([thumbnail, Buffer.alloc(600_000, 'PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06')]);
    await source.getState('pages').saveColorLayer(pageId, { colorLayer, thumbnail });

    await restoreArchive(target, await exportArchive(source));

    expect(colorLayer.equals(await target.getState('pages').readColorLayer(pageId))).toBe(true);
});

describe('merging', () => {
    test('keeps the pages that the backup lacks', async () => {
        const { target, archive } = await backUpRedPage();
        await addPage(target, { title: 'Local' });

        await restoreArchive(target, archive);

        expect(listTitles(target)).toEqual(['Local', 'Square']);
    });

    test('changes nothing when it is repeated', async () => {
        const { target, archive } = await backUpRedPage();
        await restoreArchive(target, archive);
        const storedData = copyStoredData(target.services);

        await restoreArchive(target, archive);

        expect(copyStoredData(target.services)).toEqual(storedData);
    });

    test('keeps a page that was colored after the backup, even with the clock set back', async () => {
        const { source, pageId, archive } = await backUpRedPage();
        jest.spyOn(Date, 'now').mockReturnValue(0);
        await colorPage(source, pageId, '#0000FF');

        await restoreArchive(source, archive);

        expect(await readCenterPixel(source, pageId)).toEqual(BLUE_PIXEL);
    });

    test('replaces an older page and its files', async () => {
        const { source, target, pageId, archive } = await backUpRedPage();
        await restoreArchive(target, archive);
        await colorPage(source, pageId, '#0000FF');

        await restoreArchive(target, await exportArchive(source));

        expect(await readCenterPixel(target, pageId)).toEqual(BLUE_PIXEL);
        expect(target.services.mediaStore.files.size).toBe(3);
    });

    test('repairs a damaged page', async () => {
        const { source, pageId, archive } = await backUpRedPage();
        damageFiles(source.services, 'color.png');

        await restoreArchive(source, archive);

        expect(await readCenterPixel(source, pageId)).toEqual(RED_PIXEL);
    });

    test('rejects when the local pages cannot be listed', async () => {
        const { source, archive } = await backUpRedPage();
        jest.spyOn(source.services.storage, 'multiGet').mockRejectedValue(new Error('EIO'));

        const restore = restoreArchive(await loadProfile(source.services), archive);

        await expect(restore).rejects.toThrow('The stored page records cannot be read');
    });
});

describe('interruptions', () => {
    test('a second restore completes one that ran out of space', async () => {
        const { target, pageId, archive } = await backUpRedPage();
        jest.spyOn(target.services.mediaStore, 'save').mockRejectedValueOnce(new Error('ENOSPC'));
        await expect(restoreArchive(target, archive)).rejects.toThrow('ENOSPC');

        await restoreArchive(target, archive);

        expect(await readCenterPixel(target, pageId)).toEqual(RED_PIXEL);
    });

    test.each([
        ['checking', 0],
        ['restoring', 1],
    ])('a restore cancelled while %s the second page keeps %i pages', async (step, expectedCount) => {
        const archive = await exportArchive(await loadProfile(createReleasedServices()));
        const target = await loadProfile();
        cancelAt(target, step, 1);

        await restoreArchive(target, archive);

        expect(listTitles(target)).toHaveLength(expectedCount);
    });

    test('a cancelled backup leaves no file', async () => {
        const source = await loadProfile(createReleasedServices());
        cancelAt(source, 'packing', 1);

        await source.getState('backup').createBackup();

        expect(source.services.sharing.exportNames.size).toBe(0);
    });

    test('a backup fails while the streak cannot be read', async () => {
        const services = createReleasedServices();
        jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('EIO'));

        await expect(exportArchive(await loadProfile(services))).rejects.toThrow('cannot be read');
    });

    test('a damaged page does not prevent the backup of the others', async () => {
        const source = await loadProfile(createReleasedServices());
        const target = await loadProfile();
        damageFiles(source.services, 'color.png');

        await restoreArchive(target, await exportArchive(source));

        expect(listTitles(target)).toEqual(['Blank square']);
    });
});
