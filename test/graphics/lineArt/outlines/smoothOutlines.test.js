import { selectOutlines } from '../../../../src/graphics/lineArt/outlines/selectOutlines';
import { smoothOutlines } from '../../../../src/graphics/lineArt/outlines/smoothOutlines';
import { checkRandomScenes } from '../../../support/randomScenes';

test('straightens the staircase of a slanted edge', () => {
    const edgeMap = { width: 99, height: 99, data: new Uint8Array(4 * 99 * 99).fill(255) };
    const corners = Array.from({ length: 30 }, (_, step) => [0, 1, 2].map((x) => 102 * step + x)).flat();

    const [line] = smoothOutlines({ majorArcs: [{ corners }], minorArcs: [] }, edgeMap).majorLines;

    const offsets = line.slice(3, -3).map(({ x, y }) => y - x / 2);
    expect(Math.max(...offsets) - Math.min(...offsets)).toBeLessThan(0.1);
});

test('ends every line on a line or on the edge of the picture', () => {
    checkRandomScenes(({ merges, edgeMap }) => {
        const lines = Object.values(smoothOutlines(selectOutlines(merges, edgeMap, 0), edgeMap)).flat();

        const nodes = lines.flat();
        const isInside = ({ x, y }) => x > 0 && y > 0 && x < edgeMap.width && y < edgeMap.height;
        const ends = lines.flatMap((line) => [line[0], line.at(-1)]);
        expect(ends).not.toEqual([]);
        expect(ends.filter((end) => isInside(end) && nodes.indexOf(end) === nodes.lastIndexOf(end))).toEqual([]);
    });
});
