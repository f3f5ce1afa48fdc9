import onnxProto from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { AttributeType } = AttributeProto;
const { DataType } = TensorProto;
const IR_VERSION = 8;
// The first version with GridSample.
const DEFAULT_OPSET_VERSION = 16;
const RUNTIME_DOMAIN = 'com.microsoft';

function createAttribute([name, value]) {
    if (Array.isArray(value)) {
        return { name, type: AttributeType.INTS, ints: value };
    }
    if (typeof value === 'object') {
        return { name, type: AttributeType.GRAPH, g: value };
    }
    if (typeof value === 'string') {
        return { name, type: AttributeType.STRING, s: Buffer.from(value) };
    }
    return Number.isInteger(value)
        ? { name, type: AttributeType.INT, i: value }
        : { name, type: AttributeType.FLOAT, f: value };
}

/** A dimension of `shape` is a number, or the name of a size that each call chooses. */
function describeValue(name, type, shape) {
    const dim = shape?.map((size) => (typeof size === 'string' ? { dimParam: size } : { dimValue: size }));
    return { name, type: { tensorType: { elemType: DataType[type], shape: dim && { dim } } } };
}

/** Builds an ONNX model. Each `add` method returns the name of the value that it adds. */
export function createGraph(opsetVersion = DEFAULT_OPSET_VERSION) {
    const graph = { name: 'model', node: [], initializer: [], input: [], output: [] };
    const usedNames = new Set();
    let valueCount = 0;

    function createName() {
        valueCount += 1;
        return `value${valueCount}`;
    }

    function pushNodes(...nodes) {
        nodes.forEach(({ input }) => input.forEach((name) => usedNames.add(name)));
        graph.node.push(...nodes);
    }

    function addTensor({ type, shape, bytes }) {
        const name = createName();
        graph.initializer.push({ name, dataType: DataType[type], dims: shape, rawData: bytes });
        return name;
    }

    function addNode(opType, input, attributes = {}, outputCount = 1) {
        const output = Array.from({ length: outputCount }, createName);
        pushNodes({ opType, input, output, attribute: Object.entries(attributes).map(createAttribute) });
        return output[0];
    }

    return {
        addTensor,
        addNode,
        addFloats: (values, shape = [values.length]) =>
            addTensor({ type: 'FLOAT', shape, bytes: Buffer.from(Float32Array.from(values).buffer) }),
        addIntegers: (values, shape = [values.length]) =>
            addTensor({
                type: 'INT64',
                shape,
                bytes: Buffer.from(BigInt64Array.from(values, BigInt).buffer),
            }),
        addCast: (value, type) => addNode('Cast', [value], { to: DataType[type] }),
        addChannelsFirst: (value) => addNode('Transpose', [value], { perm: [0, 3, 1, 2] }),
        addChannelsLast: (value) => addNode('Transpose', [value], { perm: [0, 2, 3, 1] }),

        /** Adds an operator of ONNX Runtime's own. */
        addRuntimeNode(opType, input) {
            const name = createName();
            pushNodes({ domain: RUNTIME_DOMAIN, opType, input, output: [name] });
            return name;
        },

        addInput(name, type, shape) {
            graph.input.push(describeValue(name, type, shape));
            return name;
        },

        addOutput(name, type, value) {
            pushNodes({ opType: 'Identity', input: [value], output: [name] });
            graph.output.push(describeValue(name, type));
            return name;
        },

        /**
         * Repeats the nodes that `addStep(index, states)` adds. It returns the next `states`, which are float tensors.
         * Returns the first of the final states.
         */
        addLoop(stepCount, initialStates, addStep) {
            const [index, condition] = [createName(), createName()];
            const states = initialStates.map(createName);
            const firstNodeIndex = graph.node.length;
            const nextStates = addStep(index, states).map((state) => addNode('Identity', [state]));
            const nextCondition = addNode('Identity', [condition]);
            const describeState = (name) => describeValue(name, 'FLOAT');
            const body = {
                name: createName(),
                node: graph.node.splice(firstNodeIndex),
                input: [
                    describeValue(index, 'INT64', []),
                    describeValue(condition, 'BOOL', []),
                    ...states.map(describeState),
                ],
                output: [describeValue(nextCondition, 'BOOL', []), ...nextStates.map(describeState)],
            };
            return addNode('Loop', [stepCount, '', ...initialStates], { body }, states.length);
        },

        /** Inlines the ONNX file `modelBytes`, which must have this graph's opset. Returns its first output. */
        addOnnxModel(modelBytes, input) {
            const inlined = ModelProto.decode(modelBytes).graph;
            pushNodes({ opType: 'Identity', input: [input], output: [inlined.input[0].name] }, ...inlined.node);
            graph.initializer.push(...inlined.initializer);
            return inlined.output[0].name;
        },

        encodeModel() {
            // ONNX Runtime logs a warning for each unused constant.
            graph.initializer = graph.initializer.filter(({ name }) => usedNames.has(name));
            return ModelProto.encode({
                irVersion: IR_VERSION,
                opsetImport: [{ version: opsetVersion }, { domain: RUNTIME_DOMAIN, version: 1 }],
                graph,
            }).finish();
        },
    };
}
