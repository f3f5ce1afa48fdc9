import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { createSquare } from '../../../src/graphics/photo/rects';
import { removeProps } from '../../../src/graphics/subject/removeProps';

const createDisc = (x, radius) => createEllipse({ x, y: 0 }, radius, radius);
const [PERSON, HOLE, OTHER_PART] = [createDisc(0, 100), createDisc(60, 10), createDisc(300, 80)];
const FACES = [{ bounds: createSquare({ x: 0, y: 0 }, 40) }];

test.each([
    ['drops a separate part beside a person', { faces: FACES, coats: [] }, [PERSON, HOLE]],
    [
        'keeps a separate part with hair or fur',
        { faces: FACES, coats: [createDisc(300, 20)] },
        [PERSON, HOLE, OTHER_PART],
    ],
    ['keeps every part of a still life', { faces: [], coats: [] }, [PERSON, HOLE, OTHER_PART]],
])('%s', (_, subject, expectedContours) => {
    expect(removeProps([PERSON, HOLE, OTHER_PART], subject)).toEqual(expectedContours);
});
