import { getImageSize, scaleSize } from './renderer';

/** The long edge at which strokes and accents are found. Eyes in a half-length portrait need this much. */
const DETAIL_LONG_EDGE = 960;
/** Outlines are found at this share of the detail size, which halves the number of arcs. */
const OUTLINE_SCALE = 2 / 3;
/** Enlarging a photo further only makes its edges look out of focus. */
const MAX_ENLARGEMENT = 2;

/** Returns the opaque photo at both working sizes. The sample count does not depend on the size of `image`. */
export function resizePhoto(renderer, image) {
    const size = getImageSize(image);
    const scale = Math.min(MAX_ENLARGEMENT, DETAIL_LONG_EDGE / Math.max(size.width, size.height));
    const detailSize = scaleSize(size, scale);
    const supersampled = renderer.resizeImage(image, scaleSize(detailSize, 2));
    const detailPhoto = renderer.resizeImage(supersampled, detailSize);
    return { detailPhoto, outlinePhoto: renderer.resizeImage(detailPhoto, scaleSize(detailSize, OUTLINE_SCALE)) };
}
