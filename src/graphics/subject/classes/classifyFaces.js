import { createRange } from '../../../utilities/math/series';
import { findSharpestLayer } from '../../photo/layers';
import { createSquare, getCenter } from '../../photo/rects';
import { getRollDegrees } from '../faceKeypoints';
import { sumGroups } from './classifyRect';

const INPUT_SIZE = { width: 224, height: 224 };
/** In face sizes. */
const VIEW_SIZE = 1.4;
/** The model's first class is the age of 1. */
const AGE_GROUPS = { baby: createRange(0, 2), adult: createRange(16, 99), senior: createRange(54, 99) };
/** A larger group is traced, and needs no ages. */
const MAX_FACE_COUNT = 6;

async function classifyFace(runner, layers, { bounds, keypoints }) {
    const rect = createSquare(getCenter(bounds), VIEW_SIZE * bounds.width);
    const view = { rect, size: INPUT_SIZE, angle: getRollDegrees(keypoints) };
    const pixelMap = runner.readLayer(findSharpestLayer(layers, bounds), view);
    const { ageProbabilities, masculinity } = await runner.runModel('faceClassifier', [pixelMap]);
    return { ageGroups: sumGroups(AGE_GROUPS, ageProbabilities), femininity: 1 - masculinity[0] };
}

/** Resolves to `faces`, each with the probabilities of its `ageGroups` and its `femininity` (0-1). */
export async function classifyFaces(runner, layers, faces) {
    if (faces.length > MAX_FACE_COUNT) {
        return faces;
    }
    const classifiedFaces = [];
    for (const face of faces) {
        classifiedFaces.push({ ...face, ...(await classifyFace(runner, layers, face)) });
    }
    return classifiedFaces;
}
