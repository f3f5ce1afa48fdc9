import { realInference } from '../../support/realInference';

const SIZE = 96;

/**
 * Each property is the x at which the subject ends in that input, and `fineLevel` is the subject's gray level in the fine
 * mask. Resolves to where the subject ends in the result.
 */
async function refineEdge({ photo, fine, coarse = 0, person = 0 }, fineLevel = 255) {
    const createImage = (edges, levels = [255, 255, 255]) =>
        Array.from({ length: SIZE * SIZE }, (_, index) => [
            ...edges.map((edge, channel) => (index % SIZE < edge ? levels[channel] : 0)),
            255,
        ]).flat();
    const data = Uint8Array.from([
        ...createImage([photo, 0, 0]),
        ...createImage([fine, coarse, person], [fineLevel, 255, 255]),
    ]);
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

test('drops a doubtful part beside a person', async () => {
    expect(await refineEdge({ photo: 0, fine: 70, coarse: 30, person: 30 }, 170)).toBeLessThan(35);
});

test('keeps what a person holds if the fine mask is sure of it', async () => {
    expect(await refineEdge({ photo: 0, fine: 70, coarse: 30, person: 30 }, 240)).toBeGreaterThan(60);
});

test('keeps a doubtful part of a subject that is no person', async () => {
    expect(await refineEdge({ photo: 0, fine: 70, coarse: 30 }, 170)).toBeGreaterThan(60);
});
