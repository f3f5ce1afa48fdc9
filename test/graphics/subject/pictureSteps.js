import * as skia from '@shopify/react-native-skia';
import { containsPoint } from '../../../src/graphics/drawing/curves';
import { analyzePhoto } from '../../../src/graphics/subject/analyzePhoto';
import { createPicture } from '../../../src/graphics/subject/createPicture';
import { createFakeInference } from '../../fakes/fakeInference';

/** By default, whatever is red in `image` is its subject. */
export async function loadPicture(
    image,
    { inference = createFakeInference({ hasSubject: true }), framing, ...options } = {},
) {
    const analysis = await analyzePhoto(skia, { image }, { inference, framing });
    if (analysis.error) {
        throw analysis.error;
    }
    return createPicture(skia, analysis, options);
}

/** Converts a point of `picture` to fractions of the turned photo. */
export function getPhotoPoint({ width, height, framing: { crop } }, { x, y }) {
    return {
        x: crop.left + (x / width) * (crop.right - crop.left),
        y: crop.top + (y / height) * (crop.bottom - crop.top),
    };
}

export function isInSubject(picture, photoPoint) {
    const contours = picture.silhouette.map((contour) => contour.map((point) => getPhotoPoint(picture, point)));
    return containsPoint(contours, photoPoint);
}
