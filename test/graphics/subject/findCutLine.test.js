import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { findCutLine } from '../../../src/graphics/subject/findCutLine';

const SIZE = { width: 100, height: 100 };
/** The disc's lowest third is up to 74.6 wide, and 80% of that is its width at this y. */
const WIDE_Y = 76.6;

/** The subject is a disc from y = 10 to 90. Each map has one gray level throughout. */
function findDiscCutLine({ boundaryLevel, unionLevel }) {
    const createMap = (level) => ({ ...SIZE, data: new Uint8Array(4 * SIZE.width * SIZE.height).fill(level) });
    return findCutLine([createEllipse({ x: 50, y: 50 }, 40, 40, 100)], {
        boundaryMap: createMap(boundaryLevel),
        unionMap: createMap(unionLevel),
        rect: { x: 0, y: 0, ...SIZE },
    });
}

test('cuts a body with a faint lower boundary where it is still wide', () => {
    expect(findDiscCutLine({ boundaryLevel: 30, unionLevel: 0 })).toBeCloseTo(WIDE_Y, 0);
});

test('cuts a body that a mask continues below its clear boundary', () => {
    expect(findDiscCutLine({ boundaryLevel: 150, unionLevel: 255 })).toBeCloseTo(WIDE_Y, 0);
});

test('leaves a body with a clear boundary whole', () => {
    expect(findDiscCutLine({ boundaryLevel: 150, unionLevel: 0 })).toBeNull();
});
