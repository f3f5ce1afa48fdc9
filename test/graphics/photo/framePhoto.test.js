import * as skia from '@shopify/react-native-skia';
import { decodeImage } from '../../../src/graphics/page/decodeImage';
import { framePhoto } from '../../../src/graphics/photo/framePhoto';
import { DEFAULT_FRAMING, FULL_CROP } from '../../../src/utilities/create/framing';
import { readPixel } from '../../support/readPixel';
import { encodeSamplePhoto } from '../../support/samplePhoto';
import { createSolidImage } from '../../support/solidImage';

const DISC_COLOR = [192, 24, 24, 255];
const SQUARE_COLOR = [16, 32, 96, 255];

const frameSamplePhoto = (framing) => framePhoto(skia, decodeImage(skia, encodeSamplePhoto()), framing);

test('moves the top-left disc to the top right on a quarter turn', () => {
    const image = frameSamplePhoto({ quarterTurns: 1, crop: FULL_CROP });

    expect(readPixel(image.encodeToBytes(), { x: 0.7, y: 0.28 })).toEqual(DISC_COLOR);
});

test('applies the crop to the turned photo', () => {
    const image = frameSamplePhoto({ quarterTurns: 1, crop: { left: 0.5, top: 0.6, right: 0.8, bottom: 0.85 } });

    expect(readPixel(image.encodeToBytes(), { x: 0, y: 0 })).toEqual(SQUARE_COLOR);
});

test('treats transparency as white', () => {
    const image = framePhoto(skia, createSolidImage('transparent'), DEFAULT_FRAMING);

    expect(readPixel(image.encodeToBytes(), { x: 0.5, y: 0.5 })).toEqual([255, 255, 255, 255]);
});

test('reduces the long edge to 1600 px', () => {
    const image = framePhoto(skia, createSolidImage('red', { width: 2400, height: 30 }), DEFAULT_FRAMING);

    expect([image.width(), image.height()]).toEqual([1600, 20]);
});
