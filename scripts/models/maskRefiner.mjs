// A model without weights: image arithmetic that would take seconds under Hermes, and here runs off its thread.
// `pixels` holds two images of one size: the photo, then the fine, coarse and person masks as red, green and blue.
import { createGraph } from './onnxGraph.mjs';
import { addColorInput, addMaskOutput } from './pixelNodes.mjs';

// Widths and distances are in pixels.
/** What the fine mask lacks is a missed part if it lies this far from either mask's edge. */
const MIN_MISSED_DEPTH = 8;
/** Each round of snapping moves the edge by about this much. */
const SNAP_DISTANCES = [4, 2];
/** The mask's uncertainty is averaged over this width, and an uncertain edge is blurred by it. */
const SMOOTHING_WIDTH = 21;
// The mean uncertainty around an edge that is left alone, and around one that is smoothed fully.
const CRISP_UNCERTAINTY = 0.2;
const HIGH_UNCERTAINTY = 0.36;
/** Whiskers, stray hairs and blades of grass are narrower than this. */
const MIN_FEATURE_WIDTH = 5;
/** Subject and background colors whose squared distance is below this say nothing about the edge. */
const COLOR_NOISE = 0.003;
/** The coarse and person masks confirm a pixel of the fine mask when their sum reaches this. */
const CONFIRMING_LEVEL = 0.3;
const EPSILON = 1e-4;

/** Returns operators on channels-first images. Their operands are values of `graph`, or numbers. */
function createImageOperators({ addNode, addFloats, addIntegers }) {
    const toValue = (operand) => (typeof operand === 'number' ? addFloats([operand], []) : operand);
    const createOperator =
        (opType) =>
        (...operands) =>
            addNode(opType, operands.map(toValue));
    const [add, subtract, multiply, divide, min, max, clip] = ['Add', 'Sub', 'Mul', 'Div', 'Min', 'Max', 'Clip'].map(
        createOperator,
    );

    function filterSquare(opType, image, width) {
        const radius = (width - 1) / 2;
        const rows = addNode(opType, [image], { kernel_shape: [1, width], pads: [0, radius, 0, radius] });
        return addNode(opType, [rows], { kernel_shape: [width, 1], pads: [radius, 0, radius, 0] });
    }

    return {
        ...{ add, subtract, multiply, divide, min, max, clip },
        dot: (first, second) => addNode('ReduceSum', [multiply(first, second), addIntegers([1])]),
        findPeak: (image) => addNode('ReduceMax', [image]),
        sumDownward: (image) => addNode('CumSum', [image, addIntegers([2])]),
        blur: (image, width) => filterSquare('AveragePool', image, width),
        dilate: (image, width) => filterSquare('MaxPool', image, width),
        erode: (image, width) => subtract(1, filterSquare('MaxPool', subtract(1, image), width)),
        reduce: (image, factor) =>
            addNode('AveragePool', [image], { kernel_shape: [factor, factor], strides: [factor, factor] }),
        enlarge: (image, factor) =>
            addNode('Resize', [image, '', addFloats([1, 1, factor, factor])], { mode: 'linear' }),
    };
}

/** Beside a person, a part that no other mask confirms is a rail or a car door, unless the fine mask is sure of it. */
function fadeUnconfirmedParts({ add, subtract, multiply, divide, min, findPeak }, [fine, coarse, person]) {
    const measureConfirmation = (level) => min(divide(level, CONFIRMING_LEVEL), 1);
    const hasPerson = measureConfirmation(findPeak(person));
    const fadeWeight = multiply(hasPerson, subtract(1, measureConfirmation(add(coarse, person))));
    const fadedMask = multiply(fine, multiply(fine, fine));
    return add(fine, multiply(fadeWeight, subtract(fadedMask, fine)));
}

/** The fine mask has the best edges, but can miss hair, a pale shirt or half a pet, which the other two restore. */
function restoreMissedParts({ add, subtract, min, max, dilate, erode }, [fine, coarse, person]) {
    const union = min(add(max(fine, coarse), person), 1);
    const missed = subtract(union, fine);
    const width = 2 * MIN_MISSED_DEPTH + 1;
    const deepParts = min(missed, max(erode(union, width), erode(subtract(1, fine), width)));
    return add(fine, min(missed, dilate(deepParts, 4 * MIN_MISSED_DEPTH + 1)));
}

/** Near the mask's edge, gives each pixel to the side whose local color it has, as far as the two sides differ. */
function snapToColors(operators, colors, mask, distance) {
    const { add, subtract, multiply, divide, clip, dot, blur, reduce, enlarge } = operators;
    const [cellColors, cellMask] = [colors, mask].map((image) => reduce(image, distance));
    const averageNearby = (image) => blur(blur(image, 5), 3);

    function measureSide(membership) {
        const weight = multiply(membership, membership);
        const weightSum = add(averageNearby(weight), EPSILON);
        const mean = divide(averageNearby(multiply(weight, cellColors)), weightSum);
        const meanSquare = divide(averageNearby(multiply(weight, dot(cellColors, cellColors))), weightSum);
        return { mean, variance: subtract(meanSquare, dot(mean, mean)) };
    }

    const subject = measureSide(cellMask);
    const background = measureSide(subtract(1, cellMask));
    const difference = subtract(subject.mean, background.mean);
    const contrast = add(dot(difference, difference), EPSILON);
    const noise = add(multiply(add(subject.variance, background.variance), 2), COLOR_NOISE);
    const coverage = blur(cellMask, 3);
    const edgeProximity = multiply(multiply(coverage, subtract(1, coverage)), 4);
    const colorConfidence = enlarge(multiply(edgeProximity, divide(contrast, add(contrast, noise))), distance);

    // A pixel's position on the line from the background's color (0) to the subject's (1).
    const axis = divide(difference, contrast);
    const share = subtract(dot(colors, enlarge(axis, distance)), enlarge(dot(background.mean, axis), distance));
    const colorMask = clip(subtract(multiply(share, 2), 0.5), 0, 1);
    return add(mask, multiply(colorConfidence, subtract(colorMask, mask)));
}

/** Where the models were uncertain, as of paws in grass, a simple edge looks better than a ragged guess. */
function smoothUncertainEdges(operators, snappedMask, modelMask) {
    const { add, subtract, multiply, divide, min, clip, blur, dilate, erode, sumDownward } = operators;
    const uncertainty = blur(multiply(multiply(modelMask, subtract(1, modelMask)), 4), SMOOTHING_WIDTH);
    const smoothingWeight = clip(
        divide(subtract(uncertainty, CRISP_UNCERTAINTY), HIGH_UNCERTAINTY - CRISP_UNCERTAINTY),
        0,
        1,
    );
    const crispMask = dilate(erode(snappedMask, MIN_FEATURE_WIDTH), MIN_FEATURE_WIDTH);
    const smoothedMask = blur(blur(crispMask, SMOOTHING_WIDTH), SMOOTHING_WIDTH);
    // An edge with no subject above it is a head or an ear, whose shape matters more.
    const isBelowSubject = min(divide(sumDownward(smoothedMask), 2 * SMOOTHING_WIDTH), 1);
    return blur(
        add(crispMask, multiply(multiply(smoothingWeight, isBelowSubject), subtract(smoothedMask, crispMask))),
        3,
    );
}

export function buildMaskRefiner() {
    const graph = createGraph();
    const operators = createImageOperators(graph);
    const images = graph.addChannelsFirst(addColorInput(graph, [2, 'height', 'width', 4]));
    const selectIndex = (value, axis, index) => graph.addNode('Gather', [value, graph.addIntegers([index])], { axis });
    const [colors, maskChannels] = [0, 1].map((index) => selectIndex(images, 0, index));

    const [fine, coarse, person] = [0, 1, 2].map((channel) => selectIndex(maskChannels, 1, channel));
    const confirmedMask = fadeUnconfirmedParts(operators, [fine, coarse, person]);
    const modelMask = restoreMissedParts(operators, [confirmedMask, coarse, person]);
    const snappedMask = SNAP_DISTANCES.reduce(
        (mask, distance) => snapToColors(operators, colors, mask, distance),
        modelMask,
    );
    addMaskOutput(graph, smoothUncertainEdges(operators, snappedMask, modelMask));
    return graph.encodeModel();
}
