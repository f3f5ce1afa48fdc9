import * as skia from '@shopify/react-native-skia';
import { decodeImage } from '../../../src/graphics/page/decodeImage';
import { cropPhoto } from '../../../src/graphics/photo/cropPhoto';
import { DEFAULT_FRAMING, FULL_CROP } from '../../../src/utilities/create/framing';
import { readPixel } from '../../support/readPixel';
import { encodeSamplePhoto } from '../../support/samplePhoto';
import { createSolidImage } from '../../support/solidImage';

const DISC_COLOR = [192, 24, 24, 255];
const SQUARE_COLOR = [16, 32, 96, 255];

const cropSamplePhoto = (framing) => cropPhoto(skia, { image: decodeImage(skia, encodeSamplePhoto()) }, framing);

test('moves the top-left disc to the top right on a quarter turn', async () => {
    const image = await cropSamplePhoto({ quarterTurns: 1, crop: FULL_CROP });

    expect(readPixel(image.encodeToBytes(), { x: 0.7, y: 0.28 })).toEqual(DISC_COLOR);
});

test('applies the crop to the turned photo', async () => {
    const image = await cropSamplePhoto({ quarterTurns: 1, crop: { left: 0.5, top: 0.6, right: 0.8, bottom: 0.85 } });

    expect(readPixel(image.encodeToBytes(), { x: 0, y: 0 })).toEqual(SQUARE_COLOR);
});

test('reduces the long edge to 1600 px', async () => {
    const image = await cropPhoto(
        skia,
        { image: createSolidImage('red', { width: 2400, height: 30 }) },
        DEFAULT_FRAMING,
    );

    expect([image.width(), image.height()]).toEqual([1600, 20]);
});

test('takes a small crop of a reduced photo from its file, and turns it', async () => {
    const photo = {
        image: createSolidImage('red', { width: 2480, height: 200 }),
        decodeCrop: jest.fn(async () => createSolidImage('red', { width: 1240, height: 200 })),
    };

    const image = await cropPhoto(skia, photo, {
        quarterTurns: 1,
        crop: { left: 0, top: 0, right: 0.5, bottom: 0.25 },
    });

    expect(photo.decodeCrop).toHaveBeenCalledWith({ left: 0, top: 0.5, right: 0.25, bottom: 1 }, 1600);
    expect([image.width(), image.height()]).toEqual([200, 1240]);
});
