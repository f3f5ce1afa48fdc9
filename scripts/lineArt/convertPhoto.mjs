import { createConverter } from '../../src/graphics/lineArt/converter.js';
import { framePhoto } from '../../src/graphics/photo/framePhoto.js';
import { DEFAULT_FRAMING } from '../../src/utilities/create/framing.js';

/** Converts `image` with one `filter`, as Adjust does, and returns `{ lineArt, edgeRatio }`. */
export async function convertPhoto(skia, image, filter) {
    const framedImage = framePhoto(skia, image, DEFAULT_FRAMING);
    const converter = createConverter(skia, framedImage);
    try {
        return await converter.convert(filter);
    } finally {
        converter.dispose();
        framedImage.dispose();
    }
}
