// Runs the real models on dev/samples/photo.jpg. Positions are fractions of the photo.
import * as skia from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { getDistance } from '../../../src/graphics/drawing/curves';
import { decodeImage } from '../../../src/graphics/page/decodeImage';
import { PART_CHANNELS } from '../../../src/graphics/subject/segmentPeople';
import { FULL_CROP } from '../../../src/utilities/create/framing';
import { createRange } from '../../../src/utilities/math/series';
import { createFakeInference } from '../../fakes/fakeInference';
import { renderer } from '../../support/lineArtSteps';
import { realInference } from '../../support/realInference';
import { getPhotoPoint, isInSubject, loadPicture } from './pictureSteps';

const LEFT_IRIS = 468;
const portrait = decodeImage(skia, readFileSync('dev/samples/photo.jpg'));

/** Returns the name of the likeliest part at a position in the photo. */
function findPart({ parts, framing: { crop } }, { x, y }) {
    const { width, height, data } = renderer.readPixelMap(parts);
    const column = Math.round(((x - crop.left) / (crop.right - crop.left)) * width);
    const row = Math.round(((y - crop.top) / (crop.bottom - crop.top)) * height);
    return Object.keys(PART_CHANNELS).find((part) => data[4 * (row * width + column) + PART_CHANNELS[part]] > 128);
}

/** Returns the gray level of the strongest boundary in column `x` of the photo, between `top` and `bottom`. */
function measureBoundary({ boundaries, framing: { crop } }, x, [top, bottom]) {
    const { width, height, data } = renderer.readPixelMap(boundaries);
    const column = Math.round(((x - crop.left) / (crop.right - crop.left)) * width);
    const getRow = (y) => Math.round(((y - crop.top) / (crop.bottom - crop.top)) * height);
    return Math.max(...createRange(getRow(top), getRow(bottom)).map((row) => data[4 * (row * width + column)]));
}

describe('a portrait', () => {
    let picture;
    beforeAll(async () => {
        picture = await loadPicture(portrait, { inference: realInference, isCropped: false });
    });

    test.each([
        ['hair', { x: 0.44, y: 0.07 }, true],
        ['suit', { x: 0.35, y: 0.8 }, true],
        ['shuttle', { x: 0.82, y: 0.3 }, false],
        ['flag', { x: 0.05, y: 0.2 }, false],
    ])('has the %s at %j in its subject: %s', (_, point, isExpected) => {
        expect(isInSubject(picture, point)).toBe(isExpected);
    });

    test('has a clear boundary at the hairline, and none across the shaded sleeve', () => {
        expect(measureBoundary(picture, 0.44, [0.1, 0.17])).toBeGreaterThan(90);
        expect(measureBoundary(picture, 0.14, [0.58, 0.68])).toBeLessThan(60);
    });

    test.each([
        ['hair', { x: 0.44, y: 0.09 }],
        ['face', { x: 0.39, y: 0.25 }],
        ['body', { x: 0.435, y: 0.36 }],
        [undefined, { x: 0.35, y: 0.8 }],
    ])('shows the part %s at %j', (part, point) => {
        expect(findPart(picture, point)).toBe(part);
    });

    test('has no hands, since the photo shows none', () => {
        expect(picture.hands).toEqual([]);
    });

    test.each([
        ['left iris', LEFT_IRIS, { x: 0.397, y: 0.198 }],
        ['right iris', 473, { x: 0.482, y: 0.203 }],
        ['tip of the nose', 1, { x: 0.438, y: 0.255 }],
    ])('has a landmark on the %s', (_, index, expectedPoint) => {
        expect(getDistance(getPhotoPoint(picture, picture.faces[0].landmarks[index]), expectedPoint)).toBeLessThan(
            0.01,
        );
    });
});

describe('someone who is lying down', () => {
    let picture;
    beforeAll(async () => {
        picture = await loadPicture(portrait, {
            inference: realInference,
            framing: { quarterTurns: 1, crop: FULL_CROP },
        });
    });

    test('has a landmark on the left iris', () => {
        const iris = getPhotoPoint(picture, picture.faces[0].landmarks[LEFT_IRIS]);

        expect(getDistance(iris, { x: 0.802, y: 0.397 })).toBeLessThan(0.01);
    });

    test('has hair beside the forehead', () => {
        expect(findPart(picture, { x: 0.91, y: 0.44 })).toBe('hair');
    });
});

test('keeps the body of a cat that the subject segmenter misses', async () => {
    const runModel = (modelName, inputs) =>
        (modelName === 'subjectSegmenter' ? createFakeInference() : realInference).runModel(modelName, inputs);

    const picture = await loadPicture(decodeImage(skia, readFileSync('dev/samples/cat.jpg')), {
        inference: { runModel },
    });

    expect(isInSubject(picture, { x: 0.15, y: 0.6 })).toBe(true);
});

test.each([
    ['cat.jpg', true],
    ['photo.jpg', false],
])('classifies whether the subject of %s is a cat: %s', async (fileName, isCat) => {
    const image = decodeImage(skia, readFileSync(`dev/samples/${fileName}`));

    const { classes } = await loadPicture(image, { inference: realInference });

    expect(classes.cat > 0.5).toBe(isCat);
});

test('leaves out somebody beside the subject whose head is outside the photo', async () => {
    const surface = skia.Skia.Surface.Make(760, 512);
    const { XYWHRect, Paint } = skia.Skia;
    surface.getCanvas().drawImageRect(portrait, XYWHRect(20, 200, 280, 312), XYWHRect(0, 0, 290, 512), Paint());
    surface.getCanvas().drawImageRect(portrait, XYWHRect(42, 0, 470, 512), XYWHRect(290, 0, 470, 512), Paint());

    const picture = await loadPicture(surface.makeImageSnapshot(), { inference: realInference, isCropped: false });

    expect([0.15, 0.6].map((x) => isInSubject(picture, { x, y: 0.6 }))).toEqual([false, true]);
});

test('finds somebody whose face shows only in the close-up', async () => {
    const surface = skia.Skia.Surface.Make(4000, 3000);
    surface.getCanvas().clear(skia.Skia.Color('#8899AA'));
    surface.getCanvas().drawImage(portrait, 0, 0);

    const { faces, hasBackground } = await loadPicture(surface.makeImageSnapshot(), { inference: realInference });

    expect([faces.length, hasBackground]).toEqual([1, false]);
});

test('keeps all of a group of 12', async () => {
    const surface = skia.Skia.Surface.Make(1500, 560);
    for (let index = 0; index < 12; index += 1) {
        const target = skia.Skia.XYWHRect(250 * (index % 6), 280 * Math.floor(index / 6), 250, 280);
        surface.getCanvas().drawImageRect(portrait, skia.Skia.XYWHRect(100, 0, 250, 280), target, skia.Skia.Paint());
    }

    const { faces, hasBackground } = await loadPicture(surface.makeImageSnapshot(), { inference: realInference });

    expect([faces.length, hasBackground]).toEqual([12, false]);
});

test('does not take a snowman for a person', async () => {
    const snowman = decodeImage(skia, readFileSync('test/fixtures/snowman.png'));

    expect((await loadPicture(snowman, { inference: realInference })).faces).toEqual([]);
});
