import { uniteContours } from '../../../../../src/graphics/drawing/clipping';
import { containsPoint } from '../../../../../src/graphics/drawing/curves';
import { createEllipse, createShape, positionShape } from '../../../../../src/graphics/drawing/shapes';
import { readPosture } from '../../../../../src/graphics/lineArt/cartoons/pets/measuring/readPosture';
import { getCorners } from '../../../../../src/graphics/photo/rects';
import { TALL_BODY } from '../../pets/petSteps';

const LYING = [createEllipse({ x: 85, y: 78 }, 140, 58)];
// prettier-ignore
const SITTING = [createShape([[-40, 0], [40, 0], [140, 160], [140, 228], [-40, 228]])];
const STANDING = [
    createEllipse({ x: 105, y: 95 }, 150, 60),
    ...[0, 210].map((x) => getCorners({ x, y: 100, width: 35, height: 140 })),
];

function createBody(shapes, { pictureBottom = Infinity, ...pet } = {}) {
    const contours = uniteContours(shapes.map((shape) => [shape]));
    const edges = {
        isOnSubject: ({ x, y }) => containsPoint(contours, { x, y: Math.min(y, pictureBottom - 1) }),
        isInPicture: ({ y }) => y < pictureBottom,
    };
    return { pet, contours, edges };
}

test.each([
    ['lying', LYING],
    ['sitting', SITTING],
    ['upright', [TALL_BODY]],
    ['standing', STANDING],
])('recognizes the posture %s', (name, shapes) => {
    expect(readPosture(createBody(shapes)).posture).toBe(name);
});

test.each([
    ['running', 'a level dog with one leg down', STANDING.slice(0, 2)],
    ['trotting', 'an upright dog with one leg down', [createEllipse({ x: 0, y: 80 }, 60, 90), STANDING[1]]],
    ['sitting', 'a dog on its haunches', SITTING],
])('reads %s for %s in the distance', (expected, _, shapes) => {
    expect(readPosture(createBody(shapes, { isDistant: true })).posture).toBe(expected);
});

test.each([
    ['sleeping', { eyeEvidence: -1, isCat: true }],
    ['lying', { eyeEvidence: 2, isCat: true }],
    ['lying', { eyeEvidence: -1 }],
    ['lying', { eyeEvidence: -1, isDistant: true, isCat: true }],
])('reads %s for a flat body with %j', (expected, pet) => {
    expect(readPosture(createBody(LYING, pet)).posture).toBe(expected);
});

test.each([-1, 1])('finds the rump on side %i of the head', (side) => {
    const shapes = LYING.map((shape) => positionShape(shape, { x: 0, y: 0 }, side));

    expect(readPosture(createBody(shapes)).rumpSide).toBe(side);
});

test('seats a pet whose body the photo does not show', () => {
    expect(readPosture(createBody(LYING, { pictureBottom: 70 })).posture).toBe('sitting');
});
