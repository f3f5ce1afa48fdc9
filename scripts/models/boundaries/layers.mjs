import { addCompactWeights, quantizeValues } from '../quantizeWeights.mjs';
import { readOnnxWeights } from './readOnnxWeights.mjs';

/** A matrix gets 7 bits, because processors without VNNI add two products of bytes within 16 bits. */
const MAX_MATRIX_LEVEL = 63;

function memoizeByName(addValues) {
    const valuesByName = {};
    return (name, ...options) => (valuesByName[name] ??= addValues(name, ...options));
}

/**
 * Returns functions that add the layers of the ONNX file `modelBytes` to `graph`, free of that file's fixed sizes. A
 * `path` is the prefix of a layer's nodes in the file. A layer that is added twice stores its weights once.
 */
export function createLayers(graph, modelBytes) {
    const { addNode, addFloats, addIntegers, addTensor } = graph;
    const getWeights = readOnnxWeights(modelBytes);
    const addVectors = memoizeByName((nodeName) => getWeights(nodeName).map(({ values }) => addFloats(values)));
    const addWeights = memoizeByName((nodeName) =>
        getWeights(nodeName).map((weights) => addCompactWeights(graph, weights, 'INT16')),
    );
    const addMatrix = memoizeByName((nodeName, arrangeMatrix) => {
        const { values, shape } = arrangeMatrix(getWeights(nodeName)[0]);
        const { levels, scales } = quantizeValues(values, (index) => index % shape[1], MAX_MATRIX_LEVEL);
        return [
            addTensor({ type: 'INT8', shape, bytes: Buffer.from(Int8Array.from(levels).buffer) }),
            addFloats(scales),
        ];
    });

    /** Multiplies in bytes, which takes less than half the time. */
    const addProduct = (value, nodeName, bias, arrangeMatrix = (matrix) => matrix) =>
        graph.addRuntimeNode('DynamicQuantizeMatMul', [value, ...addMatrix(nodeName, arrangeMatrix), '', bias]);

    return {
        ...{ getWeights, addWeights, addVectors, addProduct },
        addSum: (first, second) => addNode('Add', [first, second]),
        addGelu: (value) => addNode('Gelu', [value]),
        /** In `shape`, 0 keeps a dimension and -1 takes the rest. */
        addReshape: (value, shape) => addNode('Reshape', [value, addIntegers(shape)]),
        addTranspose: (value, perm) => addNode('Transpose', [value], { perm }),
        addLinear: (value, path) => addProduct(value, `${path}/MatMul`, ...addVectors(`${path}/Add`)),
        /** Normalizes the last dimension. */
        addNorm: (value, path) =>
            addNode('LayerNormalization', [value, ...addVectors(`${path}/Mul`), ...addVectors(`${path}/Add_1`)]),

        addConvolution(value, path, stride = 1) {
            const [outputCount, inputCount, kernelSize] = getWeights(`${path}/Conv`)[0].shape;
            return addNode('Conv', [value, ...addWeights(`${path}/Conv`)], {
                group: inputCount === 1 ? outputCount : 1,
                pads: new Array(4).fill((kernelSize - 1) / 2),
                strides: [stride, stride],
            });
        },
    };
}
