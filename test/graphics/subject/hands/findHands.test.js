import { getCorners } from '../../../../src/graphics/photo/rects';
import { findHands } from '../../../../src/graphics/subject/hands/findHands';

// The subject's square is the detector's input at ten times the size.
const SUBJECT = {
    silhouette: [getCorners({ x: 480, y: 0, width: 960, height: 1920 })],
    faces: [{ bounds: { x: 760, y: 100, width: 400, height: 400 } }],
    poses: [],
};

/**
 * A palm of 160 units points up at each of `cells` of the detector's fine grid. `fits` are the landmarker's results.
 */
function createRunner(cells, fits = []) {
    const [scores, regressors] = [new Float32Array(2016), new Float32Array(2016 * 18)];
    for (const { column, row } of cells) {
        const index = 2 * (24 * row + column);
        scores[index] = 0.9;
        regressors.set([0, 0, 16, 16, 0, 8, 0, 0, 0, -8], 18 * index);
    }
    const remainingFits = [...fits];

    async function runModel(modelName) {
        if (modelName === 'palmDetector') {
            return { scores, regressors };
        }
        const { score = 0.99, x = 112 } = remainingFits.shift() ?? {};
        const joints = Array.from({ length: 21 }, (_, index) => [x, 171 - 5.9 * index, 0]);
        return { presence: [score], joints: Float32Array.from(joints.flat()) };
    }
    return { readLayer: jest.fn(), runModel: jest.fn(runModel) };
}

const CELL = { column: 12, row: 15 };

test('places the joints in the photo', async () => {
    const [{ joints }] = await findHands(createRunner([CELL]), null, SUBJECT);

    expect(joints[10]).toEqual({ x: expect.closeTo(1000), y: expect.closeTo(1160), z: 0 });
});

test.each([
    ['that the landmark model doubts', CELL, [{ score: 0.7 }, { score: 0.7 }]],
    ['whose fits keep disagreeing', CELL, [{ x: 112 }, { x: 140 }, { x: 140 }]],
    ['beside the subject', { column: 2, row: 15 }, []],
])('drops a hand %s', async (_, cell, fits) => {
    expect(await findHands(createRunner([cell], fits), null, SUBJECT)).toEqual([]);
});

test('keeps a hand whose third fit agrees with its second', async () => {
    const runner = createRunner([CELL], [{ x: 112 }, { x: 140 }, { x: 112 }]);

    expect(await findHands(runner, null, SUBJECT)).toHaveLength(1);
});

test('finds a hand that only a pose shows', async () => {
    const poses = [{ hands: [{ wrist: { x: 1000, y: 1300 }, knuckle: { x: 1000, y: 1100 } }] }];

    expect(await findHands(createRunner([]), null, { ...SUBJECT, poses })).toHaveLength(1);
});

test('runs no model for a subject without a face', async () => {
    const runner = createRunner([CELL]);

    await findHands(runner, null, { ...SUBJECT, faces: [] });

    expect(runner.runModel).not.toHaveBeenCalled();
});

test('takes nine model runs for 24 hands', async () => {
    const rows = [1, 5, 9, 13, 17, 21];
    const runner = createRunner(rows.flatMap((row) => [7, 10, 13, 16].map((column) => ({ column, row }))));

    await findHands(runner, null, SUBJECT);

    expect(runner.runModel).toHaveBeenCalledTimes(9);
});
