import { createDeviceStores } from '../../src/stores/deviceStores';
import { loadProfile } from '../support/backupSteps';
import { readPixel } from '../support/readPixel';
import { createReleasedServices } from '../support/releasedDevice';
import { SQUARE_LINE_ART } from '../support/sampleLineArt';

async function loadReleasedPages(services = createReleasedServices()) {
    return (await loadProfile(services)).getState('pages');
}

describe('data written by version 1.0.0', () => {
    test.each([
        ['appLock', { enabled: true, lockedPackages: ['com.example.clips'] }],
        ['entitlement', { entitlement: { isPremium: true, expiresAt: '2099-06-15T00:00:00.000Z' } }],
        ['messageQueue', { messages: [{ body: 'Is there a dinosaur page?', localState: 'queued' }] }],
        ['palette', { coloringTool: 'pen', color: '#123456', optionsByTool: { pen: { size: 80 } } }],
        ['printSettings', { paper: 'letter' }],
        ['quizAttempt', { attempt: { date: '2027-01-08', status: 'finished', answers: [{ choiceIndex: 2 }] } }],
        ['reminder', { enabled: true, time: '07:30' }],
        ['streak', { current: 3, best: 3, lastColoredDate: '2027-01-08' }],
    ])('loads into the user store %s', async (storeName, expectedState) => {
        const { getState } = await loadProfile(createReleasedServices());

        expect(getState(storeName)).toMatchObject(expectedState);
    });

    test.each([
        ['session', { status: 'signedIn', user: { uid: 'test-uid', email: 'tester@example.com' } }],
        ['signIn', { request: { email: 'second@example.com', secret: 'sample-secret' } }],
        ['tour', { hasSeenTour: true }],
    ])('loads into the device store %s', async (storeName, expectedState) => {
        const store = createDeviceStores({ services: createReleasedServices() })[storeName];

        await store.getState().load();

        expect(store.getState()).toMatchObject(expectedState);
    });

    test('lists its pages', async () => {
        const { pages } = await loadReleasedPages();

        expect(pages).toMatchObject([
            { title: 'Zoë’s square', source: 'photo', status: 'finished', photoPath: null },
            { title: 'Blank square', source: 'library', status: 'draft', photoPath: null },
        ]);
    });

    test('keeps the line art', async () => {
        const { pages, readLineArt } = await loadReleasedPages();

        expect(await readLineArt(pages[0].id)).toEqual(SQUARE_LINE_ART);
    });

    test('keeps the color after its record is rewritten at the current version', async () => {
        const services = createReleasedServices();
        const { pages, renamePage } = await loadReleasedPages(services);
        await renamePage(pages[0].id, 'Renamed');

        const colorLayer = await (await loadReleasedPages(services)).readColorLayer(pages[0].id);

        expect(readPixel(colorLayer, { x: 0.5, y: 0.5 })).toEqual([255, 0, 0, 255]);
    });
});
