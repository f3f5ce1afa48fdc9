// MobileSAM segments the part under each of many prompts. Where the edges of those masks are sharp, one part ends and
// the next begins, whereas a shadow or a pattern leaves no edge.
import { MODEL_SOURCES, readModelSource } from '../modelSources.mjs';
import { createGraph } from '../onnxGraph.mjs';
import { addColorInput, addMaskOutput } from '../pixelNodes.mjs';
import { addImageEncoder } from './imageEncoder.mjs';
import { createLayers } from './layers.mjs';
import { addMaskDecoder, CELL_WIDTH, MASK_COUNT } from './maskDecoder.mjs';

/** The first version with Gelu. */
const OPSET_VERSION = 20;
/** So many windows still fit in the processor's cache. */
const BATCH_SIZE = 4;
/** In cells. Decoding only a window around each prompt takes a tenth of the time. */
const WINDOW_SIZE = 16;
/** The part holds the window's middle and none of its corners. Otherwise the model marks a whole dog, never its ear. */
const PART_PROMPT = {
    points: [
        [8, 8],
        [3, 3],
        [13, 3],
        [3, 13],
        [13, 13],
        [0, 0],
    ],
    labels: ['inside', 'outside', 'outside', 'outside', 'outside', 'padding'],
};
const SUBJECT_LABELS = [...new Array(8).fill('inside'), 'boxStart', 'boxEnd'];
const MASK_WIDTH = CELL_WIDTH * WINDOW_SIZE;
/** A logit of this size is three quarters certain. */
const LOGIT_SCALE = 5;

/** Returns the sum over each window's masks of their slope to the fourth power: [window, row, column, pixel]. */
function addEdgeEnergy({ addNode, addFloats, addIntegers, addChannelsLast }, logits) {
    const group = BATCH_SIZE * MASK_COUNT;
    const addReshape = (value, shape) => addNode('Reshape', [value, addIntegers(shape)]);
    const addSquare = (value) => addNode('Mul', [value, value]);
    function addFilter(image, kernel) {
        const width = Math.sqrt(kernel.length);
        return addNode('Conv', [image, addFloats(new Array(group).fill(kernel).flat(), [group, 1, width, width])], {
            group,
        });
    }

    // The mean over one cell removes the checkerboard of the decoder's enlargement.
    const cellMean = new Array(CELL_WIDTH ** 2).fill(1 / CELL_WIDTH ** 2 / LOGIT_SCALE);
    const masks = addNode('Tanh', [addFilter(addReshape(logits, [1, group, MASK_WIDTH, MASK_WIDTH]), cellMean)]);
    const slopes = [addFilter(masks, [-0.5, 0.5, -0.5, 0.5]), addFilter(masks, [-0.5, -0.5, 0.5, 0.5])];
    const energies = addSquare(addNode('Add', slopes.map(addSquare)));
    const filteredWidth = MASK_WIDTH - CELL_WIDTH;
    const sums = addNode('ReduceSum', [
        addReshape(energies, [BATCH_SIZE, MASK_COUNT, filteredWidth, filteredWidth]),
        addIntegers([1]),
    ]);
    const padded = addNode('Pad', [sums, addIntegers(new Array(4).fill(CELL_WIDTH / 2)), '', addIntegers([2, 3])]);
    return addChannelsLast(addNode('SpaceToDepth', [padded], { blocksize: CELL_WIDTH }));
}

/** Returns the edge energy of all `prompts`, as an image with CELL_WIDTH pixels for each cell of `embedding`. */
function addTotalEnergy(graph, layers, embedding, prompts) {
    const { addNode, addFloats, addIntegers } = graph;
    const margin = WINDOW_SIZE / 2;
    const padding = addIntegers([margin, margin, 0, margin, margin, 0]);
    const cells = addNode('Pad', [addNode('Squeeze', [embedding, addIntegers([0])]), padding], { mode: 'reflect' });
    const range = [...new Array(WINDOW_SIZE).keys()];
    const offsets = addIntegers(
        range.flatMap((row) => range.flatMap((column) => [row, column])),
        [WINDOW_SIZE, WINDOW_SIZE, 2],
    );
    const shape = addNode('Concat', [addNode('Shape', [cells], { end: 2 }), addIntegers([CELL_WIDTH ** 2])], {
        axis: 0,
    });
    const batches = addNode('Reshape', [graph.addCast(prompts, 'INT64'), addIntegers([-1, BATCH_SIZE, 1, 1, 2])]);

    const batchCount = addNode('Squeeze', [addNode('Shape', [batches], { end: 1 })]);
    const total = graph.addLoop(batchCount, [addNode('Expand', [addFloats([0]), shape])], (batchIndex, [sum]) => {
        const indexes = addNode('Add', [addNode('Gather', [batches, batchIndex]), offsets]);
        const prompt = { ...PART_PROMPT, points: addFloats(PART_PROMPT.points.flat(), [PART_PROMPT.points.length, 2]) };
        const energy = addEdgeEnergy(
            graph,
            addMaskDecoder(graph, layers, addNode('GatherND', [cells, indexes]), prompt),
        );
        return [addNode('ScatterND', [sum, indexes, energy], { reduction: 'add' })];
    });
    const inner = addNode('Slice', [total, addIntegers([margin, margin]), addIntegers([-margin, -margin])]);
    return addNode('DepthToSpace', [graph.addChannelsFirst(addNode('Unsqueeze', [inner, addIntegers([0])]))], {
        blocksize: CELL_WIDTH,
    });
}

/** The model ends its masks just inside the image's border, so the pixels there are replaced by their neighbors. */
function addBorderRepair({ addNode, addIntegers }, image) {
    const [starts, ends, axes] = [
        [CELL_WIDTH, CELL_WIDTH],
        [-CELL_WIDTH, -CELL_WIDTH],
        [2, 3],
    ].map((values) => addIntegers(values));
    const inner = addNode('Slice', [image, starts, ends, axes]);
    return addNode('Pad', [inner, addIntegers(new Array(4).fill(CELL_WIDTH)), '', axes], { mode: 'edge' });
}

/**
 * Positions are (row, column), in cells of 16 pixels. The inputs are:
 * - `pixels`, whose width and height are multiples of 224, and the `gamma` that evens out their exposure
 * - `partPoints`: a multiple of BATCH_SIZE whole positions
 * - `subjectPoints`: eight positions on the subject, then two opposite corners of its bounds
 *
 * The outputs are the strength of the `boundaries` at half the size of `pixels`, and the `subject` at a quarter.
 */
export function buildBoundaryDetector() {
    const graph = createGraph(OPSET_VERSION);
    const { addNode, addFloats, addIntegers, addInput } = graph;
    const layers = createLayers(graph, readModelSource(MODEL_SOURCES.maskDecoder));
    const logColors = addNode('Log', [
        addNode('Add', [addColorInput(graph, [1, 'height', 'width', 4]), addFloats([1e-4])]),
    ]);
    const embedding = addImageEncoder(
        graph,
        addNode('Exp', [addNode('Mul', [logColors, addInput('gamma', 'FLOAT', [1])])]),
    );

    // This comes first, because the loop can use the weights that it adds, but not the reverse.
    const points = addInput('subjectPoints', 'FLOAT', [SUBJECT_LABELS.length, 2]);
    const logits = addMaskDecoder(graph, layers, embedding, { points, labels: SUBJECT_LABELS });
    const firstLogits = addBorderRepair(graph, addNode('Gather', [logits, addIntegers([0])], { axis: 1 }));
    addMaskOutput(graph, addNode('Sigmoid', [firstLogits]), 'subject');

    const energy = addTotalEnergy(graph, layers, embedding, addInput('partPoints', 'FLOAT', ['count', 2]));
    const strength = addNode('Sqrt', [addNode('Sqrt', [addBorderRepair(graph, energy)])]);
    const enlarged = addNode('Resize', [strength, '', addFloats([1, 1, 2, 2])], { mode: 'cubic' });
    addMaskOutput(graph, addNode('Tanh', [addNode('Relu', [enlarged])]), 'boundaries');
    return graph.encodeModel();
}
