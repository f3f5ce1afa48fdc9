import { classifyFaces, isChild } from '../../../src/graphics/subject/classes/classifyFaces';

const LAYER = { rect: { x: 0, y: 0, width: 1000, height: 1000 }, image: { width: () => 1000, height: () => 1000 } };
const AGE_INDEXES = { child: 6, adult: 30 };

async function classifyFace({ width, isGuessed }, adultProbability) {
    const ageProbabilities = new Float32Array(100);
    ageProbabilities[AGE_INDEXES.child] = 1 - adultProbability;
    ageProbabilities[AGE_INDEXES.adult] = adultProbability;
    const runner = { readLayer: () => null, runModel: async () => ({ ageProbabilities, masculinity: [0.5] }) };
    const keypoints = [410, 430, 420, 420, 400, 440].map((x) => ({ x, y: 410 }));
    const face = { bounds: { x: 400, y: 400, width, height: width }, keypoints, isGuessed };
    return (await classifyFaces(runner, [LAYER], [face]))[0];
}

test.each([
    ['sharp', 0.85, false, { width: 200 }],
    ['small', 0.85, true, { width: 40 }],
    ['small', 0.95, false, { width: 40 }],
    ['hidden', 0.95, true, { width: 40, isGuessed: true }],
])('for a %s face with adultProbability=%d, isChild is %s', async (_, adultProbability, expected, face) => {
    expect(isChild(await classifyFace(face, adultProbability))).toBe(expected);
});
