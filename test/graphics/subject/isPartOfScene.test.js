import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { BREEDS } from '../../../src/graphics/subject/classes/breeds';
import { isPartOfScene } from '../../../src/graphics/subject/isDistinctSubject';

const PHOTO_SIZE = { width: 1000, height: 1000 };
const SUBJECT = { silhouette: [createEllipse({ x: 500, y: 500 }, 300, 200)], faces: [], pets: [], animals: [] };

test.each([
    [0.9, true],
    [0.1, false],
])('tells whether a subject that is a landscape with probability %s needs its surroundings', (landscape, expected) => {
    expect(isPartOfScene({ ...SUBJECT, classes: { landscape } }, PHOTO_SIZE)).toBe(expected);
});

test('separates a cow from the landscape around it', () => {
    const subject = { ...SUBJECT, animals: [{ kind: 'hoofed', breed: BREEDS.cow }], classes: { landscape: 0.9 } };

    expect(isPartOfScene(subject, PHOTO_SIZE)).toBe(false);
});
