import { getCenter, isInsideRect } from '../../../src/graphics/photo/rects';
import { findNeighborHeads } from '../../../src/graphics/subject/findHiddenHead';
import { PART_CHANNELS } from '../../../src/graphics/subject/segmentPeople';

const PHOTO_RECT = { x: 0, y: 0, width: 256, height: 256 };
const FACE = { bounds: { x: 60, y: 100, width: 50, height: 50 } };

/** Returns the parts of the skin of FACE, and of another head with the rects of its `hair` and its `face`. */
function createParts(otherHead) {
    const data = new Uint8Array(4 * 256 ** 2);
    for (const [partName, rect] of [['face', FACE.bounds], ...Object.entries(otherHead)]) {
        for (let pixel = 0; pixel < 256 ** 2; pixel += 1) {
            if (isInsideRect(rect, { x: pixel % 256, y: Math.floor(pixel / 256) })) {
                data[4 * pixel + PART_CHANNELS[partName]] = 255;
            }
        }
    }
    return { ...PHOTO_RECT, rect: PHOTO_RECT, data };
}

const findHeads = (otherHead) => findNeighborHeads(createParts(otherHead), [FACE], PHOTO_RECT);

test('finds a head that touches a known face', () => {
    const [head] = findHeads({
        face: { x: 110, y: 100, width: 60, height: 50 },
        hair: { x: 120, y: 70, width: 60, height: 30 },
    });

    expect(getCenter(head.bounds)).toEqual({ x: expect.closeTo(148, -1), y: expect.closeTo(125, -1) });
});

test.each([
    ['long hair', { hair: { x: 110, y: 90, width: 50, height: 150 } }],
    ['a chin that the photo cuts off', { face: { x: 130, y: 0, width: 70, height: 50 } }],
])('does not take %s for a head', (_, otherHead) => {
    expect(findHeads(otherHead)).toEqual([]);
});
