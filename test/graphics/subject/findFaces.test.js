import { getCorners } from '../../../src/graphics/photo/rects';
import { excludeAnimalFaces, findFaces, selectForegroundFaces } from '../../../src/graphics/subject/findFaces';
import { REFINED_INDEXES } from '../../../src/graphics/subject/landmarkIndexes';

const LAYER = { rect: { x: 0, y: 0, width: 1920, height: 1920 } };
const CENTER_ANCHOR_INDEX = 24 * 48 + 24;
// The x and y of the eyes, the nose, the mouth and the ears, from the center of the face.
const PROFILE_KEYPOINTS = [3, -2, 4, -2, 6, 0, 4, 3, -5, 0, 2, 0];
const FRONTAL_KEYPOINTS = [-2, -2, 2, -2, 0, 0, 0, 3, -5, 0, 5, 0];

/** The detector doubts one face in its first view, and gives it `closeScore` in a close one. The mesh never fits. */
function createRunner(keypoints, closeScore) {
    let detectionCount = 0;

    async function runModel(modelName, [view]) {
        if (modelName === 'faceLandmarker') {
            const outputs = ['mesh', ...Object.keys(REFINED_INDEXES)].map((name) => [name, new Float32Array(1404)]);
            return { ...Object.fromEntries(outputs), presenceLogit: [-5] };
        }
        const [scores, regressors] = [new Float32Array(48 * 48), new Float32Array(48 * 48 * 16)];
        const laterScore = view.rect.width < LAYER.rect.width / 4 ? closeScore : 0;
        scores[CENTER_ANCHOR_INDEX] = detectionCount === 0 ? 0.6 : laterScore;
        regressors.set([0, 0, 10, 10, ...keypoints], 16 * CENTER_ANCHOR_INDEX);
        detectionCount += 1;
        return { scores, regressors };
    }
    return { readLayer: (_, view) => view, runModel };
}

test('keeps a doubtful profile that a close view confirms', async () => {
    expect(await findFaces(createRunner(PROFILE_KEYPOINTS, 0.7), LAYER)).toHaveLength(1);
});

test('drops a doubtful profile that a close view doubts too', async () => {
    expect(await findFaces(createRunner(PROFILE_KEYPOINTS, 0.55), LAYER)).toEqual([]);
});

test('drops a doubtful frontal face, which may be a pet', async () => {
    expect(await findFaces(createRunner(FRONTAL_KEYPOINTS, 0.7), LAYER)).toEqual([]);
});

test.each([
    ['beside a large one in the foreground', 400, 2],
    ['far from a large one in the background', 1200, 1],
])('puts a small face %s', (_, x, expectedCount) => {
    const faces = [
        { bounds: { x: 0, y: 0, width: 300, height: 300 } },
        { bounds: { x, y: 0, width: 100, height: 100 } },
    ];

    expect(selectForegroundFaces(faces)).toHaveLength(expectedCount);
});

test.each([
    ['a dog', [], 0],
    ['a child who hugs a dog', [getCorners({ x: 150, y: 150, width: 200, height: 200 })], 1],
])('keeps a face in fur only if a person touches it: %s', (_, people, expectedCount) => {
    const face = { score: 0.7, presenceLogit: 20, bounds: { x: 100, y: 100, width: 100, height: 100 } };
    const animals = [getCorners({ x: 0, y: 0, width: 400, height: 400 })];

    expect(excludeAnimalFaces([face], { animals, people })).toHaveLength(expectedCount);
});
