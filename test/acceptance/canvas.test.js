import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { createFakeNetwork } from '../fakes/fakeSystemState';
import { drawOnCanvas, tapCanvas } from '../support/canvasGestures';
import {
    BLANK_PIXEL,
    fillRegion,
    INSIDE_SQUARE,
    leaveCanvas,
    openSquarePage,
    OUTSIDE_SQUARE,
    RASPBERRY_PIXEL,
    readSavedPixels,
    renderCanvas,
    saveInBackground,
} from '../support/canvasSteps';
import { pressControl } from '../support/renderApp';

test('check 4: offline, a fill and a marker stroke persist after leaving and returning, with no error', async () => {
    const services = createFakeServices({ network: createFakeNetwork({ isOnline: false }) });
    await renderCanvas({ services });
    await fillRegion(INSIDE_SQUARE);
    await pressControl('Marker', 'radio');
    await drawOnCanvas([0.3, 0.7].map((x) => ({ ...OUTSIDE_SQUARE, x })));

    await leaveCanvas();
    await openSquarePage();

    // One more mark makes the reopened canvas save everything that it holds.
    await tapCanvas({ x: 0.5, y: 0.9 });
    await saveInBackground(services);
    expect(await readSavedPixels(services, INSIDE_SQUARE, OUTSIDE_SQUARE)).toEqual([
        RASPBERRY_PIXEL,
        [228, 19, 102, 209],
    ]);
    expect(screen.queryByText(/offline|couldn’t|try again/i)).toBeNull();
});

test('check 5: fill colors only the tapped shape, and undo removes it', async () => {
    const services = await renderCanvas();

    await fillRegion(INSIDE_SQUARE);
    await saveInBackground(services);
    expect(await readSavedPixels(services, INSIDE_SQUARE, OUTSIDE_SQUARE)).toEqual([RASPBERRY_PIXEL, BLANK_PIXEL]);

    await pressControl('Undo');
    await leaveCanvas();
    expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([BLANK_PIXEL]);
});
