import { clamp } from '../../../utilities/clamp';
import { getMean } from '../../../utilities/math/series';
import { intersectInk, uniteContours } from '../../drawing/clipping';
import {
    getDirection,
    getDistance,
    getLength,
    getLargestContour,
    resampleCurve,
    smoothCurve,
} from '../../drawing/curves';
import { getVisibleInk } from '../../drawing/stackLayers';
import { getCorners } from '../../photo/rects';
import { FINGERS, MIDDLE_KNUCKLE, WRIST } from '../../subject/hands/joints';
import { splitContour } from '../featureKit/splitContour';
import { isOnEdge } from '../workingPixels';
import { findVisibleParts } from './findVisibleParts';
import { createFinger, createPalm, measureFingerWidth } from './handParts';

/** In picture units. Narrower fingers would be all ink. */
const MIN_FINGER_WIDTH = 19;
/** Fewer fingers do not read as a hand. */
const MIN_FINGER_COUNT = 3;
const POINTS_PER_FINGER_WIDTH = 5;

/** Returns the outer contour of `parts` inside the picture. Each of its points tells whether it `isOnWrist`. */
function traceContour({ joints, fingerWidth }, parts, { width, height }) {
    const outerContour = getLargestContour(uniteContours(parts.map(({ cover }) => cover)));
    const points = resampleCurve(outerContour, fingerWidth / POINTS_PER_FINGER_WIDTH, true);
    const wrist = joints[WRIST];
    const up = getDirection(wrist, joints[MIDDLE_KNUCKLE]);
    return smoothCurve(points, 0.6, true).map(({ x, y }) => ({
        x: clamp(x, 0, width),
        y: clamp(y, 0, height),
        isOnWrist: (x - wrist.x) * up.x + (y - wrist.y) * up.y < 0,
    }));
}

/** True for a finger that lies right behind another, beside which it would show only as a sliver. */
function isOccluded({ joints, fingerWidth }, finger) {
    const getMeanGap = (other) => getMean(finger.map((index, row) => getDistance(joints[index], joints[other[row]])));
    return FINGERS.some((other) => joints[other[1]].z < joints[finger[1]].z && getMeanGap(other) < 0.4 * fingerWidth);
}

/** From the side, the fingers of a fist hide each other, and its traced outline reads better than the template. */
function isSideOfFist({ joints, fingerWidth }) {
    const [, index, middle, , little] = FINGERS.map((finger) => finger.map((jointIndex) => joints[jointIndex]));
    const getReach = (joint) => getDistance(joints[WRIST], joint);
    return (
        getDistance(index[0], little[0]) < 1.5 * fingerWidth && getReach(middle[3]) < getReach(middle[0]) + fingerWidth
    );
}

function measureHand(picture, { joints }, renderer) {
    const fingerWidth = measureFingerWidth(joints);
    const hand = { joints, fingerWidth };
    if (fingerWidth < MIN_FINGER_WIDTH || isSideOfFist(hand)) {
        return null;
    }
    const { boneCounts, hasPalm, hasBareArm } = findVisibleParts(picture, hand, renderer);
    if (!hasPalm || boneCounts.filter(Boolean).length < MIN_FINGER_COUNT) {
        return null;
    }
    const fingers = FINGERS.flatMap((finger, index) =>
        boneCounts[index] > 0 && !isOccluded(hand, finger) ? [createFinger(hand, finger, boneCounts[index])] : [],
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
 * Returns the hands of `picture` that show well enough to draw, the most certain one last. Each has its closed
 * `contour` and the polylines `outlines` and `fingerLines`, in picture units. The outlines are open where a bare arm
 * joins.
 */
export function measureHands(picture, renderer) {
    return picture.hands
        .map((hand) => measureHand(picture, hand, renderer))
        .filter(Boolean)
        .reverse();
}
