import { getSignedArea } from '../drawing/curves';
import { getRasterSize } from '../page/pageSize';
import {
    createSquare,
    expandRect,
    getArea,
    getBoundingRect,
    getCenter,
    getLongEdge,
    intersectRects,
} from '../photo/rects';
import { detectFaces, removeDuplicates } from './detectFaces';
import { fitLandmarks } from './fitLandmarks';
import { traceMask } from './traceSilhouette';

export async function findSubject(runner, photo, loadCloseUp) {
    const sq = (n) => ({ width: n, height: n });
    let detections = (await detectFaces(runner, photo, photo.rect)).filter((d) => d.score > 0.55);
    const segment = async (layer, n) => {
        const masks = [await runner.runSegmenter('subjectSegmenter', layer, { rect: layer.rect, size: sq(n) })];
        for (const { bounds } of detections) {
            const c = getCenter(bounds);
            const rect = intersectRects(
                photo.rect,
                createSquare({ x: c.x, y: c.y + 2 * bounds.width }, 8 * bounds.width),
            );
            masks.push(await runner.runSegmenter('personSegmenter', photo, { rect, size: sq(256) }));
        }
        return runner.uniteMasks(masks, { rect: layer.rect, size: getRasterSize(layer.rect, 512) });
    };
    const coarse = traceMask(runner, await segment(photo, 256), 128);
    const area = coarse.reduce((s, c) => s + getSignedArea(c), 0);
    if (area < 0.02 * getArea(photo.rect)) {
        return { silhouette: null, faces: [], isDistinct: false };
    }
    const bounds = getBoundingRect(coarse.flat());
    const closeUp = await loadCloseUp(intersectRects(photo.rect, expandRect(bounds, 0.12 * getLongEdge(bounds))));
    detections = removeDuplicates([...detections, ...(await detectFaces(runner, closeUp, closeUp.rect))]).filter(
        (d) => d.score > 0.55,
    );
    const faces = [];
    for (const detection of detections) {
        faces.push(await fitLandmarks(runner, closeUp, detection));
    }
    const silhouette = traceMask(runner, await segment(closeUp, 320));
    return { silhouette: silhouette.length ? silhouette : null, faces, isDistinct: true };
}
