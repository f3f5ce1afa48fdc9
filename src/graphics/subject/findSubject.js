import { getRegionArea } from '../drawing/curves';
import { findSharpestLayer, snapToPixels } from '../photo/layers';
import { expandRect, getArea, getBoundingRect, getLongEdge, intersectRects } from '../photo/rects';
import { excludeAnimalFaces, findFaces, selectForegroundFaces } from './findFaces';
import { findHiddenFaces } from './findHiddenFaces';
import { fitLandmarks } from './fitLandmarks';
import { isDistinctSubject } from './isDistinctSubject';
import { isolatePeople } from './isolatePeople';
import { removeProps } from './removeProps';
import { containsFace } from './removeSpecks';
import { segmentAnimals } from './segmentAnimals';
import { getBodyRect, segmentPeople } from './segmentPeople';
import { traceUnion } from './traceSilhouette';

export const NO_SUBJECT = {
    silhouette: null,
    cutLine: null,
    boundaries: [],
    parts: [],
    accessories: [],
    furRegion: [],
    coats: [],
    faces: [],
    poses: [],
    hands: [],
    pets: [],
    animals: [],
    classes: {},
    isDistinct: false,
};

/**
 * For the whole photo and the close-up: what each model's mask counts toward the silhouette, which needs about 0.5.
 * The subject segmenter sees a subject more completely at an `inputSize` below its native one.
 */
const VIEWS = {
    wide: { personVote: 0.27, subjectVote: 0.34, inputSize: 192 },
    close: { personVote: 0.42, subjectVote: 0.34, inputSize: 224 },
};
/** The surroundings that the close-up includes, as a share of the subject's long edge. */
const CLOSE_UP_MARGIN = 0.12;
/** A wide view can miss the head of a tiny subject, so a close-up spans at least this share of the photo. */
const MIN_CLOSE_UP_SHARE = 0.22;
/** In a photo without a face, a close-up that spans more of it than this shows none either. */
const MAX_SEARCHED_SHARE = 0.75;
/** The animal segmenter marks smaller areas in photos without an animal too. */
const MIN_ANIMAL_SHARE = 0.06;

/** Resolves to the mask of the people who have `faces`. Without any, it is the mask of whatever stands out. */
async function segmentSubject(runner, layer, faces, view) {
    if (faces.length === 0) {
        const { mask } = await runner.runSegmenter('subjectSegmenter', layer, view.inputSize);
        return { ...mask, weight: view.subjectVote };
    }
    const rect = view === VIEWS.wide ? getBodyRect(faces, layer.rect) : layer.rect;
    return { ...(await segmentPeople(runner, layer, { rect })), weight: view.personVote };
}

function getCloseUpRect(contours, rect) {
    const bounds = getBoundingRect(contours.flat());
    const minMargin = (MIN_CLOSE_UP_SHARE * getLongEdge(rect) - Math.min(bounds.width, bounds.height)) / 2;
    return intersectRects(rect, expandRect(bounds, Math.max(minMargin, CLOSE_UP_MARGIN * getLongEdge(bounds))));
}

/**
 * Resolves to the subject of the layer `photo`, with a rough `silhouette` and the `masks` that will refine it. It looks
 * at the whole photo to locate the subject, then at the layer that `loadCloseUp(rect)` resolves to, for its outline and
 * for faces too small at first.
 */
export async function findSubject(runner, photo, loadCloseUp) {
    const animalMask = await segmentAnimals(runner, photo);
    const [animals, people] = [animalMask, animalMask.personMask].map((mask) => traceUnion(runner, [mask], photo.rect));
    const allFaces = excludeAnimalFaces(await findFaces(runner, photo), { animals, people });
    if (allFaces.length === 0) {
        allFaces.push(...(await findHiddenFaces(runner, photo, { people, animals })));
    }
    const wideMask = await segmentSubject(runner, photo, selectForegroundFaces(allFaces), VIEWS.wide);
    const contours = traceUnion(runner, [wideMask, animalMask], photo.rect, selectForegroundFaces(allFaces));
    if (contours.length === 0) {
        return NO_SUBJECT;
    }

    const closeUp = await loadCloseUp(snapToPixels(photo, getCloseUpRect(contours, photo.rect)));
    if (allFaces.length > 0 || getLongEdge(closeUp.rect) < MAX_SEARCHED_SHARE * getLongEdge(photo.rect)) {
        allFaces.push(...excludeAnimalFaces(await findFaces(runner, closeUp, allFaces), { animals, people }));
    }
    const faces = selectForegroundFaces(allFaces);
    const closeMask = await segmentSubject(runner, closeUp, faces, VIEWS.close);
    const closeAnimalMask = await segmentAnimals(runner, closeUp);
    const views = [
        { subjectMask: closeMask, animalMask: closeAnimalMask },
        { subjectMask: wideMask, animalMask },
    ];
    const segmentation =
        faces.length > 0
            ? await isolatePeople(runner, photo, faces, views)
            : { masks: views.flatMap(Object.values), coats: traceUnion(runner, [closeAnimalMask], closeUp.rect) };
    const { masks, coats } = segmentation;
    const silhouette = removeProps(traceUnion(runner, masks, closeUp.rect, faces), { faces, coats });
    if (silhouette.length === 0) {
        return NO_SUBJECT;
    }

    const refitFace = (face) => fitLandmarks(runner, findSharpestLayer([photo, closeUp], face.bounds), face);
    const hasFace = allFaces.some((face) => containsFace(silhouette, face));
    const hasAnimal = getRegionArea(animals) > MIN_ANIMAL_SHARE * getArea(photo.rect);
    return {
        ...NO_SUBJECT,
        ...segmentation,
        silhouette,
        furRegion: traceUnion(runner, [animalMask, closeAnimalMask], closeUp.rect),
        faces: await Promise.all(allFaces.map(refitFace)),
        isDistinct: hasFace || hasAnimal || isDistinctSubject(runner, silhouette, [wideMask, closeMask]),
    };
}
