// MediaPipe's custom operators, with which the landmark model looks closer at the lips and at each eye.
// A transform is `{ matrix, offset }`: it maps a crop's pixel, as a row vector, onto the feature map.

function convertLandmarksToTransform({ addNode, addFloats, addIntegers }, { inputs, options }) {
    const landmarks = addNode('Reshape', [inputs[0], addIntegers([-1, 3])]);
    const points = addNode('Gather', [landmarks, addIntegers([0, 1])], { axis: 1 });
    const selectPoints = (indexes) => addNode('Gather', [points, addIntegers(indexes)]);

    const baseline = addNode('Sub', [
        selectPoints([options.right_rotation_idx]),
        selectPoints([options.left_rotation_idx]),
    ]);
    const xAxis = addNode('LpNormalization', [baseline]);
    const yAxis = addNode('MatMul', [xAxis, addFloats([0, 1, -1, 0], [2, 2])]);
    const rotation = addNode('Concat', [xAxis, yAxis], { axis: 0 });

    const uprightPoints = addNode('MatMul', [selectPoints(options.subset_idxs), addNode('Transpose', [rotation])]);
    const minimum = addNode('ReduceMin', [uprightPoints], { axes: [0] });
    const maximum = addNode('ReduceMax', [uprightPoints], { axes: [0] });
    const center = addNode('MatMul', [addNode('Mean', [minimum, maximum]), rotation]);

    const { output_width: width, output_height: height } = options;
    const extent = addNode('Sub', [maximum, minimum]);
    const scale = addNode('Mul', [extent, addFloats([options.scale_x / width, options.scale_y / height])]);
    const matrix = addNode('Mul', [addNode('Transpose', [scale]), rotation]);
    const halfCrop = addNode('MatMul', [addFloats([width / 2, height / 2], [1, 2]), matrix]);
    return { matrix, offset: addNode('Sub', [center, halfCrop]) };
}

function transformPoints({ addNode }, points, { matrix, offset }) {
    return addNode('Add', [addNode('MatMul', [points, matrix]), offset]);
}

function convertTransformTensor(graph, { inputs: [features, transform], inputTensors, outputShape }) {
    const { addNode, addFloats } = graph;
    const [, height, width] = outputShape;
    const [, featureHeight, featureWidth] = inputTensors[0].shape;
    const pixels = Array.from({ length: width * height }, (_, index) => [index % width, Math.floor(index / width)]);
    const points = transformPoints(graph, addFloats(pixels.flat(), [1, height, width, 2]), transform);
    // GridSample takes coordinates from -1 to 1.
    const scaledPoints = addNode('Mul', [points, addFloats([2 / (featureWidth - 1), 2 / (featureHeight - 1)])]);
    const grid = addNode('Sub', [scaledPoints, addFloats([1])]);
    return graph.addChannelsLast(addNode('GridSample', [graph.addChannelsFirst(features), grid], { align_corners: 1 }));
}

/** Multiplies by the 4x4 matrix `factors`, element by element. Only its translation column differs from 1. */
export function scaleTransform({ addNode, addIntegers }, { matrix, offset }, factors) {
    const translationFactors = addNode('Gather', [
        addNode('Reshape', [factors, addIntegers([16])]),
        addIntegers([3, 7]),
    ]);
    return { matrix, offset: addNode('Mul', [offset, translationFactors]) };
}

export const ATTENTION_CONVERTERS = {
    Landmarks2TransformMatrix: convertLandmarksToTransform,
    TransformTensorBilinear: convertTransformTensor,
    TransformLandmarks: (graph, { inputs }) => transformPoints(graph, ...inputs),
};
