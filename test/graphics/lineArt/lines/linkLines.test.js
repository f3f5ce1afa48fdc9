import { getDistance } from '../../../../src/graphics/drawing/curves';
import { linkLines } from '../../../../src/graphics/lineArt/lines/linkLines';
import { createLine, getEnds, SIZE } from '../lineSteps';

const RULE = { size: SIZE, maxGap: 10, getCost: (first, second) => getDistance(first, second) / 10 };

test('joins two fragments whichever way they run', () => {
    const lines = linkLines([createLine([10, 50], [60, 50]), createLine([120, 50], [66, 50])], RULE);

    expect(lines.map(getEnds)).toEqual([
        [
            [10, 50],
            [120, 50],
        ],
    ]);
});

test('joins only the cheapest pair at a fork', () => {
    const fork = [createLine([10, 50], [60, 50]), createLine([62, 58], [62, 120]), createLine([63, 50], [120, 50])];

    expect(linkLines(fork, RULE).map(getEnds)).toEqual([
        [
            [10, 50],
            [120, 50],
        ],
        [
            [62, 58],
            [62, 120],
        ],
    ]);
});

test('closes a line that returns to its start', () => {
    const lines = linkLines([createLine([15, 10], [90, 10], [90, 90], [10, 15])], RULE);

    expect(lines.map(getEnds)).toEqual([
        [
            [15, 10],
            [15, 10],
        ],
    ]);
});
