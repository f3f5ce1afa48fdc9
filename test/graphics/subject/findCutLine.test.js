import { findCutLine } from '../../../src/graphics/subject/findCutLine';
import { traceMask } from '../../../src/graphics/subject/traceSilhouette';

const SIZE = 100;
const RECT = { x: 0, y: 0, width: SIZE, height: SIZE };

/** The subject is a disc from y = 10 to 90, whose edge falls by `slope` gray levels per pixel. */
function findDiscCutLine(slope, options) {
    const getDepth = (index) => 40 - Math.hypot((index % SIZE) - 49.5, Math.floor(index / SIZE) - 49.5);
    const data = Uint8ClampedArray.from({ length: SIZE * SIZE }, (_, index) => 120 + slope * getDepth(index));
    const maskMap = { width: SIZE, height: SIZE, data };
    return findCutLine(traceMask(maskMap, RECT), maskMap, RECT, options);
}

test('cuts a body with a soft lower edge where it is still wide', () => {
    // The disc's lowest third is up to 74.6 wide, and 80% of that is its width at y = 76.6.
    expect(findDiscCutLine(10)).toBeCloseTo(76.6, 0);
});

test('cuts a truncated body although its underside is crisp', () => {
    expect(findDiscCutLine(80, { isTruncated: true })).toBeCloseTo(76.6, 0);
});

test('leaves a crisp underside whole', () => {
    expect(findDiscCutLine(80)).toBeNull();
});
