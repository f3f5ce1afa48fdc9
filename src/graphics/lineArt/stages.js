import { measureFaces } from './faces';
import { measureCoat } from './fur/measureCoat';
import { locatePetHeads } from './fur/petHeads';
import { findHair } from './hair/findHair';
import { measureHands } from './hands';
import { collectLines } from './lines/collectLines';
import { weighLines } from './lines/weighLines';
import { mergeRegions } from './outlines/mergeRegions';
import { traceArcs } from './outlines/traceArcs';
import { measurePets } from './pets';
import { detectLines } from './pixels/detectLines';
import { measureEdgeRatio } from './pixels/edgeRatio';
import { blurPlanes } from './pixels/gaussianBlur';
import { convertToPlanes } from './pixels/grayscale';
import { measureTexture } from './pixels/measureTexture';
import { readRegionMaps } from './pixels/regionMaps';
import { renderMask } from './pixels/renderMask';
import { resizePhoto } from './pixels/resizePhoto';
import { finishSilhouette } from './silhouette';
import { findEyeSpots } from './toys/eyeSpots';
import { findPartArcs } from './toys/partArcs';
import { measureToyFace } from './toys/toyFace';
import { measureDrawing } from './tracing';
import { createSubjectTest } from './workingPixels';

// A stage takes the results of all earlier stages and a renderer, and returns its own results by name. A result whose
// name ends in `Map` is a pixel map, `{ width, height, data }`; the file that makes it names its channels.

/** At the coarse scale a shadow's edge looks sharp, so a step in lightness counts for less. */
const COARSE_STEP_WEIGHT = 0.7;

const FIRST_STAGES = [
    ({ picture }, renderer) => resizePhoto(renderer, picture.image),
    ({ largePhoto }, renderer) => ({ edgeRatio: measureEdgeRatio(renderer, largePhoto) }),
];

/** All that a photo of a line drawing needs. */
const DRAWING_STAGES = [...FIRST_STAGES, ({ picture }, renderer) => ({ tracing: measureDrawing(picture, renderer) })];

const PHOTO_STAGES = [
    ...FIRST_STAGES,
    ({ picture }, renderer) => ({ portraits: measureFaces(picture, renderer) }),
    ({ picture }, renderer) => ({ hands: measureHands(picture, renderer) }),
    ({ picture }, renderer) => ({ pets: measurePets(picture, renderer) }),
    (results) => ({ isOnSubject: createSubjectTest(results), petHeads: locatePetHeads(results) }),
    (results, renderer) => ({ mask: renderMask(renderer, results) }),
    ({ photo, mask }, renderer) => ({ planes: convertToPlanes(renderer, photo, mask) }),
    ({ planes }, renderer) => ({ textureMap: measureTexture(renderer, planes) }),
    (results) => ({ coat: measureCoat(results) }),
    (results) => ({ silhouette: finishSilhouette(results) }),
];

const BLUR_STAGES = [
    ({ planes, blur }, renderer) => blurPlanes(renderer, planes, blur),
    ({ blurredPlanes, mask }, renderer) => ({ fine: detectLines(renderer, blurredPlanes, mask, 1) }),
    ({ coarsePlanes, mask }, renderer) => ({ coarse: detectLines(renderer, coarsePlanes, mask, COARSE_STEP_WEIGHT) }),
    (results, renderer) => ({
        fineMap: renderer.readPixelMap(results.fine.lines),
        coarseMap: renderer.readPixelMap(results.coarse.lines),
        ...readRegionMaps(renderer, results),
    }),
    (results) => ({ hair: findHair(results), eyeSpots: findEyeSpots(results) }),
    ({ cornerMap }) => ({ arcs: traceArcs(cornerMap) }),
    (results) => ({ merges: mergeRegions(results.arcs, results) }),
    (results) => collectLines(results),
    (results) => ({ toyFace: measureToyFace(results) }),
    (results) => ({ partArcs: findPartArcs(results), candidates: weighLines(results) }),
];

/** `pictureStages` run once, starting from `{ picture }`. `blurStages` follow them, once per value of `blur`. */
export function getStages({ isDrawing }) {
    return isDrawing
        ? { pictureStages: DRAWING_STAGES, blurStages: [] }
        : { pictureStages: PHOTO_STAGES, blurStages: BLUR_STAGES };
}
