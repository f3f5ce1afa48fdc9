// A model without weights: image arithmetic that would take seconds under Hermes, and here runs off its thread.
// `pixels` holds two images of one size: the boundaries, then the probability of the subject. `maskWeight` is the cost
// of a pixel that goes against that probability, relative to a pixel's length of edge.
import { createImageOperators } from './imageOperators.mjs';
import { createGraph } from './onnxGraph.mjs';
import { addColorInput, addMaskOutput } from './pixelNodes.mjs';

/** The first version whose Pad takes axes. */
const OPSET_VERSION = 18;
const IMAGE_AXES = [2, 3];
/** An edge along a boundary of this strength costs half as much as one along none. */
const HALF_COST_STRENGTH = 0.17;
/** The level of the mask at which a pixel is as likely inside as outside. */
const EDGE_LEVEL = 0.46;
const STEP_COUNT = 56;
/** The largest step at which the iteration is stable. */
const STEP_SIZE = Math.sqrt(1 / 8);

/**
 * Returns the mask that differs least from `modelMask` and has the cheapest edge: a short one along `boundaries`. This
 * minimizes a weighted total variation with the primal-dual iteration of Chambolle and Pock.
 */
function snapToBoundaries(graph, modelMask, boundaries) {
    const { add, subtract, multiply, divide, max, clip, sqrt, square, diffForward, diffBackward } =
        createImageOperators(graph);
    const inverseEdgeCost = add(1, square(divide(boundaries, HALF_COST_STRENGTH)));
    const firstMask = clip(add(multiply(subtract(modelMask, EDGE_LEVEL), 2), 0.5), 0, 1);
    const pull = multiply(subtract(firstMask, 0.5), multiply(graph.addInput('maskWeight', 'FLOAT', [1]), 2));
    const initialStates = [firstMask, firstMask, ...IMAGE_AXES.map(() => multiply(modelMask, 0))];

    return graph.addLoop(graph.addIntegers([STEP_COUNT], []), initialStates, (_, [mask, forecast, ...flows]) => {
        const freeFlows = IMAGE_AXES.map((axis, index) =>
            add(flows[index], multiply(diffForward(forecast, axis), STEP_SIZE)),
        );
        const excess = max(1, multiply(sqrt(add(...freeFlows.map(square))), inverseEdgeCost));
        const nextFlows = freeFlows.map((flow) => divide(flow, excess));
        const divergence = add(...IMAGE_AXES.map((axis, index) => diffBackward(nextFlows[index], axis)));
        const nextMask = clip(add(mask, multiply(add(divergence, pull), STEP_SIZE)), 0, 1);
        return [nextMask, subtract(multiply(nextMask, 2), mask), ...nextFlows];
    });
}

export function buildMaskRefiner() {
    const graph = createGraph(OPSET_VERSION);
    const images = graph.addChannelsFirst(addColorInput(graph, [2, 'height', 'width', 4]));
    const selectIndex = (value, axis, index) => graph.addNode('Gather', [value, graph.addIntegers([index])], { axis });
    const [boundaries, modelMask] = [0, 1].map((index) => selectIndex(selectIndex(images, 0, index), 1, 0));
    const mask = snapToBoundaries(graph, modelMask, boundaries);
    addMaskOutput(graph, graph.addNode('AveragePool', [mask], { kernel_shape: [3, 3], pads: [1, 1, 1, 1] }));
    return graph.encodeModel();
}
