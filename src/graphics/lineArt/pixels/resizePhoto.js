import { getImageSize, scaleSize } from './renderer';

/** Lengths in the later stages are working pixels, of which the picture's long edge has this many. */
const WORKING_LONG_EDGE = 800;
/** Enlarging a photo further only makes its edges look out of focus. */
const MAX_ENLARGEMENT = 2;
/** Bilinear sampling aliases below half size, so the photo is first reduced to this multiple of the working size. */
const INTERMEDIATE_SCALE = 1.2;

/** Returns the working `size`, `photo` at that size, and the `largePhoto` that it was reduced from. */
export function resizePhoto(renderer, image) {
    const imageSize = getImageSize(image);
    const scale = Math.min(MAX_ENLARGEMENT, WORKING_LONG_EDGE / Math.max(imageSize.width, imageSize.height));
    const largeScale = Math.min(MAX_ENLARGEMENT, INTERMEDIATE_SCALE * scale);
    const largePhoto = renderer.resizeImage(image, scaleSize(imageSize, largeScale));
    const size = scaleSize(imageSize, scale);
    return { size, largePhoto, photo: renderer.resizeImage(largePhoto, size) };
}
