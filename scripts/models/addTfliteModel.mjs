// Values keep TFLite's channels-last layout. ONNX Runtime removes the transposes between convolutions on load.
import { ATTENTION_CONVERTERS, scaleTransform } from './attentionOperators.mjs';
import { addCompactWeights } from './quantizeWeights.mjs';
import { readTflite } from './readTflite.mjs';

/** Larger kernels are stored in a quarter of their size. */
const MAX_EXACT_BYTE_COUNT = 32768;

function addSpatialNode(graph, opType, [image, ...otherInputs], attributes) {
    return graph.addChannelsLast(graph.addNode(opType, [graph.addChannelsFirst(image), ...otherInputs], attributes));
}

function getWindowAttributes({ isPadded, strides }) {
    return { auto_pad: isPadded ? 'SAME_UPPER' : 'VALID', strides };
}

const ACTIVATIONS = {
    Relu: (graph, value) => graph.addNode('Relu', [value]),
    Relu6: (graph, value) => graph.addNode('Clip', [value, graph.addFloats([0], []), graph.addFloats([6], [])]),
};

const addActivation = (graph, value, activation) => (activation ? ACTIVATIONS[activation](graph, value) : value);

function addConvolution(graph, inputs, { activation, dilation = 1, ...window }, group = 1) {
    // ONNX Runtime cannot pad a dilated kernel automatically. All such kernels are 3 × 3.
    const attributes =
        dilation > 1
            ? { dilations: [dilation, dilation], pads: new Array(4).fill(dilation) }
            : getWindowAttributes(window);
    return addActivation(graph, addSpatialNode(graph, 'Conv', inputs, { ...attributes, group }), activation);
}

const readIntegers = (tensor) => [...new Int32Array(tensor.bytes.buffer)];

const convertElementwise = (graph, { name, inputs }) => graph.addNode(name, inputs);

const convertPool = (graph, { name, inputs, options }) =>
    addSpatialNode(graph, name, inputs, { ...getWindowAttributes(options), kernel_shape: options.kernelShape });

const moveLastAxisFirst = (graph, weights) => graph.addNode('Transpose', [weights], { perm: [3, 0, 1, 2] });

function addResize(graph, { inputs, outputShape: [count, height, width, channelCount] }, attributes) {
    const sizes = graph.addIntegers([count, channelCount, height, width]);
    return addSpatialNode(graph, 'Resize', [inputs[0], '', '', sizes], attributes);
}

const CONVERTERS = {
    ...ATTENTION_CONVERTERS,
    Add: (graph, { inputs, options }) => addActivation(graph, graph.addNode('Add', inputs), options.activation),
    PRelu: convertElementwise,
    Relu: convertElementwise,
    Sigmoid: convertElementwise,
    Softmax: convertElementwise,
    AveragePool: convertPool,
    MaxPool: convertPool,
    Concat: (graph, { inputs, options }) => graph.addNode('Concat', inputs, options),
    FullyConnected: (graph, { inputs }) => graph.addNode('Gemm', inputs, { transB: 1 }),
    Dequantize: (graph, { inputs }) => graph.addCast(inputs[0], 'FLOAT'),
    Reshape: (graph, { inputs, outputShape }) => graph.addNode('Reshape', [inputs[0], graph.addIntegers(outputShape)]),

    Mean: (graph, { inputs, inputTensors }) =>
        graph.addNode('ReduceMean', [inputs[0]], { axes: readIntegers(inputTensors[1]), keepdims: 0 }),
    Sum: (graph, { inputs, inputTensors }) =>
        graph.addNode('ReduceSum', [inputs[0], graph.addIntegers(readIntegers(inputTensors[1]))]),
    Transpose: (graph, { inputs, inputTensors }) =>
        graph.addNode('Transpose', [inputs[0]], { perm: readIntegers(inputTensors[1]) }),

    Mul(graph, { inputs }) {
        const isTransform = Boolean(inputs[0].matrix);
        return isTransform ? scaleTransform(graph, ...inputs) : graph.addNode('Mul', inputs);
    },

    Pad(graph, { inputs, inputTensors }) {
        // TFLite lists a start and an end per axis. ONNX lists all starts, then all ends.
        const amounts = readIntegers(inputTensors[1]);
        const pads = [0, 1].flatMap((side) => amounts.filter((_, index) => index % 2 === side));
        return graph.addNode('Pad', [inputs[0], graph.addIntegers(pads)]);
    },

    StridedSlice(graph, { inputs, inputTensors, outputShape }) {
        const starts = readIntegers(inputTensors[1]);
        const ends = starts.map((start, axis) => start + outputShape[axis]);
        return graph.addNode('Slice', [inputs[0], graph.addIntegers(starts), graph.addIntegers(ends)]);
    },

    ResizeBilinear: (graph, operator) =>
        addResize(graph, operator, {
            mode: 'linear',
            coordinate_transformation_mode: operator.options.areCornersAligned ? 'align_corners' : 'half_pixel',
        }),
    ResizeNearest: (graph, operator) => addResize(graph, operator, { mode: 'nearest' }),

    Conv(graph, { inputs: [image, weights, bias], options }) {
        return addConvolution(graph, [image, graph.addChannelsFirst(weights), bias], options);
    },

    DepthwiseConv(graph, { inputs: [image, weights, bias], inputTensors, options }) {
        const channelCount = inputTensors[0].shape[3];
        return addConvolution(graph, [image, moveLastAxisFirst(graph, weights), bias], options, channelCount);
    },

    TransposeConv(graph, { inputs: [, weights, image, bias] }) {
        const inputs = [image, moveLastAxisFirst(graph, weights), bias];
        return addSpatialNode(graph, 'ConvTranspose', inputs, { strides: [2, 2] });
    },
};

function addConstant(graph, tensor) {
    const { type, shape, bytes } = tensor;
    return type === 'FLOAT' && shape[0] > 1 && bytes.length > MAX_EXACT_BYTE_COUNT
        ? addCompactWeights(graph, { shape, values: new Float32Array(bytes.buffer) }, 'INT8')
        : graph.addTensor(tensor);
}

/** Adds the operators of the TFLite file `fileBytes` to `graph`, fed by the value `input`. Returns its outputs. */
export function addTfliteModel(graph, fileBytes, input) {
    const { tensors, operators, inputIndex, outputIndexes } = readTflite(fileBytes);
    const values = tensors.map((tensor) => (tensor.bytes.length > 0 ? addConstant(graph, tensor) : null));
    values[inputIndex] = input;
    for (const { name, inputIndexes, outputIndex, options } of operators) {
        values[outputIndex] = CONVERTERS[name](graph, {
            name,
            options,
            inputs: inputIndexes.map((index) => values[index]),
            inputTensors: inputIndexes.map((index) => tensors[index]),
            outputShape: tensors[outputIndex].shape,
        });
    }
    return outputIndexes.map((index) => values[index]);
}
