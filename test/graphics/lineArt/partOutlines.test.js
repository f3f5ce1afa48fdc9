import { resampleCurve } from '../../../src/graphics/drawing/curves';
import { separateHeads } from '../../../src/graphics/lineArt/bodies/separateHeads';
import { excludePartEdges, tracePartOutlines } from '../../../src/graphics/lineArt/bodies/tracePartOutlines';
import { drawPhoto, renderer, RIGHT_HALF } from '../../support/lineArtSteps';

const readMap = (...shapes) => renderer.readPixelMap(drawPhoto(...shapes));
const createVerticalLine = (x) =>
    resampleCurve(
        [20, 160].map((y) => ({ x, y })),
        3,
    );

/** The right half is bare skin, so its edge is at x = 120. */
function createResults(blur) {
    return {
        size: { width: 240, height: 180 },
        anatomy: {},
        portraits: [{}],
        isOnPet: () => false,
        edges: [],
        maskMap: readMap('white'),
        partMap: readMap('black', [{ path: RIGHT_HALF, color: 'blue', blur }]),
    };
}

test('outlines bare skin', () => {
    const outlines = tracePartOutlines(createResults(0));

    expect(outlines.map(({ part, line }) => [part, Math.round(line[line.length >> 1].x)])).toEqual([['body', 120]]);
});

test('does not outline a blotch whose edge is hazy', () => {
    expect(tracePartOutlines(createResults(12))).toEqual([]);
});

test("drops the traced line that repeats a part's edge", () => {
    const results = createResults(0);
    const outlines = [123, 60].map(createVerticalLine);

    expect(excludePartEdges({ ...results, outlines, partOutlines: tracePartOutlines(results) })).toEqual([outlines[1]]);
});

test.each([
    [700, 1],
    [1500, 0],
])('parts the hair of heads that are %i apart with %i lines', (distance, lineCount) => {
    const portraits = [0, 1].map((index) => ({
        space: { origin: { x: 500 + index * distance, y: 900 + index }, scale: 6 },
    }));

    expect(separateHeads({ ...createResults(0), portraits, partMap: readMap('red') })).toHaveLength(lineCount);
});
