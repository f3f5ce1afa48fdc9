import { addCompactWeights } from './quantizeWeights.mjs';

/** Larger kernels are stored as bytes. */
const MAX_EXACT_VALUE_COUNT = 65536;

const readIntegers = (attribute) => attribute.list.i.slice(1, 3).map(Number);

/** Moves the last axis of a kernel, its output channels, to the front, which gives each a scale of its own. */
function transposeKernel({ shape, values }) {
    const outputCount = shape.at(-1);
    const inputCount = values.length / outputCount;
    return {
        shape: [outputCount, ...shape.slice(0, -1)],
        values: values.map((_, index) => values[(index % inputCount) * outputCount + Math.floor(index / inputCount)]),
    };
}

function addConstant(graph, constant) {
    const { shape, values, isFloat } = constant;
    if (values.length <= MAX_EXACT_VALUE_COUNT) {
        return (isFloat ? graph.addFloats : graph.addIntegers)(values, shape);
    }
    const perm = shape.map((_, axis) => (axis + 1) % shape.length);
    return graph.addNode('Transpose', [addCompactWeights(graph, transposeKernel(constant), 'INT8')], { perm });
}

/** Each converter takes the values of a node's inputs, the node, and those of its inputs that are constants. */
function createConverters({ addNode, addIntegers, addChannelsFirst, addChannelsLast }) {
    const addImageNode = (opType, [image, ...inputs], attributes) =>
        addChannelsLast(addNode(opType, [addChannelsFirst(image), ...inputs], attributes));

    function addConvolution([image, kernel], { attr }, perm, group) {
        const isPadded = Buffer.from(attr.padding.s, 'base64').toString() === 'SAME';
        return addImageNode('Conv', [image, addNode('Transpose', [kernel], { perm })], {
            strides: readIntegers(attr.strides),
            group,
            auto_pad: isPadded ? 'SAME_UPPER' : 'VALID',
        });
    }

    /** ONNX lists the start of every axis before the ends. */
    function addPadding([image, , ...fill], _, [, { values }]) {
        const widths = [0, 1].flatMap((side) => values.filter((_width, index) => index % 2 === side));
        return addNode('Pad', [image, addIntegers(widths), ...fill]);
    }

    return {
        ConcatV2: (inputs, _, constants) =>
            addNode('Concat', inputs.slice(0, -1), { axis: constants.at(-1).values[0] }),
        Conv2D: (inputs, node) => addConvolution(inputs, node, [3, 2, 0, 1], 1),
        DepthwiseConv2dNative: (inputs, node, [, kernel]) =>
            addConvolution(inputs, node, [2, 3, 0, 1], kernel.shape[2]),
        LeakyRelu: (inputs, { attr }) => addNode('LeakyRelu', inputs, { alpha: attr.alpha.f }),
        // Each follows a Relu.
        Maximum: ([value]) => value,
        MaxPool: (inputs, { attr }) =>
            addImageNode('MaxPool', inputs, {
                kernel_shape: readIntegers(attr.ksize),
                strides: readIntegers(attr.strides),
            }),
        Mean: ([image]) => addNode('ReduceMean', [image], { axes: [1, 2], keepdims: 0 }),
        Minimum: (inputs) => addNode('Min', inputs),
        Pad: addPadding,
        PadV2: addPadding,
        Transpose: ([value], _, [, perm]) => addNode('Transpose', [value], { perm: perm.values }),
        _FusedMatMul: (inputs, { name }) =>
            name.endsWith('Relu') ? addNode('Relu', [addNode('Gemm', inputs)]) : addNode('Gemm', inputs),
    };
}

/**
 * Feeds `input` to a `model` of readTfjs.mjs. Returns a function that adds one of its nodes by name, with all that it
 * needs. An operator without a converter has the same name in ONNX, and `ownConverters` replace the usual ones.
 */
export function addTfjsModel(graph, { nodesByName, constantsByName }, input, ownConverters = {}) {
    const converters = {
        ...createConverters(graph),
        Const: (_, { name }) => addConstant(graph, constantsByName.get(name)),
        Placeholder: () => input,
        ...ownConverters,
    };
    const valuesByName = new Map();

    function addValue(name) {
        if (!valuesByName.has(name)) {
            const node = nodesByName.get(name);
            const { op, input: inputNames = [] } = node;
            const inputs = inputNames.map(addValue);
            const constants = inputNames.map((inputName) => constantsByName.get(inputName));
            valuesByName.set(
                name,
                op in converters ? converters[op](inputs, node, constants) : graph.addNode(op, inputs),
            );
        }
        return valuesByName.get(name);
    }

    return addValue;
}
