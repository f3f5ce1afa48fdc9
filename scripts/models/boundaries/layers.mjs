import { readOnnxWeights } from './readOnnxWeights.mjs';

/** A matrix gets 7 bits, because processors without VNNI add two products of bytes within 16 bits. */
const MAX_MATRIX_LEVEL = 63;
const MAX_TENSOR_LEVEL = 32767;

/** Returns `values` as integers up to `maxLevel`, with one scale for each of `columnCount` columns. */
function quantizeValues(values, columnCount, maxLevel) {
    const scales = new Float32Array(columnCount);
    values.forEach((value, index) => {
        scales[index % columnCount] = Math.max(scales[index % columnCount], Math.abs(value) / maxLevel);
    });
    return { scales, levels: values.map((value, index) => Math.round(value / scales[index % columnCount])) };
}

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
        getWeights(nodeName).map(({ values, shape }) => {
            const { levels, scales } = quantizeValues(values, 1, MAX_TENSOR_LEVEL);
            const tensor = addTensor({ type: 'INT16', shape, bytes: Buffer.from(Int16Array.from(levels).buffer) });
            return addNode('Mul', [graph.addCast(tensor, 'FLOAT'), addFloats(scales)]);
        }),
    );
    const addMatrix = memoizeByName((nodeName, arrangeMatrix) => {
        const { values, shape } = arrangeMatrix(getWeights(nodeName)[0]);
        const { levels, scales } = quantizeValues(values, shape[1], MAX_MATRIX_LEVEL);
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
