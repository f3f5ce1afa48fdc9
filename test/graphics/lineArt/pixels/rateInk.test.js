import { INK_LEVEL } from '../../../../src/graphics/lineArt/details/traceShapes';
import { drawPhoto, formatDisc, formatRect, readChannels, runStagesUntil } from '../../../support/lineArtSteps';

// These fix the contrast stretch, so that each skin tone keeps its lightness.
const BLACK_AND_WHITE = [
    { path: formatRect(0, 0, 120, 4), color: 'black' },
    { path: formatRect(0, 86, 120, 4), color: 'white' },
];

function rateMiddle(background, shape) {
    const { inkRatings } = runStagesUntil('inkRatings', drawPhoto(background, [...BLACK_AND_WHITE, shape]));
    const { red, green, blue } = readChannels(inkRatings, 60, 45);
    return { line: red, saliency: green, spot: blue };
}

const CREASE = { path: 'M45 45h30', color: 'rgba(0, 0, 0, 0.3)', strokeWidth: 1.5 };

describe.each(['#F3D2BD', '#C68A5E', '#4A2E20'])('on skin of color %s', (skinColor) => {
    test('rates a crease as a line', () => {
        expect(rateMiddle(skinColor, CREASE).line).toBeGreaterThan(INK_LEVEL);
    });

    test('rates the middle of a pupil as a spot', () => {
        expect(rateMiddle(skinColor, { path: formatDisc(60, 45, 4), color: '#0A0A0A' }).spot).toBeGreaterThan(
            INK_LEVEL,
        );
    });
});

test('leaves the inside of a large dark area open to color', () => {
    const { line, spot } = rateMiddle('white', { path: formatDisc(60, 45, 35), color: 'black' });

    expect(Math.max(line, spot)).toBeLessThan(INK_LEVEL / 4);
});

test('finds a crease more salient on skin than on blue cloth of the same lightness', () => {
    expect(rateMiddle('#C68A5E', CREASE).saliency).toBeGreaterThan(1.2 * rateMiddle('#6E9CE6', CREASE).saliency);
});
