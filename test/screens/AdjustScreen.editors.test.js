import { screen } from '@testing-library/react-native';
import { createConverter } from '../../src/graphics/lineArt/createConverter';
import { createFakeConverter } from '../fakes/fakeConverter';
import { mockAndroidBack, pressAndroidBack } from '../support/androidBack';
import { openAdjust, stepSlider } from '../support/createSteps';
import { dragCrop, dragTool, pinchOpen } from '../support/editGestures';
import { pressControl, renderApp } from '../support/renderApp';
import { captureShownPage } from '../support/shownPage';

jest.mock('../../src/graphics/lineArt/createConverter');

// The fake converter's line runs through CENTER. The default eraser covers 3.4% of the page's width on each side.
const CENTER = { x: 0.5, y: 0.5 };
const NEAR_CENTER = { x: 0.52, y: 0.5 };

const hasInk = async (position) => (await captureShownPage()).hasInk(position);
const getCropCorner = () => screen.getByLabelText('Crop corner, top left');

async function eraseAt(position) {
    await pressControl('Edit lines');
    await dragTool('Eraser', [position]);
    await pressControl('Done');
}

beforeEach(async () => {
    createConverter.mockImplementation(createFakeConverter);
    mockAndroidBack();
    await renderApp();
    await openAdjust();
});

describe('Edit lines', () => {
    beforeEach(() => pressControl('Edit lines'));

    test('a tap erases the line under the eraser', async () => {
        await dragTool('Eraser', [CENTER]);

        expect([await hasInk(NEAR_CENTER), await hasInk({ x: 0.55, y: 0.5 })]).toEqual([false, true]);
    });

    test('the eraser is finer on a zoomed page', async () => {
        await pinchOpen(4);

        await dragTool('Eraser', [CENTER]);

        expect([await hasInk(CENTER), await hasInk(NEAR_CENTER)]).toEqual([false, true]);
    });

    test('the pen joins a line that it stops short of', async () => {
        await dragTool('Pen', [
            { x: 0.5, y: 0.8 },
            { x: 0.5, y: 0.53 },
        ]);

        expect(await hasInk({ x: 0.5, y: 0.515 })).toBe(true);
    });

    test('a pinch draws nothing', async () => {
        await pinchOpen(4);

        expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    });

    test('a drag that the system cancels erases nothing', async () => {
        await dragTool('Eraser', [CENTER, NEAR_CENTER], { isCancelled: true });

        expect(await hasInk(CENTER)).toBe(true);
    });

    test('Undo restores the erased line', async () => {
        await dragTool('Eraser', [CENTER]);

        await pressControl('Undo');

        expect(await hasInk(CENTER)).toBe(true);
    });

    test('Redo erases it again', async () => {
        await dragTool('Eraser', [CENTER]);
        await pressControl('Undo');

        await pressControl('Redo');

        expect(await hasInk(CENTER)).toBe(false);
    });

    test('Photo hides the faint photo', async () => {
        const redDisc = { x: 0.29, y: 0.42 };
        expect((await captureShownPage()).getColor(redDisc)[1]).toBeLessThan(200);

        await pressControl('Photo', 'switch');

        expect((await captureShownPage()).getColor(redDisc)).toEqual([255, 255, 255, 255]);
    });

    test('Android Back returns to Adjust with the edits', async () => {
        await dragTool('Eraser', [CENTER]);

        await pressAndroidBack();

        expect(screen.getByRole('heading', { name: 'Adjust' })).toBeOnTheScreen();
        expect(await hasInk(CENTER)).toBe(false);
    });
});

describe('Crop', () => {
    test('dragging a corner crops the page', async () => {
        await pressControl('Crop');

        await dragCrop('bottom-right', { x: -100, y: 0 });
        await pressControl('Done');

        expect(await captureShownPage()).toMatchObject({ width: 2480, height: 2480 });
    });

    test('a screen reader can move a corner', async () => {
        await pressControl('Crop');

        stepSlider('Crop corner, top left', 'decrement', 10);

        expect(getCropCorner()).toHaveAccessibilityValue({ text: '25% of the photo' });
    });

    test('Rotate makes a portrait page from a landscape photo', async () => {
        await pressControl('Crop');

        await pressControl('Rotate');
        await pressControl('Done');

        expect((await captureShownPage()).height).toBe(2480);
    });

    test('Original resets the crop and the rotation', async () => {
        const originalPage = await captureShownPage();
        await pressControl('Crop');
        await pressControl('Rotate');
        await pressControl('Square');

        await pressControl('Original');
        await pressControl('Done');

        expect((await captureShownPage()).checksum).toBe(originalPage.checksum);
    });

    test('four turns keep the erasures', async () => {
        await eraseAt(CENTER);
        await pressControl('Crop');

        for (let turn = 0; turn < 4; turn += 1) {
            await pressControl('Rotate');
        }
        await pressControl('Done');

        expect(await hasInk(CENTER)).toBe(false);
    });

    test('an erasure stays on the same part of the photo through a crop', async () => {
        await eraseAt(CENTER);
        await pressControl('Crop');

        await dragCrop('bottom-right', { x: -100, y: 0 });
        await pressControl('Done');

        expect([await hasInk(CENTER), await hasInk({ x: 0.66, y: 0.5 })]).toEqual([true, false]);
    });

    test('Android Back cancels the crop', async () => {
        const originalPage = await captureShownPage();
        await pressControl('Crop');
        await pressControl('Square');

        await pressAndroidBack();

        expect((await captureShownPage()).checksum).toBe(originalPage.checksum);
    });
});

describe('Android Back in Adjust', () => {
    test('returns to Source when nothing would be lost', async () => {
        await pressAndroidBack();

        expect(await screen.findByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
    });

    test('asks before discarding edits', async () => {
        await eraseAt(CENTER);

        await pressAndroidBack();

        expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
    });
});
