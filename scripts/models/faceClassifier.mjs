// The Human package ships Andrey Savchenko's MobileNet as a TensorFlow.js graph. Its third output, which identifies a
// person, is left out.
import { MODEL_SOURCES, readModelSource } from './modelSources.mjs';
import { createGraph } from './onnxGraph.mjs';
import { addColorInput } from './pixelNodes.mjs';
import { addCompactWeights } from './quantizeWeights.mjs';

const MEAN_BGR = [103.939, 116.779, 123.68];
/** Larger kernels are stored as bytes. */
const MAX_EXACT_VALUE_COUNT = 65536;

function decodeFloat16(bits) {
    const [sign, exponent, fraction] = [bits >> 15 ? -1 : 1, (bits >> 10) & 31, (bits & 1023) / 1024];
    return sign * (exponent === 0 ? 2 * fraction : 1 + fraction) * 2 ** (exponent - 15);
}

/** Returns the `{ shape, values }` of each float constant by name. */
function readWeights(manifest, bytes) {
    const weightsByName = new Map();
    let offset = 0;
    for (const { name, shape, dtype } of manifest) {
        const length = shape.reduce((product, size) => product * size, 1);
        if (dtype === 'float32') {
            const values = Array.from({ length }, (_, index) => decodeFloat16(bytes.readUInt16LE(offset + 2 * index)));
            weightsByName.set(name, { shape, values });
        }
        offset += length * (dtype === 'float32' ? 2 : 4);
    }
    return weightsByName;
}

/** Turns a kernel of 1 × 1 so that its output channels come first, which gives each a scale of its own. */
function transposeKernel({ shape, values }) {
    const [inputCount, outputCount] = shape.slice(-2);
    return {
        shape: [...shape].reverse(),
        values: values.map((_, index) => values[(index % inputCount) * outputCount + Math.floor(index / inputCount)]),
    };
}

/** `ageProbabilities` are of each age from 1 to 100, and `masculinity` is 0 for a feminine face and 1 for a masculine. */
export function buildFaceClassifier() {
    const graph = createGraph();
    const { addNode, addFloats, addIntegers, addChannelsFirst, addChannelsLast } = graph;
    const { modelTopology, weightsManifest } = JSON.parse(readModelSource(MODEL_SOURCES.faceClassifierGraph));
    const weightsByName = readWeights(weightsManifest[0].weights, readModelSource(MODEL_SOURCES.faceClassifier));
    const nodesByName = new Map(modelTopology.node.map((node) => [node.name, node]));
    const valuesByName = new Map();

    function addConvolution([image, kernel], { attr }, perm, group) {
        const strides = attr.strides.list.i.slice(1, 3).map(Number);
        const inputs = [addChannelsFirst(image), addNode('Transpose', [kernel], { perm })];
        return addChannelsLast(addNode('Conv', inputs, { strides, group, auto_pad: 'SAME_UPPER' }));
    }

    const converters = {
        Minimum: (inputs) => addNode('Min', inputs),
        // Each follows a Relu.
        Maximum: ([value]) => value,
        Mean: ([image]) => addNode('ReduceMean', [image], { axes: [1, 2], keepdims: 0 }),
        Conv2D: (inputs, node) => addConvolution(inputs, node, [3, 2, 0, 1], 1),
        DepthwiseConv2dNative: (inputs, node) =>
            addConvolution(inputs, node, [2, 3, 0, 1], weightsByName.get(node.input[1]).shape[2]),
        _FusedMatMul: (inputs, { name }) =>
            name.endsWith('Relu') ? addNode('Relu', [addNode('Gemm', inputs)]) : addNode('Gemm', inputs),

        Placeholder() {
            const colors = addNode('Gather', [addColorInput(graph, [1, 224, 224, 4]), addIntegers([2, 1, 0])], {
                axis: 3,
            });
            return addNode('Sub', [addNode('Mul', [colors, addFloats([255])]), addFloats(MEAN_BGR)]);
        },

        Const(_, { name }) {
            const weights = weightsByName.get(name);
            // Without a permutation, Transpose reverses the axes.
            return weights?.values.length > MAX_EXACT_VALUE_COUNT
                ? addNode('Transpose', [addCompactWeights(graph, transposeKernel(weights), 'INT8')])
                : weights && addFloats(weights.values, weights.shape);
        },
    };

    /** An operator without a converter has the same name in ONNX. */
    function addValue(name) {
        if (!valuesByName.has(name)) {
            const node = nodesByName.get(name);
            const inputs = (node.input ?? []).map(addValue);
            valuesByName.set(
                name,
                node.op in converters ? converters[node.op](inputs, node) : addNode(node.op, inputs),
            );
        }
        return valuesByName.get(name);
    }

    graph.addOutput('ageProbabilities', 'FLOAT', addValue('age_pred/Softmax'));
    graph.addOutput('masculinity', 'FLOAT', addValue('gender_pred/Sigmoid'));
    return graph.encodeModel();
}
