import { createEllipse, createShape } from '../../../src/graphics/drawing/shapes';
import { findCutLine } from '../../../src/graphics/subject/findCutLine';

const SIZE = { width: 100, height: 100 };
const BOUNDARY_LEVELS = { faint: 30, clear: 150 };
const DISC = createEllipse({ x: 50, y: 50 }, 40, 40, 100);
// prettier-ignore
const KEYPOINTS = createShape([[47, 18], [53, 18], [50, 21], [50, 25]]);

function findLine(contour, boundaryLevel, faces = [], hands = []) {
    const boundaryMap = { ...SIZE, data: new Uint8Array(4 * SIZE.width * SIZE.height).fill(boundaryLevel) };
    return findCutLine([contour], boundaryMap, { x: 0, y: 0, ...SIZE }, { faces, hands });
}

const createTriangle = (bottom) =>
    createShape([
        [50, 20],
        [90, bottom],
        [10, bottom],
    ]);

test('cuts a body with a faint lower boundary where it is still wide', () => {
    // The disc's lowest third is up to 76 wide, and 80% of that is its width just above y = 76.
    expect(findLine(DISC, BOUNDARY_LEVELS.faint)).toBeCloseTo(75.5, 0);
});

test('leaves a body with a clear boundary whole', () => {
    expect(findLine(DISC, BOUNDARY_LEVELS.clear)).toBeNull();
});

test('cuts a body along the table that hides its lower half', () => {
    expect(findLine(createTriangle(80), BOUNDARY_LEVELS.clear)).toBeCloseTo(79, 0);
});

test('cuts a body that barely reaches the lower edge', () => {
    expect(findLine(createEllipse({ x: 50, y: 60 }, 40, 40, 100), BOUNDARY_LEVELS.clear)).toBeCloseTo(92, -0.5);
});

test('leaves a body that is wide at the lower edge whole', () => {
    expect(findLine(createTriangle(100), BOUNDARY_LEVELS.faint)).toBeNull();
});

test.each([
    ['cuts a torso whose legs are hidden', 15, true],
    ['leaves a baby whole', 22, false],
    ['leaves a standing person whole', 10, false],
])('%s', (_, faceSize, isCut) => {
    const taperedBody = createShape([
        [50, 10],
        [75, 50],
        [50, 90],
        [25, 50],
    ]);

    const line = findLine(taperedBody, BOUNDARY_LEVELS.clear, [{ bounds: { height: faceSize }, keypoints: KEYPOINTS }]);

    expect(line !== null).toBe(isCut);
});

test('leaves a short child whole whose feet show', () => {
    // prettier-ignore
    const child = createShape([[35, 10], [65, 10], [65, 90], [55, 90], [50, 60], [45, 90], [35, 90]]);

    expect(findLine(child, BOUNDARY_LEVELS.clear, [{ bounds: { height: 15 }, keypoints: KEYPOINTS }])).toBeNull();
});

describe('a bust whose lower right is hidden', () => {
    // prettier-ignore
    const BUST = createShape([[20, 10], [80, 10], [80, 85], [55, 85], [55, 100], [20, 100]]);
    const FACES = [{ bounds: { y: 10, height: 20 }, keypoints: KEYPOINTS }];

    test('is cut above the hidden part', () => {
        expect(findLine(BUST, BOUNDARY_LEVELS.clear, FACES)).toBeCloseTo(80, -0.5);
    });

    test('keeps a hand beside the hidden part', () => {
        expect(findLine(BUST, BOUNDARY_LEVELS.clear, FACES, [{ bounds: { y: 80, height: 10 } }])).toBeNull();
    });
});
