import { getBounds } from '../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { createLineLayout } from '../../../src/graphics/lineArt/layout/lineLayout';
import { placeOutlines } from '../../../src/graphics/lineArt/outlines/placeOutlines';
import { createLine, getEnds, SIZE } from './lineSteps';

const PLAIN_MAP = { width: 1, height: 1, data: [60, 128, 128, 255] };
const BLOB = createLine([60, 70], [95, 85], [130, 65], [140, 100], [100, 105], [70, 125], [62, 76]);

/** Returns the strokes for `outlines` inside a square silhouette from 10 to 190. */
function placeInSquare(outlines, changes = {}) {
    const layout = createLineLayout({ size: SIZE, isInMask: () => true, isCleared: () => false });
    layout.addLine(createLine([10, 10], [190, 10], [190, 190], [10, 190], [10, 10]));
    const results = {
        picture: { hasBackground: false },
        size: SIZE,
        subjectKind: 'angularObject',
        outlines,
        hair: { containsPoint: () => false },
        isOnSubject: () => true,
        boundaryMap: PLAIN_MAP,
        ...changes,
    };
    return placeOutlines(layout, results, { scoreFactor: 1, spacingFactor: 1 });
}

test('continues a line straight to the silhouette at both ends', () => {
    const [{ line }] = placeInSquare([createLine([30, 101], [160, 101])]);

    expect(getEnds(line)).toEqual([
        [10, 101],
        [190, 101],
    ]);
});

test('joins two ends in the corner that they point at', () => {
    const strokes = placeInSquare([createLine([15, 100], [88, 100]), createLine([100, 15], [100, 88])]);

    expect(strokes).toHaveLength(1);
    expect(strokes[0].line).toContainEqual({ x: expect.closeTo(100, 0), y: expect.closeTo(100, 0), salience: 2 });
});

test('closes the tip of a stick instead of extending its sides', () => {
    const strokes = placeInSquare([createLine([90, 15], [90, 140]), createLine([110, 15], [110, 140])]);

    expect(strokes).toHaveLength(1);
    expect(getBounds(strokes[0].line).bottom).toBeLessThan(155);
});

test('drops a line that leaves only a sliver beside the silhouette', () => {
    expect(placeInSquare([createLine([40, 16], [100, 18], [160, 16])])).toEqual([]);
});

test('drops a short line that dangles from the silhouette', () => {
    expect(placeInSquare([createLine([100, 14], [100, 40])])).toEqual([]);
});

test('drops the tiny loop around a glint', () => {
    expect(placeInSquare([createLine([100, 100], [112, 100], [112, 110], [100, 110], [100, 103])])).toEqual([]);
});

test('keeps an irregular patch of one color', () => {
    expect(placeInSquare([BLOB], { subjectKind: 'organic' })).toHaveLength(1);
});

test('keeps a small exact shape as it is', () => {
    const knob = createEllipse({ x: 100, y: 100 }, 8, 8, 16).map((point) => ({ ...point, salience: 1, isExact: true }));

    const [{ line }] = placeInSquare([[...knob, knob[0]]]);

    expect(new Set(line)).toEqual(new Set(knob));
});

test('keeps a simple line that fades into a body', () => {
    expect(placeInSquare([createLine([100, 14], [100, 90])], { subjectKind: 'organic' })).toHaveLength(1);
});

test('drops a jagged line that fades into a body', () => {
    const line = createLine([100, 14], [100, 30], [115, 45], [100, 60], [115, 75], [115, 90]);

    expect(placeInSquare([line], { subjectKind: 'organic' })).toEqual([]);
});
