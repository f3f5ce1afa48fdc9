import { getRasterSize } from '../page/pageSize';
import { findCutLine } from './findCutLine';
import { removeSpecks } from './removeSpecks';
import { traceSilhouette } from './traceSilhouette';

const MASK_LONG_EDGE = 352;

/** Sums the weighted `masks`, and moves their edge onto `boundaries`. Resolves to `{ silhouette, cutLine }` or null. */
export async function refineSilhouette(runner, { masks, boundaries, faces }) {
    const { rect } = boundaries;
    const view = { rect, size: getRasterSize(rect, MASK_LONG_EDGE) };
    const boundaryMap = runner.readLayer(runner.createMask(boundaries), view);
    const { mask } = await runner.runModel('maskRefiner', [boundaryMap, runner.readMasks(masks, view)]);
    const silhouette = removeSpecks(traceSilhouette({ ...view.size, data: mask }, rect, { boundaryMap }), faces);
    if (silhouette.length === 0) {
        return null;
    }
    return { silhouette, cutLine: findCutLine(silhouette, boundaryMap, rect) };
}
