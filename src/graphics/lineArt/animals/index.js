// The faces of animals other than dogs and cats, and of soft toys. Every length in this directory is in a face space in
// which the head's `size` is HEAD_SIZE.
import { intersectInk, offsetContours, subtractContours } from '../../drawing/clipping';
import { simplifyRegion } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { mapRegion } from '../../drawing/shapes';
import { createEdgeReader } from '../anatomy/supportMap';
import { createFaceSpace, mapInkToPicture } from '../featureKit/faceSpace';
import { readPatch } from '../featureKit/patch';
import { createPen } from '../featureKit/pen';
import { readBoundaries } from '../featureKit/readParts';
import { drawBird, measureBird } from './bird';
import { fitSilhouette } from './fitSilhouette';
import { getLoneKind } from './getLoneKind';
import { drawHoofed, measureHoofed } from './hoofed';
import { drawToy, measureToy } from './toy';

const HEAD_SIZE = 50;
/** The real edge of a drawn head lies within this distance of it. */
const HEAD_MARGIN = 18;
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
    const patch = {
        ...readPatch(renderer, picture, space, PATCH_SIZE),
        isPlush: coat === 'plush',
        edges: createEdgeReader(supportMap, space),
        getBoundary: readBoundaries(renderer, picture, space, PATCH_SIZE),
        silhouette: mapRegion(silhouette ?? [], space.fromPicture),
    };
    const parts = { eyes: eyes.map(space.fromPicture), nose: nose && space.fromPicture(nose) };
    const { headRegion = [], ...features } = KINDS[kind].measureFeatures(patch, parts);
    const head = mapRegion(headRegion, space.toPicture);
    const margin = HEAD_MARGIN * space.scale;
    const canReshape = head.length > 0 && picture.canComplete && getLoneKind(picture);
    const fittedSilhouette = canReshape && fitSilhouette(silhouette, head, margin, picture);
    const removedRegion = fittedSilhouette ? subtractContours(silhouette, fittedSilhouette) : [];
    const clearRegion = [...offsetContours(simplifyRegion(head, space.scale), margin), ...removedRegion];
    return { kind, space, silhouette, fittedSilhouette, features, clearRegion };
}

/** Fits the features of the picture's `animals` to the photo. */
export function measureAnimals(results, renderer) {
    return results.picture.animals.map((animal) => measureAnimal(animal, results, renderer));
}

/** True if the page shows only a bird or soft toys, whose feathers, stitches and pile would look like creases. */
export function hasNoCreases(picture) {
    const { animals, faces, hasBackground } = picture;
    return (
        getLoneKind(picture) === 'bird' ||
        (!hasBackground && faces.length === 0 && animals.some(({ kind }) => kind === 'toy'))
    );
}

/** Returns `{ ink, clearContours }` for the result of measureAnimals. No other line may enter `clearContours`. */
export function drawAnimals(animals, style) {
    const faces = animals.map(({ kind, space, silhouette, fittedSilhouette, features, clearRegion }) => {
        const { clearContours, ...ink } = KINDS[kind].drawFeatures(features, createPen(space.scale, style));
        const pictureInk = mapInkToPicture(ink, space);
        return {
            ink: silhouette && !fittedSilhouette ? intersectInk(pictureInk, silhouette) : pictureInk,
            clearContours: [...clearRegion, ...mapRegion(clearContours, space.toPicture)],
        };
    });
    return {
        ink: mergeInk(faces.map(({ ink }) => ink)),
        clearContours: faces.flatMap(({ clearContours }) => clearContours),
    };
}
