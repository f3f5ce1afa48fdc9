// Soft gray tone, as in a grayscale coloring book.
import { getCorners } from '../../photo/rects';
import { shadeCartoon } from './shadeCartoon';
import { shadePhoto } from './shadePhoto';

const JPEG_QUALITY = 80;

/** Returns the `shading` of the Drawing of a Figure: over its subject, or over all of it if it has a background. */
export function createShading({ silhouette, hasBackground, isRedrawn }, results, renderer) {
    const { grays, rect } = isRedrawn
        ? shadeCartoon({ ...results, silhouette }, renderer)
        : shadePhoto({ ...results.picture, silhouette }, renderer);
    return {
        jpeg: grays.encodeToBase64(renderer.skia.ImageFormat.JPEG, JPEG_QUALITY),
        rect,
        clipContours: hasBackground ? [getCorners(rect)] : silhouette,
    };
}
