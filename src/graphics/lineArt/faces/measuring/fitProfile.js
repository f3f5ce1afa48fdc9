import { createRange, findBest, getRamp } from '../../../../utilities/math/series';
import { getDirection, getDistance, resampleCurve } from '../../../drawing/curves';
import { createEllipse, movePoint, positionShape } from '../../../drawing/shapes';
import { createFaceSpace } from '../../featureKit/faceSpace';
import { createSampler, readPatch, renderAlignedImage } from '../../featureKit/patch';
import { moveOutward } from '../../featureKit/rays';
import { NOSE_ROOT, PROFILE_LINE } from '../landmarks';
import { FRONT } from '../profileTemplate';
import { refineFit } from './refineFit';

const PATCH_SIZE = 160;
/** From the template's edge to the pixels that are compared across it. */
const TAP_DISTANCE = 3;

/** The chin counts twice, since it alone fixes the length of the face. */
const RATED_POINTS = [...resampleCurve(FRONT, 10), ...FRONT.slice(-3)];

const CHEEK_POINTS = createEllipse({ x: 0, y: 8 }, 10, 10, 8);
const REDNESS_WEIGHT = 3;
/** Color distances from the cheek at which a pixel is surely not skin, and surely is. */
const COLOR_RAMP = [0.45, 0.15];

// A pose corrects the template's first position. It turns by `angle` radians and scales about the root of the nose,
// which the models locate best.
const FIRST_POSE = { x: 0, y: 0, angle: 0, scale: 1 };
const POSES = createRange(-10, 10, 5).flatMap((x) =>
    createRange(-0.3, 0.3, 0.15).flatMap((angle) => [1, 1.2, 1.4].map((scale) => ({ x, y: 0, angle, scale }))),
);
const POSE_STEPS = { x: 1.5, angle: 0.05, y: 2, scale: 0.05 };
/** The penalty per squared distance from the first position. */
const DEVIATION_WEIGHT = 0.0002;

/** Returns a function that is 1 on the skin, 0 on the background, and in between on the rest of the subject. */
function createSkinSampler(picture, space, renderer) {
    const { getLightness, getRedness, getMedianColor } = readPatch(renderer, picture, space, PATCH_SIZE);
    const mask = picture.mask && renderAlignedImage(renderer, picture.mask, picture, space, PATCH_SIZE);
    const getMask = mask ? createSampler(renderer.readPixelMap(mask), 0) : () => 1;
    const [lightness, redness] = getMedianColor(CHEEK_POINTS);
    return ({ x, y }) => {
        const distance =
            Math.abs(getLightness(x, y) - lightness) + REDNESS_WEIGHT * Math.abs(getRedness(x, y) - redness);
        return (getMask(x, y) + getRamp(distance, COLOR_RAMP[0], COLOR_RAMP[1])) / 2;
    };
}

/** Returns the function that moves a point of the template into `pose`. */
function createPoseTransform({ x, y, angle, scale }, pivot) {
    const down = { x: Math.sin(angle), y: Math.cos(angle) };
    const origin = createFaceSpace({ origin: movePoint(pivot, x, y), down, scale }).toPicture({
        x: -pivot.x,
        y: -pivot.y,
    });
    return createFaceSpace({ origin, down, scale }).toPicture;
}

/**
 * Moves `space` so that the template's FRONT best bounds the skin, and returns `{ space, score }`. `direction` is the
 * sign of x toward which the face looks. Unless `space` `isTrusted`, the search is wide.
 */
export function fitProfile(picture, { space, direction, isTrusted }, renderer) {
    const getSkin = createSkinSampler(picture, space, renderer);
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
        space: createFaceSpace({ origin, down: getDirection(origin, below), scale: getDistance(origin, below) }),
    };
}
