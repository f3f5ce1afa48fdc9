// Every model takes RGBA bytes as `pixels`, and a mask comes back as bytes, so the app runs no loop over pixels.
import { addTfliteModel } from './addTfliteModel.mjs';
import { MODEL_SOURCES, readModelSource } from './modelSources.mjs';
import { createGraph } from './onnxGraph.mjs';
import { addColorInput, addExposureCorrection, addImageNetScaling, addMaskOutput } from './pixelNodes.mjs';

const U2NET_OPSET_VERSION = 11;
/** What the model doubts on a person is more often a patterned sleeve than the background. */
const PERSON_MASK_EXPONENT = 0.7;
const PERSON_CLASSES = { background: 0, hair: 1, bodySkin: 2, faceSkin: 3, accessories: 5 };
const ANIMAL_CLASSES = { bird: 3, cat: 8, cow: 10, dog: 12, horse: 13, sheep: 17 };
const ANIMAL_SEGMENTER_PERSON_CLASS = 15;
const LANDMARK_OUTPUTS = ['mesh', 'lips', 'leftEye', 'rightEye', 'leftIris', 'rightIris', 'presenceLogit'];

/** Scales `colors` so that the brightest is 1. */
function addBrightening({ addNode, addFloats }, colors) {
    return addNode('Div', [colors, addNode('Max', [addNode('ReduceMax', [colors]), addFloats([1 / 255])])]);
}

/** Scales `colors` to run from -1 to 1. */
function addCentering({ addNode, addFloats }, colors) {
    return addNode('Sub', [addNode('Mul', [colors, addFloats([2])]), addFloats([1])]);
}

export function buildSubjectSegmenter() {
    const graph = createGraph(U2NET_OPSET_VERSION);
    const colors = addColorInput(graph, [1, 'height', 'width', 4]);
    const input = addImageNetScaling(graph, addBrightening(graph, colors));
    addMaskOutput(graph, graph.addOnnxModel(readModelSource(MODEL_SOURCES.subjectSegmenter), input));
    return graph.encodeModel();
}

/** Adds a segmenter whose input has `size`. Returns a function that selects the probabilities of some classes. */
function addClassifier(graph, source, size) {
    const input = addCentering(graph, addExposureCorrection(graph, addColorInput(graph, [1, size, size, 4])));
    const probabilities = graph.addNode('Softmax', addTfliteModel(graph, readModelSource(source), input));
    return (classes) => graph.addNode('Gather', [probabilities, graph.addIntegers(classes)], { axis: 3 });
}

/**
 * `parts` is an opaque image of (hair, face skin, body skin). The `mask` also includes clothes and `accessories`, such
 * as hats and what people hold.
 */
export function buildPersonSegmenter() {
    const graph = createGraph();
    const { addNode, addFloats } = graph;
    const { background, hair, faceSkin, bodySkin, accessories } = PERSON_CLASSES;
    const selectClasses = addClassifier(graph, MODEL_SOURCES.personSegmenter, 256);
    const probability = addNode('Sub', [addFloats([1]), selectClasses([background])]);
    addMaskOutput(graph, addNode('Pow', [probability, addFloats([PERSON_MASK_EXPONENT])]));
    const parts = addNode('Max', [selectClasses([hair, faceSkin, bodySkin, background]), addFloats([0, 0, 0, 1])]);
    addMaskOutput(graph, parts, 'parts');
    addMaskOutput(graph, selectClasses([accessories]), 'accessories');
    return graph.encodeModel();
}

/** Also marks `people`, however they are turned. */
export function buildAnimalSegmenter() {
    const graph = createGraph();
    const selectClasses = addClassifier(graph, MODEL_SOURCES.animalSegmenter, 257);
    const probabilities = selectClasses(Object.values(ANIMAL_CLASSES));
    addMaskOutput(graph, graph.addNode('ReduceSum', [probabilities, graph.addIntegers([3])]));
    addMaskOutput(graph, selectClasses([ANIMAL_SEGMENTER_PERSON_CLASS]), 'people');
    return graph.encodeModel();
}

/** `probabilities` are of the 1,000 classes of ImageNet. The model's own first class, the background, is left out. */
export function buildImageClassifier() {
    const graph = createGraph();
    const input = addCentering(graph, addExposureCorrection(graph, addColorInput(graph, [1, 224, 224, 4])));
    const [probabilities] = addTfliteModel(graph, readModelSource(MODEL_SOURCES.imageClassifier), input);
    const [start, end, axis] = [1, 1001, 1].map((value) => graph.addIntegers([value]));
    graph.addOutput('probabilities', 'FLOAT', graph.addNode('Slice', [probabilities, start, end, axis]));
    return graph.encodeModel();
}

function addDetectorOutputs(graph, [regressors, logits]) {
    graph.addOutput('regressors', 'FLOAT', regressors);
    graph.addOutput('scores', 'FLOAT', graph.addNode('Sigmoid', [logits]));
}

export function buildFaceDetector() {
    const graph = createGraph();
    const input = addCentering(graph, addColorInput(graph, [1, 192, 192, 4]));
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

/** The `mask` shows only the person whose `joints` are found. */
export function buildPoseLandmarker() {
    const graph = createGraph();
    const input = addExposureCorrection(graph, addColorInput(graph, [1, 256, 256, 4]));
    const [joints, presence, logits] = addTfliteModel(graph, readModelSource(MODEL_SOURCES.poseLandmarker), input);
    graph.addOutput('joints', 'FLOAT', joints);
    graph.addOutput('presence', 'FLOAT', presence);
    addMaskOutput(graph, graph.addNode('Sigmoid', [logits]));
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
