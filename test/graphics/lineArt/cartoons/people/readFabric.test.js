import { readFabric } from '../../../../../src/graphics/lineArt/cartoons/people/measuring/readFabric';
import { createFaceSpace } from '../../../../../src/graphics/lineArt/featureKit/faceSpace';
import { createRange } from '../../../../../src/utilities/math/series';
import { drawPhoto, formatDisc, formatRect, renderer } from '../../../../support/lineArtSteps';

const SIZE = { width: 200, height: 200 };
/** Of a face above the photo, whose chest lies in the middle of it. */
const SPACE = createFaceSpace({ origin: { x: 100, y: -15 }, down: { x: 0, y: 1 }, scale: 1 });
const OFFSETS = createRange(0, 200, 11);
const DOTS = OFFSETS.flatMap((x) => OFFSETS.map((y) => formatDisc(x, y, 3)));

function readShirt(paths, isCloth = () => true) {
    const image = drawPhoto(
        '#D0D0D0',
        paths.map((path) => ({ path, color: '#404040' })),
        SIZE,
    );
    return readFabric({ head: { space: SPACE, skullX: 0 }, space: SPACE, isCloth }, { ...SIZE, image }, renderer);
}

test.each([
    ['plain', []],
    ['stripes', OFFSETS.map((y) => formatRect(0, y, 200, 4))],
    ['dots', DOTS],
    ['emblem', [80, 100, 120].flatMap((x) => [82, 100].map((y) => formatDisc(x, y, 5)))],
])('reads a shirt as %s', (expected, paths) => {
    expect(readShirt(paths)).toBe(expected);
});

test('does not take one hem for stripes', () => {
    expect(readShirt([formatRect(0, 96, 200, 6)])).toBe('plain');
});

test('returns null if hardly any cloth shows', () => {
    expect(readShirt(DOTS, ({ x, y }) => Math.abs(x) < 20 && y < 80)).toBeNull();
});
