import * as skia from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { parseLineArt } from '../../../src/graphics/drawing/parseLineArt';
import { convertPhoto } from '../../../src/graphics/lineArt/convertPhoto';
import { decodeImage } from '../../../src/graphics/page/decodeImage';
import { createFakeInference } from '../../fakes/fakeInference';
import { drawPhoto, formatDisc } from '../../support/lineArtSteps';
import { labelPaperAreas } from '../../support/paperAreas';
import { realInference } from '../../support/realInference';

const drawDisc = () => ({ image: drawPhoto('skyblue', [{ path: formatDisc(60, 45, 30), color: 'navy' }]) });

async function labelFixture(fileName) {
    const photo = { image: decodeImage(skia, readFileSync(`test/fixtures/${fileName}`)) };
    const { lineArt } = await convertPhoto(skia, photo, { inference: realInference, isCropped: false });
    return labelPaperAreas(parseLineArt(lineArt));
}

describe('a white snowman on transparency', () => {
    let snowman;

    beforeAll(async () => {
        snowman = await labelFixture('snowman.png');
    });

    test('gets a closed outline', () => {
        const labels = [
            { x: 100, y: 100 },
            { x: 992, y: 1740 },
        ].map(snowman.getLabel);

        expect(labels).toEqual([1, 2]);
    });

    test('gets solid eyes', () => {
        const isInk = [843, 992, 1141].map((x) => snowman.getLabel({ x: x - 10, y: 730 }) === 0);

        expect(isInk).toEqual([true, false, true]);
    });
});

test('four drawn rings of different widths gain no loops', async () => {
    expect((await labelFixture('rings.png')).areas).toHaveLength(5);
});

test('draws the whole photo in a frame when inference fails, and reports the error', async () => {
    const inference = { runModel: () => Promise.reject(new Error('no runtime')) };

    const { lineArt, inferenceError } = await convertPhoto(skia, drawDisc(), { inference });

    expect(inferenceError.message).toBe('no runtime');
    expect(labelPaperAreas(parseLineArt(lineArt)).areas).toHaveLength(3);
});

test('resolves to null after an abort', async () => {
    const abortController = new AbortController();
    const options = {
        inference: createFakeInference(),
        signal: abortController.signal,
        onProgress: () => abortController.abort(),
    };

    expect(await convertPhoto(skia, drawDisc(), options)).toBeNull();
});
