import { getCorners } from '../../../../src/graphics/photo/rects';
import { canBePetPortrait, endsLevel } from '../../../../src/graphics/subject/pets/isPetPortrait';

const RECT = { x: 0, y: 0, width: 1000, height: 1000 };

/** The eyes are 200 apart. */
function createSubject({ eyeY = 450, noseX = 500, bottom = 1000, cutLine = null, coat = 'short' } = {}) {
    const pet = {
        eyes: [400, 600].map((x) => ({ x, y: eyeY })),
        nose: { x: noseX, y: eyeY + 150 },
        size: 200,
        breed: { coat },
    };
    return { pets: [pet], faces: [], cutLine, silhouette: [getCorners({ x: 200, y: 0, width: 600, height: bottom })] };
}

test.each([
    ['a sharp head and chest', {}, 1000, true],
    ['a blurred head and chest', {}, 400, false],
    ['a turned head', { noseX: 620 }, 1000, false],
    ['a head whose chin lies below the photo', { eyeY: 827 }, 1000, false],
    ['a pet whose legs show', { eyeY: 100 }, 1000, false],
])('tells whether %s can be a portrait', (_, options, pixelWidth, expected) => {
    expect(canBePetPortrait(createSubject(options), [{ rect: RECT, image: { width: () => pixelWidth } }])).toBe(
        expected,
    );
});

test.each([
    ['at the bottom of the photo', {}, true],
    ['above the bottom of the photo', { bottom: 900 }, false],
    ['in grass', { bottom: 900, cutLine: 880 }, true],
    ['in grass with long fur', { bottom: 900, cutLine: 880, coat: 'long' }, false],
])('tells whether a pet that ends %s ends level', (_, options, expected) => {
    expect(endsLevel(createSubject(options), RECT)).toBe(expected);
});
