import { ImageFormat } from '@shopify/react-native-skia';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { createFakeNetwork } from '../fakes/fakeSystemState';
import { renderCanvas } from '../support/canvasSteps';
import { pressControl } from '../support/renderApp';
import { createSolidImage } from '../support/solidImage';

const getRadio = (name) => screen.getByRole('radio', { name });
const listSwatches = (paletteName) =>
    within(screen.getByLabelText(paletteName))
        .queryAllByRole('radio')
        .map(({ props }) => props.accessibilityLabel);

async function openPicker(mode, pageOptions) {
    await renderCanvas(pageOptions);
    await pressControl('More colors');
    await pressControl(mode, 'radio');
}

test('Android Back closes the color sheet and keeps the page open', async () => {
    await openPicker('Palettes');

    // Android sends Back to the modal's own window.
    fireEvent(screen.getByText('Skin tones'), 'requestClose');

    expect(screen.queryByText('Skin tones')).toBeNull();
    expect(screen.getByTestId('coloring-canvas')).toBeOnTheScreen();
});

test('the light-to-dark strip leads back to the color that it came from', async () => {
    await renderCanvas();
    await pressControl('More options');
    await pressControl('Shade 1 of 7', 'radio');
    expect(getRadio('Custom color #FCD9E7')).toBeChecked();

    await pressControl('Shade 5 of 7', 'radio');

    expect(getRadio('Raspberry')).toBeChecked();
});

test('a typed hex value becomes the exact color', async () => {
    await openPicker('Mix');

    fireEvent.changeText(screen.getByLabelText('Hex color'), ' 12b887');
    await pressControl('Use color');

    expect(getRadio('Custom color #12B887')).toBeChecked();
});

test('an incomplete hex value is explained and kept', async () => {
    await openPicker('Mix');

    fireEvent.changeText(screen.getByLabelText('Hex color'), '#12B8');
    await pressControl('Use color');

    expect(screen.getByText(/Type six characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Hex color')).toHaveDisplayValue('#12B8');
});

test('a photo page offers the colors of its photo, also offline', async () => {
    const services = createFakeServices({ network: createFakeNetwork({ isOnline: false }) });

    await openPicker('Palettes', { services, photo: createSolidImage('#808080').encodeToBytes(ImageFormat.JPEG) });

    await screen.findByText('Colors from the photo');
    expect(listSwatches('Colors from the photo')).toEqual(['Custom color #808080']);
});

describe('a saved palette', () => {
    beforeEach(async () => {
        await openPicker('Saved');
        await pressControl('New palette');
    });

    test('keeps a typed name when the sheet closes', async () => {
        await act(async () => fireEvent.changeText(screen.getByLabelText('Palette name'), 'Sunset'));

        await pressControl('Close colors');

        await pressControl('More colors');
        await pressControl('Saved', 'radio');
        expect(listSwatches('Sunset')).toEqual(['Raspberry']);
    });

    test('loses a removed color and gains the current one', async () => {
        await pressControl('Remove Raspberry');
        await pressControl('Close colors');
        await pressControl('Orange', 'radio');
        await pressControl('More colors');
        await pressControl('Saved', 'radio');

        await pressControl('Add the current color to Palette 1');

        expect(listSwatches('Palette 1')).toEqual(['Orange']);
    });

    test('is deleted after a confirmation', async () => {
        await pressControl('Delete');

        await pressControl('Delete palette');

        expect(screen.getByText('Keep colors together')).toBeOnTheScreen();
    });
});
