import * as skia from '@shopify/react-native-skia';
import { drawFeatures } from '../../../../../src/graphics/lineArt/cartoons/people/features';
import { locateHead } from '../../../../../src/graphics/lineArt/cartoons/people/measuring/locateHead';
import { readLikeness } from '../../../../../src/graphics/lineArt/cartoons/people/measuring/readLikeness';
import { SIDES } from '../../../../../src/graphics/lineArt/faces/landmarks';
import { readFace } from '../../../../../src/graphics/lineArt/faces/measuring/readFace';
import { createProfileLandmarks } from '../../../../../src/graphics/lineArt/faces/profileTemplate';
import { createPen } from '../../../../../src/graphics/lineArt/featureKit/pen';
import { createRenderer } from '../../../../../src/graphics/lineArt/pixels/renderer';
import { loadSamplePicture, STANDARD } from '../../faces/faceSteps';

let person;
let face;

beforeAll(async () => {
    const picture = await loadSamplePicture();
    const [detectedFace] = picture.faces;
    const renderer = createRenderer(skia);
    const head = locateHead(detectedFace, picture, renderer);
    person = { detectedFace, head, maturity: 1, isFeminine: true, pixelCount: 100, arms: [], isSkin: () => true };
    face = readFace(picture, head, renderer);
}, 120_000);

function mapLandmarks(indexes, mapPoint) {
    return {
        ...face,
        landmarks: face.landmarks.map((point, index) => (indexes.includes(index) ? mapPoint(point) : point)),
    };
}

const widenNose = () =>
    mapLandmarks(
        SIDES.flatMap(({ noseWing }) => noseWing),
        (point) => ({ ...point, x: 1.2 * point.x }),
    );

const closeEyes = () =>
    mapLandmarks(
        SIDES.flatMap(({ upperLid, lowerLid }) => [...upperLid, ...lowerLid]),
        (point) => ({ ...point, y: -18, z: 0 }),
    );

test('keeps a smile that shows teeth', () => {
    const { mouthOpening, showsTeeth } = readLikeness(person, face);

    expect(mouthOpening).toBeGreaterThan(0);
    expect(showsTeeth).toBe(true);
});

test('draws a wider nose wider', () => {
    expect(readLikeness(person, widenNose()).noseWidth).toBeGreaterThan(readLikeness(person, face).noseWidth);
});

test('does not trust the proportions of a tiny face', () => {
    const tinyPerson = { ...person, pixelCount: 12 };

    expect(readLikeness(tinyPerson, widenNose()).noseWidth).toBe(readLikeness(tinyPerson, face).noseWidth);
});

test.each([
    [1, 'open'],
    [0, 'asleep'],
])('draws closed eyes at maturity %s as %s', (maturity, expected) => {
    const { eyeState } = readLikeness({ ...person, maturity }, { ...closeEyes(), youth: 1 - maturity });

    expect(eyeState).toBe(expected);
});

test('draws a baby who looks down at its hands awake', () => {
    const arms = [[{ y: 0 }, { y: 70 }, { y: 140, isVisible: true }]];

    expect(readLikeness({ ...person, maturity: 0, arms }, { ...closeEyes(), youth: 1 }).eyeState).toBe('open');
});

test.each([
    ['a hidden face', () => null],
    [
        'a profile',
        () => ({
            ...face,
            profileDirection: 1,
            landmarks: createProfileLandmarks(1, {
                tragus: { x: -40, y: 0 },
                eyeOpening: 6,
                mouthOpening: 0,
                outsets: new Array(17).fill(0),
            }),
        }),
    ],
])('draws both eyes for %s', (_, createFace) => {
    const { fills } = drawFeatures(readLikeness(person, createFace()), createPen(6, STANDARD));
    const irises = fills.filter((contours) => contours.length > 1 && Math.abs(contours[0][0].y) < 5);

    expect(irises.map(([[{ x }]]) => Math.sign(x))).toEqual([-1, 1]);
});
