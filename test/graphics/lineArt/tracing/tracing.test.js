import * as skia from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { getBounds } from '../../../../src/graphics/drawing/curves';
import { createRenderer } from '../../../../src/graphics/lineArt/pixels/renderer';
import { drawTracing, measureDrawing } from '../../../../src/graphics/lineArt/tracing';
import { decodeImage } from '../../../../src/graphics/page/decodeImage';
import { paintImage } from '../../../support/paintImage';
import { loadPicture } from '../../subject/pictureSteps';

const PAPER = { width: 200, height: 200, background: 'white' };
const STANDARD = { simplicity: 0, widths: { outline: 13 } };
const RING = { color: 'black', circle: [100, 100, 70], strokeWidth: 2 };
const SHADOW = { color: 'rgba(0, 0, 0, 0.22)', rect: [90, 0, 110, 200] };

const measureImage = async (image) => measureDrawing(await loadPicture(image), createRenderer(skia));

/** The width of each contour, in pixels of the photo. */
function getDiameters({ fills }) {
    return fills
        .flat()
        .map(getBounds)
        .map(({ left, right }) => Math.round(((right - left) * PAPER.width) / 2480));
}

test.each([
    ['in ink', [RING]],
    ['in pencil', [{ ...RING, color: '#A0A0A0' }]],
    ['half in shadow', [RING, SHADOW]],
])('a ring %s becomes one ring of its own width', async (_, shapes) => {
    const ink = drawTracing(await measureImage(paintImage(PAPER, shapes)), STANDARD);

    expect(getDiameters(ink)).toEqual([142, 138]);
    expect(ink.strokes).toEqual([]);
});

test('a thicker style widens the lines', async () => {
    const { strokes } = drawTracing(await measureImage(paintImage(PAPER, [RING])), {
        ...STANDARD,
        widths: { outline: 19 },
    });

    expect(strokes.map(({ width }) => width)).toEqual([6, 6]);
});

test.each([
    ['a portrait', () => decodeImage(skia, readFileSync('dev/samples/photo.jpg'))],
    ['a solid shape on white', () => paintImage(PAPER, [{ color: 'gray', circle: [100, 100, 70] }])],
])('%s is not a drawing', async (_, createImage) => {
    expect(await measureImage(createImage())).toBeNull();
});
