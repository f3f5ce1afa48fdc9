import { getCenter, getCorners } from '../../../src/graphics/photo/rects';
import { findHiddenFaces } from '../../../src/graphics/subject/findHiddenFaces';
import { REFINED_INDEXES } from '../../../src/graphics/subject/landmarkIndexes';

const PHOTO = { rect: { x: 0, y: 0, width: 1000, height: 1000 } };
const BODY = getCorners({ x: 400, y: 200, width: 200, height: 500 });

/** The pose has its hips in the middle of each view, and its head below the crown. */
function createRunner({ presence = 1, noseZ = -50 } = {}) {
    const head = {
        0: [128, 50, noseZ],
        2: [133, 45],
        5: [123, 45],
        7: [140, 48],
        8: [116, 48],
        9: [131, 56],
        10: [125, 56],
    };
    const joints = new Float32Array(5 * 39);
    Object.entries({ ...head, 33: [128, 128], 34: [128, 25.6] }).forEach(([index, values]) =>
        joints.set(values, 5 * index),
    );
    const outputs = {
        poseLandmarker: { joints, presence: [presence] },
        faceDetector: { scores: [] },
        faceLandmarker: Object.fromEntries(
            ['mesh', 'presenceLogit', ...Object.keys(REFINED_INDEXES)].map((name) => [name, new Float32Array(1500)]),
        ),
    };
    return { readLayer: () => null, runModel: async (modelName) => outputs[modelName] };
}

test('guesses a face at the head of the pose', async () => {
    const [face] = await findHiddenFaces(createRunner(), PHOTO, { people: [BODY], animals: [] });

    expect(face.isGuessed).toBe(true);
    expect(getCenter(face.bounds)).toEqual({ x: expect.closeTo(500, 0), y: expect.closeTo(268, 0) });
});

test.each([
    ['a distant person', {}, { people: [getCorners({ x: 0, y: 0, width: 40, height: 100 })] }],
    ['a person who holds a pet', {}, { animals: [getCorners({ x: 0, y: 0, width: 150, height: 150 })] }],
    ['a shape without a pose', { presence: 0.5 }, {}],
    [
        'a small person who faces away',
        { noseZ: 50 },
        { people: [getCorners({ x: 400, y: 200, width: 120, height: 400 })] },
    ],
])('finds none for %s', async (_, pose, regions) => {
    expect(await findHiddenFaces(createRunner(pose), PHOTO, { people: [BODY], animals: [], ...regions })).toEqual([]);
});
