import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { mockAndroidBack, pressAndroidBack } from '../support/androidBack';
import { loadProfile } from '../support/backupSteps';
import { tapCanvas } from '../support/canvasGestures';
import {
    BLANK_PIXEL,
    fillRegion,
    INSIDE_SQUARE,
    leaveCanvas,
    OUTSIDE_SQUARE,
    readSavedPixels,
    renderCanvas,
    saveInBackground,
} from '../support/canvasSteps';
import { closePicture, findChooser, handToChild, openPicture, passGate, renderChildMode } from '../support/childSteps';
import { pressControl } from '../support/renderApp';
import { loadStoredPages, seedPage } from '../support/seedPage';

const RED_PIXEL = [229, 50, 45, 255];
const BLUE_PIXEL = [37, 99, 217, 255];

const listStoredPages = async (services) => (await loadStoredPages(services)).pages;

/** Opens a copy of an adult's green page in child mode. Returns the services. */
async function renderChildCanvas() {
    const services = createFakeServices();
    await seedPage(services, { color: '#00FF00' });
    await renderChildMode(services);
    await pressControl('Photos', 'radio');
    await openPicture('Square');
    return services;
}

beforeEach(mockAndroidBack);

test('has four buttons and nothing to read', async () => {
    await renderChildCanvas();

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
        'Choose another picture',
        'Undo',
        'Leave child mode',
        'I’m finished',
    ]);
    expect(screen.queryAllByText(/\w/).length).toBe(0);
});

test('choosing a color after the eraser fills with that color', async () => {
    const services = await renderChildCanvas();
    await pressControl('Eraser', 'radio');

    await pressControl('Blue', 'radio');
    await tapCanvas(INSIDE_SQUARE);

    await saveInBackground(services);
    expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([BLUE_PIXEL]);
});

test('Undo removes the last fill', async () => {
    const services = await renderChildCanvas();
    await tapCanvas(INSIDE_SQUARE);
    await tapCanvas(OUTSIDE_SQUARE);

    await pressControl('Undo');

    await closePicture();
    expect(await readSavedPixels(services, INSIDE_SQUARE, OUTSIDE_SQUARE)).toEqual([RED_PIXEL, BLANK_PIXEL]);
});

describe('an adult’s work', () => {
    test('stays unchanged when its page is handed over from Canvas', async () => {
        const services = await renderCanvas({ color: '#00FF00' });
        const [adultPage] = await listStoredPages(services);
        await handToChild();
        await screen.findByRole('button', { name: 'I’m finished' });

        await tapCanvas(INSIDE_SQUARE);
        await pressAndroidBack();
        await findChooser();

        expect(await readSavedPixels(services, INSIDE_SQUARE, OUTSIDE_SQUARE)).toEqual([RED_PIXEL, BLANK_PIXEL]);
        expect((await listStoredPages(services))[1]).toEqual(adultPage);
    });

    test('includes a child’s page that the adult has colored since', async () => {
        await renderChildCanvas();
        await tapCanvas(INSIDE_SQUARE);
        await passGate();
        await openPicture('Continue, Square');
        await fillRegion(OUTSIDE_SQUARE);
        await leaveCanvas();

        await handToChild();
        await findChooser();

        expect(screen.queryByRole('radio', { name: 'My pictures' })).not.toBeOnTheScreen();
    });
});

describe('leaving child mode', () => {
    test('keeps the child’s draft for the next time', async () => {
        const services = await renderChildCanvas();
        await tapCanvas(INSIDE_SQUARE);
        await passGate();
        await handToChild();
        await pressControl('Photos', 'radio');

        await openPicture('Square');

        expect(await listStoredPages(services)).toHaveLength(2);
    });

    test('removes a copy that was never colored', async () => {
        const services = await renderChildMode();
        await openPicture('Songbird');

        await passGate();

        await waitFor(async () => expect(await listStoredPages(services)).toEqual([]));
    });
});

describe('the finish button', () => {
    test('celebrates and counts for the streak', async () => {
        const services = await renderChildCanvas();
        await tapCanvas(INSIDE_SQUARE);

        await pressControl('I’m finished');

        expect(await screen.findByLabelText('Three stars. Well done!')).toBeVisible();
        expect((await loadProfile(services)).getState('streak').current).toBe(1);
    });

    test('does not count a blank page', async () => {
        const services = await renderChildCanvas();

        await pressControl('I’m finished');

        await findChooser();
        expect((await loadProfile(services)).getState('streak').current).toBe(0);
    });
});

describe('after a failed save', () => {
    beforeEach(async () => {
        const { mediaStore } = await renderChildCanvas();
        jest.spyOn(mediaStore, 'save').mockRejectedValue(new Error('ENOSPC'));
        await tapCanvas(INSIDE_SQUARE);
    });

    test('the child stays on the page', async () => {
        await pressControl('Choose another picture');

        expect(await screen.findByText(/Your latest coloring isn’t saved/)).toBeVisible();
    });

    test('the adult is asked before the coloring is discarded', async () => {
        await passGate();

        expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
    });
});
