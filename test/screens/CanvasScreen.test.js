import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import App from '../../App';
import { drawOnCanvas, tapCanvas, touchCanvas } from '../support/canvasGestures';
import {
    BLANK_PIXEL,
    fillRegion,
    INSIDE_SQUARE,
    leaveCanvas,
    MARKER_PIXEL,
    openSquarePage,
    OUTSIDE_SQUARE,
    RASPBERRY_PIXEL,
    readSavedPixels,
    renderCanvas,
} from '../support/canvasSteps';
import { pressControl } from '../support/renderApp';

const SQUARE_CORNER = { x: 0.28, y: 0.33 };
const TRIANGLE_IN_SQUARE = [
    { x: 0.5, y: 0.4 },
    { x: 0.6, y: 0.6 },
    { x: 0.4, y: 0.6 },
];

const getRadio = (name) => screen.getByRole('radio', { name });

async function selectTriangle() {
    await pressControl('Lasso', 'radio');
    await drawOnCanvas(TRIANGLE_IN_SQUARE);
}

test('a stroke in progress causes no React render', async () => {
    const services = await renderCanvas();
    screen.unmount();
    const handleRender = jest.fn();
    render(
        <Profiler id="app" onRender={handleRender}>
            <App services={services} />
        </Profiler>,
    );
    await openSquarePage();
    const finger = await touchCanvas(INSIDE_SQUARE);
    handleRender.mockClear();

    TRIANGLE_IN_SQUARE.forEach(finger.move);

    expect(handleRender).not.toHaveBeenCalled();
});

test('a stroke stays in the lines by default', async () => {
    const services = await renderCanvas();

    await drawOnCanvas([INSIDE_SQUARE, OUTSIDE_SQUARE]);

    await leaveCanvas();
    expect(await readSavedPixels(services, INSIDE_SQUARE, OUTSIDE_SQUARE)).toEqual([MARKER_PIXEL, BLANK_PIXEL]);
});

test('a stroke crosses the lines when Stay in the lines is off', async () => {
    const services = await renderCanvas();
    await pressControl('Stay in the lines', 'switch');

    await drawOnCanvas([INSIDE_SQUARE, OUTSIDE_SQUARE]);

    await leaveCanvas();
    expect(await readSavedPixels(services, OUTSIDE_SQUARE)).toEqual([MARKER_PIXEL]);
});

test('a lasso selection restricts the next tool', async () => {
    const services = await renderCanvas();
    await selectTriangle();

    await fillRegion(INSIDE_SQUARE);

    await leaveCanvas();
    expect(await readSavedPixels(services, INSIDE_SQUARE, SQUARE_CORNER)).toEqual([RASPBERRY_PIXEL, BLANK_PIXEL]);
});

test('Clear selection lifts the restriction', async () => {
    const services = await renderCanvas();
    await selectTriangle();

    await pressControl('Clear selection');

    await fillRegion(INSIDE_SQUARE);
    await leaveCanvas();
    expect(await readSavedPixels(services, SQUARE_CORNER)).toEqual([RASPBERRY_PIXEL]);
});

test('a tap with the lasso selects nothing', async () => {
    await renderCanvas();
    await pressControl('Lasso', 'radio');

    await tapCanvas(INSIDE_SQUARE);

    expect(screen.queryByText('Clear selection')).toBeNull();
});

test('the eyedropper puts the tapped color in the tray', async () => {
    await renderCanvas({ color: '#123456' });
    await pressControl('Eyedropper');

    await tapCanvas(INSIDE_SQUARE);

    expect(getRadio('Custom color #123456')).toBeChecked();
});

test('a color from a palette joins the tray', async () => {
    await renderCanvas();
    await pressControl('More colors');

    await pressControl('Deep warm', 'radio');

    expect(screen.queryByText('Skin tones')).toBeNull();
    expect(getRadio('Deep warm')).toBeChecked();
});

test('choosing a color in the tray keeps the order of the tray', async () => {
    await renderCanvas();

    await pressControl('Yellow', 'radio');

    const [firstSwatch] = within(screen.getByLabelText('Colors')).getAllByRole('radio');
    expect(firstSwatch).toHaveAccessibleName('Raspberry');
});

test('a screen reader can mix a custom color', async () => {
    await renderCanvas();
    await pressControl('More colors');
    await pressControl('Mix', 'radio');

    fireEvent(screen.getByLabelText('Shade'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    await pressControl('Use color');

    expect(getRadio('Custom color #C9105A')).toBeChecked();
});

test('choosing a color while erasing returns to the last coloring tool', async () => {
    await renderCanvas();
    await pressControl('Crayon', 'radio');
    await pressControl('Eraser', 'radio');

    await pressControl('Orange', 'radio');

    expect(getRadio('Crayon')).toBeChecked();
});

test('a lower opacity lightens the stroke', async () => {
    const services = await renderCanvas();
    await pressControl('Pen', 'radio');
    await pressControl('More options');
    const decrement = { nativeEvent: { actionName: 'decrement' } };

    await act(async () => fireEvent(screen.getByLabelText('Pen opacity'), 'accessibilityAction', decrement));
    await tapCanvas(INSIDE_SQUARE);

    await leaveCanvas();
    expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([[228, 19, 102, 242]]);
});

test('the Radial style puts a highlight where Fill is tapped', async () => {
    const services = await renderCanvas();
    await pressControl('Fill', 'radio');

    await pressControl('Radial', 'radio');
    await tapCanvas(INSIDE_SQUARE);

    await leaveCanvas();
    expect(await readSavedPixels(services, INSIDE_SQUARE)).toEqual([[251, 140, 162, 255]]);
});
