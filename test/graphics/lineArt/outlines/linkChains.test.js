import { linkChains } from '../../../../src/graphics/lineArt/outlines/linkChains';

const STRIDE = 10;
const linkCorners = (...chains) =>
    linkChains(
        chains.map((corners) => ({ corners })),
        STRIDE,
    );

test('joins two arcs that point at each other', () => {
    expect(linkCorners([0, 1, 2], [22, 12, 2])).toEqual([[0, 1, 2, 12, 22]]);
});

test('continues straight through a junction and leaves the branch apart', () => {
    expect(linkCorners([0, 1, 2], [2, 12, 22], [2, 3, 4])).toEqual([
        [0, 1, 2, 3, 4],
        [2, 12, 22],
    ]);
});

test('closes a loop', () => {
    expect(linkCorners([0, 1, 11], [11, 10, 0])).toEqual([[0, 1, 11, 10, 0]]);
});
