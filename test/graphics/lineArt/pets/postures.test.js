import { uniteContours } from '../../../../src/graphics/drawing/clipping';
import { containsPoint } from '../../../../src/graphics/drawing/curves';
import { createEllipse, createShape, positionShape } from '../../../../src/graphics/drawing/shapes';
import { fitPosture } from '../../../../src/graphics/lineArt/pets/body/fitPosture';
import { getCorners } from '../../../../src/graphics/photo/rects';
import { DOG_BREED } from './breeds';
import { convertPet, countLinesInRow, POINTED_HEAD, TALL_BODY } from './petSteps';

const LYING = [createEllipse({ x: 85, y: 78 }, 140, 58)];
// prettier-ignore
const SITTING = [createShape([[-40, 0], [40, 0], [140, 160], [140, 228], [-40, 228]])];
const STANDING = [
    createEllipse({ x: 105, y: 95 }, 150, 60),
    ...[0, 210].map((x) => getCorners({ x, y: 100, width: 35, height: 140 })),
];

function createBody(shapes, pictureBottom = Infinity) {
    const contours = uniteContours(shapes.map((shape) => [shape]));
    const edges = {
        isOnSubject: ({ x, y }) => containsPoint(contours, { x, y: Math.min(y, pictureBottom - 1) }),
        isInPicture: ({ y }) => y < pictureBottom,
    };
    return { pet: { breed: DOG_BREED }, contours, edges, frontContours: [], otherHeads: [] };
}

test.each([
    ['lying', LYING],
    ['sittingSideways', SITTING],
    ['sittingUpright', [TALL_BODY]],
    ['standing', STANDING],
])('recognizes the posture %s', (name, shapes) => {
    expect(fitPosture(createBody(shapes)).posture.name).toBe(name);
});

test.each([-1, 1])('draws a body on side %i of its head, as in the photo', (side) => {
    const shapes = LYING.map((shape) => positionShape(shape, { x: 0, y: 0 }, side));

    expect(Math.sign(fitPosture(createBody(shapes)).frame.radiusX)).toBe(side);
});

test('draws a long body longer', () => {
    const { frame } = fitPosture(createBody(LYING.map((shape) => positionShape(shape, { x: 0, y: 0 }, 1.3))));

    expect(frame.radiusX).toBeGreaterThan(1.05 * frame.radiusY);
});

test('seats a pet whose body the photo does not show', () => {
    expect(fitPosture(createBody(LYING, 70)).posture.name).toMatch(/^sitting/);
});

describe('a sitting cat whose silhouette shows no legs', () => {
    let page;

    beforeAll(async () => {
        page = await convertPet({ isCat: true, contours: [POINTED_HEAD, TALL_BODY], canComplete: true });
    });

    test('has its forelegs told apart', () => {
        expect(countLinesInRow(page, 200, [-20, 20])).toBe(2);
    });

    test('has a tail', () => {
        expect(countLinesInRow(page, 150, [-160, -70]) + countLinesInRow(page, 150, [70, 160])).toBe(2);
    });

    test('keeps the fill of the background out of its body', () => {
        expect([0, page.getArea(180, 0)]).not.toContain(page.getArea(0, 130));
    });

    test('has a head that holds a fill', () => {
        expect([0, page.getArea(0, 130)]).not.toContain(page.getArea(30, 10));
    });
});
