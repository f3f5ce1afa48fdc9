// The faces of animals other than dogs and cats, and of soft toys. Every length in this directory is in a face space in
// which the head's `size` is HEAD_SIZE.
import { intersectContours, intersectInk, offsetContours, uniteContours } from '../../drawing/clipping';
import { mergeInk } from '../../drawing/drawing';
import { getCorners } from '../../photo/rects';
import { createFaceSpace, mapInkToPicture } from '../featureKit/faceSpace';
import { createSampler, readPatch, renderAlignedImage } from '../featureKit/patch';
import { createPen } from '../featureKit/pen';
import { createEdgeReader } from '../pets/anatomy/supportMap';
import { drawBird, measureBird } from './bird';
import { drawHoofed, measureHoofed } from './hoofed';
import { drawToy, measureToy } from './toy';

const HEAD_SIZE = 50;
const PATCH_SIZE = 256;
const KINDS = {
    bird: { measureFeatures: measureBird, drawFeatures: drawBird },
    hoofed: { measureFeatures: measureHoofed, drawFeatures: drawHoofed },
    toy: { measureFeatures: measureToy, drawFeatures: drawToy },
};

function measureAnimal({ kind, eyes, nose, center, size, angle }, { picture, silhouette, coat, supportMap }, renderer) {
    const radians = (angle * Math.PI) / 180;
    const down = { x: -Math.sin(radians), y: Math.cos(radians) };
    const space = createFaceSpace({ origin: center, down, scale: size / HEAD_SIZE });
    const boundaries = renderAlignedImage(renderer, picture.boundaries, picture, space, PATCH_SIZE);
    const patch = {
        ...readPatch(renderer, picture, space, PATCH_SIZE),
        isPlush: coat === 'plush',
        edges: createEdgeReader(supportMap, space),
        getBoundary: createSampler(renderer.readPixelMap(boundaries), 0),
        silhouette: (silhouette ?? []).map((contour) => contour.map(space.fromPicture)),
    };
    const parts = { eyes: eyes.map(space.fromPicture), nose: nose && space.fromPicture(nose) };
    return { kind, space, silhouette, features: KINDS[kind].measureFeatures(patch, parts) };
}

/** Fits the features of the picture's `animals` to the photo. */
export function measureAnimals(results, renderer) {
    return results.picture.animals.map((animal) => measureAnimal(animal, results, renderer));
}

/** Returns the `silhouette` as the drawn head of a lone animal reshapes it. */
export function fitSilhouetteToAnimal({ animals, silhouette, picture: { width, height, hasBackground } }) {
    if (hasBackground || animals.length !== 1 || !animals[0].features.silhouette) {
        return silhouette;
    }
    const [{ features, space }] = animals;
    // The silhouette is left open where it touches the picture's edge, so no added part may.
    const innerRegion = offsetContours([getCorners({ x: 0, y: 0, width, height })], -1);
    return intersectContours(
        offsetContours(
            features.silhouette.map((contour) => contour.map(space.toPicture)),
            1,
        ),
        uniteContours([silhouette, innerRegion]),
    );
}

/** True if the page shows only a soft toy, whose stitches and pile would look like creases. */
export function isSoftToy({ animals, faces, hasBackground }) {
    return !hasBackground && faces.length === 0 && animals.some(({ kind }) => kind === 'toy');
}

/** Returns `{ ink, clearContours }` for the result of measureAnimals. No other line may enter `clearContours`. */
export function drawAnimals(animals, style) {
    const faces = animals.map(({ kind, space, silhouette, features }) => {
        const { clearContours, ...ink } = KINDS[kind].drawFeatures(features, createPen(space.scale, style));
        const pictureInk = mapInkToPicture(ink, space);
        return {
            ink: silhouette && !features.silhouette ? intersectInk(pictureInk, silhouette) : pictureInk,
            clearContours: clearContours.map((contour) => contour.map(space.toPicture)),
        };
    });
    return {
        ink: mergeInk(faces.map(({ ink }) => ink)),
        clearContours: faces.flatMap(({ clearContours }) => clearContours),
    };
}
