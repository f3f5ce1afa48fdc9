import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { isPartOfScene } from '../../../src/graphics/subject/isDistinctSubject';

const SUBJECT = { silhouette: [createEllipse({ x: 500, y: 500 }, 300, 200)], faces: [], pets: [] };

test.each([
    [0.9, true],
    [0.1, false],
])('tells whether a subject that is a landscape with probability %s needs its surroundings', (landscape, expected) => {
    expect(isPartOfScene({ ...SUBJECT, classes: { landscape } }, { width: 1000, height: 1000 })).toBe(expected);
});
