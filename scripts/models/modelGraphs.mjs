// Every model takes RGBA bytes as `pixels`, and a mask comes back as bytes, so the app runs no loop over pixels.
import { addTfliteModel } from './addTfliteModel.mjs';
import { MODEL_SOURCES, readModelSource } from './modelSources.mjs';
import { createGraph } from './onnxGraph.mjs';
import { addColorInput, addImageNetScaling, addMaskOutput } from './pixelNodes.mjs';

const U2NET_OPSET_VERSION = 11;
const PERSON_MASK_EXPONENT = 3;
const LANDMARK_OUTPUTS = ['mesh', 'lips', 'leftEye', 'rightEye', 'leftIris', 'rightIris', 'presenceLogit'];

/** Scales `colors` so that the brightest is 1. */
function addBrightening({ addNode, addFloats }, colors) {
    return addNode('Div', [colors, addNode('Max', [addNode('ReduceMax', [colors]), addFloats([1 / 255])])]);
}

export function buildSubjectSegmenter() {
    const graph = createGraph(U2NET_OPSET_VERSION);
    const colors = addColorInput(graph, [1, 'height', 'width', 4]);
    const input = addImageNetScaling(graph, addBrightening(graph, colors));
    addMaskOutput(graph, graph.addOnnxModel(readModelSource(MODEL_SOURCES.subjectSegmenter), input));
    return graph.encodeModel();
}

export function buildPersonSegmenter() {
    const graph = createGraph();
    const input = addColorInput(graph, [1, 256, 256, 4]);
    const [probability] = addTfliteModel(graph, readModelSource(MODEL_SOURCES.personSegmenter), input);
    // The model's haze around a person is mostly background, so only what it is sure of stays bright.
    addMaskOutput(graph, graph.addNode('Pow', [probability, graph.addFloats([PERSON_MASK_EXPONENT])]));
    return graph.encodeModel();
}

function addDetectorOutputs(graph, [regressors, logits]) {
    graph.addOutput('regressors', 'FLOAT', regressors);
    graph.addOutput('scores', 'FLOAT', graph.addNode('Sigmoid', [logits]));
}

export function buildFaceDetector() {
    const graph = createGraph();
    const { addNode, addFloats } = graph;
    const colors = addColorInput(graph, [1, 192, 192, 4]);
    const input = addNode('Sub', [addNode('Mul', [colors, addFloats([2])]), addFloats([1])]);
    addDetectorOutputs(graph, addTfliteModel(graph, readModelSource(MODEL_SOURCES.faceDetector), input));
    return graph.encodeModel();
}

export function buildFaceLandmarker() {
    const graph = createGraph();
    const input = addColorInput(graph, [1, 192, 192, 4]);
    const outputs = addTfliteModel(graph, readModelSource(MODEL_SOURCES.faceLandmarker), input);
    outputs.forEach((value, index) => graph.addOutput(LANDMARK_OUTPUTS[index], 'FLOAT', value));
    return graph.encodeModel();
}

export function buildPalmDetector() {
    const graph = createGraph();
    const input = addBrightening(graph, addColorInput(graph, [1, 192, 192, 4]));
    addDetectorOutputs(graph, addTfliteModel(graph, readModelSource(MODEL_SOURCES.palmDetector), input));
    return graph.encodeModel();
}

export function buildHandLandmarker() {
    const graph = createGraph();
    const input = addColorInput(graph, [1, 224, 224, 4]);
    const [joints, presence] = addTfliteModel(graph, readModelSource(MODEL_SOURCES.handLandmarker), input);
    graph.addOutput('joints', 'FLOAT', joints);
    graph.addOutput('presence', 'FLOAT', presence);
    return graph.encodeModel();
}
