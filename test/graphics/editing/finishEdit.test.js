import * as fc from 'fast-check';
import { getBounds } from '../../../src/graphics/drawing/curves';
import { parseLineArt } from '../../../src/graphics/drawing/parseLineArt';
import { finishEdit } from '../../../src/graphics/editing/finishEdit';

// A vertical stroke at x = 100, and a filled bar from x = 300.
const DRAWING = parseLineArt({
    width: 1000,
    height: 1000,
    strokes: [{ path: 'M100 0V400', width: 8 }],
    fills: ['M300 0H310V400H300Z'],
});

function drawWithPen(pairs, viewScale = 1) {
    const gesture = { tool: 'pen', radius: 4, points: pairs.map(([x, y]) => ({ x, y })) };
    const { points } = finishEdit(gesture, { drawing: DRAWING, viewScale });
    return points.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
}

test('the ends of a pen stroke snap to a nearby stroke and fill', () => {
    expect(
        drawWithPen([
            [108, 50],
            [293, 50],
        ]),
    ).toEqual([
        { x: 100, y: 50 },
        { x: 300, y: 50 },
    ]);
});

test('the same ends do not snap on a zoomed page', () => {
    expect(
        drawWithPen(
            [
                [108, 50],
                [293, 50],
            ],
            4,
        ),
    ).toEqual([
        { x: 108, y: 50 },
        { x: 293, y: 50 },
    ]);
});

test('a loop that ends near its start is closed', () => {
    const points = drawWithPen([
        [600, 600],
        [700, 600],
        [700, 700],
        [600, 700],
        [600, 607],
    ]);

    expect(points.at(-1)).toEqual({ x: 600, y: 600 });
});

test('jitter is smoothed out', () => {
    const zigzag = Array.from({ length: 81 }, (_, index) => [500 + 2 * index, 600 + [0, 2, 0, -2][index % 4]]);

    expect(getBounds(drawWithPen(zigzag))).toEqual({ left: 500, top: 600, right: 660, bottom: 600 });
});

test('a dot beside a line stays where it was tapped', () => {
    expect(getBounds(drawWithPen([[106, 50]]))).toEqual({ left: 106, top: 50, right: 106, bottom: 50 });
});

test('any gesture gives finite points', () => {
    const coordinate = fc.constantFrom(100, 100.001, 105, 300);
    const gesture = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 });
    const isFinite = (pairs) => drawWithPen(pairs).every(({ x, y }) => Number.isFinite(x + y));

    fc.assert(fc.property(gesture, isFinite), { seed: 1 });
});
