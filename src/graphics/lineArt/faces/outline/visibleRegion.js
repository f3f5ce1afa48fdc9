import { subtractContours } from '../../../drawing/clipping';
import { getBounds, getDistance } from '../../../drawing/curves';
import { getCorners } from '../../../photo/rects';
import { getDepth } from '../../featureKit/rays';

/** How far a portrait's ink reaches beyond its contour. */
const MAX_STRAND_LENGTH = 18;
/** Between the centers of two heads. */
const MAX_TOUCHING_DISTANCE = 150;

function isOverlapping(portrait, { space, head }) {
    const distance = getDistance(portrait.space.origin, space.origin) / Math.max(portrait.space.scale, space.scale);
    return (
        distance < MAX_TOUCHING_DISTANCE &&
        portrait.contour.some((point) => getDepth(head, space.fromPicture(point)) > 0)
    );
}

/** Returns the region in which `portrait` shows, or null if neither the picture's edge nor another head cuts it. */
export function findVisibleRegion(portrait, portraits, { width, height }) {
    // Of two heads that overlap, the lower one is usually in front.
    const occluders = portraits.filter(
        (other) => other.space.origin.y > portrait.space.origin.y && isOverlapping(portrait, other),
    );
    const { left, top, right, bottom } = getBounds(portrait.contour);
    const edgeDistance = Math.min(left, top, width - right, height - bottom) / portrait.space.scale;
    if (occluders.length === 0 && edgeDistance > MAX_STRAND_LENGTH) {
        return null;
    }
    const pictureRegion = [getCorners({ x: 0, y: 0, width, height })];
    return occluders.reduce((region, { contour }) => subtractContours(region, [contour]), pictureRegion);
}
