import * as skia from '@shopify/react-native-skia';
import * as fc from 'fast-check';
import { createMemorySwapFiles } from '../../../dev/memorySwapFiles';
import { createColorLayer } from '../../../src/graphics/painting/colorLayer';
import { createHistory } from '../../../src/graphics/painting/history';
import { createTileStore } from '../../../src/graphics/painting/tileStore';

const BOUNDS = { x: 0, y: 0, width: 5, height: 5 };
const LAYER_BYTE_COUNT = 100;

/** Each step adds `amount` to the red level of the whole layer, so that it depends on every step before it. */
function createCountingHistory(stepCount, swapFile = createMemorySwapFiles().open()) {
    const tileStore = createTileStore(skia, { swapFile, byteBudget: 8 * LAYER_BYTE_COUNT });
    const colorLayer = createColorLayer(skia, BOUNDS, tileStore);
    const history = createHistory(colorLayer, tileStore);
    const [cell] = colorLayer.findCells(BOUNDS);
    function addRed(amount) {
        colorLayer.prepareCell(cell);
        colorLayer.canvas.drawColor(skia.Skia.Color(`rgb(${amount}, 0, 0)`), skia.BlendMode.Plus);
        colorLayer.updateTile(cell);
        history.addStep();
    }
    Array.from({ length: stepCount }).forEach(() => addRed(1));
    return { tileStore, colorLayer, history, addRed, getRed: () => colorLayer.readPixel(BOUNDS)[0] };
}

function undoAll(history) {
    while (history.canUndo()) {
        history.undo();
    }
}

test.each([50, 51, 75])('undoes exactly the last 50 of %i steps', (stepCount) => {
    const { history, getRed } = createCountingHistory(stepCount);

    undoAll(history);

    expect(getRed()).toBe(stepCount - 50);
});

test('shows the right step after any sequence of undo, redo and drawing beyond the byte budget', () => {
    const movesArbitrary = fc.array(fc.constantFrom('undo', 'undo', 'undo', 'redo', 'draw'), {
        minLength: 20,
        maxLength: 45,
    });

    const property = fc.property(movesArbitrary, (moves) => {
        const { history, addRed, getRed } = createCountingHistory(65);
        let expectedRed = 65;
        for (const move of moves) {
            if (move === 'undo') {
                history.undo();
            } else if (move === 'redo' && history.canRedo()) {
                history.redo();
            } else {
                addRed(1);
            }
            expectedRed += move === 'undo' ? -1 : 1;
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

test('a new step never takes the id of a discarded one', () => {
    const { history, addRed } = createCountingHistory(3);
    history.undo();

    addRed(100);

    expect(history.getStepId()).toBe(4);
});

test('stays within the byte budget when every step changes every tile', () => {
    const { tileStore } = createCountingHistory(59);

    expect(tileStore.getByteCounts().memory).toBe(800);
});

test('undoing everything needs only the shown layer beyond the budget', () => {
    const { tileStore, history } = createCountingHistory(59);

    undoAll(history);

    expect(tileStore.getByteCounts().memory).toBe(900);
});

test('the swap file stops growing once the history is full', () => {
    const [shortByteCount, longByteCount] = [60, 200].map(
        (stepCount) => createCountingHistory(stepCount).tileStore.getByteCounts().file,
    );

    expect(longByteCount).toBe(shortByteCount);
});

test('when the swap file cannot be written, the latest steps that fit in memory can be undone', () => {
    const fullFile = {
        write() {
            throw new Error('No space left on device');
        },
    };
    const { history, getRed } = createCountingHistory(30, fullFile);

    undoAll(history);

    expect(getRed()).toBe(23);
});

test('releases every tile when disposed of', () => {
    const { tileStore, colorLayer, history } = createCountingHistory(65);
    history.undo();

    history.dispose();
    colorLayer.dispose();

    expect(tileStore.getByteCounts().memory).toBe(0);
});
