import { INK_LEVEL } from '../../../../src/graphics/lineArt/details/traceShapes';
import { thresholdInk } from '../../../../src/graphics/lineArt/pixels/thresholdInk';
import { drawPhoto, readChannels, renderer, runStagesUntil } from '../../../support/lineArtSteps';

/** Returns the ink of a vertical line in the middle of the photo, just below the middle of the 2480x1860 page. */
function readLineInk(outlinePath) {
    const results = runStagesUntil(
        'inkRatings',
        drawPhoto('white', [{ path: 'M60 0v90', color: '#DDD', strokeWidth: 1.5 }]),
    );
    return readChannels(thresholdInk(renderer, results, outlinePath, 0), 60, 47).red;
}

test('keeps a line on a page with no outline', () => {
    expect(readLineInk('')).toBeGreaterThan(INK_LEVEL);
});

test('removes a line that runs beside an outline', () => {
    expect(readLineInk('M1280 0V1860')).toBeLessThan(INK_LEVEL);
});

test('keeps a line where it runs into an outline', () => {
    expect(readLineInk('M0 930H2480')).toBeGreaterThan(INK_LEVEL);
});
