import * as skia from '@shopify/react-native-skia';
import { createConverter } from '../../../src/graphics/lineArt/createConverter';
import { FILTER_PRESETS } from '../../../src/utilities/create/filterPresets';
import { convertPicture, createWholePicture, drawPhoto, formatDisc } from '../../support/lineArtSteps';

const { standard, detailed } = FILTER_PRESETS;
const drawDisc = () =>
    createWholePicture(
        drawPhoto('beige', [{ path: formatDisc(30, 20, 14), color: 'teal' }], { width: 60, height: 40 }),
    );

async function recordProgress(converter, filter) {
    const progressValues = [];
    await converter.convert(filter, { onProgress: (progress) => progressValues.push(progress) });
    return progressValues;
}

test('reports rising progress up to 1 for the first conversion', async () => {
    const progressValues = await recordProgress(createConverter(skia, drawDisc()), standard);

    expect(progressValues.length).toBeGreaterThan(10);
    expect(progressValues).toEqual(progressValues.map((_, index) => (index + 1) / progressValues.length));
});

test('runs no stage again for a change of threshold and thickness', async () => {
    const converter = createConverter(skia, drawDisc());
    await converter.convert(standard);

    expect(await recordProgress(converter, { ...standard, threshold: 20, thickness: 5 })).toEqual([1]);
});

test('gives the same page whichever filter came before', async () => {
    const converter = createConverter(skia, drawDisc());
    await converter.convert(detailed);

    expect(await converter.convert(standard)).toEqual(await convertPicture(drawDisc()));
});

test('resolves to null after an abort, and completes the next conversion', async () => {
    const converter = createConverter(skia, drawDisc());
    const abortController = new AbortController();
    const onProgress = (progress) => progress > 0.5 && abortController.abort();

    expect(await converter.convert(detailed, { signal: abortController.signal, onProgress })).toBeNull();
    expect(await converter.convert(standard)).toEqual(await convertPicture(drawDisc()));
});

test('resolves to null when it is disposed of midway', async () => {
    const converter = createConverter(skia, drawDisc());

    expect(await converter.convert(standard, { onProgress: converter.dispose })).toBeNull();
});

test('gives shading only while it is switched on', async () => {
    const converter = createConverter(skia, drawDisc());

    const shaded = await converter.convert({ ...standard, hasShading: true });
    const plain = await converter.convert(standard);

    expect(shaded.drawing.shading.rect).toEqual({ x: 0, y: 0, width: 2480, height: 1653 });
    expect(plain.drawing.shading).toBeUndefined();
});
