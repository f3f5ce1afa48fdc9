import { createPagesStore } from '../../src/stores/pagesStore';
import { TEST_UID } from './renderApp';
import { SQUARE_LINE_ART } from './sampleLineArt';
import { createSolidImage } from './solidImage';

/** Returns the state of a new pages store, loaded from what `services` have stored. */
export async function loadStoredPages(services, uid = TEST_UID) {
    const store = createPagesStore({ services, uid });
    await store.getState().load();
    return store.getState();
}

/** Stores a page before the app renders. Home shows it as a button named `title`. `color` floods its color layer. */
export async function seedPage(services, { uid, color, isFinished, ...fields } = {}) {
    const { createPage, saveColorLayer, markFinished } = await loadStoredPages(services, uid);
    const thumbnail = createSolidImage('#FFFFFF').encodeToBytes();
    const page = await createPage({ title: 'Square', source: 'photo', lineArt: SQUARE_LINE_ART, thumbnail, ...fields });
    if (color) {
        await saveColorLayer(page.id, { colorLayer: createSolidImage(color).encodeToBytes(), thumbnail });
    }
    if (isFinished) {
        await markFinished(page.id);
    }
    return page;
}
