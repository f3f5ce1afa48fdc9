import { createPagesStore } from '../../src/stores/pagesStore';
import { createFakeServices } from '../fakes/fakeServices';
import { TEST_UID } from '../support/renderApp';
import { SQUARE_LINE_ART } from '../support/sampleLineArt';
import { loadStoredPages, seedPage } from '../support/seedPage';

const createRevision = (number) => ({ colorLayer: Uint8Array.of(number), thumbnail: Uint8Array.of(number) });

async function setUpSavedPage() {
    const services = createFakeServices();
    const { id: pageId } = await seedPage(services);
    const store = await loadStoredPages(services);
    await store.saveColorLayer(pageId, createRevision(1));
    return { services, store, pageId };
}

async function readRevisionAfterRestart(services) {
    const { pages, readColorLayer } = await loadStoredPages(services);
    return {
        colorLayer: await readColorLayer(pages[0].id),
        thumbnail: await services.mediaStore.read(pages[0].thumbPath),
    };
}

/** Replaces call number `callNumber` of `service[method]` with `replacement`. */
function replaceCall(service, method, callNumber, replacement) {
    const original = service[method];
    let callCount = 0;
    service[method] = (...callArguments) => (++callCount === callNumber ? replacement() : original(...callArguments));
}

test('reads back the line art after a restart', async () => {
    const { services, pageId } = await setUpSavedPage();

    const { readLineArt } = await loadStoredPages(services);

    expect(await readLineArt(pageId)).toEqual(SQUARE_LINE_ART);
});

describe.each([
    { step: 'color layer write', service: 'mediaStore', method: 'save', callNumber: 1, expectedRevision: 1 },
    { step: 'thumbnail write', service: 'mediaStore', method: 'save', callNumber: 2, expectedRevision: 1 },
    { step: 'record write', service: 'storage', method: 'setItem', callNumber: 1, expectedRevision: 1 },
    { step: 'old color layer removal', service: 'mediaStore', method: 'remove', callNumber: 1, expectedRevision: 2 },
    { step: 'old thumbnail removal', service: 'mediaStore', method: 'remove', callNumber: 2, expectedRevision: 2 },
])('the $step of a save', ({ service, method, callNumber, expectedRevision }) => {
    test(`leaves revision ${expectedRevision} when it fails`, async () => {
        const { services, store, pageId } = await setUpSavedPage();
        replaceCall(services[service], method, callNumber, () => Promise.reject(new Error('ENOSPC')));

        await Promise.allSettled([store.saveColorLayer(pageId, createRevision(2))]);

        expect(await readRevisionAfterRestart(services)).toEqual(createRevision(expectedRevision));
    });

    test(`leaves revision ${expectedRevision} when the process ends there`, async () => {
        const { services, store, pageId } = await setUpSavedPage();

        await new Promise((onStepReached) => {
            replaceCall(services[service], method, callNumber, () => new Promise(() => onStepReached()));
            store.saveColorLayer(pageId, createRevision(2));
        });

        expect(await readRevisionAfterRestart(services)).toEqual(createRevision(expectedRevision));
    });
});

test('keeps the newer save when an older one is slow', async () => {
    const { services, store, pageId } = await setUpSavedPage();
    replaceCall(services.mediaStore, 'save', 1, () => new Promise((resolve) => setTimeout(resolve, 20)));

    await Promise.all([2, 3].map((number) => store.saveColorLayer(pageId, createRevision(number))));

    expect(await readRevisionAfterRestart(services)).toEqual(createRevision(3));
});

test('keeps only the files of the latest revision', async () => {
    const { services, store, pageId } = await setUpSavedPage();

    const page = await store.saveColorLayer(pageId, createRevision(2));

    expect([...services.mediaStore.files.keys()]).toEqual([page.lineArtPath, page.colorLayerPath, page.thumbPath]);
});

test('leaves no file when the record of a new page cannot be written', async () => {
    const services = createFakeServices();
    services.storage.setItem = () => Promise.reject(new Error('ENOSPC'));

    await expect(seedPage(services)).rejects.toThrow('ENOSPC');

    expect(services.mediaStore.files.size).toBe(0);
});

test('makes a finished page a draft when it is colored again', async () => {
    const { store, pageId } = await setUpSavedPage();
    await store.markFinished(pageId);

    const page = await store.saveColorLayer(pageId, createRevision(2));

    expect(page).toMatchObject({ status: 'draft', finishedAt: null });
});

test.each(['{"schemaVersion":1', '{"schemaVersion":1}', '{"schemaVersion":99}'])(
    'loads the other pages and keeps the unreadable record %s',
    async (json) => {
        const { services } = await setUpSavedPage();
        const key = `users/${TEST_UID}/pages/damaged`;
        await services.storage.setItem(key, json);

        const state = await loadStoredPages(services);

        expect(state).toMatchObject({ pages: [{ title: 'Square' }], damagedIds: ['damaged'] });
        expect(await services.storage.getItem(key)).toBe(json);
    },
);

test('sets the error status when storage cannot be read', async () => {
    const services = createFakeServices();
    services.storage.getAllKeys = () => Promise.reject(new Error('EIO'));
    const store = createPagesStore({ services, uid: TEST_UID });

    await store.getState().load();

    expect(store.getState().status).toBe('error');
});
