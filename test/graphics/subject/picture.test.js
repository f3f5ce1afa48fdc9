import * as skia from '@shopify/react-native-skia';
import * as fc from 'fast-check';
import { analyzePhoto } from '../../../src/graphics/subject/analyzePhoto';
import { createPicture } from '../../../src/graphics/subject/createPicture';
import { FULL_CROP } from '../../../src/utilities/create/framing';
import { createFakeInference } from '../../fakes/fakeInference';
import { paintImage } from '../../support/paintImage';
import { readPixel } from '../../support/readPixel';
import { isInSubject, loadPicture } from './pictureSteps';

const FIGURE = [
    { color: 'red', circle: [80, 60, 20] },
    { color: 'red', circle: [80, 110, 36] },
];
const FAILING_INFERENCE = { runModel: () => Promise.reject(new Error('No runtime')) };

const paintPhoto = (shapes, background = 'skyblue') => paintImage({ width: 200, height: 200, background }, shapes);

describe('the subject', () => {
    test('fills the picture with a small margin', async () => {
        const { framing } = await loadPicture(paintPhoto(FIGURE));

        expect(Object.values(framing.crop).map((edge) => Math.round(20 * edge) / 20)).toEqual([0.2, 0.2, 0.6, 0.75]);
    });

    test('has the box of its body in picture units', async () => {
        const inference = createFakeInference({ hasSubject: true });
        const analysis = await analyzePhoto(skia, { image: paintPhoto(FIGURE) }, { inference });
        const rect = { x: 900, y: 650, width: 200, height: 200 };
        const face = { bounds: rect, bodyRect: rect, keypoints: [], landmarks: [], isGuessed: true };

        const [{ bounds, bodyRect }] = createPicture(skia, { ...analysis, faces: [face] }).faces;

        expect(bodyRect).toEqual(bounds);
    });

    test('is white in the mask', async () => {
        const { mask } = await loadPicture(paintPhoto(FIGURE));

        expect(readPixel(mask.encodeToBytes(), { x: 0.5, y: 0.6 })).toEqual([255, 255, 255, 255]);
        expect(readPixel(mask.encodeToBytes(), { x: 0.05, y: 0.05 })).toEqual([0, 0, 0, 255]);
    });

    test('names the edge that cuts it off', async () => {
        const { cutEdges } = await loadPicture(paintPhoto([...FIGURE, { color: 'red', rect: [60, 120, 40, 80] }]));

        expect(cutEdges).toEqual({ left: false, top: false, right: false, bottom: true });
    });

    test('loses a speck beside it', async () => {
        const { silhouette } = await loadPicture(paintPhoto([...FIGURE, { color: 'red', circle: [115, 50, 5] }]));

        expect(silhouette).toHaveLength(1);
    });

    test('loses a notch at the bottom edge', async () => {
        const body = { color: 'red', rect: [30, 120, 100, 80] };
        const picture = await loadPicture(paintPhoto([...FIGURE, body, { color: 'white', circle: [80, 200, 10] }]));

        expect(isInSubject(picture, { x: 0.4, y: 0.98 })).toBe(true);
    });

    test('lies inside the picture for any photo size', async () => {
        const length = fc.integer({ min: 1, max: 300 });
        const property = fc.asyncProperty(length, length, async (width, height) => {
            const shapes = [{ color: 'red', circle: [width / 3, height, Math.max(width, height) / 3] }];
            const picture = await loadPicture(paintImage({ width, height, background: 'skyblue' }, shapes), {
                background: 'subject',
            });
            const points = picture.silhouette?.flat() ?? [];

            expect(points.every(({ x, y }) => x >= 0 && y >= 0 && x <= picture.width && y <= picture.height)).toBe(
                true,
            );
        });

        await fc.assert(property, {
            seed: 12,
            numRuns: 8,
            examples: [
                [1, 1],
                [300, 1],
            ],
        });
    });
});

describe('the whole photo', () => {
    test.each([
        ['nothing stands out', []],
        ['only a small blob stands out, like an eye', [{ color: 'red', circle: [100, 100, 25] }]],
        ['objects lie scattered', [40, 100, 160].map((x) => ({ color: 'red', rect: [x - 20, 40, 40, 100] }))],
        ['a building stands half outside it', [{ color: 'red', rect: [0, 30, 90, 120] }]],
        ['the subject fills it', [{ color: 'red', circle: [100, 100, 125] }]],
    ])('is drawn when %s', async (_, shapes) => {
        const picture = await loadPicture(paintPhoto(shapes));

        expect(picture).toMatchObject({ hasBackground: true, silhouette: null, framing: { crop: FULL_CROP } });
    });

    test('gives way to a small blob when the user asks for the subject', async () => {
        const picture = await loadPicture(paintPhoto([{ color: 'red', circle: [100, 100, 25] }]), {
            background: 'subject',
        });

        expect(picture.hasBackground).toBe(false);
    });

    test('keeps its subject’s silhouette when the user asks for it', async () => {
        const picture = await loadPicture(paintPhoto(FIGURE), { background: 'photo' });

        expect(picture).toMatchObject({ hasBackground: true, framing: { crop: FULL_CROP } });
        expect(isInSubject(picture, { x: 0.4, y: 0.55 })).toBe(true);
    });

    test('is drawn when inference fails, and the analysis holds the error', async () => {
        const analysis = await analyzePhoto(skia, { image: paintPhoto(FIGURE) }, { inference: FAILING_INFERENCE });

        expect(analysis.error.message).toBe('No runtime');
        expect(createPicture(skia, analysis)).toMatchObject({ hasBackground: true, framing: { crop: FULL_CROP } });
    });
});

test('a manual crop wins over the automatic one', async () => {
    const framing = { quarterTurns: 0, crop: { left: 0, top: 0, right: 0.75, bottom: 1 } };

    expect(await loadPicture(paintPhoto(FIGURE), { framing })).toMatchObject({ framing, hasBackground: false });
});

test('an aborted analysis runs no model', async () => {
    const inference = createFakeInference();

    await analyzePhoto(skia, { image: paintPhoto(FIGURE) }, { inference, signal: { aborted: true } });

    expect(inference.runModel).not.toHaveBeenCalled();
});

describe('a mask stroke', () => {
    const createDot = (mode, point) => ({ mode, points: [point], radius: 0.05 });

    test('keeps a part of the background, also outside the automatic crop', async () => {
        const picture = await loadPicture(paintPhoto(FIGURE), { maskStrokes: [createDot('keep', { x: 0.9, y: 0.1 })] });

        expect(isInSubject(picture, { x: 0.9, y: 0.1 })).toBe(true);
        expect(picture.framing.crop.right).toBeGreaterThan(0.95);
    });

    test('removes a part of the subject', async () => {
        const picture = await loadPicture(paintPhoto(FIGURE), {
            maskStrokes: [createDot('remove', { x: 0.4, y: 0.55 })],
        });

        expect(isInSubject(picture, { x: 0.4, y: 0.55 })).toBe(false);
    });

    test('turns with the photo', async () => {
        const framing = { quarterTurns: 1, crop: { left: 0.1, top: 0.1, right: 1, bottom: 1 } };
        const picture = await loadPicture(paintPhoto(FIGURE), {
            framing,
            maskStrokes: [createDot('keep', { x: 0.8, y: 0.1 })],
        });

        expect(isInSubject(picture, { x: 0.9, y: 0.8 })).toBe(true);
    });
});

describe('a transparent photo', () => {
    const paintSnowman = () =>
        paintPhoto(
            FIGURE.map((shape) => ({ ...shape, color: 'white' })),
            'transparent',
        );

    test('has its opaque part as the subject', async () => {
        const picture = await loadPicture(paintSnowman());

        expect([0.55, 0.6].map((x) => isInSubject(picture, { x, y: 0.55 }))).toEqual([true, false]);
    });

    test('keeps that outline as it is', async () => {
        expect((await loadPicture(paintSnowman())).canComplete).toBe(false);
    });

    test('keeps that subject when inference fails', async () => {
        const analysis = await analyzePhoto(skia, { image: paintSnowman() }, { inference: FAILING_INFERENCE });

        expect(createPicture(skia, analysis).hasBackground).toBe(false);
    });

    test('is drawn on white', async () => {
        const { image } = await loadPicture(paintSnowman());

        expect(readPixel(image.encodeToBytes(), { x: 0, y: 0 })).toEqual([255, 255, 255, 255]);
    });
});
