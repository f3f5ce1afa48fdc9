// Values keep TFLite's channels-last layout. ONNX Runtime removes the transposes between convolutions on load.
import { ATTENTION_CONVERTERS, scaleTransform } from './attentionOperators.mjs';
import { readTflite } from './readTflite.mjs';

function addSpatialNode(graph, opType, [image, ...otherInputs], attributes) {
    return graph.addChannelsLast(graph.addNode(opType, [graph.addChannelsFirst(image), ...otherInputs], attributes));
}

function getWindowAttributes({ isPadded, strides }) {
    return { auto_pad: isPadded ? 'SAME_UPPER' : 'VALID', strides };
}

function addConvolution(graph, inputs, options, group = 1) {
    const output = addSpatialNode(graph, 'Conv', inputs, { ...getWindowAttributes(options), group });
    return options.hasRelu6
        ? graph.addNode('Clip', [output, graph.addFloats([0], []), graph.addFloats([6], [])])
        : output;
}

const convertElementwise = (graph, { name, inputs }) => graph.addNode(name, inputs);

const convertPool = (graph, { name, inputs, options }) =>
    addSpatialNode(graph, name, inputs, { ...getWindowAttributes(options), kernel_shape: options.kernelShape });

const moveLastAxisFirst = (graph, weights) => graph.addNode('Transpose', [weights], { perm: [3, 0, 1, 2] });

const CONVERTERS = {
    ...ATTENTION_CONVERTERS,
    Add: convertElementwise,
    HardSwish: convertElementwise,
    PRelu: convertElementwise,
    Relu: convertElementwise,
    Sigmoid: convertElementwise,
    AveragePool: convertPool,
    MaxPool: convertPool,
    Concat: (graph, { inputs, options }) => graph.addNode('Concat', inputs, options),
    FullyConnected: (graph, { inputs }) => graph.addNode('Gemm', inputs, { transB: 1 }),
    Dequantize: (graph, { inputs }) => graph.addCast(inputs[0], 'FLOAT'),
    Reshape: (graph, { inputs, outputShape }) => graph.addNode('Reshape', [inputs[0], graph.addIntegers(outputShape)]),

    Mean(graph, { inputs, inputTensors }) {
        const axes = [...new Int32Array(inputTensors[1].bytes.buffer)];
        return graph.addNode('ReduceMean', [inputs[0]], { axes, keepdims: 0 });
    },

    Mul(graph, { inputs }) {
        const isTransform = Boolean(inputs[0].matrix);
        return isTransform ? scaleTransform(graph, ...inputs) : graph.addNode('Mul', inputs);
    },

    Pad(graph, { inputs, inputTensors }) {
        // TFLite lists a start and an end per axis. ONNX lists all starts, then all ends.
        const amounts = [...new Int32Array(inputTensors[1].bytes.buffer)];
        const pads = [0, 1].flatMap((side) => amounts.filter((_, index) => index % 2 === side));
        return graph.addNode('Pad', [inputs[0], graph.addIntegers(pads)]);
    },

    StridedSlice(graph, { inputs, inputTensors, outputShape }) {
        const starts = [...new Int32Array(inputTensors[1].bytes.buffer)];
        const ends = starts.map((start, axis) => start + outputShape[axis]);
        return graph.addNode('Slice', [inputs[0], graph.addIntegers(starts), graph.addIntegers(ends)]);
    },

    ResizeBilinear(graph, { inputs, outputShape: [count, height, width, channelCount] }) {
        const sizes = graph.addIntegers([count, channelCount, height, width]);
        return addSpatialNode(graph, 'Resize', [inputs[0], '', '', sizes], { mode: 'linear' });
    },

    Conv(graph, { inputs: [image, weights, bias], options }) {
        return addConvolution(graph, [image, graph.addChannelsFirst(weights), bias], options);
    },

    DepthwiseConv(graph, { inputs: [image, weights, bias], inputTensors, options }) {
        const channelCount = inputTensors[0].shape[3];
        return addConvolution(graph, [image, moveLastAxisFirst(graph, weights), bias], options, channelCount);
    },

    Convolution2DTransposeBias(graph, { inputs: [image, weights, bias] }) {
        const inputs = [image, moveLastAxisFirst(graph, weights), bias];
        return addSpatialNode(graph, 'ConvTranspose', inputs, { strides: [2, 2] });
    },
};

/** Adds the operators of the TFLite file `fileBytes` to `graph`, fed by the value `input`. Returns its outputs. */
export function addTfliteModel(graph, fileBytes, input) {
    const { tensors, operators, inputIndex, outputIndexes } = readTflite(fileBytes);
    const values = tensors.map((tensor) => (tensor.bytes.length > 0 ? graph.addTensor(tensor) : null));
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
