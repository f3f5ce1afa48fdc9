import { getMeanSalience } from '../../../src/graphics/lineArt/lines/line';
import { weighLine } from '../../../src/graphics/lineArt/outlines/weighLine';
import { createGrayMap, createLine, SIZE } from './lineSteps';

const ZIGZAG = [
    [40, 90],
    [55, 110],
    [70, 90],
    [85, 110],
    [100, 90],
    [115, 110],
    [130, 90],
];
const SHORT_LINE = [
    [80, 100],
    [120, 100],
];
const LONG_LINE = [
    [20, 100],
    [180, 100],
];

/** Returns a map with `level` in a band along y = 100, and `groundLevel` elsewhere. */
const createBandMap = (level, groundLevel) => createGrayMap((_, y) => (Math.abs(y - 100) < 5 ? level : groundLevel));

/** Returns the mean salience that remains of a line through `corners` on a subject. */
function weighOnSubject(corners, changes = {}, precision = 0) {
    const line = createLine(...corners).map((point) => ({ ...point, precision }));
    const isOnLine = (x, y) => line.some((point) => Math.abs(point.x - x) < 2 && Math.abs(point.y - y) < 2);
    weighLine(line, {
        picture: { hasBackground: false, faces: [] },
        size: SIZE,
        subjectKind: 'organic',
        planeMap: createGrayMap(() => 220),
        boundaryMap: createGrayMap((x, y) => (isOnLine(x, y) ? 160 : 20)),
        ...changes,
    });
    return getMeanSalience(line);
}

test('mutes a meandering line along a narrow mark, such as lettering', () => {
    expect(weighOnSubject(ZIGZAG, { planeMap: createBandMap(30, 220) })).toBeLessThan(0.15);
});

test('keeps a meandering line between two materials', () => {
    const planeMap = createGrayMap((_, y) => (y < 100 ? 30 : 220));

    expect(weighOnSubject(ZIGZAG, { planeMap })).toBeGreaterThan(1);
});

test.each([
    ['mutes', 'its highlight', [230, 150, 135], true],
    ['keeps', 'a green stem', [230, 100, 180], false],
])('%s the blurred line between a red fruit and %s', (_verb, _name, otherColor, isMuted) => {
    const pixelCount = SIZE.width * SIZE.height;
    const getPixel = (_, index) => [...(index < pixelCount / 2 ? [120, 210, 150] : otherColor), 255];
    const planeMap = { ...SIZE, data: Array.from({ length: pixelCount }, getPixel).flat() };

    expect(weighOnSubject(LONG_LINE, { planeMap, subjectKind: 'roundObject' }) < 0.15).toBe(isMuted);
});

test('keeps a long straight line along a narrow mark, such as a strap', () => {
    expect(weighOnSubject(LONG_LINE, { planeMap: createBandMap(30, 220) })).toBeGreaterThan(1);
});

test('mutes a short line that does not rise above the boundaries around it', () => {
    expect(weighOnSubject(SHORT_LINE, { boundaryMap: createGrayMap(() => 160) }, 1)).toBeCloseTo(0);
});

test('keeps a long, precise seam that the model misses', () => {
    expect(weighOnSubject(LONG_LINE, { boundaryMap: createGrayMap(() => 20) }, 1)).toBeGreaterThan(1);
});
