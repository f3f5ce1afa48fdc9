import { indexEdges, snapToEdges } from '../../../../src/graphics/lineArt/edges/snapToEdges';
import { createLine, getEnds, SIZE } from '../lineSteps';

const MODEL_LINE = createLine([20, 100], [180, 100]);

const snapToEdge = (points) =>
    snapToEdges(MODEL_LINE, indexEdges([{ arcs: [{ points }], precision: 1, score: 1 }], SIZE));

test('moves a line onto the edge beside it', () => {
    expect(getEnds(snapToEdge(createLine([0, 105], [198, 105])))).toEqual([
        [20, 105],
        [180, 105],
    ]);
});

test.each([
    ['is out of reach', createLine([0, 115], [198, 115])],
    ['crosses it', createLine([60, 20], [140, 180])],
])('leaves a line alone if the edge %s', (_, edge) => {
    const offsets = snapToEdge(edge).map(({ y }) => Math.abs(y - 100));

    expect(Math.max(...offsets)).toBeLessThanOrEqual(1);
});
