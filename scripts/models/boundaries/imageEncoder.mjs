// MobileSAM's image encoder, rebuilt for any width and height that are multiples of 224.
import { MODEL_SOURCES, readModelSource } from '../modelSources.mjs';
import { addImageNetScaling } from '../pixelNodes.mjs';
import { createLayers } from './layers.mjs';

const HEAD_WIDTH = 32;
const ATTENTION_STAGES = [
    { stride: 2, blockCount: 2 },
    { stride: 2, blockCount: 6 },
    { stride: 1, blockCount: 2 },
];

function addBottleneck({ addConvolution, addGelu }, image, path, stride) {
    const expanded = addGelu(addConvolution(image, `${path}/conv1/c`));
    return addConvolution(addGelu(addConvolution(expanded, `${path}/conv2/c`, stride)), `${path}/conv3/c`);
}

/** Attention within square windows of the channels-last `features`. */
function addWindowAttention(graph, layers, features, path) {
    const { addNode, addFloats, addIntegers } = graph;
    const { addLinear, addNorm, addReshape, addSum, addTranspose } = layers;
    const [headCount, tokenCount] = layers.getWeights(`${path}/Add`)[0].shape;
    const windowSize = Math.sqrt(tokenCount);
    const channelCount = headCount * HEAD_WIDTH;

    // Swapping the rows within windows and the columns of windows turns an image into windows, and back.
    const rowCount = addNode('Div', [addNode('Shape', [features], { start: 1, end: 2 }), addIntegers([windowSize])]);
    function swapAxes(value, sizes) {
        const shape = addNode('Concat', [rowCount, addIntegers([...sizes, windowSize * channelCount])], { axis: 0 });
        return addTranspose(addNode('Reshape', [value, shape]), [0, 2, 1, 3]);
    }

    const windows = addReshape(swapAxes(features, [windowSize, -1]), [-1, channelCount]);
    const projections = addLinear(addNorm(windows, `${path}/norm`), `${path}/qkv`);
    const heads = addTranspose(addReshape(projections, [-1, tokenCount, headCount, 3, HEAD_WIDTH]), [3, 0, 2, 1, 4]);
    const [queries, keys, values] = [0, 1, 2].map((index) => addNode('Gather', [heads, addIntegers([index])]));
    const scaledQueries = addNode('Mul', [queries, addFloats([HEAD_WIDTH ** -0.5])]);
    const affinities = addNode('MatMul', [scaledQueries, addTranspose(keys, [0, 1, 2, 4, 3])]);
    const attention = addNode('Softmax', [addSum(affinities, ...layers.addWeights(`${path}/Add`))]);
    const mixed = addTranspose(addNode('MatMul', [attention, values]), [0, 1, 3, 2, 4]);
    const projected = addLinear(addReshape(mixed, [-1, channelCount]), `${path}/proj`);
    return addNode('Reshape', [swapAxes(projected, [-1, windowSize]), addNode('Shape', [features])]);
}

function addAttentionBlock(graph, layers, input, path) {
    const { addConvolution, addGelu, addLinear, addNorm, addSum } = layers;
    const attended = addSum(input, addWindowAttention(graph, layers, input, `${path}/attn`));
    const features = graph.addChannelsLast(addConvolution(graph.addChannelsFirst(attended), `${path}/local_conv/c`));
    const hidden = addGelu(addLinear(addNorm(features, `${path}/mlp/norm`), `${path}/mlp/fc1`));
    return addSum(features, addLinear(hidden, `${path}/mlp/fc2`));
}

/** Returns the embedding of `colors`, channels last: 256 values for each cell of 16 × 16 pixels. */
export function addImageEncoder(graph, colors) {
    const layers = createLayers(graph, readModelSource(MODEL_SOURCES.imageEncoder));
    const { addChannelsFirst, addChannelsLast } = graph;
    const { addConvolution, addGelu, addNorm, addSum } = layers;

    let image = addImageNetScaling(graph, colors);
    image = addConvolution(
        addGelu(addConvolution(image, '/patch_embed/seq/seq.0/c', 2)),
        '/patch_embed/seq/seq.2/c',
        2,
    );
    for (const path of ['/layers.0/blocks.0', '/layers.0/blocks.1']) {
        image = addGelu(addSum(image, addBottleneck(layers, image, path)));
    }
    ATTENTION_STAGES.forEach(({ stride, blockCount }, stageIndex) => {
        let features = addChannelsLast(addBottleneck(layers, image, `/layers.${stageIndex}/downsample`, stride));
        for (let blockIndex = 0; blockIndex < blockCount; blockIndex += 1) {
            features = addAttentionBlock(graph, layers, features, `/layers.${stageIndex + 1}/blocks.${blockIndex}`);
        }
        image = addChannelsFirst(features);
    });
    const narrowed = addNorm(addChannelsLast(addConvolution(image, '/neck/neck.0')), '/neck/neck.1');
    const mixed = addChannelsLast(addConvolution(addChannelsFirst(narrowed), '/neck/neck.2'));
    return addNorm(mixed, '/neck/neck.3');
}
