import { screen } from '@testing-library/react-native';
import { createConverter } from '../../src/graphics/lineArt/converter';
import { DEFAULT_FILTER } from '../../src/utilities/create/filterPresets';
import { dragEraser, getCleanUpLineArt, getViewPoint, openCleanUp } from '../support/cleanUpGestures';
import { getPreviewLineArt, openAdjust, stepSlider, waitForPreview } from '../support/createSteps';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('../../src/graphics/lineArt/converter');

/** Converts to one diagonal line that has the size of `image` and the `thickness` of the filter. */
function createFakeConverter(skia, image) {
    const [width, height] = [image.width(), image.height()];
    const convert = jest.fn(async ({ thickness }) => ({
        lineArt: { width, height, strokes: [{ path: `M0 0L${width} ${height}`, width: thickness }], fills: [] },
        edgeRatio: 0.05,
    }));
    return { convert, dispose() {} };
}

/** Makes the current converter reject every call, and starts a conversion by incrementing the thickness. */
async function failConversion() {
    createConverter.mock.results.at(-1).value.convert.mockRejectedValue(new Error('Cannot read pixels'));
    stepSlider('Line thickness', 'increment');
    await screen.findByText('We couldn’t draw this page');
}

async function retryConversion() {
    await pressControl('Try again');
    await waitForPreview();
}

beforeEach(async () => {
    createConverter.mockImplementation(createFakeConverter);
    await renderApp();
    await openAdjust();
});

test('"Try again" keeps the sliders', async () => {
    await failConversion();

    await retryConversion();

    expect(getPreviewLineArt().strokes.at(-1).width).toBe(DEFAULT_FILTER.thickness + 1);
});

test('"Try again" keeps the crop', async () => {
    await pressControl('Crop and rotate');
    await pressControl('Square');
    await pressControl('Done');
    await waitForPreview();
    await failConversion();

    await retryConversion();

    expect(getPreviewLineArt().width).toBe(getPreviewLineArt().height);
});

test('"Try again" keeps the erasures', async () => {
    await openCleanUp();
    dragEraser([getViewPoint({ x: 0.5, y: 0.5 })]);
    const erasedPath = getCleanUpLineArt().strokes.at(-1).path;
    await pressControl('Done');
    await failConversion();

    await retryConversion();

    expect(getPreviewLineArt().strokes.at(-1).path).toBe(erasedPath);
});

test('"Choose another photo" returns to Source', async () => {
    await failConversion();

    await pressControl('Choose another photo');

    expect(await screen.findByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
});

test.each(['Back', 'Choose another photo'])('"%s" asks before discarding the erasures', async (label) => {
    await openCleanUp();
    dragEraser([getViewPoint({ x: 0.5, y: 0.5 })]);
    await pressControl('Done');
    await failConversion();

    await pressControl(label);

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
