import { findSharpestLayer, snapToPixels } from '../photo/layers';
import { expandRect, getBoundingRect, getLongEdge, intersectRects } from '../photo/rects';
import { findFaces, isBackgroundFace, segmentPeople } from './findPeople';
import { fitLandmarks } from './fitLandmarks';
import { isDistinctSubject } from './isDistinctSubject';
import { containsFace, removeSpecks } from './removeSpecks';
import { traceMask } from './traceSilhouette';

export const NO_SUBJECT = {
    silhouette: null,
    cutLine: null,
    boundaries: [],
    faces: [],
    hands: [],
    pets: [],
    animals: [],
    isDistinct: false,
};

// At a small size the segmenter sees a subject more completely. Only at its native size does it see gaps in a group.
const INPUT_SIZES = { coarse: 256, fine: 224, fineWithPeople: 320 };
const LOCATING_SIZE = { width: 96, height: 96 };
/** The surroundings that the close-up includes, as a share of the subject's long edge. */
const CLOSE_UP_MARGIN = 0.12;
/** The coarse mask can miss the head of a tiny subject, so a close-up spans at least this share of the photo. */
const MIN_CLOSE_UP_SHARE = 0.22;
/** In a photo without a face, a close-up that spans more of it than this shows none either. */
const MAX_SEARCHED_SHARE = 0.75;
/**
 * What each mask counts toward the silhouette, which needs about 0.5.
 * Only the coarse mask may have what one person holds, but it fills the gaps in a group. It counts as
 * `roughCoarse` in the rough silhouette, where the fine mask counts fully.
 */
const VOTES = {
    single: { coarse: 0.75, fine: 0.33, roughCoarse: 1 },
    group: { coarse: 0.05, fine: 0.55, roughCoarse: 0.3 },
};

/** Returns the rough contours of what any of `masks` marks in `rect`. */
function traceUnion(runner, masks, rect, faces) {
    return removeSpecks(traceMask(runner.readMasks(masks, { rect, size: LOCATING_SIZE }), rect), faces);
}

/** Beside people, a separate part that has no face and that the fine mask ignores lies blurred in the background. */
function removeDistantParts(runner, contours, { fineMask, faces }) {
    const hasFace = (contour) => faces.some((face) => containsFace([contour], face));
    const isInFineMask = (contour) => traceUnion(runner, [fineMask], getBoundingRect(contour), []).length > 0;
    return contours.some(hasFace) ? contours.filter((contour) => hasFace(contour) || isInFineMask(contour)) : contours;
}

function getCloseUpRect(contours, rect) {
    const bounds = getBoundingRect(contours.flat());
    const minMargin = (MIN_CLOSE_UP_SHARE * getLongEdge(rect) - Math.min(bounds.width, bounds.height)) / 2;
    return intersectRects(rect, expandRect(bounds, Math.max(minMargin, CLOSE_UP_MARGIN * getLongEdge(bounds))));
}

/**
 * Resolves to `{ silhouette, masks, faces, isDistinct }` of the layer `photo`, with a rough silhouette. It looks
 * at the whole photo to locate the subject, then at the layer that `loadCloseUp(rect)` resolves to, for its outline and
 * for faces too small at first.
 */
export async function findSubject(runner, photo, loadCloseUp) {
    const coarseMask = await runner.runSegmenter('subjectSegmenter', photo, photo.rect, INPUT_SIZES.coarse);
    const allFaces = [];
    const personMasks = [];
    const excludeBackgroundFaces = (faces) => faces.filter((face) => !isBackgroundFace(face, allFaces));

    async function addPeople(layer) {
        const newFaces = await findFaces(runner, layer, allFaces);
        allFaces.push(...newFaces);
        personMasks.push(...(await segmentPeople(runner, photo, excludeBackgroundFaces(newFaces), coarseMask)));
    }

    await addPeople(photo);
    const contours = traceUnion(runner, [coarseMask, ...personMasks], photo.rect, excludeBackgroundFaces(allFaces));
    if (contours.length === 0) {
        return NO_SUBJECT;
    }

    const closeUp = await loadCloseUp(snapToPixels(photo, getCloseUpRect(contours, photo.rect)));
    if (allFaces.length > 0 || getLongEdge(closeUp.rect) < MAX_SEARCHED_SHARE * getLongEdge(photo.rect)) {
        await addPeople(closeUp);
    }
    const faces = excludeBackgroundFaces(allFaces);
    const fineSize = faces.length > 0 ? INPUT_SIZES.fineWithPeople : INPUT_SIZES.fine;
    const fineMask = await runner.runSegmenter('subjectSegmenter', closeUp, closeUp.rect, fineSize);
    const votes = faces.length > 1 ? VOTES.group : VOTES.single;
    const roughMasks = [fineMask, { ...coarseMask, weight: votes.roughCoarse }, ...personMasks];
    const silhouette = removeDistantParts(runner, traceUnion(runner, roughMasks, closeUp.rect, faces), {
        fineMask,
        faces,
    });
    if (silhouette.length === 0) {
        return NO_SUBJECT;
    }

    const refitFace = (face) => fitLandmarks(runner, findSharpestLayer([photo, closeUp], face.bounds), face);
    const hasFace = allFaces.some((face) => containsFace(silhouette, face));
    const coarseSharpness = getLongEdge(closeUp.rect) / getLongEdge(photo.rect);
    return {
        silhouette,
        masks: [
            { ...fineMask, weight: votes.fine },
            { ...coarseMask, weight: votes.coarse * coarseSharpness },
            ...personMasks,
        ],
        faces: await Promise.all(allFaces.map(refitFace)),
        isDistinct: hasFace || isDistinctSubject(runner, silhouette, coarseMask),
    };
}
