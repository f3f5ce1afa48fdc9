import { Asset } from 'expo-asset';
import { NativeModules } from 'react-native';
import { createInference } from './inference';

const MODEL_ASSETS = {
    animalSegmenter: () => require('../../assets/models/animalSegmenter.onnx'),
    boundaryDetector: () => require('../../assets/models/boundaryDetector.onnx'),
    faceClassifier: () => require('../../assets/models/faceClassifier.onnx'),
    faceDetector: () => require('../../assets/models/faceDetector.onnx'),
    faceLandmarker: () => require('../../assets/models/faceLandmarker.onnx'),
    handLandmarker: () => require('../../assets/models/handLandmarker.onnx'),
    imageClassifier: () => require('../../assets/models/imageClassifier.onnx'),
    maskRefiner: () => require('../../assets/models/maskRefiner.onnx'),
    objectDetector: () => require('../../assets/models/objectDetector.onnx'),
    palmDetector: () => require('../../assets/models/palmDetector.onnx'),
    personSegmenter: () => require('../../assets/models/personSegmenter.onnx'),
    petPartDetector: () => require('../../assets/models/petPartDetector.onnx'),
    poseLandmarker: () => require('../../assets/models/poseLandmarker.onnx'),
    subjectSegmenter: () => require('../../assets/models/subjectSegmenter.onnx'),
};

// The package throws on import without its native bindings, as in Expo Go. Metro treats an error in a late import as
// fatal, even inside a try block, so the bindings are installed first.
function loadRuntime() {
    if (!globalThis.OrtApi && !NativeModules.Onnxruntime?.install()) {
        throw new Error('The native module Onnxruntime is missing or cannot install its bindings');
    }
    return require('onnxruntime-react-native');
}

async function locateModel(modelName) {
    const { localUri } = await Asset.fromModule(MODEL_ASSETS[modelName]()).downloadAsync();
    // The package strips "file://" from the URI but does not decode the rest.
    return decodeURIComponent(localUri);
}

export function createDeviceInference() {
    return createInference({ loadRuntime, locateModel });
}
