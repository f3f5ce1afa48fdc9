import { createRange, findBest, getMean, getMedian, getRamp } from '../../../../utilities/math/series';
import { getDirection, getDistance } from '../../../drawing/curves';
import { createEllipse, positionShape } from '../../../drawing/shapes';
import { createFaceSpace } from '../../featureKit/faceSpace';
import { readPatch } from '../../featureKit/patch';
import { moveOutward } from '../../featureKit/rays';
import { refineFit } from './refineFit';

const PATCH_SIZE = 200;
/** From an edge or a line to the pixels that are compared across it. */
const TAP_DISTANCE = 2.5;

const CHEEK_POINTS = createEllipse({ x: 0, y: 8 }, 10, 10, 8);
const REDNESS_WEIGHT = 3;
/** Color distances from the cheek at which a pixel is surely skin and surely not. */
const COLOR_DISTANCES = { skin: 0.15, other: 0.45 };
/** The mean of how much more like skin the inside of the profile is than its outside. */
const MIN_SCORE = 0.4;

// A pose corrects the position that the keypoints give the template. Its `angle` is in radians.
const POSE_VALUES = { x: createRange(-12, 12, 3), y: createRange(-15, 15, 5), angle: createRange(-0.3, 0.3, 0.15) };
const POSE_STEPS = { scale: 0.08, y: 2, angle: 0.06, x: 1.5 };

// The arm of a pair of glasses is a thin, dark line from the eye to the top of the ear.
const ARM_VALUES = { x: createRange(-26, 6, 4), y: createRange(-30, -8), slope: createRange(-0.3, 0.3, 0.1) };
const MIN_ARM_DARKNESS = 0.08;

/** Returns null unless both eyes lie between the nose and the far ear, as they do only in profile. */
function alignToKeypoints([leftEye, rightEye, nose, mouth, ...ears], template) {
    const ear = findBest(ears, (candidate) => getDistance(candidate, nose)).item;
    const forward = getDirection(ear, nose);
    if ([leftEye, rightEye].some(({ x, y }) => (x - nose.x) * forward.x + (y - nose.y) * forward.y > 0)) {
        return null;
    }
    const direction = (mouth.y - nose.y) * forward.x > (mouth.x - nose.x) * forward.y ? 1 : -1;
    const down = { x: -direction * forward.y, y: direction * forward.x };
    const scale = getDistance(ear, nose) / getDistance(template.ear, template.nose);
    const noseSpace = createFaceSpace({ origin: nose, down, scale });
    const origin = noseSpace.toPicture({ x: -direction * template.nose.x, y: -template.nose.y });
    return { direction, patchSpace: createFaceSpace({ origin, down, scale }) };
}

/** Returns the function that maps a point of the template into the patch. */
function createPoseTransform({ x, y, angle, scale }) {
    return createFaceSpace({ origin: { x, y }, down: { x: Math.sin(angle), y: Math.cos(angle) }, scale }).toPicture;
}

/** Returns `{ item, score }`, where `item` is the pose in which `front` best bounds the skin. */
function fitPose(front, patch) {
    const [lightness, redness] = patch.getMedianColor(CHEEK_POINTS);
    const [inside, outside] = [-TAP_DISTANCE, TAP_DISTANCE].map((distance) =>
        front.map((point) => moveOutward(point, distance)),
    );

    function getSkin({ x, y }) {
        const distance =
            Math.abs(patch.getLightness(x, y) - lightness) +
            REDNESS_WEIGHT * Math.abs(patch.getRedness(x, y) - redness);
        return getRamp(distance, COLOR_DISTANCES.other, COLOR_DISTANCES.skin);
    }

    function ratePose(pose) {
        const toPatch = createPoseTransform(pose);
        return getMean(inside.map((point, index) => getSkin(toPatch(point)) - getSkin(toPatch(outside[index]))));
    }

    const poses = POSE_VALUES.x.flatMap((x) =>
        POSE_VALUES.y.flatMap((y) => POSE_VALUES.angle.map((angle) => ({ x, y, angle, scale: 1 }))),
    );
    return refineFit(findBest(poses, ratePose).item, POSE_STEPS, ratePose);
}

function hasGlassesArm(getLightness) {
    const getDarkness = (x, y) =>
        Math.min(getLightness(x, y - TAP_DISTANCE), getLightness(x, y + TAP_DISTANCE)) - getLightness(x, y);
    const rateArm = (y, slope) => getMedian(ARM_VALUES.x.map((x) => getDarkness(x, y + slope * x)));
    return ARM_VALUES.y.some((y) => ARM_VALUES.slope.some((slope) => rateArm(y, slope) > MIN_ARM_DARKNESS));
}

/**
 * Fits `template`, `{ front, nose, ear }`, to the detector's `keypoints` and then to the edge of the skin. Returns
 * `{ space, direction, hasGlasses }`, where `direction` is the sign of x toward which the face looks, or null.
 */
export function detectProfile(picture, keypoints, template, renderer) {
    const alignment = alignToKeypoints(keypoints, template);
    if (!alignment) {
        return null;
    }
    const { direction, patchSpace } = alignment;
    const patch = readPatch(renderer, picture, patchSpace, PATCH_SIZE);
    const { item: pose, score } = fitPose(positionShape(template.front, { x: 0, y: 0 }, direction), patch);
    if (score < MIN_SCORE) {
        return null;
    }
    const toPatch = createPoseTransform(pose);
    const [origin, below] = [0, 1].map((y) => patchSpace.toPicture(toPatch({ x: 0, y })));
    return {
        space: createFaceSpace({ origin, down: getDirection(origin, below), scale: getDistance(origin, below) }),
        direction,
        hasGlasses: hasGlassesArm((x, y) => {
            const point = toPatch({ x: direction * x, y });
            return patch.getLightness(point.x, point.y);
        }),
    };
}
