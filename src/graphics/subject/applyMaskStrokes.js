import { intersectContours, offsetPolyline, subtractContours, uniteContours } from '../drawing/clipping';
import { getCorners } from '../photo/rects';

function turnPoint({ x, y }, quarterTurns) {
    return quarterTurns === 0 ? { x, y } : turnPoint({ x: 1 - y, y: x }, quarterTurns - 1);
}

/**
 * Returns the analysis's silhouette after `maskStrokes`, in order, or null if nothing is left. A stroke is
 * `{ mode: 'keep' | 'remove', points, radius }`. Its points are fractions of the photo before any turn or crop, and its
 * radius is a fraction of that photo's long edge.
 */
export function applyMaskStrokes({ silhouette, framing: { quarterTurns, crop }, rect }, maskStrokes) {
    const photoWidth = rect.width / (crop.right - crop.left);
    const photoHeight = rect.height / (crop.bottom - crop.top);

    function getStrokeRegion({ points, radius }) {
        const framedPoints = points
            .map((point) => turnPoint(point, quarterTurns))
            .map(({ x, y }) => ({ x: (x - crop.left) * photoWidth, y: (y - crop.top) * photoHeight }));
        return intersectContours(offsetPolyline(framedPoints, radius * Math.max(photoWidth, photoHeight)), [
            getCorners(rect),
        ]);
    }

    let contours = silhouette ?? [];
    for (const stroke of maskStrokes) {
        const region = getStrokeRegion(stroke);
        contours = stroke.mode === 'keep' ? uniteContours([contours, region]) : subtractContours(contours, region);
    }
    return contours.length > 0 ? contours : null;
}
