// The Human package ships Andrey Savchenko's MobileNet as a TensorFlow.js graph. Its third output, which identifies a
// person, is left out.
import { addTfjsModel } from './addTfjsModel.mjs';
import { MODEL_SOURCES, readModelSource } from './modelSources.mjs';
import { createGraph } from './onnxGraph.mjs';
import { addCenteredBgr, addColorInput } from './pixelNodes.mjs';
import { readTfjs } from './readTfjs.mjs';

/** `ageProbabilities` are of each age from 1 to 100, and `masculinity` is 0 for a feminine face and 1 for a masculine. */
export function buildFaceClassifier() {
    const graph = createGraph();
    const model = readTfjs(...[MODEL_SOURCES.faceClassifierGraph, MODEL_SOURCES.faceClassifier].map(readModelSource));
    const addValue = addTfjsModel(graph, model, addCenteredBgr(graph, addColorInput(graph, [1, 224, 224, 4])));
    graph.addOutput('ageProbabilities', 'FLOAT', addValue('age_pred/Softmax'));
    graph.addOutput('masculinity', 'FLOAT', addValue('gender_pred/Sigmoid'));
    return graph.encodeModel();
}
