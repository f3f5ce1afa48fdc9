import { getCenter, getCorners, isInsideRect } from '../../../src/graphics/photo/rects';
import { addBodyRect, findMissedFaces, replaceGuessedFaces } from '../../../src/graphics/subject/findPeople';
import { REFINED_INDEXES } from '../../../src/graphics/subject/landmarkIndexes';

const PHOTO = { rect: { x: 0, y: 0, width: 1000, height: 1000 } };
const BODY = { kind: 'person', score: 0.8, bounds: { x: 400, y: 200, width: 200, height: 500 } };
const FACE = { bounds: { x: 460, y: 220, width: 80, height: 80 } };

const createBody = (bounds) => ({ ...BODY, bounds: { ...BODY.bounds, ...bounds } });

function createParts(hairRect) {
    const isHair = (pixel) =>
        hairRect !== null && isInsideRect(hairRect, { x: pixel % 256, y: Math.floor(pixel / 256) });
    return Uint8Array.from({ length: 4 * 256 ** 2 }, (_, index) => (index % 4 === 0 && isHair(index / 4) ? 255 : 0));
}

/** The pose has its hips in the middle of each view, and its head below the crown. */
function createRunner({ presence = 1, noseZ = -50, hairRect = null } = {}) {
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
        personSegmenter: { parts: createParts(hairRect) },
        faceLandmarker: Object.fromEntries(
            ['mesh', 'presenceLogit', ...Object.keys(REFINED_INDEXES)].map((name) => [name, new Float32Array(1500)]),
        ),
    };
    return { readLayer: () => null, createMask: () => ({}), runModel: async (modelName) => outputs[modelName] };
}

const findFaces = (photoContent, pose) =>
    findMissedFaces(createRunner(pose), PHOTO, { faces: [], objects: [BODY], people: [], ...photoContent });

test('guesses a face at the head of the pose', async () => {
    const [face] = await findFaces();

    expect(face.isGuessed).toBe(true);
    expect(getCenter(face.bounds)).toEqual({ x: expect.closeTo(500, 0), y: expect.closeTo(268, 0) });
});

describe('a large body without a pose', () => {
    const objects = [createBody({ x: 100, y: 350, width: 800, height: 300 })];

    test('gets a face where its hair is', async () => {
        const [face] = await findFaces(
            { objects },
            { presence: 0.1, hairRect: { x: 20, y: 108, width: 40, height: 40 } },
        );

        expect(isInsideRect({ x: 170, y: 480, width: 60, height: 70 }, getCenter(face.bounds))).toBe(true);
    });

    test('gets no face if it has neither hair nor skin', async () => {
        expect(await findFaces({ objects }, { presence: 0.1 })).toEqual([]);
    });
});

test('guesses a face at the top of a whole body without a pose or hair', async () => {
    const [face] = await findFaces({}, { presence: 0.5 });

    expect(getCenter(face.bounds)).toEqual({ x: expect.closeTo(500, 0), y: expect.closeTo(271, 0) });
});

test('trusts the hair over the pose of somebody who fills the photo', async () => {
    const [face] = await findFaces(
        { objects: [createBody(PHOTO.rect)] },
        { hairRect: { x: 30, y: 20, width: 190, height: 190 } },
    );

    expect(face.bounds.width).toBeGreaterThan(600);
});

test('adds only the companion of somebody whose face shows', async () => {
    const faces = await findFaces({ faces: [FACE], objects: [BODY, createBody({ x: 100 })] });

    expect(faces.map(({ bounds }) => getCenter(bounds).x)).toEqual([expect.closeTo(200, 0)]);
});

test('guesses no more faces in a group of four', async () => {
    const faces = [100, 200, 700, 800].map((x) => ({ bounds: { ...FACE.bounds, x } }));

    expect(await findFaces({ faces })).toEqual([]);
});

test('finds one face in two boxes of one person', async () => {
    expect(await findFaces({ objects: [BODY, createBody({ height: 420 })] })).toHaveLength(1);
});

test('trusts a doubtful body that the segmenter marks too', async () => {
    expect(await findFaces({ objects: [{ ...BODY, score: 0.4 }], people: [getCorners(BODY.bounds)] })).toHaveLength(1);
});

test('trusts a doubtful body with a sure pose', async () => {
    expect(await findFaces({ objects: [{ ...BODY, score: 0.4 }] })).toHaveLength(1);
});

test("finds no face on a doubtful body that is also a dog's", async () => {
    const objects = ['person', 'dog'].map((kind) => ({ ...BODY, kind, score: 0.4 }));

    expect(await findFaces({ objects })).toEqual([]);
});

test.each([
    ['at the feet of', { x: 610, y: 500 }, 1],
    ['far behind', { x: 610, y: 150 }, 0],
])('counts the faces of a small person who faces away %s an adult', async (_, position, expected) => {
    const objects = [BODY, createBody({ ...position, width: 80, height: 200 })];

    expect(await findFaces({ faces: [FACE], objects }, { noseZ: 50 })).toHaveLength(expected);
});

test('finds the hair of somebody whose pose the model fits to their neighbor', async () => {
    const objects = [BODY, createBody({ x: 300, y: 200, width: 400, height: 520 })];

    const [face] = await findFaces({ faces: [FACE], objects }, { hairRect: { x: 45, y: 20, width: 40, height: 40 } });

    expect(getCenter(face.bounds).x).toBeCloseTo(360, -1);
});

test.each([
    ['a distant person', createBody({ width: 40, height: 100 }), {}],
    ['somebody half out of the photo', createBody({ x: 0 }), {}],
    ['a doubtful body with a doubtful pose', { ...BODY, score: 0.4 }, { presence: 0.92 }],
    [
        'a doubtful body that fills half the photo',
        { ...createBody({ x: 100, width: 850, height: 600 }), score: 0.4 },
        {},
    ],
    ['a shape without a pose that the photo cuts off', createBody({ y: 500 }), { presence: 0.5 }],
    ['a small person who faces away', createBody({ width: 70 }), { noseZ: 50 }],
])('finds no face for %s', async (_, body, pose) => {
    expect(await findFaces({ objects: [body] }, pose)).toEqual([]);
});

test.each([
    ['plays with', 200, 1],
    ['is cut off above', 0, 0],
])('counts the faces of somebody who %s a pet', async (_, y, expected) => {
    expect(await findFaces({ objects: [createBody({ y }), { ...BODY, kind: 'dog' }] })).toHaveLength(expected);
});

test('finds somebody at the side of the photo who is alone with a pet', async () => {
    expect(await findFaces({ objects: [createBody({ x: 0 }), { ...BODY, kind: 'dog' }] })).toHaveLength(1);
});

test('drops a guessed face once a face shows on its body', () => {
    const face = { ...FACE, bodyRect: BODY.bounds };

    expect(replaceGuessedFaces([{ ...face, isGuessed: true }, face])).toEqual([face]);
});

test('keeps a guessed face beside a face that shows if neither has a body', () => {
    const faces = [true, false].map((isGuessed) => ({ ...FACE, bodyRect: null, isGuessed }));

    expect(replaceGuessedFaces(faces)).toEqual(faces);
});

test('gives a face the body at whose top it lies', () => {
    const tallBody = createBody({ y: 0, height: 800 });

    expect(addBodyRect(FACE, [tallBody, BODY], PHOTO.rect).bodyRect).toBe(BODY.bounds);
});
