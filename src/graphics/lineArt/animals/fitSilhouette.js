import { intersectContours, offsetContours, subtractContours, uniteContours } from '../../drawing/clipping';
import { containsPoint, getRegionArea, simplifyRegion } from '../../drawing/curves';
import { getCorners } from '../../photo/rects';

/**
 * Returns `silhouette` with the drawn `head` in place of the real one. It leaves out what lies only within `margin` of
 * the head, such as a tag, and a body that is smaller than the head and runs out of the picture.
 */
export function fitSilhouette(silhouette, head, margin, { width, height }) {
    // The silhouette is left open where it touches the picture's edge, so the head may not.
    const innerRegion = [getCorners({ x: 1, y: 1, width: width - 2, height: height - 2 })];
    const isUncut = (contour) => contour.every((point) => containsPoint(innerRegion, point));
    const growRegion = (region, factor) => offsetContours(simplifyRegion(region, margin / 20), factor * margin);
    const body = subtractContours(silhouette, growRegion(head, 1));
    const isWhole = getRegionArea(body) > getRegionArea(head) || body.every(isUncut);
    const keptRegion = isWhole ? growRegion(body, 1.8) : [];
    return uniteContours([intersectContours(silhouette, keptRegion), intersectContours(head, innerRegion)]);
}
