import { getImageSize, scaleSize } from './renderer';

/** The long edge at which details are found. Eyes in a half-length portrait need this much. */
const DETAIL_LONG_EDGE = 960;
/** Enlarging a photo further only makes its edges look out of focus. */
const MAX_ENLARGEMENT = 2;

/** Returns the opaque photo at the detail size. `image` comes from framePhoto, so it is too small to alias. */
export function resizePhoto(renderer, image) {
    const size = getImageSize(image);
    const scale = Math.min(MAX_ENLARGEMENT, DETAIL_LONG_EDGE / Math.max(size.width, size.height));
    return renderer.resizeImage(image, scaleSize(size, scale));
}
