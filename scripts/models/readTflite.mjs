// Reads the parts of a TFLite file that the conversion needs. Field indexes follow TensorFlow Lite's schema.fbs.
import { ByteBuffer } from 'flatbuffers';
import flexbuffers from 'flatbuffers/js/flexbuffers.js';

const OPERATOR_NAMES = {
    0: 'Add',
    1: 'AveragePool',
    2: 'Concat',
    3: 'Conv',
    4: 'DepthwiseConv',
    6: 'Dequantize',
    9: 'FullyConnected',
    14: 'Sigmoid',
    17: 'MaxPool',
    18: 'Mul',
    19: 'Relu',
    22: 'Reshape',
    23: 'ResizeBilinear',
    25: 'Softmax',
    34: 'Pad',
    39: 'Transpose',
    40: 'Mean',
    45: 'StridedSlice',
    54: 'PRelu',
    67: 'TransposeConv',
    74: 'Sum',
    97: 'ResizeNearest',
};
const TENSOR_TYPES = ['FLOAT', 'FLOAT16', 'INT32'];
const ACTIVATION_NAMES = { 1: 'Relu', 3: 'Relu6' };

function openTable(buffer, position) {
    const getOffset = (field) => buffer.__offset(position, 4 + 2 * field);
    const getPosition = (field) => position + getOffset(field);
    const getLength = (field) => (getOffset(field) ? buffer.__vector_len(getPosition(field)) : 0);
    const getStart = (field) => (getOffset(field) ? buffer.__vector(getPosition(field)) : 0);
    const listPositions = (field) =>
        Array.from({ length: getLength(field) }, (_, index) => getStart(field) + 4 * index);
    const openChild = (childPosition) => openTable(buffer, buffer.__indirect(childPosition));

    return {
        readInt8: (field) => (getOffset(field) ? buffer.readInt8(getPosition(field)) : 0),
        readInt32: (field) => (getOffset(field) ? buffer.readInt32(getPosition(field)) : 0),
        readTable: (field) => (getOffset(field) ? openChild(getPosition(field)) : null),
        readBytes: (field) => buffer.bytes().slice(getStart(field), getStart(field) + getLength(field)),
        readInt32s: (field) => listPositions(field).map((itemPosition) => buffer.readInt32(itemPosition)),
        readTables: (field) => listPositions(field).map(openChild),
    };
}

/** Convolution and pooling options start with the same three fields. */
function readWindow(options) {
    return { isPadded: options.readInt8(0) === 0, strides: [options.readInt32(2), options.readInt32(1)] };
}

function readOptions(name, operator) {
    const options = operator.readTable(4);
    switch (name) {
        case 'Add':
            return { activation: ACTIVATION_NAMES[options?.readInt8(0)] };
        case 'Concat':
            return { axis: options.readInt32(0) };
        case 'Conv':
            return { ...readWindow(options), activation: ACTIVATION_NAMES[options.readInt8(3)] };
        case 'DepthwiseConv':
            return {
                ...readWindow(options),
                activation: ACTIVATION_NAMES[options.readInt8(4)],
                dilation: options.readInt32(5) || 1,
            };
        case 'ResizeBilinear':
            return { areCornersAligned: options.readInt8(2) === 1 };
        case 'AveragePool':
        case 'MaxPool':
            return { ...readWindow(options), kernelShape: [options.readInt32(4), options.readInt32(3)] };
        case 'Landmarks2TransformMatrix':
            return flexbuffers.toObject(operator.readBytes(5).buffer);
        default:
            return {};
    }
}

/** Returns `{ tensors, operators, inputIndex, outputIndexes }`. A tensor's `bytes` are empty unless it is a constant. */
export function readTflite(fileBytes) {
    const buffer = new ByteBuffer(new Uint8Array(fileBytes));
    const model = openTable(buffer, buffer.__indirect(0));
    const operatorNames = model
        .readTables(1)
        .map((code) => Buffer.from(code.readBytes(1)).toString() || OPERATOR_NAMES[code.readInt8(0)]);
    const [subgraph] = model.readTables(2);
    const buffers = model.readTables(4);

    return {
        tensors: subgraph.readTables(0).map((tensor) => ({
            shape: tensor.readInt32s(0),
            type: TENSOR_TYPES[tensor.readInt8(1)],
            bytes: buffers[tensor.readInt32(2)].readBytes(0),
        })),
        inputIndex: subgraph.readInt32s(1)[0],
        outputIndexes: subgraph.readInt32s(2),
        operators: subgraph.readTables(3).map((operator) => {
            const name = operatorNames[operator.readInt32(0)];
            return {
                name,
                inputIndexes: operator.readInt32s(1),
                outputIndex: operator.readInt32s(2)[0],
                options: readOptions(name, operator),
            };
        }),
    };
}
