import { getRasterSize } from '../page/pageSize';
import { findCutLine } from './findCutLine';
import { removeSpecks } from './removeSpecks';
import { traceSilhouette } from './traceSilhouette';

const MASK_LONG_EDGE = 352;
/** What the boundary detector's mask counts beside those of findSubject.js. */
const OBJECT_VOTE = 0.36;

/** Sums the weighted `masks`, and moves their edge onto `boundaries`. Resolves to `{ silhouette, cutLine }` or null. */
export async function refineSilhouette(runner, { faces, isDistinct }, { masks, objectMask, boundaries }) {
    // Without a distinct subject, the boundary detector was asked for the whole photo.
    const lastMask = { ...(isDistinct ? objectMask : masks[0]), weight: masks.length > 0 ? OBJECT_VOTE : 1 };
    const { rect } = boundaries;
    const view = { rect, size: getRasterSize(rect, MASK_LONG_EDGE) };
    const boundaryMap = runner.readLayer(runner.createMask(boundaries), view);
    const { mask } = await runner.runModel('maskRefiner', [boundaryMap, runner.readMasks([...masks, lastMask], view)]);
    const silhouette = removeSpecks(traceSilhouette({ ...view.size, data: mask }, rect, { boundaryMap }), faces);
    if (silhouette.length === 0) {
        return null;
    }
    return { silhouette, cutLine: findCutLine(silhouette, boundaryMap, rect, faces) };
}
