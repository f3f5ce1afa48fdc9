// A subject is segmented in two views: the whole photo and a close-up. A cartoon needs only a rough mask, so the slower
// models run when they are first needed.
import { isolatePeople } from './isolatePeople';
import { removeProps } from './removeProps';
import { getBodyRect, segmentPeople } from './segmentPeople';
import { traceUnion } from './traceSilhouette';

/**
 * What each model's mask counts toward the silhouette, which needs about 0.5. The subject segmenter sees a subject more
 * completely at an `inputSize` below its native one.
 */
const VIEWS = {
    wide: { personVote: 0.27, subjectVote: 0.34, inputSize: 192 },
    close: { personVote: 0.42, subjectVote: 0.34, inputSize: 224 },
};

/** Resolves to the mask of the people who have `faces`. Without any, it is the mask of whatever stands out. */
export async function segmentView(runner, layer, faces, viewName) {
    const { personVote, subjectVote, inputSize } = VIEWS[viewName];
    if (faces.length === 0) {
        const { mask } = await runner.runSegmenter('subjectSegmenter', layer, inputSize);
        return { ...mask, weight: subjectVote };
    }
    const rect = viewName === 'wide' ? getBodyRect(faces, layer.rect) : layer.rect;
    return { ...(await segmentPeople(runner, layer, { rect })), weight: personVote };
}

/**
 * Returns the rough `silhouette` of a subject, with the `masks` that will refine it and the region of its `coats`. Each of
 * `views` is `{ subjectMask, animalMask }`, and the first is of the close-up in `rect`. A `subjectMask` can be null.
 */
export function combineViews(runner, views, { rect, faces, poses }) {
    const segmentation =
        faces.length > 0
            ? isolatePeople(runner, { faces, poses }, views)
            : {
                  masks: views.flatMap(Object.values).filter(Boolean),
                  coats: traceUnion(runner, [views[0].animalMask], rect),
              };
    const { masks, coats } = segmentation;
    return { ...segmentation, silhouette: removeProps(traceUnion(runner, masks, rect, faces), { faces, coats }) };
}
