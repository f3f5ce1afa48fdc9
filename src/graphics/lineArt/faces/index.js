import { intersectInk } from '../../drawing/clipping';
import { getBounds } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { drawPortrait, measurePortrait } from './portrait';

export { fitSilhouette } from './silhouette';

/** Below this the mesh lies beside the face, or on a dog's muzzle. */
const MIN_PRESENCE_LOGIT = 5;

/** Reads a portrait from the pixels of each face of `picture`. Runs once per picture. */
export function measureFaces(picture, renderer) {
    return picture.faces
        .filter((face) => face.presenceLogit > MIN_PRESENCE_LOGIT)
        .map((face) => measurePortrait(picture, face, renderer));
}

/** Draws `portraits` in picture units. No other line belongs inside any of the `clearContours`. */
export function drawFaces(portraits, style) {
    const inks = portraits.map((portrait) => {
        const ink = drawPortrait(portrait, style);
        return portrait.clipRegion ? intersectInk(ink, portrait.clipRegion) : ink;
    });
    const clearContours = portraits.map(({ contour }) => contour);
    return { ink: mergeInk(inks), clearContours, faceBounds: clearContours.map(getBounds) };
}
