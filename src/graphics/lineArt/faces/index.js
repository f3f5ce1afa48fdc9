// People's faces are drawn from templates, which the face mesh and the photo position and shape:
//   measuring/  reads the photo's pixels, and holds the thresholds that were tuned on photos
//   outline/    shapes the closed outline of the head
//   features/   shapes and draws what lies inside it
// Start at measurePortrait.js. Lengths in this directory are in face space, where a face is about 100 units tall.
import { intersectInk } from '../../drawing/clipping';
import { getBounds } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { FACE_SIZE, mapInkToPicture } from '../featureKit/faceSpace';
import { createPen } from '../featureKit/pen';
import { drawPortrait } from './drawPortrait';
import { PEN_GROWTH } from './lineStyle';
import { measurePortrait } from './measurePortrait';
import { estimatePose } from './measuring/estimatePose';
import { findVisibleRegion } from './outline/visibleRegion';

export { fitSilhouette } from './outline/silhouette';

/**
 * Returns a portrait for each face of `picture`: its shape, without pixels and independent of the sliders. Its
 * `contour` is the closed outline of the skin, the ears and any glasses, in picture units.
 */
export function measureFaces(picture, renderer) {
    const portraits = picture.faces
        .filter(({ isGuessed }) => !isGuessed)
        .map((face) => estimatePose(picture, face, renderer))
        .filter(Boolean)
        .map((pose) => measurePortrait(picture, pose, renderer));
    return portraits.map((portrait) => ({
        ...portrait,
        visibleRegion: findVisibleRegion(portrait, portraits, picture),
        drawInk: (pen) => drawPortrait(portrait, pen),
    }));
}

function drawFace({ space, visibleRegion, drawInk }, pen) {
    const ink = mapInkToPicture(drawInk(pen), space);
    return visibleRegion ? intersectInk(ink, visibleRegion) : ink;
}

/** Draws traced or cartoon `portraits` in picture units. Each of the `heads` is `{ center, size, outlineWidth }`. */
export function drawFaces(portraits, style) {
    const pens = portraits.map(({ space }) => createPen(space.scale, style, PEN_GROWTH));
    return {
        ink: mergeInk(portraits.map((portrait, index) => drawFace(portrait, pens[index]))),
        faceBounds: portraits.map(({ contour }) => getBounds(contour)),
        heads: portraits.map(({ space: { origin, scale } }, index) => ({
            center: origin,
            size: FACE_SIZE * scale,
            outlineWidth: pens[index].outlineWidth * scale,
        })),
    };
}
