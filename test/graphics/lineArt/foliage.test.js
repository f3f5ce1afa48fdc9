import { getBounds } from '../../../src/graphics/drawing/curves';
import { isLeafy, scallopLine } from '../../../src/graphics/lineArt/outlines/foliage';
import { createRange } from '../../../src/utilities/math/series';
import { createLine, SIZE } from './lineSteps';

// Pixels of the plane map.
const GREEN = [100, 110, 160, 255];
const BLUE = [200, 120, 90, 255];
const GRAINY_TEXTURE = [128, 128, 255, 255];
const RAGGED_LINE = createLine(...createRange(0, 12).map((index) => [20 + 13 * index, 98 + 4 * (index % 2)]));

/** The results of a grainy photo, which is sky above y = 100 and has `groundColor` below. */
function createResults(groundColor) {
    return {
        size: SIZE,
        planeMap: { width: 1, height: 2, data: [...BLUE, ...groundColor] },
        textureMap: { width: 50, height: 50, data: new Array(2500).fill(GRAINY_TEXTURE).flat() },
    };
}

test.each([
    ['rightward', RAGGED_LINE],
    ['leftward', [...RAGGED_LINE].reverse()],
])('the %s edge of a hedge gets scallops that bulge into the sky', (_, line) => {
    const { top, bottom } = getBounds(scallopLine(createResults(GREEN), line));

    expect(top).toBeLessThan(95);
    expect(bottom).toBeLessThan(102);
});

test('the ragged edge of a hedge is leafy', () => {
    expect(isLeafy(createResults(GREEN), RAGGED_LINE)).toBe(true);
});

test('the edge of something that is not green gets no scallops', () => {
    expect(isLeafy(createResults(BLUE), RAGGED_LINE)).toBe(false);
});

test('a straight edge beside a hedge gets no scallops', () => {
    const edge = createLine([20, 100], [180, 100]).map((point) => ({ ...point, precision: 1 }));

    expect(isLeafy(createResults(GREEN), edge)).toBe(false);
});
