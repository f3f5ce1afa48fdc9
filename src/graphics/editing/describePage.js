import { simplifyCurve } from '../drawing/curves';
import { normalizeLettering } from '../lettering';
import { getCorners } from '../photo/rects';
import { composeTransforms, getFramedView, invertTransform, mapPoints } from './photoTransform';

/** In picture units. The subject's region is stored with the page, and becomes the outline of its cut file. */
const REGION_TOLERANCE = 0.5;

function getSubjectContours({ drawing: { width, height }, silhouette, hasBackground }) {
    if (hasBackground) {
        return [getCorners({ x: 0, y: 0, width, height })];
    }
    return silhouette.map((points) => simplifyCurve(points, REGION_TOLERANCE));
}

/**
 * Returns the layout of `page`, which composePage made of `figure`. `photoTransform` maps photo units to page units, in which
 * `frame` and `subjectRegion` are given. `decorationKey` is null for a page without a scene or lettering.
 */
export function describeLayout({ photoSize, picture, figure, page, recipe }) {
    const { drawing, placement, frame } = page;
    const pictureTransform = { quarterTurns: 0, ...placement };
    const isDecorated = recipe.sceneId !== null || normalizeLettering(recipe.lettering) !== '';
    return {
        photoTransform: composeTransforms(getFramedView(photoSize, picture.framing).transform, pictureTransform),
        frame,
        subjectRegion: getSubjectContours(figure).map((points) => mapPoints(points, pictureTransform)),
        decorationKey: isDecorated ? `${recipe.sceneId ?? 'none'}/${drawing.width}x${drawing.height}` : null,
    };
}

/** Returns the subject's `silhouette` on the analyzed part of the photo, with that view's size and transform. */
export function describeMask({ photoSize, picture, analysis }) {
    const { size, transform } = getFramedView(photoSize, analysis.framing);
    const pictureToPhoto = invertTransform(getFramedView(photoSize, picture.framing).transform);
    const pictureToView = composeTransforms(pictureToPhoto, transform);
    // A picture omits an indistinct subject, which the user can still choose or correct.
    const silhouette = picture.silhouette?.map((points) => mapPoints(points, pictureToView)) ?? analysis.silhouette;
    return { size, photoTransform: transform, silhouette: silhouette ?? [] };
}
