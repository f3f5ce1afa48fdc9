import { getRamp, splitIntoRuns } from '../../../utilities/math/series';
import { uniteContours } from '../../drawing/clipping';
import { getDistance, getLength, getSignedArea, interpolatePoints, simplifyCurve } from '../../drawing/curves';
import { findNearestIndex } from '../../drawing/shapes';
import { expandRect, getBoundingRect } from '../../photo/rects';
import { WRIST } from '../../subject/hands/joints';
import { isOnEdge } from '../workingPixels';

/** A mask's edge within this many finger widths of a hand is that hand's edge. */
const SNAP_DISTANCE = 0.75;
/** Between these distances from the wrist, in finger widths, the arm's edge blends into the hand's. */
const WRIST_BLEND_RANGE = [2, 4];
/** A smaller gap between fingers and the body would be all ink. In square finger widths. */
const MIN_HOLE_AREA = 4;
/** In finger widths. */
const THIN_OBJECT = { maxWidth: 2.2, maxPerimeter: 30 };

/** Returns a quick test that only points near the hand's bounds pass. */
function createNearnessTest({ contour, fingerWidth }) {
    const { x, y, width, height } = expandRect(getBoundingRect(contour), SNAP_DISTANCE * fingerWidth);
    return (point) => point.x > x && point.x < x + width && point.y > y && point.y < y + height;
}

/** What sticks out of a hand, such as a spoon or a stem, would look like one raised finger. */
function isThinObject(points, { fingerWidth }) {
    return (
        getDistance(points[0], points[points.length - 1]) < THIN_OBJECT.maxWidth * fingerWidth &&
        getLength(points) < THIN_OBJECT.maxPerimeter * fingerWidth
    );
}

/** Moves those of `points` that lie beside `hand` into it, so that only the hand's own outline is left. */
function snapIntoHand(points, hand, pictureSize) {
    const { contour, joints, fingerWidth } = hand;
    const isNear = createNearnessTest(hand);
    const snappedPoints = points.map((point) => {
        if (!isNear(point) || isOnEdge(point, pictureSize)) {
            return point;
        }
        const nearest = contour[findNearestIndex(contour, point)];
        if (getDistance(point, nearest) > SNAP_DISTANCE * fingerWidth) {
            return point;
        }
        const innerPoint = interpolatePoints(nearest, joints[findNearestIndex(joints, nearest)], 0.3);
        const wristDistance = getDistance(point, joints[WRIST]) / fingerWidth;
        return interpolatePoints(point, innerPoint, getRamp(wristDistance, ...WRIST_BLEND_RANGE));
    });
    const freePoints = new Set(points);
    return splitIntoRuns(snappedPoints, (point) => freePoints.has(point))
        .filter(
            (run, index, runs) =>
                index === 0 || index === runs.length - 1 || !freePoints.has(run[0]) || !isThinObject(run, hand),
        )
        .flat();
}

/** Returns `silhouette` with the outlines of `hands` in place of the mask's lumps around them. */
export function fitSilhouetteToHands(silhouette, hands, pictureSize) {
    const edgeHands = hands.filter((hand) => silhouette.some((contour) => contour.some(createNearnessTest(hand))));
    if (edgeHands.length === 0) {
        return silhouette;
    }
    const body = silhouette
        .map((contour) => edgeHands.reduce((points, hand) => snapIntoHand(points, hand, pictureSize), contour))
        .map((contour) => simplifyCurve(contour, 0.4));
    const minArea = MIN_HOLE_AREA * edgeHands[0].fingerWidth ** 2;
    return uniteContours([body, ...edgeHands.map(({ contour }) => [contour])]).filter(
        (contour) => Math.abs(getSignedArea(contour)) > minArea,
    );
}
