// The Human package ships NanoDet as a TensorFlow.js graph. For each cell of three grids, it predicts the logits of the 80
// classes of COCO, and a distribution over the distance to each side of the object.
import { addTfjsModel } from './addTfjsModel.mjs';
import { MODEL_SOURCES, readModelSource } from './modelSources.mjs';
import { createGraph } from './onnxGraph.mjs';
import { addCenteredBgr, addColorInput, addExposureCorrection } from './pixelNodes.mjs';
import { readTfjs } from './readTfjs.mjs';

const DEVIATION_BGR = [57.375, 57.12, 58.395];
/** The node that predicts each grid, from the finest to the coarsest. */
const GRID_NODE_NAMES = ['Add_29', 'Add_33', 'Add_37'].map((name) => `PartitionedCall/${name}`);
const CLASS_COUNT = 80;
/** In cells. */
const DISTANCES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

/**
 * The sides of the input are multiples of 32. For each cell, the outputs are the `scores` and `classIndexes` of its likeliest
 * class, and its `distances` to the left, the top, the right and the bottom, in cells.
 */
export function buildObjectDetector() {
    const graph = createGraph();
    const { addNode, addFloats, addIntegers, addChannelsFirst, addChannelsLast } = graph;
    const model = readTfjs(...[MODEL_SOURCES.objectDetectorGraph, MODEL_SOURCES.objectDetector].map(readModelSource));
    const colors = addExposureCorrection(graph, addColorInput(graph, [1, 'height', 'width', 4]));
    const input = addNode('Div', [addCenteredBgr(graph, colors), addFloats(DEVIATION_BGR)]);
    const addValue = addTfjsModel(graph, model, addChannelsFirst(input), {
        // The graph resizes to the grids of a square input: twice up, and then twice down.
        ResizeBilinear([image], { name }) {
            const scale = /resize_[23]/.test(name) ? 0.5 : 2;
            const inputs = [addChannelsFirst(image), '', addFloats([1, 1, scale, scale])];
            return addChannelsLast(addNode('Resize', inputs, { mode: 'linear' }));
        },
    });

    const valueCount = CLASS_COUNT + 4 * DISTANCES.length;
    const reshapeRows = (value, length) => addNode('Reshape', [value, addIntegers([-1, length])]);
    const grids = GRID_NODE_NAMES.map((name) => reshapeRows(addValue(name), valueCount));
    const cells = addNode('Concat', grids, { axis: 0 });
    const sliceCells = (start, end) =>
        addNode('Slice', [cells, ...[start, end, 1].map((value) => addIntegers([value]))]);
    const logits = sliceCells(0, CLASS_COUNT);
    const distributions = addNode('Softmax', [reshapeRows(sliceCells(CLASS_COUNT, valueCount), DISTANCES.length)]);
    graph.addOutput('scores', 'FLOAT', addNode('Sigmoid', [addNode('ReduceMax', [logits], { axes: [1] })]));
    graph.addOutput('classIndexes', 'UINT8', graph.addCast(addNode('ArgMax', [logits], { axis: 1 }), 'UINT8'));
    graph.addOutput('distances', 'FLOAT', addNode('MatMul', [distributions, addFloats(DISTANCES)]));
    return graph.encodeModel();
}
