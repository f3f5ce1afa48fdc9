import { createRange, findBest, smoothSeries } from '../../../../utilities/math/series';
import { getDirection, getDistance, resampleCurve } from '../../../drawing/curves';
import { movePoint, positionShape } from '../../../drawing/shapes';
import { createFaceSpace } from '../../featureKit/faceSpace';
import { moveOutward } from '../../featureKit/rays';
import { readParts } from '../../featureKit/readParts';
import { NOSE_ROOT, PROFILE_LINE } from '../landmarks';
import { FRONT } from '../profileTemplate';
import { refineFit } from './refineFit';

const PATCH_SIZE = 160;
/** From the template's edge to the pixels that are compared across it. */
const TAP_DISTANCE = 3;

/** The chin counts twice, since it alone fixes the length of the face. */
const RATED_POINTS = [...resampleCurve(FRONT, 10), ...FRONT.slice(-3)];

// A pose corrects the template's first position. It turns by `angle` radians and scales about the root of the nose,
// which the models locate best.
const FIRST_POSE = { x: 0, y: 0, angle: 0, scale: 1 };
const POSES = createRange(-10, 10, 5).flatMap((x) =>
    createRange(-0.3, 0.3, 0.15).flatMap((angle) => [1, 1.2, 1.4].map((scale) => ({ x, y: 0, angle, scale }))),
);
const POSE_STEPS = { x: 1.5, angle: 0.05, y: 2, scale: 0.05 };
/** The penalty per squared distance from the first position. */
const DEVIATION_WEIGHT = 0.0002;
const OUTSETS = createRange(-6, 6);
/** With fewer, a head that is not quite in profile loses its nose. */
const OUTSET_SMOOTHING_PASSES = 10;
const OUTSET_WEIGHT = 0.004;

/** Returns the function that moves a point of the template into `pose`. */
function createPoseTransform({ x, y, angle, scale }, pivot) {
    const down = { x: Math.sin(angle), y: Math.cos(angle) };
    const origin = createFaceSpace({ origin: movePoint(pivot, x, y), down, scale }).toPicture({
        x: -pivot.x,
        y: -pivot.y,
    });
    return createFaceSpace({ origin, down, scale }).toPicture;
}

/** Returns how far the edge of the skin lies outside each of `points`. It is 0 where hair or a hat hides that edge. */
function measureOutsets(points, getSkin) {
    const rateEdge = (point, outset) =>
        getSkin(moveOutward(point, outset - 1)) - getSkin(moveOutward(point, outset + 1)) - OUTSET_WEIGHT * outset ** 2;
    return smoothSeries(
        points.map((point) => findBest(OUTSETS, (outset) => rateEdge(point, outset)).item),
        OUTSET_SMOOTHING_PASSES,
    );
}

/**
 * Moves `space` so that the template's FRONT best bounds the skin, and returns `{ space, score, outsets }`, with one
 * outset per point of the FRONT. `direction` is the sign of x toward which the face looks. Unless `space` `isTrusted`,
 * the search is wide.
 */
export function fitProfile(picture, { space, direction, isTrusted }, renderer) {
    const { getFace } = readParts(renderer, picture, space, PATCH_SIZE);
    const getSkin = ({ x, y }) => getFace(x, y);
    const [pivot] = positionShape([FRONT[PROFILE_LINE.indexOf(NOSE_ROOT)]], FIRST_POSE, direction);
    const [inside, outside] = [-TAP_DISTANCE, TAP_DISTANCE].map((distance) =>
        positionShape(RATED_POINTS, FIRST_POSE, direction).map((point) => moveOutward(point, distance)),
    );

    function ratePose(pose) {
        const transform = createPoseTransform(pose, pivot);
        let contrast = 0;
        for (let index = 0; index < inside.length; index += 1) {
            contrast += getSkin(transform(inside[index])) - getSkin(transform(outside[index]));
        }
        return (
            contrast / inside.length -
            DEVIATION_WEIGHT * (pose.x ** 2 + (2 * pose.y) ** 2 + (25 * (pose.scale - 1)) ** 2)
        );
    }

    const refinePose = ({ item }) => refineFit(item, POSE_STEPS, ratePose);
    const { item: pose, score } = refinePose(refinePose(findBest(isTrusted ? [FIRST_POSE] : POSES, ratePose)));
    const transform = createPoseTransform(pose, pivot);
    const [origin, below] = [0, 1].map((y) => space.toPicture(transform({ x: 0, y })));
    return {
        score,
        outsets: measureOutsets(positionShape(FRONT, FIRST_POSE, direction), (point) => getSkin(transform(point))),
        space: createFaceSpace({ origin, down: getDirection(origin, below), scale: getDistance(origin, below) }),
    };
}
