import { clamp } from '../../../utilities/clamp';
import { findBest } from '../../../utilities/math/series';
import { intersectInk, uniteContours } from '../../drawing/clipping';
import { getDirection, getLength, getSignedArea, resampleCurve, smoothCurve } from '../../drawing/curves';
import { getVisibleInk } from '../../drawing/stackLayers';
import { getCorners } from '../../photo/rects';
import { FINGERS, MIDDLE_KNUCKLE, WRIST } from '../../subject/hands/joints';
import { isOnEdge } from '../workingPixels';
import { findVisibleParts } from './findVisibleParts';
import { createFinger, createPalm, measureFingerWidth } from './handParts';
import { splitContour } from './splitContour';

/** In picture units. Narrower fingers would be all ink. */
const MIN_FINGER_WIDTH = 24;
/** Fewer fingers do not read as a hand. */
const MIN_FINGER_COUNT = 3;
const POINTS_PER_FINGER_WIDTH = 5;

/** Returns the outer contour of `parts` inside the picture. Each of its points tells whether it `isOnWrist`. */
function traceContour({ joints, fingerWidth }, parts, { width, height }) {
    const outerContour = findBest(uniteContours(parts.map(({ cover }) => cover)), getSignedArea).item;
    const points = resampleCurve(outerContour, fingerWidth / POINTS_PER_FINGER_WIDTH, true);
    const wrist = joints[WRIST];
    const up = getDirection(wrist, joints[MIDDLE_KNUCKLE]);
    return smoothCurve(points, 0.6, true).map(({ x, y }) => ({
        x: clamp(x, 0, width),
        y: clamp(y, 0, height),
        isOnWrist: (x - wrist.x) * up.x + (y - wrist.y) * up.y < 0,
    }));
}

function measureHand(picture, { joints }, renderer) {
    const fingerWidth = measureFingerWidth(joints);
    const hand = { joints, fingerWidth };
    const { boneCounts, hasPalm, hasBareArm } = findVisibleParts(picture, hand, renderer);
    if (fingerWidth < MIN_FINGER_WIDTH || !hasPalm || boneCounts.filter(Boolean).length < MIN_FINGER_COUNT) {
        return null;
    }
    const fingers = FINGERS.flatMap((finger, index) =>
        boneCounts[index] > 0 ? [createFinger(hand, finger, boneCounts[index])] : [],
    );
    const parts = [createPalm(hand), ...fingers].sort((first, second) => second.depth - first.depth);
    const contour = traceContour(hand, parts, picture);
    const { strokes } = intersectInk(getVisibleInk(parts), [getCorners({ ...picture, x: 0, y: 0 })]);
    return {
        ...hand,
        contour,
        outlines: splitContour(contour, (point) => !isOnEdge(point, picture) && !(point.isOnWrist && hasBareArm)),
        fingerLines: strokes.map(({ points }) => points).filter((points) => getLength(points) > fingerWidth),
    };
}

/**
 * Returns the hands of `picture` that show well enough to draw, the most certain one last. Each has its closed `contour`
 * and the polylines `outlines` and `fingerLines`, in picture units. The outlines are open where a bare arm joins.
 */
export function measureHands(picture, renderer) {
    return picture.hands
        .map((hand) => measureHand(picture, hand, renderer))
        .filter(Boolean)
        .reverse();
}
