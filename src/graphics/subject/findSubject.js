import { sumValues } from '../../utilities/math/series';
import { containsPoint, getSignedArea } from '../drawing/curves';
import { findSharpestLayer, snapToPixels } from '../photo/layers';
import { expandRect, getArea, getBoundingRect, getLongEdge, intersectRects } from '../photo/rects';
import { excludeAnimalFaces, findFaces, selectForegroundFaces } from './findFaces';
import { fitLandmarks } from './fitLandmarks';
import { isDistinctSubject } from './isDistinctSubject';
import { containsFace, removeSpecks } from './removeSpecks';
import { getBodyRect, segmentPeople } from './segmentPeople';
import { traceMask } from './traceSilhouette';

export const NO_SUBJECT = {
    silhouette: null,
    cutLine: null,
    boundaries: [],
    parts: [],
    faces: [],
    hands: [],
    pets: [],
    animals: [],
    isDistinct: false,
};

/** Below its native size, the subject segmenter sees a subject more completely. */
const INPUT_SIZES = { wide: 192, close: 224, animal: 257 };
const LOCATING_SIZE = { width: 96, height: 96 };
/** The surroundings that the close-up includes, as a share of the subject's long edge. */
const CLOSE_UP_MARGIN = 0.12;
/** A wide view can miss the head of a tiny subject, so a close-up spans at least this share of the photo. */
const MIN_CLOSE_UP_SHARE = 0.22;
/** In a photo without a face, a close-up that spans more of it than this shows none either. */
const MAX_SEARCHED_SHARE = 0.75;
/** The animal segmenter marks smaller areas in photos without an animal too. */
const MIN_ANIMAL_SHARE = 0.06;
/** What one mask of each kind counts toward the silhouette, which needs about 0.5. */
const VOTES = { person: 0.4, subject: 0.34, animal: 0.18 };

/** Returns the rough contours of what any of `masks` marks in `rect`. */
function traceUnion(runner, masks, rect, faces = []) {
    const fullMasks = masks.map((mask) => ({ ...mask, weight: 1 }));
    return removeSpecks(traceMask(runner.readMasks(fullMasks, { rect, size: LOCATING_SIZE }), rect), faces);
}

async function segmentAnimals(runner, layer) {
    return { ...(await runner.runSegmenter('animalSegmenter', layer, INPUT_SIZES.animal)), weight: VOTES.animal };
}

/** Resolves to the mask of the people who have `faces`. Without any, it is the mask of whatever stands out. */
async function segmentSubject(runner, layer, faces, inputSize) {
    return faces.length > 0
        ? { ...(await segmentPeople(runner, layer, getBodyRect(faces, layer.rect))), weight: VOTES.person }
        : { ...(await runner.runSegmenter('subjectSegmenter', layer, inputSize)), weight: VOTES.subject };
}

/** Beside a person or an animal, a separate part without a face, hair or fur is only a prop. */
function removeProps(runner, contours, { closeMasks: [{ parts }, animalMask], faces }) {
    const coatMasks = [animalMask, ...(parts ? [runner.createMask(parts)] : [])];
    const bodies = contours.filter(
        (contour) =>
            faces.some((face) => containsFace([contour], face)) ||
            traceUnion(runner, coatMasks, getBoundingRect(contour)).length > 0,
    );
    const isInBody = (contour) => bodies.includes(contour) || containsPoint(bodies, contour[0]);
    return bodies.length > 0 ? contours.filter(isInBody) : contours;
}

function getCloseUpRect(contours, rect) {
    const bounds = getBoundingRect(contours.flat());
    const minMargin = (MIN_CLOSE_UP_SHARE * getLongEdge(rect) - Math.min(bounds.width, bounds.height)) / 2;
    return intersectRects(rect, expandRect(bounds, Math.max(minMargin, CLOSE_UP_MARGIN * getLongEdge(bounds))));
}

/**
 * Resolves to `{ silhouette, masks, parts, faces, isDistinct }` of the layer `photo`, with a rough silhouette. It looks
 * at the whole photo to locate the subject, then at the layer that `loadCloseUp(rect)` resolves to, for its outline and
 * for faces too small at first.
 */
export async function findSubject(runner, photo, loadCloseUp) {
    const animalMask = await segmentAnimals(runner, photo);
    const animals = traceUnion(runner, [animalMask], photo.rect);
    const allFaces = excludeAnimalFaces(await findFaces(runner, photo), animals);
    const wideMask = await segmentSubject(runner, photo, selectForegroundFaces(allFaces), INPUT_SIZES.wide);
    const contours = traceUnion(runner, [wideMask, animalMask], photo.rect, selectForegroundFaces(allFaces));
    if (contours.length === 0) {
        return NO_SUBJECT;
    }

    const closeUp = await loadCloseUp(snapToPixels(photo, getCloseUpRect(contours, photo.rect)));
    if (allFaces.length > 0 || getLongEdge(closeUp.rect) < MAX_SEARCHED_SHARE * getLongEdge(photo.rect)) {
        allFaces.push(...excludeAnimalFaces(await findFaces(runner, closeUp, allFaces), animals));
    }
    const faces = selectForegroundFaces(allFaces);
    const closeMasks = [
        await segmentSubject(runner, closeUp, faces, INPUT_SIZES.close),
        await segmentAnimals(runner, closeUp),
    ];
    const masks = [...closeMasks, wideMask, animalMask];
    const silhouette = removeProps(runner, traceUnion(runner, masks, closeUp.rect, faces), {
        closeMasks,
        faces,
    });
    if (silhouette.length === 0) {
        return NO_SUBJECT;
    }

    const refitFace = (face) => fitLandmarks(runner, findSharpestLayer([photo, closeUp], face.bounds), face);
    const hasFace = allFaces.some((face) => containsFace(silhouette, face));
    const hasAnimal = sumValues(animals.map(getSignedArea)) > MIN_ANIMAL_SHARE * getArea(photo.rect);
    return {
        silhouette,
        masks,
        parts: closeMasks.flatMap(({ parts }) => parts ?? []),
        faces: await Promise.all(allFaces.map(refitFace)),
        isDistinct: hasFace || hasAnimal || isDistinctSubject(runner, silhouette, [wideMask, closeMasks[0]]),
    };
}
