import decodeHeic from 'heic-decode';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { RASTER_LONG_EDGE } from '../../src/graphics/page/pageSize.js';
import { isPhotoTooLarge, MAX_PHOTO_MEGAPIXELS } from '../../src/utilities/create/photoLimits.js';

const INPUT_OPTIONS = { limitInputPixels: false, failOn: 'error' };

async function explainFailure(operation) {
    try {
        return await operation();
    } catch (error) {
        throw new Error('the file is empty, damaged or not an image', { cause: error });
    }
}

/** sharp reads the header of a HEIC file, but has no decoder for its pixels. */
async function openHeic(bytes) {
    const { width, height, data } = await decodeHeic({ buffer: bytes });
    return sharp(data, { raw: { width, height, channels: 4 } });
}

async function readPixels(bytes, compression) {
    const photo = compression === 'hevc' ? await openHeic(bytes) : sharp(bytes, INPUT_OPTIONS).autoOrient();
    return photo
        .resize(RASTER_LONG_EDGE, RASTER_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
        .toColorspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
}

/**
 * Does what the platform's decoder does on a phone: returns the file at `filePath` as an upright SkImage of at most
 * the page size. The size limit is checked before any pixel is decoded.
 */
export async function decodePhoto({ Skia, AlphaType, ColorType }, filePath) {
    const bytes = await readFile(filePath);
    const { width, height, compression } = await explainFailure(() => sharp(bytes, INPUT_OPTIONS).metadata());
    if (isPhotoTooLarge({ width, height })) {
        throw new Error(`${width}x${height} pixels exceed the limit of ${MAX_PHOTO_MEGAPIXELS} megapixels`);
    }
    const { data, info } = await explainFailure(() => readPixels(bytes, compression));
    const pixelFormat = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const imageInfo = { width: info.width, height: info.height, ...pixelFormat };
    return Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(data), 4 * info.width);
}
