import { decodeImage } from '../page/decodeImage';
import { RASTER_LONG_EDGE } from '../page/pageSize';

/** Resolves to the photo (see cropPhoto.js) in the picked `file`. The caller disposes of its `image`. */
export async function loadPhoto(skia, photoDecoder, file) {
    return {
        image: decodeImage(skia, await photoDecoder.downsamplePhoto(file, RASTER_LONG_EDGE)),
        decodeCrop: async (crop, longEdge) =>
            decodeImage(skia, await photoDecoder.downsamplePhoto(file, longEdge, crop)),
    };
}
