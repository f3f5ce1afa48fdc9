import { realInference } from '../../support/realInference';

const SIZE = 96;

/** Each argument is the x at which the subject ends in that input. Resolves to where it ends in the result. */
async function refineEdge({ photo, fine, coarse = 0, person = 0 }) {
    const createImage = (edges) =>
        Array.from({ length: SIZE * SIZE }, (_, index) => [
            ...edges.map((edge) => (index % SIZE < edge ? 255 : 0)),
            255,
        ]).flat();
    const data = Uint8Array.from([...createImage([photo, 0, 0]), ...createImage([fine, coarse, person])]);
    const { mask } = await realInference.runModel('maskRefiner', { data, dims: [2, SIZE, SIZE, 4] });
    return mask.subarray((SIZE * SIZE) / 2).findIndex((level) => level < 128);
}

test('snaps the mask to an edge of the photo nearby', async () => {
    expect(await refineEdge({ photo: 42, fine: 40 })).toBe(42);
});

test('prefers the fine mask where the coarse one is slightly wider', async () => {
    expect(await refineEdge({ photo: 0, fine: 40, coarse: 45 })).toBe(40);
});

test.each(['coarse', 'person'])('restores a wide part that only the %s mask has', async (maskName) => {
    expect(await refineEdge({ photo: 0, fine: 30, [maskName]: 64 })).toBe(64);
});
