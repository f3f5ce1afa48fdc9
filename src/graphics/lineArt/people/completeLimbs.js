// The pose model also guesses joints that are hidden or not there at all. Such a limb is drawn at rest.
import { clamp } from '../../../utilities/clamp';
import { getDirection, getDistance, interpolatePoints } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { WRIST } from '../../subject/hands/joints';
import { SIDES } from '../featureKit/faceSpace';

const MAX_HAND_DISTANCE = 90;
/** As shares of the stature. A bone that points at the camera would be a lump. */
const MIN_BONE_LENGTHS = { arm: 0.36, leg: 0.48 };

/** Returns `limb` with each bone of at least `minLength`. What follows a bone moves with its end. */
function lengthenBones([root, ...joints], minLength, boneCount = 2) {
    if (boneCount === 0) {
        return [root, ...joints];
    }
    const extension = Math.max(0, minLength - getDistance(root, joints[0]));
    const { x, y } = getDirection(root, movePoint(joints[0], 0, extension / 2));
    const movedJoints = joints.map((joint) => ({ ...joint, ...movePoint(joint, extension * x, extension * y) }));
    return [root, ...lengthenBones(movedJoints, minLength, boneCount - 1)];
}

/** From its last joint that `isSure`, a limb hangs down by `step`. */
function completeLimb(limb, isSure, step) {
    const [root, middle, end] = limb;
    if (isSure(middle) && isSure(end)) {
        return limb;
    }
    const joint = isSure(middle) && middle.y > root.y ? middle : movePoint(root, step.x, step.y);
    return [root, joint, movePoint(joint, step.x / 3, 0.85 * step.y)];
}

/** Ends `arms` at the wrists of `hands`, the nearest pair first. Such a wrist has the `handJoints`. */
function attachHands(arms, hands, space) {
    const pairs = hands
        .map(({ joints }) => joints.map(space.fromPicture))
        .map((handJoints) => ({ ...handJoints[WRIST], handJoints, isVisible: true }))
        .flatMap((wrist) => arms.map((arm) => ({ arm, wrist, distance: getDistance(arm[2], wrist) })))
        .filter(({ distance }) => distance < MAX_HAND_DISTANCE)
        .sort((first, second) => first.distance - second.distance);
    const [nearest] = pairs;
    const matches = [nearest, pairs.find(({ arm, wrist }) => arm !== nearest.arm && wrist !== nearest.wrist)];
    return arms.map((arm) => [arm[0], arm[1], matches.find((pair) => pair?.arm === arm)?.wrist ?? arm[2]]);
}

export function completeArms({ arms, space, stature, radius, isOnSubject, isSkin }, hands) {
    return attachHands(arms, hands, space).map((arm, index) => {
        const [, elbow, wrist] = arm;
        const isBesideTorso = wrist.isVisible && isOnSubject(wrist) && Math.abs(wrist.x) > 3 * radius;
        const hasSkin = [0.6, 1, 1.3].some((share) => isSkin(interpolatePoints(elbow, wrist, share)));
        const isSure = (joint) => wrist.handJoints || (joint === elbow ? elbow.isVisible : isBesideTorso || hasSkin);
        const step = { x: 0.7 * SIDES[index] * radius, y: 0.5 * stature };
        return lengthenBones(completeLimb(arm, isSure, step), MIN_BONE_LENGTHS.arm * stature);
    });
}

export function completeLegs({ legs, space, stature, radius, isOnSubject }, pictureHeight) {
    const lacksFoot = legs.some(([, , ankle]) => space.toPicture(ankle).y > pictureHeight - radius * space.scale);
    return legs.map((leg) => {
        const [hip, knee] = leg;
        // Unless both feet show, a raised knee is a lump in front of the body, and often not a knee at all.
        const isLump = lacksFoot && knee.y < hip.y + radius;
        const isSure = (joint) => !isLump && (joint.isVisible || (isOnSubject(joint) && joint.y >= knee.y));
        // The thighs meet at the crotch.
        const root = { ...hip, x: clamp(hip.x, -1.25 * radius, 1.25 * radius) };
        return lengthenBones(
            completeLimb([root, ...leg.slice(1)], isSure, { x: 0, y: 0.62 * stature }),
            MIN_BONE_LENGTHS.leg * stature,
        );
    });
}
