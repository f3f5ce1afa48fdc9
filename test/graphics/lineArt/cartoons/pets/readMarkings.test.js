import { createShape } from '../../../../../src/graphics/drawing/shapes';
import { readMarkings } from '../../../../../src/graphics/lineArt/cartoons/pets/measuring/readMarkings';
import { createFaceSpace } from '../../../../../src/graphics/lineArt/featureKit/faceSpace';
import { BREEDS } from '../../../../../src/graphics/subject/classes/breeds';

const SPACE = createFaceSpace({ origin: { x: 0, y: 0 }, down: { x: 0, y: 1 }, scale: 1 });
// prettier-ignore
const FLANK_PATCH = createShape([[120, 20], [120, 120]]);

/** Reads a dark cat with a light patch on its flank, and the whiteness `bridgeLevel` between its eyes. */
function readCat(bridgeLevel) {
    const eyes = [-1, 1].map((side) => ({ x: 20 * side, y: 0, radiusX: 8 * side }));
    const body = {
        pet: { eyes, nose: { x: 0, y: 26 }, space: SPACE, turn: 0 },
        space: SPACE,
        edges: { isOnSubject: () => false },
        getWhiteness: ({ x }) => (Math.abs(x) < 8 ? bridgeLevel : 40),
        findPatches: () => [FLANK_PATCH],
    };
    return readMarkings(body, BREEDS.shorthair);
}

test('reads a blaze, socks and patches on a cat with white between its eyes', () => {
    expect(readCat(230)).toMatchObject({ face: 'blaze', hasSocks: true, pattern: 'patches' });
});

test('does not take a gleam on the muzzle for a blaze', () => {
    expect(readCat(170).face).toBe('plain');
});

test('does not take a light flank alone for patches', () => {
    expect(readCat(40).pattern).toBe('plain');
});
