import { intersectContours } from '../drawing/clipping';
import { getRegionArea } from '../drawing/curves';
import { findSharpestLayer, snapToPixels } from '../photo/layers';
import { expandRect, getArea, getBoundingRect, getCorners, getLongEdge, intersectRects } from '../photo/rects';
import { removeDuplicates } from './detections';
import { detectObjects, isAnimal } from './detectObjects';
import { excludeAnimalFaces, findFaces, selectForegroundFaces } from './findFaces';
import { addBodyRect, findMissedFaces, findNeighborFaces, isSurePerson, replaceGuessedFaces } from './findPeople';
import { findPoses } from './findPoses';
import { fitLandmarks } from './fitLandmarks';
import { isDistinctSubject } from './isDistinctSubject';
import { containsFace } from './removeSpecks';
import { segmentAnimals } from './segmentAnimals';
import { combineViews, segmentView } from './segmentSubject';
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
    objects: [],
    classes: {},
    prop: null,
    hasPetBall: false,
    isPetPortrait: false,
    isDistinct: false,
};

/** The surroundings that the close-up includes, as a share of the subject's long edge. */
const CLOSE_UP_MARGIN = 0.12;
/** A wide view can miss the head of a tiny subject, so a close-up spans at least this share of the photo. */
const MIN_CLOSE_UP_SHARE = 0.22;
/** In a photo without a face, a close-up that spans more of it than this shows none either. */
const MAX_SEARCHED_SHARE = 0.75;
/** The animal segmenter marks smaller areas in photos without an animal too. */
const MIN_ANIMAL_SHARE = 0.06;
/** Of a pet's box. If it marks less, it has missed some of the pet. */
const MIN_FUR_SHARE = 0.35;

function getCloseUpRect(contours, rect) {
    const bounds = getBoundingRect(contours.flat());
    const minMargin = (MIN_CLOSE_UP_SHARE * getLongEdge(rect) - Math.min(bounds.width, bounds.height)) / 2;
    return intersectRects(rect, expandRect(bounds, Math.max(minMargin, CLOSE_UP_MARGIN * getLongEdge(bounds))));
}

/** Resolves to the `objects` and the `faces` in the whole `photo`, its `animalMask`, and the regions of `animals` and `people`. */
async function surveyPhoto(runner, photo) {
    const objects = await detectObjects(runner, photo);
    const animalMask = await segmentAnimals(runner, photo);
    const [animals, people] = [animalMask, animalMask.personMask].map((mask) => traceUnion(runner, [mask], photo.rect));
    const shownFaces = excludeAnimalFaces(await findFaces(runner, photo), { animals, people });
    const missedFaces = await findMissedFaces(runner, photo, { faces: shownFaces, objects, people });
    // The segmenter also marks some people in coats, which the detector then contradicts.
    const isSurelyHuman = !objects.some(isAnimal) && objects.some(isSurePerson);
    const hiddenFaces = isSurelyHuman ? missedFaces : excludeAnimalFaces(missedFaces, { animals, people });
    const faces = [...shownFaces, ...hiddenFaces].map((face) => addBodyRect(face, objects, photo.rect));
    return { objects, faces, animalMask, animals, people };
}

/** Returns contours around a person or a pet who is alone, or else null. The object detector merges the bodies of a group. */
function locateBody({ objects, animals }, faces) {
    const isFurry = ({ bounds }) =>
        getRegionArea(intersectContours(animals, [getCorners(bounds)])) > MIN_FUR_SHARE * getArea(bounds);
    const petRects = removeDuplicates(objects.filter(isAnimal)).map((pet) => isFurry(pet) && pet.bounds);
    const rects = [...faces.map(({ bodyRect }) => bodyRect), ...petRects];
    return rects.length === 1 && rects[0] ? [getCorners(rects[0]), ...animals] : null;
}

/**
 * Resolves to the subject of the layer `photo`, with a rough `silhouette`. It looks at the whole photo to locate the subject,
 * then at the layer that `loadCloseUp(rect)` resolves to, for its outline and for faces too small at first. Tracing also needs
 * the result of its `completeMasks()`, see combineViews.
 */
export async function findSubject(runner, photo, loadCloseUp) {
    const survey = await surveyPhoto(runner, photo);
    const { objects, animalMask, animals } = survey;
    const wideFaces = selectForegroundFaces(survey.faces);
    const body = locateBody(survey, wideFaces);
    const wideMask = body ? null : await segmentView(runner, photo, wideFaces, 'wide');
    const contours = body ?? traceUnion(runner, [wideMask, animalMask], photo.rect, wideFaces);
    if (contours.length === 0) {
        return { ...NO_SUBJECT, objects };
    }

    const heads = wideFaces.map(({ bounds }) => getCorners(expandRect(bounds, body ? bounds.width / 2 : 0)));
    const closeUp = await loadCloseUp(snapToPixels(photo, getCloseUpRect([...contours, ...heads], photo.rect)));
    const isSearched = wideFaces.length > 0 || getLongEdge(closeUp.rect) < MAX_SEARCHED_SHARE * getLongEdge(photo.rect);
    const smallFaces = excludeAnimalFaces(isSearched ? await findFaces(runner, closeUp, survey.faces) : [], survey);
    const knownFaces = replaceGuessedFaces([
        ...survey.faces,
        ...smallFaces.map((face) => addBodyRect(face, objects, photo.rect)),
    ]);
    const closeMask = body && knownFaces.length === 0 ? null : await segmentView(runner, closeUp, knownFaces, 'close');
    const neighborFaces = closeMask?.parts ? await findNeighborFaces(runner, photo, knownFaces, closeMask.parts) : [];
    const allFaces = [...knownFaces, ...excludeAnimalFaces(neighborFaces, survey)];
    const faces = selectForegroundFaces(allFaces);
    const isLonePerson = body !== null && animals.length === 0;
    const closeAnimalMask = isLonePerson ? animalMask : await segmentAnimals(runner, closeUp);
    const poses = await findPoses(runner, photo, faces);

    function combineMasks(closeSubjectMask, wideSubjectMask) {
        const views = [
            { subjectMask: closeSubjectMask, animalMask: closeAnimalMask },
            { subjectMask: wideSubjectMask, animalMask },
        ];
        return combineViews(runner, views, { rect: closeUp.rect, faces, poses });
    }

    const segmentation = combineMasks(closeMask, wideMask);
    const { silhouette } = segmentation;
    if (silhouette.length === 0) {
        return { ...NO_SUBJECT, objects };
    }

    const refitFace = (face) => fitLandmarks(runner, findSharpestLayer([photo, closeUp], face.bounds), face);
    const hasFace = allFaces.some((face) => containsFace(silhouette, face));
    const hasAnimal = getRegionArea(animals) > MIN_ANIMAL_SHARE * getArea(photo.rect);
    return {
        ...NO_SUBJECT,
        ...segmentation,
        objects,
        furRegion: traceUnion(runner, [animalMask, closeAnimalMask], closeUp.rect),
        faces: await Promise.all(allFaces.map(refitFace)),
        isDistinct:
            body !== null || hasFace || hasAnimal || isDistinctSubject(runner, silhouette, [wideMask, closeMask]),
        completeMasks: async () =>
            body &&
            combineMasks(
                closeMask ?? (await segmentView(runner, closeUp, faces, 'close')),
                await segmentView(runner, photo, wideFaces, 'wide'),
            ),
    };
}
