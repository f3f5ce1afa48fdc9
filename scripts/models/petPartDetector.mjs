import { createGraph } from './onnxGraph.mjs';
import { addFeatureLayers } from './petFeatureLayers.mjs';
import { PET_PART_CHANNELS } from './petPartChannels.mjs';
import { addColorInput } from './pixelNodes.mjs';

const LAST_LAYER_NAME = 'block_13_expand_relu';
const SMOOTHING_KERNEL = [1, 2, 1, 2, 4, 2, 1, 2, 1].map((weight) => weight / 16);
const HEAD_WINDOW = { kernel_shape: [9, 9], pads: [4, 4, 4, 4] };

function addSmoothing({ addNode, addFloats, addIntegers }, map) {
    const paddedMap = addNode('Pad', [map, addIntegers([0, 0, 1, 1, 0, 0, 1, 1])], { mode: 'edge' });
    return addNode('Conv', [paddedMap, addFloats(SMOOTHING_KERNEL, [1, 1, 3, 3])]);
}

/** Stretches each color channel to the range from -1 to 1, which also evens out dim light and color casts. */
function addContrastStretch({ addNode, addFloats }, colors) {
    const shifted = addNode('Sub', [colors, addNode('ReduceMin', [colors], { axes: [2, 3] })]);
    const range = addNode('Max', [addNode('ReduceMax', [shifted], { axes: [2, 3] }), addFloats([1 / 255])]);
    return addNode('Sub', [addNode('Mul', [addNode('Div', [shifted, range]), addFloats([2])]), addFloats([1])]);
}

/** The model has one output per part: its evidence at every eighth pixel, which is positive where it is likely. */
export async function buildPetPartDetector() {
    const graph = createGraph();
    const { addNode, addFloats, addIntegers } = graph;
    const colors = graph.addChannelsFirst(addColorInput(graph, [1, 'height', 'width', 4]));
    const valuesByLayerName = await addFeatureLayers(graph, addContrastStretch(graph, colors), LAST_LAYER_NAME);

    function sumChannels(channelsByLayer) {
        const maps = Object.entries(channelsByLayer).map(([layerName, channels]) =>
            addNode('Gather', [valuesByLayerName.get(`${layerName}_relu`), addIntegers(channels)], { axis: 1 }),
        );
        return addNode('ReduceSum', [addNode('Concat', maps, { axis: 1 }), addIntegers([1])]);
    }

    for (const [partName, { added, subtracted, threshold, isHeadWide }] of Object.entries(PET_PART_CHANNELS)) {
        const sum = addNode('Sub', [sumChannels(added), sumChannels(subtracted)]);
        const smoothSum = isHeadWide ? addNode('AveragePool', [sum], HEAD_WINDOW) : addSmoothing(graph, sum);
        graph.addOutput(partName, 'FLOAT', addNode('Sub', [smoothSum, addFloats([threshold])]));
    }
    return graph.encodeModel();
}
