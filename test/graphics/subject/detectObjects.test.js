// Runs the real models on the photos in dev/samples.
import * as skia from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { decodeImage } from '../../../src/graphics/page/decodeImage';
import { isInsideRect } from '../../../src/graphics/photo/rects';
import { analyzePhoto } from '../../../src/graphics/subject/analyzePhoto';
import { detectObjects } from '../../../src/graphics/subject/detectObjects';
import { createModelRunner } from '../../../src/graphics/subject/modelRunner';
import { realInference } from '../../support/realInference';

const loadImage = (fileName) => decodeImage(skia, readFileSync(`dev/samples/${fileName}`));

function detectInSample(fileName) {
    const image = loadImage(fileName);
    const rect = { x: 0, y: 0, width: image.width(), height: image.height() };
    return detectObjects(createModelRunner(skia, realInference), { image, rect });
}

test('finds a cat', async () => {
    expect((await detectInSample('cat.jpg'))[0].kind).toBe('cat');
});

test('bounds a person from the face to the waist, without the shuttle beside her', async () => {
    const [{ kind, bounds }] = await detectInSample('photo.jpg');

    const points = [
        { x: 225, y: 120 },
        { x: 150, y: 450 },
        { x: 470, y: 120 },
    ];
    expect(kind).toBe('person');
    expect(points.map((point) => isInsideRect(bounds, point))).toEqual([true, true, false]);
});

test.each([
    [true, []],
    [false, ['subjectSegmenter', 'boundaryDetector']],
])('with allowsCartoon=%s, analyzes a cat with the slow models %j', async (allowsCartoon, expected) => {
    const runModel = jest.fn(realInference.runModel);

    await analyzePhoto(skia, { image: loadImage('cat.jpg') }, { inference: { runModel }, allowsCartoon });

    const modelNames = runModel.mock.calls.map(([modelName]) => modelName);
    expect(['subjectSegmenter', 'boundaryDetector'].filter((name) => modelNames.includes(name))).toEqual(expected);
});
