import { getRasterSize } from '../page/pageSize';
import { findCutLine } from './findCutLine';
import { removeProps } from './removeProps';
import { removeSpecks } from './removeSpecks';
import { traceSilhouette } from './traceSilhouette';

const MASK_LONG_EDGE = 352;
/**
 * What the boundary detector's mask counts beside those of findSubject.js, and the `maskWeight` of maskRefiner.mjs. The
 * masks of people are exact down to their fingers.
 */
const WEIGHTS = { people: { objectVote: 0.37, maskWeight: 0.24 }, other: { objectVote: 0.36, maskWeight: 0.17 } };
/** Sums the weighted `masks`, and moves their edge onto `boundaries`. Resolves to `{ silhouette, cutLine }` or null. */
export async function refineSilhouette(runner, subject, { masks, coats, objectMask, boundaries }) {
    const { faces, isDistinct } = subject;
    const { objectVote, maskWeight } = faces.length > 0 ? WEIGHTS.people : WEIGHTS.other;
    // Without a distinct subject, the boundary detector was asked for the whole photo.
    const lastMask = { ...(isDistinct ? objectMask : masks[0]), weight: masks.length > 0 ? objectVote : 1 };
    const { rect } = boundaries;
    const view = { rect, size: getRasterSize(rect, MASK_LONG_EDGE) };
    const boundaryMap = runner.readLayer(runner.createMask(boundaries), view);
    const votes = [...masks, lastMask];
    const { mask } = await runner.runModel('maskRefiner', [boundaryMap, runner.readMasks(votes, view)], {
        maskWeight: { data: [maskWeight], dims: [1] },
    });
    const contours = traceSilhouette({ ...view.size, data: mask }, rect, { boundaryMap });
    const silhouette = removeProps(removeSpecks(contours, faces), { faces, coats });
    if (silhouette.length === 0) {
        return null;
    }
    return { silhouette, cutLine: findCutLine(silhouette, boundaryMap, rect, { ...subject, coats }) };
}
