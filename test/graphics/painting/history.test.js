import * as skia from '@shopify/react-native-skia';
import * as fc from 'fast-check';
import { createColorLayer } from '../../../src/graphics/painting/colorLayer';
import { createHistory } from '../../../src/graphics/painting/history';

const BOUNDS = { x: 0, y: 0, width: 5, height: 5 };
const LAYER_BYTE_COUNT = 100;

/** Each step adds `amount` to the red level of the whole layer, so that it depends on every step before it. */
function createCountingHistory(stepCount) {
    const colorLayer = createColorLayer(skia, BOUNDS);
    const history = createHistory(colorLayer, 8 * LAYER_BYTE_COUNT);
    function addRed(amount) {
        const applyStep = () => {
            colorLayer.canvas.drawColor(skia.Skia.Color(`rgb(${amount}, 0, 0)`), skia.BlendMode.Plus);
            colorLayer.updateTile(colorLayer.findCells(BOUNDS)[0]);
        };
        applyStep();
        history.addStep(applyStep);
    }
    Array.from({ length: stepCount }).forEach(() => addRed(1));
    return { colorLayer, history, addRed, getRed: () => colorLayer.readPixel(BOUNDS)[0] };
}

test.each([50, 59, 60, 75])('undoes exactly the last 50 of %i steps', (stepCount) => {
    const { history, getRed } = createCountingHistory(stepCount);

    while (history.canUndo()) {
        history.undo();
    }

    expect(getRed()).toBe(stepCount - 50);
});

test('shows the right step after any sequence of undo and redo beyond the byte budget', () => {
    const movesArbitrary = fc.array(fc.constantFrom(-1, -1, 1), { minLength: 20, maxLength: 45 });

    const property = fc.property(movesArbitrary, (moves) => {
        const { history, getRed } = createCountingHistory(65);
        let expectedRed = 65;
        for (const move of moves) {
            if (move < 0) {
                history.undo();
            } else if (history.canRedo()) {
                history.redo();
            }
            expectedRed = Math.min(65, expectedRed + move);
            expect(getRed()).toBe(expectedRed);
        }
    });

    fc.assert(property, { seed: 1, numRuns: 10 });
});

test('a new step discards the steps that were undone', () => {
    const { history, addRed, getRed } = createCountingHistory(3);
    history.undo();
    history.undo();

    addRed(100);

    expect(history.canRedo()).toBe(false);
    expect(getRed()).toBe(101);
});

test('stays within the byte budget when every step changes every tile', () => {
    const { colorLayer } = createCountingHistory(59);

    expect(colorLayer.getTileByteCount()).toBe(800);
});

test('releases every tile when disposed of', () => {
    const { colorLayer, history } = createCountingHistory(65);
    history.undo();

    history.dispose();
    colorLayer.dispose();

    expect(colorLayer.getTileByteCount()).toBe(0);
});
