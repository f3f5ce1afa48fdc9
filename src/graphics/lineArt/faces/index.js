import { intersectInk, subtractContours } from '../../drawing/clipping';
import { getBounds, getDistance } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { createShape } from '../../drawing/shapes';
import { mapInkToPicture } from '../featureKit/faceSpace';
import { createPen } from '../featureKit/pen';
import { getDepth } from '../featureKit/rays';
import { drawPortrait, measurePortrait } from './portrait';
import { drawProfile, measureProfile } from './profile';

export { fitSilhouette } from './outline/silhouette';

/** Below this the mesh lies beside the face. */
const MIN_PRESENCE_LOGIT = 0;
/** In face space: how far a portrait's ink reaches beyond its contour, and how far apart two heads can still touch. */
const MAX_STRAND_LENGTH = 18;
const MAX_TOUCHING_DISTANCE = 150;

function isOverlapping(portrait, { space, head }) {
    const distance = getDistance(portrait.space.origin, space.origin) / Math.max(portrait.space.scale, space.scale);
    return (
        distance < MAX_TOUCHING_DISTANCE &&
        portrait.contour.some((point) => getDepth(head, space.fromPicture(point)) > 0)
    );
}

/** Returns the region in which `portrait` shows, or null if neither the picture's edge nor another head cuts it. */
function findVisibleRegion(portrait, nearerPortraits, { width, height }) {
    const overlappingPortraits = nearerPortraits.filter((other) => isOverlapping(portrait, other));
    const { left, top, right, bottom } = getBounds(portrait.contour);
    const edgeDistance = Math.min(left, top, width - right, height - bottom) / portrait.space.scale;
    if (overlappingPortraits.length === 0 && edgeDistance > MAX_STRAND_LENGTH) {
        return null;
    }
    // prettier-ignore
    const frame = createShape([[0, 0], [width, 0], [width, height], [0, height]]);
    return overlappingPortraits.reduce((region, { contour }) => subtractContours(region, [contour]), [frame]);
}

/**
 * Returns a portrait for each face of `picture`: its shape, without pixels and independent of the sliders. Its
 * `contour` is the closed outline of the skin, the ears and any glasses, in picture units.
 */
export function measureFaces(picture, renderer) {
    const portraits = picture.faces
        .map((face) =>
            (face.presenceLogit > MIN_PRESENCE_LOGIT ? measurePortrait : measureProfile)(picture, face, renderer),
        )
        .filter(Boolean)
        .map((portrait) => ({ ...portrait, contour: portrait.head.contour.map(portrait.space.toPicture) }));
    return portraits.map((portrait) => {
        // Of two heads that overlap, the lower one is usually in front, like a child on a lap.
        const nearerPortraits = portraits.filter(({ space }) => space.origin.y > portrait.space.origin.y);
        return { ...portrait, visibleRegion: findVisibleRegion(portrait, nearerPortraits, picture) };
    });
}

function drawFace(portrait, style) {
    const { space, isTemplate, visibleRegion } = portrait;
    const pen = createPen(space.scale, style);
    const ink = mapInkToPicture(isTemplate ? drawProfile(portrait, pen) : drawPortrait(portrait, pen), space);
    return visibleRegion ? intersectInk(ink, visibleRegion) : ink;
}

/** Draws `portraits` in picture units. No other line belongs inside any of the `clearContours`. */
export function drawFaces(portraits, style) {
    const clearContours = portraits.map(({ contour }) => contour);
    return {
        ink: mergeInk(portraits.map((portrait) => drawFace(portrait, style))),
        clearContours,
        faceBounds: clearContours.map(getBounds),
    };
}
