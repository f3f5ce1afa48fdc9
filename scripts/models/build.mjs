// npm run build:models. It also runs after each install.
import { mkdirSync, writeFileSync } from 'node:fs';
import { buildBoundaryDetector } from './boundaries/boundaryDetector.mjs';
import { buildFaceClassifier } from './faceClassifier.mjs';
import { buildMaskRefiner } from './maskRefiner.mjs';
import {
    buildAnimalSegmenter,
    buildFaceDetector,
    buildFaceLandmarker,
    buildHandLandmarker,
    buildImageClassifier,
    buildPalmDetector,
    buildPersonSegmenter,
    buildPoseLandmarker,
    buildSubjectSegmenter,
} from './modelGraphs.mjs';
import { buildObjectDetector } from './objectDetector.mjs';
import { buildPetPartDetector } from './petPartDetector.mjs';

const OUTPUT_URL = new URL('../../assets/models/', import.meta.url);
const MODEL_BUILDERS = {
    animalSegmenter: buildAnimalSegmenter,
    boundaryDetector: buildBoundaryDetector,
    faceClassifier: buildFaceClassifier,
    faceDetector: buildFaceDetector,
    faceLandmarker: buildFaceLandmarker,
    handLandmarker: buildHandLandmarker,
    imageClassifier: buildImageClassifier,
    maskRefiner: buildMaskRefiner,
    objectDetector: buildObjectDetector,
    palmDetector: buildPalmDetector,
    personSegmenter: buildPersonSegmenter,
    petPartDetector: buildPetPartDetector,
    poseLandmarker: buildPoseLandmarker,
    subjectSegmenter: buildSubjectSegmenter,
};

mkdirSync(OUTPUT_URL, { recursive: true });
for (const [modelName, buildModel] of Object.entries(MODEL_BUILDERS)) {
    writeFileSync(new URL(`${modelName}.onnx`, OUTPUT_URL), await buildModel());
}
