import { measureAnatomy } from './anatomy';
import { readSupportMap } from './anatomy/supportMap';
import { hasNoCreases, measureAnimals } from './animals';
import { separateHeads } from './bodies/separateHeads';
import { excludePartEdges, tracePartOutlines } from './bodies/tracePartOutlines';
import { arrangeCartoon } from './cartoons';
import { closeSmallCuts } from './closeSmallCuts';
import { collectCreases } from './creases/collectCreases';
import { detectCreases } from './creases/detectCreases';
import { collectEdges } from './edges/collectEdges';
import { detectEdges } from './edges/detectEdges';
import { measureFaces } from './faces';
import { fitSilhouetteToBouquets, measureFlowers } from './flowers';
import { excludePets, measureFur } from './fur';
import { measureCoat } from './fur/measureCoat';
import { locatePetHeads } from './fur/petHeads';
import { findHair } from './hair/findHair';
import { styleSilhouette } from './hair/styleHairEdge';
import { measureHands } from './hands';
import { collectOutlines } from './outlines/collectOutlines';
import { detectOutlines } from './outlines/detectOutlines';
import { measurePets } from './pets';
import { completeHead } from './pets/head/completeHead';
import { measureEdgeRatio } from './pixels/edgeRatio';
import { measureGradients } from './pixels/flowField';
import { blurPlanes, denoisePlanes } from './pixels/gaussianBlur';
import { convertToPlanes } from './pixels/grayscale';
import { measureTexture } from './pixels/measureTexture';
import { readMaskMap, readSmallMaps } from './pixels/readSmallMaps';
import { renderMask } from './pixels/renderMask';
import { resizePhoto } from './pixels/resizePhoto';
import { finishSilhouette } from './silhouette';
import { classifySubject } from './subjectKind';
import { measureDrawing } from './tracing';
import { createSubjectTest } from './workingPixels';

// A stage takes the results of all earlier stages and a renderer, and returns its own results by name. A result whose
// name ends in `Map` is a pixel map, `{ width, height, data }`; the file that makes it names its channels.

const FIRST_STAGES = [
    ({ picture }, renderer) => resizePhoto(renderer, picture.image),
    ({ largePhoto }, renderer) => ({ edgeRatio: measureEdgeRatio(renderer, largePhoto) }),
];

/** All that a photo of a line drawing needs. */
const DRAWING_STAGES = [...FIRST_STAGES, ({ picture }, renderer) => ({ tracing: measureDrawing(picture, renderer) })];

const needsTracing = ({ anatomy, picture }) => !anatomy.isComplete || picture.hasBackground;

const MEASURING_STAGES = [
    ...FIRST_STAGES,
    (results) => ({ isOnSubject: createSubjectTest(results) }),
    (results, renderer) => ({ mask: renderMask(renderer, results) }),
    ({ photo, mask }, renderer) => ({ planes: convertToPlanes(renderer, photo, mask) }),
    ({ planes }, renderer) => ({ denoisedPlanes: denoisePlanes(renderer, planes) }),
    (results, renderer) => readSmallMaps(results, renderer),
    ({ planes }, renderer) => ({ textureMap: measureTexture(renderer, planes) }),
    ({ picture }, renderer) => ({ portraits: picture.isCartoon ? [] : measureFaces(picture, renderer) }),
    ({ picture }, renderer) => ({ hands: picture.isCartoon ? [] : measureHands(picture, renderer) }),
    (results, renderer) => ({ maskMap: readMaskMap(results, renderer) }),
    (results) => ({ coat: measureCoat(results) }),
    (results, renderer) => ({ supportMap: readSupportMap(results, renderer) }),
    (results, renderer) => ({ pets: measurePets(results, renderer) }),
    arrangeCartoon,
];

const TRACING_STAGES = [
    measureAnatomy,
    (results) => ({ petHeads: locatePetHeads(results) }),
    (results) => measureFur(results),
    (results, renderer) => (needsTracing(results) ? measureGradients(renderer, results.denoisedPlanes) : {}),
    (results, renderer) => ({
        edges: needsTracing(results) ? collectEdges(detectEdges(results, renderer), results) : [],
    }),
    (results) => ({ subjectKind: classifySubject(results) }),
    (results) => ({ silhouette: finishSilhouette(results) }),
    (results) => ({
        hair: findHair(results),
        partOutlines: [...tracePartOutlines(results), ...separateHeads(results)],
    }),
    (results) => ({ silhouette: styleSilhouette(results) }),
    (results, renderer) => ({ flowers: measureFlowers(results, renderer) }),
    (results) => ({ silhouette: fitSilhouetteToBouquets(results) }),
    (results, renderer) => ({ animals: measureAnimals(results, renderer) }),
    ({ animals, silhouette }) => ({ silhouette: animals[0]?.fittedSilhouette || silhouette }),
    completeHead,
    (results) => ({ silhouette: closeSmallCuts(results) }),
    (results, renderer) => ({ maskMap: readMaskMap(results, renderer) }),
];

/** In a larger group, each person is too small for folds. */
const MAX_CREASED_PERSON_COUNT = 6;

const canShowCreases = ({ picture, isAllFur }) =>
    !isAllFur && !hasNoCreases(picture) && picture.faces.length <= MAX_CREASED_PERSON_COUNT;

const BLUR_STAGES = [
    ({ planes, blur }, renderer) => ({ blurredPlanes: blurPlanes(renderer, planes, blur) }),
    (results, renderer) => ({
        outlineMap: needsTracing(results) ? detectOutlines(results, renderer) : null,
    }),
    (results) => ({ outlines: results.outlineMap ? collectOutlines(results) : [] }),
    (results) => ({ outlines: excludePets(results) }),
    (results) => ({ outlines: excludePartEdges(results) }),
    (results, renderer) => ({
        creaseMap: canShowCreases(results) ? detectCreases(results, renderer) : null,
    }),
    (results) => ({ creases: results.creaseMap ? collectCreases(results) : [] }),
];

const skipForCartoon = (stage) => (results, renderer) => (results.cartoon ? {} : stage(results, renderer));

/** `pictureStages` run once, starting from `{ picture }`. `blurStages` follow them, once per value of `blur`. */
export function getStages({ isDrawing }) {
    return isDrawing
        ? { pictureStages: DRAWING_STAGES, blurStages: [] }
        : {
              pictureStages: [...MEASURING_STAGES, ...TRACING_STAGES.map(skipForCartoon)],
              blurStages: BLUR_STAGES.map(skipForCartoon),
          };
}
