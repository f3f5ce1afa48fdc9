import { createPaletteStore } from '../../src/stores/paletteStore';
import { createFakeStorage } from '../fakes/fakeStorage';

async function loadPalette(storage = createFakeStorage(), uid = 'user-1') {
    const store = createPaletteStore({ services: { storage, crashReporter: { reportError: jest.fn() } }, uid });
    await store.getState().load();
    return store;
}

test('lists each recent color once, newest first, whatever its letter case', async () => {
    const store = await loadPalette();

    ['#AA0000', '#00BB00', '#aa0000'].forEach(store.getState().selectColor);

    expect(store.getState().recentColors).toEqual(['#AA0000', '#00BB00']);
});

test('keeps 12 recent colors', async () => {
    const store = await loadPalette();

    Array.from({ length: 15 }, (_, index) => `#0000${index + 10}`).forEach(store.getState().selectColor);

    expect(store.getState().recentColors).toHaveLength(12);
});

test('restores the colors and tool settings after a restart', async () => {
    const storage = createFakeStorage();
    const { selectColor, rememberTool, setToolSize, setStaysInLines } = (await loadPalette(storage)).getState();
    await Promise.all([selectColor('#123456'), rememberTool('pen'), setToolSize('pen', 80), setStaysInLines(false)]);

    const store = await loadPalette(storage);

    expect(store.getState()).toMatchObject({
        color: '#123456',
        recentColors: ['#123456'],
        coloringTool: 'pen',
        sizesByTool: { pen: 80 },
        staysInLines: false,
    });
});

test.each(['eraser', 'lasso'])('does not remember the %s', async (tool) => {
    const store = await loadPalette();

    await store.getState().rememberTool(tool);

    expect(store.getState().coloringTool).toBe('marker');
});

test('keeps the colors of each uid apart', async () => {
    const storage = createFakeStorage();
    await (await loadPalette(storage, 'user-1')).getState().selectColor('#123456');

    const store = await loadPalette(storage, 'user-2');

    expect(store.getState().recentColors).toEqual([]);
});
