// A hand is a palm and its fingers. Each part is a Layer (see drawing/stackLayers.js) with a `depth`. Its strokes get
// their width when the hand is drawn.
import { getMean, interpolateSeries } from '../../../utilities/math/series';
import { offsetContours, offsetPolyline } from '../../drawing/clipping';
import {
    getDirection,
    getDistance,
    interpolatePoints,
    getLength,
    getLargestContour,
    interpolateSpline,
    resampleCurve,
    simplifyCurve,
    smoothCurve,
} from '../../drawing/curves';
import { findNearestIndex, getCentroid, movePoint } from '../../drawing/shapes';
import { FINGERS, MIDDLE_KNUCKLE, THUMB, WRIST } from '../../subject/hands/joints';
import { splitContour } from '../featureKit/splitContour';

/** A finger's width as a share of the palm's length, and of the distance between the outer knuckles. */
const FINGER_SHARES = { palmLength: 0.2, knuckleSpan: 0.345 };
// From base to tip, in finger widths.
const FINGER_PROFILE = [1.12, 1.08, 0.96, 0.84];
const THUMB_PROFILE = [1.7, 1.35, 1.12, 0.95];
/** The share of a finger's length from its base joint that lies in the palm and has no lines. */
const WEB_SHARE = { finger: 0.2, thumb: 0.4 };
const SPINE_SEGMENT_COUNT = 7;
/** In finger widths. Clipping takes time for each point. */
const SIMPLIFY_TOLERANCE = 0.015;

const getKnuckles = (joints) => FINGERS.slice(1).map(([index]) => joints[index]);
const getSpatialDistance = (first, second) => Math.hypot(getDistance(first, second), second.z - first.z);
const getMeanDepth = (joints) => getMean(joints.map(({ z }) => z));

export function measureFingerWidth(joints) {
    const knuckles = getKnuckles(joints);
    return Math.max(
        FINGER_SHARES.palmLength * getSpatialDistance(joints[WRIST], joints[MIDDLE_KNUCKLE]),
        FINGER_SHARES.knuckleSpan * getSpatialDistance(knuckles[0], knuckles[3]),
    );
}

/** `finger` is one of FINGERS, of which the first `boneCount` bones are drawn. */
export function createFinger({ joints, fingerWidth }, finger, boneCount) {
    const [profile, webShare] =
        finger === THUMB ? [THUMB_PROFILE, WEB_SHARE.thumb] : [FINGER_PROFILE, WEB_SHARE.finger];
    const fingerJoints = finger.slice(0, boneCount + 1).map((index) => joints[index]);
    const spine = smoothCurve(resampleCurve(fingerJoints, getLength(fingerJoints) / SPINE_SEGMENT_COUNT), 0.7);
    const tube = getLargestContour(offsetPolyline(spine, (profile[0] * fingerWidth) / 2));
    const contour = tube.map((point) => {
        const index = findNearestIndex(spine, point);
        const share = index / SPINE_SEGMENT_COUNT;
        return { ...interpolatePoints(spine[index], point, interpolateSeries(profile, share) / profile[0]), share };
    });
    const simplify = (points) => simplifyCurve(points, SIMPLIFY_TOLERANCE * fingerWidth);
    const strokes = splitContour(contour, ({ share }) => share > webShare).map((points) => ({
        points: simplify(points),
        isClosed: false,
    }));
    return { ink: { strokes, fills: [] }, cover: [simplify(contour)], depth: getMeanDepth(fingerJoints.slice(1)) };
}

export function createPalm({ joints, fingerWidth }) {
    const knuckles = getKnuckles(joints);
    const up = getDirection(joints[WRIST], joints[MIDDLE_KNUCKLE]);
    // A wrist is narrower from the side, where the knuckles are close together.
    const reach = 0.3 * fingerWidth + 0.2 * getDistance(knuckles[0], knuckles[3]);
    const corners = [
        ...[-reach, reach].map((distance) => movePoint(joints[WRIST], -up.y * distance, up.x * distance)),
        ...knuckles,
        interpolatePoints(joints[THUMB[1]], knuckles[0], 0.2),
    ];
    const center = getCentroid(corners);
    const getAngle = ({ x, y }) => Math.atan2(y - center.y, x - center.x);
    corners.sort((first, second) => getAngle(first) - getAngle(second));
    return {
        ink: { strokes: [], fills: [] },
        cover: offsetContours([interpolateSpline(corners, 0.7 * fingerWidth, true)], fingerWidth / 2).map((contour) =>
            simplifyCurve(contour, SIMPLIFY_TOLERANCE * fingerWidth),
        ),
        // Only a finger that is clearly behind the knuckles is hidden by the palm.
        depth: Math.max(...knuckles.map(({ z }) => z)) + fingerWidth / 2,
    };
}
