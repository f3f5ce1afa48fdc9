// Positions are (row, column), in cells of the embedding.
const TRAINED_GRID_SIZE = 64;
/** The node that holds the code of each kind of point. A prompt without a box ends with `padding`. */
const LABEL_NODES = { padding: '/Mul_3', outside: '/Mul_4', inside: '/Mul_5', boxStart: '/Mul_6', boxEnd: '/Mul_7' };

export function addPositionCodes({ addNode, addFloats, addIntegers }, { addWeights }, positions) {
    const offsets = addNode('Sub', [positions, addFloats([TRAINED_GRID_SIZE / 2])]);
    const frequencies = addNode('Gather', [...addWeights('/MatMul'), addIntegers([1, 0])]);
    const phases = addNode('Mul', [
        addNode('MatMul', [offsets, frequencies]),
        addFloats([(4 * Math.PI) / TRAINED_GRID_SIZE]),
    ]);
    return addNode('Concat', [addNode('Sin', [phases]), addNode('Cos', [phases])], { axis: -1 });
}

/** Returns the centers of the cells of a grid of `shape`, row by row: [1, cell, 2]. */
export function addCellCenters({ addNode, addFloats, addIntegers, addCast }, shape) {
    const indexes = addNode('Transpose', [addNode('NonZero', [addNode('Expand', [addFloats([1]), shape])])]);
    return addNode('Add', [addNode('Unsqueeze', [addCast(indexes, 'FLOAT'), addIntegers([0])]), addFloats([0.5])]);
}

/**
 * Returns the decoder's output tokens, then one for each of `points`, whose kinds are `labels`: [1, token, channel].
 */
export function addPromptTokens(graph, layers, { points, labels }) {
    const { addNode, addFloats } = graph;
    const shape = [1, labels.length];
    const hasPosition = addFloats(
        labels.map((label) => Number(label !== 'padding')),
        [...shape, 1],
    );
    const labelCodes = addNode(
        'Concat',
        labels.flatMap((label) => layers.addWeights(LABEL_NODES[label])),
        { axis: 0 },
    );
    const pointTokens = addNode('Add', [
        addNode('Mul', [addPositionCodes(graph, layers, points), hasPosition]),
        labelCodes,
    ]);
    return addNode('Concat', [...layers.addWeights('/Expand_1'), pointTokens], { axis: 1 });
}
