/** Returns operators on channels-first images. Their operands are values of `graph`, or numbers. */
export function createImageOperators({ addNode, addFloats, addIntegers }) {
    const toValue = (operand) => (typeof operand === 'number' ? addFloats([operand], []) : operand);
    const createOperator =
        (opType) =>
        (...operands) =>
            addNode(opType, operands.map(toValue));
    const [add, subtract, multiply, divide] = ['Add', 'Sub', 'Mul', 'Div'].map(createOperator);
    const [max, clip, sqrt] = ['Max', 'Clip', 'Sqrt'].map(createOperator);

    const sliceAxis = (image, axis, start, end) =>
        addNode('Slice', [image, ...[start, end, axis].map((value) => addIntegers([value]))]);
    const padAxis = (image, axis, widths, mode) =>
        addNode('Pad', [image, addIntegers(widths), '', addIntegers([axis])], { mode });

    return {
        ...{ add, subtract, multiply, divide, max, clip, sqrt },
        square: (image) => multiply(image, image),
        /** The change to the next pixel along `axis`, which is 0 at the last one. */
        diffForward: (image, axis) =>
            subtract(sliceAxis(padAxis(image, axis, [0, 1], 'edge'), axis, 1, Number.MAX_SAFE_INTEGER), image),
        /** The change from the previous pixel along `axis`, which counts as 0 before the first one. */
        diffBackward: (image, axis) =>
            subtract(image, sliceAxis(padAxis(image, axis, [1, 0], 'constant'), axis, 0, -1)),
    };
}
