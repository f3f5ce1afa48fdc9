// An occluder is something in front of the face, such as a scarf, a cup or a flower. It is known by a color that no
// light gives to skin, so a hand is not one.
import { getRadius, moveOutward } from '../../featureKit/rays';
import { getBrowY } from '../landmarks';

/** How far redness and yellowness together are from the skin's, at least. */
const MIN_CHROMA_DISTANCE = 0.11;
/** The hue of a darker pixel says little: it may be skin in shadow. */
const MAX_DARKNESS = 0.2;
/** Colored light fades into the skin, and an occluder ends at an edge. */
const MIN_EDGE = 0.15;
const EDGE_TAP_DISTANCE = 1.5;
/** An occluder reaches this deep into the face, along this share of its contour. */
const MIN_DEPTH = 10;
const MIN_CONTOUR_SHARE = 0.05;
const SEARCH_STEP = 2;
/** The outline must keep the center of the face inside it. */
const MIN_RADIUS = 8;

/** Returns how far an occluder reaches in from `point`, which is on the edge of the face. */
function measureDepth(point, isOccluder, { getEdge }) {
    const maxDepth = getRadius(point) - MIN_RADIUS;
    let depth = 0;
    // The search passes over a single sample that is not the occluder.
    for (
        let distance = SEARCH_STEP;
        distance <= depth + 2 * SEARCH_STEP && distance < maxDepth;
        distance += SEARCH_STEP
    ) {
        depth = isOccluder(moveOutward(point, -distance)) ? distance : depth;
    }
    if (depth === 0) {
        return 0;
    }
    const { x, y } = moveOutward(point, -depth - SEARCH_STEP / 2);
    return getEdge(x, y, EDGE_TAP_DISTANCE, 0) + getEdge(x, y, 0, EDGE_TAP_DISTANCE) > MIN_EDGE ? depth : 0;
}

/** Returns the depth of the occlusion at each point of the head's `contour`, or null if nothing occludes the face. */
export function detectOcclusion(contour, { landmarks, patch, skinMap, skinColor: [lightness, redness, yellowness] }) {
    const isOccluder = ({ x, y }) =>
        !skinMap.isSkin(x, y) &&
        patch.getLightness(x, y) > lightness - MAX_DARKNESS &&
        Math.hypot(patch.getRedness(x, y) - redness, patch.getYellowness(x, y) - yellowness) > MIN_CHROMA_DISTANCE;
    const browY = getBrowY(landmarks);
    const depths = contour.map((point) => (point.y > browY ? measureDepth(point, isOccluder, patch) : 0));
    const deepCount = depths.filter((depth) => depth >= MIN_DEPTH).length;
    return deepCount < MIN_CONTOUR_SHARE * contour.length ? null : depths;
}
