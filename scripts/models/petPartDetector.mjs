import { createGraph } from './onnxGraph.mjs';
import { addFeatureLayers } from './petFeatureLayers.mjs';
import { PET_PART_CHANNELS } from './petPartChannels.mjs';
import { addColorInput } from './pixelNodes.mjs';

const LAST_LAYER_NAME = 'block_16_depthwise_relu';
const OUTPUT_STRIDE = 8;
const COARSE_STRIDE = 32;
const SMOOTHING_KERNEL = [1, 2, 1, 2, 4, 2, 1, 2, 1].map((weight) => weight / 16);
const HEAD_WINDOW = { kernel_shape: [9, 9], pads: [4, 4, 4, 4] };
const PARTS = Object.values(PET_PART_CHANNELS);

function addSmoothing({ addNode, addFloats, addIntegers }, map) {
    const paddedMap = addNode('Pad', [map, addIntegers([0, 0, 1, 1, 0, 0, 1, 1])], { mode: 'edge' });
    return addNode('Conv', [paddedMap, addFloats(SMOOTHING_KERNEL, [1, 1, 3, 3])]);
}

/** Stretches each color channel to the range from 0 to 1, which also evens out dim light and color casts. */
function addContrastStretch({ addNode, addFloats }, colors) {
    const shifted = addNode('Sub', [colors, addNode('ReduceMin', [colors], { axes: [2, 3] })]);
    const range = addNode('Max', [addNode('ReduceMax', [shifted], { axes: [2, 3] }), addFloats([1 / 255])]);
    return addNode('Div', [shifted, range]);
}

/** Returns one channel per part: the sum of the layer's added channels minus that of its subtracted ones. */
function addLayerSums({ addNode, addCast, addTensor }, { name, value, channelCount }) {
    const signs = new Int8Array(PARTS.length * channelCount);
    PARTS.forEach(({ added, subtracted }, partIndex) => {
        added[name]?.forEach((channel) => signs.set([1], partIndex * channelCount + channel));
        subtracted[name]?.forEach((channel) => signs.set([-1], partIndex * channelCount + channel));
    });
    const kernel = addTensor({ type: 'INT8', shape: [PARTS.length, channelCount, 1, 1], bytes: Buffer.from(signs) });
    return addNode('Conv', [value, addCast(kernel, 'FLOAT')]);
}

/** Returns the total of addLayerSums over all layers, at OUTPUT_STRIDE. */
function addPartSums(graph, layersByName) {
    const { addNode, addFloats, addIntegers } = graph;
    const names = new Set(PARTS.flatMap(({ added, subtracted }) => Object.keys({ ...added, ...subtracted })));
    const layers = [...names].map((name) => ({ name, ...layersByName.get(`${name}_relu`) }));
    const [fineSums, coarseSums] = [OUTPUT_STRIDE, COARSE_STRIDE].map((stride) =>
        addNode(
            'Sum',
            layers.filter((layer) => layer.stride === stride).map((layer) => addLayerSums(graph, layer)),
        ),
    );
    const scale = COARSE_STRIDE / OUTPUT_STRIDE;
    const enlargedSums = addNode('Resize', [coarseSums, '', addFloats([1, 1, scale, scale])], {
        mode: 'linear',
        coordinate_transformation_mode: 'asymmetric',
    });
    const croppedSums = addNode('Slice', [enlargedSums, addIntegers([0, 0, 0, 0]), addNode('Shape', [fineSums])]);
    return addNode('Add', [fineSums, croppedSums]);
}

/** The model has one output per part: its evidence at every eighth pixel, which is positive where it is likely. */
export async function buildPetPartDetector() {
    const graph = createGraph();
    const { addNode, addFloats, addIntegers } = graph;
    const colors = graph.addChannelsFirst(addColorInput(graph, [1, 'height', 'width', 4]));
    const sums = addPartSums(graph, await addFeatureLayers(graph, addContrastStretch(graph, colors), LAST_LAYER_NAME));

    Object.entries(PET_PART_CHANNELS).forEach(([partName, { threshold, gain, isHeadWide }], partIndex) => {
        const sum = addNode('Gather', [sums, addIntegers([partIndex])], { axis: 1 });
        const smoothSum = isHeadWide ? addNode('AveragePool', [sum], HEAD_WINDOW) : addSmoothing(graph, sum);
        const evidence = addNode('Mul', [addNode('Sub', [smoothSum, addFloats([threshold])]), addFloats([gain])]);
        graph.addOutput(partName, 'FLOAT', evidence);
    });
    return graph.encodeModel();
}
