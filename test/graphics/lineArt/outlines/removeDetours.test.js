import { removeDetours } from '../../../../src/graphics/lineArt/outlines/removeDetours';

const createRun = (length, getNode) => Array.from({ length }, (_, index) => getNode(4 * index));

function createLineWithSpike() {
    return [
        ...createRun(10, (distance) => ({ x: distance, y: 0 })),
        ...createRun(6, (distance) => ({ x: 40, y: distance })),
        ...createRun(6, (distance) => ({ x: 43, y: 20 - distance })),
        ...createRun(10, (distance) => ({ x: 47 + distance, y: 0 })),
    ];
}

test('cuts off a narrow spike', () => {
    expect(Math.max(...removeDetours(createLineWithSpike()).map((node) => node.y))).toBe(0);
});

test('keeps a junction at the tip of a spike', () => {
    const nodes = createLineWithSpike();
    nodes[15].isJunction = true;

    expect(removeDetours(nodes)).toContain(nodes[15]);
});

test('keeps a right-angled corner', () => {
    const nodes = [...createRun(10, (x) => ({ x, y: 0 })), ...createRun(10, (y) => ({ x: 40, y }))];

    expect(removeDetours(nodes)).toEqual(nodes);
});
