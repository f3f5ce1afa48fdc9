import { uniteContours } from '../drawing/clipping';
import { getBounds, getDirection, getDistance, interpolatePoints } from '../drawing/curves';
import { getCenter } from '../drawing/rectangles';

// Distances are in picture units.
const EDGE_TOLERANCE = 4;
/** Tracing bevels the silhouette in a corner of the picture by less than this. */
const CORNER_TOLERANCE = 24;
const TANGENT_LENGTH = 80;
/** How far an arm reaches past the picture's side, as a share of the cut's length. */
const ARM_SPREAD = 0.3;
const ARM_SEGMENT_COUNT = 16;

/** Returns the direction in which `contour` arrives at the picture's side at `cutTop`. */
function getShoulderDirection(contour, cutTop) {
    const index = contour.indexOf(cutTop);
    const following = [...contour.slice(index), ...contour.slice(0, index)];
    const [first, second] = [following, following.slice().reverse()].map(
        (points) => points.find((point) => getDistance(point, cutTop) > TANGENT_LENGTH) ?? cutTop,
    );
    return getDirection(Math.abs(first.x - cutTop.x) > Math.abs(second.x - cutTop.x) ? first : second, cutTop);
}

/** Returns the contour of an upper arm outside one side of the picture, or null if that side cuts more than a shoulder. */
function drawArm({ silhouette, bounds, faceBounds }, side) {
    const outward = side === 'left' ? -1 : 1;
    const cutPoints = silhouette.flat().filter(({ x }) => Math.abs(x - bounds[side]) < EDGE_TOLERANCE);
    const { top, bottom } = getBounds(cutPoints);
    const minShoulderY = Math.max(getCenter(bounds).y, ...faceBounds.map((face) => getCenter(face).y));
    if (top < minShoulderY || bottom < bounds.bottom - CORNER_TOLERANCE) {
        return null;
    }
    const start = cutPoints.find(({ y }) => y === top);
    const direction = getShoulderDirection(
        silhouette.find((contour) => contour.includes(start)),
        start,
    );
    const spread = ARM_SPREAD * (bottom - top);
    const control = { x: start.x + direction.x * spread, y: start.y + direction.y * spread };
    const end = { x: start.x + outward * spread, y: bounds.bottom };
    const curve = Array.from({ length: ARM_SEGMENT_COUNT + 1 }, (_, step) => {
        const share = step / ARM_SEGMENT_COUNT;
        return interpolatePoints(
            interpolatePoints(start, control, share),
            interpolatePoints(control, end, share),
            share,
        );
    });
    const innerX = start.x - outward * CORNER_TOLERANCE;
    return [...curve, { x: innerX, y: end.y }, { x: innerX, y: Math.min(start.y + CORNER_TOLERANCE, end.y) }];
}

/**
 * Continues shoulders that both sides of the picture cut down to its cut bottom edge, so that a bust can stand in a
 * page that is wider than it. `bounds` stay as they are, because the frame may cut the arms.
 * Returns any other subject unchanged.
 */
export function extendShoulders(subject) {
    const { left, top, right, bottom } = subject.cutEdges;
    const arms = left && right && bottom && !top ? ['left', 'right'].map((side) => drawArm(subject, side)) : [];
    if (!arms.some(Boolean)) {
        return subject;
    }
    const silhouette = uniteContours([subject.silhouette, arms.filter(Boolean)]);
    const cutEdges = { ...subject.cutEdges, left: !arms[0], right: !arms[1] };
    return { ...subject, silhouette, cutEdges, isExtended: true };
}
