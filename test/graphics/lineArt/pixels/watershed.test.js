import { findBasins } from '../../../../src/graphics/lineArt/pixels/watershed';
import { drawPhoto, formatDisc, renderer } from '../../../support/lineArtSteps';

const SIZE = { width: 32, height: 16 };

/** Returns the lowest pixel of the basin of pixel `x`, `y` in a relief with pits at 8, 8 and 24, 8. */
function findLowestPixel(x, y) {
    const pits = [8.5, 24.5].map((pitX) => ({ path: formatDisc(pitX, 8.5, 4), color: 'black', blur: 4 }));
    const { width, data } = findBasins(renderer, drawPhoto('white', pits, SIZE));
    const offset = 4 * (y * width + x);
    return [x + data[offset] - 128, y + data[offset + 1] - 128];
}

test('points a pixel left of the ridge to the left pit', () => {
    expect(findLowestPixel(14, 4)).toEqual([8, 8]);
});

test('points a pixel right of the ridge to the right pit', () => {
    expect(findLowestPixel(18, 12)).toEqual([24, 8]);
});
