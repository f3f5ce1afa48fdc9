const MAX_LEVELS = { INT8: 127, INT16: 32767 };
const ARRAY_TYPES = { INT8: Int8Array, INT16: Int16Array };

/** Returns `values` as integers up to `maxLevel`, with one scale for each result of `getGroup(index)`. */
export function quantizeValues(values, getGroup, maxLevel) {
    const scales = [];
    values.forEach((value, index) => {
        scales[getGroup(index)] = Math.max(scales[getGroup(index)] ?? 0, Math.fround(Math.abs(value) / maxLevel));
    });
    return { scales, levels: values.map((value, index) => Math.round(value / scales[getGroup(index)])) };
}

/**
 * Stores float weights as integers of `type`, which ONNX Runtime turns back into floats on load. Bytes get one scale
 * for each index of the first axis.
 */
export function addCompactWeights(graph, { values, shape }, type) {
    const scaleShape = shape.map((size, axis) => (axis === 0 && type === 'INT8' ? size : 1));
    const groupSize = values.length / scaleShape[0];
    const { levels, scales } = quantizeValues(values, (index) => Math.floor(index / groupSize), MAX_LEVELS[type]);
    const tensor = graph.addTensor({ type, shape, bytes: Buffer.from(ARRAY_TYPES[type].from(levels).buffer) });
    return graph.addNode('Mul', [graph.addCast(tensor, 'FLOAT'), graph.addFloats(scales, scaleShape)]);
}
