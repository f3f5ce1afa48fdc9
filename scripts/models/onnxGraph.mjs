import onnxProto from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { AttributeType } = AttributeProto;
const { DataType } = TensorProto;
const IR_VERSION = 8;
// The first version with GridSample.
const DEFAULT_OPSET_VERSION = 16;

function createAttribute([name, value]) {
    if (Array.isArray(value)) {
        return { name, type: AttributeType.INTS, ints: value };
    }
    return typeof value === 'string'
        ? { name, type: AttributeType.STRING, s: Buffer.from(value) }
        : { name, type: AttributeType.INT, i: value };
}

/** A dimension of `shape` is a number, or the name of a size that each call chooses. */
function describeValue(name, type, shape) {
    const dim = shape?.map((size) => (typeof size === 'string' ? { dimParam: size } : { dimValue: size }));
    return { name, type: { tensorType: { elemType: DataType[type], shape: dim && { dim } } } };
}

/** Builds an ONNX model. Each `add` method returns the name of the value that it adds. */
export function createGraph(opsetVersion = DEFAULT_OPSET_VERSION) {
    const graph = { name: 'model', node: [], initializer: [], input: [], output: [] };

    function addTensor({ type, shape, bytes }) {
        const name = `constant${graph.initializer.length}`;
        graph.initializer.push({ name, dataType: DataType[type], dims: shape, rawData: bytes });
        return name;
    }

    function addNode(opType, input, attributes = {}) {
        const name = `value${graph.node.length}`;
        graph.node.push({ opType, input, output: [name], attribute: Object.entries(attributes).map(createAttribute) });
        return name;
    }

    return {
        addTensor,
        addNode,
        addFloats: (values, shape = [values.length]) =>
            addTensor({ type: 'FLOAT', shape, bytes: Buffer.from(Float32Array.from(values).buffer) }),
        addIntegers: (values) =>
            addTensor({
                type: 'INT64',
                shape: [values.length],
                bytes: Buffer.from(BigInt64Array.from(values, BigInt).buffer),
            }),
        addCast: (value, type) => addNode('Cast', [value], { to: DataType[type] }),
        addChannelsFirst: (value) => addNode('Transpose', [value], { perm: [0, 3, 1, 2] }),
        addChannelsLast: (value) => addNode('Transpose', [value], { perm: [0, 2, 3, 1] }),

        addInput(name, type, shape) {
            graph.input.push(describeValue(name, type, shape));
            return name;
        },

        addOutput(name, type, value) {
            graph.node.push({ opType: 'Identity', input: [value], output: [name] });
            graph.output.push(describeValue(name, type));
            return name;
        },

        /** Inlines the ONNX file `modelBytes`, which must have this graph's opset. Returns its first output. */
        addOnnxModel(modelBytes, input) {
            const inlined = ModelProto.decode(modelBytes).graph;
            graph.node.push({ opType: 'Identity', input: [input], output: [inlined.input[0].name] }, ...inlined.node);
            graph.initializer.push(...inlined.initializer);
            return inlined.output[0].name;
        },

        encodeModel() {
            // ONNX Runtime logs a warning for each unused constant.
            const usedNames = new Set(graph.node.flatMap(({ input }) => input));
            graph.initializer = graph.initializer.filter(({ name }) => usedNames.has(name));
            return ModelProto.encode({
                irVersion: IR_VERSION,
                opsetImport: [{ version: opsetVersion }],
                graph,
            }).finish();
        },
    };
}
