import * as skia from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createConverter } from '../../src/graphics/lineArt/createConverter';
import { decodeImage } from '../../src/graphics/page/decodeImage';
import { createFakeConverter } from '../fakes/fakeConverter';
import { mockAndroidBack, pressAndroidBack } from '../support/androidBack';
import { openAdjust, saveAndColor, waitForPreview } from '../support/createSteps';
import { dragCrop, dragTool } from '../support/editGestures';
import { choosePageAction } from '../support/pageSteps';
import { readPixel } from '../support/readPixel';
import { pressControl, renderApp } from '../support/renderApp';
import { loadStoredPages } from '../support/seedPage';
import { captureShownPage } from '../support/shownPage';

jest.mock('../../src/graphics/lineArt/createConverter');

const ON_LINE = { x: 0.3, y: 0.5 };

let services;
beforeEach(async () => {
    createConverter.mockImplementation(createFakeConverter);
    mockAndroidBack();
    services = await renderApp();
    await openAdjust();
});

const getConvertMock = () => createConverter.mock.results.at(-1).value.convert;
const listPages = async () => (await loadStoredPages(services)).pages;

async function eraseLine() {
    await pressControl('Edit lines');
    await dragTool('Eraser', [ON_LINE]);
    await pressControl('Done');
    await waitForPreview();
}

test('saves an inverted page with a black thumbnail', async () => {
    await pressControl('Invert', 'switch');

    await saveAndColor();

    const [{ thumbPath }] = await listPages();
    expect(readPixel(await services.mediaStore.read(thumbPath), { x: 0.3, y: 0.3 })).toEqual([0, 0, 0, 255]);
});

test('stores only the cropped part of the photo', async () => {
    await pressControl('Crop');
    await dragCrop('top-left', { x: 200, y: 0 });
    await pressControl('Done');

    await saveAndColor();

    const [{ photoPath }] = await listPages();
    const image = decodeImage(skia, await services.mediaStore.read(photoPath));
    expect([image.width(), image.height()]).toEqual([64, 96]);
});

test('returns from the new page to Home', async () => {
    await saveAndColor();

    await pressControl('Back');

    expect(await screen.findByText('My Pages')).toBeOnTheScreen();
});

test('creates one page when a failed save is repeated', async () => {
    jest.spyOn(services.mediaStore, 'save').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControl('Save and color');
    await pressControl('OK');

    await saveAndColor();

    expect(await listPages()).toHaveLength(1);
});

describe('while Save waits for a conversion', () => {
    let resumeConversion;

    beforeEach(async () => {
        const convert = getConvertMock().getMockImplementation();
        const resumption = new Promise((resolve) => (resumeConversion = resolve));
        getConvertMock().mockImplementation((filter) => resumption.then(() => convert(filter)));
        await pressControl('Detailed', 'radio');
        await pressControl('Save and color');
        await screen.findByRole('progressbar', { name: 'Saving your page…' });
    });

    test('Invert does not change the page on screen', () => {
        fireEvent.press(screen.getByRole('switch', { name: 'Invert' }));

        expect(screen.getByRole('switch', { name: 'Invert' })).not.toBeChecked();
    });

    test('Crop is disabled', () => {
        expect(screen.getByRole('button', { name: 'Crop' })).toBeDisabled();
    });

    test('Android Back does not cancel the save', async () => {
        await pressAndroidBack();

        await act(async () => resumeConversion());

        await screen.findByTestId('coloring-canvas');
        expect(await listPages()).toMatchObject([{ filter: { preset: 'detailed' } }]);
    });
});

describe('after a failed conversion', () => {
    async function failConversion() {
        getConvertMock().mockRejectedValue(new Error('Cannot read pixels'));
        await pressControl('Simple', 'radio');
        await screen.findByText('We couldn’t draw this page');
    }

    test('"Try again" keeps the preset and the edits', async () => {
        await eraseLine();
        await failConversion();

        await pressControl('Try again');

        expect((await captureShownPage()).hasInk(ON_LINE)).toBe(false);
        expect(screen.getByRole('radio', { name: 'Simple' })).toBeChecked();
    });

    test('"Choose another photo" returns to Source', async () => {
        await failConversion();

        await pressControl('Choose another photo');

        expect(await screen.findByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
    });

    test.each(['Back', 'Choose another photo'])('"%s" asks before discarding the edits', async (label) => {
        await eraseLine();
        await failConversion();

        await pressControl(label);

        expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
    });
});

describe('"Adjust a copy"', () => {
    async function saveAndReturnHome() {
        await saveAndColor();
        await pressControl('Back');
        const [page] = await listPages();
        return page;
    }

    test('starts from the crop, rotation and edits of the saved page', async () => {
        await pressControl('Crop');
        await dragCrop('top-left', { x: 100, y: 0 });
        await pressControl('Rotate');
        await pressControl('Done');
        await waitForPreview();
        await eraseLine();
        const savedPage = await captureShownPage();
        const { title } = await saveAndReturnHome();

        await choosePageAction(title, 'Adjust a copy');

        expect((await captureShownPage()).checksum).toBe(savedPage.checksum);
    });

    test('includes lines that were edited after saving', async () => {
        const { title } = await saveAndReturnHome();
        await choosePageAction(title, 'Edit lines');
        await dragTool('Eraser', [ON_LINE]);
        await pressControl('Save');

        await choosePageAction(title, 'Adjust a copy');

        expect((await captureShownPage()).hasInk(ON_LINE)).toBe(false);
    });

    test('saves a second page and keeps the first', async () => {
        const { title } = await saveAndReturnHome();
        await choosePageAction(title, 'Adjust a copy');
        await waitForPreview();
        await pressControl('Simple', 'radio');

        await saveAndColor();

        expect((await listPages()).map(({ filter }) => filter.preset)).toEqual(['simple', 'standard']);
    });

    test('explains a missing photo', async () => {
        const { title, photoPath } = await saveAndReturnHome();
        await services.mediaStore.remove(photoPath);

        await choosePageAction(title, 'Adjust a copy');

        expect(await screen.findByText('We can’t open this page’s photo')).toBeOnTheScreen();
    });
});
