// Segment Anything's mask decoder, rebuilt for a batch of embeddings of any size.
import { addCellCenters, addPositionCodes, addPromptTokens } from './promptEncoder.mjs';

const CHANNEL_COUNT = 256;
const HEAD_COUNT = 8;
/** The decoder proposes masks from a small part up to the whole object. */
export const MASK_COUNT = 4;
/** The width of a cell of the embedding, in pixels of a mask. */
export const CELL_WIDTH = 4;

const addGridShape = ({ addNode }, embeddings) => addNode('Shape', [embeddings], { start: 1, end: 3 });

function addAttention({ addNode, addFloats }, layers, path, { queries, keys, values }) {
    const { addLinear, addReshape, addTranspose, getWeights } = layers;
    const headWidth = getWeights(`${path}/q_proj/MatMul`)[0].shape[1] / HEAD_COUNT;
    const addHeads = (value, name, permutation = [0, 2, 1, 3]) =>
        addTranspose(addReshape(addLinear(value, `${path}/${name}`), [0, 0, HEAD_COUNT, headWidth]), permutation);
    const affinities = addNode('MatMul', [addHeads(queries, 'q_proj'), addHeads(keys, 'k_proj', [0, 2, 3, 1])]);
    const attention = addNode('Softmax', [addNode('Mul', [affinities, addFloats([headWidth ** -0.5], [])])]);
    const mixed = addTranspose(addNode('MatMul', [attention, addHeads(values, 'v_proj')]), [0, 2, 1, 3]);
    return addLinear(addReshape(mixed, [0, 0, -1]), `${path}/out_proj`);
}

/** Lets the prompt's tokens and the embeddings' cells attend to each other. Returns both. */
function addTransformer(graph, layers, embeddings, prompt) {
    const { addNode } = graph;
    const { addLinear, addReshape, addSum, addVectors } = layers;
    const tokenCodes = addPromptTokens(graph, layers, prompt);
    const cellCodes = addPositionCodes(graph, layers, addCellCenters(graph, addGridShape(graph, embeddings)));
    const addNorm = (value, path) =>
        addNode('LayerNormalization', [value, ...addVectors(`${path}/LayerNormalization`)]);
    const addCodes = (values, codes) => ({ values, codes, keys: addSum(values, codes) });
    const addResidual = ({ values, codes }, change, path) => addCodes(addNorm(addSum(values, change), path), codes);
    const addReading = (reader, source, path) => addAttention(graph, layers, path, { ...source, queries: reader.keys });

    let cells = addCodes(addSum(addReshape(embeddings, [0, -1, CHANNEL_COUNT]), ...addVectors('/Mul_9')), cellCodes);
    let tokens = { values: tokenCodes, keys: tokenCodes };
    ['/transformer/layers.0', '/transformer/layers.1'].forEach((path, layerIndex) => {
        const selfReading = addReading(tokens, tokens, `${path}/self_attn`);
        tokens =
            layerIndex === 0
                ? addCodes(addNorm(selfReading, `${path}/norm1`), tokenCodes)
                : addResidual(tokens, selfReading, `${path}/norm1`);
        tokens = addResidual(tokens, addReading(tokens, cells, `${path}/cross_attn_token_to_image`), `${path}/norm2`);
        const hidden = addNode('Relu', [addLinear(tokens.values, `${path}/mlp/lin1`)]);
        tokens = addResidual(tokens, addLinear(hidden, `${path}/mlp/lin2`), `${path}/norm3`);
        cells = addResidual(cells, addReading(cells, tokens, `${path}/cross_attn_image_to_token`), `${path}/norm4`);
    });
    const finalReading = addReading(tokens, cells, '/transformer/final_attn_token_to_image');
    return { tokens: addResidual(tokens, finalReading, '/transformer/norm_final_attn').values, cells: cells.values };
}

/** Turns the kernel of a transposed convolution into the matrix that gives the channels of each of its 2 × 2 pixels. */
function arrangeKernel({ values, shape: [inputCount, outputCount] }) {
    const getValue = (row, column) =>
        values[4 * (row * outputCount + (column % outputCount)) + Math.floor(column / outputCount)];
    const columnCount = 4 * outputCount;
    return {
        shape: [inputCount, columnCount],
        values: values.map((_, index) => getValue(Math.floor(index / columnCount), index % columnCount)),
    };
}

/** Quarters each cell twice. Returns the features of these pixels: [batch, pixel, channel]. */
function addPixelFeatures({ addFloats }, { addGelu, addNorm, addProduct, addReshape, getWeights }, cells) {
    const path = '/output_upscaling/output_upscaling';
    function addQuarters(pixels, layerIndex) {
        const nodeName = `${path}.${layerIndex}/ConvTranspose`;
        const bias = [...getWeights(nodeName)[1].values];
        const quarters = addProduct(pixels, nodeName, addFloats(new Array(4).fill(bias).flat()), arrangeKernel);
        return addReshape(quarters, [0, -1, bias.length]);
    }
    return addGelu(addQuarters(addGelu(addNorm(addQuarters(cells, 0), `${path}.1`)), 3));
}

/** Returns the weights by which one mask sums the pixel features. */
function addMaskWeights({ addNode, addIntegers }, { addWeights }, tokens, maskIndex) {
    const path = `/output_hypernetworks_mlps.${maskIndex}/layers`;
    const addDense = (value, layerIndex) =>
        addNode('Gemm', [value, ...addWeights(`${path}.${layerIndex}/Gemm`)], { transB: 1 });
    const token = addNode('Gather', [tokens, addIntegers([1 + maskIndex], [])], { axis: 1 });
    return addDense(addNode('Relu', [addDense(addNode('Relu', [addDense(token, 0)]), 1)]), 2);
}

/**
 * `embeddings` is [batch, row, column, channel], and `prompt` is `{ points, labels }`. Returns the logits of the masks,
 * with CELL_WIDTH pixels per cell: [batch, mask, y, x].
 */
export function addMaskDecoder(graph, layers, embeddings, prompt) {
    const { addNode, addIntegers } = graph;
    const { addReshape, addTranspose } = layers;
    const { tokens, cells } = addTransformer(graph, layers, embeddings, prompt);
    const weights = Array.from({ length: MASK_COUNT }, (_, index) => addMaskWeights(graph, layers, tokens, index));
    const logits = addNode('MatMul', [
        addReshape(addNode('Concat', weights, { axis: 1 }), [0, MASK_COUNT, -1]),
        addTranspose(addPixelFeatures(graph, layers, cells), [0, 2, 1]),
    ]);

    const gridShape = addGridShape(graph, embeddings);
    const addMaskReshape = (value, ...shapes) =>
        addNode('Reshape', [value, addNode('Concat', [addIntegers([0, 0]), ...shapes], { axis: 0 })]);
    const rows = addTranspose(addMaskReshape(logits, gridShape, addIntegers([2, 2, 2, 2])), [0, 1, 2, 4, 6, 3, 5, 7]);
    return addMaskReshape(rows, addNode('Mul', [gridShape, addIntegers([CELL_WIDTH])]));
}
