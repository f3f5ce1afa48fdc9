import { getRasterSize } from '../page/pageSize';
import { findSharpestLayer, snapToPixels } from '../photo/layers';
import { expandRect, getBoundingRect, getLongEdge, intersectRects } from '../photo/rects';
import { isBodyTruncated, isFineMaskComplete } from './compareMasks';
import { findCutLine } from './findCutLine';
import { findFaces, isBackgroundFace, segmentPeople } from './findPeople';
import { fitLandmarks } from './fitLandmarks';
import { isDistinctSubject } from './isDistinctSubject';
import { containsFace, removeSpecks } from './removeSpecks';
import { MASK_LONG_EDGE, traceMask, traceSilhouette } from './traceSilhouette';

export const NO_SUBJECT = { silhouette: null, cutLine: null, faces: [], hands: [], pets: [], isDistinct: false };

// At the smaller size the segmenter sees a subject more completely, and at its native size more sharply.
const COARSE_INPUT_SIZE = 256;
const FINE_INPUT_SIZE = 320;
const LOCATING_SIZE = { width: 96, height: 96 };
/** The surroundings that the close-up includes, as a share of the subject's long edge. */
const CLOSE_UP_MARGIN = 0.12;
/** The coarse mask can miss the head of a tiny subject, so a close-up spans at least this share of the photo. */
const MIN_CLOSE_UP_SHARE = 0.22;
/** In a photo without a face, a close-up that spans more of it than this shows none either. */
const MAX_SEARCHED_SHARE = 0.75;
/** The coarse mask fills the gaps in a group, so there it counts at most where a person's mask agrees. */
const GROUP_COARSE_WEIGHT = 0.35;
/** The refiner averages cells of up to this size, which must divide its input. */
const REFINER_CELL_SIZE = 8;

/** Returns the rect of the close-up around all that the masks mark, or null. */
function locateSubject(runner, { coarseMask, personMasks, faces }) {
    const { rect } = coarseMask;
    const masks = [coarseMask, ...personMasks.map((mask) => ({ ...mask, tint: [mask.weight, 0, 0] }))];
    const contours = removeSpecks(traceMask(runner.readMasks(masks, { rect, size: LOCATING_SIZE }), rect), faces);
    if (contours.length === 0) {
        return null;
    }
    const bounds = getBoundingRect(contours.flat());
    const minMargin = (MIN_CLOSE_UP_SHARE * getLongEdge(rect) - Math.min(bounds.width, bounds.height)) / 2;
    return intersectRects(rect, expandRect(bounds, Math.max(minMargin, CLOSE_UP_MARGIN * getLongEdge(bounds))));
}

function getCoarseWeight(runner, segmentation) {
    if (segmentation.faces.length < 2) {
        return 1;
    }
    return isFineMaskComplete(runner, segmentation) ? 0 : GROUP_COARSE_WEIGHT;
}

/** Resolves to the pixel map of the three masks, merged and snapped to the edges of `closeUp`. */
async function refineMasks(runner, closeUp, segmentation) {
    const { fineMask, coarseMask, personMasks } = segmentation;
    const { width, height } = getRasterSize(closeUp.rect, MASK_LONG_EDGE);
    const roundUp = (length) => REFINER_CELL_SIZE * Math.ceil(length / REFINER_CELL_SIZE);
    const view = { rect: closeUp.rect, size: { width: roundUp(width), height: roundUp(height) } };
    const masks = [
        { ...fineMask, tint: [1, 0, 0] },
        { ...coarseMask, tint: [0, getCoarseWeight(runner, segmentation), 0] },
        ...personMasks.map((mask) => ({ ...mask, tint: [0, 0, mask.weight] })),
    ];
    const { mask } = await runner.runModel(
        'maskRefiner',
        runner.readLayer(closeUp, view),
        runner.readMasks(masks, view),
    );
    return { ...view.size, data: mask };
}

/**
 * Resolves to `{ silhouette, faces, isDistinct }` of the layer `photo`. It looks at the whole photo to locate the
 * subject, then at the layer that `loadCloseUp(rect)` resolves to, for its outline and for faces too small at first.
 */
export async function findSubject(runner, photo, loadCloseUp) {
    const coarseMask = await runner.runSegmenter('subjectSegmenter', photo, photo.rect, COARSE_INPUT_SIZE);
    const allFaces = [];
    const personMasks = [];
    const excludeBackgroundFaces = (faces) => faces.filter((face) => !isBackgroundFace(face, allFaces));

    async function addPeople(layer) {
        const newFaces = await findFaces(runner, layer, allFaces);
        allFaces.push(...newFaces);
        personMasks.push(...(await segmentPeople(runner, photo, excludeBackgroundFaces(newFaces), coarseMask)));
    }

    await addPeople(photo);
    const closeUpRect = locateSubject(runner, { coarseMask, personMasks, faces: excludeBackgroundFaces(allFaces) });
    if (!closeUpRect) {
        return NO_SUBJECT;
    }

    const closeUp = await loadCloseUp(snapToPixels(photo, closeUpRect));
    if (allFaces.length > 0 || getLongEdge(closeUp.rect) < MAX_SEARCHED_SHARE * getLongEdge(photo.rect)) {
        await addPeople(closeUp);
    }
    const fineMask = await runner.runSegmenter('subjectSegmenter', closeUp, closeUp.rect, FINE_INPUT_SIZE);
    const faces = excludeBackgroundFaces(allFaces);
    const segmentation = { fineMask, coarseMask, personMasks, faces };
    const refinedMap = await refineMasks(runner, closeUp, segmentation);
    const silhouette = removeSpecks(traceSilhouette(refinedMap, closeUp.rect, { faces }), faces);
    if (silhouette.length === 0) {
        return NO_SUBJECT;
    }

    const refitFace = (face) => fitLandmarks(runner, findSharpestLayer([photo, closeUp], face.bounds), face);
    const hasFace = allFaces.some((face) => containsFace(silhouette, face));
    const isTruncated = isBodyTruncated(runner, segmentation, silhouette);
    return {
        silhouette,
        cutLine: findCutLine(silhouette, refinedMap, closeUp.rect, { isTruncated }),
        faces: await Promise.all(allFaces.map(refitFace)),
        isDistinct: hasFace || isDistinctSubject(runner, silhouette, coarseMask),
    };
}
