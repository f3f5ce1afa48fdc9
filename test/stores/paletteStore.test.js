import { createPaletteStore } from '../../src/stores/paletteStore';
import { createFakeServices } from '../fakes/fakeServices';
import { createFakeStorage } from '../fakes/fakeStorage';

async function loadPalette(storage = createFakeStorage(), uid = 'user-1') {
    const store = createPaletteStore({ services: createFakeServices({ storage }), uid });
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
    const { selectColor, rememberTool, setToolOptions, setStaysInLines } = (await loadPalette(storage)).getState();
    await Promise.all([
        selectColor('#123456'),
        rememberTool('pen'),
        setToolOptions('pen', { size: 80 }),
        setToolOptions('pen', { opacity: 40 }),
        setToolOptions('fill', { variant: 'glitter' }),
        setStaysInLines(false),
    ]);

    const store = await loadPalette(storage);

    expect(store.getState()).toMatchObject({
        color: '#123456',
        recentColors: ['#123456'],
        coloringTool: 'pen',
        optionsByTool: { pen: { size: 80, opacity: 40 }, fill: { variant: 'glitter' } },
        staysInLines: false,
    });
});

test.each(['eraser', 'lasso'])('does not persist the %s', async (tool) => {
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

test('restores a saved palette after a restart', async () => {
    const storage = createFakeStorage();
    const { addPalette, updatePalette } = (await loadPalette(storage)).getState();
    await updatePalette(addPalette({ name: 'Palette 1', colors: ['#123456'] }), { name: 'Night' });

    const store = await loadPalette(storage);

    expect(store.getState().savedPalettes).toMatchObject([{ name: 'Night', colors: ['#123456'] }]);
});
