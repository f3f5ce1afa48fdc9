import { fireEvent, screen } from '@testing-library/react-native';
import { createConverter } from '../../src/graphics/lineArt/createConverter';
import { createFakeConverter } from '../fakes/fakeConverter';
import { createFakeInference } from '../fakes/fakeInference';
import { createFakeServices } from '../fakes/fakeServices';
import { openAdjust, saveAndColor, waitForPreview } from '../support/createSteps';
import { dragSlider, dragTool } from '../support/editGestures';
import { pressControl, renderApp } from '../support/renderApp';
import { loadStoredPages } from '../support/seedPage';
import { captureShownPage, captureView } from '../support/shownPage';

jest.mock('../../src/graphics/lineArt/createConverter');

// In fractions of the sample photo.
const RED_DISC = { x: 0.28, y: 0.5 };
const BLUE_SQUARE = { x: 0.72, y: 0.38 };

let services;
beforeEach(async () => {
    createConverter.mockImplementation(createFakeConverter);
    services = await renderApp(createFakeServices({ inference: createFakeInference({ hasSubject: true }) }));
});

async function typeLettering(text) {
    await pressControl('Name', 'tab');
    fireEvent.changeText(screen.getByLabelText('Name or greeting'), text);
}

describe('Style', () => {
    beforeEach(openAdjust);

    test('dragging a slider redraws the page', async () => {
        const besideLine = { x: 0.5, y: 0.5085 };
        expect((await captureShownPage()).hasInk(besideLine)).toBe(false);

        await dragSlider('Line thickness', 100);

        expect((await captureShownPage()).hasInk(besideLine)).toBe(true);
    });

    test('no slider runs inference again', async () => {
        services.inference.runModel.mockClear();

        for (const label of ['Line threshold', 'Line thickness', 'Smooth detail']) {
            await dragSlider(label, 80);
        }
        await waitForPreview();

        expect(services.inference.runModel).not.toHaveBeenCalled();
    });

    test('Custom keeps its values after a look at Standard', async () => {
        await dragSlider('Line threshold', 82);
        await pressControl('Standard', 'radio');

        await pressControl('Custom', 'radio');
        await waitForPreview();

        expect(screen.getByRole('adjustable', { name: 'Line threshold' })).toHaveAccessibilityValue({ now: 82 });
    });

    test('shows progress while a preset converts', async () => {
        createConverter.mock.results.at(-1).value.convert.mockReturnValue(new Promise(() => {}));

        await pressControl('Detailed', 'radio');

        expect(screen.getByRole('progressbar', { name: 'Drawing your page…' })).toBeOnTheScreen();
    });

    test('Before shows the photo where the page has its lines', async () => {
        await pressControl('Before', 'switch');

        const photo = captureView(screen.getByRole('img', { name: 'Your photo' }));
        expect(photo.getColor(RED_DISC)).toEqual([192, 24, 24, 255]);
    });
});

describe('Scene', () => {
    beforeEach(async () => {
        await openAdjust();
        await pressControl('Scene', 'tab');
    });

    test('starts with the whole photo when the subject is only a detail', () => {
        expect(screen.getByRole('radio', { name: 'Whole photo' })).toBeChecked();
    });

    test('None puts that subject alone on a portrait page', async () => {
        await pressControl('None', 'radio');

        expect(await captureShownPage()).toMatchObject({ width: 1756, height: 2480 });
    });

    test('"Whole photo" returns to a page in the shape of the photo', async () => {
        await pressControl('None', 'radio');
        await waitForPreview();

        await pressControl('Whole photo', 'radio');

        const { width, height } = await captureShownPage();
        expect(width / height).toBeCloseTo(4 / 3, 1);
    });

    test('a scene changes the page, and None restores it', async () => {
        await pressControl('None', 'radio');
        const plainPage = await captureShownPage();

        await pressControl('Hearts', 'radio');
        expect((await captureShownPage()).checksum).not.toBe(plainPage.checksum);

        await pressControl('None', 'radio');
        expect((await captureShownPage()).checksum).toBe(plainPage.checksum);
    });

    test('Landscape turns the page', async () => {
        await pressControl('Landscape', 'radio');

        expect(await captureShownPage()).toMatchObject({ width: 2480, height: 1756 });
    });
});

describe('Name', () => {
    beforeEach(openAdjust);

    test('draws the lettering on the page', async () => {
        const plainPage = await captureShownPage();

        await typeLettering('José');

        expect((await captureShownPage()).checksum).not.toBe(plainPage.checksum);
    });

    test('becomes the title of the page', async () => {
        await typeLettering(' Zoe\u0308 ');

        await saveAndColor();

        expect((await loadStoredPages(services)).pages).toMatchObject([{ title: 'Zoë' }]);
    });

    test('names a character that the font lacks', async () => {
        await typeLettering('Mia 🎂');

        expect(screen.getByRole('alert')).toHaveTextContent(/We can’t draw 🎂/);
    });
});

describe('the mask brushes', () => {
    beforeEach(async () => {
        await openAdjust();
        await pressControl('Edit lines');
    });

    /** The mask view shows the subject at full strength and fades the rest. */
    async function isInSubject(position) {
        await pressControl('Pen', 'radio');
        await waitForPreview();
        await pressControl('Keep', 'radio');
        const [, green] = captureView(screen.getByRole('img', { name: /subject outlined/ })).getColor(position);
        return green < 100;
    }

    test('Keep adds an area to the subject', async () => {
        await dragTool('Keep', [RED_DISC, BLUE_SQUARE]);

        expect(await isInSubject(BLUE_SQUARE)).toBe(true);
    });

    test('Remove takes an area from the subject', async () => {
        await dragTool('Remove', [{ ...RED_DISC, y: 0.9 }, RED_DISC]);

        expect(await isInSubject(RED_DISC)).toBe(false);
    });

    test('Undo reverts a stroke', async () => {
        await dragTool('Keep', [RED_DISC, BLUE_SQUARE]);

        await pressControl('Undo');

        expect(await isInSubject(BLUE_SQUARE)).toBe(false);
    });
});

describe('when inference fails', () => {
    const error = new Error('Cannot load the model');
    beforeEach(async () => {
        services.inference.runModel.mockRejectedValue(error);
        await openAdjust();
    });

    test('draws the whole photo and says so', () => {
        expect(screen.getByRole('alert')).toHaveTextContent(/this is the whole photo/);
    });

    test('reports the error once', async () => {
        await pressControl('Simple', 'radio');
        await waitForPreview();

        expect(services.crashReporter.reportError.mock.calls).toEqual([[error]]);
    });
});
