import * as skia from '@shopify/react-native-skia';
import { createRenderer } from '../../../../src/graphics/lineArt/pixels/renderer';
import { createShading } from '../../../../src/graphics/lineArt/shading';
import { getCorners } from '../../../../src/graphics/photo/rects';
import { paintImage } from '../../../support/paintImage';
import { readPixel } from '../../../support/readPixel';
import { loadPicture } from '../../subject/pictureSteps';

const FOLD = { color: 'rgba(0, 0, 0, 0.35)', rect: [58, 0, 4, 120] };

const loadSurface = (background, shapes) => loadPicture(paintImage({ width: 120, height: 120, background }, shapes));
const shadePicture = (picture) => createShading(picture, { picture }, createRenderer(skia));
const readGray = ({ jpeg }, x) => readPixel(Buffer.from(jpeg, 'base64'), { x, y: 0.5 })[0];

describe.each([
    ['pale', '#F0D8C8'],
    ['dark', '#38281F'],
])('on a %s surface', (_, color) => {
    test('a fold is middle gray', async () => {
        expect(readGray(shadePicture(await loadSurface(color, [FOLD])), 0.5) / 255).toBeCloseTo(0.5, 1);
    });

    test('the rest stays white', async () => {
        expect(readGray(shadePicture(await loadSurface(color, [FOLD])), 0.2)).toBeGreaterThan(240);
    });
});

test('a flat photo gets no shading', async () => {
    expect(readGray(shadePicture(await loadSurface('gray', [])), 0.5)).toBe(255);
});

test('ends at the silhouette', async () => {
    const picture = await loadSurface('skyblue', [{ color: 'red', circle: [60, 60, 40] }]);

    expect(shadePicture(picture).clipContours).toEqual(picture.silhouette);
});

test('fades out toward a side beyond which the silhouette is completed', async () => {
    const silhouette = [getCorners({ x: 0, y: -200, width: 2480, height: 2680 })];

    const { jpeg } = shadePicture({ ...(await loadSurface('#F0D8C8', [FOLD])), silhouette });

    const [topGray, bottomGray] = [0.01, 0.98].map((y) => readPixel(Buffer.from(jpeg, 'base64'), { x: 0.5, y })[0]);
    expect(topGray - bottomGray).toBeGreaterThan(100);
});

describe('a redrawn subject', () => {
    const silhouette = [getCorners({ x: 0, y: 0, width: 2400, height: 4000 })];
    const shadeSubject = (hairRegion = []) =>
        createShading(
            { silhouette, isRedrawn: true },
            { cartoon: { faces: [], findHairRegion: () => hairRegion } },
            createRenderer(skia),
        );

    test('is white in the middle', () => {
        expect(readGray(shadeSubject(), 0.5)).toBeGreaterThan(250);
    });

    test('is darker on the right than on the left', () => {
        const shading = shadeSubject();

        expect(readGray(shading, 0.11) - readGray(shading, 0.89)).toBeGreaterThan(40);
    });

    test('is shaded where it reaches beyond the photo', () => {
        const { rect } = shadeSubject();

        expect(rect.y + rect.height).toBeGreaterThan(4000);
    });

    test('has gray hair', () => {
        expect(readGray(shadeSubject(silhouette), 0.5)).toBeLessThan(220);
    });
});
