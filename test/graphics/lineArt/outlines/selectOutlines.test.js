import * as fc from 'fast-check';
import { selectOutlines } from '../../../../src/graphics/lineArt/outlines/selectOutlines';

const SIZE = { width: 640, height: 480 };

function createRowMerge({ level, y, left = 0, length = 600 }) {
    const corners = Array.from({ length: length + 1 }, (_, index) => y * (SIZE.width + 1) + left + index);
    return { level, length, arcs: [{ corners }] };
}

const selectArcs = (merges, simplicity) => Object.values(selectOutlines(merges, SIZE, simplicity)).flat();

test('splits merges into major, minor and dropped by level', () => {
    const merges = [1, 0.13, 0.04].map((level, y) => createRowMerge({ level, y }));

    expect(selectOutlines(merges, SIZE, 0)).toEqual({ majorArcs: merges[0].arcs, minorArcs: merges[1].arcs });
});

test('drops a small figure that touches no other outline', () => {
    expect(selectArcs([createRowMerge({ level: 1, y: 9, length: 50 })], 0)).toEqual([]);
});

test('keeps short arcs that form a large figure together', () => {
    const merges = [0, 50].map((left) => createRowMerge({ level: 1, y: 9, left, length: 50 }));

    expect(selectArcs(merges, 0)).toHaveLength(2);
});

test('never adds an arc as simplicity rises', () => {
    const levelsArbitrary = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 5, maxLength: 30 });
    const property = fc.property(levelsArbitrary, fc.integer({ min: -4, max: 4 }), (levels, halfSteps) => {
        const merges = levels
            .sort((first, second) => second - first)
            .map((level, y) => createRowMerge({ level: level / 100, y }));

        const detailedArcs = selectArcs(merges, halfSteps / 2);

        expect(selectArcs(merges, halfSteps / 2 + 0.3).filter((arc) => !detailedArcs.includes(arc))).toEqual([]);
    });

    fc.assert(property, { seed: 11, numRuns: 40 });
});
