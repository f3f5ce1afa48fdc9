import * as fc from 'fast-check';
import {
    appendRun,
    containsPixel,
    dilateRunSet,
    erodeRow,
    subtractRunSet,
    uniteRunSets,
} from '../../../src/graphics/painting/runSet';
import { splitComponents } from '../../../src/graphics/painting/splitComponents';

const GRID_SIZE = 8;
const OFFSETS = [-1, 0, 1];
// Includes a border of one pixel around the grid.
const COORDINATES = Array.from({ length: GRID_SIZE + 2 }, (_, index) => index - 1);
const PIXELS = COORDINATES.flatMap((y) => COORDINATES.map((x) => ({ x, y })));

const createListArbitrary = (item) => fc.array(item, { minLength: GRID_SIZE, maxLength: GRID_SIZE });
const runSetArbitrary = createListArbitrary(createListArbitrary(fc.constantFrom(true, true, false))).map((grid) => ({
    top: 0,
    rows: grid.map((flags) => {
        const row = [];
        flags.forEach((isSet, x) => isSet && appendRun(row, x, x + 1));
        return row;
    }),
}));

const listPixels = (runSet) => PIXELS.filter((pixel) => containsPixel(runSet, pixel));
const listNeighborhood = ({ x, y }) => OFFSETS.flatMap((dy) => OFFSETS.map((dx) => ({ x: x + dx, y: y + dy })));

function checkProperty(assertion) {
    fc.assert(fc.property(runSetArbitrary, runSetArbitrary, assertion), { seed: 1, numRuns: 40 });
}

test('unites to the pixels of either set', () => {
    checkProperty((first, second) => {
        const expected = PIXELS.filter((pixel) => containsPixel(first, pixel) || containsPixel(second, pixel));

        expect(listPixels(uniteRunSets([first, second]))).toEqual(expected);
    });
});

test('subtracts to the pixels of the first set only', () => {
    checkProperty((first, second) => {
        const expected = listPixels(first).filter((pixel) => !containsPixel(second, pixel));

        expect(listPixels(subtractRunSet(first, second))).toEqual(expected);
    });
});

test('dilates to the pixels with any neighbor in the set', () => {
    checkProperty((runSet) => {
        const expected = PIXELS.filter((pixel) =>
            listNeighborhood(pixel).some((other) => containsPixel(runSet, other)),
        );

        expect(listPixels(dilateRunSet(runSet, 1))).toEqual(expected);
    });
});

test('erodes to the pixels with every neighbor in the set', () => {
    checkProperty((runSet) => {
        const expected = PIXELS.filter((pixel) =>
            listNeighborhood(pixel).every((other) => containsPixel(runSet, other)),
        );

        const rows = runSet.rows.map((_, y) => erodeRow(runSet, y, 1));

        expect(listPixels({ top: 0, rows })).toEqual(expected);
    });
});

test('assigns each pixel to exactly one component', () => {
    checkProperty((runSet) => {
        const pixels = splitComponents(runSet).flatMap(listPixels);

        expect(pixels.sort((first, second) => first.y - second.y || first.x - second.x)).toEqual(listPixels(runSet));
    });
});

test('joins the two arms of a U into one component', () => {
    const runSet = {
        top: 0,
        rows: [
            [0, 1, 4, 5],
            [0, 5],
        ],
    };

    expect(splitComponents(runSet)).toEqual([runSet]);
});

test('separates pixels that touch only at a corner', () => {
    const runSet = {
        top: 0,
        rows: [
            [0, 1],
            [1, 2],
        ],
    };

    expect(splitComponents(runSet)).toHaveLength(2);
});
