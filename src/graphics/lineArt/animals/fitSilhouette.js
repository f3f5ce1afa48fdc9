import { intersectContours, offsetContours, subtractContours, uniteContours } from '../../drawing/clipping';
import { containsPoint, getRegionArea, getSignedArea, simplifyRegion } from '../../drawing/curves';
import { getCorners } from '../../photo/rects';

/**
 * Returns `silhouette` with the drawn `head` in place of the real one. It leaves out what lies only within `margin` of the
 * head, such as a tag, and any part of the body that is smaller than the head and runs out of the picture.
 */
export function fitSilhouette(silhouette, head, margin, { width, height }) {
    // The silhouette is left open where it touches the picture's edge, so the head may not.
    const innerRegion = [getCorners({ x: 1, y: 1, width: width - 2, height: height - 2 })];
    const isKept = (part) =>
        getSignedArea(part) > getRegionArea(head) || part.every((point) => containsPoint(innerRegion, point));
    const growRegion = (region, distance) => offsetContours(simplifyRegion(region, margin / 20), distance);
    const bodyParts = subtractContours(silhouette, growRegion(head, margin)).filter(isKept);
    const body = intersectContours(silhouette, growRegion(bodyParts, 1.8 * margin));
    return uniteContours([body, intersectContours(head, innerRegion)]);
}
