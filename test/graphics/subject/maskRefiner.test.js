import { MASK_LEVEL } from '../../../src/graphics/subject/modelRunner';
import { realInference } from '../../support/realInference';

const SIZE = 96;
const PIXEL_COUNT = SIZE * SIZE;

/** On a plain photo, the left half is a body. Only the fine mask has the right half, at `fineLevel`. */
async function isRightHalfKept({ fineLevel, personLevel }) {
    const data = new Uint8Array(2 * 4 * PIXEL_COUNT);
    for (let index = 0; index < PIXEL_COUNT; index += 1) {
        data.set(index % SIZE < SIZE / 2 ? [255, 255, personLevel] : [fineLevel, 0, 0], 4 * (PIXEL_COUNT + index));
    }
    const { mask } = await realInference.runModel('maskRefiner', { data, dims: [2, SIZE, SIZE, 4] });
    return mask[48 * SIZE + 80] >= MASK_LEVEL;
}

test('drops a doubtful part beside a person', async () => {
    expect(await isRightHalfKept({ fineLevel: 170, personLevel: 255 })).toBe(false);
});

test('keeps what a person holds if the fine mask is sure of it', async () => {
    expect(await isRightHalfKept({ fineLevel: 240, personLevel: 255 })).toBe(true);
});

test('keeps a doubtful part of a subject that is no person', async () => {
    expect(await isRightHalfKept({ fineLevel: 170, personLevel: 0 })).toBe(true);
});
