import { bridgeGaps } from '../../../../src/graphics/lineArt/details/bridgeGaps';

/** The contour of a horizontal stroke from 0, 0 to `length`, 0. */
function createStroke(length) {
    const innerXs = Array.from({ length: length / 10 - 1 }, (_, index) => 10 * (index + 1));
    const topPoints = innerXs.map((x) => ({ x, y: -2 }));
    const bottomPoints = innerXs.map((x) => ({ x: length - x, y: 2 }));
    return [{ x: 0, y: 0 }, ...topPoints, { x: length, y: 0 }, ...bottomPoints];
}

test('continues a stroke to the outline node straight ahead', () => {
    const outlineNodes = [-8, 0, 8].map((y) => ({ x: 140, y }));

    expect(bridgeGaps(createStroke(120), outlineNodes)).toEqual([
        [
            { x: 90, y: 0 },
            { x: 120, y: 0 },
            { x: 140, y: 0 },
        ],
    ]);
});

test.each([
    ['off to the side', 120, { x: 130, y: 15 }],
    ['too far away', 120, { x: 170, y: 0 }],
    ['ahead of a stroke as short as an eyebrow', 50, { x: 55, y: 0 }],
])('ignores a node %s', (_, strokeLength, node) => {
    expect(bridgeGaps(createStroke(strokeLength), [node])).toEqual([]);
});
