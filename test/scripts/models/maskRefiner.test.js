import { realInference } from '../../support/realInference';

const SIZE = 96;

/** Each function gives the gray level of a column. Resolves to the x at which the subject ends in the result. */
async function refineEdge(getBoundary, getMask) {
    const createImage = (getLevel) =>
        Array.from({ length: SIZE * SIZE }, (_, index) => [getLevel(index % SIZE), 0, 0, 255]);
    const data = Uint8Array.from([getBoundary, getMask].map(createImage).flat(2));
    const { mask } = await realInference.runModel('maskRefiner', {
        pixels: { data, dims: [2, SIZE, SIZE, 4] },
        maskWeight: { data: [0.14], dims: [1] },
    });
    return mask.subarray((SIZE * SIZE) / 2).findIndex((level) => level < 128);
}

const createRidge = (center) => (x) => Math.max(0, 160 - 50 * Math.abs(x + 1 - center));
const createStep = (edge) => (x) => (x < edge ? 255 : 0);

test('keeps the edge of a mask without boundaries', async () => {
    expect(await refineEdge(() => 0, createStep(40))).toBe(40);
});

test('does not move a certain edge to a distant boundary', async () => {
    expect(await refineEdge(createRidge(60), createStep(40))).toBe(40);
});

test.each([36, 44])('moves an uncertain edge to within a pixel of the boundary at x=%d', async (x) => {
    const getSoftStep = (column) => Math.min(255, Math.max(0, 128 - 8 * (column - 39.5)));

    expect(Math.abs((await refineEdge(createRidge(x), getSoftStep)) - x)).toBeLessThanOrEqual(1);
});
