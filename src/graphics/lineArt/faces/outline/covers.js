// A cover is something in front of the face, such as a scarf, a cup or a flower. It is known by a color that no light
// gives to skin, so a hand is not one.
import { filterMedian } from '../../../../utilities/math/series';
import { smoothCurve } from '../../../drawing/curves';
import { createOutline, getRadius, moveOutward } from '../../featureKit/rays';
import { NOSE_ROOT } from '../landmarks';

/** How far redness and yellowness together are from the skin's, at least. */
const MIN_CHROMA_DISTANCE = 0.11;
/** The hue of a darker pixel says little: it may be skin in shadow. */
const MAX_DARKNESS = 0.2;
const MIN_EDGE = 0.15;
const MIN_DEPTH = 10;
const STEP = 2;

/** Returns how far a cover reaches in from `point`, which is on the edge of the face. */
function measureDepth(point, { patch, skinMap, skinColor: [lightness, redness, yellowness] }) {
    const isCover = ({ x, y }) =>
        skinMap.getSkin(x, y) < 0.4 &&
        patch.getLightness(x, y) > lightness - MAX_DARKNESS &&
        Math.hypot(patch.getRedness(x, y) - redness, patch.getYellowness(x, y) - yellowness) > MIN_CHROMA_DISTANCE;
    const maxDepth = getRadius(point) - 4 * STEP;
    let depth = 0;
    for (let distance = STEP; distance <= depth + 2 * STEP && distance < maxDepth; distance += STEP) {
        depth = isCover(moveOutward(point, -distance)) ? distance : depth;
    }
    // Colored light fades into the skin, and a cover ends at an edge.
    const { x, y } = moveOutward(point, -depth - STEP / 2);
    return patch.getEdge(x, y, 1.5, 0) + patch.getEdge(x, y, 0, 1.5) > MIN_EDGE ? depth : 0;
}

/** Returns `head` with what covers the face cut out of it. */
export function cutCovers(head, face) {
    const { contour } = head;
    const depths = contour.map((point) => (point.y > face.landmarks[NOSE_ROOT].y - 15 ? measureDepth(point, face) : 0));
    if (depths.filter((depth) => depth >= MIN_DEPTH).length < 0.05 * contour.length) {
        return head;
    }
    const medianDepths = filterMedian(depths, 4);
    const smoothed = smoothCurve(
        contour.map((point, index) => moveOutward(point, -medianDepths[index])),
        1.5,
        true,
    );
    const uncoveredContour = contour.map((point, index) => (medianDepths[index] > 0 ? smoothed[index] : point));
    return { ...head, ...createOutline(face.rays, uncoveredContour), isCovered: true };
}
