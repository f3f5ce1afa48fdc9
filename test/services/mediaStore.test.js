import { Directory, Paths } from 'expo-file-system';
import { createMediaStore } from '../../src/services/mediaStore';
import { createFakeMediaStore } from '../fakes/fakeMediaStore';
import { createFakeServices } from '../fakes/fakeServices';
import { SQUARE_LINE_ART } from '../support/sampleLineArt';
import { loadStoredPages, seedPage } from '../support/seedPage';

jest.mock('expo-crypto', () => require('../fakes/fakeExpoCrypto'));

// The real store runs on the in-memory native module that expo-file-system ships for Jest.
describe.each([
    ['real', createMediaStore],
    ['fake', createFakeMediaStore],
])('the %s media store', (_, createStore) => {
    test('reads back bytes saved in a new directory', async () => {
        const store = createStore();

        await store.save('saved/nested/file.png', Uint8Array.of(1, 2));

        expect([...(await store.read('saved/nested/file.png'))]).toEqual([1, 2]);
    });

    test('rejects a read after the directory is removed', async () => {
        const store = createStore();
        await store.save('removed/nested/file.png', Uint8Array.of(1));

        await store.removeDirectory('removed');

        await expect(store.read('removed/nested/file.png')).rejects.toThrow();
    });

    test('reads text as UTF-8', async () => {
        const store = createStore();

        await store.save('text/file.json', new TextEncoder().encode('Zoë'));

        expect(await store.readText('text/file.json')).toBe('Zoë');
    });

    test('computes the SHA-256 of bytes', async () => {
        expect(await createStore().computeChecksum(new TextEncoder().encode('abc'))).toBe(
            'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
        );
    });

    test('accepts the removal of a missing file', async () => {
        await expect(createStore().remove('missing.png')).resolves.toBeUndefined();
    });
});

test('opens a page after the document directory has moved', async () => {
    const firstRoot = new Directory('file:///containers/first');
    const getRoot = jest.spyOn(Paths, 'document', 'get').mockReturnValue(firstRoot);
    const services = createFakeServices({ mediaStore: createMediaStore() });
    const page = await seedPage(services);
    const movedRoot = new Directory('file:///containers/second');
    movedRoot.create();
    await new Directory(firstRoot, 'pages').move(movedRoot);
    getRoot.mockReturnValue(movedRoot);

    const { readLineArt } = await loadStoredPages(services);

    expect(await readLineArt(page.id)).toEqual(SQUARE_LINE_ART);
});
