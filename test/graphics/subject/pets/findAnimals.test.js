// Runs the real model. Positions are pixels of the sample photos.
import * as skia from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { getDistance } from '../../../../src/graphics/drawing/curves';
import { decodeImage } from '../../../../src/graphics/page/decodeImage';
import { drawLayer, renderView } from '../../../../src/graphics/photo/layers';
import { getCorners } from '../../../../src/graphics/photo/rects';
import { createModelRunner } from '../../../../src/graphics/subject/modelRunner';
import { findAnimals } from '../../../../src/graphics/subject/pets/findAnimals';
import { realInference } from '../../../support/realInference';

function loadLayer(path) {
    const image = decodeImage(skia, readFileSync(path));
    return { image, rect: { x: 0, y: 0, width: image.width(), height: image.height() } };
}

const catLayer = loadLayer('dev/samples/cat.jpg');

function searchLayer(layer, subject = {}) {
    return findAnimals(createModelRunner(skia, realInference), layer, {
        silhouette: null,
        faces: [],
        classes: {},
        ...subject,
    });
}

/** Returns a gray 1000 x 700 photo with the cat at each of `rects`, turned counterclockwise by `angle`. */
function placeCats(rects, angle = 0) {
    const size = { width: 1000, height: 700 };
    const rect = { x: 0, y: 0, ...size };
    const image = renderView(skia, { rect, size, angle }, (canvas) => {
        canvas.clear(skia.Skia.Color('gray'));
        rects.forEach((catRect) => drawLayer(skia, canvas, { image: catLayer.image, rect: catRect }));
    });
    return { image, rect };
}

describe('a close-up of a cat', () => {
    let pets;
    beforeAll(async () => {
        pets = await searchLayer(catLayer);
    });

    test('holds one cat', () => {
        expect(pets.map(({ kind }) => kind)).toEqual(['cat']);
    });

    test('has both eyes located', () => {
        expect(getDistance(pets[0].eyes[0], { x: 171, y: 116 })).toBeLessThan(15);
        expect(getDistance(pets[0].eyes[1], { x: 319, y: 135 })).toBeLessThan(15);
    });

    test('is a tabby', () => {
        expect(pets[0].traits.tabby).toBeGreaterThan(0);
    });

    test('has short fur', () => {
        expect(pets[0].traits.longFur).toBeLessThan(0);
    });

    test('has its nose located', () => {
        expect(getDistance(pets[0].nose, { x: 262, y: 242 })).toBeLessThan(20);
    });
});

test('finds two cats of different sizes', async () => {
    const layer = placeCats([
        { x: 0, y: 0, width: 600, height: 400 },
        { x: 680, y: 450, width: 300, height: 200 },
    ]);

    expect(await searchLayer(layer)).toHaveLength(2);
});

test('measures the tilt of a head', async () => {
    const layer = placeCats([{ x: 200, y: 150, width: 600, height: 400 }], 30);

    const [{ angle }] = await searchLayer(layer);

    expect(Math.abs(angle + 23)).toBeLessThan(5);
});

test('finds the head of a cat that lies on its side', async () => {
    const layer = placeCats([{ x: 200, y: 150, width: 600, height: 400 }], 80);

    const [{ angle }] = await searchLayer(layer, { silhouette: [getCorners(layer.rect)] });

    expect(Math.abs(angle + 73)).toBeLessThan(8);
});

test('finds no pet in a portrait of a person', async () => {
    const faces = [{ bounds: { x: 175, y: 78, width: 100, height: 100 } }];

    expect(await searchLayer(loadLayer('dev/samples/photo.jpg'), { faces })).toEqual([]);
});

test('takes a human face that the face detector missed for no animal', async () => {
    const layer = loadLayer('dev/samples/photo.jpg');

    expect(await searchLayer(layer, { silhouette: [getCorners(layer.rect)] })).toEqual([]);
});

test('skips the search for small heads once a large one fills the subject', async () => {
    const runModel = jest.fn(realInference.runModel);

    await findAnimals(createModelRunner(skia, { runModel }), catLayer, { silhouette: null, faces: [] });

    const inputWidths = runModel.mock.calls.map(([, { pixels }]) => pixels.dims[2]);
    expect(Math.max(...inputWidths)).toBeLessThan(400);
});

test('finds no pet in a blank photo', async () => {
    expect(await searchLayer(placeCats([]))).toEqual([]);
});

test('ignores a pet outside the silhouette', async () => {
    const silhouette = [getCorners({ x: 0, y: 0, width: 80, height: 300 })];

    expect(await searchLayer(catLayer, { silhouette })).toEqual([]);
});
