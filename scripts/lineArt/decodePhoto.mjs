import decodeHeic from 'heic-decode';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { RASTER_LONG_EDGE } from '../../src/graphics/page/pageSize.js';
import { FULL_CROP } from '../../src/utilities/create/framing.js';
import { isPhotoTooLarge, MAX_PHOTO_MEGAPIXELS } from '../../src/utilities/create/photoLimits.js';
import { getPixelRect } from '../../src/utilities/photoDecoding.js';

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

async function decodeCrop({ Skia, AlphaType, ColorType }, photo, { x, y, width, height }, longEdge) {
    const { data, info } = await photo
        .clone()
        .extract({ left: x, top: y, width, height })
        .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
        .toColorspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    const pixelFormat = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const imageInfo = { width: info.width, height: info.height, ...pixelFormat };
    return Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(data), 4 * info.width);
}

/**
 * Does what the platform's decoder does on a phone: returns the file at `filePath` as an upright photo,
 * `{ image, decodeCrop }`. The size limit is checked before any pixel is decoded.
 */
export async function decodePhoto(skia, filePath) {
    const bytes = await readFile(filePath);
    const { autoOrient: size, compression } = await explainFailure(() => sharp(bytes, INPUT_OPTIONS).metadata());
    if (isPhotoTooLarge(size)) {
        throw new Error(`${size.width}x${size.height} pixels exceed the limit of ${MAX_PHOTO_MEGAPIXELS} megapixels`);
    }
    return explainFailure(async () => {
        const source = compression === 'hevc' ? await openHeic(bytes) : sharp(bytes, INPUT_OPTIONS).autoOrient();
        const decodeSourceCrop = (crop, longEdge) => decodeCrop(skia, source, getPixelRect(crop, size), longEdge);
        return { image: await decodeSourceCrop(FULL_CROP, RASTER_LONG_EDGE), decodeCrop: decodeSourceCrop };
    });
}
